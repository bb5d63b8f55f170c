import isEqual from 'lodash/isEqual';
import {
  applyBatch,
  createEmptyCollections,
  indexById,
  isLiveRecord,
  markDeleted,
  RECORD_TYPES,
} from './records';
import {countLiveRecords} from './snapshots';

const TIMESTAMP_FIELDS = ['createdAt', 'updatedAt'];

/** Returns whether `collections` holds nothing, not even a tombstone. */
export function isEmptyStore(collections) {
  return RECORD_TYPES.every(type => collections[type].length === 0);
}

function listChangedFields(currentRecord, restoredRecord) {
  return Object.keys(restoredRecord).filter(
    field =>
      currentRecord[field] !== restoredRecord[field] &&
      !isEqual(currentRecord[field], restoredRecord[field]) &&
      !TIMESTAMP_FIELDS.includes(field),
  );
}

/**
 * Returns what restoring `restored` over `current` does to the live records: `{added, changed, removed}`.
 * Each entry is `{type, record}`. A changed one also has `currentRecord` and `changedFields`.
 */
function diffCollections(current, restored) {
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

function isIssuedDocument(document) {
  return document.status !== 'draft';
}

/** Returns what the user confirms before `restored` replaces `current`. `projectsById` holds the live projects of both. */
export function buildRestorePreview(current, restored) {
  const diff = diffCollections(current, restored);
  const issuedEntries = [...diff.changed, ...diff.removed].filter(
    ({type, record, currentRecord = record}) =>
      type === 'document' && isIssuedDocument(currentRecord),
  );
  return {
    diff,
    hasChanges: Object.values(diff).some(entries => entries.length > 0),
    issuedDocumentCount: issuedEntries.length,
    recordCounts: countLiveRecords(restored),
    projectsById: indexById(
      [...current.project, ...restored.project].filter(isLiveRecord),
    ),
  };
}

/**
 * Returns a tombstone for each issued or deleted document in `documents` whose number no document in
 * `remainingDocuments` has. Numbering counts tombstones, so such a number is never assigned again.
 */
function reserveDocumentNumbers(
  documents,
  remainingDocuments,
  {now, createId},
) {
  const remainingNumbers = new Set(
    remainingDocuments.map(({number}) => number),
  );
  return documents
    .filter(({number}) => !remainingNumbers.has(number))
    .filter(document => !isLiveRecord(document) || isIssuedDocument(document))
    .map(document => ({...markDeleted(document, now), id: createId()}));
}

/** Returns the batch of user writes that gives `current` the live records of `restored`. */
export function buildRestoreBatch(current, restored, {now, createId}) {
  const {added, changed, removed} = diffCollections(current, restored);
  const batch = createEmptyCollections();
  [...added, ...changed].forEach(({type, record}) => batch[type].push(record));
  removed.forEach(({type, record}) =>
    batch[type].push(markDeleted(record, now)),
  );
  const reservations = reserveDocumentNumbers(
    [...current.document, ...restored.document],
    applyBatch(current, {document: batch.document}).document,
    {now, createId},
  );
  return {...batch, document: [...batch.document, ...reservations]};
}
