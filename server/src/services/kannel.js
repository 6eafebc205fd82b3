import { SendError } from './send-error.js';
import { isGsm, splitSms } from './sms-parts.js';

// Kannel's one reply about the number. Its other 400s, and its 403, are about our settings.
const BAD_NUMBER = /denied by white- and\/or black-lists/;

async function sendPart(smsUrl, to, text, signal) {
  const url = new URL(smsUrl);
  url.searchParams.set('to', to);
  url.searchParams.set('text', text);
  url.searchParams.set('charset', 'UTF-8');
  // The 7-bit alphabet turns any other letter into a question mark, and UCS-2 holds too few.
  url.searchParams.set('coding', isGsm(text) ? '0' : '2');
  let response;
  let reply;
  try {
    response = await fetch(url, { signal, redirect: 'error' });
    reply = await response.text();
  } catch (error) {
    throw new SendError(error.cause?.code ?? error.name);
  }
  const { ok, status } = response;
  if (!ok) throw new SendError(`HTTP ${status}`, { final: BAD_NUMBER.test(reply) });
}

export const kannelGateway = ({ smsUrl }) => ({
  // Kannel drops what is past `max-messages` parts, one by default, and still says it accepted all.
  async send({ to, body }, signal) {
    for (const text of splitSms(body)) await sendPart(smsUrl, to, text, signal);
  },
});
