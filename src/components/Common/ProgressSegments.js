import range from 'lodash/range';
import {View} from 'react-native';
import {createStylesHook} from '~context/PaletteContext';

/** A decorative bar of `totalCount` segments. The same figure must also appear as text. */
export function ProgressSegments({filledCount, totalCount, height = 4}) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      {range(totalCount).map(index => (
        <View
          key={index}
          style={[
            styles.segment,
            {height},
            index < filledCount && styles.filledSegment,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  bar: {flexDirection: 'row', gap: 3},
  segment: {flex: 1, borderRadius: 3, backgroundColor: palette.divider},
  filledSegment: {backgroundColor: palette.primary},
}));
