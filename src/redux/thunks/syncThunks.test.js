import times from 'lodash/times';
import {
  buildClient,
  buildDocument,
  buildExpense,
  buildProject,
  buildTask,
} from '~dev/datasets/recordBuilders';
import {markDeleted} from '~domain/records';
import {selectSyncState} from '~redux/selectors/cloudSelectors';
import {selectExpenses} from '~redux/selectors/recordSelectors';
import {selectSettings} from '~redux/slices/settingsSlice';
import {listSnapshots} from '~services/snapshots/snapshotDirectory';
import {
  connectFakeServer,
  installFakeClock,
  interceptNextResponse,
  loseConnection,
} from '~test/cloud/connectFakeServer';
import {launchPhone} from '~test/cloud/launchPhone';
import {deleteProject} from './projectThunks';
import {restoreSnapshot} from './restoreThunks';
import {persistState} from './storageThunks';
import {adoptCloudAccount} from './syncThunks';

const DAY_MS = 24 * 60 * 60 * 1000;
const client = buildClient({id: 'client-1'});
const project = buildProject({id: 'project-1'});
const expense = buildExpense({id: 'expense-1'});
const collections = {client: [client], project: [project], expense: [expense]};

let server;
let phone;

beforeEach(async () => {
  installFakeClock();
  server = connectFakeServer({limits: {maxPageRecordCount: 2}});
  phone = await launchPhone({collections});
});

const isPush = request =>
  request.route === 'POST /sync' && JSON.parse(request.data).records.length > 0;

const getSyncState = ({getState}) => selectSyncState(getState());

async function launchSyncedPhone() {
  const otherPhone = await launchPhone();
  await otherPhone.runSync();
  return otherPhone;
}

async function purgeServerAfterDays(dayCount) {
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
  await server.purgeTombstones(Date.now());
}

test('a new phone receives every record, across pages', async () => {
  await phone.runSync();

  const otherPhone = await launchSyncedPhone();

  expect(otherPhone.getCollections()).toEqual(phone.getCollections());
});

test('an edit reaches a phone that synced between the edit and its push', async () => {
  await phone.runSync();
  phone.saveRecord('client', {...client, name: 'Renamed'});
  jest.advanceTimersByTime(1000);
  const otherPhone = await launchSyncedPhone();

  await phone.runSync();
  await otherPhone.runSync();

  expect(otherPhone.findRecord('client', client.id).name).toBe('Renamed');
});

test('of two concurrent edits, the newer wins even if it is pushed first', async () => {
  await phone.runSync();
  const otherPhone = await launchSyncedPhone();
  phone.saveRecord('client', {...client, name: 'Older'});
  jest.advanceTimersByTime(1000);
  otherPhone.saveRecord('client', {...client, name: 'Newer'});

  await otherPhone.runSync();
  await phone.runSync();

  expect(phone.findRecord('client', client.id).name).toBe('Newer');
});

test('an edit on a phone with a slow clock beats the version that it replaced', async () => {
  phone.saveRecord('client', {...client, name: 'First'});
  await phone.runSync();
  jest.setSystemTime(Date.now() - DAY_MS);
  const slowPhone = await launchSyncedPhone();

  slowPhone.saveRecord('client', {...client, name: 'Second'});
  await slowPhone.runSync();
  await phone.runSync();

  expect(phone.findRecord('client', client.id).name).toBe('Second');
});

test('pushes over 1,000 records in several requests', async () => {
  phone = await launchPhone({
    collections: {expense: times(2100, () => buildExpense())},
  });

  await phone.runSync();

  expect(
    server.requests
      .filter(isPush)
      .map(({data}) => JSON.parse(data).records.length),
  ).toEqual([1000, 1000, 100]);
});

test('an idle sync is one request and keeps the same collections', async () => {
  await phone.runSync();
  const syncedCollections = phone.getCollections();
  server.requests = [];

  await phone.runSync();

  expect(server.listRoutes()).toEqual(['POST /sync']);
  expect(phone.getCollections()).toBe(syncedCollections);
});

test('an edit made during a push is pushed in the same run', async () => {
  interceptNextResponse(server, isPush, () =>
    phone.saveRecord('client', {...client, name: 'Renamed'}),
  );

  await phone.runSync();

  expect((await launchSyncedPhone()).findRecord('client', client.id).name).toBe(
    'Renamed',
  );
});

test('records stay dirty when the response to their push is lost', async () => {
  interceptNextResponse(server, isPush, loseConnection);

  expect(await phone.runSync()).toBe('failed');
  expect(getSyncState(phone).dirtyIds).toHaveLength(3);
});

test('a failed page discards the pages before it', async () => {
  await phone.runSync();
  interceptNextResponse(
    server,
    request => JSON.parse(request.data).cursor > 0,
    loseConnection,
  );

  const otherPhone = await launchSyncedPhone();

  expect(getSyncState(otherPhone)).toMatchObject({
    cursor: 0,
    collections: {client: [], project: []},
  });
});

test('the cursor, the user and the dirty ids survive a relaunch', async () => {
  await phone.runSync();
  phone.saveRecord('client', {...client, name: 'Renamed'});
  await phone.dispatch(persistState());

  const relaunchedPhone = await launchPhone({services: phone.services});

  expect(getSyncState(relaunchedPhone)).toMatchObject({
    cursor: 3,
    userId: expect.any(String),
    dirtyIds: ['client-1'],
  });
});

test.each([
  ['a newer format', {formatVersion: 2, type: 'timesheet'}, 'updateRequired'],
  ['invalid content', {data: {name: 7}}, 'failed'],
])(
  'a record with %s stops the run and merges nothing',
  async (description, fields, expectedOutcome) => {
    await phone.runSync();
    const otherPhone = await launchPhone();
    interceptNextResponse(
      server,
      () => true,
      response => {
        response.data = JSON.parse(response.data);
        Object.assign(response.data.records[1], fields);
      },
    );

    expect(await otherPhone.runSync()).toBe(expectedOutcome);
    expect(getSyncState(otherPhone)).toMatchObject({
      cursor: 0,
      collections: {client: []},
    });
  },
);

describe('a run', () => {
  test('takes a snapshot before its first request', async () => {
    let snapshots;
    interceptNextResponse(
      server,
      () => true,
      async () => {
        snapshots = await listSnapshots(phone.services.fileSystem);
      },
    );

    await phone.runSync();

    expect(snapshots).toMatchObject([{reason: 'before_sync'}]);
  });

  test('makes no request if its snapshot fails', async () => {
    phone.services.fileSystem.state.update({isDiskFull: true});

    expect(await phone.runSync()).toBe('diskFull');
    expect(server.requests).toEqual([]);
  });

  test('is skipped while another one is running', async () => {
    expect(await Promise.all([phone.runSync(), phone.runSync()])).toEqual([
      'succeeded',
      'skipped',
    ]);
  });

  test('is skipped without Pro', async () => {
    phone = await launchPhone({collections, plan: 'free'});

    expect(await phone.runSync()).toBe('skipped');
  });

  test('waits for a running restore', async () => {
    const snapshot = {
      metadata: {},
      collections: {...phone.getCollections(), expense: []},
    };

    await Promise.all([
      phone.dispatch(restoreSnapshot(snapshot)),
      phone.runSync(),
    ]);

    const {records} = JSON.parse(server.requests.find(isPush).data);
    expect(records.at(-1)).toMatchObject({
      id: expense.id,
      deletedAt: Date.now(),
    });
  });

  test('records its time only on success', async () => {
    await phone.runSync();
    const successTime = Date.now();
    jest.advanceTimersByTime(1000);
    server.setBehavior('sora', {mode: 'fail'});

    await phone.runSync();

    expect(selectSettings(phone.getState()).lastSyncAt).toBe(successTime);
  });
});

describe('45 days after a deletion on another phone', () => {
  let otherPhone;

  beforeEach(async () => {
    await phone.runSync();
    otherPhone = await launchSyncedPhone();
  });

  test('the record is still deleted', async () => {
    otherPhone.saveRecord('expense', markDeleted(expense, Date.now()));
    await otherPhone.runSync();
    await purgeServerAfterDays(45);

    await phone.runSync();
    await otherPhone.runSync();

    expect(selectExpenses(phone.getState())).toEqual([]);
    expect(selectExpenses(otherPhone.getState())).toEqual([]);
  });

  test('the number of the document is still known', async () => {
    const invoice = buildDocument({
      number: 'I-2027-003',
      deletedAt: Date.now(),
    });
    otherPhone.saveRecord('document', invoice);
    await otherPhone.runSync();
    await purgeServerAfterDays(45);

    await phone.runSync();

    expect(phone.findRecord('document', invoice.id)).toMatchObject({
      isPurged: true,
      number: 'I-2027-003',
    });
  });

  test('a new task brings its project back with the content on this phone', async () => {
    otherPhone.dispatch(deleteProject(project));
    await otherPhone.runSync();
    await purgeServerAfterDays(45);
    phone.saveRecord('task', buildTask());

    await phone.runSync();
    await otherPhone.runSync();

    expect(otherPhone.findRecord('project', project.id)).toMatchObject({
      title: 'Brand site',
      amountExTax: 100000,
      deletedAt: null,
    });
  });
});

describe('after the account changes', () => {
  beforeEach(async () => {
    await phone.runSync();
    phone.services.cloudAccount.state.update({login: 'ren'});
    server.requests = [];
  });

  test('no record or receipt is sent to the new account', async () => {
    const receiptPath = 'receipts/receipt-1.jpg';
    await phone.writeReceipt(receiptPath);
    phone.saveRecord('expense', {...expense, receiptPath});

    expect(await phone.runSync()).toBe('accountChanged');
    expect(server.listRoutes()).toEqual(['POST /sync']);
    expect(server.requests.filter(isPush)).toEqual([]);
  });

  test('consent combines the records of the phone and the new account', async () => {
    const otherPhone = await launchPhone({
      collections: {client: [buildClient()]},
    });
    otherPhone.services.cloudAccount.state.update({login: 'ren'});
    await otherPhone.runSync();

    await phone.dispatch(adoptCloudAccount());
    await otherPhone.runSync();

    expect(phone.getCollections().client).toHaveLength(2);
    expect(otherPhone.getCollections().client).toHaveLength(2);
  });
});
