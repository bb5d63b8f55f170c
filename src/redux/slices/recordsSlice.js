import {createAction} from '@reduxjs/toolkit';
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
    default:
      return state;
  }
}
