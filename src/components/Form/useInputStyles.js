import {createStylesHook} from '~context/PaletteContext';
import {HEIGHTS, RADII} from '~theme/metrics';

/** The outline shared by text inputs and picker buttons. */
export const useInputStyles = createStylesHook(palette => ({
  outline: {
    minHeight: HEIGHTS.input,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: palette.inputBorder,
  },
  focused: {
    borderColor: palette.primary,
    boxShadow: `0 0 0 1px ${palette.primary}`,
  },
  invalid: {
    borderColor: palette.danger,
    boxShadow: `0 0 0 1px ${palette.danger}`,
  },
}));
