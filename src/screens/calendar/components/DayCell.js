import {isSaturday} from 'date-fns/isSaturday';
import {isSunday} from 'date-fns/isSunday';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AGENDA_APPEARANCE} from '~components/Agenda/agendaAppearance';
import {AppText, ToneDot, Touchable} from '~components/Common';
import {createStylesHook} from '~context/PaletteContext';
import {toLocalNoon} from '~domain/dates';
import {findHolidayNames} from '~domain/holidays';
import {useFormatters} from '~hooks/useFormatters';
import {OPACITIES} from '~theme/metrics';

/** Seven columns leave no room for larger text. */
export const MAX_GRID_FONT_SCALE = 1.3;

const CIRCLE_SIZE = 32;

function getDayTone(date) {
  if (isSunday(toLocalNoon(date)) || findHolidayNames(date)) {
    return 'red';
  }
  return isSaturday(toLocalNoon(date)) ? 'blue' : undefined;
}

function useDayLabel(date, isToday, dots) {
  const {t, i18n} = useTranslation();
  const {formatDate} = useFormatters();
  return [
    formatDate(date, 'weekdayLong'),
    isToday && t('common.today'),
    findHolidayNames(date)?.[i18n.language],
    ...dots.map(({kind, state}) =>
      t(`calendar.dotLabels.${state}`, {kind: t(`agenda.kinds.${kind}`)}),
    ),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Calendar's `dayComponent`. It receives the day as `{dateString, day}` and its entry of `markedDates` as `marking`. */
export function DayCell({date: dateData, marking, onPress, onLongPress}) {
  const styles = useStyles();
  const {dots, selected: isSelected, today: isToday} = marking;
  const label = useDayLabel(dateData.dateString, isToday, dots);

  return (
    <Touchable
      aria-label={label}
      accessibilityState={{selected: isSelected}}
      onPress={() => onPress(dateData)}
      onLongPress={() => onLongPress(dateData)}
      style={styles.cell}>
      <View
        style={[
          styles.circle,
          dots.some(dot => dot.state === 'overdue') && styles.overdueCircle,
          isToday && !isSelected && styles.todayCircle,
          isSelected && styles.selectedCircle,
        ]}>
        <AppText
          weight={isToday ? 'bold' : 'medium'}
          color={isSelected ? 'onPrimary' : 'text'}
          tone={isSelected ? undefined : getDayTone(dateData.dateString)}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
          {dateData.day}
        </AppText>
      </View>
      <View style={styles.dots}>
        {dots.map(({kind, state}) => (
          <View
            key={kind}
            testID={`${kind}-dot`}
            style={state === 'done' && styles.doneDot}>
            <ToneDot tone={AGENDA_APPEARANCE[kind].tone} />
          </View>
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(palette => ({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: 2,
    height: 46,
    paddingTop: 2,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: CIRCLE_SIZE / 2,
    backgroundColor: palette.surface,
  },
  overdueCircle: {backgroundColor: palette.tones.red.tint},
  todayCircle: {borderWidth: 2, borderColor: palette.tones.orange.dot},
  selectedCircle: {backgroundColor: palette.primary},
  dots: {flexDirection: 'row', gap: 2},
  doneDot: {opacity: OPACITIES.disabled},
}));
