import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '~context/ServicesContext';
import {selectReminderStatus} from '~redux/selectors/reminderSelectors';
import {
  selectHasScheduleError,
  selectScheduledReminders,
} from '~redux/slices/remindersSlice';
import {selectSettings, updateSettings} from '~redux/slices/settingsSlice';
import {
  enableReminders,
  reconcileReminders,
} from '~redux/thunks/reminderThunks';

const CLOCK_INTERVAL_MS = 10000;

/** `status` is `selectReminderStatus`'s, and `timeText` is the reminder time as "9:00". */
export function useReminderSettings() {
  const dispatch = useDispatch();
  const {notifications} = useServices();
  const status = useSelector(selectReminderStatus);
  const settings = useSelector(selectSettings);

  return {
    status,
    settings,
    timeText: settings.reminderTime.replace(/^0/, ''),
    setRemindersOn: isOn =>
      dispatch(isOn ? enableReminders() : updateSettings({remindersOn: false})),
    changeSettings: fields => dispatch(updateSettings(fields)),
    openSystemSettings: notifications.openSettings,
  };
}

function useCurrentTime() {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}

export function useUpcomingReminders() {
  const dispatch = useDispatch();
  const now = useCurrentTime();
  const scheduledReminders = useSelector(selectScheduledReminders);
  const hasScheduleError = useSelector(selectHasScheduleError);

  return {
    reminders: scheduledReminders.filter(({timestamp}) => timestamp > now),
    hasScheduleError,
    retryScheduling: () => dispatch(reconcileReminders()),
  };
}
