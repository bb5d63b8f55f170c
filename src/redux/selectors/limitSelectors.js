import {createSelector} from '@reduxjs/toolkit';
import {getMonth} from '~domain/dates';
import {countExpensesInMonth, FREE_LIMITS} from '~domain/limits';
import {selectIsPro} from '~redux/slices/entitlementSlice';
import {selectToday} from '~redux/slices/lifecycleSlice';
import {
  selectActiveProjects,
  selectClients,
  selectExpenses,
} from './recordSelectors';

const COUNTED_RECORD_SELECTORS = {
  projects: selectActiveProjects,
  clients: selectClients,
};

/** Returns whether `reason` leads to the Paywall: a used-up limit ('projects', 'clients') or any Pro feature. */
export function selectNeedsPro(state, reason) {
  if (selectIsPro(state)) {
    return false;
  }
  const selectCountedRecords = COUNTED_RECORD_SELECTORS[reason];
  return (
    !selectCountedRecords ||
    selectCountedRecords(state).length >= FREE_LIMITS[reason]
  );
}

/** Returns the used count for each key of FREE_LIMITS. `expenses` counts the current month. */
export const selectLimitUsage = createSelector(
  [selectActiveProjects, selectClients, selectExpenses, selectToday],
  (projects, clients, expenses, today) => ({
    projects: projects.length,
    clients: clients.length,
    expenses: countExpensesInMonth(expenses, getMonth(today)),
  }),
);
