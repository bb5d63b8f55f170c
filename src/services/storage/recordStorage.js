import {Mutex} from 'async-mutex';
import {listSnapshotFiles} from '~services/snapshots/snapshotDirectory';
import {
  getDatabaseName,
  readCurrentGeneration,
  writeCurrentGeneration,
} from './databaseGeneration';
import {buildChangedRows, readState} from './databaseRows';
import {StorageReadError} from './StorageReadError';

// An iPhone restored from a device backup has its snapshot files and no database.
async function checkIsFirstLaunch(fileSystem) {
  const snapshotCount = (await listSnapshotFiles(fileSystem)).length;
  if (snapshotCount > 0) {
    throw new StorageReadError(
      'missing',
      `The database is empty, but ${snapshotCount} snapshots exist`,
    );
  }
}

/**
 * Returns the storage engine. Its operations run one at a time, because AsyncStorage does not
 * order calls. Writes are dropped until a read has succeeded, so unreadable data stays intact.
 */
export function createRecordStorage({databases, fileSystem}) {
  const mutex = new Mutex();
  let writableDatabase = null;
  let storedState = null;
  // The keys of writes that rejected. AsyncStorage reads rows back after writing them, so such a write may have committed.
  const uncertainKeys = new Set();

  function loadState() {
    return mutex.runExclusive(async () => {
      const generation = await readCurrentGeneration(fileSystem);
      const database = databases.openDatabase(getDatabaseName(generation));
      storedState = await readState(database);
      if (storedState === null) {
        await checkIsFirstLaunch(fileSystem);
      }
      writableDatabase = database;
      return storedState;
    });
  }

  /** Commits the changed rows of `state` atomically. Rejects if the write fails. */
  async function saveState(state) {
    if (!writableDatabase) {
      return;
    }
    await mutex.runExclusive(async () => {
      const rows = buildChangedRows(state, storedState, uncertainKeys);
      Object.keys(rows).forEach(key => uncertainKeys.add(key));
      await writableDatabase.setMany(rows);
      uncertainKeys.clear();
      storedState = state;
    });
  }

  /**
   * Writes `state` to a new database, and switches to it once it can be read back. Resolves to
   * the state that was read. The current database is not modified.
   */
  function createNextDatabase(state) {
    return mutex.runExclusive(async () => {
      const generation = (await readCurrentGeneration(fileSystem)) + 1;
      const database = databases.openDatabase(getDatabaseName(generation));
      await database.setMany(buildChangedRows(state, null));
      const loadedState = await readState(database);
      await writeCurrentGeneration(fileSystem, generation);
      storedState = loadedState;
      writableDatabase = database;
      return loadedState;
    });
  }

  return {loadState, saveState, createNextDatabase};
}
