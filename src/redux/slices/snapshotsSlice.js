import {createSlice} from '@reduxjs/toolkit';

/**
 * What is known of the snapshot files. It is not persisted. `summaries` is null until they are listed,
 * and `writeErrorCode` is the SnapshotError code of the latest snapshot if that one failed.
 */
export const snapshotsSlice = createSlice({
  name: 'snapshots',
  initialState: {summaries: null, hasListError: false, writeErrorCode: null},
  reducers: {
    setSnapshotSummaries: (state, {payload}) => {
      state.summaries = payload;
      state.hasListError = false;
    },
    reportSnapshotListError: state => {
      state.hasListError = true;
    },
    setSnapshotWriteError: (state, {payload}) => {
      state.writeErrorCode = payload;
    },
  },
  selectors: {selectSnapshots: state => state},
});

export const {
  setSnapshotSummaries,
  reportSnapshotListError,
  setSnapshotWriteError,
} = snapshotsSlice.actions;
export const {selectSnapshots} = snapshotsSlice.selectors;
