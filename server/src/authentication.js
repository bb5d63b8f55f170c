const {ApiError} = require('./ApiError');

/** Returns the token in the Authorization header of `request`, or null. */
function readBearerToken(request) {
  const match = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '');
  return match ? match[1] : null;
}

/**
 * Returns a hook that sets `request.userId`. `verifiers` maps each provider name to a function
 * that resolves to the account identifier of a token, or to null if the token is not valid.
 */
function createAuthenticationHook(repository, verifiers) {
  const providers = Object.keys(verifiers);

  return async function authenticateRequest(request) {
    const provider = request.headers['x-cloud-provider'];
    if (!providers.includes(provider)) {
      throw new ApiError(
        'unauthorized',
        `X-Cloud-Provider must be ${providers.join(' or ')}.`,
      );
    }
    const token = readBearerToken(request);
    const subject = token && (await verifiers[provider](token));
    if (!subject) {
      throw new ApiError(
        'unauthorized',
        'Authorization must hold a valid bearer token.',
      );
    }
    request.userId = await repository.findOrCreateUser(provider, subject);
  };
}

module.exports = {createAuthenticationHook, readBearerToken};
