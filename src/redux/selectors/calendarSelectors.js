import {createSelector} from '@reduxjs/toolkit';
import {isOverdueItem, listAgendaItems} from '~domain/agenda';
import {groupItemsByDate} from '~domain/calendar';
import {selectToday} from '~redux/slices/lifecycleSlice';
import {selectOpenAgendaItems} from './homeSelectors';
import {
  selectIssuedInvoicesByProjectId,
  selectProjects,
  selectTasksByProjectId,
} from './recordSelectors';

/** Returns a Map from date to the agenda items of all projects, finished ones included. */
export const selectItemsByDate = createSelector(
  [selectProjects, selectTasksByProjectId, selectIssuedInvoicesByProjectId],
  (projects, tasksByProjectId, invoicesByProjectId) =>
    groupItemsByDate(
      listAgendaItems(projects, tasksByProjectId, invoicesByProjectId),
    ),
);

/** Returns the overdue items of every month, oldest first. */
export const selectOverdueItems = createSelector(
  [selectOpenAgendaItems, selectToday],
  (items, today) => items.filter(item => isOverdueItem(item, today)),
);
