const assert = require('node:assert/strict');
const {after, before, describe, test} = require('node:test');
const {assertError, createApiClient} = require('./support/apiClient');
const {blockUserUpdates} = require('./support/blockUserUpdates');
const {createTestDatabase} = require('./support/database');
const {
  createGoogleSigner,
  GOOGLE_CLIENT_ID,
  startMockServer,
} = require('./support/providerMocks');
const {buildRecord} = require('./support/recordBuilders');
const {spawnServer} = require('./support/serverProcess');

const NODE_ARGUMENTS = [
  '--require',
  require.resolve('./support/redirectFetch'),
  require.resolve('../src/main'),
];
const KEY_SET_PATH = '/www.googleapis.com/oauth2/v3/certs';
const CALLER_PATH =
  '/api.apple-cloudkit.com/database/1/iCloud.app.shimebi/development/public/users/caller';
const APPLE_TOKEN = 'SECRET-web-auth-token';

describe('production entry point', () => {
  let database;
  let signer;

  before(async () => {
    database = await createTestDatabase();
    signer = await createGoogleSigner({kid: 'current'});
  });

  after(() => database.drop());

  function createProviderResponse({pathname, searchParams}) {
    if (pathname === KEY_SET_PATH) {
      return {status: 200, body: signer.keySet};
    }
    const isValid =
      pathname === CALLER_PATH &&
      searchParams.get('ckWebAuthToken') === APPLE_TOKEN;
    return isValid
      ? {status: 200, body: {userRecordName: '_caller'}}
      : {status: 421, body: {serverErrorCode: 'AUTHENTICATION_REQUIRED'}};
  }

  async function spawnProduction(context, variables) {
    const providers = await startMockServer(context, createProviderResponse);
    const server = spawnServer(NODE_ARGUMENTS, {
      MOCK_ORIGIN: providers.origin,
      DATABASE_URL: database.url,
      CLOUDKIT_CONTAINER_ID: 'iCloud.app.shimebi',
      CLOUDKIT_ENVIRONMENT: 'development',
      CLOUDKIT_API_TOKEN: 'SECRET-api-token',
      GOOGLE_WEB_CLIENT_ID: GOOGLE_CLIENT_ID,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'debug',
      ...variables,
    });
    context.after(() => server.stopProcess('SIGKILL'));
    return server;
  }

  async function startProduction(context, variables) {
    const server = await spawnProduction(context, variables);
    const url = await server.waitForUrl();
    return {server, url, client: createApiClient(url, {token: APPLE_TOKEN})};
  }

  test('stops with one line that names each missing variable', async context => {
    const server = await spawnProduction(context, {
      DATABASE_URL: undefined,
      GOOGLE_WEB_CLIENT_ID: '',
    });

    assert.deepEqual(await server.waitForExit(), {
      exitCode: 1,
      output:
        'The server did not start: Missing environment variables: DATABASE_URL, GOOGLE_WEB_CLIENT_ID.\n',
    });
  });

  const invalidVariables = {
    CLOUDKIT_ENVIRONMENT: 'staging',
    PORT: '80a',
    LOG_LEVEL: 'trace',
  };
  for (const [name, value] of Object.entries(invalidVariables)) {
    test(`stops when ${name} is ${value}`, async context => {
      const server = await spawnProduction(context, {[name]: value});

      const {exitCode, output} = await server.waitForExit();

      assert.equal(exitCode, 1);
      assert.match(output, new RegExp(`${name} must be .+, not "${value}"`));
    });
  }

  test('signs in with a CloudKit web auth token', async context => {
    const {client} = await startProduction(context);

    assert.equal((await client.postSync()).status, 200);
  });

  test('signs in with a Google ID token', async context => {
    const {url} = await startProduction(context);
    const client = createApiClient(url, {
      provider: 'google',
      token: await signer.signToken(),
    });

    assert.equal((await client.postSync()).status, 200);
  });

  test('refuses a test login for both providers', async context => {
    const {url} = await startProduction(context, {NODE_ENV: 'development'});

    for (const provider of ['apple', 'google']) {
      const client = createApiClient(url, {provider, token: 'test-login:a'});
      assertError(await client.postSync(), 401, 'unauthorized');
    }
  });

  test("lacks the fake server's control route", async context => {
    const {client} = await startProduction(context);

    assertError(
      await client.sendRequest('GET', '/dev/behaviors/a'),
      404,
      'not_found',
    );
  });

  for (const [proxies, ip] of [
    ['', '127.0.0.1'],
    ['10.0.0.0/8,127.0.0.1', '192.0.2.1'],
  ]) {
    test(`takes ${ip} as the client address when TRUSTED_PROXIES is "${proxies}"`, async context => {
      const {server, client} = await startProduction(context, {
        TRUSTED_PROXIES: proxies,
      });

      await client.sendRequest('GET', '/backups', {
        headers: {'x-forwarded-for': '192.0.2.1'},
      });

      assert.equal(await server.waitForOutput(/"ip":"[\d.]+"/), `"ip":"${ip}"`);
    });
  }

  test('purges expired tombstones when it starts', async context => {
    const {client} = await startProduction(context);
    await client.pushRecords([buildRecord({id: 'expired', deletedAt: 1})]);

    const {server: laterServer} = await startProduction(context);
    await laterServer.stopProcess();

    const records = await client.pullRecords();
    assert.equal(records.find(({id}) => id === 'expired').data, null);
  });

  test('logs no token, file or record content, even from a database error', async context => {
    const {server, client} = await startProduction(context);
    const data = {memo: 'SECRET-memo'};
    await database.queryRows("ALTER TABLE records ADD CHECK (id <> 'refused')");

    await client.postSync({records: [buildRecord({data})]});
    await client.postSync({records: [buildRecord({data, updatedAt: null})]});
    await client.postSync({records: [buildRecord({data, id: 'refused'})]});
    await client.uploadFile('/backups', 'SECRET-backup');
    await client.sendRequest('GET', `/unknown?token=${APPLE_TOKEN}`);
    await client.sendRequest('GET', `/receipts/%E3%81?token=${APPLE_TOKEN}`);

    const {output} = await server.stopProcess();
    assert.match(output, /violates check constraint/);
    assert.doesNotMatch(output, /SECRET/);
  });

  test('finishes a request in progress on SIGTERM, then exits with 0', async context => {
    const {server, client} = await startProduction(context);
    await client.syncPage();
    const blocker = await blockUserUpdates(context, database);
    const pendingResponse = client.postSync({records: [buildRecord()]});
    await blocker.waitForBlockedBackend();

    const pendingExit = server.stopProcess('SIGTERM');
    await server.waitForOutput(/shutting down/);
    await blocker.releaseLock();

    const {status, headers} = await pendingResponse;
    assert.deepEqual([status, headers.connection], [200, 'close']);
    assert.equal((await pendingExit).exitCode, 0);
  });
});
