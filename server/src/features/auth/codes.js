import { randomInt, randomUUID } from 'node:crypto';
import { getCountryCallingCode } from 'libphonenumber-js/max';
import { parseContact } from '#rules/contacts.js';
import { SIGN_IN } from '#rules/limits.js';
import { problem } from '#rules/problems.js';
import { SIGN_IN_CAPS, latestAttemptTime, whyCapped } from '#rules/sign-in.js';
import { MINUTE, minus } from '#rules/time.js';
import { enforce, refuse } from '../../services/refusal.js';
import { findRetriedSession, openSession } from './sessions.js';

/** The contact in its one spelling, and the hashes that its attempts are counted under. */
function readAttempt({ config, keys }, typed, network) {
  const contact = parseContact(typed, config.country);
  enforce(!contact && problem('bad_contact'), 'contact');
  const attempt = {
    channel: contact.channel,
    contactHash: keys.hash(`contact ${contact.address}`),
    addressHash: keys.hash(`address ${network}`),
  };
  return { contact, attempt, hashCode: (code) => keys.hash(`code ${contact.address} ${code}`) };
}

const attempts = ({ db, now }, where) =>
  db('sign_in_attempts').where(where).where('createdAt', '<=', latestAttemptTime(now));

async function whyOverCap(work, kind, attempt) {
  // Caps span contacts and addresses, and a contact may have no row yet, so one lock covers all.
  await work.lock({ name: 'sign-in' });
  for (const cap of SIGN_IN_CAPS[kind]) {
    if (cap.only && cap.only !== attempt[cap.by]) continue;
    const oldest = await attempts(work, { kind, [cap.by]: attempt[cap.by] })
      .modify((rows) => cap.unused && rows.whereNotNull('codeHash'))
      .orderBy('createdAt', 'desc')
      .offset(cap.max - 1)
      .first('createdAt');
    const reason = whyCapped(cap, oldest?.createdAt, work.now);
    if (reason) return reason;
  }
  return null;
}

/** Counts one notice against the server's hourly cap on SMS. False if there is no room for it. */
export const countSmsNotice = ({ transact }) =>
  transact(null, async (work) => {
    const attempt = { kind: 'notice', channel: 'sms', contactHash: '', addressHash: '' };
    if (await whyOverCap(work, 'notice', attempt)) return false;
    await work.db('sign_in_attempts').insert({ ...attempt, createdAt: work.now });
    return true;
  });

function whyNotSend({ config, senders }, { channel, country, voiceOnly }) {
  if (channel === 'sms' && country !== config.country) {
    return problem('foreign_number', { callingCode: getCountryCallingCode(config.country) });
  }
  const other = channel === 'sms' ? 'email' : 'sms';
  if (senders[channel] || !senders[other]) return voiceOnly ? problem('landline') : null;
  return problem(other === 'email' ? 'use_email' : 'use_phone');
}

function send({ senders, print, t }, { channel, address }, code) {
  if (!senders[channel]) return print(`Sign-in code for ${address}: ${code}`);
  const params = { code, minutes: SIGN_IN.codeLifetime / MINUTE };
  return senders[channel]({
    to: address,
    subject: t('signInCode.subject', params),
    body: t('signInCode.body', params),
  });
}

/** Sends a code. It never looks at accounts, so known and unknown contacts get the same reply. */
export async function requestCode(context, typed, network) {
  const { contact, attempt, hashCode } = readAttempt(context, typed, network);
  enforce(whyNotSend(context, contact), 'contact');
  const code = String(randomInt(10 ** SIGN_IN.codeDigits)).padStart(SIGN_IN.codeDigits, '0');
  const [{ seq }] = await context.transact(null, async (work) => {
    enforce(await whyOverCap(work, 'sent', attempt));
    const row = { ...attempt, kind: 'sent', codeHash: hashCode(code), createdAt: work.now };
    return work.db('sign_in_attempts').insert(row).returning('seq');
  });
  try {
    await send(context, contact, code);
  } catch (error) {
    if (!error.final) context.log.error({ err: error }, 'A sign-in code was not sent');
    // The contact may retry at once, with their earlier codes intact. The address still pays.
    await context.db('sign_in_attempts').where({ seq }).update({ contactHash: '', codeHash: null });
    enforce(error.final && problem(`${contact.channel}_refused`), 'contact');
    refuse('send_failed');
  }
}

async function accountOf({ db, now }, { address, channel }) {
  const known = await db('accounts').where({ contact: address }).first();
  if (known?.suspendedAt) refuse('suspended');
  if (known) return known.id;
  const id = randomUUID();
  await db('accounts').insert({ id, contact: address, channel, createdAt: now });
  return id;
}

/**
 * Trades a code for a session, making the account if the contact is new. A code works once, but a
 * caller whose reply was lost gets the same session again by repeating its `retryKey`.
 */
export async function verifyCode(context, { contact: typed, code, retryKey }, network) {
  const { contact, attempt, hashCode } = readAttempt(context, typed, network);
  const retryHash = retryKey && hashCode(`${code} ${retryKey}`);
  const session = await context.transact(null, async (work) => {
    enforce(await whyOverCap(work, 'wrong', attempt));
    const retried = retryHash && (await findRetriedSession(work, retryHash));
    if (retried) return retried;
    const sent = { kind: 'sent', contactHash: attempt.contactHash };
    const live = await attempts(work, sent)
      .where('createdAt', '>', minus(work.now, SIGN_IN.codeLifetime))
      .orderBy('seq', 'desc')
      .limit(SIGN_IN.liveCodes)
      .pluck('codeHash');
    if (!live.includes(hashCode(code))) {
      // Returned and not thrown, so that the wrong try is committed.
      await work.db('sign_in_attempts').insert({ ...attempt, kind: 'wrong', createdAt: work.now });
      return null;
    }
    await work.db('sign_in_attempts').where(sent).update({ codeHash: null });
    return openSession(work, await accountOf(work, contact), retryHash);
  });
  enforce(!session && problem('wrong_code'), 'code');
  return session;
}
