import {createEmptyCollections} from '~domain/records';
import {createRecordsState} from '~redux/slices/recordsSlice';
import {createRecordStorage} from '~services/storage/recordStorage';

/** Stores `collections` and `settings`, and caches the billing fake's entitlement, as if the app had run before. */
export async function seedDatabase(
  services,
  {collections = {}, settings = {}},
) {
  const recordStorage = createRecordStorage(services);
  await recordStorage.loadState();
  await recordStorage.saveState({
    records: createRecordsState({...createEmptyCollections(), ...collections}),
    settings,
    entitlement: {
      ...(await services.billing.getEntitlement()),
      checkedAt: Date.now(),
    },
  });
}
