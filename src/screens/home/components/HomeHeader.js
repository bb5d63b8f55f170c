import {useNavigation} from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Columns,
  EstimateNotice,
  FittedAmount,
  HeaderAmountTile,
  IconButton,
  ScreenHeader,
} from '~components/Common';
import {useFormatters} from '~hooks/useFormatters';
import {useCurrentMonthEstimate} from '~hooks/useHome';
import {useToday} from '~hooks/useToday';
import {AddMenuButton} from './AddMenuButton';

export function HomeHeader() {
  const navigation = useNavigation();
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const today = useToday();
  const {revenue, expenseTotal, profit} = useCurrentMonthEstimate();

  return (
    <ScreenHeader
      title={formatDate(today, 'month')}
      subtitle={formatDate(today, 'full')}
      actions={
        <>
          <IconButton
            icon={ChartColumn}
            label={t('home.reports')}
            variant="header"
            onPress={() => navigation.navigate('Reports')}
          />
          <AddMenuButton />
        </>
      }>
      <View accessible>
        <AppText variant="caption" color="headerSecondaryText">
          {t('home.revenue')}
        </AppText>
        <FittedAmount amount={revenue} variant="hero" color="headerText" />
      </View>
      <Columns gap={8}>
        <HeaderAmountTile label={t('home.expenses')} amount={expenseTotal} />
        <HeaderAmountTile
          label={t('home.profit')}
          amount={profit}
          color={profit < 0 ? 'headerDangerText' : 'headerAccentText'}
        />
      </Columns>
      <EstimateNotice isOnHeader />
    </ScreenHeader>
  );
}
