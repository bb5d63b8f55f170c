import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {PALETTES} from '~theme/palettes';
import {notifications, registerNotificationHandlers} from './notifications';

jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/jest-mock'),
  __esModule: true,
}));

const NOTIFICATION = {
  id: 'payment:project-1',
  projectId: 'project-1',
  title: 'Payment due',
  body: '<b>A&B</b>',
  timestamp: 1900000000000,
};
const detail = {notification: {data: {projectId: 'project-1'}}};

function emitEvent(registerHandler, type) {
  const [handleEvent] = registerHandler.mock.lastCall;
  return handleEvent({type, detail});
}

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  notifee.isChannelBlocked.mockResolvedValue(false);
  registerNotificationHandlers();
});

test('schedules an inexact alarm whose text Android does not read as HTML', async () => {
  const body = Platform.select({
    ios: '<b>A&B</b>',
    android: '&lt;b&gt;A&amp;B&lt;/b&gt;',
  });

  await notifications.scheduleNotification(NOTIFICATION);

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    {
      id: 'payment:project-1',
      title: 'Payment due',
      body,
      data: {projectId: 'project-1'},
      android: {
        channelId: 'reminders',
        smallIcon: 'ic_notification',
        color: PALETTES.light.tabIndicator,
        pressAction: {id: 'default'},
        style: {type: AndroidStyle.BIGTEXT, text: body},
      },
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: 1900000000000,
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
});

test('lists a pending notification as it was scheduled', async () => {
  await notifications.scheduleNotification(NOTIFICATION);
  const [notification, trigger] =
    notifee.createTriggerNotification.mock.lastCall;
  notifee.getTriggerNotifications.mockResolvedValue([{notification, trigger}]);

  expect(await notifications.listPendingNotifications()).toEqual([
    NOTIFICATION,
  ]);
});

test('cancels pending notifications by id', async () => {
  await notifications.cancelNotifications(['payment:project-1']);

  expect(notifee.cancelTriggerNotifications).toHaveBeenCalledWith([
    'payment:project-1',
  ]);
});

test('creates a channel with the default sound', async () => {
  await notifications.createChannel('Reminders');

  expect(notifee.createChannel).toHaveBeenCalledWith({
    id: 'reminders',
    name: 'Reminders',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  });
});

test('requests neither badge nor CarPlay permission', async () => {
  await notifications.requestPermission();

  expect(notifee.requestPermission).toHaveBeenCalledWith({
    badge: false,
    carPlay: false,
  });
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
])('reads authorization status %s as %s', async (status, expected) => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  });

  expect(await notifications.hasPermission()).toBe(expected);
});

test('a blocked channel counts as no permission', async () => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });
  notifee.isChannelBlocked.mockResolvedValue(true);

  expect(await notifications.hasPermission()).toBe(false);
});

test('opens the platform’s notification settings', async () => {
  await notifications.openSettings();

  expect(
    Platform.select({
      ios: Linking.openSettings,
      android: notifee.openNotificationSettings,
    }),
  ).toHaveBeenCalledWith();
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports a press that arrives through %s',
  async methodName => {
    const listener = jest.fn();
    const unsubscribe = notifications.subscribeToPresses(listener);

    await emitEvent(notifee[methodName], EventType.PRESS);
    unsubscribe();

    expect(listener).toHaveBeenCalledWith('project-1');
  },
);

test('a press before the first screen is consumed once', async () => {
  await emitEvent(notifee.onForegroundEvent, EventType.PRESS);

  expect(await notifications.consumeLaunchProjectId()).toBe('project-1');
  expect(await notifications.consumeLaunchProjectId()).toBeNull();
});

test('a delivery is not a press', async () => {
  await emitEvent(notifee.onBackgroundEvent, EventType.DELIVERED);

  expect(await notifications.consumeLaunchProjectId()).toBeNull();
});

test('reads the initial notification on Android only', async () => {
  notifee.getInitialNotification.mockResolvedValue(detail);

  expect(await notifications.consumeLaunchProjectId()).toBe(
    Platform.select({ios: null, android: 'project-1'}),
  );
});
