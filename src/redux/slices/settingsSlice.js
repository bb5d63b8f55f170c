import {createSlice} from '@reduxjs/toolkit';

/** Device preferences. They are persisted, and no sync or restore changes them. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    language: 'system',
    appearance: 'system',
    remindersOn: false,
    invoiceReminderOn: true,
    paymentReminderOn: true,
    overdueReminderOn: true,
    reminderTime: '09:00',
    autoSyncOn: false,
    lastSyncAt: null,
    lastBackupAt: null,
    lastDailySnapshotDate: null,
  },
  reducers: {
    updateSettings: (state, {payload}) => ({...state, ...payload}),
  },
  selectors: {selectSettings: state => state},
});

export const {updateSettings} = settingsSlice.actions;
export const {selectSettings} = settingsSlice.selectors;
