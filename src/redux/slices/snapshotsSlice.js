import {createSlice} from '@reduxjs/toolkit';

export const snapshotsSlice = createSlice({
  name: 'snapshots',
  initialState: {},
  reducers: {},
});
