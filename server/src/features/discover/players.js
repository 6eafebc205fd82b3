import { problem } from '#rules/problems.js';
import { usernameIn } from '#rules/usernames.js';
import { mapPage } from '../../db/paging.js';
import { enforce, found } from '../../services/refusal.js';
import { toUser } from '../users/profile.js';
import { holderOf } from '../users/usernames.js';
import { pageNearby } from './nearby.js';

const suspendedIds = (db) => db('accounts').whereNotNull('suspendedAt').select('id');

/** Other people nearby. They are placed by their city and no closer. */
export async function listPlayers(db, userId, filters) {
  const { sport, skill } = filters;
  function matching(query) {
    query.whereNot('users.id', userId);
    query.whereNotIn('users.id', suspendedIds(db));
    if (skill) query.where('users.skill', skill);
    return sport ? query.where('users.sports', 'like', `%${sport}%`) : query;
  }
  const source = { table: 'users', select: () => db('users').select('users.*'), matching };
  return mapPage(await pageNearby(db, userId, source, filters), toUser);
}

/** The player whom typed or pasted text names. */
export async function playerNamed(db, pasted) {
  const holder = await holderOf(db, usernameIn(pasted));
  enforce(holder?.kind === 'team' && problem('username_is_team'), 'username');
  const row =
    holder &&
    (await db('users').where({ id: holder.ownerId }).whereNotIn('id', suspendedIds(db)).first());
  enforce(!row && problem('player_not_found'), 'username');
  return toUser(row);
}

export async function playerDetail(db, id) {
  const player = toUser(
    found(await db('users').where({ id, deletedAt: null, nameOnly: false }).first()),
  );
  const teams = await db('memberships')
    .join('teams', 'teams.id', 'teamId')
    .where({ userId: id, status: 'active', hiddenAt: null })
    .orderBy(['nameKey', 'id'])
    .select('teams.*', 'role');
  return { ...player, teams };
}
