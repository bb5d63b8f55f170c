/** Except for `selectCollections`, these selectors return live records only. */
import {createSelector} from '@reduxjs/toolkit';
import {isIssuedInvoice} from '~domain/estimates';
import {isActiveProject} from '~domain/projectStatus';
import {indexById, isLiveRecord} from '~domain/records';
import {sortTasks} from '~domain/taskOrder';

const NO_RECORDS = [];

export const selectCollections = state => state.records.collections;

function createLiveRecordsSelector(type) {
  return createSelector([state => selectCollections(state)[type]], records =>
    records.filter(isLiveRecord),
  );
}

function groupByProjectId(records) {
  const groups = new Map();
  records.forEach(record => {
    const group = groups.get(record.projectId);
    if (group) {
      group.push(record);
    } else {
      groups.set(record.projectId, [record]);
    }
  });
  return groups;
}

export const selectClients = createLiveRecordsSelector('client');
export const selectProjects = createLiveRecordsSelector('project');
export const selectExpenses = createLiveRecordsSelector('expense');
export const selectDocuments = createLiveRecordsSelector('document');
const selectTasks = createLiveRecordsSelector('task');

/** Returns the business profile, or null before its first save. */
export const selectProfile = state =>
  selectCollections(state).profile.find(isLiveRecord) ?? null;

export const selectClientsById = createSelector([selectClients], indexById);
export const selectProjectsById = createSelector([selectProjects], indexById);

export const selectClient = (state, clientId) =>
  selectClientsById(state).get(clientId);
export const selectProject = (state, projectId) =>
  selectProjectsById(state).get(projectId);
export const selectTask = (state, taskId) =>
  selectTasks(state).find(task => task.id === taskId);

export const selectActiveProjects = createSelector([selectProjects], projects =>
  projects.filter(isActiveProject),
);

/** Returns a Map from project id to that project's unsorted tasks. */
export const selectTasksByProjectId = createSelector(
  [selectTasks],
  groupByProjectId,
);

/** Takes `(state, projectId)` and returns that project's tasks in checklist order. */
export const selectProjectTasks = createSelector(
  [
    (state, projectId) =>
      selectTasksByProjectId(state).get(projectId) ?? NO_RECORDS,
  ],
  sortTasks,
);

const selectDocumentsByProjectId = createSelector(
  [selectDocuments],
  groupByProjectId,
);

export const selectProjectDocuments = (state, projectId) =>
  selectDocumentsByProjectId(state).get(projectId) ?? NO_RECORDS;

/** Returns a Map from project id to that project's sent or paid invoice. */
export const selectIssuedInvoicesByProjectId = createSelector(
  [selectDocuments],
  documents =>
    new Map(
      documents
        .filter(isIssuedInvoice)
        .map(invoice => [invoice.projectId, invoice]),
    ),
);

export const selectIssuedInvoice = (state, projectId) =>
  selectIssuedInvoicesByProjectId(state).get(projectId);
