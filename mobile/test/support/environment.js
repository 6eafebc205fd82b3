const v8 = require('node:v8');
const vm = require('node:vm');
const NativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { freshServer } = require('./serverProcess');

// V8 would let over a gigabyte of finished files pile up, and a worker that large takes longer to
// exit than the half second that Jest gives it.
v8.setFlagsFromString('--heap-growing-percent=50');

// In a sandbox, each read of a global is a slow call into Node. A constant of the same name is not.
const BUILT_INS =
  'Array, Boolean, Error, JSON, Map, Math, Number, Object, Reflect, RegExp, Set, String, Symbol, WeakMap, isNaN';

/** Gives each test file a real server of its own, before the app reads its address. */
module.exports = class extends NativeEnvironment {
  async setup() {
    await super.setup();
    vm.runInContext(`const { ${BUILT_INS} } = globalThis;`, this.getVmContext());
    this.server = await freshServer();
    this.stopTimers = trackTimers(this.global);
    this.global.process.env.SERVER_URL = this.server.url;
    this.global.callServer = this.server.call;
  }

  async teardown() {
    this.server?.release();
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
