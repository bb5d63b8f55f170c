import {format} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {ja} from 'date-fns/locale/ja';
import {countDaysBetween, toCalendarDate, toLocalNoon} from '~domain/dates';
import {getYear} from '~domain/periods';
import {i18n} from './i18n';

const DATE_LOCALES = {en: enUS, ja};

const DATE_PATTERNS = {
  full: {en: 'EEEE, d MMMM yyyy', ja: 'yyyy年M月d日（E）'},
  long: {en: 'd MMMM yyyy', ja: 'yyyy年M月d日'},
  medium: {en: 'd MMM yyyy', ja: 'yyyy/M/d'},
  short: {en: 'd MMM', ja: 'M月d日'},
  weekdayLong: {en: 'EEEE, d MMMM', ja: 'M月d日（E）'},
  weekdayShort: {en: 'EEE d MMM', ja: 'M月d日（E）'},
  weekdayAndDay: {en: 'EEE d', ja: 'd日（E）'},
  monthAndYear: {en: 'MMMM yyyy', ja: 'yyyy年M月'},
  monthShortAndYear: {en: 'MMM yyyy', ja: 'yyyy年M月'},
  month: {en: 'MMMM', ja: 'M月'},
  monthShort: {en: 'MMM', ja: 'M月'},
  weekday: {en: 'EEE', ja: 'E'},
};

const BYTES_PER_KILOBYTE = 1000;
const BYTES_PER_MEGABYTE = 1000000;

export function formatFileSize(sizeBytes) {
  return sizeBytes < BYTES_PER_MEGABYTE
    ? `${Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)} KB`
    : `${(sizeBytes / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}

/** Returns the date formatters for `language`. Relative formats count from `today`. */
export function createFormatters(language, today) {
  const t = i18n.getFixedT(language);

  /** Formats calendar `date` in `style`, a key of DATE_PATTERNS. */
  function formatDate(date, style) {
    return format(toLocalNoon(date), DATE_PATTERNS[style][language], {
      locale: DATE_LOCALES[language],
    });
  }

  function isThisYear(date) {
    return getYear(date) === getYear(today);
  }

  /** Formats `date` as "22 Jan", adding the year if it is not the current one. */
  function formatShortDate(date) {
    return formatDate(date, isThisYear(date) ? 'short' : 'medium');
  }

  function formatMonth(month) {
    return formatDate(`${month}-01`, 'monthAndYear');
  }

  /** Formats epoch milliseconds as "Today, 8:02", "Yesterday, 21:40" or "Wed 13 Jan, 19:03". */
  function formatTimestamp(timestamp) {
    const date = toCalendarDate(timestamp);
    const relativeDay = [t('common.today'), t('common.yesterday')][
      countDaysBetween(date, today)
    ];
    const day =
      relativeDay ??
      formatDate(date, isThisYear(date) ? 'weekdayShort' : 'medium');
    return t('common.dayAndTime', {day, time: format(timestamp, 'H:mm')});
  }

  return {formatDate, formatShortDate, formatMonth, formatTimestamp};
}
