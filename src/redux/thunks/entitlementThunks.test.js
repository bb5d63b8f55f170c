import {DEV_CONFIG} from '~dev/devConfig';
import {selectEntitlement, selectIsPro} from '~redux/slices/entitlementSlice';
import {launchStore} from '~test/launchStore';
import {purchaseProduct, restorePurchases} from './entitlementThunks';

const productId = DEV_CONFIG.monthlyProductId;

test('a purchase caches the entitlement without waiting for a store event', async () => {
  const {store} = await launchStore();

  await store.dispatch(purchaseProduct(productId));

  expect(selectEntitlement(store.getState())).toMatchObject({
    isPro: true,
    inTrial: true,
    productId,
  });
});

test.each(['pending', 'cancelled', 'failed'])(
  'a %s purchase does not grant Pro',
  async purchaseResult => {
    const {store, services} = await launchStore();
    services.billing.state.update({purchaseResult});

    const outcome = await store.dispatch(purchaseProduct(productId));

    expect(outcome).toBe(purchaseResult);
    expect(selectIsPro(store.getState())).toBe(false);
  },
);

test('dismissing the password prompt of a restore is not a failure', async () => {
  const {store, services} = await launchStore();
  jest
    .spyOn(services.billing, 'restore')
    .mockRejectedValue({code: 'restore_cancelled'});

  expect(await store.dispatch(restorePurchases())).toBe('cancelled');
});
