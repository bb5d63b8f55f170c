import {createSlice} from '@reduxjs/toolkit';

/** The result of the last exchange with the system's notification service. It is not persisted. */
export const remindersSlice = createSlice({
  name: 'reminders',
  initialState: {
    isPermissionDenied: false,
    hasScheduleError: false,
    scheduledReminders: [],
  },
  reducers: {
    setIsPermissionDenied: (state, {payload}) => {
      state.isPermissionDenied = payload;
    },
    finishScheduling: (state, {payload}) => {
      state.scheduledReminders = payload;
      state.hasScheduleError = false;
    },
    failScheduling: state => {
      state.hasScheduleError = true;
    },
  },
  selectors: {
    selectIsPermissionDenied: state => state.isPermissionDenied,
    selectHasScheduleError: state => state.hasScheduleError,
    selectScheduledReminders: state => state.scheduledReminders,
  },
});

export const {setIsPermissionDenied, finishScheduling, failScheduling} =
  remindersSlice.actions;
export const {
  selectIsPermissionDenied,
  selectHasScheduleError,
  selectScheduledReminders,
} = remindersSlice.selectors;
