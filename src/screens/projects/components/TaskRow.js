import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useReorderableDrag} from 'react-native-reorderable-list';
import {DueDateLabel} from '~components/Agenda/DueDateLabel';
import {AppText, CheckButton, Touchable} from '~components/Common';
import {createStylesHook, usePalette} from '~context/PaletteContext';
import {useTaskActions} from '~hooks/useTasks';
import {SPACING} from '~theme/metrics';

export const DRAG_HANDLE_WIDTH = 48;

export const TaskRow = memo(function TaskRowView({
  task,
  index,
  isLast,
  onEdit,
}) {
  const styles = useStyles();
  const palette = usePalette();
  const {t} = useTranslation();
  const {moveTask, updateTask} = useTaskActions();
  const startDrag = useReorderableDrag();

  const screenReaderActions = [
    index > 0 && {name: 'moveUp', label: t('tasks.moveUp')},
    !isLast && {name: 'moveDown', label: t('tasks.moveDown')},
  ].filter(Boolean);

  function handleScreenReaderAction({nativeEvent}) {
    moveTask(
      task.projectId,
      index,
      nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1,
    );
  }

  return (
    <View style={styles.row}>
      {index > 0 && <View style={styles.divider} />}
      <CheckButton
        label={task.title}
        isChecked={task.done}
        onPress={() => updateTask(task, {done: !task.done})}
      />
      <Touchable
        accessibilityActions={screenReaderActions}
        onAccessibilityAction={handleScreenReaderAction}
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
      <Pressable
        accessible={false}
        tabIndex={-1}
        testID="task-drag-handle"
        onPressIn={startDrag}
        style={styles.handle}>
        <GripVertical size={18} color={palette.secondaryText} />
      </Pressable>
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
  divider: {
    position: 'absolute',
    top: 0,
    left: SPACING.cardPadding,
    right: SPACING.cardPadding,
    height: 1,
    backgroundColor: palette.divider,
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
  handle: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: DRAG_HANDLE_WIDTH,
  },
}));
