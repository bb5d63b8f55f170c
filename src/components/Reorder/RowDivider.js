import {View} from 'react-native';
import {createStylesHook} from '~context/PaletteContext';
import {SPACING} from '~theme/metrics';

/** A divider along the top of a list cell. It is inside the cell, so it moves with a dragged row. */
export function RowDivider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStylesHook(palette => ({
  divider: {
    position: 'absolute',
    top: 0,
    left: SPACING.cardPadding,
    right: SPACING.cardPadding,
    height: 1,
    backgroundColor: palette.divider,
  },
}));
