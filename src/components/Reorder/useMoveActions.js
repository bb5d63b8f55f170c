import {useTranslation} from 'react-i18next';

/** Returns the props that let a screen reader move the row at `index`. It calls `onMove(fromIndex, toIndex)`. */
export function useMoveActions({index, isLast, onMove}) {
  const {t} = useTranslation();
  return {
    accessibilityActions: [
      index > 0 && {name: 'moveUp', label: t('tasks.moveUp')},
      !isLast && {name: 'moveDown', label: t('tasks.moveDown')},
    ].filter(Boolean),
    onAccessibilityAction: ({nativeEvent}) =>
      onMove(
        index,
        nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1,
      ),
  };
}
