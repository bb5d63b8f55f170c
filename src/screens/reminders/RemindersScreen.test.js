import {screen} from '@testing-library/react-native';
import {buildClient, buildProject} from '~dev/datasets/recordBuilders';
import {updateBilling} from '~test/billing';
import {reenterForeground} from '~test/lifecycle';
import {advanceTime, renderApp} from '~test/renderApp';
import {
  confirmPicker,
  isSwitchOn,
  openTab,
  pressButton,
  setSwitch,
} from '~test/userActions';

const MINUTE_MS = 60 * 1000;
const DENIED_MESSAGE = 'Allow notifications in system settings';
const projectDueToday = buildProject({
  status: 'invoiced',
  deliveryDate: '2026-12-15',
  deliveredAt: '2026-12-15',
  invoicedAt: '2026-12-16',
  paymentDueDate: '2027-01-15',
});

async function openReminders({
  plan = 'pro',
  projects = [projectDueToday],
} = {}) {
  const services = await renderApp({
    plan,
    collections: {client: [buildClient({id: 'client-1'})], project: projects},
  });
  await openTab('Settings');
  await pressButton(/^Reminders/);
  return services;
}

async function turnRemindersOn({notificationState, ...options} = {}) {
  const services = await openReminders(options);
  services.notifications.state.update(notificationState);
  await setSwitch('Send reminders', true);
  return services;
}

async function waitForDisplayedTitles({notifications}, durationMs) {
  await advanceTime(durationMs);
  notifications.deliverNotifications();
  return notifications.state.getValue().displayed.map(({title}) => title);
}

test('a payment due today notifies at the reminder time', async () => {
  const services = await turnRemindersOn();

  expect(await waitForDisplayedTitles(services, 57 * MINUTE_MS)).toEqual([]);
  expect(await waitForDisplayedTitles(services, MINUTE_MS)).toEqual([
    'Payment due · ¥110,000',
  ]);
});

test('marking the project paid cancels the follow-up', async () => {
  const services = await turnRemindersOn();
  await waitForDisplayedTitles(services, 58 * MINUTE_MS);

  await pressButton(/Still unpaid/);
  await pressButton('Mark as paid');

  expect(services.notifications.state.getValue().pending).toEqual([]);
});

test('lists the next reminders with their days', async () => {
  await turnRemindersOn();

  expect(screen.getByRole('button', {name: /Payment due/})).toHaveTextContent(
    /Today/,
  );
  expect(screen.getByRole('button', {name: /Still unpaid/})).toHaveTextContent(
    /Fri 22/,
  );
});

test('a reminder leaves the list when its time comes', async () => {
  await turnRemindersOn();

  await advanceTime(59 * MINUTE_MS);

  expect(screen.queryByText(/Payment due/)).toBeNull();
});

test('says when nothing is scheduled', async () => {
  await turnRemindersOn({projects: []});

  expect(screen.getByText('No reminders scheduled')).toBeOnTheScreen();
});

test('a kind can be turned off', async () => {
  await turnRemindersOn();

  await setSwitch('Late payments', false);

  expect(screen.queryByText(/Still unpaid/)).toBeNull();
});

test('Settings shows a new reminder time', async () => {
  await turnRemindersOn();

  await pressButton(/Reminder time/);
  await confirmPicker('07:30');
  await pressButton('Back');

  expect(screen.getByText('On · 7:30')).toBeOnTheScreen();
});

test('a failure to schedule can be retried', async () => {
  const {notifications} = await turnRemindersOn({
    notificationState: {isSchedulingFailing: true},
  });
  notifications.state.update({isSchedulingFailing: false});

  await pressButton('Retry');

  expect(screen.getByText(/Payment due/)).toBeOnTheScreen();
});

describe('permission', () => {
  const denial = {notificationState: {promptAnswer: 'denied'}};

  test('is not requested before the switch is turned on', async () => {
    const {notifications} = await openReminders();

    expect(notifications.state.getValue().permission).toBe('undetermined');
    expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
  });

  test('a denial leaves the switch off and says what to do', async () => {
    await turnRemindersOn(denial);

    expect(isSwitchOn('Send reminders')).toBe(false);
    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
  });

  test('a denial leads to the system settings', async () => {
    const {notifications} = await turnRemindersOn(denial);

    await pressButton('Open system settings');

    expect(notifications.state.getValue().isSettingsOpen).toBe(true);
  });

  test('a later revocation turns the switch off', async () => {
    const services = await turnRemindersOn();

    services.notifications.state.update({permission: 'denied'});
    await reenterForeground(services);

    expect(isSwitchOn('Send reminders')).toBe(false);
    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
  });

  test('a later grant turns the switch on', async () => {
    const services = await turnRemindersOn(denial);

    services.notifications.state.update({permission: 'granted'});
    await reenterForeground(services);

    expect(isSwitchOn('Send reminders')).toBe(true);
  });
});

describe('without Pro', () => {
  test('the Settings row opens the Paywall', async () => {
    await openReminders({plan: 'free'});

    expect(screen.getByText('Reminders come with Pro.')).toBeOnTheScreen();
  });

  test('a lapse locks the open screen', async () => {
    const services = await turnRemindersOn();

    await updateBilling(services, {plan: 'lapsed'});

    expect(screen.getByRole('button', {name: 'See Pro'})).toBeOnTheScreen();
  });
});
