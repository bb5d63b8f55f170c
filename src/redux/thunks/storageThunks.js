import pick from 'lodash/pick';
import {REHYDRATE} from 'redux-persist';
import {createRecordsState} from '~redux/slices/recordsSlice';
import {
  selectHasWriteError,
  selectNeedsRecovery,
  selectStorageStatus,
  setHasWriteError,
} from '~redux/slices/storageSlice';
import {classifyError, SnapshotError} from '~services/snapshots/SnapshotError';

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

/** Reads the database again after a failed launch. Resolves to whether the data is open. */
export function reloadStoredState() {
  return (dispatch, getState, {dataMutex, recordStorage}) =>
    dataMutex.runExclusive(async () => {
      if (selectNeedsRecovery(getState())) {
        try {
          const payload = await recordStorage.loadState();
          dispatch({type: REHYDRATE, key: PERSIST_KEY, payload});
        } catch (error) {
          dispatch({type: REHYDRATE, key: PERSIST_KEY, err: error});
        }
      }
      return selectStorageStatus(getState()) === 'ready';
    });
}

/**
 * After a failed launch, writes `collections` to a new database and opens it. The unreadable
 * database is not modified. Rejects with a SnapshotError.
 */
export function startNewDatabase(collections) {
  return (dispatch, getState, {dataMutex, fileSystem, recordStorage}) =>
    dataMutex.runExclusive(async () => {
      if (!selectNeedsRecovery(getState())) {
        throw new SnapshotError(
          'recordsChanged',
          `The storage status became "${selectStorageStatus(getState())}"`,
        );
      }
      try {
        const payload = await recordStorage.createNextDatabase({
          ...selectPersistedState(getState()),
          records: createRecordsState(collections),
        });
        dispatch({type: REHYDRATE, key: PERSIST_KEY, payload});
      } catch (error) {
        throw await classifyError(fileSystem, error, 'writeFailed');
      }
    });
}
