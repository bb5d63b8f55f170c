const assert = require('node:assert/strict');
const {afterEach, beforeEach, describe, test} = require('node:test');
const {createApiClient} = require('./support/apiClient');
const {blockUserUpdates} = require('./support/blockUserUpdates');
const {createTestDatabase} = require('./support/database');
const {buildRecords, listSortedIds} = require('./support/recordBuilders');
const {startServerProcess} = require('./support/serverProcess');
const {waitUntil} = require('./support/waitUntil');

const WRITER_COUNT = 8;
const BATCH_SIZE = 5;

/** Pushes `batchCount` batches in turn, and appends each acknowledged one to `acknowledgedRecords`. */
async function runWriter(client, batchCount, acknowledgedRecords) {
  let cursor = 0;
  for (let index = 0; index < batchCount; index += 1) {
    const records = buildRecords(BATCH_SIZE);
    cursor = (await client.syncPage({cursor, records})).cursor;
    acknowledgedRecords.push(...records);
  }
}

describe('two server processes on one database', () => {
  let database;
  let processes;
  let clients;

  beforeEach(async () => {
    database = await createTestDatabase();
    processes = await Promise.all([
      startServerProcess(database.url),
      startServerProcess(database.url),
    ]);
    clients = processes.map(({url}) =>
      createApiClient(url, {loginName: 'user'}),
    );
    await clients[0].syncPage();
  });

  afterEach(async () => {
    await Promise.all(processes.map(({stopProcess}) => stopProcess('SIGKILL')));
    await database.drop();
  });

  test('a reader misses no record while 8 writers push', async () => {
    const writtenRecords = [];
    const readRecords = [];
    let cursor = 0;
    async function pullNewRecords(client) {
      const pages = await client.pullPages(cursor);
      cursor = pages.cursor;
      readRecords.push(...pages.records);
    }

    let isWriting = true;
    const writers = Promise.all(
      Array.from({length: WRITER_COUNT}, (_, index) =>
        runWriter(clients[index % 2], 50, writtenRecords),
      ),
    ).finally(() => {
      isWriting = false;
    });
    while (isWriting) {
      await pullNewRecords(clients[0]);
      await pullNewRecords(clients[1]);
    }
    await writers;
    await pullNewRecords(clients[0]);

    assert.equal(readRecords.length, 2000);
    assert.deepEqual(listSortedIds(readRecords), listSortedIds(writtenRecords));
  });

  test('killing a process under load loses no acknowledged record', async () => {
    const acknowledgedRecords = [];
    const writers = Promise.allSettled(
      Array.from({length: WRITER_COUNT}, () =>
        runWriter(clients[0], Infinity, acknowledgedRecords),
      ),
    );
    await waitUntil(() => acknowledgedRecords.length >= 500);

    await processes[0].stopProcess('SIGKILL');
    await writers;

    const storedIds = new Set(listSortedIds(await clients[1].pullRecords()));
    const lostRecords = acknowledgedRecords.filter(
      ({id}) => !storedIds.has(id),
    );
    assert.deepEqual(lostRecords, []);
  });

  test('killing a process between its upsert and its commit leaves no partial write', async context => {
    const blocker = await blockUserUpdates(context, database);
    const rejection = assert.rejects(
      clients[0].pushRecords(buildRecords(BATCH_SIZE)),
      {code: 'ECONNRESET'},
    );
    await blocker.waitForBlockedBackend();

    await processes[0].stopProcess('SIGKILL');
    await rejection;
    await blocker.releaseLock();

    const laterRecords = buildRecords(BATCH_SIZE);
    await clients[1].pushRecords(laterRecords);
    assert.deepEqual(await clients[1].pullRecords(), laterRecords);
  });
});
