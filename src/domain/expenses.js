import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import {compareDates} from './dates';

export function sumExpenses(expenses) {
  return sumBy(expenses, 'amount');
}

/** Returns `expenses` newest first: by date, then by the time of entry. */
export function sortExpenses(expenses) {
  return [...expenses].sort(
    (first, second) =>
      compareDates(second.date, first.date) ||
      second.createdAt - first.createdAt,
  );
}

/** Returns `{date, expenses}` for each date in `sortedExpenses`, in the same order. */
export function groupExpensesByDay(sortedExpenses) {
  return Object.entries(groupBy(sortedExpenses, 'date')).map(
    ([date, expenses]) => ({date, expenses}),
  );
}

/** Returns what is left of `project`'s amount excluding tax after `expenses`. It can be negative. */
export function calculateProjectProfit(project, expenses) {
  return project.amountExTax - sumExpenses(expenses);
}
