import {RECORD_TYPES} from '~domain/records';
import {buildRestoreBatch, isEmptyStore} from '~domain/restore';
import {selectCollections} from '~redux/selectors/recordSelectors';
import {
  recordsReducer,
  replaceRecords,
  saveRecords,
} from '~redux/slices/recordsSlice';
import {selectStorageStatus} from '~redux/slices/storageSlice';
import {createId} from '~services/createRecord';
import {classifyError, SnapshotError} from '~services/snapshots/SnapshotError';
import {takeSnapshot} from './snapshotThunks';
import {
  persistState,
  selectPersistedState,
  startNewDatabase,
} from './storageThunks';

function hasCollections(state, collections) {
  return RECORD_TYPES.every(
    type => selectCollections(state)[type] === collections[type],
  );
}

function checkRecordsUnchanged(state, expectedCollections) {
  if (!hasCollections(state, expectedCollections)) {
    throw new SnapshotError(
      'recordsChanged',
      'The stored records differ from expectedCollections',
    );
  }
}

function createSaveAction(current, restored) {
  return saveRecords(
    buildRestoreBatch(current, restored, {now: Date.now(), createId}),
  );
}

/**
 * Writes the result of the records `action` to the database, and dispatches it only then, so a failed
 * write changes nothing. An edit made since `expectedCollections` is in no snapshot, so it cancels `action`.
 */
function commitAction(action, expectedCollections) {
  return async (dispatch, getState, {fileSystem, recordStorage}) => {
    checkRecordsUnchanged(getState(), expectedCollections);
    const state = selectPersistedState(getState());
    try {
      await recordStorage.saveState({
        ...state,
        records: recordsReducer(state.records, action),
      });
      checkRecordsUnchanged(getState(), expectedCollections);
      dispatch(action);
      return selectCollections(getState());
    } catch (error) {
      throw await classifyError(fileSystem, error, 'writeFailed');
    } finally {
      // Reverts a failed or cancelled write, and supersedes any write of the old records that was queued meanwhile.
      await dispatch(persistState());
    }
  };
}

function restoreIntoOpenDatabase({metadata, collections}, previousCollections) {
  return (dispatch, getState, {dataMutex}) =>
    dataMutex.runExclusive(async () => {
      checkRecordsUnchanged(getState(), previousCollections);
      await dispatch(
        takeSnapshot('before_restore', {protectedId: metadata.id}),
      );
      // An empty store keeps the snapshot's timestamps, so an old backup on a new phone loses to newer cloud data.
      const action = isEmptyStore(previousCollections)
        ? replaceRecords(collections)
        : createSaveAction(previousCollections, collections);
      const restoredCollections = await dispatch(
        commitAction(action, previousCollections),
      );
      return {previousCollections, restoredCollections};
    });
}

/**
 * Replaces all records with those of `snapshot`, a result of `readSnapshotFile`. Resolves to the argument of
 * `undoRestore`, or to null if the stored data could not be opened. Rejects with a SnapshotError, having changed no record.
 */
export function restoreSnapshot(snapshot) {
  return async (dispatch, getState) => {
    if (selectStorageStatus(getState()) !== 'ready') {
      await dispatch(startNewDatabase(snapshot.collections));
      return null;
    }
    return dispatch(
      restoreIntoOpenDatabase(snapshot, selectCollections(getState())),
    );
  };
}

/** Brings back the records that a restore replaced. Anything edited since is snapshotted first. Rejects like `restoreSnapshot`. */
export function undoRestore({previousCollections, restoredCollections}) {
  return (dispatch, getState, {dataMutex}) =>
    dataMutex.runExclusive(async () => {
      const collections = selectCollections(getState());
      if (!hasCollections(getState(), restoredCollections)) {
        await dispatch(takeSnapshot('before_restore'));
      }
      // Tombstones for a store that was empty would sync, and delete the records on the user's other phones.
      const action = isEmptyStore(previousCollections)
        ? replaceRecords(previousCollections)
        : createSaveAction(collections, previousCollections);
      await dispatch(commitAction(action, collections));
    });
}
