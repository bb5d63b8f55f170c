import {act, screen} from '@testing-library/react-native';
import {
  buildClient,
  buildExpense,
  buildProject,
} from '~dev/datasets/recordBuilders';
import {createBackup} from '~redux/thunks/backupThunks';
import {
  connectFakeServer,
  interceptNextResponse,
  loseConnection,
} from '~test/cloud/connectFakeServer';
import {launchPhone} from '~test/cloud/launchPhone';
import {createSeededServices} from '~test/launchStore';
import {advanceTime, renderApp} from '~test/renderApp';
import {isSwitchOn, openTab, pressButton, setSwitch} from '~test/userActions';

const SIGN_IN_MESSAGE = 'Sign in to your cloud account in system settings';
const receiptPath = 'receipts/receipt-1.jpg';
const collections = {
  client: [buildClient({id: 'client-1'})],
  project: [buildProject()],
};

let server;

beforeEach(() => {
  server = connectFakeServer();
});

const getButton = name => screen.getByRole('button', {name});
const queryBadge = () => screen.queryByLabelText('Sync did not finish');

async function updateFake(fake, patch) {
  await act(async () => fake.state.update(patch));
  await advanceTime(100);
}

/** `fakeStates` holds, by service name, the state of a fake at launch. */
async function openCloudScreen({fakeStates = {}, ...options} = {}) {
  const services =
    options.services ??
    (await createSeededServices({plan: 'pro', collections, ...options}));
  Object.entries(fakeStates).forEach(([name, patch]) =>
    services[name].state.update(patch),
  );
  await renderApp({services});
  await openTab(/Settings/);
  await pressButton(/Cloud backup and sync/);
  return services;
}

async function launchPhoneWithReceipt() {
  const phone = await launchPhone({
    collections: {...collections, expense: [buildExpense({receiptPath})]},
  });
  await phone.writeReceipt(receiptPath);
  return phone;
}

async function backUpAnotherPhone() {
  const outcome = (await launchPhoneWithReceipt()).dispatch(createBackup());
  await advanceTime(100);
  expect(await outcome).toBe('succeeded');
}

test('makes no request until the screen opens', async () => {
  await renderApp({plan: 'pro', collections});
  await openTab('Settings');
  expect(server.requests).toEqual([]);

  await pressButton(/Cloud backup and sync/);

  expect(server.listRoutes()).toEqual(['GET /backups']);
});

describe('offline', () => {
  const fakeStates = {network: {isOnline: false}};

  test('Back up now is disabled and the banner shows', async () => {
    await openCloudScreen({fakeStates});

    expect(getButton('Back up now')).toBeDisabled();
    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  });

  test('the screen recovers when the connection returns', async () => {
    const {network} = await openCloudScreen({fakeStates});

    await updateFake(network, {isOnline: true});

    expect(getButton('Back up now')).toBeEnabled();
    expect(screen.getByText('No backups yet')).toBeOnTheScreen();
  });
});

describe('the sign-in message', () => {
  test('shows when the server refuses the token', async () => {
    server.setBehavior('sora', {mode: 'unauthorized'});

    await openCloudScreen();

    expect(screen.getByText(SIGN_IN_MESSAGE)).toBeOnTheScreen();
  });

  test('shows with no account, until the user returns signed in', async () => {
    const {cloudAccount, device} = await openCloudScreen({
      fakeStates: {cloudAccount: {status: 'no_account'}},
    });
    expect(screen.getByText(SIGN_IN_MESSAGE)).toBeOnTheScreen();

    await updateFake(device, {isForeground: false});
    await updateFake(cloudAccount, {status: 'signed_in'});
    await updateFake(device, {isForeground: true});

    expect(screen.queryByText(SIGN_IN_MESSAGE)).toBeNull();
  });

  test('offers a Retry that reopens a dismissed system sheet', async () => {
    await openCloudScreen({
      fakeStates: {cloudAccount: {status: 'sign_in_required'}},
    });

    await pressButton('Retry');

    expect(screen.getByText('No backups yet')).toBeOnTheScreen();
  });
});

describe('Back up now', () => {
  test('adds the backup to the list and shows its time', async () => {
    await openCloudScreen();

    await pressButton('Back up now');

    expect(screen.getByText('Last backup: Today, 8:02')).toBeOnTheScreen();
    expect(getButton(/Cloud backup · \d+ KB/)).toBeOnTheScreen();
  });

  test('shows its progress', async () => {
    const {services} = await launchPhoneWithReceipt();
    await openCloudScreen({services});
    server.setBehavior('sora', {mode: 'delay', delayMs: 1000});

    await pressButton('Back up now');
    await advanceTime(1000);
    expect(screen.getByText('Sending receipts: 0 of 1')).toBeOnTheScreen();

    await advanceTime(1000);
    await act(async () =>
      server.requests.at(-1).onUploadProgress({progress: 0.4}),
    );
    expect(screen.getByText('Sending your data: 40%')).toBeOnTheScreen();
  });

  test('gives up on a slow server and can be pressed again', async () => {
    await openCloudScreen();
    server.setBehavior('sora', {mode: 'delay'});

    await pressButton('Back up now');
    await advanceTime(20000);

    expect(screen.getByText(/took too long to answer/)).toBeOnTheScreen();
    expect(getButton('Back up now')).toBeEnabled();
  });
});

test('a list that failed to load offers Retry', async () => {
  server.setBehavior('sora', {mode: 'fail'});
  await openCloudScreen();
  server.setBehavior('sora', {mode: 'normal'});

  await pressButton('Retry');

  expect(screen.getByText('No backups yet')).toBeOnTheScreen();
});

describe('a backup from another phone', () => {
  const isBackupDownload = ({route}) => route.startsWith('GET /backups/');

  beforeEach(async () => {
    await backUpAnotherPhone();
    await openCloudScreen({collections: {}});
  });

  test('is restored after its preview', async () => {
    await pressButton(/Cloud backup ·/);
    expect(screen.getByText('3 come back')).toBeOnTheScreen();

    await pressButton('Restore');
    await openTab('Projects');

    expect(screen.getByText('Brand site')).toBeOnTheScreen();
  });

  test('can be undone after its restore', async () => {
    await pressButton(/Cloud backup ·/);
    await pressButton('Restore');

    await pressButton('Undo');
    await openTab('Projects');

    expect(screen.queryByText('Brand site')).toBeNull();
  });

  test('is refused if it is damaged', async () => {
    interceptNextResponse(server, isBackupDownload, response => {
      response.data = response.data.replace('Brand', 'Bland');
    });

    await pressButton(/Cloud backup ·/);

    expect(screen.getByText('This copy cannot be restored')).toBeOnTheScreen();
  });

  test('reports a failed download', async () => {
    interceptNextResponse(server, isBackupDownload, loseConnection);

    await pressButton(/Cloud backup ·/);

    expect(screen.getByText(/could not be reached/)).toBeOnTheScreen();
  });

  test('shows a receipt that has not arrived until Retry fetches it', async () => {
    const notice = '1 receipt has not arrived yet.';
    interceptNextResponse(
      server,
      ({route}) => route === 'GET /receipts/receipt-1',
      loseConnection,
    );
    await pressButton(/Cloud backup ·/);
    await pressButton('Restore');
    expect(screen.getByText(notice)).toBeOnTheScreen();

    await pressButton('Retry');

    expect(screen.queryByText(notice)).toBeNull();
  });
});

describe('sync', () => {
  test('runs when auto-sync is turned on', async () => {
    await openCloudScreen();
    expect(screen.getByText('Not synced yet')).toBeOnTheScreen();

    await setSwitch('Auto-sync', true);

    expect(screen.getByText('All your changes are sent')).toBeOnTheScreen();
  });

  test('shows its last time in Settings', async () => {
    await openCloudScreen();

    await pressButton('Sync now');
    await pressButton('Back');

    expect(getButton(/Last sync: Today, 8:02/)).toBeOnTheScreen();
  });

  test('shows a badge from a failure until the next run succeeds', async () => {
    server.setBehavior('sora', {mode: 'fail'});
    await renderApp({plan: 'pro', settings: {autoSyncOn: true}});
    expect(queryBadge()).toBeOnTheScreen();

    server.setBehavior('sora', {mode: 'normal'});
    await advanceTime(5 * 60 * 1000);

    expect(queryBadge()).toBeNull();
  });

  test.each([
    ['Combine and sync', 'All your changes are sent'],
    ['Keep paused', 'Sync is paused'],
  ])(
    'after an account change, "%s" leads to "%s"',
    async (answer, expectedText) => {
      const {cloudAccount} = await openCloudScreen({
        settings: {autoSyncOn: true},
      });
      await updateFake(cloudAccount, {login: 'ren'});
      await pressButton('Sync now');

      await pressButton('Review and resume');
      await pressButton(answer);

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );
});

describe('Delete cloud data', () => {
  test('empties the list and turns auto-sync off', async () => {
    await backUpAnotherPhone();
    await openCloudScreen({settings: {autoSyncOn: true}});

    await pressButton(/Delete cloud data/);
    await pressButton('Delete');

    expect(screen.getByText('No backups yet')).toBeOnTheScreen();
    expect(isSwitchOn('Auto-sync')).toBe(false);
  });

  test('deletes nothing if it is cancelled', async () => {
    await openCloudScreen();

    await pressButton(/Delete cloud data/);
    await pressButton('Cancel');

    expect(server.listRoutes()).not.toContain('DELETE /account');
  });

  test('offers Retry after a failure', async () => {
    await openCloudScreen();
    server.setBehavior('sora', {mode: 'fail'});
    await pressButton(/Delete cloud data/);
    await pressButton('Delete');
    server.setBehavior('sora', {mode: 'normal'});

    await pressButton('Retry');

    expect(screen.getByText('Cloud data deleted')).toBeOnTheScreen();
  });
});

describe('after Pro lapses', () => {
  beforeEach(() =>
    openCloudScreen({plan: 'lapsed', settings: {autoSyncOn: true}}),
  );

  test('the screen offers Pro in place of backup and sync', () => {
    expect(getButton('See Pro')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Back up now'})).toBeNull();
  });

  test('deleting cloud data is the only request', async () => {
    await pressButton(/Delete cloud data/);
    await pressButton('Delete');

    expect(server.listRoutes()).toEqual(['DELETE /account']);
  });
});
