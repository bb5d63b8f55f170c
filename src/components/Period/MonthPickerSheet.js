import chunk from 'lodash/chunk';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  BottomSheet,
  FittedAmount,
  Touchable,
} from '~components/Common';
import {createStylesHook} from '~context/PaletteContext';
import {getMonth} from '~domain/dates';
import {formatYen} from '~domain/money';
import {getYear, listMonthsInYear} from '~domain/periods';
import {useFormatters} from '~hooks/useFormatters';
import {useToday} from '~hooks/useToday';
import {RADII} from '~theme/metrics';
import {PeriodStepper} from './PeriodStepper';

const COLUMN_COUNT = 3;

function MonthOption({month, amount, isSelected, onPress}) {
  const styles = useStyles();
  const {formatDate, formatMonth} = useFormatters();
  const isCurrent = month === getMonth(useToday());
  const monthName = formatMonth(month);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={amount > 0 ? `${monthName}, ${formatYen(amount)}` : monthName}
      onPress={onPress}
      style={[
        styles.option,
        isCurrent && styles.currentOption,
        isSelected && styles.selectedOption,
      ]}>
      <AppText weight="semibold" color={isSelected ? 'onPrimary' : 'text'}>
        {formatDate(`${month}-01`, 'monthShort')}
      </AppText>
      {amount > 0 && (
        <FittedAmount
          amount={amount}
          variant="small"
          align="center"
          color={isSelected ? 'onPrimary' : 'secondaryText'}
        />
      )}
    </Touchable>
  );
}

/** Picks a month of any year, starting in the year of `month`, and closes. Each shows `getMonthAmount(month)` yen. */
export function MonthPickerSheet({
  month,
  subtitle,
  getMonthAmount,
  onSelect,
  onClose,
}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const [year, setYear] = useState(getYear(month));

  function selectMonth(selectedMonth) {
    onClose();
    onSelect(selectedMonth);
  }

  return (
    <BottomSheet
      title={t('common.chooseMonth')}
      subtitle={subtitle}
      onClose={onClose}>
      <PeriodStepper period={year} onChange={setYear} />
      <View role="radiogroup" style={styles.grid}>
        {chunk(listMonthsInYear(year), COLUMN_COUNT).map(rowMonths => (
          <View key={rowMonths[0]} style={styles.row}>
            {rowMonths.map(optionMonth => (
              <MonthOption
                key={optionMonth}
                month={optionMonth}
                amount={getMonthAmount(optionMonth)}
                isSelected={optionMonth === month}
                onPress={() => selectMonth(optionMonth)}
              />
            ))}
          </View>
        ))}
      </View>
    </BottomSheet>
  );
}

const useStyles = createStylesHook(palette => ({
  grid: {gap: 8},
  row: {flexDirection: 'row', gap: 8},
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 56,
    paddingHorizontal: 2,
    borderRadius: RADII.button,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: palette.highlight,
  },
  currentOption: {borderColor: palette.tones.orange.dot},
  selectedOption: {
    borderColor: palette.primary,
    backgroundColor: palette.primary,
  },
}));
