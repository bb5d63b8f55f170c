import {NativeModules} from 'react-native';

/** Returns the cloud account service, on the ShimebiCloudAccount native module. */
export function createCloudAccount({cloudKitApiToken, googleWebClientId}) {
  return {
    /**
     * Resolves to `{provider, token}` for one request; `provider` is 'apple' or 'google'.
     * `forceRefresh` discards a cached token. `isInteractive` is true when a tap caused the request.
     *
     * Rejects with `error.code` 'no_account', 'unavailable', or 'sign_in_required' (Android: the user
     * dismissed the system sheet, and only an interactive request shows it again).
     */
    getToken: ({forceRefresh, isInteractive}) =>
      NativeModules.ShimebiCloudAccount.getToken({
        cloudKitApiToken,
        googleWebClientId,
        forceRefresh,
        isInteractive,
      }),
  };
}
