const {after, before, describe} = require('node:test');
const {createFakeServer} = require('../../../dev/server/createFakeServer');
const {
  createMemoryRepository,
} = require('../../../dev/server/memoryRepository');
const {
  openPostgresRepository,
} = require('../../src/postgres/postgresRepository');
const {createApiClient} = require('./apiClient');
const {createTestDatabase} = require('./database');

/**
 * Serves the routes on loopback for the enclosing `describe`. `storage` is 'memory' or 'PostgreSQL'.
 * The returned object gets its fields before the first test.
 */
function setUpServer(storage) {
  const apps = [];
  const server = {startInstance};

  /** Starts another instance on the same repository, with `limits` replacing the defaults. */
  async function startInstance(limits) {
    const instance = createFakeServer({repository: server.repository, limits});
    apps.push(instance.app);
    const url = await instance.app.listen({host: '127.0.0.1', port: 0});
    return {...instance, createClient: login => createApiClient(url, login)};
  }

  before(async () => {
    if (storage === 'PostgreSQL') {
      server.database = await createTestDatabase();
      server.repository = await openPostgresRepository(server.database.url);
    } else {
      server.repository = createMemoryRepository();
    }
    Object.assign(server, await startInstance());
  });

  after(async () => {
    for (const app of apps) {
      app.server.closeAllConnections();
      await app.close();
    }
    await server.repository?.close();
    await server.database?.drop();
  });

  return server;
}

/** Defines the same tests for both repositories. */
function describeContract(name, defineTests) {
  for (const storage of ['memory', 'PostgreSQL']) {
    describe(`${name} (${storage})`, () => defineTests(setUpServer(storage)));
  }
}

module.exports = {describeContract, setUpServer};
