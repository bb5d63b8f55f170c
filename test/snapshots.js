/** Set-up and inspection of snapshots, shared by the store and screen tests. */
import {createEmptyCollections} from '~domain/records';
import {
  addSnapshot,
  listSnapshotFiles,
  resolveSnapshotPath,
} from '~services/snapshots/snapshotDirectory';

/** Adds a snapshot of `collections`, in which any type may be absent, and resolves to its absolute path. */
export async function seedSnapshot(fileSystem, collections, reason = 'manual') {
  await addSnapshot(fileSystem, {
    collections: {...createEmptyCollections(), ...collections},
    reason,
  });
  const [{filePath}] = await listSnapshotFiles(fileSystem);
  return resolveSnapshotPath(fileSystem, filePath);
}
