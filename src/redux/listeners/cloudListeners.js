import {
  selectIsAutoSyncActive,
  selectIsCloudActive,
  selectOperation,
  selectSyncFailure,
} from '~redux/selectors/cloudSelectors';
import {setIsOnline} from '~redux/slices/cloudSlice';
import {enterForeground} from '~redux/slices/lifecycleSlice';
import {updateSettings} from '~redux/slices/settingsSlice';
import {downloadMissingReceipts} from '~redux/thunks/cloudReceiptThunks';
import {runSync} from '~redux/thunks/syncThunks';

const AUTO_SYNC_INTERVAL_MS = 5 * 60 * 1000;

const selectIsSyncing = state => selectOperation(state, 'sync').isRunning;

const connectionListener = {
  actionCreator: enterForeground,
  effect: (action, {dispatch, extra: {network}, unsubscribe}) => {
    unsubscribe();
    network.subscribeToConnection(isOnline => dispatch(setIsOnline(isOnline)));
  },
};

/** Syncs when auto-sync becomes active, as on foreground or on reconnection, and at each interval while it stays active. */
const autoSyncListener = {
  predicate: (action, state, previousState) =>
    selectIsAutoSyncActive(state) !== selectIsAutoSyncActive(previousState),
  effect: async (
    action,
    {cancelActiveListeners, condition, delay, dispatch, getState},
  ) => {
    cancelActiveListeners();
    // A run that the system suspended in the background is about to fail, so a new one follows it.
    if (selectIsSyncing(getState())) {
      await condition((nextAction, state) => !selectIsSyncing(state));
    }
    if (!selectIsAutoSyncActive(getState())) {
      return;
    }
    await dispatch(runSync({isInteractive: updateSettings.match(action)}));
    while (selectIsAutoSyncActive(getState())) {
      await delay(AUTO_SYNC_INTERVAL_MS);
      if (selectSyncFailure(getState()) !== 'accountChanged') {
        await dispatch(runSync({isInteractive: false}));
      }
    }
  },
};

/** Resumes a download of receipts that the user interrupted by leaving the app or losing the connection. */
const receiptRetryListener = {
  predicate: (action, state, previousState) =>
    selectOperation(state, 'receiptDownload').failure !== null &&
    selectIsCloudActive(state) &&
    !selectIsCloudActive(previousState),
  effect: (action, {dispatch}) =>
    dispatch(downloadMissingReceipts({isInteractive: false})),
};

export const cloudListeners = [
  connectionListener,
  autoSyncListener,
  receiptRetryListener,
];
