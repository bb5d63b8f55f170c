const {purgeTombstones} = require('./services/tombstones');

const PURGE_INTERVAL_MS = 60 * 60 * 1000;
const SHUTDOWN_TIMEOUT_MS = 25 * 1000;

/** Purges tombstones now and every hour. Returns a function that stops the schedule and waits for a running purge. */
function schedulePurge(repository, logger) {
  let currentPurge;
  function startPurge() {
    currentPurge = purgeTombstones(repository, Date.now()).catch(error =>
      logger.error({err: error}, 'tombstone purge failed'),
    );
  }

  startPurge();
  const interval = setInterval(startPurge, PURGE_INTERVAL_MS);
  return async function stopPurge() {
    clearInterval(interval);
    await currentPurge;
  };
}

/** On SIGINT or SIGTERM, stops listening, finishes the requests in progress and closes `app`. */
function closeOnSignal(app) {
  let isClosing = false;

  // Without this header, a keep-alive connection stays open after its last response and delays the exit.
  app.addHook('onSend', async (request, reply) => {
    if (isClosing) {
      reply.header('connection', 'close');
    }
  });

  async function closeApp(signal) {
    if (isClosing) {
      return;
    }
    isClosing = true;
    app.log.info({signal}, 'shutting down');
    setTimeout(
      () => app.server.closeAllConnections(),
      SHUTDOWN_TIMEOUT_MS,
    ).unref();
    await app.close();
  }

  process.on('SIGINT', closeApp);
  process.on('SIGTERM', closeApp);
}

/** Serves `app` until the process is signalled, then closes `repository`. Resolves to the server's URL. */
function startServer({app, repository, host, port}) {
  const stopPurge = schedulePurge(repository, app.log);
  app.addHook('onClose', async () => {
    await stopPurge();
    await repository.close();
  });
  closeOnSignal(app);
  return app.listen({host, port});
}

/** Prints the reason that the server did not start, and exits with status 1. */
function reportStartupFailure(error) {
  // A refused connection to a host with several addresses is an AggregateError with an empty message.
  console.error(`The server did not start: ${error.message || error.code}`);
  process.exit(1);
}

module.exports = {reportStartupFailure, startServer};
