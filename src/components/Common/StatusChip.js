import {StyleSheet, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {RADII} from '~theme/metrics';
import {AppText} from './AppText';

export function StatusChip({label, tone}) {
  const backgroundColor = usePalette().tones[tone].tint;
  return (
    <View style={[styles.chip, {backgroundColor}]}>
      <AppText variant="small" weight="semibold" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {paddingHorizontal: 10, paddingVertical: 3, borderRadius: RADII.pill},
});
