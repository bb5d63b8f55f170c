import {Mutex} from 'async-mutex';
import {
  selectReminderNotifications,
  selectReminderStatus,
} from '~redux/selectors/reminderSelectors';
import {
  failScheduling,
  finishScheduling,
  setIsPermissionDenied,
} from '~redux/slices/remindersSlice';
import {updateSettings} from '~redux/slices/settingsSlice';
import {listDelayedIds, updateSchedule} from '~services/notificationSchedule';
import {i18n} from '~translations/i18n';

const scheduleMutex = new Mutex();

/** Asks for the notification permission, then turns reminders on. */
export function enableReminders() {
  return async (dispatch, getState, {notifications}) => {
    dispatch(setIsPermissionDenied(!(await notifications.requestPermission())));
    dispatch(updateSettings({remindersOn: true}));
  };
}

function refreshPermission() {
  return async (dispatch, getState, {notifications}) => {
    if (['on', 'denied'].includes(selectReminderStatus(getState()))) {
      dispatch(setIsPermissionDenied(!(await notifications.hasPermission())));
    }
  };
}

/** Makes the system's pending notifications match the reminders that should exist. Runs do not overlap. */
export function reconcileReminders() {
  return (dispatch, getState, {notifications}) =>
    scheduleMutex.runExclusive(async () => {
      try {
        await dispatch(refreshPermission());
        const pending = await notifications.listPendingNotifications();
        const now = Date.now();
        const expected = selectReminderNotifications(getState(), {
          now,
          delayedIds: listDelayedIds(pending, now),
        });
        await updateSchedule(notifications, {
          pending,
          expected,
          channelName: i18n.t('reminders.heading'),
        });
        dispatch(finishScheduling(expected));
      } catch {
        dispatch(failScheduling());
      }
    });
}
