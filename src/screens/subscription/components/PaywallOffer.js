import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '~components/Common';
import {useBillingRequests, useStoreProducts} from '~hooks/useBilling';
import {useSubscription} from '~hooks/useSubscription';
import {SPACING} from '~theme/metrics';
import {OutcomeNotice} from './OutcomeNotice';
import {PlanPicker} from './PlanPicker';
import {PurchaseButton} from './PurchaseButton';
import {RestoreButton} from './RestoreButton';

// After these outcomes the store holds a purchase, so a second one could charge twice.
const UNSETTLED_OUTCOMES = ['pending', 'unconfirmed'];

/** Says what the user can still do without paying. */
function FreePlanHint({reason}) {
  const {t} = useTranslation();
  const hasLapsed = useSubscription().status === 'lapsed';
  if (!hasLapsed && reason !== 'projects') {
    return null;
  }
  return (
    <AppText variant="caption" color="secondaryText" align="center">
      {t(hasLapsed ? 'subscription.lapsedHint' : 'subscription.projectsHint')}
    </AppText>
  );
}

export function PaywallOffer({reason}) {
  const {products, loadProducts} = useStoreProducts();
  const {activeRequest, outcome, requestPurchase, requestRestore} =
    useBillingRequests();
  const [selectedPeriod, setSelectedPeriod] = useState('year');
  const selectedProduct =
    products?.find(({period}) => period === selectedPeriod) ?? products?.[0];
  const isPurchaseDisabled =
    activeRequest !== null || UNSETTLED_OUTCOMES.includes(outcome);

  return (
    <View style={styles.offer}>
      <PlanPicker
        products={products}
        selectedProduct={selectedProduct}
        isDisabled={isPurchaseDisabled}
        onSelect={product => setSelectedPeriod(product.period)}
        onRetry={loadProducts}
      />
      {products !== null && <FreePlanHint reason={reason} />}
      <View style={styles.actions}>
        <OutcomeNotice outcome={outcome} />
        {selectedProduct && (
          <PurchaseButton
            product={selectedProduct}
            isLoading={activeRequest === 'purchase'}
            isDisabled={isPurchaseDisabled}
            onPress={() => requestPurchase(selectedProduct.productId)}
          />
        )}
        <RestoreButton activeRequest={activeRequest} onPress={requestRestore} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offer: {flexGrow: 1, gap: SPACING.cardGap},
  actions: {gap: SPACING.cardGap, marginTop: 'auto'},
});
