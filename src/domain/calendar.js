/** `itemsByDate` is a Map from calendar date to that day's agenda items. `kinds` is a subset of AGENDA_KINDS. */
import {getDaysInMonth} from 'date-fns/getDaysInMonth';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import {isOpenItem, isOverdueItem, sortItemsByDate} from './agenda';
import {
  getDateInMonth,
  getMonth,
  isSupportedDate,
  MONTH_END_DAY,
  shiftDate,
  toLocalNoon,
} from './dates';
import {isBankBusinessDay} from './holidays';
import {getNextStatus} from './projectStatus';

/** Returns `itemsByDate` for `items`, without the undated ones. */
export function groupItemsByDate(items) {
  const itemsByDate = new Map();
  for (const item of items) {
    const dayItems = itemsByDate.get(item.date);
    if (dayItems) {
      dayItems.push(item);
    } else if (item.date !== null) {
      itemsByDate.set(item.date, [item]);
    }
  }
  return itemsByDate;
}

export function listDayItems(itemsByDate, date, kinds) {
  return (itemsByDate.get(date) ?? []).filter(item =>
    kinds.includes(item.kind),
  );
}

function getMostUrgentState(items, today) {
  if (items.some(item => isOverdueItem(item, today))) {
    return 'overdue';
  }
  return items.some(isOpenItem) ? 'open' : 'done';
}

function listDayDots(itemsByDate, date, kinds, today) {
  return kinds.flatMap(kind => {
    const items = listDayItems(itemsByDate, date, [kind]);
    return items.length > 0
      ? {kind, state: getMostUrgentState(items, today)}
      : [];
  });
}

/**
 * Returns `{date, dots}` for each day of `month`. A day has one dot `{kind, state}` for each of
 * `kinds` that it has items of. `state` is 'overdue', 'open' or 'done'.
 */
export function listMonthDays(itemsByDate, month, kinds, today) {
  const dayCount = getDaysInMonth(toLocalNoon(`${month}-01`));
  return range(1, dayCount + 1).map(day => {
    const date = getDateInMonth(month, day);
    return {date, dots: listDayDots(itemsByDate, date, kinds, today)};
  });
}

/** Returns the first date on or after `startDate` that has an item of `kinds`, or null. */
export function findFirstItemDate(itemsByDate, startDate, kinds) {
  let firstDate = null;
  for (const [date, items] of itemsByDate) {
    if (
      date >= startDate &&
      (firstDate === null || date < firstDate) &&
      items.some(item => kinds.includes(item.kind))
    ) {
      firstDate = date;
    }
  }
  return firstDate;
}

/** Returns the date to select when `month` opens: today, else its first day with an item of `kinds`, else its first day. */
export function getInitialDate(itemsByDate, month, kinds, today) {
  if (getMonth(today) === month) {
    return today;
  }
  const startDate = getDateInMonth(month, 1);
  const itemDate = findFirstItemDate(itemsByDate, startDate, kinds);
  return itemDate?.startsWith(month) ? itemDate : startDate;
}

/** Returns `{items, total, receivedTotal}` for the payments dated in `month`. `total` includes the received ones. */
export function summarizeMonthPayments(itemsByDate, month) {
  const items = [...itemsByDate.keys()]
    .filter(date => date.startsWith(month))
    .flatMap(date => listDayItems(itemsByDate, date, ['payment']));
  return {
    items: sortItemsByDate(items),
    total: sumBy(items, 'amount'),
    receivedTotal: sumBy(
      items.filter(item => item.isDone),
      'amount',
    ),
  };
}

/**
 * Returns the project status that `item` offers as its next step, or null. A finished milestone
 * leaves the step to the following one; the payment is the last, so it also offers 'completed'.
 */
export function getOfferedStatus(item) {
  const isOpenMilestone = item.kind !== 'task' && !item.isDone;
  return isOpenMilestone || item.kind === 'payment'
    ? getNextStatus(item.project.status)
    : null;
}

/** Returns whether `item` is a payment that is still to come on a day when banks are closed. */
export function isPaymentOnBankHoliday(item, today) {
  return (
    item.kind === 'payment' &&
    !item.isDone &&
    item.date >= today &&
    !isBankBusinessDay(item.date)
  );
}

/** Returns the distinct `{name, date}` shortcuts for moving an item from `date`. For a past `date`, they count from `today`. */
export function listMoveShortcuts(date, today) {
  const isUpcoming = date > today;
  const startDate = isUpcoming ? date : today;
  const shortcuts = [
    {name: 'today', date: today},
    {name: isUpcoming ? 'nextDay' : 'tomorrow', date: shiftDate(startDate, 1)},
    {name: 'nextWeek', date: shiftDate(startDate, 7)},
    {
      name: 'monthEnd',
      date: getDateInMonth(getMonth(startDate), MONTH_END_DAY),
    },
  ];
  return uniqBy(shortcuts, 'date').filter(
    shortcut => shortcut.date !== date && isSupportedDate(shortcut.date),
  );
}
