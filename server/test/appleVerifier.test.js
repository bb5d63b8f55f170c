const assert = require('node:assert/strict');
const {describe, test} = require('node:test');
const {createAppleVerifier} = require('../src/verifiers/appleVerifier');
const {startMockServer} = require('./support/providerMocks');

const CALLER = {userRecordName: '_caller'};

async function setUpVerifier(context, response, timeoutMs = 60000) {
  const cloudKit = await startMockServer(context, () => response);
  const verifyToken = createAppleVerifier({
    origin: cloudKit.origin,
    containerId: 'iCloud.app.shimebi',
    environment: 'production',
    apiToken: 'api-token',
    timeoutMs,
  });
  return {cloudKit, verifyToken};
}

describe('Apple verifier', () => {
  for (const body of [CALLER, {users: [CALLER]}]) {
    test(`reads the identity from ${JSON.stringify(body)}`, async context => {
      const {verifyToken} = await setUpVerifier(context, {status: 200, body});

      assert.equal(await verifyToken('token'), '_caller');
    });
  }

  test('sends the token percent-encoded to users/caller', async context => {
    const {cloudKit, verifyToken} = await setUpVerifier(context, {
      status: 200,
      body: CALLER,
    });

    await verifyToken('a+b/c=&d#e');

    assert.deepEqual(cloudKit.requestUrls.map(String), [
      `${cloudKit.origin}/database/1/iCloud.app.shimebi/production/public/users/caller?ckAPIToken=api-token&ckWebAuthToken=a%2Bb%2Fc%3D%26d%23e`,
    ]);
  });

  for (const status of [401, 421]) {
    test(`treats status ${status} as an invalid token`, async context => {
      const {verifyToken} = await setUpVerifier(context, {
        status,
        body: CALLER,
      });

      assert.equal(await verifyToken('token'), null);
    });
  }

  const failures = {
    'status 429': {status: 429, body: CALLER},
    'status 500': {status: 500, body: CALLER},
    'status 503': {status: 503, body: CALLER},
    'a body without an identity': {status: 200, body: {}},
    'a body that is not JSON': {status: 200},
  };
  for (const [description, response] of Object.entries(failures)) {
    test(`reports 503 for ${description}`, async context => {
      const {verifyToken} = await setUpVerifier(context, response);

      await assert.rejects(verifyToken('token'), {statusCode: 503});
    });
  }

  test('reports 503 when CloudKit does not answer', async context => {
    const {verifyToken} = await setUpVerifier(context, null, 50);

    await assert.rejects(verifyToken('token'), {statusCode: 503});
  });

  test('reports 503 when the connection is reset', async context => {
    const {cloudKit, verifyToken} = await setUpVerifier(context, null);
    cloudKit.resetConnections();

    await assert.rejects(verifyToken('token'), {statusCode: 503});
  });
});
