const {ApiError} = require('../ApiError');

/**
 * Runs `operation(transaction, user)` while it holds the lock on the user's row, so that the
 * writes of one user commit in order on all instances. `user` is `{lastSequence, storageBytes}`.
 */
function runUserTransaction(repository, userId, operation) {
  return repository.runTransaction(async transaction => {
    const user = await transaction.lockUser(userId);
    if (user === null) {
      throw new ApiError(
        'unauthorized',
        'The account was deleted during the request.',
      );
    }
    return operation(transaction, user);
  });
}

function sumSizeBytes(items) {
  return items.reduce((total, item) => total + item.sizeBytes, 0);
}

/** Returns the storage of `user` after a write. Throws if the write raises it above `maxStorageBytes`. */
function calculateStorageBytes(user, {added, removed}, maxStorageBytes) {
  const growthBytes = sumSizeBytes(added) - sumSizeBytes(removed);
  const storageBytes = user.storageBytes + growthBytes;
  if (growthBytes > 0 && storageBytes > maxStorageBytes) {
    throw new ApiError(
      'storage_full',
      `The account would hold ${storageBytes} bytes; the limit is ${maxStorageBytes}.`,
    );
  }
  return storageBytes;
}

module.exports = {calculateStorageBytes, runUserTransaction};
