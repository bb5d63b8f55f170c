export const snapshotListeners = [];
