import { problem } from '#rules/problems.js';
import { LEADER_ROLES } from '#rules/roster.js';
import { usernameVariants, whyNotRename } from '#rules/usernames.js';
import { enforce } from '../../services/refusal.js';

const ALTERNATIVES = 3;

/** Who holds a username: `{ kind: 'user' | 'team', ownerId }`, or undefined. */
export const holderOf = (db, username) => db('usernames').where({ username }).first();

/** The primary key settles a race: the second insert waits for the first, then does nothing. */
export async function claimUsername({ db }, username, kind, ownerId) {
  await db('usernames').insert({ username, kind, ownerId }).onConflict('username').ignore();
  const holder = await holderOf(db, username);
  enforce(holder?.ownerId !== ownerId && problem('username_taken'), 'username');
}

/** The usernames that a team has had before, if this user leads it. */
const earlierUsernames = (db, teamId, userId) =>
  db('usernames')
    .join('teams', 'teams.id', 'ownerId')
    .join('memberships', 'memberships.teamId', 'teams.id')
    .where({ ownerId: teamId, userId })
    .whereIn('role', LEADER_ROLES)
    .whereNot('usernames.username', db.ref('teams.username'))
    .orderBy('usernames.username')
    .pluck('usernames.username');

/** Whether `ownerId`, who may hold it already, can take a username. If not, why, and some it can. */
export async function checkUsername(db, username, { ownerId, sport }, userId) {
  const holder = await holderOf(db, username);
  if (holder && holder.ownerId === ownerId) return { available: true };
  const earlier = ownerId ? await earlierUsernames(db, ownerId, userId) : [];
  // The present username would become one more of them.
  const whyNot = whyNotRename(earlier.length + 1);
  if (whyNot) return { available: false, whyNot, alternatives: earlier };
  if (!holder) return { available: true };
  const variants = usernameVariants(username, sport);
  const taken = await db('usernames').whereIn('username', variants).pluck('username');
  const free = variants.filter((variant) => !taken.includes(variant));
  const alternatives = free.slice(0, ALTERNATIVES);
  return { available: false, whyNot: problem('username_taken'), alternatives };
}
