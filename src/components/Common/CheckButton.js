import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {StyleSheet} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {HEIGHTS} from '~theme/metrics';
import {Touchable} from './Touchable';

export function CheckButton({label, isChecked, onPress, style}) {
  const palette = usePalette();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={[styles.button, style]}>
      {isChecked ? (
        <CircleCheck size={24} color={palette.tones.green.text} />
      ) : (
        <Circle size={24} color={palette.secondaryText} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: HEIGHTS.touchTarget,
    height: HEIGHTS.touchTarget,
  },
});
