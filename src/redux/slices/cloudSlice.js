import {createSlice} from '@reduxjs/toolkit';

export const cloudSlice = createSlice({
  name: 'cloud',
  initialState: {receiptRevision: 0},
  reducers: {
    /** Dispatched when a receipt file has been downloaded. */
    incrementReceiptRevision: state => {
      state.receiptRevision += 1;
    },
  },
  selectors: {selectReceiptRevision: state => state.receiptRevision},
});

export const {incrementReceiptRevision} = cloudSlice.actions;
export const {selectReceiptRevision} = cloudSlice.selectors;
