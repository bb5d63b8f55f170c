import {buildExpense} from '~dev/datasets/recordBuilders';
import {selectSyncFailure} from '~redux/selectors/cloudSelectors';
import {
  selectOperations,
  selectReceiptRevision,
} from '~redux/slices/cloudSlice';
import {enterBackground, enterForeground} from '~redux/slices/lifecycleSlice';
import {updateSettings} from '~redux/slices/settingsSlice';
import {
  connectFakeServer,
  installFakeClock,
  interceptNextResponse,
  loseConnection,
} from '~test/cloud/connectFakeServer';
import {launchPhone} from '~test/cloud/launchPhone';
import {waitForState} from '~test/launchStore';

const INTERVAL_MS = 5 * 60 * 1000;

let server;
let phone;

beforeEach(async () => {
  installFakeClock();
  server = connectFakeServer();
  phone = await launchPhone({settings: {autoSyncOn: true}});
});

/** Advances the clock by `durationMs`, then waits for the cloud operations that are running. */
async function advanceTime(durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await waitForState(phone, state =>
    Object.values(selectOperations(state)).every(({isRunning}) => !isRunning),
  );
  await jest.advanceTimersByTimeAsync(0);
}

function dispatchAndWait(action) {
  phone.dispatch(action);
  return advanceTime(0);
}

test.each([
  ['by default', {}],
  ['without Pro', {plan: 'free', settings: {autoSyncOn: true}}],
])('asks for no token %s', async (description, options) => {
  phone = await launchPhone(options);
  const getToken = jest.spyOn(phone.services.cloudAccount, 'getToken');

  await dispatchAndWait(enterForeground());
  await advanceTime(INTERVAL_MS);

  expect(getToken).not.toHaveBeenCalled();
});

test('syncs on each return to the app', async () => {
  await dispatchAndWait(enterForeground());
  await dispatchAndWait(enterBackground());
  await dispatchAndWait(enterForeground());

  expect(server.listRoutes()).toEqual(['POST /sync', 'POST /sync']);
});

test('syncs every 5 minutes', async () => {
  await dispatchAndWait(enterForeground());

  await advanceTime(INTERVAL_MS - 1);
  expect(server.requests).toHaveLength(1);

  await advanceTime(1);
  await advanceTime(INTERVAL_MS);
  expect(server.requests).toHaveLength(3);
});

test.each([
  ['in the background', enterBackground()],
  ['once it is turned off', updateSettings({autoSyncOn: false})],
])('does not sync %s', async (description, action) => {
  await dispatchAndWait(enterForeground());

  await dispatchAndWait(action);
  await advanceTime(INTERVAL_MS);

  expect(server.requests).toHaveLength(1);
});

test('waits while offline and syncs on reconnection', async () => {
  phone.services.network.state.update({isOnline: false});
  await dispatchAndWait(enterForeground());
  expect(server.requests).toHaveLength(0);

  phone.services.network.state.update({isOnline: true});
  await advanceTime(0);

  expect(server.requests).toHaveLength(1);
});

test('retries a failure on the next run', async () => {
  server.setBehavior('sora', {mode: 'fail'});
  await dispatchAndWait(enterForeground());
  expect(selectSyncFailure(phone.getState())).toBe('failed');

  server.setBehavior('sora', {mode: 'normal'});
  await advanceTime(INTERVAL_MS);

  expect(selectSyncFailure(phone.getState())).toBeNull();
});

test('repeats at once a run that failed while the user was away', async () => {
  interceptNextResponse(
    server,
    () => true,
    () => {
      phone.dispatch(enterBackground());
      phone.dispatch(enterForeground());
      loseConnection();
    },
  );

  await dispatchAndWait(enterForeground());
  await advanceTime(0);

  expect(server.requests).toHaveLength(2);
  expect(selectSyncFailure(phone.getState())).toBeNull();
});

test('pauses after the account changes', async () => {
  await dispatchAndWait(enterForeground());
  phone.services.cloudAccount.state.update({login: 'ren'});
  await advanceTime(INTERVAL_MS);

  await advanceTime(INTERVAL_MS);

  expect(server.requests).toHaveLength(2);
});

test('only the run that the switch starts may show a sign-in sheet', async () => {
  phone = await launchPhone();
  const getToken = jest.spyOn(phone.services.cloudAccount, 'getToken');
  await dispatchAndWait(enterForeground());

  await dispatchAndWait(updateSettings({autoSyncOn: true}));
  await advanceTime(INTERVAL_MS);

  expect(getToken.mock.calls.flat()).toMatchObject([
    {isInteractive: true},
    {isInteractive: false},
  ]);
});

test('resumes an interrupted receipt download on return, with auto-sync off', async () => {
  const receiptPath = 'receipts/receipt-1.jpg';
  await phone.writeReceipt(receiptPath);
  phone.saveRecord('expense', buildExpense({receiptPath}));
  await phone.runSync();
  phone = await launchPhone();
  interceptNextResponse(
    server,
    ({route}) => route === 'GET /receipts/receipt-1',
    loseConnection,
  );
  await phone.runSync();

  await dispatchAndWait(enterForeground());

  expect(selectReceiptRevision(phone.getState())).toBe(1);
});
