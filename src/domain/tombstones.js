import mapValues from 'lodash/mapValues';
import {PARENT_REFERENCES} from './records';

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;

/** Returns deleted `record` without its content. A document keeps its number, so that the number is never reused. */
function purgeRecord(type, record) {
  const {id, updatedAt, deletedAt} = record;
  const tombstone = {id, updatedAt, deletedAt, isPurged: true};
  const parentField = PARENT_REFERENCES[type]?.field;
  if (parentField) {
    tombstone[parentField] = record[parentField];
  }
  if (type === 'document') {
    tombstone.number = record.number;
  }
  return tombstone;
}

/** Returns the batch that erases the content of records deleted at least 30 days before `now`. */
export function buildPurgeBatch(collections, now) {
  const isExpired = record =>
    record.deletedAt !== null &&
    !record.isPurged &&
    now - record.deletedAt >= RETENTION_MS;
  return mapValues(collections, (records, type) =>
    records.filter(isExpired).map(record => purgeRecord(type, record)),
  );
}
