import Trash2 from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '~components/Common';
import {FormSheet} from '~components/Form';
import {TaskFields} from '~components/Tasks/TaskFields';
import {taskFormSchema} from '~domain/schemas/task';
import {useTaskActions} from '~hooks/useTasks';
import {useValidatedForm} from '~hooks/useValidatedForm';

/** Edits `task`, or adds a task to project `projectId` if `task` is undefined. */
export function TaskSheet({projectId, task, onClose}) {
  const {t} = useTranslation();
  const {createTask, deleteTask, updateTask} = useTaskActions();
  const form = useValidatedForm(taskFormSchema, {
    title: task?.title ?? '',
    dueDate: task?.dueDate ?? null,
  });

  function handleDelete() {
    onClose();
    deleteTask(task);
  }

  return (
    <FormSheet
      form={form}
      title={t(task ? 'tasks.editTitle' : 'tasks.newTitle')}
      saveLabel={t('tasks.save')}
      onSave={values =>
        task ? updateTask(task, values) : createTask(projectId, values)
      }
      onClose={onClose}
      secondaryButton={
        task && (
          <ActionButton
            icon={Trash2}
            label={t('common.delete')}
            variant="outline"
            onPress={handleDelete}
          />
        )
      }>
      <TaskFields form={form} autoFocus={!task} />
    </FormSheet>
  );
}
