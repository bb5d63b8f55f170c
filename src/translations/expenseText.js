import {formatYen} from '~domain/money';
import {EXPENSE_CATEGORIES} from '~domain/schemas/expense';

/** Returns `getSearchText(expense)`: its memo, category, project, and amount with and without separators. */
export function createSearchTextGetter(projectsById, t) {
  const categoryLabels = Object.fromEntries(
    EXPENSE_CATEGORIES.map(category => [
      category,
      t(`expenses.categories.${category}`),
    ]),
  );
  return ({memo, category, projectId, amount}) => {
    const projectTitle = projectsById.get(projectId)?.title ?? '';
    const amountText = `¥${amount}円 ${formatYen(amount)}円`;
    return `${memo} ${categoryLabels[category]} ${projectTitle} ${amountText}`;
  };
}
