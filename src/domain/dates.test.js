import {
  compareDates,
  countDaysBetween,
  getSameDayNextMonth,
  shiftDate,
  shiftMonth,
  toCalendarDate,
  toLocalNoon,
} from './dates';

test('a date is unchanged after three round trips through a picker value', () => {
  const convertBothWays = date => toCalendarDate(toLocalNoon(date));

  expect(convertBothWays(convertBothWays(convertBothWays('2027-01-01')))).toBe(
    '2027-01-01',
  );
});

test.each([
  [0, 0],
  [23, 59],
])('local time %d:%d belongs to the local date', (hour, minute) => {
  expect(toCalendarDate(new Date(2027, 0, 1, hour, minute))).toBe('2027-01-01');
});

test('shiftDate crosses a daylight-saving change', () => {
  expect(shiftDate('2027-11-06', 2)).toBe('2027-11-08');
});

test('countDaysBetween counts a 23-hour day as one day', () => {
  expect(countDaysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

test('shiftMonth crosses the year end', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

test.each([
  ['2027-01-15', '2027-02-15'],
  ['2027-01-30', '2027-02-28'],
  ['2027-02-28', '2027-03-31'],
  ['2028-02-28', '2028-03-28'],
  ['2027-04-30', '2027-05-31'],
  ['2027-12-31', '2028-01-31'],
])('a month after %s is %s', (date, expectedDate) => {
  expect(getSameDayNextMonth(date)).toBe(expectedDate);
});

test('compareDates sorts null last', () => {
  expect([null, '2027-02-01', '2027-01-01'].sort(compareDates)).toEqual([
    '2027-01-01',
    '2027-02-01',
    null,
  ]);
});
