import {sha256} from '@noble/hashes/sha2';
import {bytesToHex} from '@noble/hashes/utils';
import {fromByteArray, toByteArray, byteLength} from 'base64-js';
import {encodeJsonAsBase64} from '~native/encodeJsonAsBase64';
import {createObservableState} from './observableState';

const DIRECTORY_MARKER = {isDirectory: true};
const FREE_BYTES = 8e9;

function createFileError(code, message) {
  return Object.assign(new Error(`${code}: ${message}`), {code});
}

function getParentDirectory(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

/**
 * Stands in for react-native-fs with iOS's stricter behaviour. Files are stored as base64.
 * `containerPath` is the app container, which iOS moves between builds without moving its content.
 */
export function createFakeFileSystem(disk, containerPath = '/container') {
  const state = createObservableState({isDiskFull: false});
  const documentDirectory = `${containerPath}/Documents`;
  const cacheDirectory = `${containerPath}/Caches`;
  const getDiskKey = path => `file:${path.replace(`${containerPath}/`, '')}`;

  async function readEntry(path) {
    if (path === documentDirectory || path === cacheDirectory) {
      return DIRECTORY_MARKER;
    }
    const [entry] = await disk.getMany([getDiskKey(path)]);
    return entry;
  }

  async function hasFile(path) {
    return (await readEntry(path)) !== undefined;
  }

  async function readBase64(path) {
    const entry = await readEntry(path);
    if (typeof entry !== 'string') {
      throw createFileError('ENOENT', `no such file, open '${path}'`);
    }
    return entry;
  }

  async function readBytes(path) {
    return toByteArray(await readBase64(path));
  }

  /** On a full disk, half of the content is left behind. iOS reports every write failure as ENOENT. */
  async function writeBase64(path, base64) {
    if (!(await hasFile(getParentDirectory(path)))) {
      throw createFileError('ENOENT', `no such directory, open '${path}'`);
    }
    if (state.getValue().isDiskFull) {
      await disk.setMany([
        [getDiskKey(path), base64.slice(0, Math.floor(base64.length / 8) * 4)],
      ]);
      throw createFileError('ENOENT', `no such file, open '${path}'`);
    }
    await disk.setMany([[getDiskKey(path), base64]]);
  }

  async function checkPathIsUnused(path) {
    if (await hasFile(path)) {
      throw createFileError('EEXIST', `an item already exists at '${path}'`);
    }
  }

  async function copyFile(sourcePath, destinationPath) {
    await checkPathIsUnused(destinationPath);
    await writeBase64(destinationPath, await readBase64(sourcePath));
  }

  async function moveFile(sourcePath, destinationPath) {
    await checkPathIsUnused(destinationPath);
    await disk.setMany([
      [getDiskKey(destinationPath), await readBase64(sourcePath)],
    ]);
    await disk.deleteMany([getDiskKey(sourcePath)]);
  }

  async function removeFile(path) {
    await readBase64(path);
    await disk.deleteMany([getDiskKey(path)]);
  }

  async function listFiles(directory) {
    const directoryKey = getDiskKey(directory);
    const keys = (await disk.listKeys()).filter(
      key => getParentDirectory(key) === directoryKey,
    );
    const entries = await disk.getMany(keys);
    return keys.flatMap((key, index) =>
      typeof entries[index] === 'string'
        ? {
            name: key.slice(directoryKey.length + 1),
            sizeBytes: byteLength(entries[index]),
          }
        : [],
    );
  }

  return {
    state,
    documentDirectory,
    cacheDirectory,
    listFiles,
    hasFile,
    makeDirectory: path => disk.setMany([[getDiskKey(path), DIRECTORY_MARKER]]),
    writeText: (path, text) =>
      writeBase64(path, fromByteArray(new TextEncoder().encode(text))),
    writeJson: (path, json) => writeBase64(path, encodeJsonAsBase64(json)),
    readJson: async path => atob(await readBase64(path)),
    writeBase64,
    readBase64,
    copyFile,
    moveFile,
    removeFile,
    hashFile: async path => bytesToHex(sha256(await readBytes(path))),
    getFreeBytes: async () => (state.getValue().isDiskFull ? 0 : FREE_BYTES),
    getImageUri: async path =>
      `data:image/jpeg;base64,${await readBase64(path)}`,
    getUploadPart: async (path, mimeType) =>
      new Blob([await readBytes(path)], {type: mimeType}),
  };
}
