import {memo} from 'react';
import {View} from 'react-native';
import {DueDateLabel} from '~components/Agenda/DueDateLabel';
import {AppText, CheckButton, Touchable} from '~components/Common';
import {DragHandle} from '~components/Reorder/DragHandle';
import {RowDivider} from '~components/Reorder/RowDivider';
import {useMoveActions} from '~components/Reorder/useMoveActions';
import {createStylesHook} from '~context/PaletteContext';
import {useTaskActions} from '~hooks/useTasks';

export const TaskRow = memo(function TaskRowView({
  task,
  index,
  isLast,
  onEdit,
}) {
  const styles = useStyles();
  const {moveTask, updateTask} = useTaskActions();

  const moveActions = useMoveActions({
    index,
    isLast,
    onMove: (fromIndex, toIndex) =>
      moveTask(task.projectId, fromIndex, toIndex),
  });

  return (
    <View style={styles.row}>
      {index > 0 && <RowDivider />}
      <CheckButton
        label={task.title}
        isChecked={task.done}
        onPress={() => updateTask(task, {done: !task.done})}
      />
      <Touchable
        {...moveActions}
        onPress={() => onEdit(task)}
        style={styles.content}>
        <AppText
          color={task.done ? 'secondaryText' : 'text'}
          style={[styles.title, task.done && styles.doneTitle]}>
          {task.title}
        </AppText>
        {task.dueDate !== null && !task.done && (
          <DueDateLabel date={task.dueDate} />
        )}
      </Touchable>
      <DragHandle testID="task-drag-handle" />
    </View>
  );
});

const useStyles = createStylesHook(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 6,
    backgroundColor: palette.surface,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 48,
    paddingVertical: 10,
  },
  title: {flex: 1},
  doneTitle: {textDecorationLine: 'line-through'},
}));
