import { kannelGateway } from './kannel.js';
import { smtpGateway } from './smtp.js';

// Short enough that the app, which waits 15 seconds, hears of the failure.
const SEND_TIMEOUT = 10_000;

/** Keeps `isFailing` for the health check. A refused recipient is no fault of the gateway's. */
function createSender({ send, close }) {
  async function sender(message, signal) {
    signal?.throwIfAborted();
    // On Node 20, AbortSignal.any lets a time-out's signal be collected before it fires.
    const sending = new AbortController();
    const giveUp = () => sending.abort();
    const timer = setTimeout(giveUp, SEND_TIMEOUT);
    signal?.addEventListener('abort', giveUp);
    try {
      await send(message, sending.signal);
      sender.isFailing = false;
    } catch (error) {
      sender.isFailing = !error.final;
      throw error;
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', giveUp);
    }
  }
  return Object.assign(sender, { close });
}

/**
 * The configured senders by channel. Each takes `{ to, subject, body }`, and an AbortSignal if the
 * caller may give up. It throws a SendError if the message did not go. A mail may also have `html`
 * and an `unsubscribeUrl`.
 */
export const createSenders = (config) => ({
  email: config.smtpUrl ? createSender(smtpGateway(config)) : null,
  sms: config.smsUrl ? createSender(kannelGateway(config)) : null,
});
