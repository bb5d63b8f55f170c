import {createObservableState} from './observableState';

const MAX_BATCH_KEY_COUNT = 999;
const MAX_ROW_BYTES = 2 * 1024 * 1024;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function checkBatchSize(keys) {
  if (keys.length > MAX_BATCH_KEY_COUNT) {
    throw new Error(`Too many SQL variables: ${keys.length} keys`);
  }
}

function checkRowSize(key, row) {
  const mayExceedLimit =
    row.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_ROW_BYTES;
  if (mayExceedLimit && new TextEncoder().encode(row).length > MAX_ROW_BYTES) {
    throw new Error(`Row "${key}" is too big to fit into CursorWindow`);
  }
}

/** Stands in for AsyncStorage, with Android's limits on batch and row size. */
export function createFakeDatabases(disk) {
  const state = createObservableState({
    isReadFailing: false,
    isWriteFailing: false,
  });

  function openDatabase(name) {
    const getDiskKey = key => `database:${name}:${key}`;

    async function getMany(keys) {
      if (state.getValue().isReadFailing) {
        throw new Error(`Database "${name}" is malformed`);
      }
      checkBatchSize(keys);
      const rows = await disk.getMany(keys.map(getDiskKey));
      keys.forEach((key, index) => checkRowSize(key, rows[index] ?? ''));
      return Object.fromEntries(
        keys.map((key, index) => [key, rows[index] ?? null]),
      );
    }

    async function setMany(rows) {
      if (state.getValue().isWriteFailing) {
        throw new Error(`Database "${name}" or its disk is full`);
      }
      checkBatchSize(Object.keys(rows));
      await disk.setMany(
        Object.entries(rows).map(([key, row]) => [getDiskKey(key), row]),
      );
    }

    return {
      getItem: async key => (await getMany([key]))[key],
      getMany,
      setMany,
    };
  }

  return {state, openDatabase};
}
