import {createSlice} from '@reduxjs/toolkit';

/** The store's last answer about the subscription. It is persisted, so Pro works offline. */
export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: {
    isPro: false,
    productId: null,
    expiresAt: null,
    inTrial: false,
    willRenew: false,
    checkedAt: null,
  },
  reducers: {
    // Google Play does not report an ended subscription. Keeping `productId` distinguishes a lapse from the free plan.
    setEntitlement: (state, {payload}) => ({
      ...payload,
      productId: payload.productId ?? state.productId,
    }),
  },
  selectors: {
    selectEntitlement: state => state,
    selectIsPro: state => state.isPro,
  },
});

export const {setEntitlement} = entitlementSlice.actions;
export const {selectEntitlement, selectIsPro} = entitlementSlice.selectors;
