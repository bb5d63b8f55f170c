const {once} = require('node:events');
const http = require('node:http');
const {exportJWK, generateKeyPair, SignJWT} = require('jose');

const GOOGLE_CLIENT_ID = 'web-client-id';

/**
 * Serves JSON on loopback until the test of `context` ends. `createResponse(url)` returns
 * `{status, body}`, or null to leave the request unanswered.
 */
async function startMockServer(context, createResponse) {
  const requestUrls = [];
  const server = http.createServer((request, response) => {
    const url = new URL(request.url, `http://${request.headers.host}`);
    requestUrls.push(url);
    const result = createResponse(url);
    if (result !== null) {
      response.writeHead(result.status, {'content-type': 'application/json'});
      response.end(JSON.stringify(result.body));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close().closeAllConnections());
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    requestUrls,
    resetConnections: () =>
      server.on('connection', socket => socket.resetAndDestroy()),
  };
}

/** Resolves to `{keySet, signToken}` for a new key. `signToken(claims)` replaces the claims of a valid ID token. */
async function createGoogleSigner({kid, alg = 'RS256'}) {
  const {publicKey, privateKey} = await generateKeyPair(alg);
  return {
    keySet: {keys: [{...(await exportJWK(publicKey)), kid, alg, use: 'sig'}]},
    signToken: claims =>
      new SignJWT({
        iss: 'https://accounts.google.com',
        aud: GOOGLE_CLIENT_ID,
        sub: 'google-subject',
        exp: Math.floor(Date.now() / 1000) + 3600,
        ...claims,
      })
        .setProtectedHeader({kid, alg})
        .sign(privateKey),
  };
}

module.exports = {createGoogleSigner, GOOGLE_CLIENT_ID, startMockServer};
