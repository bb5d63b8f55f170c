import {Appearance, AppState, BackHandler} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {findBestLanguageTag} from 'react-native-localize';

/** Calls `listener(isForeground)` on each change. iOS's 'inactive' state, as under a system sheet, is no change. */
function subscribeToForeground(listener) {
  let isForeground = true;
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === (isForeground ? 'background' : 'active')) {
      isForeground = !isForeground;
      listener(isForeground);
    }
  });
  return () => subscription.remove();
}

function subscribeToColorScheme(listener) {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

/** Calls `listener` on Android's back button, in place of the default action. */
function subscribeToBackButton(listener) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}

/** Each `subscribeTo…` function returns its unsubscribe function. */
export const device = {
  getLanguage: () => findBestLanguageTag(['ja', 'en'])?.languageTag ?? 'en',
  getColorScheme: () =>
    Appearance.getColorScheme() === 'dark' ? 'dark' : 'light',
  hideSplashScreen: () => BootSplash.hide({fade: true}),
  subscribeToForeground,
  subscribeToColorScheme,
  subscribeToBackButton,
};
