const rateLimit = require('@fastify/rate-limit');
const {createAuthenticationHook} = require('../authentication');
const {
  createAddressRateLimitHook,
  createUserRateLimitHook,
} = require('../rateLimits');
const {registerAccountRoute} = require('./accountRoute');
const {registerFileRoutes} = require('./fileRoutes');
const {registerHealthRoute} = require('./healthRoute');
const {registerSyncRoute} = require('./syncRoute');

async function registerUserRoutes(app, {repository, verifiers, limits}) {
  await app.register(rateLimit, {global: false});
  app.decorateRequest('userId', null);

  // onRequest hooks run before the body is read.
  app.addHook(
    'onRequest',
    createAddressRateLimitHook(app, limits.maxAddressRequestsPerMinute),
  );
  app.addHook('onRequest', createAuthenticationHook(repository, verifiers));
  app.addHook(
    'onRequest',
    createUserRateLimitHook(repository, limits.maxUserRequestsPerMinute),
  );

  app.register(registerSyncRoute, {repository, limits});
  app.register(registerFileRoutes, {repository, limits});
  app.register(registerAccountRoute, {repository});
}

/** The Fastify plugin that adds every route of the API. */
async function registerRoutes(app, {repository, verifiers, limits}) {
  app.register(registerHealthRoute, {repository});
  app.register(registerUserRoutes, {repository, verifiers, limits});
}

module.exports = {registerRoutes};
