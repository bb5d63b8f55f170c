import {Mutex} from 'async-mutex';
import {NativeEventEmitter, NativeModules, Platform} from 'react-native';

const MANAGEMENT_URLS = {
  ios: 'https://apps.apple.com/account/subscriptions',
  android: 'https://play.google.com/store/account/subscriptions',
};

/**
 * Returns the BillingService for subscriptions `productIds`, on the ShimebiBilling native module.
 *
 * A product is `{productId, period, displayPrice, priceMicros, trial}`. `period` is 'month' or 'year'.
 * `trial` is null unless the user is eligible, else `{count, unit}` with unit 'day', 'week', 'month' or 'year'.
 *
 * An entitlement is `{isPro, productId, expiresAt, inTrial, willRenew}`. `expiresAt` is epoch milliseconds.
 * Without Pro, `productId` and `expiresAt` describe the subscription that ended, or are null.
 * Google Play reports no expiry time, no trial and no ended subscription.
 *
 * A call rejects with `error.code` 'store_unavailable', 'purchase_failed' or 'restore_cancelled'.
 */
export function createBillingService(productIds) {
  const {ShimebiBilling} = NativeModules;
  // Native calls run concurrently, so a read from before a purchase could otherwise resolve after a later read.
  const entitlementMutex = new Mutex();

  function subscribeToEntitlementChanges(listener) {
    const subscription = new NativeEventEmitter(ShimebiBilling).addListener(
      'entitlementChanged',
      listener,
    );
    return () => subscription.remove();
  }

  return {
    /** The store's page for changing or cancelling a subscription. */
    managementUrl: MANAGEMENT_URLS[Platform.OS],
    getProducts: () => ShimebiBilling.getProducts(productIds),
    /** Resolves to `{status}`: 'purchased', 'pending' or 'cancelled'. */
    purchase: productId => ShimebiBilling.purchaseProduct(productId),
    /** Asks the store to sync, which can prompt for a password, and resolves to the entitlement. */
    restore: () =>
      entitlementMutex.runExclusive(() =>
        ShimebiBilling.restorePurchases(productIds),
      ),
    getEntitlement: () =>
      entitlementMutex.runExclusive(() =>
        ShimebiBilling.getEntitlement(productIds),
      ),
    subscribeToEntitlementChanges,
  };
}
