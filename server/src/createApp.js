const fastify = require('fastify');
const {ApiError} = require('./ApiError');
const {sendError} = require('./errorHandler');

const REQUEST_TIMEOUT_MS = 5 * 60 * 1000;

/** Returns a Fastify instance with the API's error format and response headers, and no routes. */
function createApp({logger, trustProxy}) {
  const app = fastify({
    logger,
    trustProxy,
    requestTimeout: REQUEST_TIMEOUT_MS,
    return503OnClosing: false,
    frameworkErrors: sendError,
    // Coercion would store a null `updatedAt` as 0 instead of refusing it.
    ajv: {customOptions: {coerceTypes: false}},
  });

  app.setErrorHandler(sendError);
  app.setNotFoundHandler(async () => {
    throw new ApiError('not_found', 'No route matches the method and path.');
  });
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    reply.header('x-content-type-options', 'nosniff');
  });
  return app;
}

module.exports = {createApp};
