import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {AppText, Touchable} from '~components/Common';
import {createStylesHook, usePalette} from '~context/PaletteContext';
import {createAmountScale} from '~domain/chartScale';
import {useFormatters} from '~hooks/useFormatters';
import {TEXT_STYLES} from '~theme/typography';
import {formatCompactAmount} from '~translations/compactAmount';
import {describeMonthRow, MONTH_SERIES} from './monthSeries';

const PLOT_HEIGHT = 150;
const AXIS_WIDTH = 44;
// Percentages of a month's column, so that the chart needs no measured width.
const BAR_WIDTH_PERCENT = 25;
const BAR_INSET_PERCENT = (100 - BAR_WIDTH_PERCENT * MONTH_SERIES.length) / 2;

/** Screen readers skip the axis, and it keeps its text size: the same figures are available as text. */
function AmountAxis({scale}) {
  const styles = useStyles();
  const {i18n} = useTranslation();

  return scale.ticks.map(tick => (
    <View key={tick} aria-hidden style={[styles.tick, {top: scale.getY(tick)}]}>
      <AppText
        variant="small"
        color="secondaryText"
        align="right"
        allowFontScaling={false}
        style={styles.tickLabel}>
        {formatCompactAmount(tick, i18n.language)}
      </AppText>
      <View style={[styles.gridLine, tick === 0 && styles.zeroLine]} />
    </View>
  ));
}

function MonthColumn({monthRow, monthNumber, scale, isSelected, onPress}) {
  const styles = useStyles();
  const palette = usePalette();
  const {t} = useTranslation();
  const {formatMonth} = useFormatters();
  const zeroY = scale.getY(0);

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={describeMonthRow(monthRow, formatMonth(monthRow.month), t)}
      onPress={onPress}
      style={[styles.column, isSelected && styles.selectedColumn]}>
      <Svg width="100%" height={PLOT_HEIGHT}>
        {MONTH_SERIES.map(({field, tone}, index) => {
          const amountY = scale.getY(monthRow[field]);
          return (
            <Rect
              key={field}
              testID={`${field}-bar`}
              x={`${BAR_INSET_PERCENT + index * BAR_WIDTH_PERCENT}%`}
              y={Math.min(amountY, zeroY)}
              width={`${BAR_WIDTH_PERCENT}%`}
              height={Math.abs(amountY - zeroY)}
              rx={2}
              fill={palette.tones[tone].dot}
            />
          );
        })}
      </Svg>
      <AppText
        variant="small"
        weight={isSelected ? 'bold' : 'regular'}
        color={isSelected ? 'text' : 'secondaryText'}
        align="center"
        allowFontScaling={false}>
        {monthNumber}
      </AppText>
    </Touchable>
  );
}

/** Revenue, expense and profit bars for the twelve `monthRows`, on one linear scale. A loss extends below the zero line. */
export function MonthlyBarChart({monthRows, selectedMonth, onSelectMonth}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const scale = createAmountScale(
    monthRows.flatMap(monthRow =>
      MONTH_SERIES.map(({field}) => monthRow[field]),
    ),
    PLOT_HEIGHT,
  );

  return (
    <View style={styles.chart}>
      <AmountAxis scale={scale} />
      <View
        role="radiogroup"
        aria-label={t('reports.byMonth')}
        style={styles.columns}>
        {monthRows.map((monthRow, index) => (
          <MonthColumn
            key={monthRow.month}
            monthRow={monthRow}
            monthNumber={index + 1}
            scale={scale}
            isSelected={monthRow.month === selectedMonth}
            onPress={() => onSelectMonth(monthRow.month)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  chart: {marginTop: 8, marginBottom: 4, marginLeft: -8},
  tick: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -TEXT_STYLES.small.lineHeight / 2,
  },
  tickLabel: {minWidth: AXIS_WIDTH, paddingRight: 5},
  gridLine: {flex: 1, height: 1, backgroundColor: palette.divider},
  zeroLine: {backgroundColor: palette.inputBorder},
  columns: {flexDirection: 'row', marginLeft: AXIS_WIDTH},
  column: {flex: 1, gap: 4, paddingBottom: 2, borderRadius: 6},
  selectedColumn: {backgroundColor: palette.accentHalo},
}));
