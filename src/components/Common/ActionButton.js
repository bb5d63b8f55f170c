import {ActivityIndicator} from 'react-native';
import {createStylesHook, usePalette} from '~context/PaletteContext';
import {HEIGHTS, RADII} from '~theme/metrics';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  accent: 'onAccent',
  danger: 'onDanger',
  outline: 'text',
  plain: 'secondaryText',
};

/** `variant` is 'primary', 'accent', 'danger', 'outline' or 'plain'. */
export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  trailingIcon: TrailingIcon,
  isLoading = false,
  isDisabled = false,
  style,
}) {
  const styles = useStyles();
  const color = usePalette()[LABEL_COLORS[variant]];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}>
      {isLoading && <ActivityIndicator color={color} aria-hidden />}
      {Icon && !isLoading && <Icon size={18} color={color} />}
      <AppText
        variant="button"
        color={LABEL_COLORS[variant]}
        align="center"
        style={styles.label}>
        {label}
      </AppText>
      {TrailingIcon && <TrailingIcon size={18} color={color} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(palette => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: HEIGHTS.button,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADII.button,
  },
  label: {flexShrink: 1},
  primary: {backgroundColor: palette.primary},
  accent: {backgroundColor: palette.accent},
  danger: {backgroundColor: palette.danger},
  outline: {borderWidth: 1, borderColor: palette.inputBorder},
  plain: {minHeight: HEIGHTS.touchTarget},
}));
