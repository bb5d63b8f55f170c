const cors = require('@fastify/cors');
const {ApiError} = require('../../server/src/ApiError');
const {readBearerToken} = require('../../server/src/authentication');
const {createApp} = require('../../server/src/createApp');
const {LIMITS} = require('../../server/src/limits');
const {registerRoutes} = require('../../server/src/routes/registerRoutes');
const {purgeTombstones} = require('../../server/src/services/tombstones');
const {createMemoryRepository} = require('./memoryRepository');
const {parseTestLogin} = require('./testLogin');

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

// The default delay exceeds the app's 20-second timeout.
const DEFAULT_BEHAVIOR = {mode: 'normal', delayMs: 25000};

// Tests and benchmarks send faster than a phone, from one address and often under a frozen clock.
const UNLIMITED_RATES = {
  maxUserRequestsPerMinute: Number.MAX_SAFE_INTEGER,
  maxAddressRequestsPerMinute: Number.MAX_SAFE_INTEGER,
};

const behaviorSchema = {
  type: 'object',
  required: ['mode'],
  additionalProperties: false,
  properties: {
    mode: {enum: ['normal', 'delay', 'unauthorized', 'fail']},
    delayMs: {type: 'integer', minimum: 0, maximum: 600000},
  },
};

/** Resolves after `delayMs`, or when the client disconnects. The request then runs as usual. */
function delayRequest(reply, delayMs) {
  return new Promise(resolve => {
    const timer = setTimeout(resolve, delayMs);
    reply.raw.once('close', () => {
      clearTimeout(timer);
      resolve();
    });
  });
}

async function applyBehavior({mode, delayMs}, reply) {
  if (mode === 'delay') {
    await delayRequest(reply, delayMs);
  } else if (mode === 'unauthorized') {
    throw new ApiError('unauthorized', 'The fake server mode is unauthorized.');
  } else if (mode === 'fail') {
    throw new ApiError('internal_error', 'The fake server mode is fail.');
  }
}

/**
 * Returns the real routes with test logins, not yet listening:
 * - `app` is the Fastify instance, for `app.inject` or `app.listen`.
 * - `setBehavior(loginName, {mode, delayMs})` changes the responses to one test login, as does
 *   `PUT /dev/behaviors/:loginName`. `mode` is 'normal', 'delay', 'unauthorized' or 'fail'.
 * - `purgeTombstones(now)` runs the 30-day purge.
 */
function createFakeServer({
  repository = createMemoryRepository(),
  limits,
  logger,
} = {}) {
  const behaviorsByLoginName = new Map();
  const app = createApp({logger});

  function getBehavior(loginName) {
    return {...DEFAULT_BEHAVIOR, ...behaviorsByLoginName.get(loginName)};
  }

  function setBehavior(loginName, behavior) {
    behaviorsByLoginName.set(loginName, behavior);
  }

  app.register(cors, {
    origin: LOOPBACK_ORIGIN,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
  });
  // The scope keeps the behaviors from applying to the control route.
  app.register(async scope => {
    scope.addHook('preHandler', async (request, reply) => {
      const loginName = parseTestLogin(readBearerToken(request));
      await applyBehavior(getBehavior(loginName), reply);
    });
    scope.register(registerRoutes, {
      repository,
      verifiers: {apple: parseTestLogin, google: parseTestLogin},
      limits: {...LIMITS, ...UNLIMITED_RATES, ...limits},
    });
  });

  app.get('/dev/behaviors/:loginName', async ({params}) =>
    getBehavior(params.loginName),
  );
  app.put(
    '/dev/behaviors/:loginName',
    {schema: {body: behaviorSchema}},
    async ({params, body}) => {
      setBehavior(params.loginName, body);
      return getBehavior(params.loginName);
    },
  );

  return {
    app,
    setBehavior,
    purgeTombstones: now => purgeTombstones(repository, now),
  };
}

module.exports = {createFakeServer};
