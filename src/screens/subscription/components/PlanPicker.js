import sortBy from 'lodash/sortBy';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  AppText,
  Card,
  IconTile,
  LoadingView,
} from '~components/Common';
import {calculateYearlySavingPercent} from '~domain/subscription';
import {SPACING} from '~theme/metrics';
import {PlanCard} from './PlanCard';

const PERIOD_ORDER = ['year', 'month'];

function StoreUnreachableCard({onRetry}) {
  const {t} = useTranslation();
  return (
    <Card>
      <View accessible role="alert" style={styles.failure}>
        <IconTile icon={CloudOff} tone="orange" size={48} isRound />
        <AppText variant="section" align="center">
          {t('subscription.pricesFailedTitle')}
        </AppText>
        <AppText color="secondaryText" align="center">
          {t('subscription.pricesFailedMessage')}
        </AppText>
      </View>
      <ActionButton label={t('common.retry')} onPress={onRetry} />
    </Card>
  );
}

/** `products` is as `useStoreProducts` returns it. */
export function PlanPicker({
  products,
  selectedProduct,
  isDisabled,
  onSelect,
  onRetry,
}) {
  const {t} = useTranslation();
  if (products === null) {
    return <LoadingView />;
  }
  if (products.length === 0) {
    return <StoreUnreachableCard onRetry={onRetry} />;
  }
  const yearlySavingPercent = calculateYearlySavingPercent(products);
  const sortedProducts = sortBy(products, ({period}) =>
    PERIOD_ORDER.indexOf(period),
  );

  return (
    <View
      role="radiogroup"
      aria-label={t('subscription.plan')}
      style={styles.plans}>
      {sortedProducts.map(product => (
        <PlanCard
          key={product.productId}
          product={product}
          savingPercent={product.period === 'year' ? yearlySavingPercent : 0}
          isSelected={product === selectedProduct}
          isDisabled={isDisabled}
          onPress={() => onSelect(product)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {alignItems: 'center', gap: 6},
  plans: {gap: SPACING.cardGap},
});
