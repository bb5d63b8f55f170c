import {FREE_LIMITS} from '~domain/limits';
import {selectIsPro} from '~redux/slices/entitlementSlice';
import {selectActiveProjects, selectClients} from './recordSelectors';

const COUNTED_RECORD_SELECTORS = {
  projects: selectActiveProjects,
  clients: selectClients,
};

/** Returns whether `reason` leads to the Paywall: a used-up limit ('projects', 'clients') or any Pro feature. */
export function selectNeedsPro(state, reason) {
  if (selectIsPro(state)) {
    return false;
  }
  const selectCountedRecords = COUNTED_RECORD_SELECTORS[reason];
  return (
    !selectCountedRecords ||
    selectCountedRecords(state).length >= FREE_LIMITS[reason]
  );
}
