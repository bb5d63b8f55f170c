import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual, useSelector} from 'react-redux';
import {selectProjectTasks} from '~redux/selectors/recordSelectors';
import {
  createTask,
  deleteTask,
  moveTask,
  updateTask,
} from '~redux/thunks/taskThunks';
import {useCommit} from './useCommit';

export function useProjectTasks(projectId) {
  return useSelector(
    state => selectProjectTasks(state, projectId),
    shallowEqual,
  );
}

/** `options` are `useCommit`'s. */
export function useTaskActions() {
  const {t} = useTranslation();
  const commitChange = useCommit();

  return useMemo(
    () => ({
      createTask: (projectId, values, options) =>
        commitChange(createTask(projectId, values), options),
      updateTask: (task, fields, options) =>
        commitChange(updateTask(task, fields), options),
      deleteTask: task =>
        commitChange(deleteTask(task), {undoMessage: t('tasks.deleted')}),
      moveTask: (projectId, fromIndex, toIndex) =>
        commitChange(moveTask(projectId, fromIndex, toIndex)),
    }),
    [commitChange, t],
  );
}
