import {sha256} from '@noble/hashes/sha2';
import {bytesToHex} from '@noble/hashes/utils';
import {fromByteArray, toByteArray} from 'base64-js';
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
 * Stands in for react-native-fs with iOS's stricter behaviour. A file is stored as a string of one character per byte.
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

  async function readContent(path) {
    const entry = await readEntry(path);
    if (typeof entry !== 'string') {
      throw createFileError('ENOENT', `no such file, open '${path}'`);
    }
    return entry;
  }

  async function readBase64(path) {
    return btoa(await readContent(path));
  }

  async function readBytes(path) {
    return toByteArray(await readBase64(path));
  }

  /** Stores `content` after `prefix`. On a full disk, half of `content` is left behind. iOS reports every write failure as ENOENT. */
  async function writeContent(path, content, prefix = '') {
    if (!(await hasFile(getParentDirectory(path)))) {
      throw createFileError('ENOENT', `no such directory, open '${path}'`);
    }
    if (state.getValue().isDiskFull) {
      await disk.setMany([
        [getDiskKey(path), prefix + content.slice(0, content.length / 2)],
      ]);
      throw createFileError('ENOENT', `no such file, open '${path}'`);
    }
    await disk.setMany([[getDiskKey(path), prefix + content]]);
  }

  async function writeBase64(path, base64) {
    await writeContent(path, atob(base64));
  }

  async function appendJson(path, json) {
    const content = atob(encodeJsonAsBase64(json));
    await writeContent(path, content, await readEntry(path));
  }

  async function checkPathIsUnused(path) {
    if (await hasFile(path)) {
      throw createFileError('EEXIST', `an item already exists at '${path}'`);
    }
  }

  async function copyFile(sourcePath, destinationPath) {
    await checkPathIsUnused(destinationPath);
    await writeContent(destinationPath, await readContent(sourcePath));
  }

  async function moveFile(sourcePath, destinationPath) {
    await checkPathIsUnused(destinationPath);
    await disk.setMany([
      [getDiskKey(destinationPath), await readContent(sourcePath)],
    ]);
    await disk.deleteMany([getDiskKey(sourcePath)]);
  }

  async function removeFile(path) {
    await readContent(path);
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
            sizeBytes: entries[index].length,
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
    appendJson,
    readJson: readContent,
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
