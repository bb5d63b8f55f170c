import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {NestedReorderableList} from 'react-native-reorderable-list';
import {AGENDA_APPEARANCE} from '~components/Agenda/agendaAppearance';
import {Card, ListRow, RowCard, SectionHeading} from '~components/Common';
import {useDragHandleGesture} from '~components/Reorder/DragHandle';
import {useProjectTasks, useTaskActions} from '~hooks/useTasks';
import {TaskRow} from './TaskRow';
import {TaskSheet} from './TaskSheet';

export function TaskSection({projectId}) {
  const {t} = useTranslation();
  const tasks = useProjectTasks(projectId);
  const {moveTask} = useTaskActions();
  // null while the sheet is closed; `task` is undefined for a new task.
  const [sheet, setSheet] = useState(null);
  const openTaskSheet = useCallback(task => setSheet({task}), []);
  const panGesture = useDragHandleGesture();

  const hasTasks = tasks.length > 0;
  const doneCount = tasks.filter(task => task.done).length;

  return (
    <>
      <SectionHeading
        title={t('tasks.heading')}
        detail={
          hasTasks && t('tasks.progress', {doneCount, totalCount: tasks.length})
        }
        actionLabel={t('tasks.add')}
        onAction={openTaskSheet}
      />
      {hasTasks ? (
        <Card style={styles.card}>
          <NestedReorderableList
            data={tasks}
            keyExtractor={task => task.id}
            renderItem={({item, index}) => (
              <TaskRow
                task={item}
                index={index}
                isLast={index === tasks.length - 1}
                onEdit={openTaskSheet}
              />
            )}
            onReorder={({from, to}) => moveTask(projectId, from, to)}
            panGesture={panGesture}
            initialNumToRender={tasks.length}
            scrollEnabled={false}
          />
        </Card>
      ) : (
        <RowCard>
          <ListRow
            {...AGENDA_APPEARANCE.task}
            title={t('tasks.emptyTitle')}
            subtitle={t('tasks.emptyMessage')}
          />
        </RowCard>
      )}
      {sheet && (
        <TaskSheet
          projectId={projectId}
          task={sheet.task}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({card: {padding: 0, overflow: 'hidden'}});
