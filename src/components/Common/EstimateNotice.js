import Info from 'lucide-react-native/icons/info';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {AppText} from './AppText';

/** The disclaimer that every view of money carries. */
export function EstimateNotice({isOnHeader = false}) {
  const {t} = useTranslation();
  const palette = usePalette();
  const color = isOnHeader ? 'headerSecondaryText' : 'secondaryText';

  return (
    <View style={[styles.notice, !isOnHeader && styles.centered]}>
      <View>
        <Info size={14} color={palette[color]} />
      </View>
      <AppText variant="small" color={color} style={styles.text}>
        {t('common.estimateNotice')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {flexDirection: 'row', alignItems: 'center', gap: 6},
  centered: {justifyContent: 'center'},
  text: {flexShrink: 1},
});
