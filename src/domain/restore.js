import isEqual from 'lodash/isEqual';
import {
  createEmptyCollections,
  indexById,
  isLiveRecord,
  markDeleted,
  RECORD_TYPES,
} from './records';

const TIMESTAMP_FIELDS = ['createdAt', 'updatedAt'];

/** Returns whether `collections` holds nothing, not even a tombstone. */
export function isEmptyStore(collections) {
  return RECORD_TYPES.every(type => collections[type].length === 0);
}

function listChangedFields(currentRecord, restoredRecord) {
  return Object.keys(restoredRecord).filter(
    field =>
      !isEqual(currentRecord[field], restoredRecord[field]) &&
      !TIMESTAMP_FIELDS.includes(field),
  );
}

/**
 * Returns what restoring `restored` over `current` does to the live records: `{added, changed, removed}`.
 * Each entry is `{type, record}`. A changed one also has `currentRecord` and `changedFields`.
 */
export function diffCollections(current, restored) {
  const diff = {added: [], changed: [], removed: []};
  for (const type of RECORD_TYPES) {
    const unmatchedRecords = indexById(current[type].filter(isLiveRecord));
    for (const record of restored[type].filter(isLiveRecord)) {
      const currentRecord = unmatchedRecords.get(record.id);
      if (!currentRecord) {
        diff.added.push({type, record});
        continue;
      }
      unmatchedRecords.delete(record.id);
      const changedFields = listChangedFields(currentRecord, record);
      if (changedFields.length > 0) {
        diff.changed.push({type, record, currentRecord, changedFields});
      }
    }
    unmatchedRecords.forEach(record => diff.removed.push({type, record}));
  }
  return diff;
}

/** Returns the batch of user writes that gives `current` the live records of `restored`. */
export function buildRestoreBatch(current, restored, now) {
  const {added, changed, removed} = diffCollections(current, restored);
  const batch = createEmptyCollections();
  [...added, ...changed].forEach(({type, record}) => batch[type].push(record));
  removed.forEach(({type, record}) =>
    batch[type].push(markDeleted(record, now)),
  );
  return batch;
}
