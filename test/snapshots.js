/** Set-up and inspection of snapshots and stored data, shared by the store and screen tests. */
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import {buildClient} from '~dev/datasets/recordBuilders';
import {createEmptyCollections, isLiveRecord} from '~domain/records';
import {selectCollections} from '~redux/selectors/recordSelectors';
import {restoreSnapshot} from '~redux/thunks/restoreThunks';
import {addSnapshot} from '~services/snapshots/addSnapshot';
import {resolveSnapshotPath} from '~services/snapshots/snapshotDirectory';
import {readSnapshotFile} from '~services/snapshots/snapshotFile';

/** Returns `batch` with an empty array for each absent record type. */
export function buildCollections(batch) {
  return {...createEmptyCollections(), ...batch};
}

/** Returns what the user sees of `batch`: its live records, ordered by id and without `updatedAt`. */
export function getContent(batch) {
  return mapValues(buildCollections(batch), records =>
    sortBy(records.filter(isLiveRecord), 'id').map(record =>
      omit(record, 'updatedAt'),
    ),
  );
}

export function getStoreContent(store) {
  return getContent(selectCollections(store.getState()));
}

/** Adds a snapshot of `batch` without pruning, and resolves to its summary. */
export function seedSnapshot({fileSystem}, batch, reason = 'manual') {
  return addSnapshot(fileSystem, {
    collections: buildCollections(batch),
    reason,
  });
}

/** Adds `snapshotCount` snapshots of one client each, from "Client 1" up, and resolves to their summaries in that order. */
export async function seedSnapshots(services, snapshotCount) {
  const summaries = [];
  for (const number of range(1, snapshotCount + 1)) {
    const client = buildClient({name: `Client ${number}`});
    summaries.push(await seedSnapshot(services, {client: [client]}));
  }
  return summaries;
}

export function openSnapshot({fileSystem}, {filePath}) {
  return readSnapshotFile(
    fileSystem,
    resolveSnapshotPath(fileSystem, filePath),
  );
}

/** Reads the snapshot of `summary` and restores it, as the restore sheet does. Resolves to the argument of `undoRestore`. */
export async function runRestore({store, services}, summary) {
  return store.dispatch(restoreSnapshot(await openSnapshot(services, summary)));
}
