const KIB = 1024;
const MIB = 1024 * KIB;
const GIB = 1024 * MIB;

const LIMITS = {
  maxBackupBytes: 50 * MIB,
  maxBackupCount: 30,
  maxReceiptBytes: 10 * MIB,
  // The largest record that the app accepts, a document with 100 lines, is about 150 KB.
  maxRecordBytes: 256 * KIB,
  maxPushBytes: 8 * MIB,
  maxPushRecordCount: 1000,
  // Must be at least maxRecordBytes, so that every page holds a record.
  maxPageBytes: 2 * MIB,
  maxPageRecordCount: 1000,
  maxStorageBytes: 10 * GIB,
  maxUserRequestsPerMinute: 3000,
  // A mobile carrier puts many users behind one address.
  maxAddressRequestsPerMinute: 12000,
};

module.exports = {LIMITS};
