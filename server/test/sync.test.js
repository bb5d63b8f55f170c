const assert = require('node:assert/strict');
const {test} = require('node:test');
const {assertError} = require('./support/apiClient');
const {buildRecord, buildRecords} = require('./support/recordBuilders');
const {describeContract} = require('./support/testServer');

const UNUSUAL_TEXTS = {
  'a NUL character': 'a\u0000b',
  'a lone surrogate': 'a\ud842b',
  'characters outside the BMP': '株式会社髙﨑 𠮷',
  'SQL and array syntax': `'); DROP TABLE records; -- {"a",NULL} \\ $1`,
};

describeContract('sync merge', server => {
  test('gives a new user an id and an empty page', async () => {
    const {userId, ...page} = await server.createClient().syncPage();

    assert.match(userId, /^[0-9a-f-]{36}$/);
    assert.deepEqual(page, {cursor: 0, hasMore: false, records: []});
  });

  test('returns pushed records with every field, in push order', async () => {
    const client = server.createClient();
    const records = [
      buildRecord({type: 'profile', id: 'profile', updatedAt: 0}),
      buildRecord({type: 'document', parentId: 'p', documentNumber: 'I-1'}),
      buildRecord({updatedAt: Number.MAX_SAFE_INTEGER, formatVersion: 2}),
      buildRecord({deletedAt: 5, data: null}),
    ];

    await client.pushRecords(records);

    assert.deepEqual(await client.pullRecords(), records);
  });

  test('moves the cursor past pushed records without echoing them', async () => {
    const page = await server.createClient().pushRecords(buildRecords(3));

    assert.deepEqual([page.cursor, page.records], [3, []]);
  });

  test('delivers a late push whose updatedAt precedes the last sync', async () => {
    const client = server.createClient();
    const {cursor} = await client.pushRecords([buildRecord({updatedAt: 900})]);
    const lateRecord = buildRecord({updatedAt: 100});

    await client.pushRecords([lateRecord]);

    assert.deepEqual((await client.syncPage({cursor})).records, [lateRecord]);
  });

  test('delivers a record again after a newer version replaces it', async () => {
    const client = server.createClient();
    const {cursor} = await client.pushRecords([
      buildRecord({id: 'a', updatedAt: 10}),
    ]);
    const newerRecord = buildRecord({id: 'a', updatedAt: 11});

    await client.pushRecords([newerRecord]);

    assert.deepEqual((await client.syncPage({cursor})).records, [newerRecord]);
  });

  test('omits the version that the same request replaces', async () => {
    const client = server.createClient();
    await client.pushRecords([buildRecord({id: 'a', updatedAt: 10})]);

    const page = await client.pushRecords([
      buildRecord({id: 'a', updatedAt: 11}),
    ]);

    assert.deepEqual(page.records, []);
  });

  for (const [relation, updatedAt] of Object.entries({older: 9, equal: 10})) {
    test(`answers a push with an ${relation} updatedAt with the stored record`, async () => {
      const client = server.createClient();
      const storedRecord = buildRecord({id: 'a', updatedAt: 10});
      await client.pushRecords([storedRecord]);

      const page = await client.pushRecords([
        buildRecord({id: 'a', updatedAt}),
      ]);

      assert.deepEqual([page.cursor, page.records], [1, [storedRecord]]);
    });
  }

  test('keeps the first of the newest versions of an id repeated in a batch', async () => {
    const client = server.createClient();
    const versions = [1, 3, 3, 2].map(updatedAt =>
      buildRecord({id: 'a', updatedAt}),
    );

    await client.pushRecords(versions);

    assert.deepEqual(await client.pullRecords(), [versions[1]]);
  });

  test('treats the ids NULL and __proto__ as text', async () => {
    const client = server.createClient();
    const records = ['NULL', '__proto__'].map(id => buildRecord({id}));

    await client.pushRecords(records);

    assert.deepEqual(await client.pullRecords(), records);
  });

  for (const [description, text] of Object.entries(UNUSUAL_TEXTS)) {
    test(`round-trips user text with ${description}`, async () => {
      const client = server.createClient();
      const record = buildRecord({documentNumber: text, data: {[text]: text}});

      await client.pushRecords([record]);

      assert.deepEqual(await client.pullRecords(), [record]);
    });
  }

  test('accepts the userId of the authenticated user', async () => {
    const client = server.createClient();
    const {userId} = await client.syncPage();

    assert.equal((await client.postSync({userId})).status, 200);
  });

  test('answers another userId with 409 and the authenticated id', async () => {
    const client = server.createClient();
    const {userId} = await client.syncPage();

    const response = await client.postSync({userId: 'previous-user'});

    assertError(response, 409, 'user_mismatch');
    assert.equal(response.body.userId, userId);
  });

  test('writes to neither user on a userId mismatch', async () => {
    const client = server.createClient();
    const otherClient = server.createClient();
    const {userId} = await otherClient.syncPage();

    await client.postSync({userId, records: buildRecords(1)});

    assert.deepEqual(await client.pullRecords(), []);
    assert.deepEqual(await otherClient.pullRecords(), []);
  });
});

describeContract('sync pagination', server => {
  test('returns exactly 1,000 records as one page', async () => {
    const client = server.createClient();
    await client.pushRecords(buildRecords(1000));

    const page = await client.syncPage();

    assert.deepEqual([page.records.length, page.hasMore], [1000, false]);
  });

  test('ends a page after 1,000 records, with the cursor at its last record', async () => {
    const client = server.createClient();
    await client.pushRecords(buildRecords(1));
    await client.pushRecords(buildRecords(1000));

    const {records, hasMore, cursor} = await client.syncPage();

    assert.deepEqual([records.length, hasMore, cursor], [1000, true, 1000]);
  });

  test('ends a page before it exceeds 2 MiB', async () => {
    const client = server.createClient();
    const data = {memo: 'あ'.repeat(50000)};
    await client.pushRecords(buildRecords(15, {data}));

    const {records, hasMore, cursor} = await client.syncPage();

    assert.deepEqual([records.length, hasMore, cursor], [13, true, 13]);
  });

  test('delivers a record that changes between two pages', async () => {
    const instance = await server.startInstance({maxPageRecordCount: 2});
    const client = instance.createClient();
    const records = buildRecords(3, {updatedAt: 1});
    const editedRecord = {...records[0], updatedAt: 2};
    await client.pushRecords(records);
    const firstPage = await client.syncPage();

    await client.pushRecords([editedRecord]);

    const laterPages = await client.pullPages(firstPage.cursor);
    assert.deepEqual(laterPages.records, [records[2], editedRecord]);
  });
});
