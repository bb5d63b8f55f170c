/**
 * A record is stored as a row with two JSON texts: `dataJson`, which a purge erases, and
 * `metadataJson`, which holds the other fields. JSON text escapes NUL and lone surrogates,
 * which PostgreSQL accepts neither as characters of text nor in jsonb.
 */
const {ApiError} = require('../ApiError');

function serializeData({id, data}) {
  try {
    return data === null ? null : JSON.stringify(data);
  } catch {
    // JSON.parse accepts nesting that overflows the stack of JSON.stringify.
    throw new ApiError(
      'invalid_request',
      `data of record ${id} is nested too deeply.`,
    );
  }
}

/** Returns the row that stores `record`. */
function encodeRecord(record) {
  const {type, id, parentId, documentNumber} = record;
  const {formatVersion, updatedAt, deletedAt} = record;
  const metadataJson = JSON.stringify({
    type,
    id,
    parentId,
    documentNumber,
    formatVersion,
    updatedAt,
    deletedAt,
  });
  const dataJson = serializeData(record);
  const sizeBytes =
    Buffer.byteLength(metadataJson) + Buffer.byteLength(dataJson ?? '');
  return {id, updatedAt, deletedAt, metadataJson, dataJson, sizeBytes};
}

/** Returns the JSON text of the record in a row. It adds `data` to the metadata object without parsing either. */
function serializeRecord({metadataJson, dataJson}) {
  return `${metadataJson.slice(0, -1)},"data":${dataJson ?? 'null'}}`;
}

module.exports = {encodeRecord, serializeRecord};
