const path = require('node:path');
const {runner: runMigrations} = require('node-pg-migrate');
const {Pool, TypeOverrides, types} = require('pg');
const {createFileQueries} = require('./fileQueries');
const {createRecordQueries} = require('./recordQueries');
const {createUserQueries} = require('./userQueries');

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');
const MAX_CONNECTION_COUNT = 10;
const CONNECTION_TIMEOUT_MS = 10 * 1000;
const STATEMENT_TIMEOUT_MS = 5 * 60 * 1000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30 * 1000;

/**
 * pg emits 'error' when it loses a connection, which ends the process unless a listener exists.
 * No action is needed: any query on the connection rejects, and the pool discards it.
 */
function ignoreConnectionError() {}

function createPool(databaseUrl) {
  // The routes accept only safe integers, so every bigint fits a Number.
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.INT8, Number);

  const pool = new Pool({
    connectionString: databaseUrl,
    types: typeParsers,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Releases the lock on a user's row if this instance becomes unreachable in a transaction.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));
  return pool;
}

function createQueries(database) {
  return {
    ...createUserQueries(database),
    ...createRecordQueries(database),
    ...createFileQueries(database),
  };
}

async function runTransaction(pool, operation) {
  const client = await pool.connect();
  let rollbackError;
  try {
    // At this level, a statement that follows the lock sees the writes of the lock's previous holder.
    await client.query('BEGIN ISOLATION LEVEL READ COMMITTED');
    const result = await operation(createQueries(client));
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(reason => {
      rollbackError = reason;
    });
    throw error;
  } finally {
    // With an error argument, the pool closes the connection instead of reusing it.
    client.release(rollbackError);
  }
}

/** Applies pending migrations and resolves to the repository. Instances that start together migrate in turn. */
async function openPostgresRepository(databaseUrl) {
  await runMigrations({
    databaseUrl: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    },
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    // The library's progress lines are not JSON. A failure is also thrown.
    log: () => {},
  });

  const pool = createPool(databaseUrl);
  return {
    ...createQueries(pool),
    runTransaction: operation => runTransaction(pool, operation),
    checkConnection: () => pool.query('SELECT 1'),
    close: () => pool.end(),
  };
}

module.exports = {openPostgresRepository};
