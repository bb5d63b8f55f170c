import {useState} from 'react';
import {useController} from 'react-hook-form';
import {TextInput} from 'react-native';
import {createStylesHook, usePalette} from '~context/PaletteContext';
import {FONT_FAMILIES, MAX_FONT_SCALES} from '~theme/typography';
import {FieldFrame} from './FieldFrame';
import {useInputStyles} from './useInputStyles';

/**
 * A text input bound to field `name` of `form`. The keyboard's Next key moves to field `nextName`.
 * Other props go to TextInput. Length is validated and never enforced, so pasted text is not cut.
 */
export function TextField({
  form,
  name,
  label,
  hint,
  isOptional,
  nextName,
  multiline = false,
  formatOnBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const palette = usePalette();
  const {field, fieldState} = useController({control: form.control, name});
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    if (formatOnBlur) {
      field.onChange(formatOnBlur(field.value));
    }
    field.onBlur();
  }

  const nextKeyProps = {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
  const singleLineProps = nextName ? nextKeyProps : {enterKeyHint: 'done'};

  return (
    <FieldFrame
      label={label}
      isOptional={isOptional}
      hint={hint}
      errorMessage={fieldState.error?.message}>
      <TextInput
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        multiline={multiline}
        placeholderTextColor={palette.secondaryText}
        keyboardAppearance={palette.colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALES.body}
        style={[
          inputStyles.outline,
          styles.input,
          multiline && styles.multilineInput,
          isFocused && inputStyles.focused,
          fieldState.invalid && inputStyles.invalid,
          style,
        ]}
        {...(multiline ? {} : singleLineProps)}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const useStyles = createStylesHook(palette => ({
  input: {
    includeFontPadding: false,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 14,
    color: palette.text,
  },
  multilineInput: {
    minHeight: 84,
    maxHeight: 160,
    paddingTop: 11,
    textAlignVertical: 'top',
  },
}));
