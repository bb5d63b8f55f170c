import {
  getDateInMonth,
  getMonth,
  isSupportedDate,
  shiftDate,
  shiftMonth,
} from './dates';
import {isBankBusinessDay} from './holidays';

export const BUSINESS_DAY_CONVENTIONS = [
  'unadjusted',
  'preceding',
  'following',
];

/** The closing terms that are most common in Japan. Day 31 is the month end. */
export const CLOSING_TERMS_PRESETS = [
  {closingDay: 31, monthOffset: 1, paymentDay: 31},
  {closingDay: 31, monthOffset: 1, paymentDay: 25},
  {closingDay: 31, monthOffset: 1, paymentDay: 15},
  {closingDay: 31, monthOffset: 2, paymentDay: 10},
  {closingDay: 31, monthOffset: 2, paymentDay: 31},
  {closingDay: 20, monthOffset: 1, paymentDay: 20},
  {closingDay: 15, monthOffset: 1, paymentDay: 15},
];

/** Returns the first date on or after `date` that falls on `closingDay`. */
export function getClosingDate(date, closingDay) {
  const month = getMonth(date);
  const closingDate = getDateInMonth(month, closingDay);
  return closingDate >= date
    ? closingDate
    : getDateInMonth(shiftMonth(month, 1), closingDay);
}

function adjustToBusinessDay(date, businessDayConvention) {
  if (businessDayConvention === 'unadjusted') {
    return date;
  }
  const step = businessDayConvention === 'preceding' ? -1 : 1;
  let adjustedDate = date;
  while (!isBankBusinessDay(adjustedDate)) {
    adjustedDate = shiftDate(adjustedDate, step);
  }
  return adjustedDate;
}

function applyClosingTerms(project, closingTerms) {
  const startDate = project.deliveryDate ?? project.invoiceDate;
  if (!startDate) {
    return null;
  }
  const {closingDay, monthOffset, paymentDay, businessDayConvention} =
    closingTerms;
  const closingMonth = getMonth(getClosingDate(startDate, closingDay));
  const paymentDate = getDateInMonth(
    shiftMonth(closingMonth, monthOffset),
    paymentDay,
  );
  return adjustToBusinessDay(paymentDate, businessDayConvention);
}

function applyDayCountTerms(project, paymentTermDays) {
  return project.invoiceDate
    ? shiftDate(project.invoiceDate, paymentTermDays)
    : null;
}

/** Returns the payment date that `client`'s terms give for `project`, or null if the date they count from is not set. */
export function suggestPaymentDate(project, client) {
  const paymentDate = client.closingTerms
    ? applyClosingTerms(project, client.closingTerms)
    : applyDayCountTerms(project, client.paymentTermDays);
  return paymentDate && isSupportedDate(paymentDate) ? paymentDate : null;
}
