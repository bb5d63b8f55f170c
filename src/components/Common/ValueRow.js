import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';

/** A label with a right-aligned value that is never truncated. */
export function ValueRow({label, value, isEmphasized = false, tone}) {
  const weight = isEmphasized ? 'bold' : 'regular';
  return (
    <View accessible style={styles.row}>
      <AppText
        weight={weight}
        color={isEmphasized ? 'text' : 'secondaryText'}
        style={styles.label}>
        {label}
      </AppText>
      <AppText weight={weight} tone={tone} align="right">
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  label: {flex: 1},
});
