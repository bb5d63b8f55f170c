import {selectCollections} from '~redux/selectors/recordSelectors';
import {selectBackups} from '~redux/slices/cloudSlice';
import {downloadBackup, refreshCloudData} from '~redux/thunks/backupThunks';
import {downloadMissingReceipts} from '~redux/thunks/cloudReceiptThunks';
import {commitRecords} from '~redux/thunks/recordThunks';
import {restoreSnapshot} from '~redux/thunks/restoreThunks';
import {runSync} from '~redux/thunks/syncThunks';
import {RECEIPT_DIRECTORY, toAbsolutePath} from '~services/receiptFiles';
import {readSnapshotFile} from '~services/snapshots/snapshotFile';
import {launchStore} from '~test/launchStore';

/** Every byte value, so that a transfer as text would corrupt it. */
export const RECEIPT_BASE64 = Buffer.from(
  Array.from({length: 256}, (element, index) => index),
).toString('base64');

const TAP_OPTIONS = {isInteractive: true};

/** Resolves to the real store of a Pro user, with shorthands for cloud tests. It takes the options of `launchStore`. */
export async function launchPhone(options) {
  const {store, services} = await launchStore({plan: 'pro', ...options});
  const {dispatch, getState} = store;
  const {fileSystem} = services;
  const getCollections = () => selectCollections(getState());

  async function writeReceipt(receiptPath) {
    await fileSystem.makeDirectory(
      toAbsolutePath(fileSystem, RECEIPT_DIRECTORY),
    );
    await fileSystem.writeBase64(
      toAbsolutePath(fileSystem, receiptPath),
      RECEIPT_BASE64,
    );
  }

  async function restoreNewestBackup() {
    await dispatch(refreshCloudData(TAP_OPTIONS));
    const [backup] = selectBackups(getState());
    const {path} = await dispatch(downloadBackup(backup.id));
    await dispatch(restoreSnapshot(await readSnapshotFile(fileSystem, path)));
    await dispatch(downloadMissingReceipts(TAP_OPTIONS));
  }

  return {
    ...store,
    services,
    getCollections,
    findRecord: (type, id) =>
      getCollections()[type].find(record => record.id === id),
    saveRecord: (type, record) => dispatch(commitRecords({[type]: [record]})),
    runSync: () => dispatch(runSync(TAP_OPTIONS)),
    writeReceipt,
    readReceipt: receiptPath =>
      fileSystem.readBase64(toAbsolutePath(fileSystem, receiptPath)),
    restoreNewestBackup,
  };
}
