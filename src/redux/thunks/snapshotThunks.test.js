import {buildClient} from '~dev/datasets/recordBuilders';
import {buildSampleDataset} from '~dev/datasets/sampleDataset';
import {truncateSnapshot} from '~dev/storageFaults';
import {enterForeground, setToday} from '~redux/slices/lifecycleSlice';
import {saveRecords} from '~redux/slices/recordsSlice';
import {listSnapshots} from '~services/snapshots/snapshotDirectory';
import {TEST_NOW} from '~test/clock';
import {createCallInterceptor} from '~test/interceptStorage';
import {createSeededServices, launchStore} from '~test/launchStore';
import {openSnapshot, seedSnapshots} from '~test/snapshots';
import {takeSnapshot} from './snapshotThunks';

const collections = buildSampleDataset('2027-01-15', 'ja');

beforeEach(() => jest.useFakeTimers({now: TEST_NOW}));

async function listReasons({fileSystem}) {
  return (await listSnapshots(fileSystem)).map(({reason}) => reason);
}

async function openApp(store, today = '2027-01-15') {
  store.dispatch(setToday(today));
  store.dispatch(enterForeground());
  await jest.advanceTimersByTimeAsync(100);
}

describe('takeSnapshot', () => {
  test('stores every record', async () => {
    const {store, services} = await launchStore({collections});

    const summary = await store.dispatch(takeSnapshot('manual'));

    const snapshot = await openSnapshot(services, summary);
    expect(snapshot.collections).toEqual(collections);
  });

  test('leaves out an edit made while it is being written', async () => {
    const {services, interceptNextCall} = createCallInterceptor(
      await createSeededServices({collections}),
    );
    const {store} = await launchStore({services});
    interceptNextCall('appendJson', runCall => {
      store.dispatch(saveRecords({client: [buildClient()]}));
      return runCall();
    });

    const summary = await store.dispatch(takeSnapshot('manual'));

    const snapshot = await openSnapshot(services, summary);
    expect(snapshot.collections).toEqual(collections);
  });

  test('prunes the oldest of ten', async () => {
    const {store, services} = await launchStore({collections});
    const [, ...others] = await seedSnapshots(services, 10);

    const summary = await store.dispatch(takeSnapshot('manual'));

    expect(await listSnapshots(services.fileSystem)).toEqual([
      summary,
      ...others.reverse(),
    ]);
  });

  test('prunes a damaged snapshot in place of the oldest', async () => {
    const {store, services} = await launchStore({collections});
    const seeded = await seedSnapshots(services, 10);
    await truncateSnapshot(services);

    const summary = await store.dispatch(takeSnapshot('manual'));

    expect(await listSnapshots(services.fileSystem)).toEqual([
      summary,
      ...seeded.slice(0, 9).reverse(),
    ]);
  });

  test('costs no snapshot and leaves no file on a full disk', async () => {
    const {store, services} = await launchStore({collections});
    const {fileSystem} = services;
    const directory = `${fileSystem.documentDirectory}/snapshots`;
    await seedSnapshots(services, 10);
    const files = await fileSystem.listFiles(directory);
    fileSystem.state.update({isDiskFull: true});

    await expect(store.dispatch(takeSnapshot('manual'))).rejects.toMatchObject({
      code: 'diskFull',
    });

    expect(await fileSystem.listFiles(directory)).toEqual(files);
  });

  test.each(['daily', 'before_restore', 'before_sync'])(
    'skips a %s snapshot of an app with no live record',
    async reason => {
      const {store} = await launchStore({
        collections: {client: [buildClient({deletedAt: 5})]},
      });

      expect(await store.dispatch(takeSnapshot(reason))).toBeNull();
    },
  );

  test('takes a manual snapshot of an app with no record', async () => {
    const {store, services} = await launchStore();

    await store.dispatch(takeSnapshot('manual'));

    expect(await listReasons(services)).toEqual(['manual']);
  });
});

describe('a before-sync snapshot', () => {
  let store;
  let services;

  beforeEach(async () => {
    ({store, services} = await launchStore({collections}));
    await store.dispatch(takeSnapshot('daily'));
  });

  test('is skipped without a write when the newest holds the same records', async () => {
    const writeJson = jest.spyOn(services.fileSystem, 'writeJson');

    expect(await store.dispatch(takeSnapshot('before_sync'))).toBeNull();
    expect(writeJson).not.toHaveBeenCalled();
  });

  test('is also skipped after a relaunch', async () => {
    const relaunched = await launchStore({services});

    await relaunched.store.dispatch(takeSnapshot('before_sync'));

    expect(await listReasons(services)).toEqual(['daily']);
  });

  test('is taken after an edit', async () => {
    store.dispatch(saveRecords({client: [buildClient()]}));

    await store.dispatch(takeSnapshot('before_sync'));

    expect(await listReasons(services)).toEqual(['before_sync', 'daily']);
  });

  test('is taken when the newest is damaged', async () => {
    await truncateSnapshot(services);

    await store.dispatch(takeSnapshot('before_sync'));

    expect(await listReasons(services)).toEqual(['before_sync', 'daily']);
  });
});

describe('the daily snapshot', () => {
  test('waits until the first screen is shown', async () => {
    const {services} = await launchStore({collections});

    await jest.advanceTimersByTimeAsync(10000);

    expect(await listReasons(services)).toEqual([]);
  });

  test('is taken once a day, across foregrounds and launches', async () => {
    const {store, services} = await launchStore({collections});

    await openApp(store);
    await openApp(store);
    await openApp((await launchStore({services})).store);

    expect(await listReasons(services)).toEqual(['daily']);
  });

  test.each([
    ['the next day', '2027-01-16'],
    ['a day that the clock was set back to', '2027-01-03'],
  ])('is taken again on %s', async (description, today) => {
    const {store, services} = await launchStore({collections});
    await openApp(store);

    await openApp(store, today);

    expect(await listReasons(services)).toEqual(['daily', 'daily']);
  });

  test('is tried again on the foreground after a failure', async () => {
    const {store, services} = await launchStore({collections});
    services.fileSystem.state.update({isDiskFull: true});
    await openApp(store);
    services.fileSystem.state.update({isDiskFull: false});

    await openApp(store);

    expect(await listReasons(services)).toEqual(['daily']);
  });

  test('is taken on the day of install once there are records', async () => {
    const {store, services} = await launchStore();
    await openApp(store);
    store.dispatch(saveRecords({client: [buildClient()]}));

    await openApp(store);

    expect(await listReasons(services)).toEqual(['daily']);
  });
});
