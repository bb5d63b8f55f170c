import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {useMemo} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';
import {useReorderableDrag} from 'react-native-reorderable-list';
import {usePalette} from '~context/PaletteContext';

const HANDLE_WIDTH = 48;

/** Returns a reorderable list's `panGesture`. Only the handles start a drag, so scrolling and the back swipe work on the rest of a row. */
export function useDragHandleGesture() {
  return useMemo(
    () => Gesture.Pan().hitSlop({right: 0, width: HANDLE_WIDTH}),
    [],
  );
}

/** The grip at the end of a reorderable row. A screen reader uses `useMoveActions` instead. */
export function DragHandle({testID}) {
  const palette = usePalette();
  const startDrag = useReorderableDrag();
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      testID={testID}
      onPressIn={startDrag}
      style={styles.handle}>
      <GripVertical size={18} color={palette.secondaryText} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    width: HANDLE_WIDTH,
  },
});
