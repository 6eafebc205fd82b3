import { problem } from '#rules/problems.js';
import { enforce } from '../../services/refusal.js';
import { unfinishedTournaments } from '../access/tournaments.js';

/** Keeps a ground's tournaments true to its new `columns`: in its city, and of a sport that it has. */
export async function keepHosting(work, ground, { sports, provinceId, districtId, cityId }) {
  const { db } = work;
  const dropped = ground.sports.filter((sport) => !sports.split(',').includes(sport));
  const stranded = await unfinishedTournaments(db, work.today)
    .where({ groundId: ground.id })
    .whereIn('sport', dropped)
    .first('name');
  enforce(stranded && problem('sport_hosted', { tournament: stranded.name }), 'sports');
  if (cityId === ground.cityId) return;
  const moved = await db('tournaments')
    .where({ groundId: ground.id })
    .update({ provinceId, districtId, cityId }, ['id']);
  for (const { id } of moved) work.changed([ground.ownerId], 'tournament', id);
}
