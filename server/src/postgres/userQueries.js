/** Returns the repository's user methods. `database` is a pool or the client of a transaction. */
function createUserQueries(database) {
  return {
    /** Resolves to the user's id. It writes nothing, and so waits for no lock, if the user exists. */
    async findOrCreateUser(provider, subject) {
      // DO NOTHING would return no row when a concurrent request creates the same user.
      const {rows} = await database.query({
        name: 'findOrCreateUser',
        text: `
          WITH existing AS (
            SELECT id FROM users WHERE provider = $1 AND subject = $2
          ), created AS (
            INSERT INTO users (provider, subject)
            SELECT $1, $2 WHERE NOT EXISTS (SELECT FROM existing)
            ON CONFLICT (provider, subject) DO UPDATE SET subject = excluded.subject
            RETURNING id
          )
          SELECT id FROM existing UNION ALL SELECT id FROM created`,
        values: [provider, subject],
      });
      return rows[0].id;
    },

    /** Locks the user's row until the transaction ends. Resolves to its counters, or to null. */
    async lockUser(userId) {
      const {rows} = await database.query({
        name: 'lockUser',
        text: `
          SELECT last_sequence AS "lastSequence", storage_bytes AS "storageBytes"
          FROM users WHERE id = $1 FOR UPDATE`,
        values: [userId],
      });
      return rows[0] ?? null;
    },

    async updateUser(userId, {lastSequence, storageBytes}) {
      await database.query({
        name: 'updateUser',
        text: 'UPDATE users SET last_sequence = $2, storage_bytes = $3 WHERE id = $1',
        values: [userId, lastSequence, storageBytes],
      });
    },

    /** Deletes the user and, by cascade, the user's records and files. */
    async deleteUser(userId) {
      await database.query({
        name: 'deleteUser',
        text: `
          WITH deleted_count AS (DELETE FROM request_counts WHERE user_id = $1)
          DELETE FROM users WHERE id = $1`,
        values: [userId],
      });
    },

    /** Resolves to the user's request count in the latest window. An instance with a slow clock cannot reset it. */
    async incrementRequestCount(userId, windowStart) {
      const {rows} = await database.query({
        name: 'incrementRequestCount',
        text: `
          INSERT INTO request_counts AS stored (user_id, window_start, request_count)
          VALUES ($1, $2, 1)
          ON CONFLICT (user_id) DO UPDATE SET
            request_count = CASE WHEN $2 > stored.window_start THEN 1 ELSE stored.request_count + 1 END,
            window_start = greatest($2, stored.window_start)
          RETURNING request_count AS "requestCount"`,
        values: [userId, windowStart],
      });
      return rows[0].requestCount;
    },
  };
}

module.exports = {createUserQueries};
