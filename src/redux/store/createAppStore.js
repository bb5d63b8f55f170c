import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
} from '@reduxjs/toolkit';
import {Mutex} from 'async-mutex';
import {persistReducer, persistStore} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import {LISTENERS} from '~redux/listeners';
import {cloudSlice} from '~redux/slices/cloudSlice';
import {entitlementSlice} from '~redux/slices/entitlementSlice';
import {expensesSlice} from '~redux/slices/expensesSlice';
import {lifecycleSlice, setDeviceLanguage} from '~redux/slices/lifecycleSlice';
import {recordsReducer} from '~redux/slices/recordsSlice';
import {remindersSlice} from '~redux/slices/remindersSlice';
import {settingsSlice} from '~redux/slices/settingsSlice';
import {snapshotsSlice} from '~redux/slices/snapshotsSlice';
import {storageSlice} from '~redux/slices/storageSlice';
import {
  PERSIST_KEY,
  PERSISTED_SLICES,
  persistState,
} from '~redux/thunks/storageThunks';
import {createRecordStorage} from '~services/storage/recordStorage';

const rootReducer = combineSlices(
  {records: recordsReducer},
  settingsSlice,
  entitlementSlice,
  lifecycleSlice,
  storageSlice,
  snapshotsSlice,
  expensesSlice,
  remindersSlice,
  cloudSlice,
);

/**
 * Returns the Redux store and starts reading the database. Thunks and listeners receive `services`,
 * `recordStorage` and two mutexes. `dataMutex` keeps snapshots, restores, syncs and file cleanup from
 * overlapping. `snapshotMutex` guards only the snapshot files, so listing them never waits for the network.
 */
export function createAppStore(services) {
  const recordStorage = createRecordStorage(services);
  const extra = {
    ...services,
    recordStorage,
    dataMutex: new Mutex(),
    snapshotMutex: new Mutex(),
  };

  const listenerMiddleware = createListenerMiddleware({extra});
  LISTENERS.forEach(listener => listenerMiddleware.startListening(listener));

  const persistConfig = {
    key: PERSIST_KEY,
    whitelist: PERSISTED_SLICES,
    storage: {
      getItem: recordStorage.loadState,
      setItem: () => store.dispatch(persistState()),
    },
    // By default, a read slower than 5 s is replaced with the initial state.
    timeout: 0,
    serialize: false,
    deserialize: false,
    stateReconciler: autoMergeLevel2,
  };

  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: extra},
        // Both debug checks visit every record on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware.middleware),
  });
  store.dispatch(setDeviceLanguage(services.device.getLanguage()));
  persistStore(store);
  return store;
}
