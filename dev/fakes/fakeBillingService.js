import {add} from 'date-fns/add';
import {DEV_CONFIG} from '~dev/devConfig';
import {createObservableState} from './observableState';

export const PLANS = ['free', 'trial', 'pro', 'gracePeriod', 'lapsed'];
export const STORES = ['appStore', 'googlePlay'];
export const CONNECTIONS = ['online', 'stalled', 'unreachable'];
export const PURCHASE_RESULTS = ['purchased', 'pending', 'cancelled', 'failed'];

const PRODUCTS = [
  {
    productId: DEV_CONFIG.monthlyProductId,
    period: 'month',
    displayPrice: '¥480',
    priceMicros: 480000000,
  },
  {
    productId: DEV_CONFIG.yearlyProductId,
    period: 'year',
    displayPrice: '¥4,800',
    priceMicros: 4800000000,
  },
];

const TRIAL = {count: 1, unit: 'week'};

const NO_ENTITLEMENT = {
  isPro: false,
  productId: null,
  expiresAt: null,
  inTrial: false,
  willRenew: false,
};

function createBillingError(code) {
  return Object.assign(new Error(`Simulated billing error ${code}`), {code});
}

function getTimeToExpiry({plan, productId}) {
  if (plan === 'trial') {
    return {weeks: TRIAL.count};
  }
  if (plan === 'pro') {
    return productId === DEV_CONFIG.yearlyProductId ? {years: 1} : {months: 1};
  }
  return {days: -3};
}

function buildEntitlement({plan, productId, willRenew, store}) {
  const isPro = plan !== 'free' && plan !== 'lapsed';
  const isAppStore = store === 'appStore';
  if (plan === 'free' || (!isPro && !isAppStore)) {
    return NO_ENTITLEMENT;
  }
  return {
    isPro,
    productId,
    expiresAt: isAppStore
      ? add(Date.now(), getTimeToExpiry({plan, productId})).getTime()
      : null,
    inTrial: isAppStore && plan === 'trial',
    willRenew: isPro && willRenew,
  };
}

/**
 * A store account. Changing `plan` emits the store's event. Only plan 'free' is eligible for the trial.
 * A 'stalled' connection holds each call until `connection` changes. With `hasUnsyncedPurchase`,
 * the account has a subscription that only `restore` finds.
 */
export function createFakeBillingService() {
  const state = createObservableState({
    plan: 'free',
    productId: DEV_CONFIG.yearlyProductId,
    willRenew: true,
    store: 'appStore',
    connection: 'online',
    purchaseResult: 'purchased',
    pendingProductId: null,
    hasUnsyncedPurchase: false,
  });

  function waitForConnectionChange() {
    return new Promise(resolve => {
      const unsubscribe = state.subscribeToKey('connection', () => {
        unsubscribe();
        resolve();
      });
    });
  }

  async function connectToStore() {
    if (state.getValue().connection === 'stalled') {
      await waitForConnectionChange();
    }
    if (state.getValue().connection === 'unreachable') {
      throw createBillingError('store_unavailable');
    }
  }

  function isEligibleForTrial() {
    return state.getValue().plan === 'free';
  }

  function startSubscription(productId) {
    state.update({
      plan: isEligibleForTrial() ? 'trial' : 'pro',
      productId,
      willRenew: true,
      pendingProductId: null,
    });
  }

  async function getProducts() {
    await connectToStore();
    const trial = isEligibleForTrial() ? TRIAL : null;
    return PRODUCTS.map(product => ({...product, trial}));
  }

  async function purchase(productId) {
    await connectToStore();
    const status = state.getValue().purchaseResult;
    const isSold = PRODUCTS.some(product => product.productId === productId);
    if (status === 'failed' || !isSold) {
      throw createBillingError('purchase_failed');
    }
    if (status === 'purchased') {
      startSubscription(productId);
    } else if (status === 'pending') {
      state.update({pendingProductId: productId});
    }
    return {status};
  }

  async function restore() {
    await connectToStore();
    if (state.getValue().hasUnsyncedPurchase) {
      state.update({plan: 'pro', hasUnsyncedPurchase: false});
    }
    return buildEntitlement(state.getValue());
  }

  async function getEntitlement() {
    await connectToStore();
    return buildEntitlement(state.getValue());
  }

  return {
    state,
    managementUrl: 'https://store.example/subscriptions',
    getProducts,
    purchase,
    restore,
    getEntitlement,
    subscribeToEntitlementChanges: listener =>
      state.subscribeToKey('plan', () => listener()),
    approvePendingPurchase: () =>
      startSubscription(state.getValue().pendingProductId),
  };
}
