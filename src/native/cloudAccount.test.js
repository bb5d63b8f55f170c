import {NativeModules} from 'react-native';
import {createCloudAccount} from './cloudAccount';

test('passes the build settings and the request options to the native module', async () => {
  const credentials = {provider: 'google', token: 'id-token'};
  const getToken = jest.fn().mockResolvedValue(credentials);
  NativeModules.ShimebiCloudAccount = {getToken};
  const cloudAccount = createCloudAccount({
    apiUrl: 'https://api.example',
    cloudKitApiToken: 'api-token',
    googleWebClientId: 'client-id',
  });

  const result = await cloudAccount.getToken({
    forceRefresh: true,
    isInteractive: false,
  });

  expect(result).toBe(credentials);
  expect(getToken).toHaveBeenCalledWith({
    cloudKitApiToken: 'api-token',
    googleWebClientId: 'client-id',
    forceRefresh: true,
    isInteractive: false,
  });
});
