import { parseContact } from '#rules/contacts.js';
import { problem } from '#rules/problems.js';
import { fold, wordsOf } from '#rules/text.js';
import { DAY, minus } from '#rules/time.js';
import { enforce } from '../../services/refusal.js';

// An owner's customers are not stored apart: they are read from the phone bookings.

const SUGGESTED = 4;
const SUGGESTED_FOR = 365 * DAY;

/** A customer is known by their number or, without one, by their name. */
export function customerColumns({ customerName, customerPhone: typed }, country) {
  const contact = typed ? parseContact(typed, country) : null;
  enforce(typed && contact?.channel !== 'sms' && problem('bad_customer_phone'), 'customerPhone');
  const customerPhone = contact?.address ?? null;
  return {
    customerName,
    customerPhone,
    customerKey: customerPhone ?? `name ${fold(customerName)}`,
  };
}

const atGroundsOf = (db, ownerId) =>
  db('bookings').whereIn('groundId', db('grounds').where({ ownerId }).select('id'));

/** The latest customers with each typed word at the start of a word of their name, or in their number. */
export async function suggestCustomers(db, ownerId, typed, now) {
  const customers = await atGroundsOf(db, ownerId)
    .whereNotNull('customerKey')
    .where('createdAt', '>', minus(now, SUGGESTED_FOR))
    .groupBy('customerName', 'customerPhone')
    .select('customerName', 'customerPhone')
    .orderByRaw('max("createdAt") desc');
  const wanted = wordsOf(typed ?? '');
  const fits = ({ customerName, customerPhone }) =>
    wanted.every(
      (part) =>
        customerPhone?.includes(part) ||
        wordsOf(customerName).some((word) => word.startsWith(part)),
    );
  return customers.filter(fits).slice(0, SUGGESTED);
}

/** Gives a function from a booking to how often its person has not come to this owner's grounds. */
export async function noShowCounter(db, ownerId) {
  const rows = await atGroundsOf(db, ownerId)
    // Spelt out, since a bound value would not match the partial index.
    .whereRaw(`outcome = 'no_show'`)
    .groupBy('userId', 'customerKey')
    .select('userId', 'customerKey')
    .count({ count: '*' });
  const personOf = ({ userId, customerKey }) => userId ?? customerKey;
  const counts = new Map(rows.map((row) => [personOf(row), row.count]));
  return (booking) => counts.get(personOf(booking)) ?? 0;
}
