import {Children} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';

/** Lays `children` side by side at equal widths, and stacks them where each would be narrower than `minWidth`. */
export function Columns({minWidth = 120, gap = 10, children}) {
  const flexBasis = minWidth * PixelRatio.getFontScale();
  return (
    <View style={[styles.row, {gap}]}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={[styles.column, {flexBasis}]}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap'},
  column: {flexGrow: 1, flexShrink: 1},
});
