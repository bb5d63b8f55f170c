import {selectIsPro, setEntitlement} from '~redux/slices/entitlementSlice';

function cacheEntitlement(entitlement) {
  return setEntitlement({...entitlement, checkedAt: Date.now()});
}

/** Caches the store's entitlement. If the store is unreachable, the cached one stays. */
export function refreshEntitlement() {
  return async (dispatch, getState, {billing}) => {
    const entitlement = await billing.getEntitlement().catch(() => null);
    if (entitlement) {
      dispatch(cacheEntitlement(entitlement));
    }
  };
}

/**
 * Resolves to the outcome: 'succeeded', 'cancelled', 'pending', 'failed', 'unreachable', or
 * 'unconfirmed' if the store took the purchase but does not report the entitlement yet.
 */
export function purchaseProduct(productId) {
  return async (dispatch, getState, {billing}) => {
    try {
      const {status} = await billing.purchase(productId);
      if (status !== 'purchased') {
        return status;
      }
    } catch (error) {
      return error.code === 'store_unavailable' ? 'unreachable' : 'failed';
    }
    await dispatch(refreshEntitlement());
    return selectIsPro(getState()) ? 'succeeded' : 'unconfirmed';
  };
}

/** Resolves to the outcome: 'succeeded', 'cancelled', 'nothingToRestore' or 'unreachable'. */
export function restorePurchases() {
  return async (dispatch, getState, {billing}) => {
    try {
      const entitlement = await billing.restore();
      dispatch(cacheEntitlement(entitlement));
      return entitlement.isPro ? 'succeeded' : 'nothingToRestore';
    } catch (error) {
      return error.code === 'restore_cancelled' ? 'cancelled' : 'unreachable';
    }
  };
}
