/** Opens data as format 1 stored it. If one of these fails, add a migration; do not change the fixtures. */
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {createFakeServices} from '~dev/fakes/createFakeServices';
import {
  selectCollections,
  selectDocuments,
} from '~redux/selectors/recordSelectors';
import {saveRecords} from '~redux/slices/recordsSlice';
import {persistState} from '~redux/thunks/storageThunks';
import {listSnapshots} from '~services/snapshots/snapshotDirectory';
import {launchStore} from '~test/launchStore';
import {runRestore} from '~test/snapshots';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../fixtures/format-1');

beforeEach(() => jest.useFakeTimers());

function readFixture(fileName) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');
}

async function launchWithDatabase() {
  const services = createFakeServices();
  const rows = JSON.parse(readFixture('database.json'));
  await services.databases.openDatabase('shimebi-1').setMany(rows);
  return launchStore({services});
}

async function launchWithSnapshot() {
  const services = createFakeServices();
  const directory = `${services.fileSystem.documentDirectory}/snapshots`;
  await services.fileSystem.makeDirectory(directory);
  await services.fileSystem.writeText(
    `${directory}/1.jsonl`,
    readFixture('snapshot.jsonl'),
  );
  return launchStore({services});
}

test('opens a format 1 database', async () => {
  const {store} = await launchWithDatabase();

  expect(store.getState()).toMatchObject({
    storage: {status: 'ready'},
    settings: {language: 'ja'},
    records: {
      userId: 'user-1',
      cursor: 18,
      dirtyIds: ['expense-1'],
      collections: {
        client: [{name: '株式会社髙﨑 𠮷'}],
        expense: [{amount: 8000, memo: '打合せ'}],
      },
    },
  });
});

test('saves an edit to the second chunk of a format 1 database', async () => {
  const {store, services} = await launchWithDatabase();
  const [invoice] = selectDocuments(store.getState());

  store.dispatch(saveRecords({document: [{...invoice, status: 'paid'}]}));
  await store.dispatch(persistState());

  const relaunched = await launchStore({services});
  expect(relaunched.store.getState().records).toEqual(store.getState().records);
});

test('lists a format 1 snapshot', async () => {
  const {services} = await launchWithSnapshot();

  expect(await listSnapshots(services.fileSystem)).toMatchObject([
    {
      errorCode: null,
      reason: 'daily',
      createdAt: Date.parse('2027-01-15T08:02:00+09:00'),
      recordCounts: {project: 1, task: 1, document: 1},
    },
  ]);
});

test('restores a format 1 snapshot to the records of its database', async () => {
  const expected = selectCollections(
    (await launchWithDatabase()).store.getState(),
  );
  const app = await launchWithSnapshot();
  const [summary] = await listSnapshots(app.services.fileSystem);

  await runRestore(app, summary);

  expect(selectCollections(app.store.getState())).toEqual(expected);
});
