import {selectDeviceLanguage} from '~redux/slices/lifecycleSlice';
import {selectSettings} from '~redux/slices/settingsSlice';

/** Returns the language of the interface, 'en' or 'ja'. */
export function selectLanguage(state) {
  const {language} = selectSettings(state);
  return language === 'system' ? selectDeviceLanguage(state) : language;
}
