import {useTranslation} from 'react-i18next';
import {FormSheet, SelectField} from '~components/Form';
import {TaskFields} from '~components/Tasks/TaskFields';
import {idSchema} from '~domain/schemas/fields';
import {taskFormSchema} from '~domain/schemas/task';
import {useTaskActions} from '~hooks/useTasks';
import {useValidatedForm} from '~hooks/useValidatedForm';

const formSchema = taskFormSchema.extend({projectId: idSchema});

/** Adds a task to one of `projectEntries`. An only project is already chosen. */
export function NewTaskSheet({dueDate, projectEntries, onSaved, onClose}) {
  const {t} = useTranslation();
  const {createTask} = useTaskActions();
  const hasOneProject = projectEntries.length === 1;
  const form = useValidatedForm(formSchema, {
    projectId: hasOneProject ? projectEntries[0].id : null,
    title: '',
    dueDate,
  });

  function saveTask({projectId, ...values}) {
    const batch = createTask(projectId, values, {
      undoMessage: t('calendar.add.taskAdded'),
    });
    if (batch) {
      onSaved(batch.task[0]);
    }
    return batch;
  }

  return (
    <FormSheet
      form={form}
      title={t('tasks.newTitle')}
      saveLabel={t('tasks.save')}
      onSave={saveTask}
      onClose={onClose}>
      <SelectField
        form={form}
        name="projectId"
        label={t('calendar.add.project')}
        placeholder={t('calendar.add.chooseProject')}
        options={projectEntries.map(({id, project, clientName}) => ({
          value: id,
          label: project.title,
          description: clientName,
        }))}
      />
      <TaskFields form={form} autoFocus={hasOneProject} />
    </FormSheet>
  );
}
