const assert = require('node:assert/strict');
const {before, describe, test} = require('node:test');
const {decodeJwt, UnsecuredJWT} = require('jose');
const {createGoogleVerifier} = require('../src/verifiers/googleVerifier');
const {
  createGoogleSigner,
  GOOGLE_CLIENT_ID,
  startMockServer,
} = require('./support/providerMocks');

const INVALID_CLAIMS = {
  'another issuer': {iss: 'https://issuer.example'},
  'another audience': {aud: 'other-client-id'},
  'a past expiry': {exp: 1},
  'no expiry': {exp: undefined},
  'no subject': {sub: undefined},
};

describe('Google verifier', () => {
  let signer;

  before(async () => {
    signer = await createGoogleSigner({kid: 'current'});
  });

  async function setUpVerifier(
    context,
    response = {status: 200, body: signer.keySet},
    timeoutMs = 60000,
  ) {
    const google = await startMockServer(context, () => response);
    const verifyToken = createGoogleVerifier({
      keySetUrl: `${google.origin}/certs`,
      clientId: GOOGLE_CLIENT_ID,
      timeoutMs,
    });
    return {google, verifyToken};
  }

  async function assertUnavailable(verifyToken) {
    await assert.rejects(verifyToken(await signer.signToken()), {
      statusCode: 503,
    });
  }

  for (const iss of ['accounts.google.com', 'https://accounts.google.com']) {
    test(`returns the subject of a token from ${iss}`, async context => {
      const {verifyToken} = await setUpVerifier(context);
      const token = await signer.signToken({iss, sub: '1234'});

      assert.equal(await verifyToken(token), '1234');
    });
  }

  test('loads the key set once for several tokens', async context => {
    const {google, verifyToken} = await setUpVerifier(context);

    await verifyToken(await signer.signToken({sub: '1'}));
    await verifyToken(await signer.signToken({sub: '2'}));

    assert.equal(google.requestUrls.length, 1);
  });

  for (const [description, claims] of Object.entries(INVALID_CLAIMS)) {
    test(`refuses a token with ${description}`, async context => {
      const {verifyToken} = await setUpVerifier(context);

      assert.equal(await verifyToken(await signer.signToken(claims)), null);
    });
  }

  for (const kid of ['current', 'unknown']) {
    test(`refuses a token signed by another key with the id "${kid}"`, async context => {
      const {verifyToken} = await setUpVerifier(context);
      const otherSigner = await createGoogleSigner({kid});

      assert.equal(await verifyToken(await otherSigner.signToken()), null);
    });
  }

  test('refuses an algorithm other than RS256', async context => {
    const {keySet, signToken} = await createGoogleSigner({
      kid: 'current',
      alg: 'ES256',
    });
    const {verifyToken} = await setUpVerifier(context, {
      status: 200,
      body: keySet,
    });

    assert.equal(await verifyToken(await signToken()), null);
  });

  test('refuses an unsigned token', async context => {
    const {verifyToken} = await setUpVerifier(context);
    const claims = decodeJwt(await signer.signToken());

    assert.equal(await verifyToken(new UnsecuredJWT(claims).encode()), null);
  });

  test('reports 503 when the key set request fails', async context => {
    const {verifyToken} = await setUpVerifier(context, {status: 500});

    await assertUnavailable(verifyToken);
  });

  test('reports 503 when the key set is malformed', async context => {
    const {verifyToken} = await setUpVerifier(context, {status: 200, body: {}});

    await assertUnavailable(verifyToken);
  });

  test('reports 503 when the key set request times out', async context => {
    const {verifyToken} = await setUpVerifier(context, null, 50);

    await assertUnavailable(verifyToken);
  });

  test('reports 503 when the connection is reset', async context => {
    const {google, verifyToken} = await setUpVerifier(context);
    google.resetConnections();

    await assertUnavailable(verifyToken);
  });
});
