/**
 * An index is a small file beside a snapshot that saves parsing it: `{metadata, recordCounts, receiptPaths}`.
 * It is only a cache. It is trusted while the snapshot's bytes match its `fileHash`, and rebuilt otherwise.
 */
import noop from 'lodash/noop';
import {z} from 'zod';
import {FORMAT_VERSION, RECORD_TYPES} from '~domain/records';
import {countLiveRecords} from '~domain/snapshots';
import {metadataSchema, readSnapshotFile} from './snapshotFile';

const indexSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  fileHash: z.string(),
  metadata: metadataSchema,
  recordCounts: z.record(z.enum(RECORD_TYPES), z.int()),
  receiptPaths: z.custom(Array.isArray),
});

export function getIndexPath(snapshotPath) {
  return `${snapshotPath}.index`;
}

export function buildIndex({metadata, collections}, fileHash) {
  return {
    formatVersion: FORMAT_VERSION,
    fileHash,
    metadata,
    recordCounts: countLiveRecords(collections),
    receiptPaths: collections.expense
      .map(expense => expense.receiptPath)
      .filter(Boolean),
  };
}

/** Stores `index`. A missing index is rebuilt, so this never rejects. */
export function writeIndex(fileSystem, snapshotPath, index) {
  return fileSystem
    .writeJson(getIndexPath(snapshotPath), JSON.stringify(index))
    .catch(noop);
}

async function readIndex(fileSystem, snapshotPath) {
  try {
    const json = await fileSystem.readJson(getIndexPath(snapshotPath));
    return indexSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/**
 * Resolves to `{index, errorCode}` for the snapshot at `snapshotPath`. `errorCode` is null if the snapshot
 * is whole. Otherwise it is a SnapshotError code, and `index` is what was last known, or null.
 */
export async function inspectSnapshot(fileSystem, snapshotPath) {
  const storedIndex = await readIndex(fileSystem, snapshotPath);
  const fileHash = await fileSystem.hashFile(snapshotPath).catch(() => null);
  if (storedIndex?.fileHash === fileHash) {
    return {index: storedIndex, errorCode: null};
  }
  try {
    const snapshot = await readSnapshotFile(fileSystem, snapshotPath);
    const index = buildIndex(snapshot, fileHash);
    await writeIndex(fileSystem, snapshotPath, index);
    return {index, errorCode: null};
  } catch (error) {
    return {index: storedIndex, errorCode: error.code};
  }
}
