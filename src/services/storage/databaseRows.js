/** Converts between the persisted state and database rows: one row per chunk of an array, and one manifest row. */
import chunk from 'lodash/chunk';
import mapValues from 'lodash/mapValues';
import range from 'lodash/range';
import {FORMAT_VERSION, hasSameElements} from '~domain/records';
import {StorageReadError} from './StorageReadError';

const MANIFEST_KEY = 'manifest';
// SQLite on older Android versions accepts at most 999 keys in one query.
const READ_BATCH_SIZE = 500;

/**
 * Elements per row. The largest valid chunk stays under the 2 MB that Android can read from one row.
 * A write assumes that the stored rows have these sizes, so changing one needs a new FORMAT_VERSION.
 */
export const CHUNK_SIZES = {
  profile: 1,
  client: 100,
  project: 200,
  task: 400,
  document: 12,
  expense: 200,
  dirtyIds: 1000,
};

function getChunkKey(arrayName, chunkIndex) {
  return `${arrayName}.${chunkIndex}`;
}

function listChunkKeys(arrayName, chunkCount) {
  return range(chunkCount).map(chunkIndex =>
    getChunkKey(arrayName, chunkIndex),
  );
}

function splitState({records, ...smallSlices}) {
  const {collections, dirtyIds, ...syncState} = records;
  return {
    arrays: {...collections, dirtyIds},
    slices: {...smallSlices, records: syncState},
  };
}

function joinState({arrays, slices}) {
  const {dirtyIds, ...collections} = arrays;
  return {...slices, records: {...slices.records, collections, dirtyIds}};
}

function countChunks(array, arrayName) {
  return Math.ceil(array.length / CHUNK_SIZES[arrayName]);
}

function buildChunkRows(arrayName, array, storedArray, uncertainKeys) {
  const chunkSize = CHUNK_SIZES[arrayName];
  const rows = {};
  for (const chunkIndex of range(countChunks(array, arrayName))) {
    const key = getChunkKey(arrayName, chunkIndex);
    const start = chunkIndex * chunkSize;
    const getChunk = elements => elements.slice(start, start + chunkSize);
    const isUnchanged =
      array === storedArray ||
      hasSameElements(getChunk(array), getChunk(storedArray));
    if (!isUnchanged || uncertainKeys.has(key)) {
      rows[key] = JSON.stringify(getChunk(array));
    }
  }
  return rows;
}

/**
 * Returns the manifest row of `state`, the rows of the chunks that differ by reference from
 * `storedState` (null for an empty database), and the rows whose keys are in the Set `uncertainKeys`.
 */
export function buildChangedRows(
  state,
  storedState,
  uncertainKeys = new Set(),
) {
  const {arrays, slices} = splitState(state);
  const storedArrays = storedState ? splitState(storedState).arrays : {};
  const manifest = {
    formatVersion: FORMAT_VERSION,
    chunkCounts: mapValues(arrays, countChunks),
    slices,
  };
  const chunkRows = Object.entries(arrays).map(([arrayName, array]) =>
    buildChunkRows(
      arrayName,
      array,
      storedArrays[arrayName] ?? [],
      uncertainKeys,
    ),
  );
  return Object.assign(
    {[MANIFEST_KEY]: JSON.stringify(manifest)},
    ...chunkRows,
  );
}

function parseManifest(manifestRow) {
  const manifest = JSON.parse(manifestRow);
  if (manifest.formatVersion > FORMAT_VERSION) {
    throw new StorageReadError(
      'newerVersion',
      `Stored formatVersion ${manifest.formatVersion} exceeds the supported version ${FORMAT_VERSION}`,
    );
  }
  const hasChunkCounts = Object.keys(CHUNK_SIZES).every(arrayName =>
    Number.isInteger(manifest.chunkCounts?.[arrayName]),
  );
  if (manifest.formatVersion !== FORMAT_VERSION || !hasChunkCounts) {
    throw new Error(
      'Row "manifest" lacks a valid formatVersion or chunkCounts',
    );
  }
  return manifest;
}

function parseChunk(rows, key) {
  const elements = JSON.parse(rows[key]);
  if (!Array.isArray(elements)) {
    throw new Error(`Row "${key}" is missing or is not an array`);
  }
  return elements;
}

async function checkHasNoChunks(database) {
  const rows = await database.getMany(
    Object.keys(CHUNK_SIZES).map(arrayName => getChunkKey(arrayName, 0)),
  );
  if (Object.values(rows).some(Boolean)) {
    throw new Error('Row "manifest" is missing, but chunk rows exist');
  }
}

/** Returns the state stored in `database`, or null if it is empty. Throws if any part is unreadable. */
export async function readState(database) {
  const manifestRow = await database.getItem(MANIFEST_KEY);
  if (manifestRow === null) {
    await checkHasNoChunks(database);
    return null;
  }
  const {chunkCounts, slices} = parseManifest(manifestRow);
  const keysByArray = mapValues(chunkCounts, (chunkCount, arrayName) =>
    listChunkKeys(arrayName, chunkCount),
  );
  const rows = {};
  for (const keys of chunk(
    Object.values(keysByArray).flat(),
    READ_BATCH_SIZE,
  )) {
    Object.assign(rows, await database.getMany(keys));
  }
  const arrays = mapValues(keysByArray, keys =>
    keys.flatMap(key => parseChunk(rows, key)),
  );
  return joinState({arrays, slices});
}
