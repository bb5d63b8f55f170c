import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {AppText, Touchable} from '~components/Common';
import {createStylesHook} from '~context/PaletteContext';
import {EXPENSE_CATEGORIES} from '~domain/schemas/expense';
import {HEIGHTS, RADII, SPACING} from '~theme/metrics';

const CHIP_HEIGHT = 34;
const TOUCH_PADDING = (HEIGHTS.touchTarget - CHIP_HEIGHT) / 2;

function FilterChip({label, isSelected, onPress}) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchTarget}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText
          variant="caption"
          weight="medium"
          color={isSelected ? 'onPrimary' : 'text'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A row of chips that picks one category, or null for all of them. */
export function CategoryFilter({value, onChange}) {
  const styles = useStyles();
  const {t} = useTranslation();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('expenses.filterLabel')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}>
      <FilterChip
        label={t('expenses.allCategories')}
        isSelected={value === null}
        onPress={() => onChange(null)}
      />
      {EXPENSE_CATEGORIES.map(category => (
        <FilterChip
          key={category}
          label={t(`expenses.categories.${category}`)}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(palette => ({
  scrollView: {
    marginHorizontal: -SPACING.gutter,
    marginVertical: -TOUCH_PADDING,
  },
  chips: {gap: 8, paddingHorizontal: SPACING.gutter},
  touchTarget: {paddingVertical: TOUCH_PADDING},
  chip: {
    justifyContent: 'center',
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: 16,
    borderRadius: RADII.pill,
    backgroundColor: palette.tones.slate.tint,
  },
  selectedChip: {backgroundColor: palette.primary},
}));
