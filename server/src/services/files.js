const {randomUUID} = require('node:crypto');
const {calculateStorageBytes, runUserTransaction} = require('./users');

function describeFile(id, content) {
  return {id, createdAt: Date.now(), sizeBytes: content.length};
}

/** Stores a backup, deletes those beyond the newest `maxBackupCount`, and resolves to `{id, createdAt, sizeBytes}`. */
function saveBackup(repository, limits, {userId, content}) {
  return runUserTransaction(repository, userId, async (transaction, user) => {
    const backup = describeFile(randomUUID(), content);
    const storedBackups = await transaction.listFiles(userId, 'backup');
    const expiredBackups = storedBackups.slice(limits.maxBackupCount - 1);
    const storageBytes = calculateStorageBytes(
      user,
      {added: [backup], removed: expiredBackups},
      limits.maxStorageBytes,
    );

    await transaction.insertFile(userId, 'backup', {...backup, content});
    await transaction.deleteFiles(
      userId,
      'backup',
      expiredBackups.map(({id}) => id),
    );
    await transaction.updateUser(userId, {...user, storageBytes});
    return backup;
  });
}

/** Stores a receipt. A receipt is immutable, so a repeated `id` keeps its first content. */
function saveReceipt(repository, limits, {userId, id, content}) {
  return runUserTransaction(repository, userId, async (transaction, user) => {
    if (await transaction.hasFile(userId, 'receipt', id)) {
      return;
    }
    const receipt = describeFile(id, content);
    const storageBytes = calculateStorageBytes(
      user,
      {added: [receipt], removed: []},
      limits.maxStorageBytes,
    );

    await transaction.insertFile(userId, 'receipt', {...receipt, content});
    await transaction.updateUser(userId, {...user, storageBytes});
  });
}

module.exports = {saveBackup, saveReceipt};
