import mapValues from 'lodash/mapValues';
import {isLiveRecord} from '~domain/records';
import {
  selectPushEnvelopes,
  selectSyncState,
} from '~redux/selectors/cloudSelectors';
import {
  acknowledgePush,
  mergeRemoteRecords,
  restartSync,
} from '~redux/slices/recordsSlice';
import {updateSettings} from '~redux/slices/settingsSlice';
import {getPlaceholderNames} from '~translations/placeholderNames';
import {runCloudOperation} from './cloudOperationThunks';
import {downloadMissingReceipts, uploadReceipts} from './cloudReceiptThunks';
import {takeSnapshot} from './snapshotThunks';

function concatBatches(firstBatch, secondBatch) {
  return mapValues(firstBatch, (records, type) =>
    records.concat(secondBatch[type]),
  );
}

/**
 * Pushes `envelopes`, then merges what the server holds after the cursor. One page can hold a child
 * without its parent, so the pages are merged together, and a failed request discards them all.
 */
function exchangeRecords(api, envelopes) {
  return async (dispatch, getState) => {
    const {userId, cursor} = selectSyncState(getState());
    let page = await api.syncRecords({userId, cursor, envelopes});
    dispatch(acknowledgePush({userId: page.userId, envelopes}));

    let {batch} = page;
    while (page.hasMore) {
      page = await api.syncRecords({
        userId: page.userId,
        cursor: page.cursor,
        envelopes: [],
      });
      batch = concatBatches(batch, page.batch);
    }
    dispatch(
      mergeRemoteRecords({
        batch,
        cursor: page.cursor,
        placeholderNames: getPlaceholderNames(),
      }),
    );
  };
}

function listLiveExpenses(envelopes) {
  return envelopes
    .filter(envelope => envelope.type === 'expense' && isLiveRecord(envelope))
    .map(envelope => envelope.data);
}

function pullAndPushRecords(operation) {
  return async (dispatch, getState) => {
    // Pulling first reveals a changed account before any receipt is uploaded to it.
    await dispatch(exchangeRecords(operation.api, []));
    let envelopes = selectPushEnvelopes(getState());
    while (envelopes.length > 0) {
      await dispatch(uploadReceipts(listLiveExpenses(envelopes), operation));
      await dispatch(exchangeRecords(operation.api, envelopes));
      envelopes = selectPushEnvelopes(getState());
    }
  };
}

/** Takes a snapshot, syncs the records, and downloads missing receipts. Resolves to the outcome for the records. */
export function runSync({isInteractive}) {
  return async (dispatch, getState, {dataMutex}) => {
    const outcome = await dispatch(
      runCloudOperation({name: 'sync', isInteractive}, operation =>
        dataMutex.runExclusive(async () => {
          await dispatch(takeSnapshot('before_sync'));
          await dispatch(pullAndPushRecords(operation));
          dispatch(updateSettings({lastSyncAt: Date.now()}));
        }),
      ),
    );
    if (outcome === 'succeeded') {
      await dispatch(downloadMissingReceipts({isInteractive}));
    }
    return outcome;
  };
}

/** Merges this phone's records with those of the account that is now signed in. The user has agreed to it. */
export function adoptCloudAccount() {
  return async (dispatch, getState, {dataMutex}) => {
    await dataMutex.runExclusive(() => dispatch(restartSync()));
    return dispatch(runSync({isInteractive: true}));
  };
}
