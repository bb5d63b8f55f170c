import pick from 'lodash/pick';
import {REHYDRATE} from 'redux-persist';
import {
  selectHasWriteError,
  setHasWriteError,
} from '~redux/slices/storageSlice';

export const PERSIST_KEY = 'root';
export const PERSISTED_SLICES = ['records', 'settings', 'entitlement'];

/** Writes the current state to the database. Resolves to whether the write succeeded. */
export function persistState() {
  return async (dispatch, getState, {recordStorage}) => {
    try {
      await recordStorage.saveState(pick(getState(), PERSISTED_SLICES));
    } catch {
      dispatch(setHasWriteError(true));
      return false;
    }
    if (selectHasWriteError(getState())) {
      dispatch(setHasWriteError(false));
    }
    return true;
  };
}

/** Reads the database again after a failed launch. */
export function reloadStoredState() {
  return async (dispatch, getState, {recordStorage}) => {
    try {
      const payload = await recordStorage.loadState();
      dispatch({type: REHYDRATE, key: PERSIST_KEY, payload});
    } catch (error) {
      dispatch({type: REHYDRATE, key: PERSIST_KEY, err: error});
    }
  };
}
