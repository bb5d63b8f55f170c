import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Card, FittedAmount} from '~components/Common';
import {usePalette} from '~context/PaletteContext';
import {sumOverdueAmounts} from '~domain/receivables';
import {useReceivables} from '~hooks/useHome';
import {useToday} from '~hooks/useToday';

/** To invoice for `status` 'delivered', and To collect for 'invoiced'. */
export function ReceivablesCard({status}) {
  const navigation = useNavigation();
  const {t} = useTranslation();
  const palette = usePalette();
  const {items, total} = useReceivables(status);
  const overdueTotal = sumOverdueAmounts(items, useToday());

  return (
    <Card
      onPress={() => navigation.navigate('Receivables', {status})}
      style={styles.card}>
      <View style={styles.labelRow}>
        <AppText variant="caption" color="secondaryText" style={styles.label}>
          {t(`home.receivables.${status}`)}
        </AppText>
        <ChevronRight size={18} color={palette.secondaryText} />
      </View>
      <FittedAmount amount={total} variant="title" />
      {overdueTotal > 0 ? (
        <AppText variant="caption" weight="semibold" color="danger">
          {t('home.overdueAmount', {amount: overdueTotal})}
        </AppText>
      ) : (
        <AppText variant="caption" color="secondaryText">
          {t('projects.count', {count: items.length})}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1, gap: 0, paddingVertical: 14},
  labelRow: {flexDirection: 'row', alignItems: 'center'},
  label: {flex: 1},
});
