import {createSlice} from '@reduxjs/toolkit';

export const cloudSlice = createSlice({
  name: 'cloud',
  initialState: {},
  reducers: {},
});
