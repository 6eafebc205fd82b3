import { refuse } from '../../services/refusal.js';

/** A subquery for the ids of the people whom a user has blocked. */
export const blockedBy = (db, blockerId) =>
  db('user_blocks').where({ blockerId }).select('blockedId');

/** Those of `userIds` who have not blocked whoever is acting. */
export async function withoutBlockers({ db, userId }, userIds) {
  const blockerIds = await db('user_blocks')
    .where({ blockedId: userId })
    .whereIn('blockerId', userIds)
    .pluck('blockerId');
  return userIds.filter((id) => !blockerIds.includes(id));
}

/**
 * Refuses whoever is acting if any of `userIds` has blocked them. Every way to approach a person, or
 * a team through its `leaderIds`, calls this: for a team, under its lock.
 */
export async function requireNotBlocked(work, userIds) {
  if ((await withoutBlockers(work, userIds)).length < userIds.length) refuse('blocked');
}
