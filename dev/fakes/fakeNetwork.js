import {createObservableState} from './observableState';

export function createFakeNetwork() {
  const state = createObservableState({isOnline: true});

  function subscribeToConnection(listener) {
    listener(state.getValue().isOnline);
    return state.subscribeToKey('isOnline', listener);
  }

  return {state, subscribeToConnection};
}
