import {View} from 'react-native';
import {createStylesHook, usePalette} from '~context/PaletteContext';

const BAR_HEIGHT = 6;

/** A decorative bar, filled to `ratio` (0 to 1) in `tone`. The figure must also appear as text. */
export function RatioBar({ratio, tone}) {
  const styles = useStyles();
  const backgroundColor = usePalette().tones[tone].dot;

  return (
    <View style={styles.track}>
      <View
        style={[styles.fill, {width: `${ratio * 100}%`, backgroundColor}]}
      />
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  track: {
    overflow: 'hidden',
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: palette.divider,
  },
  fill: {height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2},
}));
