import {createSlice} from '@reduxjs/toolkit';
import {getToday} from '~domain/dates';

/** What the running app knows about the device. It is not persisted. */
export const lifecycleSlice = createSlice({
  name: 'lifecycle',
  initialState: () => ({
    today: getToday(),
    deviceLanguage: 'en',
    isForeground: false,
  }),
  reducers: {
    /** Dispatched once the first screen shows the stored data, and on each return to the app. */
    enterForeground: state => {
      state.isForeground = true;
    },
    enterBackground: state => {
      state.isForeground = false;
    },
    setToday: (state, {payload}) => {
      state.today = payload;
    },
    setDeviceLanguage: (state, {payload}) => {
      state.deviceLanguage = payload;
    },
  },
  selectors: {
    selectToday: state => state.today,
    selectDeviceLanguage: state => state.deviceLanguage,
    selectIsForeground: state => state.isForeground,
  },
});

export const {enterForeground, enterBackground, setToday, setDeviceLanguage} =
  lifecycleSlice.actions;
export const {selectToday, selectDeviceLanguage, selectIsForeground} =
  lifecycleSlice.selectors;
