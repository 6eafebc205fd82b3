import { problem } from '#rules/problems.js';
import { pageOf } from '../../db/paging.js';
import { found, refuse } from '../../services/refusal.js';
import { readOwnAccounts } from '../limits/person.js';
import { lockOwner } from './ground.js';

/** The owner's lists show a bar, and so does each of their grounds to the player. */
async function barChanged(work, userId) {
  work.changed([work.userId], 'booking', userId);
  const groundIds = await work.db('grounds').where({ ownerId: work.userId }).pluck('id');
  for (const id of groundIds) work.changed([userId], 'ground', id);
}

/** Stops new bookings at all of the owner's grounds. Those already made stay. */
export async function bar(work, userId) {
  const { db, userId: ownerId } = work;
  // A booking locks its booker, so none slips in beside this.
  await work.lock({ users: [ownerId, userId] });
  await lockOwner(work);
  if (userId === ownerId) refuse('cannot_bar_self');
  found(await db('users').where({ id: userId }).whereNotNull('username').first('id'));
  await db('barred_players')
    .insert({ ownerId, userId, createdAt: work.now })
    .onConflict(['ownerId', 'userId'])
    .ignore();
  await barChanged(work, userId);
}

export async function unbar(work, userId) {
  await lockOwner(work);
  await work.db('barred_players').where({ ownerId: work.userId, userId }).delete();
  await barChanged(work, userId);
}

/** `accountIds` are all of one mailbox's, so that a `+tag` is no way round. */
export async function whyBarred(db, { ownerId }, accountIds) {
  const row = await db('barred_players').where({ ownerId }).whereIn('userId', accountIds).first();
  return row ? problem('barred') : null;
}

export const isBarred = async (context, ground, userId) =>
  Boolean(await whyBarred(context.db, ground, await readOwnAccounts(context, userId)));

export function listBarred(db, ownerId, page) {
  const query = db('users')
    .whereIn('id', db('barred_players').where({ ownerId }).select('userId'))
    .select('id', 'id as userId', 'nameKey', 'displayName', 'username', 'avatarUrl');
  return pageOf(query, page, { nameKey: 'text', id: 'id' }, 'asc');
}
