import RNFS from 'react-native-fs';
import {encodeJsonAsBase64} from './encodeJsonAsBase64';

async function listFiles(directory) {
  if (!(await RNFS.exists(directory))) {
    return [];
  }
  const entries = await RNFS.readDir(directory);
  return entries
    .filter(entry => entry.isFile())
    .map(entry => ({name: entry.name, sizeBytes: Number(entry.size)}));
}

/**
 * Paths are absolute. No write is atomic, `moveFile` and `copyFile` need a destination that
 * does not exist, and `removeFile` rejects a missing file.
 */
export const fileSystem = {
  documentDirectory: RNFS.DocumentDirectoryPath,
  cacheDirectory: RNFS.CachesDirectoryPath,
  listFiles,
  hasFile: path => RNFS.exists(path),
  makeDirectory: path => RNFS.mkdir(path),
  writeText: (path, text) => RNFS.writeFile(path, text, 'utf8'),
  writeJson: (path, json) =>
    RNFS.writeFile(path, encodeJsonAsBase64(json), 'base64'),
  appendJson: (path, json) =>
    RNFS.appendFile(path, encodeJsonAsBase64(json), 'base64'),
  readJson: async path => atob(await RNFS.readFile(path, 'base64')),
  writeBase64: (path, base64) => RNFS.writeFile(path, base64, 'base64'),
  copyFile: (sourcePath, destinationPath) =>
    RNFS.copyFile(sourcePath, destinationPath),
  moveFile: (sourcePath, destinationPath) =>
    RNFS.moveFile(sourcePath, destinationPath),
  removeFile: path => RNFS.unlink(path),
  hashFile: path => RNFS.hash(path, 'sha256'),
  getFreeBytes: async () => (await RNFS.getFSInfo()).freeSpace,
  /** Resolves to a URI that Image can show. */
  getImageUri: async path => `file://${path}`,
  /** Resolves to a value that FormData uploads as a file. */
  getUploadPart: async (path, mimeType) => ({
    uri: `file://${path}`,
    name: 'upload',
    type: mimeType,
  }),
};
