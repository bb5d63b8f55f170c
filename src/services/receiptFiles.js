import noop from 'lodash/noop';
import {RECEIPT_PATH_PATTERN} from '~domain/schemas/expense';
import {createId} from './createRecord';

export const RECEIPT_DIRECTORY = 'receipts';

export function toAbsolutePath(fileSystem, relativePath) {
  return `${fileSystem.documentDirectory}/${relativePath}`;
}

/** Copies the image at `temporaryPath` into the app's storage under a new id, and resolves to its `receiptPath`. */
export async function storeReceipt(fileSystem, temporaryPath) {
  const receiptPath = `${RECEIPT_DIRECTORY}/${createId()}.jpg`;
  await fileSystem.makeDirectory(toAbsolutePath(fileSystem, RECEIPT_DIRECTORY));
  await fileSystem.copyFile(
    temporaryPath,
    toAbsolutePath(fileSystem, receiptPath),
  );
  // If this fails, the system removes the temporary file later.
  await fileSystem.removeFile(temporaryPath).catch(noop);
  return receiptPath;
}

/** Resolves to a URI that Image can show, or to null if the file of `receiptPath` is not on this phone. */
export async function findReceiptUri(fileSystem, receiptPath) {
  const path = toAbsolutePath(fileSystem, receiptPath);
  return (await fileSystem.hasFile(path)) ? fileSystem.getImageUri(path) : null;
}

/** Resolves to the `receiptPath` of each receipt file on this phone. */
export async function listReceiptPaths(fileSystem) {
  const files = await fileSystem.listFiles(
    toAbsolutePath(fileSystem, RECEIPT_DIRECTORY),
  );
  return files
    .map(({name}) => `${RECEIPT_DIRECTORY}/${name}`)
    .filter(path => RECEIPT_PATH_PATTERN.test(path));
}

export function removeReceipt(fileSystem, receiptPath) {
  return fileSystem.removeFile(toAbsolutePath(fileSystem, receiptPath));
}
