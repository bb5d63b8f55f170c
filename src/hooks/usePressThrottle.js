import {useCallback, useRef} from 'react';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Returns `throttlePress(onPress)`. The handlers that it wraps ignore the second tap of a double tap on any of them. */
export function usePressThrottle() {
  const lastPressTime = useRef(-Infinity);

  return useCallback(
    onPress => () => {
      const now = performance.now();
      if (now - lastPressTime.current >= DOUBLE_TAP_INTERVAL_MS) {
        lastPressTime.current = now;
        onPress();
      }
    },
    [],
  );
}
