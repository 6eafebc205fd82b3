import { mapPage } from '../../db/paging.js';
import { found } from '../../services/refusal.js';
import { toUser } from '../users/profile.js';
import { pageNearby } from './nearby.js';

/** Other people nearby. They are placed by their city and no closer. */
export async function listPlayers(db, userId, filters) {
  const { sport, skill } = filters;
  function matching(query) {
    query.whereNot('users.id', userId);
    query.whereNotIn('users.id', db('accounts').whereNotNull('suspendedAt').select('id'));
    if (skill) query.where('users.skill', skill);
    return sport ? query.where('users.sports', 'like', `%${sport}%`) : query;
  }
  const source = { table: 'users', select: () => db('users').select('users.*'), matching };
  return mapPage(await pageNearby(db, userId, source, filters), toUser);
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
