import { useSyncExternalStore } from 'react';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { SECOND } from '#rules/time.js';
import { SERVER_URL } from '../services/buildSettings';
import { listen } from './socket';

const RECHECK_WHILE_OFFLINE = 2 * SECOND;

/** Tells React Query when the app is online and in front. Returns a function that stops. */
export function watchConnection() {
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/health`,
    reachabilityTest: async (response) => response.ok,
    reachabilityShortTimeout: RECHECK_WHILE_OFFLINE,
    // Android's own answer is about the internet, and the server may be on the local network.
    useNativeReachability: false,
  });
  // Null means "not known yet", which is not offline.
  const stopNetwork = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false),
  );
  // While all is well the server is checked once a minute, so the socket is the first to know.
  const stopSocket = listen('connect_error', () => onlineManager.isOnline() && NetInfo.refresh());
  const foreground = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopNetwork();
    stopSocket();
    foreground.remove();
  };
}

const subscribe = (listener) => onlineManager.subscribe(listener);

export const useOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());
