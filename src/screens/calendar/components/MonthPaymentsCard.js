import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {RatioBar} from '~components/Charts/RatioBar';
import {Card, ListRow} from '~components/Common';
import {useMonthPayments} from '~hooks/useCalendar';
import {useFormatters} from '~hooks/useFormatters';

/** How much of `month`'s expected payments has arrived. It opens their list. */
export function MonthPaymentsCard({month}) {
  const navigation = useNavigation();
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {total, receivedTotal} = useMonthPayments(month);

  if (total === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <ListRow
        title={t('calendar.payments.title', {
          month: formatDate(`${month}-01`, 'month'),
        })}
        subtitle={t('calendar.payments.progress', {receivedTotal, total})}
        onPress={() => navigation.navigate('MonthPayments', {month})}
      />
      <RatioBar ratio={receivedTotal / total} tone="green" />
    </Card>
  );
}

const styles = StyleSheet.create({card: {gap: 0, paddingTop: 4}});
