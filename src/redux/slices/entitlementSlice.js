import {createSlice} from '@reduxjs/toolkit';

/** The store's last answer about the subscription. It is persisted, so Pro works offline. */
export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: {
    isPro: false,
    productId: null,
    expiresAt: null,
    inTrial: false,
    checkedAt: null,
  },
  reducers: {
    setEntitlement: (state, {payload}) => payload,
  },
  selectors: {selectIsPro: state => state.isPro},
});

export const {setEntitlement} = entitlementSlice.actions;
export const {selectIsPro} = entitlementSlice.selectors;
