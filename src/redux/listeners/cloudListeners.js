export const cloudListeners = [];
