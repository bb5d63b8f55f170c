const assert = require('node:assert/strict');
const {describe, mock, test} = require('node:test');
const {Client} = require('pg');
const {createRecordQueries} = require('../src/postgres/recordQueries');
const {assertError} = require('./support/apiClient');
const {blockUserUpdates} = require('./support/blockUserUpdates');
const {buildRecord, buildRecords} = require('./support/recordBuilders');
const {setUpServer} = require('./support/testServer');

async function countStatements(sendRequest) {
  const querySpy = mock.method(Client.prototype, 'query');
  await sendRequest().finally(() => querySpy.mock.restore());
  return querySpy.mock.callCount();
}

describe('SQL statements per request', () => {
  const server = setUpServer('PostgreSQL');

  for (const recordCount of [1, 1000]) {
    test(`runs 9 for a push of ${recordCount}`, async () => {
      const client = server.createClient();
      const records = buildRecords(recordCount);

      assert.equal(await countStatements(() => client.pushRecords(records)), 9);
    });

    test(`runs 6 for a pull of ${recordCount}`, async () => {
      const client = server.createClient();
      await client.pushRecords(buildRecords(recordCount));

      assert.equal(await countStatements(client.pullRecords), 6);
    });
  }

  test('runs 9 for each backup, whether or not it expires another', async () => {
    const client = server.createClient();
    const uploadBackup = () => client.uploadFile('/backups', 'backup');

    for (let index = 0; index < 32; index += 1) {
      assert.equal(await countStatements(uploadBackup), 9);
    }
  });

  test('runs 8 for a new receipt', async () => {
    const uploadReceipt = () =>
      server.createClient().uploadFile('/receipts/a', 'receipt');

    assert.equal(await countStatements(uploadReceipt), 8);
  });

  for (const path of ['/backups', '/receipts', '/receipts/a']) {
    test(`runs 3 for GET ${path}`, async () => {
      const client = server.createClient();
      await client.uploadFile('/receipts/a', 'receipt');

      assert.equal(await countStatements(() => client.getBody(path)), 3);
    });
  }
});

describe('rows read for a user whom the planner statistics lack', () => {
  const server = setUpServer('PostgreSQL');

  async function createUnanalyzedUser() {
    const analyzedClient = server.createClient();
    for (let index = 0; index < 3; index += 1) {
      await analyzedClient.pushRecords(buildRecords(1000));
    }
    await server.database.queryRows('ANALYZE records');
    const records = buildRecords(1000);
    const {userId} = await server.createClient().pushRecords(records);
    return {userId, ids: records.map(record => record.id)};
  }

  async function countRowsRead(runQuery) {
    const client = await server.database.connectClient();
    try {
      await client.query('BEGIN');
      await runQuery(createRecordQueries(client));
      const {rows} = await client.query(
        "SELECT seq_tup_read + idx_tup_fetch AS count FROM pg_stat_xact_user_tables WHERE relname = 'records'",
      );
      return Number(rows[0].count);
    } finally {
      await client.end();
    }
  }

  test('reads 10 rows to find the versions of 10 ids', async () => {
    const {userId, ids} = await createUnanalyzedUser();

    const rowCount = await countRowsRead(queries =>
      queries.findRecordVersions(userId, ids.slice(0, 10)),
    );

    assert.equal(rowCount, 10);
  });

  test('reads 10 rows for a page of 10 records', async () => {
    const {userId} = await createUnanalyzedUser();
    const range = {
      afterSequence: 990,
      maxSequence: 1000,
      maxRowCount: 1000,
      maxBytes: 1000000,
    };

    const rowCount = await countRowsRead(queries =>
      queries.readRecordPage(userId, range),
    );

    assert.equal(rowCount, 10);
  });
});

describe('stored rows', () => {
  const server = setUpServer('PostgreSQL');

  test('leaves no row of a deleted account', async () => {
    const client = server.createClient();
    const {userId} = await client.pushRecords(buildRecords(2));
    await client.uploadFile('/backups', 'backup');
    await client.uploadFile('/receipts/a', 'receipt');

    await client.sendRequest('DELETE', '/account');

    const rows = await server.database.queryRows(
      `SELECT 'users' FROM users WHERE id = $1
       UNION ALL SELECT 'records' FROM records WHERE user_id = $1
       UNION ALL SELECT 'files' FROM files WHERE user_id = $1
       UNION ALL SELECT 'request_counts' FROM request_counts WHERE user_id = $1`,
      [userId],
    );
    assert.deepEqual(rows, []);
  });

  test('keeps the storage counter equal to the stored bytes under concurrent writes and purges', async () => {
    const client = server.createClient();
    const {userId} = await client.syncPage();

    const operations = Array.from({length: 35}, (_, index) => [
      client.pushRecords([
        buildRecord({id: `edited-${index % 3}`, updatedAt: index}),
        buildRecord({
          id: `deleted-${index % 5}`,
          updatedAt: index,
          deletedAt: 1,
        }),
      ]),
      client.uploadFile('/backups', '控え'.repeat(index + 1)),
      client.uploadFile(`/receipts/${index % 7}`, 'x'.repeat(index + 1)),
      server.purgeTombstones(Date.now()),
    ]);
    await Promise.all(operations.flat());
    await server.purgeTombstones(Date.now());

    const [{counter, total}] = await server.database.queryRows(
      `SELECT storage_bytes AS counter,
         (SELECT sum(octet_length(concat(metadata_json, data_json))) FROM records WHERE user_id = $1)
         + (SELECT sum(octet_length(content)) FROM files WHERE user_id = $1) AS total
       FROM users WHERE id = $1`,
      [userId],
    );
    assert.equal(counter, total);
  });

  test('writes nothing and keeps serving after losing the connection of a transaction', async context => {
    const client = server.createClient();
    await client.syncPage();
    const blocker = await blockUserUpdates(context, server.database);
    const pendingResponse = client.postSync({records: buildRecords(3)});

    await server.database.queryRows('SELECT pg_terminate_backend($1)', [
      await blocker.waitForBlockedBackend(),
    ]);
    const response = await pendingResponse;
    await blocker.releaseLock();

    assertError(response, 500, 'internal_error');
    assert.deepEqual(await client.pullRecords(), []);
  });

  test('keeps the data and invalidates the previous userId when an operator replaces user ids', async () => {
    const client = server.createClient();
    const records = buildRecords(2);
    const {userId} = await client.pushRecords(records);

    await server.database.queryRows('UPDATE users SET id = gen_random_uuid()');

    assertError(await client.postSync({userId}), 409, 'user_mismatch');
    assert.deepEqual(await client.pullRecords(), records);
  });
});

describe('health check', () => {
  const server = setUpServer('PostgreSQL');

  test('answers 503 when the database is unreachable', async () => {
    await server.database.drop();

    const response = await server.createClient().sendRequest('GET', '/health');

    assertError(response, 503, 'unavailable');
  });
});
