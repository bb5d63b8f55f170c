/** The kept snapshots. Each file is named by a sequence number, so no clock change can reorder them. */
import noop from 'lodash/noop';
import {partitionByRetention} from '~domain/snapshots';
import {classifyError, SnapshotError} from './SnapshotError';
import {removeTemporaryFile, writeSnapshotFile} from './snapshotFile';
import {
  buildIndex,
  getIndexPath,
  inspectSnapshot,
  writeIndex,
} from './snapshotIndex';

const DIRECTORY_NAME = 'snapshots';
const FILE_NAME_PATTERN = /^\d+\.jsonl$/;

// Lets a repeated snapshot of unchanged records be recognized without writing them again.
const checksumsByCollections = new WeakMap();

/** Returns the absolute path of `filePath`, which is relative to the documents directory. */
export function resolveSnapshotPath(fileSystem, filePath) {
  return `${fileSystem.documentDirectory}/${filePath}`;
}

/** Resolves to `{sequence, filePath, sizeBytes}` for each snapshot file, newest first. */
export async function listSnapshotFiles(fileSystem) {
  const files = await fileSystem.listFiles(
    resolveSnapshotPath(fileSystem, DIRECTORY_NAME),
  );
  return files
    .filter(({name}) => FILE_NAME_PATTERN.test(name))
    .map(({name, sizeBytes}) => ({
      sequence: parseInt(name, 10),
      filePath: `${DIRECTORY_NAME}/${name}`,
      sizeBytes,
    }))
    .sort((first, second) => second.sequence - first.sequence);
}

function inspectFile(fileSystem, {filePath}) {
  return inspectSnapshot(fileSystem, resolveSnapshotPath(fileSystem, filePath));
}

async function readSummary(fileSystem, file) {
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

/**
 * Resolves to a summary of each kept snapshot, newest first: `{sequence, filePath, sizeBytes, errorCode}`
 * and `{id, createdAt, reason, checksum, recordCounts}`. A summary with an `errorCode` may lack the second group.
 */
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

async function commitSnapshot(fileSystem, temporaryPath, options) {
  const {collections, skipsDuplicate} = options;
  const [newestFile] = await listSnapshotFiles(fileSystem);
  const newest =
    skipsDuplicate && newestFile
      ? await readSummary(fileSystem, newestFile)
      : null;
  const isDuplicate = checksum =>
    newest?.errorCode === null && newest.checksum === checksum;
  if (isDuplicate(checksumsByCollections.get(collections))) {
    return false;
  }

  const metadata = await writeSnapshotFile(fileSystem, temporaryPath, options);
  checksumsByCollections.set(collections, metadata.checksum);
  if (isDuplicate(metadata.checksum)) {
    return false;
  }

  const sequence = (newestFile?.sequence ?? 0) + 1;
  const path = resolveSnapshotPath(
    fileSystem,
    `${DIRECTORY_NAME}/${sequence}.jsonl`,
  );
  const fileHash = await fileSystem.hashFile(temporaryPath);
  await fileSystem.moveFile(temporaryPath, path);
  await writeIndex(
    fileSystem,
    path,
    buildIndex({metadata, collections}, fileHash),
  );
  return true;
}

/**
 * Adds a snapshot, which gets its name only once it is whole. `options` are `{collections, reason, skipsDuplicate}`.
 * Resolves to whether it was added: with `skipsDuplicate`, it is not if the newest snapshot holds the same records.
 */
export async function addSnapshot(fileSystem, options) {
  const temporaryPath = resolveSnapshotPath(
    fileSystem,
    `${DIRECTORY_NAME}/pending.tmp`,
  );
  try {
    return await commitSnapshot(fileSystem, temporaryPath, options);
  } catch (error) {
    throw await classifyError(fileSystem, error, 'writeFailed');
  } finally {
    await removeTemporaryFile(fileSystem, temporaryPath);
  }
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
