/**
 * Returns the repository's file methods. `database` is a pool or the client of a transaction.
 * `kind` is 'backup' or 'receipt'.
 */
function createFileQueries(database) {
  return {
    /** Resolves to `{id, createdAt, sizeBytes}` for each file, newest first. */
    async listFiles(userId, kind) {
      const {rows} = await database.query({
        name: 'listFiles',
        text: `
          SELECT id, created_at AS "createdAt", size_bytes AS "sizeBytes"
          FROM files WHERE user_id = $1 AND kind = $2 ORDER BY upload_order DESC`,
        values: [userId, kind],
      });
      return rows;
    },

    async hasFile(userId, kind, id) {
      const {rowCount} = await database.query({
        name: 'hasFile',
        text: 'SELECT FROM files WHERE user_id = $1 AND kind = $2 AND id = $3',
        values: [userId, kind, id],
      });
      return rowCount > 0;
    },

    /** Resolves to the content of a file as a Buffer, or to null. */
    async readFile(userId, kind, id) {
      const {rows} = await database.query({
        name: 'readFile',
        text: 'SELECT content FROM files WHERE user_id = $1 AND kind = $2 AND id = $3',
        values: [userId, kind, id],
      });
      return rows[0]?.content ?? null;
    },

    async insertFile(userId, kind, {id, createdAt, sizeBytes, content}) {
      await database.query({
        name: 'insertFile',
        text: `
          INSERT INTO files (user_id, kind, id, created_at, size_bytes, content)
          VALUES ($1, $2, $3, $4, $5, $6)`,
        values: [userId, kind, id, createdAt, sizeBytes, content],
      });
    },

    async deleteFiles(userId, kind, ids) {
      await database.query({
        name: 'deleteFiles',
        text: 'DELETE FROM files WHERE user_id = $1 AND kind = $2 AND id = ANY($3)',
        values: [userId, kind, ids],
      });
    },
  };
}

module.exports = {createFileQueries};
