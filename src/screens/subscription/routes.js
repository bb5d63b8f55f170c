import {PaywallScreen} from './PaywallScreen';
import {SubscriptionScreen} from './SubscriptionScreen';

export const subscriptionRoutes = {
  stackScreens: {Subscription: SubscriptionScreen},
  fullScreens: {Paywall: PaywallScreen},
};
