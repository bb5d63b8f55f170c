import {StyleSheet, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {RADII} from '~theme/metrics';

export function IconTile({
  icon: Icon,
  tone = 'slate',
  size = 38,
  isRound = false,
}) {
  const {text, tint} = usePalette().tones[tone];
  return (
    <View
      style={[
        styles.tile,
        isRound && styles.round,
        {width: size, height: size, backgroundColor: tint},
      ]}>
      <Icon size={Math.round(size * 0.47)} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
  },
  round: {borderRadius: RADII.pill},
});
