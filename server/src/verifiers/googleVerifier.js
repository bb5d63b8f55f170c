const {createRemoteJWKSet, errors, jwtVerify} = require('jose');
const {ApiError} = require('../ApiError');

const ISSUERS = ['accounts.google.com', 'https://accounts.google.com'];

/** Returns a verifier of Google ID tokens that are issued for `clientId` and signed by a key at `keySetUrl`. */
function createGoogleVerifier({keySetUrl, clientId, timeoutMs}) {
  const findRemoteKey = createRemoteJWKSet(new URL(keySetUrl), {
    timeoutDuration: timeoutMs,
  });

  /** Separates a key that the set lacks, which is the token's fault, from a set that did not load. */
  async function findSigningKey(header) {
    try {
      return await findRemoteKey(header);
    } catch (error) {
      if (
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys
      ) {
        throw error;
      }
      throw new ApiError(
        'unavailable',
        `Google's key set did not load: ${error.message}.`,
      );
    }
  }

  return async function verifyGoogleToken(token) {
    try {
      const {payload} = await jwtVerify(token, findSigningKey, {
        algorithms: ['RS256'],
        issuer: ISSUERS,
        audience: clientId,
        requiredClaims: ['sub', 'exp'],
      });
      return payload.sub;
    } catch (error) {
      if (error instanceof errors.JOSEError) {
        return null;
      }
      throw error;
    }
  };
}

module.exports = {createGoogleVerifier};
