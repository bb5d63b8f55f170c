import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import {findRecord} from './records';

/**
 * Returns the patches, by record type, that revert `batch`. A patch holds only the fields
 * that `batch` changes, so an undo keeps later edits to other fields.
 */
export function buildUndoPatches(collections, batch, now) {
  return mapValues(batch, (records, type) =>
    records.map(record => {
      const storedRecord = findRecord(collections[type], record.id);
      const previousFields = storedRecord
        ? pickBy(storedRecord, (value, field) => value !== record[field])
        : {deletedAt: now};
      return {...previousFields, id: record.id};
    }),
  );
}

/** Returns the batch that applies `undoPatches` to the current records in `collections`, except those purged since. */
export function buildUndoBatch(collections, undoPatches) {
  return mapValues(undoPatches, (patches, type) =>
    patches.flatMap(patch => {
      const record = findRecord(collections[type], patch.id);
      return record.isPurged ? [] : {...record, ...patch};
    }),
  );
}
