import {View} from 'react-native';
import {createStylesHook} from '~context/PaletteContext';

// An empty bar would not look as if work had started.
const MIN_FILLED_PERCENT = 4;

export function ProgressBar({label, percent}) {
  const styles = useStyles();
  const width = `${Math.max(percent, MIN_FILLED_PERCENT)}%`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, {width}]} />
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  track: {borderRadius: 3, backgroundColor: palette.divider},
  fill: {height: 6, borderRadius: 3, backgroundColor: palette.tones.blue.dot},
}));
