import {createAction} from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import {listAcknowledgedIds, mergeCollections} from '~domain/merge';
import {
  applyBatch,
  assignUpdateTimes,
  createEmptyCollections,
  listRecordIds,
} from '~domain/records';
import {buildPurgeBatch} from '~domain/tombstones';

/** The one action for user writes. It applies `batch` atomically and marks each record dirty for sync. */
export const saveRecords = createAction('records/saveRecords', batch => ({
  payload: {batch, now: Date.now()},
}));

export const purgeTombstones = createAction('records/purgeTombstones', () => ({
  payload: {now: Date.now()},
}));

/** Replaces all records with the payload's collections, keeping their timestamps, and restarts sync. */
export const replaceRecords = createAction('records/replaceRecords');

/** Records that the server answered a push of `{userId, envelopes}` with 200. */
export const acknowledgePush = createAction('records/acknowledgePush');

/** Applies a complete pull, `{batch, cursor, placeholderNames}`, keeping the remote timestamps. */
export const mergeRemoteRecords = createAction('records/mergeRemoteRecords');

/** Makes the next sync exchange every record with whichever account is signed in. */
export const restartSync = createAction('records/restartSync');

/** Returns the slice state of a phone that holds `collections` and has never synced. */
export function createRecordsState(collections) {
  return {
    collections,
    dirtyIds: listRecordIds(collections),
    cursor: 0,
    userId: null,
  };
}

/** Appends the `ids` that `dirtyIds` lacks. Returns the same array if there are none, so that storage skips it. */
function addDirtyIds(dirtyIds, ids) {
  const newIds = new Set(ids);
  dirtyIds.forEach(id => newIds.delete(id));
  return newIds.size === 0 ? dirtyIds : dirtyIds.concat([...newIds]);
}

/** Returns `dirtyIds` without `ids`, or the same array if it has none of them. */
function removeDirtyIds(dirtyIds, ids) {
  const removedIds = new Set(ids);
  const remainingIds = dirtyIds.filter(id => !removedIds.has(id));
  return remainingIds.length === dirtyIds.length ? dirtyIds : remainingIds;
}

const initialState = createRecordsState(createEmptyCollections());

// A plain reducer: Immer would visit every record of a collection on each write.
export function recordsReducer(state = initialState, {type, payload}) {
  switch (type) {
    case saveRecords.type: {
      const batch = assignUpdateTimes(
        state.collections,
        payload.batch,
        payload.now,
      );
      return {
        ...state,
        collections: applyBatch(state.collections, batch),
        dirtyIds: addDirtyIds(state.dirtyIds, listRecordIds(batch)),
      };
    }
    case purgeTombstones.type: {
      const batch = buildPurgeBatch(state.collections, payload.now);
      const hasExpiredRecords = listRecordIds(batch).length > 0;
      return hasExpiredRecords
        ? {...state, collections: applyBatch(state.collections, batch)}
        : state;
    }
    case replaceRecords.type:
      return {...createRecordsState(payload), userId: state.userId};
    case acknowledgePush.type: {
      const acknowledgedIds = listAcknowledgedIds(
        state.collections,
        groupBy(payload.envelopes, 'type'),
      );
      return {
        ...state,
        dirtyIds: removeDirtyIds(state.dirtyIds, acknowledgedIds),
        userId: payload.userId,
      };
    }
    case mergeRemoteRecords.type: {
      const {collections, acceptedIds, repairedIds} = mergeCollections(
        state.collections,
        payload.batch,
        payload.placeholderNames,
      );
      return {
        ...state,
        collections,
        dirtyIds: addDirtyIds(
          removeDirtyIds(state.dirtyIds, acceptedIds),
          repairedIds,
        ),
        cursor: payload.cursor,
      };
    }
    case restartSync.type:
      return createRecordsState(state.collections);
    default:
      return state;
  }
}
