import partition from 'lodash/partition';
import reject from 'lodash/reject';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import {createObservableState} from './observableState';

const MAX_PENDING_COUNT = 50;

/**
 * Stands in for notifee, with Android's limits. `permission` is 'undetermined', 'granted' or 'denied',
 * and the first request sets it to `promptAnswer`. It has no timer: its owner calls `deliverNotifications`.
 */
export function createFakeNotifications() {
  const state = createObservableState({
    permission: 'undetermined',
    promptAnswer: 'granted',
    isSchedulingFailing: false,
    isSettingsOpen: false,
    channelName: null,
    pending: [],
    displayed: [],
    launchProjectId: null,
  });
  let pressListener = null;

  const isGranted = () => state.getValue().permission === 'granted';

  async function requestPermission() {
    const {permission, promptAnswer} = state.getValue();
    if (permission === 'undetermined') {
      state.update({permission: promptAnswer});
    }
    return isGranted();
  }

  async function scheduleNotification({id, projectId, title, body, timestamp}) {
    const {pending, isSchedulingFailing} = state.getValue();
    const otherNotifications = reject(pending, {id});
    if (isSchedulingFailing) {
      throw new Error(`Simulated failure to schedule notification "${id}"`);
    }
    if (timestamp <= Date.now()) {
      throw new Error(`timestamp ${timestamp} must be in the future`);
    }
    if (otherNotifications.length >= MAX_PENDING_COUNT) {
      throw new Error(`${MAX_PENDING_COUNT} notifications are already pending`);
    }
    const notification = {id, projectId, title, body, timestamp};
    state.update({
      pending: sortBy([...otherNotifications, notification], 'timestamp'),
    });
  }

  async function cancelNotifications(ids) {
    const {pending} = state.getValue();
    state.update({pending: pending.filter(({id}) => !ids.includes(id))});
  }

  /** Displays the notifications that are due at `now`. Without permission or a channel, they are dropped. */
  function deliverNotifications(now = Date.now()) {
    const {pending, displayed, channelName} = state.getValue();
    const [due, remaining] = partition(
      pending,
      ({timestamp}) => timestamp <= now,
    );
    if (due.length > 0) {
      const isDisplayable = isGranted() && channelName !== null;
      state.update({
        pending: remaining,
        displayed: isDisplayable ? unionBy(due, displayed, 'id') : displayed,
      });
    }
  }

  function dismissNotification({id}) {
    state.update({displayed: reject(state.getValue().displayed, {id})});
  }

  /** While the app is not running, the press is kept for its next launch. */
  function pressNotification(notification) {
    dismissNotification(notification);
    if (pressListener) {
      pressListener(notification.projectId);
    } else {
      state.update({launchProjectId: notification.projectId});
    }
  }

  async function consumeLaunchProjectId() {
    const {launchProjectId} = state.getValue();
    state.update({launchProjectId: null});
    return launchProjectId;
  }

  function subscribeToPresses(listener) {
    pressListener = listener;
    return () => {
      pressListener = null;
    };
  }

  return {
    state,
    hasPermission: async () => isGranted(),
    requestPermission,
    openSettings: async () => state.update({isSettingsOpen: true}),
    createChannel: async channelName => state.update({channelName}),
    listPendingNotifications: async () => state.getValue().pending,
    scheduleNotification,
    cancelNotifications,
    consumeLaunchProjectId,
    subscribeToPresses,
    deliverNotifications,
    dismissNotification,
    pressNotification,
  };
}
