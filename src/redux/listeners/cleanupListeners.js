export const cleanupListeners = [];
