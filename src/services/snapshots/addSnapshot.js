import {
  listSnapshotFiles,
  readSummary,
  resolveSnapshotPath,
  SNAPSHOT_DIRECTORY,
} from './snapshotDirectory';
import {classifyError} from './SnapshotError';
import {removeTemporaryFile, writeSnapshotFile} from './snapshotFile';
import {buildIndex, writeIndex} from './snapshotIndex';

// Lets a repeated snapshot of unchanged records be recognized without writing them again.
const checksumsByCollections = new WeakMap();

function getPath(fileSystem, fileName) {
  return resolveSnapshotPath(fileSystem, `${SNAPSHOT_DIRECTORY}/${fileName}`);
}

async function readNewestSummary(fileSystem) {
  const [newestFile] = await listSnapshotFiles(fileSystem);
  return newestFile ? readSummary(fileSystem, newestFile) : null;
}

function hasChecksum(summary, checksum) {
  return summary?.errorCode === null && summary.checksum === checksum;
}

/** Gives the finished file at `temporaryPath` the next sequence number, and resolves to its summary as read back from disk. */
async function commitFile(fileSystem, temporaryPath, snapshot) {
  const [newestFile] = await listSnapshotFiles(fileSystem);
  const path = getPath(fileSystem, `${(newestFile?.sequence ?? 0) + 1}.jsonl`);
  const index = buildIndex(snapshot, await fileSystem.hashFile(temporaryPath));
  await fileSystem.moveFile(temporaryPath, path);
  await writeIndex(fileSystem, path, index);
  const summary = await readNewestSummary(fileSystem);
  if (summary.errorCode) {
    throw new Error(`${path} failed verification: ${summary.errorCode}`);
  }
  return summary;
}

/**
 * Adds a snapshot of `collections` to the kept ones and resolves to its summary. With `skipsDuplicate`,
 * it resolves to null instead if the newest snapshot holds the same records. Rejects with a SnapshotError.
 */
export async function addSnapshot(
  fileSystem,
  {collections, reason, skipsDuplicate = false},
) {
  const temporaryPath = getPath(fileSystem, 'pending.tmp');
  try {
    const newest = skipsDuplicate ? await readNewestSummary(fileSystem) : null;
    if (hasChecksum(newest, checksumsByCollections.get(collections))) {
      return null;
    }
    const metadata = await writeSnapshotFile(fileSystem, temporaryPath, {
      collections,
      reason,
    });
    checksumsByCollections.set(collections, metadata.checksum);
    if (hasChecksum(newest, metadata.checksum)) {
      return null;
    }
    return await commitFile(fileSystem, temporaryPath, {metadata, collections});
  } catch (error) {
    throw await classifyError(fileSystem, error, 'writeFailed');
  } finally {
    await removeTemporaryFile(fileSystem, temporaryPath);
  }
}
