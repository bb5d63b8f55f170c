import {createSelector} from '@reduxjs/toolkit';
import {listCsvRecords} from '~domain/csvTables';
import {
  findLatestReportYear,
  summarizeClients,
  summarizeYear,
} from '~domain/reports';
import {
  selectClientsById,
  selectDocuments,
  selectExpenses,
  selectIssuedInvoicesByProjectId,
  selectProjects,
} from './recordSelectors';

const CSV_RECORD_SELECTORS = {
  expenses: selectExpenses,
  projects: selectProjects,
  documents: selectDocuments,
};

/** Takes `(state, year)`. See `summarizeYear`. */
export const selectYearSummary = createSelector(
  [selectProjects, selectExpenses, (state, year) => year],
  summarizeYear,
);

/** Takes `(state, year)`. See `summarizeClients`. */
export const selectClientSummary = createSelector(
  [
    selectProjects,
    selectClientsById,
    selectIssuedInvoicesByProjectId,
    (state, year) => year,
  ],
  summarizeClients,
);

export const selectLatestReportYear = createSelector(
  [selectProjects, selectExpenses],
  findLatestReportYear,
);

/** Takes `(state, tableName, period)`. See `listCsvRecords`. */
export const selectCsvRecords = createSelector(
  [
    (state, tableName) => tableName,
    (state, tableName) => CSV_RECORD_SELECTORS[tableName](state),
    (state, tableName, period) => period,
  ],
  listCsvRecords,
);
