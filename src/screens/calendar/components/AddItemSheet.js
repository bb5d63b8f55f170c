import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AGENDA_APPEARANCE} from '~components/Agenda/agendaAppearance';
import {BottomSheet, ListRow, RowList} from '~components/Common';
import {useFormatters} from '~hooks/useFormatters';
import {useGatedNavigation} from '~hooks/useGatedNavigation';
import {useActiveProjectEntries} from '~hooks/useProjects';
import {NewTaskSheet} from './NewTaskSheet';

/** Adds a project or a task that is due on `date`. `onSelectDate` receives the due date that a new task was saved with. */
export function AddItemSheet({date, onSelectDate, onClose}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const openGatedScreen = useGatedNavigation();
  const projectEntries = useActiveProjectEntries();
  const [isTaskFormOpen, setIsTaskFormOpen] = useState(false);
  const hasProjects = projectEntries.length > 0;

  function openProjectForm() {
    onClose();
    openGatedScreen('projects', 'ProjectForm', {deliveryDate: date});
  }

  if (isTaskFormOpen) {
    return (
      <NewTaskSheet
        dueDate={date}
        projectEntries={projectEntries}
        onSaved={task => onSelectDate(task.dueDate ?? date)}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet
      title={t('calendar.add.title')}
      subtitle={formatDate(date, 'full')}
      onClose={onClose}>
      <RowList>
        <ListRow
          icon={BriefcaseBusiness}
          tone="blue"
          title={t('projects.add')}
          subtitle={t('calendar.add.projectHint')}
          onPress={openProjectForm}
        />
        <ListRow
          {...AGENDA_APPEARANCE.task}
          title={t('tasks.add')}
          subtitle={t(
            hasProjects ? 'calendar.add.taskHint' : 'calendar.add.needsProject',
          )}
          onPress={
            hasProjects ? () => setIsTaskFormOpen(true) : openProjectForm
          }
        />
      </RowList>
    </BottomSheet>
  );
}
