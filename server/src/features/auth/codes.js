import { randomInt, randomUUID } from 'node:crypto';
import { getCountryCallingCode } from 'libphonenumber-js/max';
import { SIGN_IN } from '#rules/limits.js';
import { problem } from '#rules/problems.js';
import { MINUTE, minus } from '#rules/time.js';
import { enforce, refuse } from '../../services/refusal.js';
import { NO_CONTACT, attempts, readAttempt, storeAttempt, whyOverCap } from './attempts.js';
import { findRetriedSession, openSession } from './sessions.js';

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

/** Gives the stored code's `seq`, or the `refusal`, which is returned so that its cost commits. */
async function storeCode(work, { address }, attempt) {
  const known = await work
    .db('accounts')
    .where({ contact: address, suspendedAt: null })
    .first('id');
  const row = { ...attempt, newcomer: !known };
  const refusal = await whyOverCap(work, 'sent', row);
  if (!refusal) return (await storeAttempt(work, 'sent', row).returning('seq'))[0];
  // This refusal can show that a number has no account, so the address pays for asking.
  if (refusal.code === 'sms_busy') {
    await storeAttempt(work, 'sent', { ...attempt, ...NO_CONTACT, channel: '' });
  }
  return { refusal };
}

/** Known and unknown contacts get the same reply, until newcomers have used their share of SMS. */
export async function requestCode(context, typed, network) {
  const { contact, attempt, hashCode } = readAttempt(context, typed, network);
  enforce(whyNotSend(context, contact), 'contact');
  const code = String(randomInt(10 ** SIGN_IN.codeDigits)).padStart(SIGN_IN.codeDigits, '0');
  const { seq, refusal } = await context.transact(null, (work) =>
    storeCode(work, contact, { ...attempt, codeHash: hashCode(code) }),
  );
  enforce(refusal);
  try {
    await send(context, contact, code);
  } catch (error) {
    if (!error.final) context.log.error({ err: error }, 'A sign-in code was not sent');
    // The contact may retry at once, with their earlier codes intact. The address still pays.
    await context.db('sign_in_attempts').where({ seq }).update(NO_CONTACT);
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
 * The latest codes that this address asked for work, so a stranger's requests displace none. So do
 * the latest of all, as a phone may change networks while it waits. If every address's worked, a
 * guesser could ask from many to shorten the odds. A wrong try is stored, so the caller must commit.
 */
async function tryCode(work, attempt, codeHash) {
  const { contactHash, addressHash } = attempt;
  for (const asker of [{ addressHash }, {}]) {
    const live = await attempts(work, { kind: 'sent', contactHash, ...asker })
      .where('createdAt', '>', minus(work.now, SIGN_IN.codeLifetime))
      .orderBy('seq', 'desc')
      .limit(SIGN_IN.liveCodes)
      .pluck('codeHash');
    if (live.includes(codeHash)) return true;
  }
  await storeAttempt(work, 'wrong', attempt);
  return false;
}

const spendCodes = ({ db }, { contactHash }) =>
  db('sign_in_attempts').where({ kind: 'sent', contactHash }).update({ codeHash: null });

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
    if (!(await tryCode(work, attempt, hashCode(code)))) return null;
    const leftSuspended = work.db('accounts').where({ suspendedHash: attempt.contactHash });
    if (await leftSuspended.first('id')) refuse('suspended');
    await spendCodes(work, attempt);
    return openSession(work, await accountOf(work, contact), retryHash);
  });
  enforce(!session && problem('wrong_code'), 'code');
  return session;
}

/**
 * Checks a code under the same caps, without spending it or making an account or a session. Gives
 * `{contactHash, accountId}`, with no id if the contact has no account.
 */
export async function proveContact(context, { contact: typed, code }, network) {
  const { contact, attempt, hashCode } = readAttempt(context, typed, network);
  const isRight = await context.transact(null, async (work) => {
    enforce(await whyOverCap(work, 'wrong', attempt));
    return tryCode(work, attempt, hashCode(code));
  });
  enforce(!isRight && problem('wrong_code'), 'code');
  const account = await context.db('accounts').where({ contact: contact.address }).first('id');
  return { contactHash: attempt.contactHash, accountId: account?.id };
}

/** Follows a deletion by `proveContact`: the code is spent, and a suspension outlives the account. */
export async function releaseContact(work, proof) {
  await spendCodes(work, proof);
  await work
    .db('accounts')
    .where({ id: proof.accountId })
    .whereNotNull('suspendedAt')
    .update({ suspendedHash: proof.contactHash });
}
