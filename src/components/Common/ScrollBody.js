import {useEffect, useRef} from 'react';
import {Keyboard, ScrollView, StyleSheet, TextInput} from 'react-native';
import {SPACING} from '~theme/metrics';

// Leaves room for the error message below the focused field.
const FOCUSED_FIELD_MARGIN = 40;

/** Scrolls `scrollView` so that the focused input, if it is below the visible area, is above the keyboard and footer. */
function revealFocusedInput(scrollView, scrollOffset) {
  const input = TextInput.State.currentlyFocusedInput();
  const viewport = scrollView.getNativeScrollRef();
  if (!input || !viewport.contains(input)) {
    return;
  }
  const hiddenHeight =
    input.getBoundingClientRect().bottom +
    FOCUSED_FIELD_MARGIN -
    viewport.getBoundingClientRect().bottom;
  if (hiddenHeight > 0) {
    scrollView.scrollTo({y: scrollOffset + hiddenHeight});
  }
}

/** The scrolling content of a screen. With `hasInputs`, it keeps the focused field visible. */
export function ScrollBody({
  hasInputs = false,
  contentStyle,
  ...scrollViewProps
}) {
  const scrollViewRef = useRef(null);
  const scrollOffset = useRef(0);

  useEffect(() => {
    if (!hasInputs) {
      return undefined;
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      revealFocusedInput(scrollViewRef.current, scrollOffset.current),
    );
    return () => subscription.remove();
  }, [hasInputs]);

  // Android shrinks the view only after keyboardDidShow.
  function handleLayout() {
    if (hasInputs && Keyboard.isVisible()) {
      revealFocusedInput(scrollViewRef.current, scrollOffset.current);
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={handleLayout}
      contentContainerStyle={[styles.content, contentStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.cardGap, padding: SPACING.gutter, paddingBottom: 28},
});
