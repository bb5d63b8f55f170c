import {useCallback, useRef} from 'react';
import {useReducedMotion} from 'react-native-reanimated';

const REVEALED_HEIGHT = 72;

/** For the FlashList in `listRef`: `revealFirstItem()` scrolls just enough to show the first item below a tall header. */
export function useFirstItemReveal() {
  const listRef = useRef(null);
  const isMotionReduced = useReducedMotion();

  const revealFirstItem = useCallback(() => {
    const list = listRef.current;
    const offset =
      list.getFirstItemOffset() + REVEALED_HEIGHT - list.getWindowSize().height;
    if (offset > list.getAbsoluteLastScrollOffset()) {
      list.scrollToOffset({offset, animated: !isMotionReduced});
    }
  }, [isMotionReduced]);

  return {listRef, revealFirstItem};
}
