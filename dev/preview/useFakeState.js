import {useSyncExternalStore} from 'react';

export function useFakeState(state) {
  return useSyncExternalStore(state.subscribe, state.getValue);
}
