const assert = require('node:assert/strict');
const {test} = require('node:test');
const {LIMITS} = require('../src/limits');
const {assertError, encodeJson} = require('./support/apiClient');
const {
  buildRecord,
  buildRecords,
  buildSizedRecord,
} = require('./support/recordBuilders');
const {describeContract} = require('./support/testServer');

const INVALID_RECORD_FIELDS = {
  'a NUL character in its id': {id: 'a\u0000'},
  'a 65-character id': {id: 'a'.repeat(65)},
  'an empty type': {type: ''},
  'a path as its parentId': {parentId: '../a'},
  'a numeric documentNumber': {documentNumber: 1},
  'no formatVersion': {formatVersion: undefined},
  'a null updatedAt': {updatedAt: null},
  'a fractional updatedAt': {updatedAt: 1.5},
  'an updatedAt beyond the safe integers': {updatedAt: 1e30},
  'a negative deletedAt': {deletedAt: -1},
  'an array as its data': {data: []},
  'null data and no deletedAt': {data: null},
};

const INVALID_BODY_FIELDS = {
  'a negative cursor': {cursor: -1},
  'a cursor as text': {cursor: '0'},
  'no userId': {userId: undefined},
  'an object as records': {records: {}},
  'a null record': {records: [null]},
};

const MALFORMED_BODIES = {
  'truncated JSON': ['application/json', '{"cursor":'],
  'an empty body': ['application/json', ''],
  'a JSON null': ['application/json', 'null'],
  'invalid UTF-8': ['application/json', Buffer.from([0x22, 0xff, 0x22])],
  'plain text': ['text/plain', 'text'],
  'an unsupported media type': ['application/xml', '<sync/>'],
};

describeContract('sync validation', server => {
  async function assertBatchIsRefused(records, status, code) {
    const client = server.createClient();
    assertError(await client.postSync({records}), status, code);
    assert.deepEqual(await client.pullRecords(), []);
  }

  function postBody(headers, body) {
    return server.createClient().sendRequest('POST', '/sync', {headers, body});
  }

  for (const [description, fields] of Object.entries(INVALID_RECORD_FIELDS)) {
    test(`refuses a whole batch if a record has ${description}`, async () => {
      const records = [buildRecord(), buildRecord(fields)];

      await assertBatchIsRefused(records, 400, 'invalid_request');
    });
  }

  test('refuses a whole batch if a record exceeds the size limit', async () => {
    const records = [buildRecord(), buildSizedRecord(LIMITS.maxRecordBytes)];

    await assertBatchIsRefused(records, 413, 'payload_too_large');
  });

  test('refuses a batch of 1,001 records', async () => {
    await assertBatchIsRefused(buildRecords(1001), 413, 'payload_too_large');
  });

  for (const [description, fields] of Object.entries(INVALID_BODY_FIELDS)) {
    test(`refuses a body with ${description}`, async () => {
      const response = await server.createClient().postSync(fields);

      assertError(response, 400, 'invalid_request');
    });
  }

  for (const [description, [type, body]] of Object.entries(MALFORMED_BODIES)) {
    test(`refuses ${description}`, async () => {
      const response = await postBody({'content-type': type}, body);

      assertError(response, 400, 'invalid_request');
    });
  }

  test('refuses data that is nested too deeply to serialize', async () => {
    const records = [buildRecord({data: {value: 'PLACEHOLDER'}})];
    const {headers, body} = encodeJson({userId: null, cursor: 0, records});
    const nestedJson = '['.repeat(200000) + ']'.repeat(200000);

    const {status} = await postBody(
      headers,
      body.replace('"PLACEHOLDER"', nestedJson),
    );

    // An engine with an iterative JSON.stringify refuses the record for its size instead.
    assert.ok([400, 413].includes(status), `status is ${status}`);
  });

  test('refuses an oversized body from its Content-Length alone', async () => {
    const response = await postBody({
      'content-type': 'application/json',
      'content-length': LIMITS.maxPushBytes + 1,
    });

    assertError(response, 413, 'payload_too_large');
  });
});
