import {useTranslation} from 'react-i18next';
import {SectionHeading} from '~components/Common';
import {findHolidayNames} from '~domain/holidays';
import {useFormatters} from '~hooks/useFormatters';
import {useToday} from '~hooks/useToday';

/** Names `date` and its holiday. On any other day than today, it offers Today. */
export function DayHeading({date, onSelectDate}) {
  const {t, i18n} = useTranslation();
  const {formatDate} = useFormatters();
  const today = useToday();
  const isToday = date === today;
  const details = [
    isToday && t('common.today'),
    findHolidayNames(date)?.[i18n.language],
  ];

  return (
    <SectionHeading
      title={formatDate(date, 'weekdayLong')}
      detail={details.filter(Boolean).join(' · ')}
      actionLabel={t('common.today')}
      onAction={isToday ? undefined : () => onSelectDate(today)}
    />
  );
}
