import {createSelector} from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import {getMonth} from '~domain/dates';
import {filterExpensesInPeriod} from '~domain/estimates';
import {sortExpenses, sumExpenses} from '~domain/expenses';
import {selectChosenMonth} from '~redux/slices/expensesSlice';
import {selectToday} from '~redux/slices/lifecycleSlice';
import {selectExpenses} from './recordSelectors';

export const selectExpense = (state, expenseId) =>
  selectExpenses(state).find(expense => expense.id === expenseId);

export const selectLastUsedCategory = state =>
  selectExpenses(state).at(-1)?.category;

export const selectListMonth = state =>
  selectChosenMonth(state) ?? getMonth(selectToday(state));

export const selectSortedExpenses = createSelector(
  [selectExpenses],
  sortExpenses,
);

/** Takes `(state, month)` and returns that month's expenses, newest first. */
export const selectMonthExpenses = createSelector(
  [selectExpenses, (state, month) => month],
  (expenses, month) => sortExpenses(filterExpensesInPeriod(expenses, month)),
);

/** Takes `(state, projectId)` and returns that project's expenses, newest first. */
export const selectProjectExpenses = createSelector(
  [selectExpenses, (state, projectId) => projectId],
  (expenses, projectId) =>
    sortExpenses(expenses.filter(expense => expense.projectId === projectId)),
);

/** Returns the sum of each month that has expenses, keyed by month. */
export const selectExpenseTotalsByMonth = createSelector(
  [selectExpenses],
  expenses =>
    mapValues(
      groupBy(expenses, expense => getMonth(expense.date)),
      sumExpenses,
    ),
);
