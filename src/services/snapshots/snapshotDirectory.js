/** The kept snapshots. Each file is named by a sequence number, so no clock change can reorder them. */
import noop from 'lodash/noop';
import {partitionByRetention} from '~domain/snapshots';
import {SnapshotError} from './SnapshotError';
import {getIndexPath, inspectSnapshot} from './snapshotIndex';

export const SNAPSHOT_DIRECTORY = 'snapshots';
const FILE_NAME_PATTERN = /^\d+\.jsonl$/;

/** Returns the absolute path of `filePath`, which is relative to the documents directory. */
export function resolveSnapshotPath(fileSystem, filePath) {
  return `${fileSystem.documentDirectory}/${filePath}`;
}

/** Resolves to `{sequence, filePath, sizeBytes}` for each snapshot file, newest first. */
export async function listSnapshotFiles(fileSystem) {
  const files = await fileSystem.listFiles(
    resolveSnapshotPath(fileSystem, SNAPSHOT_DIRECTORY),
  );
  return files
    .filter(({name}) => FILE_NAME_PATTERN.test(name))
    .map(({name, sizeBytes}) => ({
      sequence: parseInt(name, 10),
      filePath: `${SNAPSHOT_DIRECTORY}/${name}`,
      sizeBytes,
    }))
    .sort((first, second) => second.sequence - first.sequence);
}

function inspectFile(fileSystem, {filePath}) {
  return inspectSnapshot(fileSystem, resolveSnapshotPath(fileSystem, filePath));
}

/**
 * Resolves to the summary of `file`: `{sequence, filePath, sizeBytes, errorCode}` and
 * `{id, createdAt, reason, checksum, recordCounts}`. A summary with an `errorCode` may lack the second group.
 */
export async function readSummary(fileSystem, file) {
  const {index, errorCode} = await inspectFile(fileSystem, file);
  return {
    ...file,
    ...index?.metadata,
    recordCounts: index?.recordCounts,
    errorCode,
  };
}

// One file at a time, because a file without an index is read into memory whole.
async function readSummaries(fileSystem) {
  const summaries = [];
  for (const file of await listSnapshotFiles(fileSystem)) {
    summaries.push(await readSummary(fileSystem, file));
  }
  return summaries;
}

/** Resolves to the summary of each kept snapshot, newest first. */
export async function listSnapshots(fileSystem) {
  return partitionByRetention(await readSummaries(fileSystem)).kept;
}

/** Resolves to the Set of `receiptPath` values that any snapshot refers to. Rejects if a snapshot cannot be read. */
export async function listSnapshotReceiptPaths(fileSystem) {
  const receiptPaths = new Set();
  for (const file of await listSnapshotFiles(fileSystem)) {
    const {index, errorCode} = await inspectFile(fileSystem, file);
    if (errorCode) {
      throw new SnapshotError(
        errorCode,
        `The receipt paths of ${file.filePath} are unknown: ${errorCode}`,
      );
    }
    index.receiptPaths.forEach(receiptPath => receiptPaths.add(receiptPath));
  }
  return receiptPaths;
}

/**
 * Removes the snapshots beyond the limit, but never the one with `protectedId`, and resolves to the
 * summaries of the others. A file that cannot be removed is left for the next call.
 */
export async function pruneSnapshots(fileSystem, protectedId) {
  const summaries = await readSummaries(fileSystem);
  const {kept, pruned} = partitionByRetention(summaries, protectedId);
  for (const {filePath} of pruned) {
    const path = resolveSnapshotPath(fileSystem, filePath);
    await fileSystem.removeFile(getIndexPath(path)).catch(noop);
    await fileSystem.removeFile(path).catch(noop);
  }
  return kept;
}
