import {useLayoutEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {shiftMonth} from '~domain/dates';
import {isSupportedPeriod} from '~domain/periods';
import {DURATIONS_MS} from '~theme/metrics';

// A drag that first moves this far vertically scrolls the list instead.
const DIRECTION_LOCK_POINTS = 14;
const MIN_SWIPE_POINTS = 60;
// The release velocity counts for this long, so that a short flick is a swipe too.
const VELOCITY_PROJECTION_SECONDS = 0.1;
const DRAG_RATIO = 0.4;
const ENTER_OFFSET_POINTS = 48;
const TRANSPARENT_OFFSET_POINTS = 120;
const RETURN_TIMING = {
  duration: DURATIONS_MS.enter,
  easing: Easing.out(Easing.cubic),
};

/** Changes the month on a horizontal swipe. `children` follow the finger, and slide in whenever `month` changes. */
export function MonthSwipeArea({month, onSelectMonth, children}) {
  const offset = useSharedValue(0);
  const previousMonth = useRef(month);

  useLayoutEffect(() => {
    if (month !== previousMonth.current) {
      const direction = month > previousMonth.current ? 1 : -1;
      previousMonth.current = month;
      offset.value = direction * ENTER_OFFSET_POINTS;
      offset.value = withTiming(0, RETURN_TIMING);
    }
  }, [month, offset]);

  function selectAdjacentMonth(step) {
    const adjacentMonth = shiftMonth(month, step);
    if (isSupportedPeriod(adjacentMonth)) {
      onSelectMonth(adjacentMonth);
    }
  }

  const panGesture = usePanGesture({
    testID: 'month-swipe',
    activeOffsetX: [-DIRECTION_LOCK_POINTS, DIRECTION_LOCK_POINTS],
    failOffsetY: [-DIRECTION_LOCK_POINTS, DIRECTION_LOCK_POINTS],
    onUpdate: ({translationX}) => {
      'worklet';
      offset.value = translationX * DRAG_RATIO;
    },
    onDeactivate: ({translationX, velocityX, canceled}) => {
      'worklet';
      const distance = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      offset.value = withTiming(0, RETURN_TIMING);
      if (!canceled && Math.abs(distance) >= MIN_SWIPE_POINTS) {
        scheduleOnRN(selectAdjacentMonth, distance < 0 ? 1 : -1);
      }
    },
  });

  const slideAnimation = useAnimatedStyle(() => ({
    opacity: Math.max(
      0,
      1 - Math.abs(offset.value) / TRANSPARENT_OFFSET_POINTS,
    ),
    transform: [{translateX: offset.value}],
  }));

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={styles.area}>
        <Animated.View style={slideAnimation}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({area: {overflow: 'hidden'}});
