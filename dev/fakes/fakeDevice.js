import {createObservableState} from './observableState';

export function createFakeDevice() {
  const state = createObservableState({
    language: 'en',
    colorScheme: 'light',
    isForeground: true,
    isSplashVisible: true,
  });
  let backButtonListeners = [];

  function subscribeToBackButton(listener) {
    backButtonListeners.push(listener);
    return () => {
      backButtonListeners = backButtonListeners.filter(
        other => other !== listener,
      );
    };
  }

  return {
    state,
    getLanguage: () => state.getValue().language,
    getColorScheme: () => state.getValue().colorScheme,
    hideSplashScreen: async () => state.update({isSplashVisible: false}),
    subscribeToForeground: listener =>
      state.subscribeToKey('isForeground', listener),
    subscribeToColorScheme: listener =>
      state.subscribeToKey('colorScheme', listener),
    subscribeToBackButton,
    pressBackButton: () => backButtonListeners.at(-1)?.(),
  };
}
