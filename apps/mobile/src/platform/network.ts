import NetInfo from '@react-native-community/netinfo';

export interface Network {
  /** Calls `listener` with the current state and on every change. Returns an unsubscriber. */
  subscribeToOnlineState: (listener: (isOnline: boolean) => void) => () => void;
}

export function createNetInfoNetwork(): Network {
  // By default NetInfo polls a Google URL on iOS. The app contacts only its own API.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state counts as online, so that a request is attempted.
    subscribeToOnlineState: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
