import { useEffect, useEffectEvent } from 'react';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { io } from 'socket.io-client';
import { create } from 'zustand';
import { REQUEST_TIMEOUT } from '#rules/limits.js';
import { SECOND } from '#rules/time.js';
import { SERVER_URL } from '../services/buildSettings';
import { ApiError } from './errors';
import { endSession } from './session';

const FIRST_RETRY = SECOND / 2;
const LONGEST_RETRY = 20 * SECOND;

/** The server forgets a socket's rooms, so an effect that joins one should depend on this. */
export const useConnected = create(() => false);

let current = null;
// Listeners belong to the app rather than to one socket, so they may come before it.
const listeners = new Set();

function dispatch(event, payload) {
  for (const listener of [...listeners]) if (listener.event === event) listener.handle(payload);
}

/** Hears a server event, or `connect`, `disconnect` or `connect_error`. Returns a way to stop. */
export function listen(event, handle) {
  const listener = { event, handle };
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** The spread keeps a restarted server from meeting every phone in the same instant. */
const backoff = (failures) =>
  Math.min(FIRST_RETRY * 2 ** failures, LONGEST_RETRY) * (0.5 + Math.random() / 2);

/** Keeps the account's one socket connected. Returns a function that closes it. */
export function openSocket(account) {
  const socket = io(SERVER_URL, {
    transports: ['websocket'],
    auth: (send) => send({ token: account.token }),
    timeout: REQUEST_TIMEOUT,
    forceNew: true,
    autoConnect: false,
    // Socket.IO's own retries end at a refusal or a disconnect by the server.
    reconnection: false,
  });
  current = socket;
  let failures = 0;
  let retry = null;

  function connect() {
    clearTimeout(retry);
    retry = null;
    if (onlineManager.isOnline()) socket.connect();
  }

  function retryLater() {
    clearTimeout(retry);
    if (current === socket) retry = setTimeout(connect, backoff(failures++));
  }

  socket.on('connect', () => (failures = 0));
  socket.on('disconnect', retryLater);
  socket.on('connect_error', ({ data }) =>
    data?.code === 'signed_out' ? endSession({ expired: true }) : retryLater(),
  );
  for (const event of ['connect', 'disconnect', 'connect_error']) {
    socket.on(event, () => {
      useConnected.setState(Boolean(current?.connected));
      dispatch(event);
    });
  }
  socket.onAny(dispatch);

  const stops = [
    // A socket that lost its network looks connected until its next ping is missed.
    onlineManager.subscribe((online) => (online ? connect() : socket.disconnect())),
    focusManager.subscribe((inFront) => inFront && retry && connect()),
  ];
  connect();

  return () => {
    current = null;
    stops.forEach((stop) => stop());
    clearTimeout(retry);
    socket.disconnect();
  };
}

/** Calls the latest `handle` for each such event while the component is mounted. */
export function useSocketEvent(event, handle) {
  const onEvent = useEffectEvent(handle);
  useEffect(() => listen(event, (payload) => onEvent(payload)), [event]);
}

/** Sends now or fails now, with an `ApiError`. Resolves to the server's acknowledgement. */
export async function emit(event, payload) {
  const socket = current;
  if (!socket?.connected) throw new ApiError({ code: 'network' });
  let reply;
  try {
    reply = await socket.timeout(REQUEST_TIMEOUT).emitWithAck(event, payload);
  } catch {
    // Socket.IO keeps back an event whose connection proved dead, to send it on the next one.
    if (!socket.connected) socket.sendBuffer = [];
    throw new ApiError({ code: socket.connected ? 'timeout' : 'network' });
  }
  // A refusal has no status of its own here, and without one it would pass for a lost reply.
  if (!reply.ok) throw new ApiError({ ...reply, status: 422 });
  return reply;
}
