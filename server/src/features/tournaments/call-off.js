import { notifyEach, retract } from '../notices/notify.js';

/** An organiser's tournaments that are neither over nor called off. */
export const unfinishedTournamentsOf = (db, organiserId, today) =>
  db('tournaments').where({ organiserId, cancelledAt: null }).where('endDate', '>=', today);

async function tellEntrants(work, { id, organiserId }, type) {
  const { db } = work;
  const members = await db('memberships')
    .join('users', 'users.id', 'userId')
    .whereIn('teamId', db('tournament_teams').where({ tournamentId: id }).select('teamId'))
    .where({ status: 'active', nameOnly: false })
    .select('userId', 'teamId');
  const notice = { type, tournamentId: id, topic: `called off ${id}` };
  await notifyEach(
    work,
    members.map(({ userId, teamId }) => [[userId], { ...notice, teamId }]),
  );
  work.changed([organiserId, ...members.map(({ userId }) => userId)], 'tournament', id);
}

/**
 * Calls a tournament off and tells everyone in its teams, once however often it is asked. It checks
 * nobody's right to. `reason` is null where the organiser gave none, as when their account goes.
 */
export async function callOffTournament(work, id, reason = null) {
  const { db } = work;
  const [tournament] = await db('tournaments')
    .where({ id, cancelledAt: null })
    .update({ cancelledAt: work.now, cancelReason: reason }, ['organiserId']);
  if (!tournament) return;
  await retract(work, `tournament_entered ${id}`);
  await tellEntrants(work, { id, ...tournament }, 'tournament_cancelled');
}

export async function reinstateTournament(work, id) {
  const [tournament] = await work
    .db('tournaments')
    .where({ id })
    .update({ cancelledAt: null }, ['id', 'organiserId']);
  await tellEntrants(work, tournament, 'tournament_reinstated');
}
