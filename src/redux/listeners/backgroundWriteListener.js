import {enterBackground} from '~redux/slices/lifecycleSlice';
import {persistState} from '~redux/thunks/storageThunks';

/** redux-persist writes from a timer, and timers stop in the background, so this writes at once. */
export const backgroundWriteListener = {
  actionCreator: enterBackground,
  effect: (action, {dispatch}) => dispatch(persistState()),
};
