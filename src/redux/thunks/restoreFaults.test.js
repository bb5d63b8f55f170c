/** Fails each file and database call of each recovery operation in turn, then relaunches. */
import noop from 'lodash/noop';
import range from 'lodash/range';
import {buildClient, buildExpense} from '~dev/datasets/recordBuilders';
import {createFakeServices} from '~dev/fakes/createFakeServices';
import {createMemoryDisk} from '~dev/fakes/memoryDisk';
import {seedDatabase} from '~dev/seedDatabase';
import {loseDatabase} from '~dev/storageFaults';
import {selectStorageStatus} from '~redux/slices/storageSlice';
import {listSnapshots} from '~services/snapshots/snapshotDirectory';
import {interceptStorage} from '~test/interceptStorage';
import {launchStore} from '~test/launchStore';
import {
  getContent,
  getStoreContent,
  openSnapshot,
  runRestore,
  seedSnapshot,
  seedSnapshots,
} from '~test/snapshots';
import {undoRestore} from './restoreThunks';
import {takeSnapshot} from './snapshotThunks';

const client = buildClient();
const STORED_RECORDS = {client: [client], expense: [buildExpense()]};
const SNAPSHOT_RECORDS = {
  client: [{...client, name: 'Earlier name'}],
  expense: [buildExpense()],
};
const STORED = {status: 'ready', content: getContent(STORED_RECORDS)};
const RESTORED = {status: 'ready', content: getContent(SNAPSHOT_RECORDS)};
const MISSING = {status: 'missing', content: getContent({})};

/** `prepareOperation` does the set-up that must not fail, and resolves to the operation under test. */
const SCENARIOS = [
  {
    name: 'a snapshot and its prune',
    prepareOperation: async app => () =>
      app.store.dispatch(takeSnapshot('manual')),
    oldData: STORED,
    newData: STORED,
  },
  {
    name: 'a restore of the oldest of ten',
    prepareOperation: async (app, summary) => () => runRestore(app, summary),
    oldData: STORED,
    newData: RESTORED,
  },
  {
    name: 'an Undo',
    prepareOperation: async (app, summary) => {
      const undoState = await runRestore(app, summary);
      return () => app.store.dispatch(undoRestore(undoState));
    },
    oldData: RESTORED,
    newData: STORED,
  },
  {
    name: 'a restore at launch',
    isDatabaseLost: true,
    prepareOperation: async (app, summary) => () => runRestore(app, summary),
    oldData: MISSING,
    newData: RESTORED,
  },
];

async function writeHalf({methodName, args: [path, text], runMethod}) {
  if (methodName === 'writeJson' || methodName === 'appendJson') {
    await runMethod(path, text.slice(0, text.length / 2));
  }
}

/** `runFailingCall` is what the call does before it rejects. After a crash, no later call has any effect. */
const FAULTS = [
  {name: 'fails halfway', runFailingCall: writeHalf, isCrash: false},
  {
    name: 'takes effect but reports a failure',
    runFailingCall: ({args, runMethod}) => runMethod(...args),
    isCrash: false,
  },
  {name: 'is cut off by a crash', runFailingCall: writeHalf, isCrash: true},
];

let initialEntries;
let oldestSummary;

beforeAll(async () => {
  jest.useFakeTimers();
  const disk = createMemoryDisk();
  const services = createFakeServices({disk});
  await seedDatabase(services, {collections: STORED_RECORDS});
  oldestSummary = await seedSnapshot(services, SNAPSHOT_RECORDS);
  await seedSnapshots(services, 9);
  const keys = await disk.listKeys();
  const values = await disk.getMany(keys);
  initialEntries = keys.map((key, index) => [key, values[index]]);
});

/** Runs `scenario` on a new phone whose call at `failingIndex` has `fault`. Resolves to `{services, callCount, isSuccess}`. */
async function runScenario(scenario, fault, failingIndex) {
  const disk = createMemoryDisk();
  await disk.setMany(initialEntries);
  const services = createFakeServices({disk});
  if (scenario.isDatabaseLost) {
    await loseDatabase(services);
  }

  let callCount = -Infinity;
  const faultyServices = interceptStorage(services, async call => {
    const callIndex = callCount++;
    if (callIndex === failingIndex) {
      await fault.runFailingCall(call);
    } else if (callIndex < failingIndex || !fault.isCrash) {
      return call.runMethod(...call.args);
    }
    throw new Error(`EIO: ${call.methodName}`);
  });
  const app = await launchStore({services: faultyServices});
  const runOperation = await scenario.prepareOperation(app, oldestSummary);

  callCount = 0;
  const [{status}] = await Promise.allSettled([runOperation()]);
  return {services, callCount, isSuccess: status === 'fulfilled'};
}

async function readDataAfterRelaunch(services) {
  const {store} = await launchStore({services});
  return {
    status: selectStorageStatus(store.getState()),
    content: getStoreContent(store),
  };
}

async function countOpenableSnapshots(services) {
  const summaries = await listSnapshots(services.fileSystem);
  const snapshots = await Promise.all(
    summaries.map(summary => openSnapshot(services, summary).catch(noop)),
  );
  return snapshots.filter(Boolean).length;
}

describe.each(SCENARIOS)('$name', scenario => {
  test.each(FAULTS)(
    'leaves whole data and ten snapshots that open when any one call $name',
    async fault => {
      const {callCount} = await runScenario(scenario, fault, Infinity);
      let failureCount = 0;

      for (const failingIndex of range(callCount)) {
        const {services, isSuccess} = await runScenario(
          scenario,
          fault,
          failingIndex,
        );

        const allowedData = isSuccess
          ? [scenario.newData]
          : [scenario.oldData, scenario.newData];
        expect(allowedData).toContainEqual(
          await readDataAfterRelaunch(services),
        );
        expect(await countOpenableSnapshots(services)).toBe(10);
        failureCount += isSuccess ? 0 : 1;
      }

      expect(failureCount).toBeGreaterThan(0);
    },
  );
});
