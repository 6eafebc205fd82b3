const { fork } = require('node:child_process');
const { once } = require('node:events');
const path = require('node:path');
const v8 = require('node:v8');
const NativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

// V8 would let over a gigabyte of finished files pile up, and a worker that large takes longer to
// exit than the half second that Jest gives it.
v8.setFlagsFromString('--heap-growing-percent=50');

const SERVER = path.join(__dirname, '../../../server/test/support/remote.js');

/** Gives each test file a real server of its own, before the app reads its address. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    const server = fork(SERVER, { execArgv: [] });
    const { url } = await new Promise((resolve, reject) => {
      server.once('message', resolve);
      server.once('exit', () => reject(new Error('The test server did not start')));
    });
    this.server = server;
    this.stopTimers = trackTimers(this.global);
    this.global.process.env.SERVER_URL = url;
    this.global.callServer = createCaller(server);
  }

  async teardown() {
    if (this.server?.kill()) await once(this.server, 'exit');
    this.stopTimers?.();
    await super.teardown();
  }
};

/**
 * Some timers outlast a file, such as React Query's for dropping what it has cached. Node would keep
 * that file's whole copy of the app for them. Returns a function that stops them all.
 */
function trackTimers(global) {
  const timers = new Set();
  let stopped = false;
  for (const [name, start] of Object.entries({ setTimeout, setInterval })) {
    global[name] = (...args) => {
      const timer = start(...args);
      if (stopped) clearTimeout(timer);
      else timers.add(timer);
      return timer;
    };
  }
  return () => {
    stopped = true;
    timers.forEach(clearTimeout);
    timers.clear();
  };
}

function createCaller(server) {
  const waiting = [];
  server.on('message', ({ id, result, error }) =>
    error ? waiting[id].reject(new Error(error)) : waiting[id].resolve(result),
  );
  return (call, ...args) =>
    new Promise((resolve, reject) => {
      server.send({ id: waiting.push({ resolve, reject }) - 1, call, args });
    });
}
