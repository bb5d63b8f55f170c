import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Columns, Touchable} from '~components/Common';
import {CATEGORY_APPEARANCE} from '~components/Expenses/categoryAppearance';
import {FieldFrame} from '~components/Form';
import {createStylesHook, usePalette} from '~context/PaletteContext';
import {EXPENSE_CATEGORIES} from '~domain/schemas/expense';
import {RADII} from '~theme/metrics';

// Fits the longest label, "Communication", on one line.
const MIN_OPTION_WIDTH = 93;

function CategoryOption({category, isSelected, onPress}) {
  const styles = useStyles();
  const palette = usePalette();
  const {t} = useTranslation();
  const {icon: Icon, tone} = CATEGORY_APPEARANCE[category];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}>
      <Icon
        size={20}
        color={isSelected ? palette.onPrimary : palette.tones[tone].text}
      />
      <AppText
        variant="small"
        weight="medium"
        align="center"
        color={isSelected ? 'onPrimary' : 'text'}>
        {t(`expenses.categories.${category}`)}
      </AppText>
    </Touchable>
  );
}

/** Shows every category at once, so that choosing one takes one tap. */
export function CategoryField({form}) {
  const {t} = useTranslation();
  const {field} = useController({control: form.control, name: 'category'});
  const label = t('expenses.category');

  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label}>
        <Columns minWidth={MIN_OPTION_WIDTH} gap={8}>
          {EXPENSE_CATEGORIES.map(category => (
            <CategoryOption
              key={category}
              category={category}
              isSelected={category === field.value}
              onPress={() => field.onChange(category)}
            />
          ))}
        </Columns>
      </View>
    </FieldFrame>
  );
}

const useStyles = createStylesHook(palette => ({
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 3,
    paddingTop: 10,
    paddingBottom: 7,
    borderRadius: RADII.button,
    backgroundColor: palette.tones.slate.tint,
  },
  selectedOption: {backgroundColor: palette.primary},
}));
