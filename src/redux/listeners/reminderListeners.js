export const reminderListeners = [];
