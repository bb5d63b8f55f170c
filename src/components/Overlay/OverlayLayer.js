import {useEffect} from 'react';
import {Pressable, View} from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {KeyboardPaddedView} from '~components/Common/KeyboardPaddedView';
import {createStylesHook} from '~context/PaletteContext';
import {useServices} from '~context/ServicesContext';
import {DURATIONS_MS} from '~theme/metrics';

const SHEET_TRAVEL_POINTS = 240;

/** One sheet or dialog with its scrim, animation and Android back button. */
export function OverlayLayer({
  id,
  placement,
  label,
  isTop,
  isClosing,
  onDismiss,
  onClosed,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {device} = useServices();
  const progress = useSharedValue(0);

  useEffect(() => {
    // withTiming jumps to its target when the system's Reduce Motion is on.
    if (!isClosing) {
      progress.value = withTiming(1, {
        duration: DURATIONS_MS.enter,
        easing: Easing.out(Easing.cubic),
      });
      return undefined;
    }
    progress.value = withTiming(0, {duration: DURATIONS_MS.exit});
    const timer = setTimeout(() => onClosed(id), DURATIONS_MS.exit);
    return () => clearTimeout(timer);
  }, [id, isClosing, onClosed, progress]);

  const scrimAnimation = useAnimatedStyle(() => ({opacity: progress.value}));
  const contentAnimation = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform:
      placement === 'bottom'
        ? [
            {
              translateY: interpolate(
                progress.value,
                [0, 1],
                [SHEET_TRAVEL_POINTS, 0],
              ),
            },
          ]
        : [{scale: interpolate(progress.value, [0, 1], [0.94, 1])}],
  }));

  useEffect(
    () => (isTop ? device.subscribeToBackButton(onDismiss) : undefined),
    [device, isTop, onDismiss],
  );

  return (
    <View
      style={[styles.layer, !isTop && styles.inactiveLayer]}
      accessibilityElementsHidden={!isTop}
      importantForAccessibility={isTop ? 'auto' : 'no-hide-descendants'}>
      <Animated.View style={[styles.scrim, scrimAnimation]}>
        <Pressable
          style={styles.scrimButton}
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
        />
      </Animated.View>
      <KeyboardPaddedView
        style={[
          styles.frame,
          styles[placement],
          {paddingTop: insets.top + 12},
        ]}>
        <Animated.View
          role="dialog"
          aria-label={label}
          aria-modal={isTop}
          aria-hidden={isClosing}
          onAccessibilityEscape={onDismiss}
          style={[styles.content, contentAnimation]}>
          {children}
        </Animated.View>
      </KeyboardPaddedView>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  layer: {position: 'absolute', inset: 0, overflow: 'hidden'},
  // The layer itself takes touches, so the second tap of a double tap reaches neither its buttons nor the screen.
  inactiveLayer: {pointerEvents: 'box-only'},
  scrim: {position: 'absolute', inset: 0, backgroundColor: palette.scrim},
  scrimButton: {flex: 1},
  frame: {flex: 1, pointerEvents: 'box-none'},
  bottom: {justifyContent: 'flex-end'},
  center: {justifyContent: 'center', paddingHorizontal: 20},
  content: {flexShrink: 1, pointerEvents: 'box-none'},
}));
