import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {StyleSheet, View} from 'react-native';
import {AppText, FittedAmount, Touchable} from '~components/Common';
import {usePalette} from '~context/PaletteContext';
import {PeriodArrow} from './PeriodArrow';

/**
 * The `label` and `amount` of `period` between the arrows that change it, for a child of ScreenHeader.
 * With `onPress`, the label and amount are a button too.
 */
export function PeriodSwitcher({period, label, amount, onChange, onPress}) {
  const palette = usePalette();
  const summary = (
    <>
      <View style={styles.labelRow}>
        <AppText
          variant="caption"
          color="headerSecondaryText"
          align="center"
          style={styles.label}>
          {label}
        </AppText>
        {onPress && (
          <ChevronDown size={14} color={palette.headerSecondaryText} />
        )}
      </View>
      <FittedAmount
        amount={amount}
        variant="hero"
        align="center"
        color={amount < 0 ? 'headerDangerText' : 'headerText'}
      />
    </>
  );

  return (
    <View style={styles.switcher}>
      <PeriodArrow
        direction="previous"
        period={period}
        variant="header"
        onChange={onChange}
      />
      {onPress ? (
        <Touchable
          aria-live="polite"
          onPress={() => onPress()}
          style={styles.summary}>
          {summary}
        </Touchable>
      ) : (
        <View accessible aria-live="polite" style={styles.summary}>
          {summary}
        </View>
      )}
      <PeriodArrow
        direction="next"
        period={period}
        variant="header"
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: {flexDirection: 'row', alignItems: 'center', gap: 8},
  summary: {flex: 1},
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  label: {flexShrink: 1},
});
