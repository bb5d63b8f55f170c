import {isSupportedPeriod, listMonthsInYear, shiftPeriod} from './periods';

test.each([
  ['2027', -1, '2026'],
  ['2026-12', 1, '2027-01'],
  ['2027-01', -1, '2026-12'],
])('%s shifted by %i is %s', (period, unitCount, expectedPeriod) => {
  expect(shiftPeriod(period, unitCount)).toBe(expectedPeriod);
});

test.each([
  ['1999-12', false],
  ['2000', true],
  ['2099-12', true],
  ['2100', false],
])('support for period %s is %s', (period, isSupported) => {
  expect(isSupportedPeriod(period)).toBe(isSupported);
});

test('a year has the twelve months from January to December', () => {
  const months = listMonthsInYear('2027');

  expect(months).toHaveLength(12);
  expect([months[0], months[11]]).toEqual(['2027-01', '2027-12']);
});
