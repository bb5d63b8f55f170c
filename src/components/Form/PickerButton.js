import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {StyleSheet, View} from 'react-native';
import {AppText, Touchable} from '~components/Common';
import {usePalette} from '~context/PaletteContext';
import {FieldFrame} from './FieldFrame';
import {useInputStyles} from './useInputStyles';

/** A labelled button that looks like an input. It shows `valueText`, or `placeholder` if there is no value. */
export function PickerButton({
  label,
  valueText,
  placeholder,
  icon: Icon = ChevronDown,
  onPress,
  ...frameProps
}) {
  const inputStyles = useInputStyles();
  const palette = usePalette();
  const text = valueText ?? placeholder;

  return (
    <FieldFrame label={label} {...frameProps}>
      <Touchable
        aria-label={`${label}, ${text}`}
        onPress={() => onPress()}
        style={[
          inputStyles.outline,
          styles.button,
          frameProps.errorMessage && inputStyles.invalid,
        ]}>
        <AppText
          color={valueText ? 'text' : 'secondaryText'}
          numberOfLines={2}
          style={styles.text}>
          {text}
        </AppText>
        <View>
          <Icon size={18} color={palette.secondaryText} />
        </View>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {flexDirection: 'row', alignItems: 'center', gap: 4},
  text: {flex: 1},
});
