import { once } from 'node:events';
import { createServer } from 'node:http';
import { act } from '@testing-library/react-native';
import axios from 'axios';
import { http } from '../../src/api/client';
import { isConnected, reportConnection } from './device';

// The link between the app and the server. A route is named as in 'PUT /me'.

const deliver = axios.getAdapter('http');
const faults = new Map();

/** Each request that the app has sent in this test, as `{route, headers}`. */
export const sent = [];

const dropped = (config) => new axios.AxiosError('Network Error', 'ERR_NETWORK', config);

http.defaults.adapter = async (config) => {
  const route = `${config.method.toUpperCase()} ${config.url}`;
  if (!isConnected()) throw dropped(config);
  sent.push({ route, headers: config.headers });
  return (faults.get(route) ?? deliver)(config);
};

function nextTime(route, fault) {
  faults.set(route, (config) => {
    faults.delete(route);
    return fault(config);
  });
}

export const goOffline = () =>
  void act(() => reportConnection({ isConnected: false, isInternetReachable: false }));

export const goOnline = () => void act(() => reportConnection());

/** The route cannot be reached until the returned function is called. */
export function breakRoute(route) {
  faults.set(route, (config) => Promise.reject(dropped(config)));
  return () => faults.delete(route);
}

/** The server handles the next such request, and its reply never arrives. */
export const loseReply = (route) =>
  nextTime(route, async (config) => {
    await deliver(config);
    throw dropped(config);
  });

/** The next such request is turned away, as by a server with too much to do. */
export const turnAway = (route) =>
  nextTime(route, async (config) => {
    const response = { status: 503, data: { code: 'overloaded', params: { seconds: 0 } } };
    throw new axios.AxiosError('Busy', 'ERR_BAD_RESPONSE', config, null, response);
  });

/** The next such reply is kept back. Resolves, once it is, to a function that lets it through. */
export const holdReply = (route) =>
  new Promise((held) =>
    nextTime(route, (config) => deliver(config).finally(() => new Promise(held))),
  );

/** The next such request meets silence, and its timeout runs a hundred times faster. */
export const timeOut = (route) =>
  nextTime(route, async (config) => {
    const silent = createServer().listen(0, '127.0.0.1');
    await once(silent, 'listening');
    const baseURL = `http://127.0.0.1:${silent.address().port}`;
    return deliver({ ...config, baseURL, timeout: config.timeout / 100 }).finally(() =>
      silent.close(),
    );
  });

export function resetNetwork() {
  faults.clear();
  sent.length = 0;
}
