import {findStoredVersions, isLiveRecord, PARENT_REFERENCES} from './records';

const CHILD_TYPES_BOTTOM_UP = ['task', 'document', 'project'];

/**
 * Returns `batch` plus the undeleted ancestors of its live records. A sync can delete a project or
 * a client while a form or an Undo that refers to it is open, and that write must not leave an orphan.
 */
export function addDeletedAncestors(collections, batch) {
  const completeBatch = {...batch};
  for (const childType of CHILD_TYPES_BOTTOM_UP) {
    const {type, field} = PARENT_REFERENCES[childType];
    const writtenParents = completeBatch[type] ?? [];
    const otherParents = (completeBatch[childType] ?? [])
      .filter(isLiveRecord)
      .map(child => ({id: child[field]}))
      .filter(parent => !writtenParents.some(({id}) => id === parent.id));
    const storedParents = [
      ...findStoredVersions(collections[type], otherParents).values(),
    ];
    const undeletedParents = storedParents
      .filter(parent => !isLiveRecord(parent))
      .map(parent => ({...parent, deletedAt: null}));
    if (undeletedParents.length > 0) {
      completeBatch[type] = [...writtenParents, ...undeletedParents];
    }
  }
  return completeBatch;
}
