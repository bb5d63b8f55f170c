import {setImmediate as flushPromises} from 'node:timers/promises';
import {selectEntitlement, selectIsPro} from '~redux/slices/entitlementSlice';
import {enterForeground} from '~redux/slices/lifecycleSlice';
import {persistState} from '~redux/thunks/storageThunks';
import {launchStore} from '~test/launchStore';

function bringToForeground(store) {
  store.dispatch(enterForeground());
  return flushPromises();
}

test('launch finds a lapse that happened while the app was closed', async () => {
  const {store, services} = await launchStore({plan: 'pro'});
  services.billing.state.update({plan: 'lapsed'});

  await bringToForeground(store);

  expect(selectIsPro(store.getState())).toBe(false);
});

test('a return to the foreground finds a cancellation made in the store’s settings', async () => {
  const {store, services} = await launchStore({plan: 'pro'});
  await bringToForeground(store);
  services.billing.state.update({willRenew: false});

  await bringToForeground(store);

  expect(selectEntitlement(store.getState())).toMatchObject({
    isPro: true,
    willRenew: false,
  });
});

test('a store event refreshes the entitlement', async () => {
  const {store, services} = await launchStore();
  await bringToForeground(store);

  services.billing.state.update({plan: 'pro'});
  await flushPromises();

  expect(selectIsPro(store.getState())).toBe(true);
});

test('subscribes to store events once', async () => {
  const {store, services} = await launchStore();
  jest.spyOn(services.billing, 'subscribeToEntitlementChanges');

  await bringToForeground(store);
  await bringToForeground(store);

  expect(services.billing.subscribeToEntitlementChanges).toHaveBeenCalledTimes(
    1,
  );
});

test('an unreachable store keeps the cached entitlement', async () => {
  const {store, services} = await launchStore({plan: 'pro'});
  const cachedEntitlement = selectEntitlement(store.getState());
  services.billing.state.update({plan: 'lapsed', connection: 'unreachable'});

  await bringToForeground(store);

  expect(selectEntitlement(store.getState())).toBe(cachedEntitlement);
});

test('a refreshed entitlement is in the cache at the next launch', async () => {
  const {store, services} = await launchStore();
  services.billing.state.update({plan: 'pro'});
  await bringToForeground(store);
  await store.dispatch(persistState());

  const {store: relaunchedStore} = await launchStore({services});

  expect(selectIsPro(relaunchedStore.getState())).toBe(true);
});
