import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';
import {
  Columns,
  HeaderAmountTile,
  Screen,
  ScreenHeader,
} from '~components/Common';
import {useMonthPayments} from '~hooks/useCalendar';
import {useFormatters} from '~hooks/useFormatters';
import {EmptyListView} from './components/EmptyListView';
import {ItemList} from './components/ItemList';

/** The payments behind the calendar header's total, for route parameter `month`. */
export function MonthPaymentsScreen({route}) {
  const {month} = route.params;
  const {t} = useTranslation();
  const {formatMonth} = useFormatters();
  const {items, total, receivedTotal} = useMonthPayments(month);

  return (
    <Screen>
      <ScreenHeader
        leading="back"
        title={t('calendar.payments.title', {month: formatMonth(month)})}
        subtitle={t('home.receivablesSubtitle')}>
        <Columns gap={8}>
          <HeaderAmountTile
            label={t('calendar.payments.received')}
            amount={receivedTotal}
          />
          <HeaderAmountTile
            label={t('calendar.payments.outstanding')}
            amount={total - receivedTotal}
            color="headerAccentText"
          />
        </Columns>
      </ScreenHeader>
      <ItemList
        items={items}
        isDateShown
        emptyView={
          <EmptyListView
            icon={Wallet}
            title={t('calendar.payments.none')}
            message={t('calendar.payments.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
