import mapValues from 'lodash/mapValues';
import {addDeletedAncestors} from '~domain/ancestors';
import {findExceededLimit} from '~domain/limits';
import {parseRecord} from '~domain/schemas/record';
import {buildUndoBatch, buildUndoPatches} from '~domain/undo';
import {selectCollections} from '~redux/selectors/recordSelectors';
import {selectIsPro} from '~redux/slices/entitlementSlice';
import {saveRecords} from '~redux/slices/recordsSlice';
import {getPlaceholderNames} from '~translations/placeholderNames';

// An invalid record would make every later snapshot fail validation, so it must never be stored.
function parseBatch(batch) {
  return mapValues(batch, (records, type) =>
    records.map(record => parseRecord(type, record)),
  );
}

/**
 * Saves `editedRecords`, a batch, unless it would raise a count past a free limit. Every user edit passes this guard.
 * Returns `{exceededLimit}` if it is blocked, else `{batch, undoPatches}`.
 */
export function commitRecords(editedRecords) {
  return (dispatch, getState) => {
    const collections = selectCollections(getState());
    const batch = addDeletedAncestors(
      collections,
      editedRecords,
      getPlaceholderNames(),
    );
    const exceededLimit = selectIsPro(getState())
      ? null
      : findExceededLimit(collections, batch);
    if (exceededLimit) {
      return {exceededLimit};
    }
    dispatch(saveRecords(parseBatch(batch)));
    return {
      batch,
      undoPatches: buildUndoPatches(collections, batch, Date.now()),
    };
  };
}

/** Reverts the commit that returned `undoPatches`. No free limit applies. */
export function undoCommit(undoPatches) {
  return (dispatch, getState) => {
    const collections = selectCollections(getState());
    const batch = buildUndoBatch(collections, undoPatches);
    dispatch(
      saveRecords(
        addDeletedAncestors(collections, batch, getPlaceholderNames()),
      ),
    );
  };
}
