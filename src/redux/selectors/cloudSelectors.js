import {buildPushEnvelopes} from '~domain/syncEnvelopes';
import {
  selectIsOnline,
  selectIsSignInRequired,
  selectOperations,
} from '~redux/slices/cloudSlice';
import {selectIsPro} from '~redux/slices/entitlementSlice';
import {selectIsForeground} from '~redux/slices/lifecycleSlice';
import {selectSettings} from '~redux/slices/settingsSlice';

/** Returns `{collections, dirtyIds, cursor, userId}`. */
export const selectSyncState = state => state.records;

export function selectPushEnvelopes(state) {
  const {collections, dirtyIds} = selectSyncState(state);
  return buildPushEnvelopes(collections, dirtyIds);
}

export const selectOperation = (state, name) => selectOperations(state)[name];

const selectHasCloudAccess = state =>
  selectIsPro(state) && selectIsOnline(state);

/** Returns whether a request may start without a tap. */
export const selectIsCloudActive = state =>
  selectHasCloudAccess(state) && selectIsForeground(state);

export const selectIsAutoSyncActive = state =>
  selectIsCloudActive(state) && selectSettings(state).autoSyncOn;

/** A deletion needs no Pro. It overlaps no other operation, since a late upload would recreate the account. */
export function selectCanStartOperation(state, name) {
  const operations = selectOperations(state);
  if (name === 'deletion') {
    return (
      selectIsOnline(state) &&
      !Object.values(operations).some(operation => operation.isRunning)
    );
  }
  return (
    selectHasCloudAccess(state) &&
    !operations[name].isRunning &&
    !operations.deletion.isRunning
  );
}

/** Returns the reason that the last sync failed, or null. Being offline or without Pro is not a failure. */
export function selectSyncFailure(state) {
  if (!selectHasCloudAccess(state)) {
    return null;
  }
  return selectSettings(state).autoSyncOn && selectIsSignInRequired(state)
    ? 'signInRequired'
    : selectOperation(state, 'sync').failure;
}
