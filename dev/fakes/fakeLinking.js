import {createObservableState} from './observableState';

export function createFakeLinking() {
  const state = createObservableState({initialUrl: null, openedUrl: null});
  const listeners = new Set();

  function subscribeToUrls(listener) {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  }

  return {
    state,
    openUrl: async url => state.update({openedUrl: url}),
    openAppSettings: async () => state.update({openedUrl: 'app-settings:'}),
    getInitialUrl: async () => state.getValue().initialUrl,
    subscribeToUrls,
    receiveUrl: url => listeners.forEach(listener => listener(url)),
  };
}
