import mapValues from 'lodash/mapValues';
import {buildRepairBatch} from './ancestors';
import {applyBatch, findRecord, listRecordIds} from './records';

/** Returns the records of `batch` for which `predicate(record, storedRecord)` holds. `storedRecord` is undefined for a new id. */
function filterBatch(collections, batch, predicate) {
  return mapValues(batch, (records, type) =>
    records.filter(record =>
      predicate(record, findRecord(collections[type], record.id)),
    ),
  );
}

/** Returns the ids in `pushedBatch` whose records were not edited while the push was in flight. */
export function listAcknowledgedIds(collections, pushedBatch) {
  return listRecordIds(
    filterBatch(
      collections,
      pushedBatch,
      (pushed, stored) => pushed.updatedAt === stored.updatedAt,
    ),
  );
}

/**
 * Merges `remoteBatch` into `localCollections`. Returns the merged `collections`, the `acceptedIds` of
 * the remote records that won, and the `repairedIds` of the ancestors that were undeleted.
 */
export function mergeCollections(
  localCollections,
  remoteBatch,
  placeholderNames,
) {
  // On a tie the server keeps the version that it has, so the phone must take that one too.
  const acceptedBatch = filterBatch(
    localCollections,
    remoteBatch,
    (remote, stored) => !stored || remote.updatedAt >= stored.updatedAt,
  );
  const acceptedIds = listRecordIds(acceptedBatch);
  if (acceptedIds.length === 0) {
    return {collections: localCollections, acceptedIds, repairedIds: []};
  }
  const mergedCollections = applyBatch(localCollections, acceptedBatch);
  const repairBatch = buildRepairBatch(
    localCollections,
    mergedCollections,
    placeholderNames,
  );
  return {
    collections: applyBatch(mergedCollections, repairBatch),
    acceptedIds,
    repairedIds: listRecordIds(repairBatch),
  };
}
