const {ApiError} = require('../ApiError');

// CloudKit answers 421 AUTHENTICATION_REQUIRED for an expired or used token.
const REFUSAL_STATUSES = [401, 421];

/** Resolves to `{status, body}`; `body` is null unless the status is 2xx. `url` holds two tokens, so no error quotes it. */
async function fetchCaller(url, timeoutMs) {
  try {
    const response = await fetch(url, {
      redirect: 'manual',
      signal: AbortSignal.timeout(timeoutMs),
    });
    const text = await response.text();
    return {
      status: response.status,
      body: response.ok ? JSON.parse(text) : null,
    };
  } catch (error) {
    throw new ApiError(
      'unavailable',
      `The CloudKit request failed with ${error.cause?.code ?? error.name}.`,
    );
  }
}

/** Returns a verifier that asks CloudKit Web Services at `origin` whose web auth token it has. */
function createAppleVerifier({
  origin,
  containerId,
  environment,
  apiToken,
  timeoutMs,
}) {
  const callerUrl = `${origin}/database/1/${containerId}/${environment}/public/users/caller`;

  return async function verifyAppleToken(token) {
    const query = new URLSearchParams({
      ckAPIToken: apiToken,
      ckWebAuthToken: token,
    });
    const {status, body} = await fetchCaller(
      `${callerUrl}?${query}`,
      timeoutMs,
    );
    if (REFUSAL_STATUSES.includes(status)) {
      return null;
    }
    // Published CloudKit clients disagree on whether the identity is the body or its first `users` item.
    const identity = body?.users?.[0] ?? body;
    if (typeof identity?.userRecordName !== 'string') {
      throw new ApiError(
        'unavailable',
        `CloudKit returned status ${status} and no userRecordName.`,
      );
    }
    return identity.userRecordName;
  };
}

module.exports = {createAppleVerifier};
