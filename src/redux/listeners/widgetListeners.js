export const widgetListeners = [];
