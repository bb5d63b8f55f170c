import {Image, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {DURATIONS_MS} from '~theme/metrics';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

/** Returns `offset` limited so that content enlarged by `scale` still covers `frame`. */
function clampOffset(offset, frame, scale) {
  'worklet';
  const maxX = (frame.width * (scale - 1)) / 2;
  const maxY = (frame.height * (scale - 1)) / 2;
  return {x: clamp(offset.x, -maxX, maxX), y: clamp(offset.y, -maxY, maxY)};
}

/** An image that fills its parent. A pinch or a double tap zooms it, and a drag moves it. */
export function ZoomableImage({uri, label}) {
  const frame = useSharedValue({width: 0, height: 0});
  const scale = useSharedValue(1);
  const offset = useSharedValue({x: 0, y: 0});

  const pinchGesture = usePinchGesture({
    onUpdate: ({scaleChange}) => {
      scale.value = clamp(scale.value * scaleChange, 1, MAX_SCALE);
    },
  });
  const panGesture = usePanGesture({
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      const {x, y} = offset.value;
      offset.value = clampOffset(
        {x: x + changeX, y: y + changeY},
        frame.value,
        scale.value,
      );
    },
  });
  const doubleTapGesture = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({x, y}) => {
      const isZoomed = scale.value > 1;
      if (!isZoomed) {
        // This offset keeps the tapped point under the finger.
        offset.value = {
          x: (frame.value.width / 2 - x) * (DOUBLE_TAP_SCALE - 1),
          y: (frame.value.height / 2 - y) * (DOUBLE_TAP_SCALE - 1),
        };
      }
      scale.value = withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE, {
        duration: DURATIONS_MS.enter,
      });
    },
  });
  const gesture = useSimultaneousGestures(
    pinchGesture,
    panGesture,
    doubleTapGesture,
  );

  const zoomStyle = useAnimatedStyle(() => {
    const {x, y} = clampOffset(offset.value, frame.value, scale.value);
    return {
      transform: [{translateX: x}, {translateY: y}, {scale: scale.value}],
    };
  });

  function measureFrame({nativeEvent: {layout}}) {
    frame.value = {width: layout.width, height: layout.height};
  }

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.frame} collapsable={false} onLayout={measureFrame}>
        <Animated.View style={[styles.content, zoomStyle]}>
          <Image
            source={{uri}}
            accessible
            aria-label={label}
            resizeMode="contain"
            // By default, Android decodes a local file at the view's size, which blurs under zoom.
            resizeMethod="none"
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  content: {flex: 1},
  image: {flex: 1},
});
