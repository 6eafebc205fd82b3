import { useSyncExternalStore } from 'react';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { SERVER_URL } from '../services/buildSettings';

/** Tells React Query when the app is online and in front. Returns a function that stops. */
export function watchConnection() {
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/health`,
    reachabilityTest: async (response) => response.ok,
    // Android's own answer is about the internet, and the server may be on the local network.
    useNativeReachability: false,
  });
  // Null means "not known yet", which is not offline.
  const stopNetwork = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false),
  );
  const foreground = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopNetwork();
    foreground.remove();
  };
}

const subscribe = (listener) => onlineManager.subscribe(listener);

export const useOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());
