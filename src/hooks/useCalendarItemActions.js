import {useTranslation} from 'react-i18next';
import {useProjectSchedule} from './useProjectSchedule';
import {useTaskActions} from './useTasks';

/** Returns the edits that the calendar makes to an agenda item. Each offers Undo. */
export function useCalendarItemActions() {
  const {t} = useTranslation();
  const {advanceStatus, moveMilestone} = useProjectSchedule();
  const {updateTask} = useTaskActions();

  function toggleTask({task}) {
    const undoMessage = t(
      task.done ? 'calendar.taskReopened' : 'calendar.taskDone',
    );
    updateTask(task, {done: !task.done}, {undoMessage});
  }

  function moveItem(item, date) {
    if (item.kind === 'task') {
      const undoMessage = t('projects.dateChanged');
      updateTask(item.task, {dueDate: date}, {undoMessage});
    } else {
      moveMilestone(item.project, item.kind, date);
    }
  }

  return {
    toggleTask,
    moveItem,
    advanceProject: item => advanceStatus(item.project),
  };
}
