import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import escapeHtml from 'lodash/escape';
import identity from 'lodash/identity';
import unescapeHtml from 'lodash/unescape';
import {Linking, Platform} from 'react-native';
import {PALETTES} from '~theme/palettes';

const CHANNEL_ID = 'reminders';
const IS_ANDROID = Platform.OS === 'android';

// On Android, notifee reads a notification's text as HTML.
const encodeText = IS_ANDROID ? escapeHtml : identity;
const decodeText = IS_ANDROID ? unescapeHtml : identity;

let pressListener = null;
let bufferedProjectId = null;

function reportPress({data: {projectId}}) {
  if (pressListener) {
    pressListener(projectId);
  } else {
    bufferedProjectId = projectId;
  }
}

async function handleEvent({type, detail}) {
  if (type === EventType.PRESS) {
    reportPress(detail.notification);
  }
}

/** An entry point must call this before it renders: the press that launches the app can precede the first screen. */
export function registerNotificationHandlers() {
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

/** Resolves once to the project id of the notification that launched the app, else to null. */
async function consumeLaunchProjectId() {
  const projectId = bufferedProjectId;
  bufferedProjectId = null;
  // iOS reports that press as an event only.
  const launch = IS_ANDROID ? await notifee.getInitialNotification() : null;
  return projectId ?? launch?.notification.data.projectId ?? null;
}

/** Calls `listener(projectId)` on each press of a notification, and returns the unsubscribe function. */
function subscribeToPresses(listener) {
  pressListener = listener;
  return () => {
    pressListener = null;
  };
}

async function isAllowed({authorizationStatus}) {
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL_ID))
  );
}

/** Creates or renames Android's channel. It does nothing on iOS. */
function createChannel(name) {
  return notifee.createChannel({
    id: CHANNEL_ID,
    name,
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  });
}

async function listPendingNotifications() {
  const entries = await notifee.getTriggerNotifications();
  return entries.map(({notification, trigger}) => ({
    id: notification.id,
    projectId: notification.data.projectId,
    title: decodeText(notification.title),
    body: decodeText(notification.body),
    timestamp: trigger.timestamp,
  }));
}

/** Replaces any pending notification that has the same `id`. Rejects if `timestamp` is not in the future. */
async function scheduleNotification({id, projectId, title, body, timestamp}) {
  await notifee.createTriggerNotification(
    {
      id,
      title: encodeText(title),
      body: encodeText(body),
      data: {projectId},
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: PALETTES.light.tabIndicator,
        pressAction: {id: 'default'},
        style: {type: AndroidStyle.BIGTEXT, text: encodeText(body)},
      },
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp,
      // Android drops an exact alarm unless the user grants a separate permission.
      alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
    },
  );
}

export const notifications = {
  hasPermission: async () => isAllowed(await notifee.getNotificationSettings()),
  requestPermission: async () =>
    isAllowed(await notifee.requestPermission({badge: false, carPlay: false})),
  openSettings: () =>
    IS_ANDROID ? notifee.openNotificationSettings() : Linking.openSettings(),
  createChannel,
  listPendingNotifications,
  scheduleNotification,
  cancelNotifications: ids => notifee.cancelTriggerNotifications(ids),
  consumeLaunchProjectId,
  subscribeToPresses,
};
