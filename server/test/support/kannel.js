import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import path from 'node:path';
import { scratch } from './cli.js';

// Where Debian's kannel and kannel-extras put them.
const BEARERBOX = '/usr/sbin/bearerbox';
const SMSBOX = '/usr/sbin/smsbox';
const FAKESMSC = '/usr/lib/kannel/test/fakesmsc';

const isInstalled = [BEARERBOX, SMSBOX, FAKESMSC].every(existsSync);
export const NEEDS_KANNEL = {
  skip: !isInstalled && !process.env.TEST_KANNEL && 'needs kannel and kannel-extras',
};

async function freePorts(count) {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

const configFor = ([admin, boxes, smsc, sendsms], userSettings) => `
group = core
admin-port = ${admin}
admin-interface = 127.0.0.1
admin-password = unused
smsbox-port = ${boxes}
smsbox-interface = 127.0.0.1

group = smsc
smsc = fake
port = ${smsc}
our-host = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${sendsms}
sendsms-interface = 127.0.0.1
global-sender = 1234

group = sendsms-user
username = club
password = s3cret
${userSettings.join('\n')}
`;

/** fakesmsc prints `FROM TO text WORDS`, or `FROM TO ucs-2 BYTES` with the bytes as in a URL. */
function readSms([, to, coding, data]) {
  if (coding !== 'ucs-2') return { to, text: data };
  const bytes = unescape(data.replaceAll('+', ' '));
  return { to, text: Buffer.from(bytes, 'latin1').swap16().toString('utf16le') };
}

/** The real Kannel on loopback, with fakesmsc for the phone network. It ends with the test. */
export async function startRealKannel(t, userSettings = []) {
  const ports = await freePorts(4);
  const [, , smsc, sendsms] = ports;
  const config = path.join(await scratch(t), 'kannel.conf');
  await writeFile(config, configFor(ports, userSettings));

  /** Gives `printed(test)`, which waits for the program's output to pass a test, and gives it. */
  function start(program, ...args) {
    const child = spawn(program, args, { stdio: ['ignore', 'ignore', 'pipe'] });
    const exited = once(child, 'close');
    // Kannel takes seconds to stop by itself, and has nothing to save.
    t.after(() => child.kill('SIGKILL') && exited);
    let output = '';
    child.stderr.on('data', (part) => (output += part));
    return async function printed(test) {
      const failed = exited.then(() => Promise.reject(new Error(`${program} ended: ${output}`)));
      failed.catch(() => {});
      const signal = AbortSignal.timeout(30_000);
      while (!test(output)) await Promise.race([once(child.stderr, 'data', { signal }), failed]);
      return output;
    };
  }

  const says = (words) => (output) => output.includes(words);
  const bearerbox = start(BEARERBOX, config);
  await bearerbox(says('Start-up done'));
  // The network's own messages are of no use here, and -m 0 sends none.
  const network = start(FAKESMSC, '-H', '127.0.0.1', '-r', smsc, '-m', '0', '1 2 text none');
  await start(SMSBOX, config)(says('Connected to bearerbox'));

  const messagesIn = (output) =>
    [...output.matchAll(/Got message \d+: <\S+ (\S+) (\S+) (.*)>\n/g)].map(readSms);
  return {
    env: { SMS_URL: `http://127.0.0.1:${sendsms}/cgi-bin/sendsms?username=club&password=s3cret` },
    /** Waits until a message that holds `words` has reached a phone, and gives all that have. */
    async receivedUpTo(words) {
      const hasCome = (output) => messagesIn(output).some(({ text }) => text.includes(words));
      return messagesIn(await network(hasCome));
    },
  };
}
