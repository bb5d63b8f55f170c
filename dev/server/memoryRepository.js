const {randomUUID} = require('node:crypto');
const {Mutex} = require('async-mutex');

function createAccount() {
  return {
    user: {lastSequence: 0, storageBytes: 0},
    requestWindow: {start: 0, count: 0},
    // In sequence order.
    rowsById: new Map(),
    // In upload order.
    filesByKind: {backup: new Map(), receipt: new Map()},
  };
}

function listRowsToPurge(account, maxDeletedAt) {
  return [...account.rowsById.values()].filter(
    ({deletedAt, dataJson}) =>
      deletedAt !== null && deletedAt <= maxDeletedAt && dataJson !== null,
  );
}

/**
 * Returns an in-memory repository with the methods of server/src/postgres. Transactions run one
 * at a time and have no rollback, since the services refuse a request before its first write.
 */
function createMemoryRepository() {
  const userIdsByLogin = new Map();
  const accountsByUserId = new Map();
  const transactionMutex = new Mutex();

  /** A deleted user reads as an empty account, as in SQL. */
  function getAccount(userId) {
    return accountsByUserId.get(userId) ?? createAccount();
  }

  function getFiles(userId, kind) {
    return getAccount(userId).filesByKind[kind];
  }

  const repository = {
    runTransaction(operation) {
      return transactionMutex.runExclusive(() => operation(repository));
    },

    async checkConnection() {},

    async close() {},

    async findOrCreateUser(provider, subject) {
      const login = `${provider}:${subject}`;
      if (!accountsByUserId.has(userIdsByLogin.get(login))) {
        const userId = randomUUID();
        userIdsByLogin.set(login, userId);
        accountsByUserId.set(userId, createAccount());
      }
      return userIdsByLogin.get(login);
    },

    async lockUser(userId) {
      return accountsByUserId.get(userId)?.user ?? null;
    },

    async updateUser(userId, user) {
      getAccount(userId).user = user;
    },

    async deleteUser(userId) {
      await repository.runTransaction(() => accountsByUserId.delete(userId));
    },

    async incrementRequestCount(userId, windowStart) {
      const account = getAccount(userId);
      if (windowStart > account.requestWindow.start) {
        account.requestWindow = {start: windowStart, count: 0};
      }
      account.requestWindow.count += 1;
      return account.requestWindow.count;
    },

    async findRecordVersions(userId, ids) {
      const {rowsById} = getAccount(userId);
      return [...new Set(ids)].flatMap(id => rowsById.get(id) ?? []);
    },

    async upsertRecords(userId, rows) {
      const {rowsById} = getAccount(userId);
      for (const row of rows) {
        rowsById.delete(row.id);
        rowsById.set(row.id, row);
      }
    },

    async readRecordPage(
      userId,
      {afterSequence, maxSequence, maxRowCount, maxBytes},
    ) {
      const rowsInRange = [...getAccount(userId).rowsById.values()].filter(
        ({sequence}) => sequence > afterSequence && sequence <= maxSequence,
      );
      let totalBytes = 0;
      const rows = rowsInRange.slice(0, maxRowCount).filter(row => {
        totalBytes += row.sizeBytes;
        return totalBytes <= maxBytes;
      });
      return {rows, hasMore: rows.length < rowsInRange.length};
    },

    async listUserIdsToPurge(maxDeletedAt) {
      return [...accountsByUserId.keys()].filter(
        userId => listRowsToPurge(getAccount(userId), maxDeletedAt).length > 0,
      );
    },

    async eraseTombstoneData(userId, maxDeletedAt) {
      let freedBytes = 0;
      for (const row of listRowsToPurge(getAccount(userId), maxDeletedAt)) {
        const dataBytes = Buffer.byteLength(row.dataJson);
        row.dataJson = null;
        row.sizeBytes -= dataBytes;
        freedBytes += dataBytes;
      }
      return freedBytes;
    },

    async listFiles(userId, kind) {
      return [...getFiles(userId, kind).values()]
        .map(({id, createdAt, sizeBytes}) => ({id, createdAt, sizeBytes}))
        .reverse();
    },

    async hasFile(userId, kind, id) {
      return getFiles(userId, kind).has(id);
    },

    async readFile(userId, kind, id) {
      return getFiles(userId, kind).get(id)?.content ?? null;
    },

    async insertFile(userId, kind, file) {
      getFiles(userId, kind).set(file.id, file);
    },

    async deleteFiles(userId, kind, ids) {
      ids.forEach(id => getFiles(userId, kind).delete(id));
    },
  };
  return repository;
}

module.exports = {createMemoryRepository};
