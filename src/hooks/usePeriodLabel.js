import {useTranslation} from 'react-i18next';
import {getPeriodUnit} from '~domain/periods';
import {useFormatters} from './useFormatters';

/** Returns `period`, a year or a month, as "2027" or "January 2027". */
export function usePeriodLabel(period) {
  const {t} = useTranslation();
  const {formatMonth} = useFormatters();
  return getPeriodUnit(period) === 'year'
    ? t('common.year', {year: period})
    : formatMonth(period);
}
