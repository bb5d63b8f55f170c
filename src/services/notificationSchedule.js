import differenceBy from 'lodash/differenceBy';
import isMatch from 'lodash/isMatch';
import {indexById} from '~domain/records';

// Android delivers an inexact alarm up to an hour late.
const MAX_DELIVERY_DELAY_MS = 60 * 60 * 1000;

/** Returns the ids of the `pending` notifications that are due at `now` and that the system can still deliver. */
export function listDelayedIds(pending, now) {
  return pending
    .filter(
      ({timestamp}) =>
        timestamp <= now && now - timestamp <= MAX_DELIVERY_DELAY_MS,
    )
    .map(({id}) => id);
}

/**
 * Changes the system's `pending` notifications into the `expected` ones. A changed notification is
 * replaced under its id and never cancelled first, because a cancel can overtake the following create.
 */
export async function updateSchedule(
  notifications,
  {pending, expected, channelName},
) {
  const obsoleteIds = differenceBy(pending, expected, 'id').map(({id}) => id);
  if (obsoleteIds.length > 0) {
    await notifications.cancelNotifications(obsoleteIds);
  }

  const pendingById = indexById(pending);
  const changedNotifications = expected.filter(notification => {
    const pendingVersion = pendingById.get(notification.id);
    return !pendingVersion || !isMatch(notification, pendingVersion);
  });
  if (changedNotifications.length > 0) {
    await notifications.createChannel(channelName);
  }
  for (const notification of changedNotifications) {
    // A timestamp can pass while the earlier calls run, and the system rejects a past one.
    if (notification.timestamp > Date.now()) {
      await notifications.scheduleNotification(notification);
    }
  }
}
