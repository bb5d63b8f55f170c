/** The entry point of the fake server. It stores data in memory, or in PostgreSQL if DATABASE_URL is set. */
const {createLoggerOptions} = require('../../server/src/logging');
const {
  openPostgresRepository,
} = require('../../server/src/postgres/postgresRepository');
const {
  reportStartupFailure,
  startServer,
} = require('../../server/src/startServer');
const {createFakeServer} = require('./createFakeServer');
const {createMemoryRepository} = require('./memoryRepository');

async function startFakeServer({API_PORT, DATABASE_URL}) {
  const repository = DATABASE_URL
    ? await openPostgresRepository(DATABASE_URL)
    : createMemoryRepository();
  const {app} = createFakeServer({
    repository,
    logger: createLoggerOptions('warn'),
  });
  const url = await startServer({
    app,
    repository,
    host: '127.0.0.1',
    port: Number(API_PORT || 8787),
  });
  console.log(
    `Fake server (${DATABASE_URL ? 'PostgreSQL' : 'in memory'}): ${url}`,
  );
}

startFakeServer(process.env).catch(reportStartupFailure);
