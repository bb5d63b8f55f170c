/**
 * `collections` maps every record type to an array of records.
 * A `batch` has the same shape and holds only the records to write.
 */
import mapValues from 'lodash/mapValues';

/** The version of the record format in the database, in snapshots and in sync. */
export const FORMAT_VERSION = 1;

/** Parents come before their children. */
export const RECORD_TYPES = [
  'profile',
  'client',
  'project',
  'task',
  'document',
  'expense',
];

/** For each child type: the type of its parent, and the field that holds the parent's id. */
export const PARENT_REFERENCES = {
  project: {type: 'client', field: 'clientId'},
  task: {type: 'project', field: 'projectId'},
  document: {type: 'project', field: 'projectId'},
};

export const PROFILE_ID = 'profile';

export function createEmptyCollections() {
  return Object.fromEntries(RECORD_TYPES.map(type => [type, []]));
}

export function isLiveRecord(record) {
  return record.deletedAt === null;
}

export function markDeleted(record, now) {
  return {...record, deletedAt: now};
}

/** Returns a Map of `records` keyed by id. */
export function indexById(records) {
  const recordsById = new Map();
  records.forEach(record => recordsById.set(record.id, record));
  return recordsById;
}

// An edit keeps every index, so its result shares the Map of the collection that it came from.
const indexesByCollection = new WeakMap();

/** Returns a Map from id to index in `collection`, so that a write does not visit every record. */
function getIndexesById(collection) {
  if (!indexesByCollection.has(collection)) {
    const indexesById = new Map();
    collection.forEach((record, index) => indexesById.set(record.id, index));
    indexesByCollection.set(collection, indexesById);
  }
  return indexesByCollection.get(collection);
}

/** Returns the record with `id` in `collection`, deleted or not, or undefined. */
export function findRecord(collection, id) {
  return collection[getIndexesById(collection).get(id)];
}

function upsertRecords(collection, records) {
  if (records.length === 0) {
    return collection;
  }
  const storedIndexes = getIndexesById(collection);
  const hasNewRecords = records.some(({id}) => !storedIndexes.has(id));
  const indexesById = hasNewRecords ? new Map(storedIndexes) : storedIndexes;
  const updatedCollection = collection.slice();
  for (const record of records) {
    const index = indexesById.get(record.id) ?? updatedCollection.length;
    updatedCollection[index] = record;
    indexesById.set(record.id, index);
  }
  indexesByCollection.set(updatedCollection, indexesById);
  return updatedCollection;
}

/**
 * Returns `collections` with `batch` applied. Stored records keep their index and new ones
 * are appended, so that storage rewrites only the chunks that changed.
 */
export function applyBatch(collections, batch) {
  return {
    ...collections,
    ...mapValues(batch, (records, type) =>
      upsertRecords(collections[type], records),
    ),
  };
}

/**
 * Returns `batch` with each `updatedAt` set for a user write. The value exceeds the stored
 * version's by at least 2, so the write beats both a slow clock and a sync repair, which adds 1.
 */
export function assignUpdateTimes(collections, batch, now) {
  return mapValues(batch, (records, type) =>
    records.map(record => {
      const storedRecord = findRecord(collections[type], record.id);
      const updatedAt = storedRecord
        ? Math.max(now, storedRecord.updatedAt + 2)
        : now;
      return {...record, updatedAt};
    }),
  );
}

export function listRecordIds(batch) {
  return Object.values(batch).flatMap(records =>
    records.map(record => record.id),
  );
}

/** Compares by reference, which is enough because records are immutable. */
export function hasSameElements(firstArray, secondArray) {
  return (
    firstArray.length === secondArray.length &&
    firstArray.every((element, index) => element === secondArray[index])
  );
}
