import {View} from 'react-native';
import {createStylesHook} from '~context/PaletteContext';
import {HEIGHTS, RADII} from '~theme/metrics';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

/** Each of `options` is `{value, label, count?}`. `label` names the group for screen readers. */
export function SegmentedControl({label, options, value, onChange}) {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map(option => {
        const isSelected = option.value === value;
        const colorProps = isSelected ? {color: 'onPrimary'} : {tone: 'slate'};
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}>
            <AppText
              weight="medium"
              align="center"
              style={styles.label}
              {...colorProps}>
              {option.label}
            </AppText>
            {option.count !== undefined && (
              <View style={[styles.badge, isSelected && styles.selectedBadge]}>
                <AppText variant="small" weight="semibold" {...colorProps}>
                  {option.count}
                </AppText>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  control: {flexDirection: 'row', gap: 8},
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: HEIGHTS.touchTarget,
    paddingHorizontal: 2,
    borderRadius: RADII.button,
    backgroundColor: palette.tones.slate.tint,
  },
  selectedSegment: {backgroundColor: palette.primary},
  label: {flexShrink: 1},
  badge: {
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: palette.surface,
  },
  selectedBadge: {backgroundColor: palette.headerOutline},
}));
