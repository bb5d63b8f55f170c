import {weakMapMemoize} from '@reduxjs/toolkit';
import {calculateAmountDue} from '~domain/estimates';
import {listReminders} from '~domain/reminders';
import {selectIsPro} from '~redux/slices/entitlementSlice';
import {selectIsPermissionDenied} from '~redux/slices/remindersSlice';
import {selectSettings} from '~redux/slices/settingsSlice';
import {i18n} from '~translations/i18n';
import {selectLanguage} from './languageSelectors';
import {
  selectActiveProjects,
  selectClient,
  selectIssuedInvoice,
} from './recordSelectors';

/**
 * Returns 'locked', 'off', 'denied' or 'on'. The `remindersOn` setting keeps the user's choice
 * through a lapse or a denied permission, so reminders resume when either ends.
 */
export function selectReminderStatus(state) {
  if (!selectIsPro(state)) {
    return 'locked';
  }
  if (!selectSettings(state).remindersOn) {
    return 'off';
  }
  return selectIsPermissionDenied(state) ? 'denied' : 'on';
}

// Every edit lists up to 50 titles again, and translating them is the slowest part of that.
const formatTitle = weakMapMemoize((language, kind, amount) =>
  i18n.t(`reminders.notificationTitles.${kind}`, {lng: language, amount}),
);

/** Returns `{id, kind, projectId, title, body, timestamp}` for each result of `listReminders`. */
export function selectReminderNotifications(state, {now, delayedIds}) {
  if (selectReminderStatus(state) !== 'on') {
    return [];
  }
  const language = selectLanguage(state);
  const reminders = listReminders({
    projects: selectActiveProjects(state),
    settings: selectSettings(state),
    now,
    delayedIds,
  });
  return reminders.map(({id, kind, project, timestamp}) => {
    const amount = calculateAmountDue(
      project,
      selectIssuedInvoice(state, project.id),
    );
    const clientName = selectClient(state, project.clientId)?.name;
    return {
      id,
      kind,
      projectId: project.id,
      title: formatTitle(language, kind, amount),
      body: [project.title, clientName].filter(Boolean).join(' · '),
      timestamp,
    };
  });
}
