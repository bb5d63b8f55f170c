const assert = require('node:assert/strict');
const {describe, test} = require('node:test');
const {assertError, encodeJson} = require('./support/apiClient');
const {buildRecords} = require('./support/recordBuilders');
const {setUpServer} = require('./support/testServer');
const {waitUntil} = require('./support/waitUntil');

describe('fake server', () => {
  const server = setUpServer('memory');

  function createClientWithBehavior(behavior) {
    const client = server.createClient();
    server.setBehavior(client.loginName, behavior);
    return client;
  }

  function putBehavior(client, behavior) {
    const path = `/dev/behaviors/${client.loginName}`;
    return client.sendRequest('PUT', path, encodeJson(behavior));
  }

  function sendPreflight(origin) {
    return server.app.inject({
      method: 'OPTIONS',
      url: '/account',
      headers: {origin, 'access-control-request-method': 'DELETE'},
    });
  }

  test('answers 401 in unauthorized mode', async () => {
    const client = createClientWithBehavior({mode: 'unauthorized'});

    assertError(await client.postSync(), 401, 'unauthorized');
  });

  test('answers 500 and writes nothing in fail mode', async () => {
    const client = createClientWithBehavior({mode: 'fail'});

    const response = await client.postSync({records: buildRecords(1)});
    await putBehavior(client, {mode: 'normal'});

    assertError(response, 500, 'internal_error');
    assert.deepEqual(await client.pullRecords(), []);
  });

  test('runs a request when its timer of delayMs fires in delay mode', async context => {
    const delayMs = 543210;
    const client = createClientWithBehavior({mode: 'delay', delayMs});
    const timerSpy = context.mock.method(global, 'setTimeout');
    const listSpy = context.mock.method(server.repository, 'listFiles');

    const pendingBody = client.getBody('/backups');
    const timerCall = await waitUntil(() =>
      timerSpy.mock.calls.find(call => call.arguments[1] === delayMs),
    );
    assert.equal(listSpy.mock.callCount(), 0);

    const [fireTimer] = timerCall.arguments;
    fireTimer();
    assert.deepEqual(await pendingBody, []);
  });

  test('applies a behavior to no other login', async () => {
    createClientWithBehavior({mode: 'fail'});

    assert.equal((await server.createClient().postSync()).status, 200);
  });

  test('sets a behavior through the control route', async () => {
    const client = server.createClient();

    await putBehavior(client, {mode: 'fail'});

    assert.equal((await client.postSync()).status, 500);
  });

  test('reports the behavior of a login through the control route', async () => {
    const client = createClientWithBehavior({mode: 'fail'});

    const behavior = await client.getBody(`/dev/behaviors/${client.loginName}`);

    assert.equal(behavior.mode, 'fail');
  });

  test('refuses an unknown mode', async () => {
    const response = await putBehavior(server.createClient(), {mode: 'slow'});

    assertError(response, 400, 'invalid_request');
  });

  for (const origin of ['http://localhost:8081', 'http://127.0.0.1:8091']) {
    test(`allows cross-origin requests from ${origin}`, async () => {
      const {headers} = await sendPreflight(origin);

      assert.equal(headers['access-control-allow-origin'], origin);
      assert.match(headers['access-control-allow-methods'], /DELETE/);
    });
  }

  test('allows no cross-origin request from outside loopback', async () => {
    const {headers} = await sendPreflight('http://localhost.example');

    assert.equal(headers['access-control-allow-origin'], undefined);
  });

  test('lets a loopback origin read a 401', async () => {
    const origin = 'http://localhost:8081';

    const response = await server.app.inject({
      url: '/backups',
      headers: {origin},
    });

    assert.equal(response.statusCode, 401);
    assert.equal(response.headers['access-control-allow-origin'], origin);
  });
});
