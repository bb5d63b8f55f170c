const assert = require('node:assert/strict');
const {afterEach, beforeEach, mock, test} = require('node:test');
const {assertError} = require('./support/apiClient');
const {buildRecord, buildSizedRecord} = require('./support/recordBuilders');
const {describeContract} = require('./support/testServer');

describeContract('storage quota', server => {
  async function createClientWithQuota(maxStorageBytes, login) {
    const instance = await server.startInstance({
      maxStorageBytes,
      maxBackupCount: 1,
    });
    return instance.createClient(login);
  }

  function uploadReceipt(client, id, sizeBytes) {
    return client.uploadFile(`/receipts/${id}`, Buffer.alloc(sizeBytes));
  }

  test('accepts receipts up to the quota and refuses one more byte', async () => {
    const client = await createClientWithQuota(100);
    await uploadReceipt(client, 'a', 100);

    assertError(await uploadReceipt(client, 'b', 1), 413, 'storage_full');
    assert.deepEqual(await client.getBody('/receipts'), ['a']);
  });

  test('accepts a repeated receipt when the storage is full', async () => {
    const client = await createClientWithQuota(100);
    await uploadReceipt(client, 'a', 100);

    assert.equal((await uploadReceipt(client, 'a', 100)).status, 204);
  });

  test('counts records, backups and receipts together', async () => {
    const client = await createClientWithQuota(3000);
    await client.pushRecords([buildSizedRecord(1000)]);
    await client.uploadFile('/backups', Buffer.alloc(1000));

    assertError(await uploadReceipt(client, 'a', 1000), 413, 'storage_full');
  });

  test('refuses a whole batch that exceeds the quota', async () => {
    const client = await createClientWithQuota(3000);
    const records = [buildRecord(), buildSizedRecord(3000)];

    assertError(await client.postSync({records}), 413, 'storage_full');
    assert.deepEqual(await client.pullRecords(), []);
  });

  test('counts only the current version of a record', async () => {
    const client = await createClientWithQuota(3000);
    const record = buildSizedRecord(2000, {updatedAt: 1});
    await client.pushRecords([record]);

    const {status} = await client.postSync({
      records: [{...record, updatedAt: 2}],
    });

    assert.equal(status, 200);
  });

  test('accepts a smaller version of a record from a user above the quota', async () => {
    const client = server.createClient();
    await client.pushRecords([buildSizedRecord(3000, {id: 'a', updatedAt: 1})]);
    const limitedClient = await createClientWithQuota(100, {
      loginName: client.loginName,
    });
    const records = [buildSizedRecord(2000, {id: 'a', updatedAt: 2})];

    assert.equal((await limitedClient.postSync({records})).status, 200);
  });

  test('frees the storage of the backup that a new one expires', async () => {
    const client = await createClientWithQuota(100);
    await client.uploadFile('/backups', Buffer.alloc(100));

    const {status} = await client.uploadFile('/backups', Buffer.alloc(100));

    assert.equal(status, 200);
  });

  test('expires no backup when the new one is refused', async () => {
    const client = await createClientWithQuota(100);
    const {body: backup} = await client.uploadFile('/backups', 'backup');

    const response = await client.uploadFile('/backups', Buffer.alloc(101));

    assertError(response, 413, 'storage_full');
    assert.deepEqual(await client.getBody('/backups'), [backup]);
  });

  test('frees the storage of purged tombstones', async () => {
    const client = await createClientWithQuota(3000);
    await client.pushRecords([buildSizedRecord(2000, {deletedAt: 1})]);

    await server.purgeTombstones(Date.now());

    assert.equal((await uploadReceipt(client, 'a', 2000)).status, 204);
  });
});

describeContract('rate limits', server => {
  let now;

  beforeEach(() => {
    now = Date.parse('2027-01-15T00:00:45Z');
    mock.method(Date, 'now', () => now);
  });

  afterEach(() => mock.restoreAll());

  /** Resolves to an instance that allows `limits`, and a client that has sent it two requests. */
  async function sendTwoRequests(limits) {
    const instance = await server.startInstance(limits);
    const client = instance.createClient();
    await client.syncPage();
    await client.syncPage();
    return {instance, client};
  }

  test('refuses a user past the limit until the minute ends', async () => {
    const {client} = await sendTwoRequests({maxUserRequestsPerMinute: 2});

    const response = await client.postSync();

    assertError(response, 429, 'rate_limited');
    assert.equal(response.headers['retry-after'], '15');
  });

  test('admits the user again in the next minute', async () => {
    const {client} = await sendTwoRequests({maxUserRequestsPerMinute: 2});

    now += 15000;

    assert.equal((await client.postSync()).status, 200);
  });

  test('counts each user separately', async () => {
    const {instance} = await sendTwoRequests({maxUserRequestsPerMinute: 2});

    assert.equal((await instance.createClient().postSync()).status, 200);
  });

  test("shares a user's count between instances", async () => {
    const limits = {maxUserRequestsPerMinute: 2};
    const {client} = await sendTwoRequests(limits);
    const otherInstance = await server.startInstance(limits);

    const response = await otherInstance
      .createClient({loginName: client.loginName})
      .postSync();

    assertError(response, 429, 'rate_limited');
  });

  test('refuses an address past its limit before verifying the token', async () => {
    const {instance} = await sendTwoRequests({maxAddressRequestsPerMinute: 2});

    const response = await instance.createClient({token: 'invalid'}).postSync();

    assertError(response, 429, 'rate_limited');
  });

  test('does not limit the health check', async () => {
    const {client} = await sendTwoRequests({maxAddressRequestsPerMinute: 2});

    assert.equal((await client.sendRequest('GET', '/health')).status, 200);
  });
});
