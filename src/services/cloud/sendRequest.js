import axios from 'axios';
import {CloudError} from './CloudError';

const TIMEOUT_MS = 20000;

const SIGNED_OUT_ERROR_CODES = ['no_account', 'sign_in_required'];

const REASONS_BY_STATUS = {
  401: 'signInRequired',
  403: 'signInRequired',
  409: 'accountChanged',
  413: 'tooLarge',
};

async function getAuthorizationHeaders(cloudAccount, tokenOptions) {
  try {
    const {provider, token} = await cloudAccount.getToken(tokenOptions);
    return {Authorization: `Bearer ${token}`, 'X-Cloud-Provider': provider};
  } catch (error) {
    throw new CloudError(
      SIGNED_OUT_ERROR_CODES.includes(error.code) ? 'signInRequired' : 'failed',
      `getToken failed with code "${error.code}"`,
    );
  }
}

/**
 * Resolves to the response, whatever its status. A request with `onTransferProgress` is a file transfer:
 * it times out only after TIMEOUT_MS without progress, so a large file can finish on a slow connection.
 */
async function sendWithTimeout({onTransferProgress, ...request}) {
  const controller = new AbortController();
  const startTimer = () => setTimeout(() => controller.abort(), TIMEOUT_MS);
  let timer = startTimer();

  function handleProgress({progress = 0}) {
    // axios throttles progress events, so one can follow the end of the request.
    if (timer !== null) {
      clearTimeout(timer);
      timer = startTimer();
      onTransferProgress(progress);
    }
  }

  try {
    return await axios.request({
      ...request,
      ...(onTransferProgress && {
        [request.data ? 'onUploadProgress' : 'onDownloadProgress']:
          handleProgress,
      }),
      signal: controller.signal,
      validateStatus: null,
    });
  } catch (error) {
    // An axios error holds the request's headers, and with them the token, so it is not passed on.
    throw new CloudError(
      controller.signal.aborted ? 'timeout' : 'failed',
      `${request.method} ${request.url} failed: ${error.message}`,
    );
  } finally {
    clearTimeout(timer);
    timer = null;
  }
}

/**
 * Sends the axios `request` with a new token, and once more with a refreshed one after a 401.
 * Resolves to the response body, or rejects with a CloudError.
 */
export async function sendRequest({cloudAccount, isInteractive}, request) {
  async function sendWithToken({forceRefresh}) {
    const headers = await getAuthorizationHeaders(cloudAccount, {
      forceRefresh,
      isInteractive,
    });
    return sendWithTimeout({...request, headers});
  }

  let response = await sendWithToken({forceRefresh: false});
  if (response.status === 401) {
    response = await sendWithToken({forceRefresh: true});
  }
  const {status, data} = response;
  if (status >= 200 && status < 300) {
    return data;
  }
  throw new CloudError(
    data?.code === 'storage_full'
      ? 'storageFull'
      : REASONS_BY_STATUS[status] ?? 'failed',
    `${request.method} ${request.url} returned status ${status}`,
  );
}
