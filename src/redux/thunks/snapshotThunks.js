import noop from 'lodash/noop';
import {hasLiveRecords} from '~domain/snapshots';
import {selectCollections} from '~redux/selectors/recordSelectors';
import {selectToday} from '~redux/slices/lifecycleSlice';
import {selectSettings, updateSettings} from '~redux/slices/settingsSlice';
import {
  reportSnapshotListError,
  setSnapshotSummaries,
  setSnapshotWriteError,
} from '~redux/slices/snapshotsSlice';
import {addSnapshot} from '~services/snapshots/addSnapshot';
import {
  listSnapshots,
  pruneSnapshots,
} from '~services/snapshots/snapshotDirectory';

function storeSummaries(summariesPromise) {
  return async dispatch => {
    try {
      dispatch(setSnapshotSummaries(await summariesPromise));
    } catch {
      dispatch(reportSnapshotListError());
    }
  };
}

/** Rebuilds the list of snapshots from their files. */
export function loadSnapshots() {
  return (dispatch, getState, {fileSystem, snapshotMutex}) =>
    snapshotMutex.runExclusive(() =>
      dispatch(storeSummaries(listSnapshots(fileSystem))),
    );
}

/**
 * Snapshots the current records and then prunes, sparing the snapshot with `protectedId`. The caller
 * holds `dataMutex`. Resolves to the new summary (see `readSummary`), and rejects with a SnapshotError.
 * Resolves to null where a snapshot would only push out a useful one: an automatic snapshot of
 * no records, and a before-sync snapshot of the records that the newest one holds.
 */
export function takeSnapshot(reason, {protectedId} = {}) {
  return (dispatch, getState, {fileSystem, snapshotMutex}) =>
    snapshotMutex.runExclusive(async () => {
      const collections = selectCollections(getState());
      if (reason !== 'manual' && !hasLiveRecords(collections)) {
        return null;
      }
      try {
        const summary = await addSnapshot(fileSystem, {
          collections,
          reason,
          skipsDuplicate: reason === 'before_sync',
        });
        if (summary) {
          await dispatch(
            storeSummaries(pruneSnapshots(fileSystem, protectedId)),
          );
        }
        dispatch(setSnapshotWriteError(null));
        return summary;
      } catch (error) {
        dispatch(setSnapshotWriteError(error.code));
        throw error;
      }
    });
}

/** Resolves to whether the snapshot was taken. The slice holds the cause of a failure. */
export function takeManualSnapshot() {
  return (dispatch, getState, {dataMutex}) =>
    dataMutex.runExclusive(async () =>
      Boolean(await dispatch(takeSnapshot('manual')).catch(noop)),
    );
}

/** Takes today's snapshot unless there is one. After a skip or a failure, the next call tries again. */
export function takeDailySnapshot() {
  return (dispatch, getState, {dataMutex}) =>
    dataMutex.runExclusive(async () => {
      const today = selectToday(getState());
      if (selectSettings(getState()).lastDailySnapshotDate === today) {
        return;
      }
      const summary = await dispatch(takeSnapshot('daily')).catch(noop);
      if (summary) {
        dispatch(updateSettings({lastDailySnapshotDate: today}));
      }
    });
}
