import { problem } from '#rules/problems.js';
import { usernameVariants } from '#rules/usernames.js';
import { prepared } from '../../db/prepared.js';
import { enforce } from '../../services/refusal.js';

const ALTERNATIVES = 3;

const byUsername = prepared((db, { username }) => db('usernames').where({ username }));

/** Who holds a username: `{ kind: 'user' | 'team', ownerId }`, or undefined. */
export const holderOf = async (db, username) => (await byUsername(db, { username }))[0];

/** The primary key settles a race: the second insert waits for the first, then does nothing. */
export async function claimUsername({ db }, username, kind, ownerId) {
  await db('usernames').insert({ username, kind, ownerId }).onConflict('username').ignore();
  const holder = await holderOf(db, username);
  enforce(holder?.ownerId !== ownerId && problem('username_taken'), 'username');
}

/** Whether a username is free to `ownerId`, who may hold it already, and if not, some that are. */
export async function checkUsername(db, username, { ownerId, sport }) {
  const holder = await holderOf(db, username);
  if (!holder || holder.ownerId === ownerId) return { available: true };
  const variants = usernameVariants(username, sport);
  const taken = await db('usernames').whereIn('username', variants).pluck('username');
  const free = variants.filter((variant) => !taken.includes(variant));
  return { available: false, alternatives: free.slice(0, ALTERNATIVES) };
}
