import nodemailer from 'nodemailer';

// Short enough that the app, which waits 15 seconds, hears of the failure.
const SEND_TIMEOUT = 10_000;

/** Says why by code alone: the gateway's own words may hold the recipient, code or password. */
export class SendError extends Error {
  constructor(code, { final = false } = {}) {
    super(`Sending failed: ${code}`);
    this.code = code;
    this.final = final;
  }
}

function emailSender({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SEND_TIMEOUT / 2,
    greetingTimeout: SEND_TIMEOUT / 2,
    socketTimeout: SEND_TIMEOUT,
  });
  return async ({ to, subject, body }) => {
    try {
      // As an object, the address is one recipient whatever characters it holds.
      await transport.sendMail({ from: mailFrom, to: { address: to }, subject, text: body });
    } catch (error) {
      const final = error.command === 'RCPT TO' && error.responseCode >= 500;
      throw new SendError(error.code, { final });
    }
  };
}

const kannelSender =
  ({ smsUrl }) =>
  async ({ to, body }) => {
    const url = new URL(smsUrl);
    url.searchParams.set('to', to);
    url.searchParams.set('text', body);
    url.searchParams.set('charset', 'UTF-8');
    // Kannel's default is the 7-bit alphabet, which turns any other letter into a question mark.
    if (/[^ -~\n]/.test(body)) url.searchParams.set('coding', '2');
    let response;
    try {
      response = await fetch(url, { signal: AbortSignal.timeout(SEND_TIMEOUT), redirect: 'error' });
      await response.arrayBuffer();
    } catch (error) {
      throw new SendError(error.cause?.code ?? error.name);
    }
    const { ok, status } = response;
    if (!ok) throw new SendError(`HTTP ${status}`, { final: status < 500 });
  };

/** Keeps `isFailing` for the health check. A refused recipient is no fault of the gateway's. */
function watched(send) {
  const sender = async (message) => {
    try {
      await send(message);
      sender.isFailing = false;
    } catch (error) {
      sender.isFailing = !error.final;
      throw error;
    }
  };
  return sender;
}

/** The configured senders by channel. Each takes `{ to, subject, body }` or throws a SendError. */
export const createSenders = (config) => ({
  email: config.smtpUrl ? watched(emailSender(config)) : null,
  sms: config.smsUrl ? watched(kannelSender(config)) : null,
});
