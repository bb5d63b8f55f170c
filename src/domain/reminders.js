import sortBy from 'lodash/sortBy';
import {shiftDate, toLocalNoon} from './dates';

/** Android holds at most 50 pending notifications, and iOS 64. */
const MAX_REMINDER_COUNT = 50;

/** While a project is at `status`, each kind is due `dayCount` days after `dateField`, unless `setting` is off. */
export const REMINDER_RULES = [
  {
    kind: 'invoice',
    setting: 'invoiceReminderOn',
    status: 'delivered',
    dateField: 'deliveredAt',
    dayCount: 3,
  },
  {
    kind: 'payment',
    setting: 'paymentReminderOn',
    status: 'invoiced',
    dateField: 'paymentDueDate',
    dayCount: 0,
  },
  {
    kind: 'overdue',
    setting: 'overdueReminderOn',
    status: 'invoiced',
    dateField: 'paymentDueDate',
    dayCount: 7,
  },
];

/** Returns the epoch milliseconds of local `time`, 'HH:mm', on calendar `date`. */
export function toLocalTimestamp(date, time) {
  const [hours, minutes] = time.split(':').map(Number);
  return toLocalNoon(date).setHours(hours, minutes);
}

function applyRule({kind, status, dateField, dayCount}, projects, time) {
  return projects
    .filter(project => project.status === status && project[dateField] !== null)
    .map(project => ({
      id: `${kind}:${project.id}`,
      kind,
      project,
      timestamp: toLocalTimestamp(
        shiftDate(project[dateField], dayCount),
        time,
      ),
    }));
}

/**
 * Returns the reminders `{id, kind, project, timestamp}` that should be pending at `now`, earliest first.
 * A past one is included only if it is in `delayedIds`, the reminders that the system is about to deliver.
 */
export function listReminders({projects, settings, now, delayedIds = []}) {
  const reminders = REMINDER_RULES.filter(
    rule => settings.remindersOn && settings[rule.setting],
  )
    .flatMap(rule => applyRule(rule, projects, settings.reminderTime))
    .filter(({id, timestamp}) => timestamp > now || delayedIds.includes(id));
  return sortBy(reminders, 'timestamp').slice(0, MAX_REMINDER_COUNT);
}
