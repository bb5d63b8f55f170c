import {useCallback, useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {useServices} from '~context/ServicesContext';
import {
  purchaseProduct,
  restorePurchases,
} from '~redux/thunks/entitlementThunks';

/** Loads the store's products. `products` is null while loading, and empty if the store is unreachable or sells none. */
export function useStoreProducts() {
  const {billing} = useServices();
  const [products, setProducts] = useState(null);

  const loadProducts = useCallback(async () => {
    setProducts(null);
    setProducts(await billing.getProducts().catch(() => []));
  }, [billing]);

  useEffect(() => {
    loadProducts();
  }, [loadProducts]);

  return {products, loadProducts};
}

/**
 * Runs one purchase or restore at a time. `activeRequest` is 'purchase', 'restore' or null.
 * `outcome` is the result of the last request's thunk, to which both functions also resolve.
 */
export function useBillingRequests() {
  const dispatch = useDispatch();
  const [activeRequest, setActiveRequest] = useState(null);
  const [outcome, setOutcome] = useState(null);
  // The second tap of a double tap can arrive before the render that disables the buttons.
  const isLocked = useRef(false);

  async function runRequest(requestName, thunk) {
    if (isLocked.current) {
      return null;
    }
    isLocked.current = true;
    setActiveRequest(requestName);
    setOutcome(null);
    const requestOutcome = await dispatch(thunk);
    isLocked.current = false;
    setActiveRequest(null);
    setOutcome(requestOutcome);
    return requestOutcome;
  }

  return {
    activeRequest,
    outcome,
    requestPurchase: productId =>
      runRequest('purchase', purchaseProduct(productId)),
    requestRestore: () => runRequest('restore', restorePurchases()),
  };
}
