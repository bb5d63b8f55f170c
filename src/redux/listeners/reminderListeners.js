import {selectLanguage} from '~redux/selectors/languageSelectors';
import {selectCollections} from '~redux/selectors/recordSelectors';
import {selectIsPro} from '~redux/slices/entitlementSlice';
import {enterForeground, selectToday} from '~redux/slices/lifecycleSlice';
import {selectSettings} from '~redux/slices/settingsSlice';
import {selectStorageStatus} from '~redux/slices/storageSlice';
import {reconcileReminders} from '~redux/thunks/reminderThunks';

const INPUT_SELECTORS = [
  state => selectCollections(state).project,
  state => selectCollections(state).client,
  state => selectCollections(state).document,
  selectSettings,
  selectLanguage,
  selectIsPro,
  selectToday,
];

function hasChangedInput(state, previousState) {
  return INPUT_SELECTORS.some(
    selectInput => selectInput(state) !== selectInput(previousState),
  );
}

export const reminderListeners = [
  {
    // The permission and the time zone can change while the app is in the background.
    predicate: (action, state, previousState) =>
      selectStorageStatus(state) === 'ready' &&
      (enterForeground.match(action) || hasChangedInput(state, previousState)),
    effect: (action, {dispatch}) => dispatch(reconcileReminders()),
  },
];
