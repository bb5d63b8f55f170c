import {buildClient, buildExpense} from '~dev/datasets/recordBuilders';
import {markDeleted} from '~domain/records';
import {selectOperation} from '~redux/selectors/cloudSelectors';
import {selectExpenses} from '~redux/selectors/recordSelectors';
import {selectBackups} from '~redux/slices/cloudSlice';
import {selectSettings, updateSettings} from '~redux/slices/settingsSlice';
import {
  connectFakeServer,
  installFakeClock,
} from '~test/cloud/connectFakeServer';
import {launchPhone, RECEIPT_BASE64} from '~test/cloud/launchPhone';
import {createBackup, deleteCloudData, refreshCloudData} from './backupThunks';

const receiptPath = 'receipts/receipt-1.jpg';
const client = buildClient({name: '株式会社髙﨑 𠮷'});
const expense = buildExpense({receiptPath});

let server;
let phone;

beforeEach(async () => {
  installFakeClock();
  server = connectFakeServer();
  phone = await launchPhone({
    collections: {client: [client], expense: [expense]},
  });
  await phone.writeReceipt(receiptPath);
});

describe('a backup', () => {
  test('restores the same records after a reinstall', async () => {
    await phone.dispatch(createBackup());
    const newPhone = await launchPhone();

    await newPhone.restoreNewestBackup();

    expect(newPhone.getCollections()).toEqual(phone.getCollections());
  });

  test('restores the same receipt bytes after a reinstall', async () => {
    await phone.dispatch(createBackup());
    const newPhone = await launchPhone();

    await newPhone.restoreNewestBackup();

    expect(await newPhone.readReceipt(receiptPath)).toBe(RECEIPT_BASE64);
  });

  test('uploads a receipt once, before the first backup that refers to it', async () => {
    await phone.dispatch(createBackup());
    await phone.dispatch(createBackup());

    expect(
      server.listRoutes().filter(route => route.startsWith('PUT')),
    ).toEqual(['PUT /receipts/receipt-1', 'PUT /backups', 'PUT /backups']);
  });

  test('leaves no temporary file when the server refuses it', async () => {
    connectFakeServer({limits: {maxBackupBytes: 10}});
    const {fileSystem} = phone.services;

    expect(await phone.dispatch(createBackup())).toBe('tooLarge');
    expect(await fileSystem.listFiles(fileSystem.cacheDirectory)).toEqual([]);
  });

  test('reports full cloud storage', async () => {
    connectFakeServer({limits: {maxStorageBytes: 1}});

    expect(await phone.dispatch(createBackup())).toBe('storageFull');
  });

  test('is not uploaded when the phone has no room to write it whole', async () => {
    phone.services.fileSystem.state.update({isDiskFull: true});

    expect(await phone.dispatch(createBackup())).toBe('diskFull');
    expect(server.listRoutes()).not.toContain('PUT /backups');
  });
});

test('an old backup restored on a new phone keeps the newer cloud records', async () => {
  await phone.dispatch(createBackup());
  const laterExpense = buildExpense({memo: 'After the backup'});
  phone.saveRecord('client', {...client, name: 'Renamed'});
  phone.saveRecord('expense', markDeleted(expense, Date.now()));
  phone.saveRecord('expense', laterExpense);
  await phone.runSync();
  jest.advanceTimersByTime(60000);
  const newPhone = await launchPhone();

  await newPhone.restoreNewestBackup();
  await newPhone.runSync();
  await phone.runSync();

  for (const {findRecord, getState} of [newPhone, phone]) {
    expect(findRecord('client', client.id).name).toBe('Renamed');
    expect(selectExpenses(getState())).toMatchObject([{id: laterExpense.id}]);
  }
});

describe('deleting cloud data', () => {
  beforeEach(async () => {
    phone.dispatch(updateSettings({autoSyncOn: true}));
    await phone.runSync();
    await phone.dispatch(createBackup());
  });

  test('works without Pro', async () => {
    const freePhone = await launchPhone({plan: 'free'});

    await freePhone.dispatch(deleteCloudData());

    await phone.dispatch(refreshCloudData({isInteractive: true}));
    expect(selectBackups(phone.getState())).toEqual([]);
  });

  test('turns auto-sync off and clears the last times', async () => {
    await phone.dispatch(deleteCloudData());

    expect(selectSettings(phone.getState())).toMatchObject({
      autoSyncOn: false,
      lastSyncAt: null,
      lastBackupAt: null,
    });
  });

  test('lets a later sync upload every record and receipt again', async () => {
    await phone.dispatch(deleteCloudData());
    await phone.runSync();
    const newPhone = await launchPhone();

    await newPhone.runSync();

    expect(newPhone.getCollections()).toEqual(phone.getCollections());
    expect(await newPhone.readReceipt(receiptPath)).toBe(RECEIPT_BASE64);
  });

  test('clears the failure of a backup that found the storage full', async () => {
    connectFakeServer({limits: {maxStorageBytes: 1}});
    await phone.dispatch(createBackup());

    await phone.dispatch(deleteCloudData());

    expect(selectOperation(phone.getState(), 'backup').failure).toBeNull();
  });

  test('pauses sync on the other phones', async () => {
    const otherPhone = await launchPhone();
    await otherPhone.runSync();

    await phone.dispatch(deleteCloudData());

    expect(await otherPhone.runSync()).toBe('accountChanged');
  });

  test.each([
    ['is skipped during a backup', [createBackup, deleteCloudData]],
    ['blocks a backup until it ends', [deleteCloudData, createBackup]],
  ])('%s', async (description, thunkCreators) => {
    const outcomes = await Promise.all(
      thunkCreators.map(createThunk => phone.dispatch(createThunk())),
    );

    expect(outcomes).toEqual(['succeeded', 'skipped']);
  });
});
