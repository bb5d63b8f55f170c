import {selectLanguage} from '~redux/selectors/languageSelectors';
import {i18n} from '~translations/i18n';

export const languageListener = {
  predicate: (action, state) => selectLanguage(state) !== i18n.language,
  effect: (action, {getState}) =>
    i18n.changeLanguage(selectLanguage(getState())),
};
