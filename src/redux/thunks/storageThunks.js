import pick from 'lodash/pick';
import {REHYDRATE} from 'redux-persist';
import {createRecordsState} from '~redux/slices/recordsSlice';
import {
  selectHasWriteError,
  selectNeedsRecovery,
  setHasWriteError,
} from '~redux/slices/storageSlice';

export const PERSIST_KEY = 'root';
export const PERSISTED_SLICES = ['records', 'settings', 'entitlement'];

export const selectPersistedState = state => pick(state, PERSISTED_SLICES);

/** Writes the current state to the database. Resolves to whether the write succeeded. */
export function persistState() {
  return async (dispatch, getState, {recordStorage}) => {
    try {
      await recordStorage.saveState(selectPersistedState(getState()));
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

function rehydrateStore() {
  return async (dispatch, getState, {recordStorage}) => {
    try {
      const payload = await recordStorage.loadState();
      dispatch({type: REHYDRATE, key: PERSIST_KEY, payload});
    } catch (error) {
      dispatch({type: REHYDRATE, key: PERSIST_KEY, err: error});
    }
  };
}

/** Reads the database again after a failed launch. Does nothing once the data is open. */
export function reloadStoredState() {
  return (dispatch, getState, {dataMutex}) =>
    dataMutex.runExclusive(async () => {
      if (selectNeedsRecovery(getState())) {
        await dispatch(rehydrateStore());
      }
    });
}

/**
 * After a failed launch, writes `collections` to a new database and opens it. The unreadable
 * database is not modified. Rejects if the write fails, and does nothing once the data is open.
 */
export function startNewDatabase(collections) {
  return (dispatch, getState, {dataMutex, recordStorage}) =>
    dataMutex.runExclusive(async () => {
      if (selectNeedsRecovery(getState())) {
        await recordStorage.createNextDatabase({
          ...selectPersistedState(getState()),
          records: createRecordsState(collections),
        });
        await dispatch(rehydrateStore());
      }
    });
}
