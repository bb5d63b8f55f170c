import {DEV_CONFIG} from '~dev/devConfig';
import {createObservableState} from './observableState';

export function createFakeBillingService() {
  const state = createObservableState({plan: 'free'});

  async function getEntitlement() {
    const isPro = state.getValue().plan === 'pro';
    return {
      isPro,
      productId: isPro ? DEV_CONFIG.yearlyProductId : null,
      expiresAt: null,
      inTrial: false,
      willRenew: isPro,
    };
  }

  return {state, getEntitlement};
}
