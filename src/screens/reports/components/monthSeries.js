import {formatYen} from '~domain/money';

/** The three figures of a month row, in the order of their bars. */
export const MONTH_SERIES = [
  {field: 'revenue', tone: 'blue'},
  {field: 'expenseTotal', tone: 'orange'},
  {field: 'profit', tone: 'green'},
];

/** Returns the text equivalent of the bars of `monthRow`. */
export function describeMonthRow(monthRow, monthName, t) {
  const figures = MONTH_SERIES.map(
    ({field}) =>
      `${t(`reports.series.${field}`)} ${formatYen(monthRow[field])}`,
  );
  return [monthName, ...figures].join(', ');
}
