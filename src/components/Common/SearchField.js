import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {createStylesHook, usePalette} from '~context/PaletteContext';
import {HEIGHTS, RADII} from '~theme/metrics';
import {FONT_FAMILIES, MAX_FONT_SCALES} from '~theme/typography';
import {IconButton} from './IconButton';

/** With `onClose`, the field takes focus when it appears and has a close button. */
export function SearchField({placeholder, value, onChange, onClose}) {
  const styles = useStyles();
  const palette = usePalette();
  const {t} = useTranslation();

  return (
    <View style={styles.field}>
      <Search size={18} color={palette.secondaryText} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={palette.secondaryText}
        value={value}
        onChangeText={onChange}
        autoFocus={Boolean(onClose)}
        autoCapitalize="none"
        enterKeyHint="search"
        keyboardAppearance={palette.colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALES.body}
        style={styles.input}
      />
      {onClose && (
        <IconButton
          icon={X}
          label={t('common.closeSearch')}
          onPress={onClose}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    backgroundColor: palette.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: HEIGHTS.input,
    padding: 0,
    includeFontPadding: false,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 14,
    color: palette.text,
  },
}));
