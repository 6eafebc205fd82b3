import { timingSafeEqual } from 'node:crypto';
import { found, refuse } from '../../services/refusal.js';

// An address is signed, not stored. The key of one match's address opens nothing else.

/** Only of someone who could sign in now. */
async function keyOf({ db, keys }, { userId, matchId = 'feed' }) {
  const user = await db('users')
    .join('accounts', 'accounts.id', 'users.id')
    .where({ 'users.id': userId, 'users.deletedAt': null, 'accounts.suspendedAt': null })
    .first('calendarVersion');
  return keys.hash(`calendar ${userId} ${found(user).calendarVersion} ${matchId}`);
}

/** The address of a person's feed, or of one `matchId` in it. */
export async function addressOf(context, { userId, matchId }) {
  const key = await keyOf(context, { userId, matchId });
  const file = matchId ? `${matchId}/match.ics` : 'feed.ics';
  return { url: `${context.config.publicUrl}/calendars/${userId}/${key}/${file}` };
}

export async function requireKey(context, { key, ...subject }) {
  const [given, wanted] = [Buffer.from(key), Buffer.from(await keyOf(context, subject))];
  if (given.length !== wanted.length || !timingSafeEqual(given, wanted)) refuse('not_found');
}

export async function resetAddresses(work) {
  await work.db('users').where({ id: work.userId }).increment('calendarVersion');
  work.changed([work.userId], 'calendar', null);
}
