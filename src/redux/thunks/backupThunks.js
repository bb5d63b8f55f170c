import {
  selectCollections,
  selectExpenses,
} from '~redux/selectors/recordSelectors';
import {clearBackups, setBackups} from '~redux/slices/cloudSlice';
import {restartSync} from '~redux/slices/recordsSlice';
import {updateSettings} from '~redux/slices/settingsSlice';
import {
  removeTemporaryFile,
  writeSnapshotFile,
} from '~services/snapshots/snapshotFile';
import {runCloudOperation} from './cloudOperationThunks';
import {downloadMissingReceipts, uploadReceipts} from './cloudReceiptThunks';

function loadBackups({isInteractive}) {
  return dispatch =>
    dispatch(
      runCloudOperation({name: 'backupList', isInteractive}, async ({api}) => {
        const backups = await api.listBackups();
        dispatch(setBackups(backups));
        dispatch(updateSettings({lastBackupAt: backups[0]?.createdAt ?? null}));
      }),
    );
}

/** Loads the list of backups and, if the server answers, downloads the missing receipts. */
export function refreshCloudData({isInteractive}) {
  return async dispatch => {
    const outcome = await dispatch(loadBackups({isInteractive}));
    if (outcome === 'succeeded') {
      await dispatch(downloadMissingReceipts({isInteractive}));
    }
  };
}

/** Uploads the receipts and then a snapshot of the current records. Resolves to the outcome. */
export function createBackup() {
  return (dispatch, getState, {fileSystem}) => {
    async function uploadBackup(operation) {
      const state = getState();
      const path = `${fileSystem.cacheDirectory}/backup-upload.tmp`;
      await dispatch(uploadReceipts(selectExpenses(state), operation));
      operation.reportProgress({fraction: 0});
      try {
        await writeSnapshotFile(fileSystem, path, {
          collections: selectCollections(state),
          reason: 'manual',
        });
        const backup = await operation.api.uploadBackup(path, fraction =>
          operation.reportProgress({fraction}),
        );
        dispatch(updateSettings({lastBackupAt: backup.createdAt}));
      } finally {
        await removeTemporaryFile(fileSystem, path);
      }
      await dispatch(loadBackups({isInteractive: true}));
    }

    return dispatch(
      runCloudOperation({name: 'backup', isInteractive: true}, uploadBackup),
    );
  };
}

/** Resolves to `{outcome, path}`. The next download replaces the file at the absolute `path`. */
export function downloadBackup(backupId) {
  return async (dispatch, getState, {fileSystem}) => {
    const path = `${fileSystem.cacheDirectory}/backup-download.tmp`;
    const outcome = await dispatch(
      runCloudOperation(
        {name: 'backupDownload', isInteractive: true},
        ({api}) => api.downloadBackup(backupId, path),
      ),
    );
    return {outcome, path};
  };
}

/** Erases the user's cloud data and turns auto-sync off. The records on this phone stay. Resolves to the outcome. */
export function deleteCloudData() {
  return dispatch =>
    dispatch(
      runCloudOperation(
        {name: 'deletion', isInteractive: true},
        async ({api}) => {
          await api.deleteAccount();
          dispatch(
            updateSettings({
              autoSyncOn: false,
              lastSyncAt: null,
              lastBackupAt: null,
            }),
          );
          dispatch(restartSync());
          dispatch(clearBackups());
        },
      ),
    );
}
