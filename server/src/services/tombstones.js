const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

async function purgeUserTombstones(transaction, userId, maxDeletedAt) {
  const user = await transaction.lockUser(userId);
  if (user === null) {
    return;
  }
  const freedBytes = await transaction.eraseTombstoneData(userId, maxDeletedAt);
  await transaction.updateUser(userId, {
    ...user,
    storageBytes: user.storageBytes - freedBytes,
  });
}

/**
 * Erases the `data` of records deleted at least 30 days before `now`. Sequence numbers do not
 * change, because each phone purges its own copy. Several instances can run this at once.
 */
async function purgeTombstones(repository, now) {
  const maxDeletedAt = now - RETENTION_MS;
  for (const userId of await repository.listUserIdsToPurge(maxDeletedAt)) {
    await repository.runTransaction(transaction =>
      purgeUserTombstones(transaction, userId, maxDeletedAt),
    );
  }
}

module.exports = {purgeTombstones};
