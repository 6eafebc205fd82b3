// The real server on an in-memory database, for tests that cannot import it, such as Jest's.
//
//   const child = fork('server/test/support/remote.js');   // its first message is { url }
//   child.send({ id, call: 'codeFor', args: [contact] });  // it answers { id, result } or { id, error }
//
// It stops when its parent does.
import { transactAsOperator } from '../../src/db/relay.js';
import { hide } from '../../src/features/moderation/hiding.js';
import { startTestServer } from './server.js';

const start = () => startTestServer(JSON.parse(process.argv[2] ?? '{}'));
let server = await start();

const CALLS = {
  codeFor: (contact) => server.codeFor(contact),
  tokenFor: (contact) => server.tokenFor(contact),
  now: () => server.clock.now(),
  advance: (ms) => server.clock.advance(ms),
  runJobs: () => server.runJobs(),
  hide: (kind, id) =>
    transactAsOperator(server.context, (work) => hide(work, kind, id, { today: server.day(0) })),
  async startAfresh() {
    await server.close();
    server = await start();
    return server.url;
  },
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
