import chunk from 'lodash/chunk';
import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import uniq from 'lodash/uniq';
import {selectExpenses} from '~redux/selectors/recordSelectors';
import {
  reportOversizedReceipt,
  reportReceiptArrival,
  setMissingReceiptCount,
} from '~redux/slices/cloudSlice';
import {
  listReceiptPaths,
  RECEIPT_DIRECTORY,
  toAbsolutePath,
} from '~services/receiptFiles';
import {runCloudOperation} from './cloudOperationThunks';

const PARALLEL_TRANSFER_COUNT = 4;

/** Returns ID for the `receiptPath` "receipts/ID.jpg". */
function getReceiptId(receiptPath) {
  return receiptPath.split(/[/.]/)[1];
}

function listReferencedPaths(expenses) {
  return uniq(expenses.map(expense => expense.receiptPath).filter(Boolean));
}

/** Calls `transferReceipt` for each of `receiptPaths`, a few at a time. No transfer is in flight once it settles. */
async function transferReceipts(receiptPaths, transferReceipt, reportProgress) {
  const totalCount = receiptPaths.length;
  let doneCount = 0;
  for (const group of chunk(receiptPaths, PARALLEL_TRANSFER_COUNT)) {
    reportProgress({fraction: doneCount / totalCount, doneCount, totalCount});
    const transfers = group.map(transferReceipt);
    await Promise.allSettled(transfers);
    await Promise.all(transfers);
    doneCount += group.length;
  }
  reportProgress(null);
}

/** Uploads the receipts of `expenses` that this phone has and the server lacks, as a part of a running cloud operation. */
export function uploadReceipts(expenses, {api, reportProgress}) {
  return async (dispatch, getState, {fileSystem}) => {
    async function uploadReceipt(receiptPath) {
      try {
        await api.uploadReceipt(
          getReceiptId(receiptPath),
          toAbsolutePath(fileSystem, receiptPath),
        );
      } catch (error) {
        if (error.reason !== 'tooLarge') {
          throw error;
        }
        // No retry can succeed, so the records go on without this receipt.
        dispatch(reportOversizedReceipt());
      }
    }

    const referencedPaths = listReferencedPaths(expenses);
    if (referencedPaths.length === 0) {
      return;
    }
    const remoteIds = new Set(await api.listReceiptIds());
    const pendingPaths = intersection(
      referencedPaths,
      await listReceiptPaths(fileSystem),
    ).filter(path => !remoteIds.has(getReceiptId(path)));
    await transferReceipts(pendingPaths, uploadReceipt, reportProgress);
  };
}

/** The file gets its name only once it is whole, so an interrupted write leaves the receipt missing and not damaged. */
async function downloadReceipt(api, fileSystem, receiptPath) {
  const id = getReceiptId(receiptPath);
  const temporaryPath = `${fileSystem.cacheDirectory}/${id}.tmp`;
  await api.downloadReceipt(id, temporaryPath);
  await fileSystem.makeDirectory(toAbsolutePath(fileSystem, RECEIPT_DIRECTORY));
  await fileSystem.moveFile(
    temporaryPath,
    toAbsolutePath(fileSystem, receiptPath),
  );
}

/** Downloads the receipts that expenses refer to and this phone lacks, newest first. It makes no request if there are none. */
export function downloadMissingReceipts({isInteractive}) {
  return (dispatch, getState, {fileSystem}) => {
    async function downloadReceipts({api, reportProgress}) {
      const missingPaths = difference(
        listReferencedPaths(selectExpenses(getState())),
        await listReceiptPaths(fileSystem),
      ).reverse();
      dispatch(setMissingReceiptCount(missingPaths.length));
      if (missingPaths.length === 0) {
        return;
      }
      const remoteIds = new Set(await api.listReceiptIds());
      await transferReceipts(
        missingPaths.filter(path => remoteIds.has(getReceiptId(path))),
        async receiptPath => {
          await downloadReceipt(api, fileSystem, receiptPath);
          dispatch(reportReceiptArrival());
        },
        reportProgress,
      );
    }

    return dispatch(
      runCloudOperation(
        {name: 'receiptDownload', isInteractive},
        downloadReceipts,
      ),
    );
  };
}
