import Info from 'lucide-react-native/icons/info';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {RADII} from '~theme/metrics';
import {AppText} from './AppText';
import {TextButton} from './TextButton';

export function NoticeBanner({
  icon: Icon = Info,
  tone = 'blue',
  message,
  actionLabel,
  onAction,
  style,
}) {
  const {text, tint} = usePalette().tones[tone];
  return (
    <View
      role={tone === 'red' ? 'alert' : undefined}
      style={[styles.banner, {backgroundColor: tint}, style]}>
      <View>
        <Icon size={18} color={text} />
      </View>
      <AppText variant="caption" tone={tone} style={styles.message}>
        {message}
      </AppText>
      {onAction && (
        <TextButton label={actionLabel} tone={tone} onPress={onAction} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: RADII.button,
  },
  message: {flex: 1, paddingVertical: 12},
});
