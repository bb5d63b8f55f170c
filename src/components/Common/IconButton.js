import {createStylesHook, usePalette} from '~context/PaletteContext';
import {HEIGHTS, RADII} from '~theme/metrics';
import {Touchable} from './Touchable';

const ICON_COLORS = {
  plain: 'secondaryText',
  outline: 'text',
  accent: 'onAccent',
  header: 'headerText',
  headerPlain: 'headerText',
};

/** `variant` is 'plain' or 'outline' on a surface, and 'accent', 'header' or 'headerPlain' on the header. */
export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
  style,
}) {
  const styles = useStyles();
  const palette = usePalette();

  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}>
      <Icon
        size={variant === 'header' ? 19 : 22}
        color={palette[ICON_COLORS[variant]]}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(palette => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: HEIGHTS.touchTarget,
    height: HEIGHTS.touchTarget,
  },
  outline: {
    width: HEIGHTS.button,
    height: HEIGHTS.button,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: palette.inputBorder,
  },
  accent: {
    borderRadius: 12,
    backgroundColor: palette.accent,
    boxShadow: palette.accentShadow,
  },
  header: {
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: palette.headerOutline,
  },
}));
