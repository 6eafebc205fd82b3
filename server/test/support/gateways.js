import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** One part of a notice mail, decoded from quoted-printable. Its soft line breaks are already gone. */
function partOf(raw, type) {
  const part = new RegExp(`Content-Type: ${type}.*?\r\n\r\n(.*?)\r\n----_`, 's').exec(raw)?.[1];
  const bytes = part?.replace(/=([\dA-F]{2})/g, (all, hex) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
  return bytes && Buffer.from(bytes, 'latin1').toString().replaceAll('\r', '');
}

/**
 * A real SMTP server on loopback, which takes smtp-server's options. Set `failWith` to a reply, such
 * as `550 No such user`, to refuse recipients. `beforeAccepting(message)` may hold a message up.
 */
export async function startMailServer({ port = 0, ...options } = {}) {
  const mail = { received: [], failWith: null, beforeAccepting: () => {} };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, session, done) {
      if (!mail.failWith) return done();
      const [, code, words] = /^(\d+) ?(.*)/.exec(mail.failWith);
      done(Object.assign(new Error(words || `No ${address}`), { responseCode: Number(code) }));
    },
    async onData(stream, { envelope }, done) {
      const raw = (await text(stream)).replaceAll('=\r\n', '');
      const to = envelope.rcptTo.map(({ address }) => address);
      const message = { to, raw, text: partOf(raw, 'text/plain'), html: partOf(raw, 'text/html') };
      await mail.beforeAccepting(message);
      mail.received.push(message);
      done();
    },
    ...options,
  });
  // A client may hang up at any point.
  server.on('error', () => {});
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return Object.assign(mail, {
    env: {
      SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}`,
      MAIL_FROM: 'Sports Team Booking <team@example.com>',
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  });
}

/** A stand-in for Kannel's sendsms, for machines without it. It answers with `status`. */
export async function startKannel() {
  const kannel = { received: [], status: 202 };
  const server = createServer((request, response) => {
    const query = Object.fromEntries(new URL(request.url, 'http://kannel').searchParams);
    if (kannel.status === 202) kannel.received.push(query);
    response.writeHead(kannel.status, { connection: 'close' }).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  return Object.assign(kannel, {
    env: { SMS_URL: `http://127.0.0.1:${port}/cgi-bin/sendsms?username=club&password=s3cret` },
    close: () => new Promise((resolve) => server.close(resolve)),
  });
}
