// The real server on an in-memory database, for tests that cannot import it, such as Jest's.
//
//   const child = fork('server/test/support/remote.js');   // its first message is { url }
//   child.send({ id, call: 'codeFor', args: [contact] });  // it answers { id, result } or { id, error }
//
// It stops when its parent does.
import { startTestServer } from './server.js';

const server = await startTestServer(JSON.parse(process.argv[2] ?? '{}'));

const CALLS = {
  codeFor: server.codeFor,
  tokenFor: server.tokenFor,
  now: server.clock.now,
  advance: server.clock.advance,
  runJobs: server.runJobs,
};

process.on('message', async ({ id, call, args = [] }) => {
  try {
    process.send({ id, result: await CALLS[call](...args) });
  } catch (error) {
    process.send({ id, error: error.message });
  }
});
process.on('disconnect', () => server.close().then(() => process.exit(0)));
process.send({ url: server.url });
