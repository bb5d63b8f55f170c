import {createObservableState} from './observableState';

export const ACCOUNT_STATUSES = [
  'signed_in',
  'no_account',
  'sign_in_required',
  'unavailable',
];

/** Stands in for the platform's cloud account with a test login, which only the fake server accepts. */
export function createFakeCloudAccount() {
  const state = createObservableState({status: 'signed_in', login: 'sora'});

  async function getToken({isInteractive}) {
    // The user accepts the system sheet that an interactive request shows on Android.
    if (isInteractive && state.getValue().status === 'sign_in_required') {
      state.update({status: 'signed_in'});
    }
    const {status, login} = state.getValue();
    if (status !== 'signed_in') {
      const message = `No token is available: the account status is "${status}"`;
      throw Object.assign(new Error(message), {code: status});
    }
    return {provider: 'apple', token: `test-login:${login}`};
  }

  return {state, getToken};
}
