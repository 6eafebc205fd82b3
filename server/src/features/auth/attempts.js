import { mailboxOf, parseContact } from '#rules/contacts.js';
import { SIGN_IN } from '#rules/limits.js';
import { problem } from '#rules/problems.js';
import { SIGN_IN_CAPS, latestAttemptTime, whyCapped } from '#rules/sign-in.js';
import { enforce } from '../../services/refusal.js';

/** An attempt with these counts against its address, and against no contact. */
export const NO_CONTACT = { contactHash: '', mailboxHash: null, codeHash: null };

const hashContact = (keys, address) => keys.hash(`contact ${address}`);

/** The contact in its one spelling, and the hashes that its attempts are counted under. */
export function readAttempt({ config, keys }, typed, network) {
  const contact = parseContact(typed, config.country);
  enforce(!contact && problem('bad_contact'), 'contact');
  const attempt = {
    channel: contact.channel,
    contactHash: hashContact(keys, contact.address),
    mailboxHash: hashContact(keys, mailboxOf(contact.address)),
    addressHash: keys.hash(`address ${network}`),
  };
  return { contact, attempt, hashCode: (code) => keys.hash(`code ${contact.address} ${code}`) };
}

export const attempts = ({ db, now }, where) =>
  db('sign_in_attempts').where(where).where('createdAt', '<=', latestAttemptTime(now));

export const storeAttempt = ({ db, now }, kind, attempt) =>
  db('sign_in_attempts').insert({ ...attempt, kind, createdAt: now });

export async function whyOverCap(work, kind, attempt) {
  // Caps span contacts and addresses, and a contact may have no row yet, so one lock covers all.
  await work.lock({ name: 'sign-in' });
  for (const cap of SIGN_IN_CAPS[kind]) {
    if (cap.only && !cap.only(attempt)) continue;
    const shared = Object.fromEntries(cap.by.map((field) => [field, attempt[field]]));
    const oldest = await attempts(work, { kind, ...shared })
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
    const attempt = { ...NO_CONTACT, channel: 'sms', addressHash: '' };
    if (await whyOverCap(work, 'notice', attempt)) return false;
    await storeAttempt(work, 'notice', attempt);
    return true;
  });

/**
 * Forgets what is held against a contact, which need have no account: its wrong tries, its sends,
 * and a suspension that outlived deletion. Its latest codes still work. False if there was nothing.
 */
export const liftLock = ({ transact, keys }, address) =>
  transact(null, async (work) => {
    await work.lock({ name: 'sign-in' });
    const contactHash = hashContact(keys, address);
    const latestCodes = attempts(work, { kind: 'sent', contactHash })
      .orderBy('seq', 'desc')
      .limit(SIGN_IN.liveCodes)
      .select('seq');
    const forgotten = await attempts(work, { contactHash })
      .whereNotIn('seq', latestCodes)
      .update(NO_CONTACT);
    const freed = await work
      .db('accounts')
      .where({ suspendedHash: contactHash })
      .update({ suspendedHash: null });
    return forgotten + freed > 0;
  });
