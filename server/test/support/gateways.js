import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback. Set `failWith` to a reply code to make it refuse recipients. */
export async function startMailServer(port = 0) {
  const mail = { received: [], failWith: null };
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, session, done) {
      const refusal = Object.assign(new Error(`No ${address}`), { responseCode: mail.failWith });
      done(mail.failWith ? refusal : null);
    },
    async onData(stream, { envelope }, done) {
      const raw = (await text(stream)).replaceAll('=\r\n', '');
      mail.received.push({ to: envelope.rcptTo.map(({ address }) => address), raw });
      done();
    },
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return Object.assign(mail, {
    env: {
      SMTP_URL: `smtp://127.0.0.1:${server.server.address().port}`,
      MAIL_FROM: 'Sports Team Booking <team@example.com>',
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  });
}

/** A stand-in for Kannel's sendsms, after its user guide. It answers with `status`. */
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
