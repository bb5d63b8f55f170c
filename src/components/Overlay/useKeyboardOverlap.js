import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

/**
 * Returns the height of the window that the keyboard covers. Unlike KeyboardAvoidingView, it also
 * counts a keyboard that is open at mount, as when a sheet takes the focus from a form's field.
 */
export function useKeyboardOverlap() {
  const frame = useSafeAreaFrame();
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

  // iOS reports screenY 0 when "Prefer Cross-Fade Transitions" is on.
  return keyboardTop ? Math.max(frame.y + frame.height - keyboardTop, 0) : 0;
}
