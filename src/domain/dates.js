/**
 * A calendar date is a 'YYYY-MM-DD' string and a month is a 'YYYY-MM' string.
 * Both compare with `<`, and neither passes through UTC.
 */
import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {getDaysInMonth} from 'date-fns/getDaysInMonth';
import {lightFormat} from 'date-fns/lightFormat';

export const MIN_DATE = '2000-01-01';
export const MAX_DATE = '2099-12-31';
/** As a day of the month, 31 means the last day of any month. */
export const MONTH_END_DAY = 31;

/** Returns the local calendar date of `instant`, a Date or epoch milliseconds. */
export function toCalendarDate(instant) {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns local noon of `date`, which no daylight-saving change moves to another day. */
export function toLocalNoon(date) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

export function getToday() {
  return toCalendarDate(Date.now());
}

export function getMonth(date) {
  return date.slice(0, 7);
}

export function isSupportedDate(date) {
  return date >= MIN_DATE && date <= MAX_DATE;
}

export function shiftDate(date, dayCount) {
  return toCalendarDate(addDays(toLocalNoon(date), dayCount));
}

export function shiftMonth(month, monthCount) {
  return getMonth(
    toCalendarDate(addMonths(toLocalNoon(`${month}-01`), monthCount)),
  );
}

/** Returns the number of days from `startDate` to `endDate`; negative if `endDate` is earlier. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(toLocalNoon(endDate), toLocalNoon(startDate));
}

/** Returns the date of `day` in `month`, or the month's last date if the month is shorter. */
export function getDateInMonth(month, day) {
  const lastDay = getDaysInMonth(toLocalNoon(`${month}-01`));
  return `${month}-${String(Math.min(day, lastDay)).padStart(2, '0')}`;
}

/** Returns the same day as `date` in the next month. A month end stays a month end. */
export function getSameDayNextMonth(date) {
  const month = getMonth(date);
  const isMonthEnd = date === getDateInMonth(month, MONTH_END_DAY);
  const day = isMonthEnd ? MONTH_END_DAY : toLocalNoon(date).getDate();
  return getDateInMonth(shiftMonth(month, 1), day);
}

/** Orders dates ascending, with null last. */
export function compareDates(firstDate, secondDate) {
  if (firstDate === secondDate) {
    return 0;
  }
  if (firstDate === null || secondDate === null) {
    return firstDate === null ? 1 : -1;
  }
  return firstDate < secondDate ? -1 : 1;
}
