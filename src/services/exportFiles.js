// Reserved in file names on some system, or special in a file:// URL.
const UNSAFE_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%\s\p{C}]+/gu;
// At up to 4 bytes each, this stays under the 255-byte limit of a file name.
const MAX_BASE_NAME_LENGTH = 60;

function sanitizeBaseName(baseName) {
  const safeName = baseName
    .replace(UNSAFE_FILE_NAME_CHARACTERS, '_')
    .replace(/^\.+|\.+$/g, '');
  return Array.from(safeName).slice(0, MAX_BASE_NAME_LENGTH).join('');
}

/** Resolves to an unused path, in a directory that the share sheet can read. `baseName` may hold user text. */
export async function prepareExportPath(fileSystem, baseName, extension) {
  const directory = `${fileSystem.cacheDirectory}/exports`;
  const path = `${directory}/${sanitizeBaseName(baseName)}.${extension}`;
  await fileSystem.makeDirectory(directory);
  if (await fileSystem.hasFile(path)) {
    await fileSystem.removeFile(path);
  }
  return path;
}
