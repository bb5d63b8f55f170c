/** An envelope is a record as `POST /sync` carries it: the fields that the server reads, around opaque `data`. */
import partition from 'lodash/partition';
import takeWhile from 'lodash/takeWhile';
import {z} from 'zod';
import {
  createEmptyCollections,
  FORMAT_VERSION,
  isLiveRecord,
  PARENT_REFERENCES,
  RECORD_TYPES,
} from './records';
import {parseRecord} from './schemas/record';

const MAX_PUSH_RECORD_COUNT = 1000;
// A UTF-16 code unit takes at most 3 bytes in UTF-8, which keeps a request under 4 MB.
const MAX_PUSH_JSON_LENGTH = 1300000;

const pageSchema = z.object({
  userId: z.string().min(1),
  cursor: z.int().nonnegative(),
  hasMore: z.boolean(),
  records: z.array(z.object({type: z.enum(RECORD_TYPES)})),
});

function wrapRecord(type, record) {
  const parentField = PARENT_REFERENCES[type]?.field;
  return {
    type,
    id: record.id,
    parentId: parentField ? record[parentField] : null,
    documentNumber: type === 'document' ? record.number : null,
    formatVersion: FORMAT_VERSION,
    updatedAt: record.updatedAt,
    deletedAt: record.deletedAt,
    data: record.isPurged ? null : record,
  };
}

function getPurgedFields({type, parentId, documentNumber}) {
  const parentField = PARENT_REFERENCES[type]?.field;
  return {
    isPurged: true,
    ...(parentField && {[parentField]: parentId}),
    ...(type === 'document' && {number: documentNumber}),
  };
}

function unwrapRecord(envelope) {
  const {type, id, updatedAt, deletedAt, data} = envelope;
  const fields = data ?? getPurgedFields(envelope);
  return parseRecord(type, {...fields, id, updatedAt, deletedAt});
}

/**
 * Returns the envelopes of as many dirty records as fit in one request. Live records go parents first
 * and tombstones children first, so a push that stops between requests leaves no orphan on the server.
 */
export function buildPushEnvelopes(collections, dirtyIds) {
  if (dirtyIds.length === 0) {
    return [];
  }
  const dirtyIdSet = new Set(dirtyIds);
  const [liveEntries, deletedEntries] = partition(
    RECORD_TYPES.flatMap(type =>
      collections[type]
        .filter(record => dirtyIdSet.has(record.id))
        .map(record => ({type, record})),
    ),
    ({record}) => isLiveRecord(record),
  );
  const envelopes = liveEntries
    .concat(deletedEntries.reverse())
    .slice(0, MAX_PUSH_RECORD_COUNT)
    .map(({type, record}) => wrapRecord(type, record));

  let jsonLength = 0;
  return takeWhile(envelopes, envelope => {
    jsonLength += JSON.stringify(envelope).length;
    return jsonLength <= MAX_PUSH_JSON_LENGTH;
  });
}

export function hasNewerFormat(envelopes) {
  return envelopes.some(envelope => envelope.formatVersion > FORMAT_VERSION);
}

/** Returns `{userId, cursor, hasMore, batch}` for the response `body` of `POST /sync`. Throws ZodError if any record is invalid. */
export function parseSyncPage(body) {
  const {userId, cursor, hasMore} = pageSchema.parse(body);
  const batch = createEmptyCollections();
  for (const envelope of body.records) {
    batch[envelope.type].push(unwrapRecord(envelope));
  }
  return {userId, cursor, hasMore, batch};
}
