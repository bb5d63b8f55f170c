const assert = require('node:assert/strict');
const {randomUUID} = require('node:crypto');
const {once} = require('node:events');
const http = require('node:http');
const {buffer: readStream} = require('node:stream/consumers');

/** Resolves to `{status, headers, body}`. `body` is parsed if it is JSON, and otherwise a Buffer. */
async function readResponse(request) {
  const [response] = await once(request, 'response');
  const {statusCode: status, headers} = response;
  const bytes = await readStream(response);
  const isJson = headers['content-type']?.startsWith('application/json');
  return {status, headers, body: isJson ? JSON.parse(bytes) : bytes};
}

function encodeJson(value) {
  return {
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(value),
  };
}

/** Resolves to the `{headers, body}` of a form with one file for each field in `contentsByField`. */
async function encodeMultipart(contentsByField) {
  const form = new FormData();
  for (const [fieldName, content] of Object.entries(contentsByField)) {
    form.append(fieldName, new Blob([content]));
  }
  const encoded = new Response(form);
  return {
    headers: {'content-type': encoded.headers.get('content-type')},
    body: Buffer.from(await encoded.arrayBuffer()),
  };
}

/** Returns a client of the server at `serverUrl`. By default it signs in as a new test login. */
function createApiClient(
  serverUrl,
  {
    loginName = randomUUID(),
    token = `test-login:${loginName}`,
    provider = 'apple',
  } = {},
) {
  function openRequest(method, path, headers) {
    return http.request(serverUrl, {
      method,
      path,
      headers: {
        authorization: `Bearer ${token}`,
        'x-cloud-provider': provider,
        ...headers,
      },
    });
  }

  function sendRequest(method, path, {headers, body} = {}) {
    return readResponse(openRequest(method, path, headers).end(body));
  }

  function postSync(fields) {
    const body = {userId: null, cursor: 0, records: [], ...fields};
    return sendRequest('POST', '/sync', encodeJson(body));
  }

  /** Resolves to the body of a sync that must succeed. */
  async function syncPage(fields) {
    const {status, body} = await postSync(fields);
    assert.equal(status, 200, body.message);
    return body;
  }

  /** Resolves to `{cursor, records}` after reading every page that follows `startCursor`. */
  async function pullPages(startCursor) {
    const records = [];
    let page = {cursor: startCursor, hasMore: true};
    while (page.hasMore) {
      page = await syncPage({cursor: page.cursor});
      records.push(...page.records);
    }
    return {cursor: page.cursor, records};
  }

  return {
    loginName,
    openRequest,
    sendRequest,
    postSync,
    syncPage,
    pullPages,
    pushRecords: records => syncPage({records}),
    pullRecords: async () => (await pullPages(0)).records,
    getBody: async path => (await sendRequest('GET', path)).body,
    uploadFile: async (path, file) =>
      sendRequest('PUT', path, await encodeMultipart({file})),
  };
}

function assertError(response, status, code) {
  assert.deepEqual([response.status, response.body.code], [status, code]);
  assert.equal(typeof response.body.message, 'string');
}

module.exports = {
  assertError,
  createApiClient,
  encodeJson,
  encodeMultipart,
  readResponse,
};
