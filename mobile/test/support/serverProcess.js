const { fork } = require('node:child_process');
const path = require('node:path');

const SERVER = path.join(__dirname, '../../../server/test/support/remote.js');

let running;

async function launch() {
  // Fewer collections, as in scripts/node-tests.js.
  const execArgv = ['--min-semi-space-size=32', '--max-semi-space-size=64'];
  const child = fork(SERVER, { execArgv, stdio: ['ignore', 'ignore', 'pipe', 'ipc'] });
  child.stderr.pipe(process.stderr);
  child.once('exit', () => (running = undefined));
  const { url } = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', () => reject(new Error('The test server did not start')));
  });
  return { url, call: createCaller(child), handles: [child, child.channel, child.stderr] };
}

function createCaller(child) {
  const waiting = new Map();
  let nextId = 0;
  child.on('message', ({ id, result, error }) => {
    const { resolve, reject } = waiting.get(id);
    waiting.delete(id);
    if (error) reject(new Error(error));
    else resolve(result);
  });
  return (call, ...args) =>
    new Promise((resolve, reject) => {
      waiting.set(nextId, { resolve, reject });
      child.send({ id: nextId++, call, args });
    });
}

/**
 * A real server with a new port, database and clock. Loading its code costs ten times more than
 * starting it, so a worker's files share one process, which ends with the worker once released.
 */
exports.freshServer = async () => {
  if (running) {
    running.handles.forEach((handle) => handle.ref());
    running.url = await running.call('startAfresh');
  } else {
    running = await launch();
  }
  const { url, call, handles } = running;
  return { url, call, release: () => handles.forEach((handle) => handle.unref()) };
};
