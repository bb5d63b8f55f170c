import {act} from '@testing-library/react-native';

/** Applies `patch` to the billing fake's state and waits until the rendered app has reacted. */
export function updateBilling({billing}, patch) {
  return act(async () => billing.state.update(patch));
}
