import {useDeferredValue, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {searchItems} from '~domain/search';
import {
  selectExpenseTotalsByMonth,
  selectListMonth,
  selectMonthExpenses,
  selectProjectExpenses,
  selectSortedExpenses,
} from '~redux/selectors/expenseSelectors';
import {selectProjectsById} from '~redux/selectors/recordSelectors';
import {
  selectListCategory,
  setListCategory,
  setListMonth,
} from '~redux/slices/expensesSlice';
import {createExpenseIndexer} from '~translations/expenseSearch';

export function useMonthExpenseCount(month) {
  return useSelector(state => selectMonthExpenses(state, month).length);
}

export function useExpenseTotalsByMonth() {
  return useSelector(selectExpenseTotalsByMonth);
}

export function useProjectExpenses(projectId) {
  return useSelector(
    state => selectProjectExpenses(state, projectId),
    shallowEqual,
  );
}

function useExpenseSearch(expenses, query) {
  const {t} = useTranslation();
  const projectsById = useSelector(selectProjectsById);
  const indexExpenses = useMemo(
    () => createExpenseIndexer(projectsById, t),
    [projectsById, t],
  );
  // Indexing gets its own frame, between the opening of the search and the first keystroke.
  const needsIndex = useDeferredValue(query !== null) || Boolean(query);
  const searchIndex = useMemo(
    () => (needsIndex ? indexExpenses(expenses) : null),
    [needsIndex, indexExpenses, expenses],
  );
  return useMemo(
    () => (query ? searchItems(searchIndex, query) : expenses),
    [searchIndex, expenses, query],
  );
}

/**
 * Returns the Expenses tab's filters, their setters, and the `expenses` that match them.
 * `query` is null while the search is closed. An open search covers every month.
 */
export function useExpenseList() {
  const dispatch = useDispatch();
  const month = useSelector(selectListMonth);
  const category = useSelector(selectListCategory);
  const [query, setQuery] = useState(null);
  const isSearching = query !== null;

  const periodExpenses = useSelector(state =>
    isSearching
      ? selectSortedExpenses(state)
      : selectMonthExpenses(state, month),
  );
  const matchingExpenses = useExpenseSearch(periodExpenses, query);
  const expenses = useMemo(
    () =>
      category
        ? matchingExpenses.filter(expense => expense.category === category)
        : matchingExpenses,
    [matchingExpenses, category],
  );

  return {
    expenses,
    month,
    category,
    query,
    isSearching,
    setMonth: value => dispatch(setListMonth(value)),
    setCategory: value => dispatch(setListCategory(value)),
    setQuery,
  };
}
