// The real Socket.IO client, on a link that a test can cut while requests still get through.

const client = jest.requireActual('socket.io-client');

/** Every socket that the app has made in this test. */
export const sockets = [];
let blocked = false;

export const socketClient = {
  io(...args) {
    const socket = client.io(...args);
    const connect = socket.connect.bind(socket);
    socket.connect = () =>
      blocked ? socket.emitReserved('connect_error', new Error('blocked')) : connect();
    sockets.push(socket);
    return socket;
  },
};

/** The app hears nothing live, so its screens go out of date, until the returned function runs. */
export function cutSocket() {
  blocked = true;
  sockets.forEach((socket) => socket.io.engine?.close());
  return () => (blocked = false);
}

export function resetSockets() {
  blocked = false;
  sockets.length = 0;
}
