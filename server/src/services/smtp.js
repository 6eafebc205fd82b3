import { isIPv4 } from 'node:net';
import nodemailer from 'nodemailer';
import { SECOND } from '#rules/time.js';
import { SendError } from './send-error.js';

// More than the outbox sends at once, so that a sign-in code never queues behind notices.
const MAX_CONNECTIONS = 5;
const TIMEOUT = 5 * SECOND;

// RFC 3463: no such mailbox or domain, a bad address, a disabled mailbox, or letters it cannot take.
const BAD_MAILBOX_STATUSES = ['5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10', '5.2.1', '5.6.7'];
const BAD_MAILBOX_REPLIES = [550, 551, 553, 556];
// Servers give those same numbers when it is us that they refuse, and only the words tell.
const BLAMES_US = /relay(?! recipient)|rcpthosts|auth|sender|client|spam|block|policy|quota|limit/i;

function isBadMailbox({ command, responseCode, response }, address) {
  if (command !== 'RCPT TO' || !(responseCode >= 500)) return false;
  // A reply may quote the address or its domain, whose words are not the server's.
  const words = response.replace(/\S*(@|:\/\/)\S*/g, '').replaceAll(address.split('@').at(-1), '');
  if (BLAMES_US.test(words)) return false;
  const [status] = words.match(/\b5\.[1-7]\.\d+\b/) ?? [];
  return status
    ? BAD_MAILBOX_STATUSES.includes(status)
    : BAD_MAILBOX_REPLIES.includes(responseCode);
}

const isLoopback = (host) =>
  ['localhost', '[::1]'].includes(host) || (isIPv4(host) && host.startsWith('127.'));

/** Nodemailer's options. The address's query may set others, but cannot lift `requireTLS`. */
export function smtpOptions(url) {
  const { hostname, username, password, searchParams } = new URL(url);
  // Nodemailer takes a named service's host in place of the address's.
  const staysHere = isLoopback(hostname.toLowerCase()) && !searchParams.has('service');
  return {
    url,
    pool: true,
    maxConnections: MAX_CONNECTIONS,
    connectionTimeout: TIMEOUT,
    greetingTimeout: TIMEOUT,
    idleTimeout: TIMEOUT,
    // Otherwise whoever is in between can hide the offer of STARTTLS, and read the password.
    requireTLS: Boolean(username || password) && !staysHere,
  };
}

/** RFC 8058's one-click unsubscribe, and RFC 3834's plea for no out-of-office reply. */
const noticeHeaders = (unsubscribeUrl) => ({
  // Prepared, so that it is not folded onto a second line, where some mail programs miss it.
  'List-Unsubscribe': { prepared: true, value: `<${new URL(unsubscribeUrl)}>` },
  'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  'Auto-Submitted': 'auto-generated',
});

export function smtpGateway({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport(smtpOptions(smtpUrl));
  async function send({ to, subject, body, html, unsubscribeUrl }, signal) {
    try {
      // As an object, the address is one recipient whatever characters it holds.
      const envelope = { from: mailFrom, to: { address: to } };
      const content = { subject, text: body, html, textEncoding: 'quoted-printable' };
      const headers = unsubscribeUrl && noticeHeaders(unsubscribeUrl);
      await transport.sendMail({ ...envelope, ...content, headers, signal });
    } catch (error) {
      const code = [error.code, error.responseCode].filter(Boolean).join(' ');
      throw new SendError(code, { final: isBadMailbox(error, to) });
    }
  }
  return { send, close: () => transport.close() };
}
