import {StyleSheet, Switch, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {HEIGHTS} from '~theme/metrics';
import {AppText} from './AppText';
import {IconTile} from './IconTile';

export function SwitchRow({
  icon,
  tone,
  title,
  subtitle,
  value,
  onChange,
  isDisabled = false,
}) {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText weight="semibold">{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </View>
      <Switch
        accessibilityLabel={title}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{false: palette.inputBorder, true: palette.tones.green.dot}}
        thumbColor={palette.switchThumb}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: HEIGHTS.touchTarget,
    paddingVertical: 10,
  },
  texts: {flex: 1},
});
