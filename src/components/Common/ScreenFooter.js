import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createStylesHook} from '~context/PaletteContext';
import {SPACING} from '~theme/metrics';

/** The bar of buttons at the bottom of a screen that has no tab bar. */
export function ScreenFooter({children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footer, {paddingBottom: insets.bottom + 10}]}>
      {children}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  footer: {
    gap: 8,
    paddingHorizontal: SPACING.gutter,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.surface,
  },
}));
