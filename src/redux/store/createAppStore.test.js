import {buildClient} from '~dev/datasets/recordBuilders';
import {createFakeServices} from '~dev/fakes/createFakeServices';
import {FORMAT_VERSION} from '~domain/records';
import {selectClients} from '~redux/selectors/recordSelectors';
import {enterBackground} from '~redux/slices/lifecycleSlice';
import {createRecordsState, saveRecords} from '~redux/slices/recordsSlice';
import {updateSettings} from '~redux/slices/settingsSlice';
import {
  selectHasWriteError,
  selectStorageStatus,
} from '~redux/slices/storageSlice';
import {reloadStoredState, startNewDatabase} from '~redux/thunks/storageThunks';
import {listSnapshots} from '~services/snapshots/snapshotDirectory';
import {createCallInterceptor} from '~test/interceptStorage';
import {createSeededServices, launchStore} from '~test/launchStore';
import {buildCollections, runRestore, seedSnapshot} from '~test/snapshots';
import {createAppStore} from './createAppStore';

const storedClient = buildClient({name: 'Stored'});
const newClient = buildClient({name: 'New'});

let services;
let interceptNextCall;

beforeEach(async () => {
  jest.useFakeTimers();
  ({services, interceptNextCall} = createCallInterceptor(
    await createSeededServices({collections: {client: [storedClient]}}),
  ));
});

function listClientNames(store) {
  return selectClients(store.getState()).map(client => client.name);
}

async function listStoredClientNames() {
  return listClientNames((await launchStore({services})).store);
}

function openFirstDatabase() {
  return services.databases.openDatabase('shimebi-1');
}

function readFirstDatabase() {
  return openFirstDatabase().getMany(['manifest', 'client.0', 'dirtyIds.0']);
}

function launchWithFailedRead() {
  interceptNextCall('getMany', () => Promise.reject(new Error('EIO')));
  return launchStore({services});
}

async function addClient(store) {
  store.dispatch(saveRecords({client: [newClient]}));
  await jest.advanceTimersByTimeAsync(100);
}

async function triggerEveryWrite(store) {
  store.dispatch(updateSettings({language: 'ja'}));
  store.dispatch(enterBackground());
  await jest.advanceTimersByTimeAsync(60000);
}

describe('reading', () => {
  test('a fresh install is ready', async () => {
    const {store} = await launchStore({services: createFakeServices()});

    expect(selectStorageStatus(store.getState())).toBe('ready');
  });

  test('a read that takes 30 seconds loses nothing', async () => {
    interceptNextCall('getMany', async runCall => {
      await new Promise(resolve => setTimeout(resolve, 30000));
      return runCall();
    });
    const store = createAppStore(services);

    await triggerEveryWrite(store);

    expect(listClientNames(store)).toEqual(['Stored']);
    expect(await listStoredClientNames()).toEqual(['Stored']);
  });

  test('a database that failed to read is not overwritten', async () => {
    const rows = await readFirstDatabase();
    const {store} = await launchWithFailedRead();

    await triggerEveryWrite(store);

    expect(selectStorageStatus(store.getState())).toBe('unreadable');
    expect(await readFirstDatabase()).toEqual(rows);
  });

  test('edits are saved after a successful retry', async () => {
    const {store} = await launchWithFailedRead();
    await store.dispatch(reloadStoredState());

    await addClient(store);

    expect(await listStoredClientNames()).toEqual(['Stored', 'New']);
  });

  test('a second retry does not discard an unsaved edit', async () => {
    const {store} = await launchWithFailedRead();
    await store.dispatch(reloadStoredState());
    store.dispatch(saveRecords({client: [newClient]}));

    await store.dispatch(reloadStoredState());

    expect(listClientNames(store)).toEqual(['Stored', 'New']);
  });
});

describe('a database from a newer version', () => {
  beforeEach(() =>
    openFirstDatabase().setMany({
      manifest: JSON.stringify({formatVersion: FORMAT_VERSION + 1}),
    }),
  );

  test('is not overwritten', async () => {
    const rows = await readFirstDatabase();
    const {store} = await launchStore({services});

    await triggerEveryWrite(store);

    expect(selectStorageStatus(store.getState())).toBe('newerVersion');
    expect(await readFirstDatabase()).toEqual(rows);
  });

  test('cannot be replaced by a new database', async () => {
    const {store} = await launchStore({services});

    await expect(
      store.dispatch(startNewDatabase(buildCollections())),
    ).rejects.toThrow('newerVersion');
  });
});

describe('a restore after a failed read', () => {
  async function restoreNewClient() {
    const summary = await seedSnapshot(services, {client: [newClient]});
    const app = await launchWithFailedRead();
    await runRestore(app, summary);
    return app.store;
  }

  test('keeps the timestamps of the snapshot and restarts sync', async () => {
    await restoreNewClient();

    const {store} = await launchStore({services});
    expect(store.getState().records).toEqual(
      createRecordsState(buildCollections({client: [newClient]})),
    );
  });

  test('leaves the unreadable database untouched', async () => {
    const rows = await readFirstDatabase();

    await triggerEveryWrite(await restoreNewClient());

    expect(await readFirstDatabase()).toEqual(rows);
  });

  test('takes no before-restore snapshot', async () => {
    await restoreNewClient();

    expect(await listSnapshots(services.fileSystem)).toHaveLength(1);
  });
});

describe('writing', () => {
  test('an edit is saved at once when the app enters the background', async () => {
    const {store} = await launchStore({services});
    store.dispatch(saveRecords({client: [newClient]}));
    const write = new Promise(resolve =>
      interceptNextCall('setMany', runCall => runCall().then(resolve)),
    );

    store.dispatch(enterBackground());
    await write;

    expect(await listStoredClientNames()).toEqual(['Stored', 'New']);
  });

  test('a failed write is reported', async () => {
    const {store} = await launchStore({services});
    services.databases.state.update({isWriteFailing: true});

    await addClient(store);

    expect(selectHasWriteError(store.getState())).toBe(true);
  });

  test('a failed write is retried until it succeeds', async () => {
    const {store} = await launchStore({services});
    services.databases.state.update({isWriteFailing: true});
    await addClient(store);
    await jest.advanceTimersByTimeAsync(60000);

    services.databases.state.update({isWriteFailing: false});
    await jest.advanceTimersByTimeAsync(5000);

    expect(selectHasWriteError(store.getState())).toBe(false);
    expect(await listStoredClientNames()).toEqual(['Stored', 'New']);
  });
});
