import {buildExpense} from '~dev/datasets/recordBuilders';
import {truncateSnapshot} from '~dev/storageFaults';
import {selectCollections} from '~redux/selectors/recordSelectors';
import {enterForeground} from '~redux/slices/lifecycleSlice';
import {saveExpense} from '~redux/thunks/expenseThunks';
import {listReceiptPaths} from '~services/receiptFiles';
import {launchStore} from '~test/launchStore';
import {seedSnapshot} from '~test/snapshots';

const DAY_MS = 24 * 60 * 60 * 1000;
const RECEIPT_PATH = 'receipts/photo-1.jpg';
const expense = buildExpense({memo: 'Taxi', receiptPath: RECEIPT_PATH});

function buildDeletedExpense(ageInDays) {
  return {...expense, deletedAt: Date.now() - ageInDays * DAY_MS};
}

/** Launches a store that holds `expenses`, with a file at RECEIPT_PATH. */
async function launchWithReceipt(expenses) {
  const {store, services} = await launchStore({
    collections: {expense: expenses},
  });
  const {fileSystem} = services;
  await fileSystem.makeDirectory(`${fileSystem.documentDirectory}/receipts`);
  await fileSystem.writeText(
    `${fileSystem.documentDirectory}/${RECEIPT_PATH}`,
    'photo',
  );
  return {store, services, fileSystem};
}

function getDataMutex(store) {
  return store.dispatch((dispatch, getState, {dataMutex}) => dataMutex);
}

async function runCleanup(store) {
  store.dispatch(enterForeground());
  await getDataMutex(store).waitForUnlock();
}

test('erases the content of a record deleted 30 days ago', async () => {
  const {store} = await launchWithReceipt([buildDeletedExpense(30)]);

  await runCleanup(store);

  expect(selectCollections(store.getState()).expense[0]).not.toHaveProperty(
    'memo',
  );
});

test('leaves the collections untouched when no record has expired', async () => {
  const {store} = await launchWithReceipt([buildDeletedExpense(29)]);
  const collections = selectCollections(store.getState());

  await runCleanup(store);

  expect(selectCollections(store.getState())).toBe(collections);
});

test.each([
  ['no expense', []],
  ['a purged expense', [buildDeletedExpense(30)]],
])('deletes the receipt of %s', async (description, expenses) => {
  const {store, fileSystem} = await launchWithReceipt(expenses);

  await runCleanup(store);

  expect(await listReceiptPaths(fileSystem)).toEqual([]);
});

test.each([
  ['a live expense', expense],
  ['an expense deleted 29 days ago', buildDeletedExpense(29)],
])('keeps the receipt of %s', async (description, storedExpense) => {
  const {store, fileSystem} = await launchWithReceipt([storedExpense]);

  await runCleanup(store);

  expect(await listReceiptPaths(fileSystem)).toEqual([RECEIPT_PATH]);
});

test('keeps a receipt that only a snapshot refers to', async () => {
  const {store, services, fileSystem} = await launchWithReceipt([]);
  await seedSnapshot(services, {expense: [expense]});

  await runCleanup(store);

  expect(await listReceiptPaths(fileSystem)).toEqual([RECEIPT_PATH]);
});

test('keeps every receipt while a snapshot is unreadable', async () => {
  const {store, services, fileSystem} = await launchWithReceipt([]);
  await seedSnapshot(services, {expense: [expense]});
  await truncateSnapshot(services);

  await runCleanup(store);

  expect(await listReceiptPaths(fileSystem)).toEqual([RECEIPT_PATH]);
});

test('keeps a removed receipt until the removal is in the database', async () => {
  const {store, services, fileSystem} = await launchWithReceipt([expense]);
  services.databases.state.update({isWriteFailing: true});
  store.dispatch(saveExpense(expense, {receiptPath: null}));

  await runCleanup(store);
  services.databases.state.update({isWriteFailing: false});

  expect(await listReceiptPaths(fileSystem)).toEqual([RECEIPT_PATH]);
});

test('waits for a running sync or restore, which can start to refer to a receipt', async () => {
  const {store, fileSystem} = await launchWithReceipt([]);
  const releaseMutex = await getDataMutex(store).acquire();

  const cleanup = runCleanup(store);
  await new Promise(setImmediate);
  store.dispatch(saveExpense(undefined, expense));
  releaseMutex();
  await cleanup;

  expect(await listReceiptPaths(fileSystem)).toEqual([RECEIPT_PATH]);
});

test('ignores a partial download in the receipt directory', async () => {
  const {store, fileSystem} = await launchWithReceipt([]);
  const path = `${fileSystem.documentDirectory}/receipts/photo-2.jpg.tmp`;
  await fileSystem.writeText(path, 'pho');

  await runCleanup(store);

  expect(await fileSystem.hasFile(path)).toBe(true);
});
