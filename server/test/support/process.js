import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createClient } from './client.js';
import { createWorld } from './world.js';

const MAIN = path.join(import.meta.dirname, '../../src/main.js');

/** The server as an operator runs it: a process of its own. Rejects with what it printed. */
export async function spawnServer(settings, main = MAIN, onSpawn = () => {}) {
  const env = { PATH: process.env.PATH, PORT: 0, RATE_LIMIT: 1e9, TRUST_PROXY: 1, ...settings };
  const child = spawn(process.execPath, [main], { env });
  const exited = once(child, 'close').then(([code]) => code);
  onSpawn(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (part) => (output += part));

  /** Waits for a line that starts with `prefix`, and gives the rest of it. */
  const printed = (prefix) =>
    new Promise((resolve, reject) => {
      const look = () => {
        const start = output.lastIndexOf(prefix);
        const end = output.indexOf('\n', start);
        if (start >= 0 && end >= 0) resolve(output.slice(start + prefix.length, end));
        else child.stdout.once('data', look);
      };
      look();
      exited.then(() => reject(new Error(output)));
    });

  const url = new URL(await printed('is running. Open ')).origin;
  const codeFor = (contact) => printed(`Sign-in code for ${contact}: `);
  let signIns = 0;

  async function tokenFor(contact) {
    // Each person signs in from an address of their own, as a proxy would report it.
    const from = { 'x-forwarded-for': `203.0.113.${signIns++ % 250}` };
    const { post } = createClient(url);
    await post('/auth/request-code', { contact }, from);
    return (await post('/auth/verify', { contact, code: await codeFor(contact) }, from)).token;
  }

  return {
    ...createWorld({ url, tokenFor, now: () => new Date().toISOString() }),
    url,
    pid: child.pid,
    codeFor,
    tokenFor,
    output: () => output,
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
