import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';
import {createBillingService} from './billing';

const PRODUCT_IDS = ['monthly', 'yearly'];

function createBilling() {
  NativeModules.ShimebiBilling = {
    getProducts: jest.fn(),
    purchaseProduct: jest.fn(),
    restorePurchases: jest.fn(),
    getEntitlement: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return {
    billing: createBillingService(PRODUCT_IDS),
    nativeModule: NativeModules.ShimebiBilling,
  };
}

test.each([
  ['getProducts', 'getProducts'],
  ['restore', 'restorePurchases'],
  ['getEntitlement', 'getEntitlement'],
])(
  '%s passes the product ids to native %s',
  async (methodName, nativeMethodName) => {
    const {billing, nativeModule} = createBilling();
    nativeModule[nativeMethodName].mockResolvedValue('payload');

    expect(await billing[methodName]()).toBe('payload');
    expect(nativeModule[nativeMethodName].mock.calls).toEqual([[PRODUCT_IDS]]);
  },
);

test('purchase passes one product id to native purchaseProduct', async () => {
  const {billing, nativeModule} = createBilling();
  nativeModule.purchaseProduct.mockResolvedValue({status: 'pending'});

  expect(await billing.purchase('yearly')).toEqual({status: 'pending'});
  expect(nativeModule.purchaseProduct.mock.calls).toEqual([['yearly']]);
});

test('a slow entitlement read resolves before a later one', async () => {
  const {billing, nativeModule} = createBilling();
  const onResolve = jest.fn();
  nativeModule.getEntitlement
    .mockReturnValueOnce(
      new Promise(resolve => setTimeout(resolve, 1000, {isPro: false})),
    )
    .mockResolvedValueOnce({isPro: true});

  billing.getEntitlement().then(onResolve);
  billing.getEntitlement().then(onResolve);
  await jest.advanceTimersByTimeAsync(1000);

  expect(onResolve.mock.calls).toEqual([[{isPro: false}], [{isPro: true}]]);
});

test('reports entitlementChanged events until it is unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe =
    createBilling().billing.subscribeToEntitlementChanges(listener);

  DeviceEventEmitter.emit('entitlementChanged');
  unsubscribe();
  DeviceEventEmitter.emit('entitlementChanged');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('managementUrl is the subscription page of this platform’s store', () => {
  const expectedUrls = {
    ios: 'https://apps.apple.com/account/subscriptions',
    android: 'https://play.google.com/store/account/subscriptions',
  };

  expect(createBilling().billing.managementUrl).toBe(expectedUrls[Platform.OS]);
});
