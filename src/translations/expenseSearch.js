import memoize from 'lodash/memoize';
import {formatYen} from '~domain/money';
import {normalizeSearchText, searchItems} from '~domain/search';

/**
 * Returns `searchExpenses(expenses, query)`, which matches the memo, category, project, and the amount with
 * or without separators. It normalizes each text once, because a search covers thousands of expenses.
 */
export function createExpenseSearch(projectsById, t) {
  const getCategoryText = memoize(category =>
    normalizeSearchText(t(`expenses.categories.${category}`)),
  );
  const getProjectText = memoize(projectId =>
    normalizeSearchText(projectsById.get(projectId)?.title ?? ''),
  );
  const entriesByExpense = new WeakMap();

  function getIndexEntry(expense) {
    if (!entriesByExpense.has(expense)) {
      const text = [
        normalizeSearchText(expense.memo),
        getCategoryText(expense.category),
        getProjectText(expense.projectId),
        `¥${expense.amount}円`,
        `${formatYen(expense.amount)}円`,
      ].join(' ');
      entriesByExpense.set(expense, {item: expense, text});
    }
    return entriesByExpense.get(expense);
  }

  return (expenses, query) => searchItems(expenses.map(getIndexEntry), query);
}
