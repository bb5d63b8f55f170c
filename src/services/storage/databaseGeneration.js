/**
 * An unreadable database is never overwritten: the app moves to the next generation instead.
 * Each generation after the first has an empty marker file, named by its number.
 */
const FIRST_GENERATION = 1;

function getMarkerDirectory(fileSystem) {
  return `${fileSystem.documentDirectory}/generations`;
}

export function getDatabaseName(generation) {
  return `shimebi-${generation}`;
}

export async function readCurrentGeneration(fileSystem) {
  const files = await fileSystem.listFiles(getMarkerDirectory(fileSystem));
  const generations = files
    .map(file => Number(file.name))
    .filter(Number.isInteger);
  return Math.max(FIRST_GENERATION, ...generations);
}

export async function writeCurrentGeneration(fileSystem, generation) {
  await fileSystem.makeDirectory(getMarkerDirectory(fileSystem));
  await fileSystem.writeText(
    `${getMarkerDirectory(fileSystem)}/${generation}`,
    '',
  );
}
