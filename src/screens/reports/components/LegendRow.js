import {StyleSheet, View} from 'react-native';
import {AppText, ToneDot} from '~components/Common';
import {formatYen} from '~domain/money';

function formatShare(ratio) {
  return ratio < 0.01 ? '<1%' : `${Math.round(ratio * 100)}%`;
}

/** One figure of a chart as text. With `tone` it has the series' dot, and with `total` its share of that amount. */
export function LegendRow({tone, label, amount, total}) {
  return (
    <View accessible style={styles.row}>
      {tone && <ToneDot tone={tone} size={8} />}
      <View style={styles.labels}>
        <AppText numberOfLines={2} style={styles.label}>
          {label}
        </AppText>
        {total !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {formatShare(amount / total)}
          </AppText>
        )}
      </View>
      <AppText weight="semibold" color={amount < 0 ? 'danger' : 'text'}>
        {formatYen(amount)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8},
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  label: {flexShrink: 1},
});
