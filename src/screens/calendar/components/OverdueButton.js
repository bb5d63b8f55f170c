import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';
import {AppText, Touchable} from '~components/Common';
import {createStylesHook, usePalette} from '~context/PaletteContext';
import {useOverdueItems} from '~hooks/useCalendar';
import {useFormatters} from '~hooks/useFormatters';
import {HEIGHTS, RADII} from '~theme/metrics';

/** Opens the overdue items. It ignores the displayed month and the filter, so that none can be missed. */
export function OverdueButton() {
  const styles = useStyles();
  const navigation = useNavigation();
  const iconColor = usePalette().tones.red.text;
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const items = useOverdueItems();

  if (items.length === 0) {
    return null;
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('Overdue')}
      style={styles.button}>
      <CircleAlert size={18} color={iconColor} />
      <AppText
        variant="caption"
        weight="semibold"
        tone="red"
        style={styles.label}>
        {t('calendar.overdue.summary', {
          count: items.length,
          date: formatShortDate(items[0].date),
        })}
      </AppText>
      <ChevronRight size={18} color={iconColor} />
    </Touchable>
  );
}

const useStyles = createStylesHook(palette => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: HEIGHTS.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: RADII.button,
    backgroundColor: palette.tones.red.tint,
  },
  label: {flex: 1},
}));
