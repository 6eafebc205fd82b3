import { problem } from '#rules/problems.js';
import { prepared } from '../../db/prepared.js';
import { enforce } from '../../services/refusal.js';

const byUsername = prepared((db, { username }) => db('usernames').where({ username }));

/** Who holds a username: `{ kind: 'user' | 'team', ownerId }`, or undefined. */
export const holderOf = async (db, username) => (await byUsername(db, { username }))[0];

/** The primary key settles a race: the second insert waits for the first, then does nothing. */
export async function claimUsername({ db }, username, kind, ownerId) {
  await db('usernames').insert({ username, kind, ownerId }).onConflict('username').ignore();
  const holder = await holderOf(db, username);
  enforce(holder?.ownerId !== ownerId && problem('username_taken'), 'username');
}
