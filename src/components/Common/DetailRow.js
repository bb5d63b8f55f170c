import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {IconTile} from './IconTile';

/** A read-only field. Its whole `value` is shown, and can be selected and copied. */
export function DetailRow({icon, label, value}) {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <AppText variant="caption" color="secondaryText">
          {label}
        </AppText>
        <AppText selectable>{value}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 12, paddingVertical: 10},
  texts: {flex: 1},
});
