/** Builds the file that the home-screen widgets draw. docs/widgets.md describes its format. */
import times from 'lodash/times';
import {getMonth, shiftDate} from '~domain/dates';
import {formatYen} from '~domain/money';
import {describeDueDate, getAgendaItemTitle} from '~translations/agendaText';
import {createFormatters} from '~translations/formatters';
import {i18n} from '~translations/i18n';

const ENTRY_COUNT = 14;
const HOME_URL = 'shimebi://home';
const PRO_URL = 'shimebi://pro';

/** Returns the dates that a file written on `today` has entries for. */
export function listEntryDates(today) {
  return times(ENTRY_COUNT, dayCount => shiftDate(today, dayCount));
}

/** Returns the file of a user without Pro, which holds none of the user's data. */
export function buildLockedWidgetFile(language) {
  const t = i18n.getFixedT(language);
  return {
    summary: null,
    fallback: {
      title: t('widget.lockedTitle'),
      message: t('widget.lockedMessage'),
      url: PRO_URL,
    },
  };
}

/** Returns the file that shows agenda `items` on each of `dates`. `revenueByMonth` maps their months to yen. */
export function buildWidgetFile(items, dates, revenueByMonth, language) {
  const t = i18n.getFixedT(language);
  const {formatDate} = createFormatters(language, dates[0]);

  const buildItem = item => ({
    kind: item.kind,
    title: getAgendaItemTitle(item, t),
    subtitle: item.project.title,
    url: `shimebi://project/${encodeURIComponent(item.project.id)}`,
  });
  const buildEntry = date => ({
    date,
    monthLabel: formatDate(date, 'month'),
    dayLabel: formatDate(date, 'weekdayAndDay'),
    revenue: formatYen(revenueByMonth[getMonth(date)]),
    dueDates: items.map(item => describeDueDate(item.date, date, language)),
  });

  return {
    summary: {
      url: HOME_URL,
      revenueLabel: t('widget.revenueLabel'),
      estimateNotice: t('widget.estimateNotice'),
      emptyMessage: t('home.allDoneTitle'),
      items: items.map(buildItem),
      entries: dates.map(buildEntry),
    },
    fallback: {
      title: t('widget.expiredTitle'),
      message: t('widget.expiredMessage'),
      url: HOME_URL,
    },
  };
}
