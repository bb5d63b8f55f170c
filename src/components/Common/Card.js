import {View} from 'react-native';
import {createStylesHook} from '~context/PaletteContext';
import {RADII, SPACING} from '~theme/metrics';
import {Touchable} from './Touchable';

/** A padded surface that spaces its children. With `onPress`, the whole card is a button. */
export function Card({onPress, style, ...viewProps}) {
  const styles = useStyles();
  return onPress ? (
    <Touchable
      onPress={() => onPress()}
      style={[styles.card, style]}
      {...viewProps}
    />
  ) : (
    <View style={[styles.card, style]} {...viewProps} />
  );
}

const useStyles = createStylesHook(palette => ({
  card: {
    gap: 12,
    padding: SPACING.cardPadding,
    borderRadius: RADII.card,
    backgroundColor: palette.surface,
    boxShadow: palette.cardShadow,
  },
}));
