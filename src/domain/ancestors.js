/**
 * A live record needs a live parent. `placeholderNames` is `{client, project}`: the names, in the
 * user's language, of an undeleted parent whose content is lost.
 */
import uniq from 'lodash/uniq';
import {
  findRecord,
  indexById,
  isLiveRecord,
  PARENT_REFERENCES,
} from './records';
import {CLIENT_DEFAULTS} from './schemas/client';
import {PROJECT_DEFAULTS} from './schemas/project';
import {parseRecord} from './schemas/record';

const CHILD_TYPES_BOTTOM_UP = ['task', 'document', 'project'];

function buildPlaceholder(type, {id, updatedAt, clientId}, name) {
  const fields =
    type === 'client'
      ? {...CLIENT_DEFAULTS, name}
      : {...PROJECT_DEFAULTS, title: name, amountExTax: 0, clientId};
  return parseRecord(type, {
    ...fields,
    id,
    createdAt: updatedAt,
    updatedAt,
    deletedAt: null,
  });
}

/** The result's `updatedAt` beats `tombstone` by 1, so any user write, which adds at least 2, beats both. */
function undeleteRecord({type, tombstone, lastCopy, placeholderNames}) {
  const content =
    [tombstone, lastCopy].find(version => version && !version.isPurged) ??
    buildPlaceholder(type, tombstone, placeholderNames[type]);
  return {...content, updatedAt: tombstone.updatedAt + 1, deletedAt: null};
}

/** Returns the batch that undeletes each deleted ancestor of the live records in `children`. */
function buildAncestorBatch({
  children,
  findParent,
  localCollections,
  placeholderNames,
}) {
  const ancestors = {client: [], project: []};
  for (const childType of CHILD_TYPES_BOTTOM_UP) {
    const {type, field} = PARENT_REFERENCES[childType];
    const undeletedParents = indexById(ancestors[type]);
    const parentIds = (children[childType] ?? [])
      .concat(ancestors[childType] ?? [])
      .filter(isLiveRecord)
      .map(child => child[field]);
    const tombstones = uniq(parentIds)
      .filter(id => !undeletedParents.has(id))
      .map(id => findParent(type, id))
      .filter(parent => parent && !isLiveRecord(parent));
    for (const tombstone of tombstones) {
      const lastCopy = findRecord(localCollections[type], tombstone.id);
      ancestors[type].push(
        undeleteRecord({type, tombstone, lastCopy, placeholderNames}),
      );
    }
  }
  return ancestors;
}

/**
 * Returns `batch` plus the undeleted ancestors of its live records. A sync can delete a project or
 * a client while a form or an Undo that refers to it is open, and that write must not leave an orphan.
 */
export function addDeletedAncestors(collections, batch, placeholderNames) {
  const ancestors = buildAncestorBatch({
    children: batch,
    findParent: (type, id) =>
      findRecord(batch[type] ?? [], id)
        ? null
        : findRecord(collections[type], id),
    localCollections: collections,
    placeholderNames,
  });
  const completeBatch = {...batch};
  for (const [type, records] of Object.entries(ancestors)) {
    if (records.length > 0) {
      completeBatch[type] = [...(batch[type] ?? []), ...records];
    }
  }
  return completeBatch;
}

/**
 * Returns the batch that leaves no orphan in `mergedCollections`. `localCollections`, from before the
 * merge, supplies the content of a parent that arrived as a purged tombstone.
 * Throws ZodError if a live record refers to an unknown project, which no valid push can cause.
 */
export function buildRepairBatch(
  localCollections,
  mergedCollections,
  placeholderNames,
) {
  return buildAncestorBatch({
    children: mergedCollections,
    // Tombstones travel children first, so a deleted project can arrive before its client does.
    // At `updatedAt` 0, the placeholder loses to the real client when that arrives.
    findParent: (type, id) =>
      findRecord(mergedCollections[type], id) ?? {
        id,
        updatedAt: 0,
        deletedAt: 0,
        isPurged: true,
      },
    localCollections,
    placeholderNames,
  });
}
