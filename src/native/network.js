import NetInfo from '@react-native-community/netinfo';

// On iOS, NetInfo polls a Google URL unless this is turned off.
NetInfo.configure({reachabilityShouldRun: () => false});

export const network = {
  /** Calls `listener(isOnline)` with the current state and on each change. An unknown state counts as online. */
  subscribeToConnection: listener =>
    NetInfo.addEventListener(({isConnected}) =>
      listener(isConnected !== false),
    ),
};
