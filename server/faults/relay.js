import { once } from 'node:events';
import net from 'node:net';

/** Stands between a server and its PostgreSQL, and can go silent as a frozen or cut-off one does. */
export async function startRelay(t, databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: url.port };
  const links = new Set();
  let isFrozen = false;

  const relay = net.createServer((near) => {
    const far = net.connect(target);
    const link = { ends: [near, far], listens: false };
    links.add(link);
    near.on('data', (bytes) => (link.listens ||= bytes.includes('LISTEN ')));
    for (const [from, to] of [link.ends, link.ends.toReversed()]) {
      from.on('data', (bytes) => to.write(bytes));
      from.on('error', () => {}).on('close', () => to.destroy());
      if (isFrozen) from.pause();
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const endsOf = (chosen) => [...links].filter(chosen).flatMap(({ ends }) => ends);
  t.after(() => {
    relay.close();
    endsOf(Boolean).forEach((end) => end.destroy());
  });

  function setFrozen(frozen) {
    isFrozen = frozen;
    endsOf(Boolean).forEach((end) => (frozen ? end.pause() : end.resume()));
  }
  url.port = relay.address().port;
  return {
    url: url.href,
    freeze: () => setFrozen(true),
    thaw: () => setFrozen(false),
    silenceListeners: () => endsOf(({ listens }) => listens).forEach((end) => end.pause()),
  };
}
