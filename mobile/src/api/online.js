import { useSyncExternalStore } from 'react';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { REQUEST_TIMEOUT } from '#rules/limits.js';
import { MINUTE, SECOND } from '#rules/time.js';
import { SERVER_URL } from '../services/buildSettings';
import { listen } from './socket';

const RECHECK_WHILE_ONLINE = MINUTE;
const RECHECK_WHILE_OFFLINE = 2 * SECOND;

async function serverAnswers() {
  const request = new AbortController();
  const timeout = setTimeout(() => request.abort(), REQUEST_TIMEOUT);
  return fetch(`${SERVER_URL}/health`, { method: 'HEAD', signal: request.signal })
    .then(
      (response) => response.ok,
      () => false,
    )
    .finally(() => clearTimeout(timeout));
}

/** Polls the server from each `check` until `stop`. Only the latest check's answer counts. */
function createHealthPoll() {
  let latest;
  let timer;
  function stop() {
    latest = null;
    clearTimeout(timer);
  }
  async function check() {
    stop();
    const answer = (latest = serverAnswers());
    const online = await answer;
    if (answer !== latest) return;
    latest = null;
    timer = setTimeout(check, online ? RECHECK_WHILE_ONLINE : RECHECK_WHILE_OFFLINE);
    onlineManager.setOnline(online);
  }
  return { check, stop, isChecking: () => Boolean(latest) };
}

/** Tells React Query when the app is online and in front. Returns a function that stops. */
export function watchConnection() {
  const health = createHealthPoll();
  let wasConnected = false;

  // NetInfo says only whether there is a network. Whatever its settings, its `isInternetReachable`
  // is Android's verdict on the internet, and the server may be on the local network.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    // Null means "not known yet", which is not offline. A new network is trusted until it fails.
    const connected = isConnected !== false;
    if (!connected || !wasConnected) onlineManager.setOnline(connected);
    wasConnected = connected;
    if (connected) health.check();
    else health.stop();
  });
  // While all is well the server is checked once a minute, so the socket is the first to know.
  const stopSocket = listen('connect_error', () => {
    if (onlineManager.isOnline() && !health.isChecking()) health.check();
  });
  // iOS may start the app unseen, to fetch or for a notification's button.
  if (AppState.currentState === 'background') focusManager.setFocused(false);
  const foreground = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopNetwork();
    stopSocket();
    health.stop();
    foreground.remove();
  };
}

const subscribe = (listener) => onlineManager.subscribe(listener);

export const useOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());
