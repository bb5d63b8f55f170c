/** Returns the repository's record methods. `database` is a pool or the client of a transaction. */
function createRecordQueries(database) {
  return {
    /** Resolves to `{id, updatedAt, sizeBytes}` for each of `ids` that is stored. */
    async findRecordVersions(userId, ids) {
      // Not a named statement: a plan cached while the table is small would scan the table.
      const {rows} = await database.query({
        text: `
          SELECT id, updated_at AS "updatedAt", size_bytes AS "sizeBytes"
          FROM records WHERE user_id::text || id = ANY($1)`,
        values: [ids.map(id => userId + id)],
      });
      return rows;
    },

    /** Inserts or replaces `rows`, whose ids must be distinct. */
    async upsertRecords(userId, rows) {
      await database.query({
        name: 'upsertRecords',
        text: `
          INSERT INTO records
            (user_id, id, sequence, updated_at, deleted_at, metadata_json, data_json, size_bytes)
          SELECT $1, * FROM unnest(
            $2::text[], $3::bigint[], $4::bigint[], $5::bigint[], $6::text[], $7::text[], $8::integer[]
          )
          ON CONFLICT ((user_id::text || id)) DO UPDATE SET
            sequence = excluded.sequence,
            updated_at = excluded.updated_at,
            deleted_at = excluded.deleted_at,
            metadata_json = excluded.metadata_json,
            data_json = excluded.data_json,
            size_bytes = excluded.size_bytes`,
        values: [
          userId,
          rows.map(row => row.id),
          rows.map(row => row.sequence),
          rows.map(row => row.updatedAt),
          rows.map(row => row.deletedAt),
          rows.map(row => row.metadataJson),
          rows.map(row => row.dataJson),
          rows.map(row => row.sizeBytes),
        ],
      });
    },

    /** Resolves to `{rows, hasMore}`: the first rows of a sequence range that fit `maxRowCount` and `maxBytes`. */
    async readRecordPage(
      userId,
      {afterSequence, maxSequence, maxRowCount, maxBytes},
    ) {
      const {rows} = await database.query({
        name: 'readRecordPage',
        text: `
          SELECT sequence, metadata_json AS "metadataJson", data_json AS "dataJson", has_next AS "hasNext"
          FROM (
            SELECT sequence, metadata_json, data_json,
              sum(size_bytes) OVER by_sequence AS total_bytes,
              lead(sequence) OVER by_sequence IS NOT NULL AS has_next
            FROM records
            WHERE user_id = $1 AND sequence > $2 AND sequence <= $3
            WINDOW by_sequence AS (ORDER BY sequence ROWS UNBOUNDED PRECEDING)
            ORDER BY sequence LIMIT $4
          ) AS page
          WHERE total_bytes <= $5
          ORDER BY sequence`,
        values: [userId, afterSequence, maxSequence, maxRowCount, maxBytes],
      });
      return {rows, hasMore: rows.at(-1)?.hasNext ?? false};
    },

    async listUserIdsToPurge(maxDeletedAt) {
      const {rows} = await database.query({
        name: 'listUserIdsToPurge',
        text: `
          SELECT DISTINCT user_id AS "userId" FROM records
          WHERE deleted_at <= $1 AND data_json IS NOT NULL`,
        values: [maxDeletedAt],
      });
      return rows.map(row => row.userId);
    },

    /** Erases the data of the user's records deleted up to `maxDeletedAt`, and resolves to the bytes freed. */
    async eraseTombstoneData(userId, maxDeletedAt) {
      // The SELECT reads the rows as they were before the UPDATE of the same statement.
      const {rows} = await database.query({
        name: 'eraseTombstoneData',
        text: `
          WITH erased AS (
            UPDATE records SET data_json = NULL, size_bytes = size_bytes - octet_length(data_json)
            WHERE user_id = $1 AND deleted_at <= $2 AND data_json IS NOT NULL
          )
          SELECT coalesce(sum(octet_length(data_json)), 0) AS "freedBytes" FROM records
          WHERE user_id = $1 AND deleted_at <= $2 AND data_json IS NOT NULL`,
        values: [userId, maxDeletedAt],
      });
      return rows[0].freedBytes;
    },
  };
}

module.exports = {createRecordQueries};
