import {createSlice} from '@reduxjs/toolkit';
import {updateSettings} from './settingsSlice';

/**
 * `progress` is null, `{fraction}`, or `{fraction, doneCount, totalCount}` while receipts are transferred.
 * `failure` is the reason that the last run failed: that of a CloudError, or 'diskFull'.
 */
const IDLE_OPERATION = {isRunning: false, progress: null, failure: null};

const INITIAL_OPERATIONS = {
  sync: IDLE_OPERATION,
  backup: IDLE_OPERATION,
  backupList: IDLE_OPERATION,
  backupDownload: IDLE_OPERATION,
  receiptDownload: IDLE_OPERATION,
  deletion: IDLE_OPERATION,
};

/** What the running app knows about the cloud. It is not persisted. `backups` is null until it is loaded. */
export const cloudSlice = createSlice({
  name: 'cloud',
  initialState: {
    isOnline: true,
    isSignInRequired: false,
    operations: INITIAL_OPERATIONS,
    backups: null,
    missingReceiptCount: 0,
    hasOversizedReceipt: false,
    receiptRevision: 0,
  },
  reducers: {
    setIsOnline: (state, {payload}) => {
      state.isOnline = payload;
    },
    // The last failure stays until the run ends, so that the badge does not blink on each retry.
    startOperation: (state, {payload: name}) => {
      state.operations[name].isRunning = true;
    },
    setOperationProgress: (state, {payload: {name, progress}}) => {
      state.operations[name].progress = progress;
    },
    finishOperation: (state, {payload: {name, failure}}) => {
      // A missing sign-in belongs to the account, so the success of any operation clears it.
      state.isSignInRequired = failure === 'signInRequired';
      if (state.isSignInRequired) {
        state.operations[name] = IDLE_OPERATION;
        state.backups = null;
      } else {
        state.operations[name] = {...IDLE_OPERATION, failure};
      }
    },
    setBackups: (state, {payload}) => {
      state.backups = payload;
    },
    clearBackups: state => {
      state.backups = [];
      state.operations.backup = IDLE_OPERATION;
      state.operations.backupList = IDLE_OPERATION;
    },
    setMissingReceiptCount: (state, {payload}) => {
      state.missingReceiptCount = payload;
    },
    reportReceiptArrival: state => {
      state.missingReceiptCount -= 1;
      state.receiptRevision += 1;
    },
    reportOversizedReceipt: state => {
      state.hasOversizedReceipt = true;
    },
  },
  extraReducers: builder => {
    builder.addCase(updateSettings, (state, {payload}) => {
      if (payload.autoSyncOn === false) {
        state.operations.sync.failure = null;
      }
    });
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectIsSignInRequired: state => state.isSignInRequired,
    selectOperations: state => state.operations,
    selectBackups: state => state.backups,
    selectMissingReceiptCount: state => state.missingReceiptCount,
    selectHasOversizedReceipt: state => state.hasOversizedReceipt,
    /** Returns a counter that increments each time a receipt file arrives. */
    selectReceiptRevision: state => state.receiptRevision,
  },
});

export const {
  setIsOnline,
  startOperation,
  setOperationProgress,
  finishOperation,
  setBackups,
  clearBackups,
  setMissingReceiptCount,
  reportReceiptArrival,
  reportOversizedReceipt,
} = cloudSlice.actions;
export const {
  selectIsOnline,
  selectIsSignInRequired,
  selectOperations,
  selectBackups,
  selectMissingReceiptCount,
  selectHasOversizedReceipt,
  selectReceiptRevision,
} = cloudSlice.selectors;
