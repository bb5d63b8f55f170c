const assert = require('node:assert/strict');
const {randomBytes} = require('node:crypto');
const {once} = require('node:events');
const {test} = require('node:test');
const {
  assertError,
  encodeJson,
  encodeMultipart,
} = require('./support/apiClient');
const {describeContract} = require('./support/testServer');

const MAX_BACKUP_BYTES = 50 * 1024 * 1024;
const MAX_RECEIPT_BYTES = 10 * 1024 * 1024;

const MALFORMED_UPLOAD_BUILDERS = {
  'no body': () => ({}),
  'a JSON body': () => encodeJson({file: 'content'}),
  'an empty file': () => encodeMultipart({file: ''}),
  'another field name': () => encodeMultipart({image: 'content'}),
  'two files': () => encodeMultipart({file: 'first', extra: 'second'}),
  'no boundary': () => ({
    headers: {'content-type': 'multipart/form-data'},
    body: 'content',
  }),
  'a text field': () => ({
    headers: {'content-type': 'multipart/form-data; boundary=b'},
    body: '--b\r\nContent-Disposition: form-data; name="file"\r\n\r\ntext\r\n--b--\r\n',
  }),
  'a truncated form': async () => {
    const {headers, body} = await encodeMultipart({file: 'x'.repeat(1000)});
    return {headers, body: body.subarray(0, 600)};
  },
};

describeContract('backups', server => {
  test('describes an uploaded backup', async context => {
    context.mock.method(Date, 'now', () => 1800000000000);

    const {body} = await server.createClient().uploadFile('/backups', '控え');

    assert.deepEqual(body, {
      id: body.id,
      createdAt: 1800000000000,
      sizeBytes: 6,
    });
  });

  test('returns the bytes of a 50 MiB backup unchanged', async () => {
    const client = server.createClient();
    const content = randomBytes(MAX_BACKUP_BYTES);

    const {body} = await client.uploadFile('/backups', content);

    assert.ok(content.equals(await client.getBody(`/backups/${body.id}`)));
  });

  test('refuses a backup one byte over 50 MiB', async () => {
    const client = server.createClient();

    const response = await client.uploadFile(
      '/backups',
      Buffer.alloc(MAX_BACKUP_BYTES + 1),
    );

    assertError(response, 413, 'payload_too_large');
    assert.deepEqual(await client.getBody('/backups'), []);
  });

  test('refuses an oversized backup from its Content-Length alone', async () => {
    const response = await server
      .createClient()
      .sendRequest('PUT', '/backups', {
        headers: {
          'content-type': 'multipart/form-data; boundary=b',
          'content-length': 2 * MAX_BACKUP_BYTES,
          connection: 'close',
        },
      });

    assertError(response, 413, 'payload_too_large');
  });

  test('lists the newest 30 backups, newest first', async () => {
    const client = server.createClient();
    const backups = [];

    for (let index = 0; index < 32; index += 1) {
      const {body} = await client.uploadFile('/backups', `backup ${index}`);
      backups.unshift(body);
    }

    assert.deepEqual(await client.getBody('/backups'), backups.slice(0, 30));
  });

  for (const [description, buildUpload] of Object.entries(
    MALFORMED_UPLOAD_BUILDERS,
  )) {
    test(`refuses an upload with ${description}`, async () => {
      const client = server.createClient();

      const response = await client.sendRequest(
        'PUT',
        '/backups',
        await buildUpload(),
      );

      assertError(response, 400, 'invalid_request');
      assert.deepEqual(await client.getBody('/backups'), []);
    });
  }
});

describeContract('receipts', server => {
  test('returns the bytes of a 10 MiB receipt unchanged', async () => {
    const client = server.createClient();
    const content = randomBytes(MAX_RECEIPT_BYTES);

    await client.uploadFile('/receipts/a', content);

    assert.ok(content.equals(await client.getBody('/receipts/a')));
  });

  test('refuses a receipt one byte over 10 MiB', async () => {
    const client = server.createClient();

    const response = await client.uploadFile(
      '/receipts/a',
      Buffer.alloc(MAX_RECEIPT_BYTES + 1),
    );

    assertError(response, 413, 'payload_too_large');
    assert.deepEqual(await client.getBody('/receipts'), []);
  });

  test('accepts a repeated upload and keeps the first bytes', async () => {
    const client = server.createClient();
    await client.uploadFile('/receipts/a', 'first');

    const {status} = await client.uploadFile('/receipts/a', 'second');

    assert.equal(status, 204);
    assert.equal(String(await client.getBody('/receipts/a')), 'first');
  });

  test('keeps no part of an upload whose connection closes', async () => {
    const client = server.createClient();
    const {headers, body} = await encodeMultipart({file: 'x'.repeat(1000)});
    const request = client.openRequest('PUT', '/receipts/a', headers);
    request.write(body.subarray(0, 600));
    const [incomingRequest] = await once(server.app.server, 'request');
    await once(incomingRequest, 'resume');

    request.destroy();
    await Promise.all([once(request, 'error'), once(incomingRequest, 'error')]);
    await client.uploadFile('/receipts/a', 'retry');

    assert.equal(String(await client.getBody('/receipts/a')), 'retry');
  });

  test('accepts concurrent uploads of one id', async () => {
    const client = server.createClient();

    const responses = await Promise.all(
      ['first', 'second', 'third'].map(content =>
        client.uploadFile('/receipts/a', content),
      ),
    );

    assert.deepEqual(
      responses.map(({status}) => status),
      [204, 204, 204],
    );
  });

  test('lists the ids of receipts and of no backup', async () => {
    const client = server.createClient();

    await client.uploadFile('/receipts/a', 'receipt');
    await client.uploadFile('/receipts/b', 'receipt');
    await client.uploadFile('/backups', 'backup');

    assert.deepEqual(await client.getBody('/receipts'), ['b', 'a']);
  });

  test('serves a receipt as opaque bytes that no cache stores', async () => {
    const client = server.createClient();
    await client.uploadFile('/receipts/a', '<html></html>');

    const {headers} = await client.sendRequest('GET', '/receipts/a');

    assert.equal(headers['content-type'], 'application/octet-stream');
    assert.equal(headers['x-content-type-options'], 'nosniff');
    assert.equal(headers['cache-control'], 'no-store');
  });

  for (const id of ['a%00b', 'a%2Fb', '%E3%81', 'a'.repeat(65)]) {
    test(`refuses the id ${id}`, async () => {
      const client = server.createClient();
      const path = `/receipts/${id}`;

      assertError(await client.uploadFile(path, 'x'), 400, 'invalid_request');
      assertError(
        await client.sendRequest('GET', path),
        400,
        'invalid_request',
      );
    });
  }
});
