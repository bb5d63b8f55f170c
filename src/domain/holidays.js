import holidayJp from '@holiday-jp/holiday_jp';
import {isWeekend} from 'date-fns/isWeekend';
import {toLocalNoon} from './dates';

const YEAR_END_BANK_HOLIDAYS = ['12-31', '01-01', '01-02', '01-03'];

/** Returns the names `{en, ja}` of Japan's national holiday on `date`, or null. The data ends in 2050. */
export function findHolidayNames(date) {
  const holiday = holidayJp.holidays[date];
  return holiday ? {en: holiday.name_en, ja: holiday.name} : null;
}

export function isBankBusinessDay(date) {
  return (
    !isWeekend(toLocalNoon(date)) &&
    findHolidayNames(date) === null &&
    !YEAR_END_BANK_HOLIDAYS.includes(date.slice(5))
  );
}
