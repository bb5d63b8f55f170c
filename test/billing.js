import {act, screen} from '@testing-library/react-native';
import {HomeScreen} from '~screens/home/HomeScreen';
import {renderApp} from './renderApp';

/** Applies `patch` to the billing fake's state and waits until the rendered app has reacted. */
export function updateBilling({billing}, patch) {
  return act(async () => billing.state.update(patch));
}

/** Renders the app on `plan`, applies `billingState`, opens the Paywall over Home, and resolves to the services. */
export async function openPaywall({
  plan,
  billingState,
  reason = 'upgrade',
  nextRoute,
} = {}) {
  const services = await renderApp({plan});
  await updateBilling(services, billingState);
  const {navigation} = screen.UNSAFE_getByType(HomeScreen).props;
  await act(async () => navigation.navigate('Paywall', {reason, nextRoute}));
  return services;
}
