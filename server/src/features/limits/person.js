// For limits, a person is a mailbox or a phone number, whichever accounts it has or has had.

export async function readPersonKey({ db, keys }, userId) {
  const { contact } = await db('accounts').where({ id: userId }).first('contact');
  // An account that was deleted a moment ago has no contact.
  return keys.ofPerson(contact ?? userId);
}

const accountIdsOf = (db, userId, personKey) =>
  db('accounts').where({ personKey }).orWhere({ id: userId }).pluck('id');

/** The ids of a person's accounts, for showing what `lockOwnAccounts` will be used to enforce. */
export const readOwnAccounts = async (context, userId) =>
  accountIdsOf(context.db, userId, await readPersonKey(context, userId));

/** Keeps a person's accounts from passing a limit together. No other lock can follow this one. */
export async function lockPerson(work, userId) {
  const personKey = await readPersonKey(work, userId);
  await work.lock({ person: personKey });
  return personKey;
}

/**
 * The ids of the acting person's accounts, for a limit on what they hold at once. The user must be
 * locked. An account gets its key here, so it has one before it holds anything.
 */
export async function lockOwnAccounts(work) {
  const { db, userId } = work;
  const personKey = await lockPerson(work, userId);
  await db('accounts').where({ id: userId, personKey: null }).update({ personKey });
  return accountIdsOf(db, userId, personKey);
}
