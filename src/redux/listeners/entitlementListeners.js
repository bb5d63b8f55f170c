import {enterForeground} from '~redux/slices/lifecycleSlice';
import {refreshEntitlement} from '~redux/thunks/entitlementThunks';

const foregroundListener = {
  actionCreator: enterForeground,
  effect: (action, {dispatch}) => dispatch(refreshEntitlement()),
};

/** Runs once, at launch, and subscribes to renewals, refunds and approved purchases for the life of the app. */
const storeEventListener = {
  actionCreator: enterForeground,
  effect: (action, {dispatch, extra, unsubscribe}) => {
    unsubscribe();
    extra.billing.subscribeToEntitlementChanges(() =>
      dispatch(refreshEntitlement()),
    );
  },
};

export const entitlementListeners = [foregroundListener, storeEventListener];
