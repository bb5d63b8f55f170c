/** Damage to stored data, for tests and the preview's panel. Each function takes the fake services. */
import {FORMAT_VERSION} from '~domain/records';
import {
  listSnapshotFiles,
  resolveSnapshotPath,
} from '~services/snapshots/snapshotDirectory';
import {
  getDatabaseName,
  readCurrentGeneration,
  writeCurrentGeneration,
} from '~services/storage/databaseGeneration';

async function editSnapshot(fileSystem, listIndex, editText) {
  const file = (await listSnapshotFiles(fileSystem))[listIndex];
  if (file) {
    const path = resolveSnapshotPath(fileSystem, file.filePath);
    await fileSystem.writeJson(path, editText(await fileSystem.readJson(path)));
  }
}

/** Cuts the snapshot at `listIndex` in half. The newest has index 0. */
export function truncateSnapshot({fileSystem}, listIndex = 0) {
  return editSnapshot(fileSystem, listIndex, text =>
    text.slice(0, text.length / 2),
  );
}

export function raiseSnapshotVersion({fileSystem}, listIndex = 0) {
  return editSnapshot(fileSystem, listIndex, text =>
    text.replace(
      /"formatVersion":\d+/,
      `"formatVersion":${FORMAT_VERSION + 1}`,
    ),
  );
}

/** Leaves a generation marker with no database, as restoring an iPhone from a device backup does. Resolves to that generation. */
export async function loseDatabase({fileSystem}) {
  const generation = (await readCurrentGeneration(fileSystem)) + 1;
  await writeCurrentGeneration(fileSystem, generation);
  return generation;
}

export async function raiseDatabaseVersion(services) {
  const generation = await loseDatabase(services);
  await services.databases
    .openDatabase(getDatabaseName(generation))
    .setMany({manifest: JSON.stringify({formatVersion: FORMAT_VERSION + 1})});
}
