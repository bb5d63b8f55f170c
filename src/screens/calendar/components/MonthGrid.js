import range from 'lodash/range';
import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {Calendar} from 'react-native-calendars';
import {AppText} from '~components/Common';
import {listMonthDays} from '~domain/calendar';
import {getMonth, shiftDate} from '~domain/dates';
import {useItemsByDate} from '~hooks/useCalendar';
import {useFormatters} from '~hooks/useFormatters';
import {useToday} from '~hooks/useToday';
import {DayCell, MAX_GRID_FONT_SCALE} from './DayCell';

// Calendar reads `theme` only at mount, so it holds no palette colour; the cells draw their own.
const THEME = {calendarBackground: 'transparent', weekVerticalMargin: 0};
const REFERENCE_SUNDAY = '2023-01-01';
const REFERENCE_WEEK = range(7).map(index =>
  shiftDate(REFERENCE_SUNDAY, index),
);

/** Screen readers skip this row, because each day's label names its weekday. */
function WeekdayRow() {
  const {formatDate} = useFormatters();
  return (
    <View aria-hidden style={styles.weekdayRow}>
      {REFERENCE_WEEK.map(date => (
        <AppText
          key={date}
          variant="caption"
          color="secondaryText"
          align="center"
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={styles.weekday}>
          {formatDate(date, 'weekday')}
        </AppText>
      ))}
    </View>
  );
}

/** The month of `selectedDate`. While both handlers are stable, Calendar re-renders only the days whose marking changes. */
export function MonthGrid({
  selectedDate,
  visibleKinds,
  onPressDate,
  onLongPressDate,
}) {
  const itemsByDate = useItemsByDate();
  const today = useToday();
  const month = getMonth(selectedDate);
  const markedDates = Object.fromEntries(
    listMonthDays(itemsByDate, month, visibleKinds, today).map(
      ({date, dots}) => [
        date,
        {dots, selected: date === selectedDate, today: date === today},
      ],
    ),
  );

  const handleDayPress = useCallback(
    day => onPressDate(day.dateString),
    [onPressDate],
  );
  const handleDayLongPress = useCallback(
    day => onLongPressDate(day.dateString),
    [onLongPressDate],
  );

  return (
    <Calendar
      // Calendar reads `current` only at mount.
      key={month}
      current={month}
      theme={THEME}
      style={styles.calendar}
      hideExtraDays
      markedDates={markedDates}
      customHeader={WeekdayRow}
      dayComponent={DayCell}
      onDayPress={handleDayPress}
      onDayLongPress={handleDayLongPress}
    />
  );
}

const styles = StyleSheet.create({
  calendar: {paddingLeft: 0, paddingRight: 0},
  weekdayRow: {flexDirection: 'row', paddingBottom: 2},
  weekday: {flex: 1},
});
