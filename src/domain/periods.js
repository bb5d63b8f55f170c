/** A period is a 'YYYY' year or a 'YYYY-MM' month. A date is in a period if it starts with it. */
import range from 'lodash/range';
import {isSupportedDate, shiftMonth} from './dates';

/** Returns the 'YYYY' year of a date or period. */
export function getYear(date) {
  return date.slice(0, 4);
}

/** Returns 'year' or 'month'. */
export function getPeriodUnit(period) {
  return period === getYear(period) ? 'year' : 'month';
}

/** Returns the period `unitCount` years or months after `period`, in its own unit. */
export function shiftPeriod(period, unitCount) {
  return getPeriodUnit(period) === 'year'
    ? String(Number(period) + unitCount)
    : shiftMonth(period, unitCount);
}

export function isSupportedPeriod(period) {
  return isSupportedDate(`${getYear(period)}-01-01`);
}

export function listMonthsInYear(year) {
  return range(12).map(index => shiftMonth(`${year}-01`, index));
}
