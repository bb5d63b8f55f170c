import {selectLanguage} from '~redux/selectors/languageSelectors';
import {selectCollections} from '~redux/selectors/recordSelectors';
import {selectWidgetFile} from '~redux/selectors/widgetSelectors';
import {selectIsPro} from '~redux/slices/entitlementSlice';
import {selectIsForeground, selectToday} from '~redux/slices/lifecycleSlice';
import {selectStorageStatus} from '~redux/slices/storageSlice';

const TRIGGER_SELECTORS = [
  selectCollections,
  selectIsPro,
  selectLanguage,
  selectToday,
  selectIsForeground,
];

// Testing `previousState` skips the action that loads the database, so the first screen does not wait.
function shouldRefreshWidgetFile(action, state, previousState) {
  return (
    selectStorageStatus(previousState) === 'ready' &&
    TRIGGER_SELECTORS.some(select => select(state) !== select(previousState))
  );
}

/** The native module runs calls in order, so each read sees every earlier write. */
async function refreshWidgetFile(
  action,
  {cancelActiveListeners, extra: {widget}, getState, pause},
) {
  cancelActiveListeners();
  const storedJson = await pause(widget.readWidgetFile());
  const json = JSON.stringify(selectWidgetFile(getState()));
  if (json === storedJson) {
    return;
  }
  try {
    await widget.writeWidgetFile(json);
  } catch {
    // The stored file still differs, so the next edit or foreground change retries.
  }
}

export const widgetListeners = [
  {predicate: shouldRefreshWidgetFile, effect: refreshWidgetFile},
];
