export const entitlementListeners = [];
