import {inspect} from 'node:util';
import {createFakeServices} from '~dev/fakes/createFakeServices';
import {
  connectFakeServer,
  installFakeClock,
} from '~test/cloud/connectFakeServer';
import {createCloudApi} from './cloudApi';

let server;
let services;
let api;
let getToken;

beforeEach(() => {
  installFakeClock();
  server = connectFakeServer();
  services = createFakeServices();
  getToken = jest.spyOn(services.cloudAccount, 'getToken');
  api = createCloudApi(services, {isInteractive: false});
});

function respondWith(status, data) {
  server.interceptRequest = async () => ({status, data});
}

/** Starts a request that the server never answers, and returns a mock that receives its rejection. */
function startUnansweredRequest(sendRequest) {
  server.interceptRequest = () => new Promise(() => {});
  const onRejected = jest.fn();
  sendRequest().catch(onRejected);
  return onRejected;
}

test('sends the token and its provider', async () => {
  await api.listBackups();

  expect(server.requests[0].headers).toMatchObject({
    Authorization: 'Bearer test-login:sora',
    'X-Cloud-Provider': 'apple',
  });
});

test('fetches a token for each request', async () => {
  await api.listBackups();
  await api.listBackups();

  expect(getToken).toHaveBeenCalledTimes(2);
});

test('succeeds when a refreshed token is accepted after a 401', async () => {
  getToken.mockResolvedValueOnce({provider: 'apple', token: 'expired'});

  await expect(api.listBackups()).resolves.toEqual([]);
  expect(getToken.mock.calls).toEqual([
    [{forceRefresh: false, isInteractive: false}],
    [{forceRefresh: true, isInteractive: false}],
  ]);
});

test('requires a sign-in after the second 401', async () => {
  server.setBehavior('sora', {mode: 'unauthorized'});

  await expect(api.listBackups()).rejects.toMatchObject({
    reason: 'signInRequired',
  });
  expect(server.requests).toHaveLength(2);
});

test.each([
  ['no_account', 'signInRequired'],
  ['sign_in_required', 'signInRequired'],
  ['unavailable', 'failed'],
])('account status %s fails as %s with no request', async (status, reason) => {
  services.cloudAccount.state.update({status});

  await expect(api.listBackups()).rejects.toMatchObject({reason});
  expect(server.requests).toEqual([]);
});

test.each([
  [403, 'forbidden', 'signInRequired'],
  [409, 'user_mismatch', 'accountChanged'],
  [413, 'payload_too_large', 'tooLarge'],
  [413, 'storage_full', 'storageFull'],
  [429, 'rate_limited', 'failed'],
  [503, 'unavailable', 'failed'],
])('status %i with code %s fails as %s', async (status, code, reason) => {
  respondWith(status, {code});

  await expect(api.listBackups()).rejects.toMatchObject({reason});
});

test('rejects a 200 that is not the expected JSON, as from a captive portal', async () => {
  respondWith(200, '<html>Log in to Wi-Fi</html>');

  await expect(api.listBackups()).rejects.toThrow('expected array');
});

test('keeps the token out of a network error', async () => {
  server.interceptRequest = async config => {
    throw Object.assign(new Error('Network Error'), {config});
  };

  const error = await api.listBackups().catch(rejection => rejection);

  expect(inspect(error, {depth: null})).not.toContain('test-login');
});

test('times out after 20 seconds', async () => {
  const onRejected = startUnansweredRequest(api.listBackups);

  await jest.advanceTimersByTimeAsync(19999);
  expect(onRejected).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onRejected.mock.lastCall).toMatchObject([{reason: 'timeout'}]);
});

test('a file transfer times out 20 seconds after its last progress', async () => {
  const onRejected = startUnansweredRequest(() =>
    api.downloadBackup('backup-1', '/unused'),
  );
  await jest.advanceTimersByTimeAsync(15000);
  server.requests[0].onDownloadProgress({progress: 0.5});

  await jest.advanceTimersByTimeAsync(19999);
  expect(onRejected).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(onRejected.mock.lastCall).toMatchObject([{reason: 'timeout'}]);
});
