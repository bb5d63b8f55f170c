import {buildExpense, buildProject} from '~dev/datasets/recordBuilders';
import {setEntitlement} from '~redux/slices/entitlementSlice';
import {
  enterBackground,
  enterForeground,
  setToday,
} from '~redux/slices/lifecycleSlice';
import {saveRecords} from '~redux/slices/recordsSlice';
import {updateSettings} from '~redux/slices/settingsSlice';
import {TEST_NOW} from '~test/clock';
import {launchStore} from '~test/launchStore';

const PROJECT = buildProject({
  status: 'delivered',
  amountExTax: 50000,
  deliveryDate: '2027-01-10',
});

let store;
let services;

/** Dispatches `actions` in one tick and resolves once their listeners have finished. */
function dispatchActions(...actions) {
  actions.forEach(action => store.dispatch(action));
  return jest.advanceTimersByTimeAsync(0);
}

async function openApp(options) {
  ({store, services} = await launchStore(options));
  await dispatchActions(enterForeground());
}

function saveAmount(amountExTax) {
  return saveRecords({project: [{...PROJECT, amountExTax}]});
}

function readSummary() {
  return JSON.parse(services.widget.state.getValue().json).summary;
}

function getReloadCount() {
  return services.widget.state.getValue().reloadCount;
}

beforeEach(() => {
  jest.useFakeTimers({now: TEST_NOW});
  return openApp({collections: {project: [PROJECT]}, plan: 'pro'});
});

afterEach(() => jest.useRealTimers());

test('writes the file when the app opens', () => {
  expect(readSummary().entries[0].revenue).toBe('¥50,000');
});

test('rewrites the file after an edit that it shows', async () => {
  await dispatchActions(saveAmount(70000));

  expect(readSummary().entries[0].revenue).toBe('¥70,000');
});

test('does not write after an edit that it does not show', async () => {
  await dispatchActions(saveRecords({expense: [buildExpense()]}));

  expect(getReloadCount()).toBe(1);
});

test('does not write on a relaunch with the same data', async () => {
  await openApp({services});

  expect(getReloadCount()).toBe(1);
});

test('writes once for several edits in one tick', async () => {
  await dispatchActions(saveAmount(1), saveAmount(2), saveAmount(3));

  expect(getReloadCount()).toBe(2);
});

test('starts the entries from the new day after midnight', async () => {
  await dispatchActions(setToday('2027-01-16'));

  expect(readSummary().entries[0].date).toBe('2027-01-16');
});

test('rewrites the file in a new language', async () => {
  await dispatchActions(updateSettings({language: 'ja'}));

  expect(readSummary().items[0].title).toBe('請求書を送る');
});

test('removes the amounts and items when Pro lapses', async () => {
  await dispatchActions(
    setEntitlement({...store.getState().entitlement, isPro: false}),
  );

  expect(readSummary()).toBeNull();
});

test('retries a failed write when the user leaves the app', async () => {
  services.widget.state.update({isWriteFailing: true});
  await dispatchActions(saveAmount(70000));
  services.widget.state.update({isWriteFailing: false});

  await dispatchActions(enterBackground());

  expect(readSummary().entries[0].revenue).toBe('¥70,000');
});

test('keeps the file when the database is unreadable', async () => {
  services.databases.state.update({isReadFailing: true});

  await openApp({services});

  expect(readSummary().entries[0].revenue).toBe('¥50,000');
});
