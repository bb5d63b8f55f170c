import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {AppText} from './AppText';
import {IconTile} from './IconTile';
import {Touchable} from './Touchable';

/**
 * A row with an icon tile, a title and a subtitle. `trailing` is content at the end of the pressable
 * area, and `control` is a separate button or switch after it. With neither, a pressable row shows a chevron.
 */
export function ListRow({
  icon,
  tone,
  title,
  titleColor,
  subtitle,
  trailing,
  control,
  onPress,
  ...touchableProps
}) {
  const palette = usePalette();
  const hasChevron =
    Boolean(onPress) && trailing === undefined && control === undefined;

  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <AppText weight="semibold" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="secondaryText" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && <ChevronRight size={18} color={palette.secondaryText} />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          onPress={() => onPress()}
          style={styles.content}
          {...touchableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 4},
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingVertical: 10,
  },
  texts: {flex: 1},
});
