import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Card, StatusChip} from '~components/Common';
import {createStylesHook, usePalette} from '~context/PaletteContext';
import {normalizeTrial} from '~domain/subscription';

function TrialBadge({trial}) {
  const {t} = useTranslation();
  const {count, unit} = normalizeTrial(trial);
  return (
    <StatusChip
      tone="green"
      label={t(`subscription.trialBadge.${unit}`, {count})}
    />
  );
}

export function PlanCard({
  product,
  savingPercent,
  isSelected,
  isDisabled,
  onPress,
}) {
  const styles = useStyles();
  const palette = usePalette();
  const {t} = useTranslation();

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}>
      {isSelected ? (
        <CircleCheck size={24} color={palette.tones.orange.dot} />
      ) : (
        <Circle size={24} color={palette.secondaryText} />
      )}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText weight="semibold">
            {t(`subscription.plans.${product.period}`)}
          </AppText>
          {product.trial && <TrialBadge trial={product.trial} />}
        </View>
        <AppText variant="caption" color="secondaryText">
          {savingPercent > 0
            ? t('subscription.billedWithSaving', {savingPercent})
            : t(`subscription.billed.${product.period}`)}
        </AppText>
      </View>
      <AppText variant="title">{product.displayPrice}</AppText>
    </Card>
  );
}

const useStyles = createStylesHook(palette => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    borderWidth: 2,
    borderColor: palette.surface,
  },
  selectedCard: {borderColor: palette.tones.orange.dot},
  texts: {flex: 1},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
}));
