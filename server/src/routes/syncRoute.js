const {ApiError} = require('../ApiError');
const {encodeRecord, serializeRecord} = require('../services/recordEncoding');
const {syncRecords} = require('../services/sync');
const {syncBodySchema} = require('./schemas');

function encodePushedRecords(records, {maxPushRecordCount, maxRecordBytes}) {
  if (records.length > maxPushRecordCount) {
    throw new ApiError(
      'payload_too_large',
      `records has ${records.length} items; the limit is ${maxPushRecordCount}.`,
    );
  }
  const rows = records.map(encodeRecord);
  const oversizedRow = rows.find(row => row.sizeBytes > maxRecordBytes);
  if (oversizedRow) {
    throw new ApiError(
      'payload_too_large',
      `Record ${oversizedRow.id} has ${oversizedRow.sizeBytes} bytes; the limit is ${maxRecordBytes}.`,
    );
  }
  return rows;
}

function serializePage(userId, {cursor, hasMore, rows}) {
  const recordsJson = rows.map(serializeRecord).join(',');
  return `{"userId":"${userId}","cursor":${cursor},"hasMore":${hasMore},"records":[${recordsJson}]}`;
}

async function registerSyncRoute(app, {repository, limits}) {
  app.post(
    '/sync',
    {bodyLimit: limits.maxPushBytes, schema: {body: syncBodySchema}},
    async ({userId, body}, reply) => {
      if (body.userId !== null && body.userId !== userId) {
        throw new ApiError(
          'user_mismatch',
          'userId is not the authenticated user.',
          {userId},
        );
      }
      const page = await syncRecords(repository, limits, {
        userId,
        cursor: body.cursor,
        pushedRows: encodePushedRecords(body.records, limits),
      });
      return reply.type('application/json').send(serializePage(userId, page));
    },
  );
}

module.exports = {registerSyncRoute};
