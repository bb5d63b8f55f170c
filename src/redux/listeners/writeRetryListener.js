import {setHasWriteError} from '~redux/slices/storageSlice';
import {persistState} from '~redux/thunks/storageThunks';

const RETRY_DELAY_MS = 5000;

/** Retries a failed database write until one succeeds. */
export const writeRetryListener = {
  actionCreator: setHasWriteError,
  effect: async (
    {payload: hasWriteError},
    {cancelActiveListeners, delay, dispatch},
  ) => {
    cancelActiveListeners();
    if (hasWriteError) {
      await delay(RETRY_DELAY_MS);
      await dispatch(persistState());
    }
  },
};
