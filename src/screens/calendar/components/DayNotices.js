import EyeOff from 'lucide-react-native/icons/eye-off';
import Landmark from 'lucide-react-native/icons/landmark';
import {useTranslation} from 'react-i18next';
import {NoticeBanner} from '~components/Common';
import {isPaymentOnBankHoliday} from '~domain/calendar';
import {useToday} from '~hooks/useToday';

/** Says that the filter hides `count` items of the selected day, if any. */
export function HiddenItemsNotice({count, onShowAll}) {
  const {t} = useTranslation();
  if (count === 0) {
    return null;
  }
  return (
    <NoticeBanner
      icon={EyeOff}
      tone="slate"
      message={t('calendar.hiddenCount', {count})}
      actionLabel={t('calendar.showAll')}
      onAction={onShowAll}
    />
  );
}

/** Warns if one of a day's `items` is a payment that is due while banks are closed. */
export function BankHolidayNotice({items}) {
  const {t} = useTranslation();
  const today = useToday();
  if (!items.some(item => isPaymentOnBankHoliday(item, today))) {
    return null;
  }
  return <NoticeBanner icon={Landmark} message={t('calendar.bankHoliday')} />;
}
