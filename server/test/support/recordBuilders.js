const {randomUUID} = require('node:crypto');

/** Returns an expense in the wire format, with `fields` replacing the defaults. */
function buildRecord(fields) {
  return {
    type: 'expense',
    id: randomUUID(),
    parentId: null,
    documentNumber: null,
    formatVersion: 1,
    updatedAt: 1800000000000,
    deletedAt: null,
    data: {
      createdAt: 1800000000000,
      date: '2027-01-15',
      amount: 1280,
      category: 'transport',
      projectId: randomUUID(),
      memo: '打合せのための交通費（渋谷から品川まで往復）',
      receiptPath: `receipts/${randomUUID()}.jpg`,
    },
    ...fields,
  };
}

function buildRecords(recordCount, fields) {
  return Array.from({length: recordCount}, () => buildRecord(fields));
}

/** Returns a record whose `data` is slightly over `dataBytes` bytes. */
function buildSizedRecord(dataBytes, fields) {
  return buildRecord({data: {memo: 'x'.repeat(dataBytes)}, ...fields});
}

function listSortedIds(records) {
  return records.map(record => record.id).sort();
}

module.exports = {buildRecord, buildRecords, buildSizedRecord, listSortedIds};
