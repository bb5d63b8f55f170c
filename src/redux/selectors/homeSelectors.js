import {createSelector} from '@reduxjs/toolkit';
import {isOpenItem, listAgendaItems, sortItemsByDate} from '~domain/agenda';
import {getMonth} from '~domain/dates';
import {calculateEstimate} from '~domain/estimates';
import {summarizeReceivables} from '~domain/receivables';
import {selectToday} from '~redux/slices/lifecycleSlice';
import {
  selectActiveProjects,
  selectExpenses,
  selectIssuedInvoicesByProjectId,
  selectProjects,
  selectTasksByProjectId,
} from './recordSelectors';

const selectCurrentMonth = state => getMonth(selectToday(state));

export const selectCurrentMonthEstimate = createSelector(
  [selectProjects, selectExpenses, selectCurrentMonth],
  calculateEstimate,
);

/** Returns the open items of active projects, in date order. */
export const selectOpenAgendaItems = createSelector(
  [
    selectActiveProjects,
    selectTasksByProjectId,
    selectIssuedInvoicesByProjectId,
  ],
  (projects, tasksByProjectId, invoicesByProjectId) =>
    sortItemsByDate(
      listAgendaItems(projects, tasksByProjectId, invoicesByProjectId).filter(
        isOpenItem,
      ),
    ),
);

/** Takes `(state, status)`. See `summarizeReceivables`. */
export const selectReceivables = createSelector(
  [
    selectActiveProjects,
    (state, status) => status,
    selectIssuedInvoicesByProjectId,
  ],
  summarizeReceivables,
);
