import {
  buildClient,
  buildExpense,
  buildProject,
} from '~dev/datasets/recordBuilders';
import {selectCollections} from '~redux/selectors/recordSelectors';
import {
  acknowledgePush,
  createRecordsState,
  mergeRemoteRecords,
  saveRecords,
} from '~redux/slices/recordsSlice';
import {updateSettings} from '~redux/slices/settingsSlice';
import {listSnapshots} from '~services/snapshots/snapshotDirectory';
import {TEST_NOW} from '~test/clock';
import {createCallInterceptor} from '~test/interceptStorage';
import {createSeededServices, launchStore} from '~test/launchStore';
import {
  buildCollections,
  getContent,
  getStoreContent,
  openSnapshot,
  runRestore,
  seedSnapshot,
  seedSnapshots,
} from '~test/snapshots';
import {undoRestore} from './restoreThunks';
import {persistState} from './storageThunks';

const client = buildClient({id: 'client-1'});
const project = buildProject();
const expense = buildExpense();
const lateClient = buildClient({name: 'Added meanwhile'});
const SNAPSHOT_RECORDS = {client: [client], project: [project]};
const CURRENT_RECORDS = {
  client: [client],
  project: [{...project, title: 'Renamed'}],
  expense: [expense],
};

beforeEach(() => jest.useFakeTimers({now: TEST_NOW}));

/** Resolves to a store of `collections`, with the `summary` of a snapshot of SNAPSHOT_RECORDS. */
async function launchWithSnapshot(collections = CURRENT_RECORDS) {
  const {services, interceptNextCall} = createCallInterceptor(
    await createSeededServices({collections}),
  );
  const {store} = await launchStore({services});
  const summary = await seedSnapshot(services, SNAPSHOT_RECORDS);
  return {store, services, summary, interceptNextCall};
}

/** Asserts that the running store and a relaunched one both hold `records`. */
async function expectRecords({store, services}, records) {
  const relaunched = await launchStore({services});
  expect(getStoreContent(store)).toEqual(getContent(records));
  expect(getStoreContent(relaunched.store)).toEqual(getContent(records));
}

async function openNewestSnapshot(services) {
  const [summary] = await listSnapshots(services.fileSystem);
  return openSnapshot(services, summary);
}

describe('restoreSnapshot', () => {
  test('replaces the records in memory and on disk', async () => {
    const app = await launchWithSnapshot();

    await runRestore(app, app.summary);

    await expectRecords(app, SNAPSHOT_RECORDS);
  });

  test('snapshots the replaced records first', async () => {
    const app = await launchWithSnapshot();

    await runRestore(app, app.summary);

    expect(await openNewestSnapshot(app.services)).toMatchObject({
      metadata: {reason: 'before_restore'},
      collections: CURRENT_RECORDS,
    });
  });

  test('does not prune its own source, the oldest of ten', async () => {
    const app = await launchWithSnapshot();
    await seedSnapshots(app.services, 9);

    await runRestore(app, app.summary);

    const summaries = await listSnapshots(app.services.fileSystem);
    expect(summaries.slice(9)).toEqual([app.summary]);
  });

  test('leaves the settings and the entitlement alone', async () => {
    const app = await launchWithSnapshot();
    app.store.dispatch(updateSettings({language: 'ja'}));
    const {settings, entitlement} = app.store.getState();

    await runRestore(app, app.summary);

    const relaunched = await launchStore(app);
    expect(relaunched.store.getState()).toMatchObject({settings, entitlement});
  });

  test('is not blocked by a free limit', async () => {
    const app = await launchWithSnapshot();
    const records = {client: Array.from({length: 5}, () => buildClient())};

    await runRestore(app, await seedSnapshot(app.services, records));

    await expectRecords(app, records);
  });

  test('marks only the rewritten records for sync, as new writes', async () => {
    const app = await launchWithSnapshot();
    const envelopes = Object.entries(CURRENT_RECORDS).map(
      ([type, [record]]) => ({...record, type}),
    );
    app.store.dispatch(acknowledgePush({userId: 'user-1', envelopes}));

    await runRestore(app, app.summary);

    expect(app.store.getState().records).toMatchObject({
      dirtyIds: [project.id, expense.id],
      collections: {
        client: [client],
        project: [{updatedAt: Date.now()}],
        expense: [{updatedAt: Date.now(), deletedAt: Date.now()}],
      },
    });
  });

  test('keeps the timestamps and restarts sync in an empty store', async () => {
    const app = await launchWithSnapshot({});
    app.store.dispatch(mergeRemoteRecords({batch: {}, cursor: 40}));

    await runRestore(app, app.summary);

    expect(app.store.getState().records).toEqual(
      createRecordsState(buildCollections(SNAPSHOT_RECORDS)),
    );
  });

  test.each([
    ['the before-restore snapshot', 'moveFile'],
    ['the database write', 'setMany'],
  ])('changes nothing if %s fails', async (description, methodName) => {
    const app = await launchWithSnapshot();
    app.interceptNextCall(methodName, () => Promise.reject(new Error('EIO')));

    await expect(runRestore(app, app.summary)).rejects.toMatchObject({
      code: 'writeFailed',
    });

    await expectRecords(app, CURRENT_RECORDS);
  });

  test.each([
    ['the before-restore snapshot', 'moveFile'],
    ['the database write', 'setMany'],
  ])('gives way to an edit made during %s', async (description, methodName) => {
    const app = await launchWithSnapshot();
    app.interceptNextCall(methodName, runCall => {
      app.store.dispatch(saveRecords({client: [lateClient]}));
      return runCall();
    });

    await expect(runRestore(app, app.summary)).rejects.toMatchObject({
      code: 'recordsChanged',
    });
    await jest.advanceTimersByTimeAsync(100);

    await expectRecords(app, {
      ...CURRENT_RECORDS,
      client: [client, lateClient],
    });
  });

  test('is not overwritten by a save that was queued during its write', async () => {
    const app = await launchWithSnapshot();
    app.interceptNextCall('setMany', runCall => {
      app.store.dispatch(persistState());
      return runCall();
    });

    await runRestore(app, app.summary);

    await expectRecords(app, SNAPSHOT_RECORDS);
  });
});

describe('undoRestore', () => {
  test('brings back the replaced records, with no need for file space', async () => {
    const app = await launchWithSnapshot();
    const undoState = await runRestore(app, app.summary);
    app.services.fileSystem.state.update({isDiskFull: true});

    await app.store.dispatch(undoRestore(undoState));

    await expectRecords(app, CURRENT_RECORDS);
  });

  test('snapshots an edit made since the restore', async () => {
    const app = await launchWithSnapshot();
    const undoState = await runRestore(app, app.summary);
    app.store.dispatch(saveRecords({client: [lateClient]}));

    await app.store.dispatch(undoRestore(undoState));

    const {collections} = await openNewestSnapshot(app.services);
    expect(collections.client.at(-1).name).toBe('Added meanwhile');
  });

  test('leaves no tombstone to sync from a store that was empty', async () => {
    const app = await launchWithSnapshot({});
    const undoState = await runRestore(app, app.summary);

    await app.store.dispatch(undoRestore(undoState));

    expect(selectCollections(app.store.getState())).toEqual(buildCollections());
  });
});
