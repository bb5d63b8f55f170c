import {createSlice} from '@reduxjs/toolkit';
import {REHYDRATE} from 'redux-persist';
import {StorageReadError} from '~services/storage/StorageReadError';

function getReadStatus(error) {
  if (!error) {
    return 'ready';
  }
  return error instanceof StorageReadError ? error.status : 'unreadable';
}

/** `status` is 'loading', 'ready', 'unreadable', 'missing' or 'newerVersion'. */
export const storageSlice = createSlice({
  name: 'storage',
  initialState: {status: 'loading', hasWriteError: false},
  reducers: {
    setHasWriteError: (state, {payload}) => {
      state.hasWriteError = payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(REHYDRATE, (state, action) => {
      state.status = getReadStatus(action.err);
    });
  },
  selectors: {
    selectStorageStatus: state => state.status,
    selectNeedsRecovery: state =>
      state.status === 'unreadable' || state.status === 'missing',
    selectHasWriteError: state => state.hasWriteError,
  },
});

export const {setHasWriteError} = storageSlice.actions;
export const {selectStorageStatus, selectNeedsRecovery, selectHasWriteError} =
  storageSlice.selectors;
