const {calculateStorageBytes, runUserTransaction} = require('./users');

/** Returns a Map by id of the pushed rows that are newer than both the stored row and any earlier row of the batch. */
function selectNewerRows(pushedRows, storedVersions) {
  const updateTimesById = new Map(
    storedVersions.map(version => [version.id, version.updatedAt]),
  );
  const newerRowsById = new Map();
  for (const row of pushedRows) {
    if (row.updatedAt > (updateTimesById.get(row.id) ?? -Infinity)) {
      updateTimesById.set(row.id, row.updatedAt);
      newerRowsById.set(row.id, row);
    }
  }
  return newerRowsById;
}

/** Stores the rows that are new or newer, and resolves to the user's last sequence number. */
async function pushRows(transaction, limits, {userId, user, pushedRows}) {
  const storedVersions = await transaction.findRecordVersions(
    userId,
    pushedRows.map(row => row.id),
  );
  const newerRowsById = selectNewerRows(pushedRows, storedVersions);
  const added = Array.from(newerRowsById.values(), (row, index) => ({
    ...row,
    sequence: user.lastSequence + index + 1,
  }));
  const removed = storedVersions.filter(({id}) => newerRowsById.has(id));
  const storageBytes = calculateStorageBytes(
    user,
    {added, removed},
    limits.maxStorageBytes,
  );
  const lastSequence = user.lastSequence + added.length;

  await transaction.upsertRecords(userId, added);
  await transaction.updateUser(userId, {lastSequence, storageBytes});
  return lastSequence;
}

/**
 * Stores `pushedRows` and resolves to `{cursor, hasMore, rows}`: one page of the rows that earlier
 * requests stored after `cursor`. Sequence numbers come from a counter on the locked user row.
 * A database sequence would let numbers commit out of order, and a reader would skip rows.
 */
function syncRecords(repository, limits, {userId, cursor, pushedRows}) {
  return runUserTransaction(repository, userId, async (transaction, user) => {
    const lastSequence =
      pushedRows.length === 0
        ? user.lastSequence
        : await pushRows(transaction, limits, {userId, user, pushedRows});
    const {rows, hasMore} = await transaction.readRecordPage(userId, {
      afterSequence: cursor,
      maxSequence: user.lastSequence,
      maxRowCount: limits.maxPageRecordCount,
      maxBytes: limits.maxPageBytes,
    });
    return {
      cursor: hasMore ? rows.at(-1).sequence : lastSequence,
      hasMore,
      rows,
    };
  });
}

module.exports = {syncRecords};
