import {NativeEventEmitter, NativeModules} from 'react-native';

/**
 * Returns the BillingService for subscriptions `productIds`, on the ShimebiBilling native module.
 *
 * A product is `{productId, period, displayPrice, priceMicros, trial}`. `period` is 'month' or 'year'.
 * `trial` is null unless the user is eligible, else `{count, unit}` with unit 'day', 'week', 'month' or 'year'.
 *
 * An entitlement is `{isPro, productId, expiresAt, inTrial, willRenew}`. `productId` is null without Pro.
 * `expiresAt` is epoch milliseconds, or null without Pro and on Android.
 *
 * A call rejects with `error.code` 'store_unavailable' or 'purchase_failed'.
 */
export function createBillingService(productIds) {
  const {ShimebiBilling} = NativeModules;

  function subscribeToEntitlementChanges(listener) {
    const subscription = new NativeEventEmitter(ShimebiBilling).addListener(
      'entitlementChanged',
      listener,
    );
    return () => subscription.remove();
  }

  return {
    getProducts: () => ShimebiBilling.getProducts(productIds),
    /** Resolves to `{status}`: 'purchased', 'pending' or 'cancelled'. */
    purchase: productId => ShimebiBilling.purchaseProduct(productId),
    /** Asks the store to sync, which can prompt for a password, and resolves to the entitlement. */
    restore: () => ShimebiBilling.restorePurchases(productIds),
    getEntitlement: () => ShimebiBilling.getEntitlement(productIds),
    subscribeToEntitlementChanges,
  };
}
