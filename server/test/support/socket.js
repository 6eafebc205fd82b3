import { io } from 'socket.io-client';

/** Connects as a person and records every event. Rejects with the server's refusal. */
export async function connect(url, token) {
  const socket = io(url, { transports: ['websocket'], auth: { token }, reconnection: false });
  const heard = [];
  const waiting = new Set();
  socket.onAny((name, payload) => {
    heard.push({ name, ...payload });
    for (const check of waiting) check();
  });
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));

  /** The first event, past or future, that has all of `wanted`'s fields. */
  const next = (wanted) =>
    new Promise((resolve, reject) => {
      const fail = () => reject(new Error(`Never heard ${JSON.stringify(wanted)}`));
      const timer = setTimeout(fail, 10_000);
      const check = () => {
        const event = heard.find((each) => Object.keys(wanted).every((k) => each[k] === wanted[k]));
        if (!event) return;
        clearTimeout(timer);
        waiting.delete(check);
        resolve(event);
      };
      waiting.add(check);
      check();
    });

  const closed = new Promise((resolve) => socket.on('disconnect', resolve));
  return { socket, heard, next, closed };
}
