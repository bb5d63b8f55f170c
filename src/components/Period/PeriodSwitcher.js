import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {AppText, FittedAmount, IconButton, Touchable} from '~components/Common';
import {usePalette} from '~context/PaletteContext';

/**
 * A period's `label` and `amount` between Previous and Next buttons, for a child of ScreenHeader.
 * With `onPress`, the label and amount are a button too.
 */
export function PeriodSwitcher({
  label,
  amount,
  previousLabel,
  nextLabel,
  hasPrevious = true,
  hasNext = true,
  onPrevious,
  onNext,
  onPress,
}) {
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
      <IconButton
        icon={ChevronLeft}
        label={previousLabel}
        variant="header"
        isDisabled={!hasPrevious}
        onPress={onPrevious}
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
      <IconButton
        icon={ChevronRight}
        label={nextLabel}
        variant="header"
        isDisabled={!hasNext}
        onPress={onNext}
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
