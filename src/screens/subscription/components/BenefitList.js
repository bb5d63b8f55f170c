import Bell from 'lucide-react-native/icons/bell';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Cloud from 'lucide-react-native/icons/cloud';
import FileText from 'lucide-react-native/icons/file-text';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '~components/Common';
import {usePalette} from '~context/PaletteContext';
import {FREE_LIMITS} from '~domain/limits';

/** `reasons` are the Paywall reasons that the benefit answers. */
const BENEFITS = [
  {name: 'unlimited', icon: InfinityIcon, reasons: Object.keys(FREE_LIMITS)},
  {name: 'documents', icon: FileText, reasons: ['documents']},
  {name: 'reminders', icon: Bell, reasons: ['reminders']},
  {name: 'reports', icon: ChartColumn, reasons: ['reports', 'csv']},
  {name: 'cloud', icon: Cloud, reasons: ['cloud']},
  {name: 'widgets', icon: LayoutGrid, reasons: ['widgets']},
];

export function BenefitList({isOnHeader = false, highlightedReason}) {
  const {t} = useTranslation();
  const palette = usePalette();

  return (
    <View style={styles.list}>
      {BENEFITS.map(({name, icon: Icon, reasons}) => (
        <View key={name} style={styles.row}>
          <Icon size={18} color={isOnHeader ? palette.accent : palette.link} />
          <AppText
            color={isOnHeader ? 'headerText' : 'text'}
            weight={
              reasons.includes(highlightedReason) ? 'semibold' : 'regular'
            }
            style={styles.label}>
            {t(`subscription.benefits.${name}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: 9},
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  label: {flex: 1},
});
