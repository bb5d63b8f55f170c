import {useEffect, useState} from 'react';
import {Keyboard, View} from 'react-native';

/** Returns the window y of the keyboard's top edge, or null while it is hidden. */
function useKeyboardTop() {
  const [keyboardTop, setKeyboardTop] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics().screenY : null,
  );

  useEffect(() => {
    const handleShow = event => setKeyboardTop(event.endCoordinates.screenY);
    const handleHide = () => setKeyboardTop(null);
    // Only iOS sends the earlier "will" events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', handleShow),
      Keyboard.addListener('keyboardDidShow', handleShow),
      Keyboard.addListener('keyboardWillHide', handleHide),
      Keyboard.addListener('keyboardDidHide', handleHide),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  // iOS reports 0 when "Prefer Cross-Fade Transitions" is on.
  return keyboardTop || null;
}

/**
 * A view that starts at the top of the window and pads its bottom by the height that the keyboard covers.
 * Unlike KeyboardAvoidingView, it counts a keyboard that is open at mount, as when a sheet takes the focus from a form.
 */
export function KeyboardPaddedView({style, children}) {
  const keyboardTop = useKeyboardTop();
  const [height, setHeight] = useState(0);
  const paddingBottom =
    keyboardTop === null ? 0 : Math.max(height - keyboardTop, 0);

  return (
    <View
      style={[style, {paddingBottom}]}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}>
      {children}
    </View>
  );
}
