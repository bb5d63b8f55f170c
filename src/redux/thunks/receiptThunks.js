import difference from 'lodash/difference';
import {selectCollections} from '~redux/selectors/recordSelectors';
import {selectIsExpenseFormOpen} from '~redux/slices/expensesSlice';
import {
  listReceiptPaths,
  removeReceipt,
  storeReceipt,
} from '~services/receiptFiles';
import {listSnapshotReceiptPaths} from '~services/snapshots/snapshotDirectory';
import {persistState} from './storageThunks';

/**
 * Opens `source`, 'camera' or 'library', and stores the photo. Resolves to `{status: 'picked', receiptPath}`,
 * or to `{status}` with any other status of `imagePicker.pickImage`.
 */
export function pickReceipt(source) {
  return async (dispatch, getState, {imagePicker, fileSystem}) => {
    try {
      const {status, path} = await imagePicker.pickImage(source);
      return status === 'picked'
        ? {status, receiptPath: await storeReceipt(fileSystem, path)}
        : {status};
    } catch {
      return {status: 'failed'};
    }
  };
}

/** Returns the `receiptPaths` that no record refers to. A deleted expense counts until its purge. */
function findUnusedPaths(state, receiptPaths) {
  // An open form can hold a photo that no record refers to yet.
  if (selectIsExpenseFormOpen(state)) {
    return [];
  }
  return difference(
    receiptPaths,
    selectCollections(state).expense.map(expense => expense.receiptPath),
  );
}

/** Deletes the receipt files that no record, open form or snapshot refers to. Rejects if a snapshot is unreadable. */
export function removeUnusedReceipts() {
  return (dispatch, getState, {fileSystem, dataMutex}) =>
    dataMutex.runExclusive(async () => {
      const receiptPaths = await listReceiptPaths(fileSystem);
      const unusedPaths = findUnusedPaths(getState(), receiptPaths);
      // Until a write succeeds, the database can still refer to these files.
      if (unusedPaths.length === 0 || !(await dispatch(persistState()))) {
        return;
      }
      const snapshotPaths = await listSnapshotReceiptPaths(fileSystem);
      for (const receiptPath of difference(unusedPaths, [...snapshotPaths])) {
        await removeReceipt(fileSystem, receiptPath);
      }
    });
}
