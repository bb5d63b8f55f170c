import {EXPENSE_CATEGORIES} from '~domain/schemas/expense';
import {normalizeSearchText} from '~domain/search';

/**
 * Returns `indexExpenses(expenses)`, which gives the `searchItems` index of memo, category, project and amount.
 * It indexes each expense once, so an edit during a search does not index thousands of them again.
 */
export function createExpenseIndexer(projectsById, t) {
  const categoryLabels = Object.fromEntries(
    EXPENSE_CATEGORIES.map(category => [
      category,
      t(`expenses.categories.${category}`),
    ]),
  );
  const entriesByExpense = new WeakMap();

  function getIndexEntry(expense) {
    if (!entriesByExpense.has(expense)) {
      const {memo, category, projectId, amount} = expense;
      const projectTitle = projectsById.get(projectId)?.title ?? '';
      const text = normalizeSearchText(
        `${memo} ${categoryLabels[category]} ${projectTitle} ¥${amount}円`,
      );
      entriesByExpense.set(expense, {item: expense, text});
    }
    return entriesByExpense.get(expense);
  }

  return expenses => expenses.map(getIndexEntry);
}
