const assert = require('node:assert/strict');
const {test} = require('node:test');
const {assertError, encodeJson, readResponse} = require('./support/apiClient');
const {buildRecord} = require('./support/recordBuilders');
const {describeContract} = require('./support/testServer');
const {waitUntil} = require('./support/waitUntil');

const USER_ROUTES = [
  ['POST', '/sync'],
  ['PUT', '/backups'],
  ['GET', '/backups'],
  ['GET', '/backups/a'],
  ['PUT', '/receipts/a'],
  ['GET', '/receipts'],
  ['GET', '/receipts/a'],
  ['DELETE', '/account'],
];

const EMPTY_ACCOUNT = {records: [], backups: [], receiptIds: []};

async function createClientWithData(server) {
  const client = server.createClient();
  await client.pushRecords([buildRecord({id: 'profile'})]);
  await client.uploadFile('/backups', client.loginName);
  await client.uploadFile('/receipts/a', client.loginName);
  return client;
}

async function readAccount(client) {
  return {
    records: await client.pullRecords(),
    backups: await client.getBody('/backups'),
    receiptIds: await client.getBody('/receipts'),
  };
}

describeContract('authentication', server => {
  for (const [method, path] of USER_ROUTES) {
    test(`refuses ${method} ${path} with an invalid token`, async () => {
      const client = server.createClient({token: 'invalid'});

      assertError(await client.sendRequest(method, path), 401, 'unauthorized');
    });
  }

  test('refuses a request without an Authorization header', async () => {
    const headers = {'x-cloud-provider': 'apple'};

    const response = await server.app.inject({url: '/backups', headers});

    assert.equal(response.statusCode, 401);
  });

  for (const provider of ['', 'other', 'constructor']) {
    test(`refuses the provider "${provider}"`, async () => {
      const response = await server.createClient({provider}).postSync();

      assertError(response, 401, 'unauthorized');
    });
  }

  test('answers the health check without a token', async () => {
    const response = await server.app.inject('/health');

    assert.deepEqual(response.json(), {status: 'ok'});
  });

  test('maps concurrent first requests of one login to one user', async () => {
    const client = server.createClient();

    const pages = await Promise.all(
      Array.from({length: 8}, () => client.syncPage()),
    );

    assert.equal(new Set(pages.map(page => page.userId)).size, 1);
  });
});

describeContract('user isolation', server => {
  test("lists none of another user's data", async () => {
    await createClientWithData(server);

    assert.deepEqual(await readAccount(server.createClient()), EMPTY_ACCOUNT);
  });

  test('treats one subject at two providers as two users', async () => {
    const {loginName} = await createClientWithData(server);

    const googleClient = server.createClient({loginName, provider: 'google'});

    assert.deepEqual(await readAccount(googleClient), EMPTY_ACCOUNT);
  });

  test("answers 404 for the id of another user's file", async () => {
    const {backups} = await readAccount(await createClientWithData(server));
    const client = server.createClient();

    for (const path of [`/backups/${backups[0].id}`, '/receipts/a']) {
      assertError(await client.sendRequest('GET', path), 404, 'not_found');
    }
  });

  test('stores one record id separately for each user', async () => {
    await createClientWithData(server);
    const client = server.createClient();
    const olderProfile = buildRecord({id: 'profile', updatedAt: 1});

    await client.pushRecords([olderProfile]);

    assert.deepEqual(await client.pullRecords(), [olderProfile]);
  });

  test('stores one receipt id separately for each user', async () => {
    const clients = [
      await createClientWithData(server),
      await createClientWithData(server),
    ];

    for (const client of clients) {
      assert.equal(
        String(await client.getBody('/receipts/a')),
        client.loginName,
      );
    }
  });
});

describeContract('account deletion', server => {
  test('erases the records, backups and receipts', async () => {
    const client = await createClientWithData(server);

    const {status} = await client.sendRequest('DELETE', '/account');

    assert.equal(status, 204);
    assert.deepEqual(await readAccount(client), EMPTY_ACCOUNT);
  });

  test('makes the previous userId a mismatch for the same login', async () => {
    const client = server.createClient();
    const {userId} = await client.syncPage();

    await client.sendRequest('DELETE', '/account');

    assertError(await client.postSync({userId}), 409, 'user_mismatch');
  });

  test("keeps another user's data", async () => {
    const otherClient = await createClientWithData(server);
    const expectedAccount = await readAccount(otherClient);

    await server.createClient().sendRequest('DELETE', '/account');

    assert.deepEqual(await readAccount(otherClient), expectedAccount);
  });

  test('refuses a sync that was authenticated before the deletion', async context => {
    const client = server.createClient();
    const {headers, body} = encodeJson({
      userId: null,
      cursor: 0,
      records: [buildRecord()],
    });
    const countSpy = context.mock.method(
      server.repository,
      'incrementRequestCount',
    );
    const request = client.openRequest('POST', '/sync', headers);
    request.flushHeaders();
    await waitUntil(() => countSpy.mock.callCount() === 1);

    await client.sendRequest('DELETE', '/account');

    assertError(await readResponse(request.end(body)), 401, 'unauthorized');
  });
});
