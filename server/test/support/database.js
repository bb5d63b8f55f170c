const {randomBytes} = require('node:crypto');
const {existsSync} = require('node:fs');
const {userInfo} = require('node:os');
const {Client} = require('pg');

const LINUX_SOCKET_DIRECTORY = '/var/run/postgresql';

/** Returns DATABASE_URL, or else the address of the local server with the defaults of psql. */
function getServerUrl() {
  const {DATABASE_URL, PGHOST, PGUSER} = process.env;
  if (DATABASE_URL) {
    return DATABASE_URL;
  }
  const localHost = existsSync(LINUX_SOCKET_DIRECTORY)
    ? LINUX_SOCKET_DIRECTORY
    : 'localhost';
  const query = new URLSearchParams({
    host: PGHOST || localHost,
    user: PGUSER || userInfo().username,
  });
  return `postgres:///postgres?${query}`;
}

async function connectClient(databaseUrl) {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  return client;
}

/** Resolves to the rows of one statement, run on a connection of its own. */
async function queryRows(databaseUrl, text, values) {
  const client = await connectClient(databaseUrl);
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database with a random name. */
async function createTestDatabase() {
  const serverUrl = getServerUrl();
  const name = `shimebi_test_${randomBytes(8).toString('hex')}`;
  const url = new URL(serverUrl);
  url.pathname = `/${name}`;
  await queryRows(
    serverUrl,
    `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`,
  );
  return {
    url: url.href,
    connectClient: () => connectClient(url.href),
    queryRows: (text, values) => queryRows(url.href, text, values),
    drop: () =>
      queryRows(serverUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}

async function exitUnlessDatabaseIsUsable() {
  try {
    const database = await createTestDatabase();
    await database.drop();
  } catch (error) {
    const reason = error.message || error.code;
    console.error(
      `Cannot use PostgreSQL (${reason}). Start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/postgres for a role with CREATEDB.`,
    );
    process.exit(1);
  }
}

module.exports = {createTestDatabase, exitUnlessDatabaseIsUsable};
