const assert = require('node:assert/strict');
const {test} = require('node:test');
const {buildRecord} = require('./support/recordBuilders');
const {describeContract} = require('./support/testServer');

const DELETED_AT = Date.parse('2027-01-01T00:00:00Z');
const THIRTY_DAYS_LATER = Date.parse('2027-01-31T00:00:00Z');

describeContract('tombstone purge', server => {
  const tombstone = buildRecord({
    type: 'document',
    parentId: 'project-1',
    documentNumber: 'I-2027-003',
    updatedAt: DELETED_AT,
    deletedAt: DELETED_AT,
  });
  const purgedTombstone = {...tombstone, data: null};

  async function createClientWithTombstone() {
    const client = server.createClient();
    await client.pushRecords([tombstone]);
    return client;
  }

  test('erases the data after 30 days and keeps the other fields', async () => {
    const client = await createClientWithTombstone();

    await server.purgeTombstones(THIRTY_DAYS_LATER);

    assert.deepEqual(await client.pullRecords(), [purgedTombstone]);
  });

  test('keeps the data of live records and of more recent tombstones', async () => {
    const client = await createClientWithTombstone();
    const records = [
      buildRecord({updatedAt: 1}),
      buildRecord({deletedAt: DELETED_AT + 1}),
    ];
    await client.pushRecords(records);

    await server.purgeTombstones(THIRTY_DAYS_LATER);

    assert.deepEqual(await client.pullRecords(), [purgedTombstone, ...records]);
  });

  test('does not deliver a purged tombstone a second time', async () => {
    const client = await createClientWithTombstone();
    const {cursor} = await client.syncPage();

    await server.purgeTombstones(THIRTY_DAYS_LATER);

    assert.deepEqual((await client.syncPage({cursor})).records, []);
  });

  test('keeps a purged record deleted when an older live version arrives', async () => {
    const client = await createClientWithTombstone();
    await server.purgeTombstones(THIRTY_DAYS_LATER);

    await client.pushRecords([
      {...tombstone, updatedAt: DELETED_AT - 1, deletedAt: null},
    ]);

    assert.deepEqual(await client.pullRecords(), [purgedTombstone]);
  });
});
