import NetInfo from '@react-native-community/netinfo';
import { onForeground } from './appState.js';
import { serverUrl } from './serverUrl';

// NetInfo would poll a Google address. Our own replies tell us more, for free.
// This comes before any subscription, because configure() drops listeners.
NetInfo.configure({
  reachabilityUrl: `${serverUrl}/health`,
  reachabilityShouldRun: () => false,
});

// Also fires on a move from Wi-Fi to mobile data, which breaks open requests.
export const onConnectivityChange = listener => {
  let previous;
  const unsubscribe = NetInfo.addEventListener(({ type, isConnected }) => {
    const connected = isConnected !== false;
    const changed = previous
      ? previous.type !== type || previous.connected !== connected
      : !connected;
    previous = { type, connected };
    if (changed) {
      listener(connected);
    }
  });
  // iOS does not report a change that came while the app was suspended.
  const stopRefreshing = onForeground(() => NetInfo.refresh());
  return () => {
    unsubscribe();
    stopRefreshing();
  };
};
