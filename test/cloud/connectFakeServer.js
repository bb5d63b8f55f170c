import axios from 'axios';
import {createFakeServer} from '~dev/server/createFakeServer';
import {TEST_NOW} from '~test/clock';

/** Resolves to the body and headers that a network stack would send for the axios `config`. */
async function encodeRequest({data, headers}) {
  if (!(data instanceof FormData)) {
    return {payload: data, headers: headers.toJSON()};
  }
  const encodedForm = new Response(data);
  headers.setContentType(encodedForm.headers.get('content-type'));
  return {
    payload: Buffer.from(await encodedForm.arrayBuffer()),
    headers: headers.toJSON(),
  };
}

async function injectRequest(app, config) {
  const {statusCode, body, rawPayload} = await app.inject({
    method: config.method,
    url: config.url,
    ...(await encodeRequest(config)),
  });
  const data = config.responseType === 'arraybuffer' ? rawPayload : body;
  return {status: statusCode, data};
}

/**
 * Creates a fake server and sends every axios request to its real routes, without a socket, so that
 * fake timers control the time. Returns the result of `createFakeServer(options)` plus:
 * - `requests`: each request so far, as the axios config with a `route` such as 'POST /sync'
 * - `interceptRequest(request, forwardRequest)`: replace it to lose, delay or change a response
 */
export function connectFakeServer(options) {
  const server = {
    ...createFakeServer(options),
    requests: [],
    interceptRequest: (request, forwardRequest) => forwardRequest(),
    listRoutes: () => server.requests.map(request => request.route),
  };

  axios.defaults.adapter = config => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const request = {...config, route};
    server.requests.push(request);
    return Promise.race([
      server.interceptRequest(request, () => injectRequest(server.app, config)),
      new Promise((resolve, reject) =>
        config.signal.addEventListener('abort', reject),
      ),
    ]);
  };
  return server;
}

/** Runs `onResponse` between the server's handling and the phone's receipt of the next request that matches `predicate`. If it throws, the response is lost. */
export function interceptNextResponse(server, predicate, onResponse) {
  const {interceptRequest} = server;
  server.interceptRequest = async (request, forwardRequest) => {
    const response = await forwardRequest();
    if (predicate(request)) {
      server.interceptRequest = interceptRequest;
      await onResponse(response);
    }
    return response;
  };
}

export function loseConnection() {
  throw new Error('Network Error');
}

/** Installs fake timers at TEST_NOW, under which the server still answers without the clock advancing. */
export function installFakeClock() {
  jest.useFakeTimers({
    now: TEST_NOW,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
}
