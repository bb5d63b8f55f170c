const {ApiError} = require('./ApiError');

const WINDOW_MS = 60 * 1000;

function createRateLimitError(maxRequestCount, scope) {
  return new ApiError(
    'rate_limited',
    `The limit is ${maxRequestCount} requests a minute per ${scope}.`,
  );
}

/**
 * Returns a hook that limits each IP address before its token is verified. It counts in this
 * process, so that refused requests reach neither the database nor a sign-in provider.
 */
function createAddressRateLimitHook(app, maxRequestCount) {
  return app.rateLimit({
    max: maxRequestCount,
    timeWindow: WINDOW_MS,
    errorResponseBuilder: () =>
      createRateLimitError(maxRequestCount, 'IP address'),
  });
}

/** Returns a hook that limits each user. It counts in the repository, so that all instances share the limit. */
function createUserRateLimitHook(repository, maxRequestCount) {
  return async function limitUserRate(request, reply) {
    const now = Date.now();
    const elapsedMs = now % WINDOW_MS;
    const requestCount = await repository.incrementRequestCount(
      request.userId,
      now - elapsedMs,
    );
    if (requestCount > maxRequestCount) {
      reply.header('retry-after', Math.ceil((WINDOW_MS - elapsedMs) / 1000));
      throw createRateLimitError(maxRequestCount, 'user');
    }
  };
}

module.exports = {createAddressRateLimitHook, createUserRateLimitHook};
