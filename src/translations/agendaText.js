import {countDaysBetween, getMonth} from '~domain/dates';
import {createFormatters} from './formatters';
import {i18n} from './i18n';

export function getAgendaItemTitle(item, t) {
  return item.kind === 'task'
    ? item.task.title
    : t(`agenda.titles.${item.kind}`, {amount: item.amount});
}

/** Returns `{label, urgency}` for an open item due on `date`, or undated. `urgency` is 'overdue', 'today' or 'upcoming'. */
export function describeDueDate(date, today, language) {
  const t = i18n.getFixedT(language);
  if (date === null) {
    return {label: t('agenda.noDate'), urgency: 'upcoming'};
  }
  const dayCount = countDaysBetween(today, date);
  if (dayCount < 0) {
    return {
      label: t('agenda.daysLate', {count: -dayCount}),
      urgency: 'overdue',
    };
  }
  if (dayCount === 0) {
    return {label: t('common.today'), urgency: 'today'};
  }
  if (dayCount === 1) {
    return {label: t('common.tomorrow'), urgency: 'upcoming'};
  }
  const {formatDate, formatShortDate} = createFormatters(language, today);
  const isThisMonth = getMonth(date) === getMonth(today);
  return {
    label: isThisMonth
      ? formatDate(date, 'weekdayAndDay')
      : formatShortDate(date),
    urgency: 'upcoming',
  };
}
