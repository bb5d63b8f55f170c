import {getToday} from '~domain/dates';
import {
  copyProjectToNextMonth,
  copyTaskToNextMonth,
} from '~domain/projectDuplicate';
import {
  applyStatusDate,
  buildStatusBatch,
  ensureRevenueDate,
} from '~domain/projectStatus';
import {markDeleted} from '~domain/records';
import {PROJECT_DEFAULTS} from '~domain/schemas/project';
import {
  selectClient,
  selectIssuedInvoice,
  selectProject,
  selectProjectDocuments,
  selectProjectTasks,
} from '~redux/selectors/recordSelectors';
import {createRecord} from '~services/createRecord';
import {commitRecords} from './recordThunks';

/** A sync can change or delete `project` while a form or dialog holds it, so edits apply to the newest version. */
function selectNewestVersion(state, project) {
  return selectProject(state, project.id) ?? project;
}

export function createProject(values) {
  return commitRecords({
    project: [createRecord({...PROJECT_DEFAULTS, ...values})],
  });
}

export function updateProject(project, fields) {
  return (dispatch, getState) => {
    const updatedProject = {
      ...selectNewestVersion(getState(), project),
      ...fields,
    };
    return dispatch(
      commitRecords({
        project: [
          ensureRevenueDate(
            updatedProject,
            updatedProject.deliveredAt ?? getToday(),
          ),
        ],
      }),
    );
  };
}

/** Moves `project` to `status`. `fields` are saved in the same write, so one Undo reverts both. */
export function changeProjectStatus(project, status, fields = {}) {
  return (dispatch, getState) => {
    const batch = buildStatusBatch({
      project: {...selectNewestVersion(getState(), project), ...fields},
      issuedInvoice: selectIssuedInvoice(getState(), project.id),
      status,
      today: getToday(),
    });
    return dispatch(commitRecords(batch));
  };
}

export function correctStatusDate(project, status, date) {
  return commitRecords({project: [applyStatusDate(project, status, date)]});
}

export function duplicateProject(project) {
  return (dispatch, getState) => {
    const client = selectClient(getState(), project.clientId);
    const copy = createRecord(copyProjectToNextMonth(project, client));
    const tasks = selectProjectTasks(getState(), project.id).map(task =>
      createRecord(copyTaskToNextMonth(task, copy.id)),
    );
    return dispatch(commitRecords({project: [copy], task: tasks}));
  };
}

/** Deletes `project` with its tasks and documents. Its expenses are not written: they read as unlinked. */
export function deleteProject(project) {
  return (dispatch, getState) => {
    const state = getState();
    const now = Date.now();
    const deleteRecord = record => markDeleted(record, now);
    return dispatch(
      commitRecords({
        project: [deleteRecord(selectNewestVersion(state, project))],
        task: selectProjectTasks(state, project.id).map(deleteRecord),
        document: selectProjectDocuments(state, project.id).map(deleteRecord),
      }),
    );
  };
}
