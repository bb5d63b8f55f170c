import {markDeleted} from '~domain/records';
import {getNextSortOrder, reorderTasks} from '~domain/taskOrder';
import {selectProjectTasks, selectTask} from '~redux/selectors/recordSelectors';
import {createRecord} from '~services/createRecord';
import {commitRecords} from './recordThunks';

export function createTask(projectId, {title, dueDate}) {
  return (dispatch, getState) => {
    const sortOrder = getNextSortOrder(
      selectProjectTasks(getState(), projectId),
    );
    return dispatch(
      commitRecords({
        task: [
          createRecord({projectId, title, dueDate, done: false, sortOrder}),
        ],
      }),
    );
  };
}

export function updateTask(task, fields) {
  return (dispatch, getState) => {
    const newestTask = selectTask(getState(), task.id) ?? task;
    return dispatch(commitRecords({task: [{...newestTask, ...fields}]}));
  };
}

export function deleteTask(task) {
  return commitRecords({task: [markDeleted(task, Date.now())]});
}

export function moveTask(projectId, fromIndex, toIndex) {
  return (dispatch, getState) => {
    const tasks = selectProjectTasks(getState(), projectId);
    return dispatch(
      commitRecords({task: reorderTasks(tasks, fromIndex, toIndex)}),
    );
  };
}
