const {waitUntil} = require('./waitUntil');

/**
 * Blocks each push between its record upsert and its commit, with a trigger that makes the update
 * of the user's counters wait for an advisory lock. The lock ends with the test of `context`.
 */
async function blockUserUpdates(context, database) {
  const client = await database.connectClient();
  const releaseLock = () => client.end();
  context.after(releaseLock);
  await client.query(`
    CREATE OR REPLACE FUNCTION wait_for_lock() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN PERFORM pg_advisory_xact_lock_shared(1); RETURN NULL; END';
    CREATE OR REPLACE TRIGGER block_update AFTER UPDATE OF last_sequence ON users
      EXECUTE FUNCTION wait_for_lock();
    SELECT pg_advisory_lock(1)`);

  async function findBlockedBackendPid() {
    const {rows} = await client.query(
      "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'",
    );
    return rows[0]?.pid;
  }

  return {
    waitForBlockedBackend: () => waitUntil(findBlockedBackendPid),
    releaseLock,
  };
}

module.exports = {blockUserUpdates};
