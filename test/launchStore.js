import {createFakeServices} from '~dev/fakes/createFakeServices';
import {seedDatabase} from '~dev/seedDatabase';
import {selectStorageStatus} from '~redux/slices/storageSlice';
import {createAppStore} from '~redux/store/createAppStore';

/** Resolves to fake services whose database holds `collections` and `settings`. */
export async function createSeededServices({
  collections,
  settings,
  plan = 'free',
  language = 'en',
} = {}) {
  const services = createFakeServices();
  services.billing.state.update({plan});
  services.device.state.update({language});
  await seedDatabase(services, {collections, settings});
  return services;
}

/** Resolves once `predicate(state)` holds for `store`. */
export function waitForState(store, predicate) {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(checkState);
    function checkState() {
      if (predicate(store.getState())) {
        unsubscribe();
        resolve();
      }
    }
    checkState();
  });
}

/**
 * Resolves to `{store, services}` once the real store has read its database. It takes the
 * options of `createSeededServices`, or `{services}` to relaunch on existing data.
 */
export async function launchStore(options = {}) {
  const services = options.services ?? (await createSeededServices(options));
  const store = createAppStore(services);
  await waitForState(store, state => selectStorageStatus(state) !== 'loading');
  return {store, services};
}
