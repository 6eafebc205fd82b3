import { notifyEach, retract } from '../notices/notify.js';

/** An organiser's tournaments that are neither over nor called off. */
export const unfinishedTournamentsOf = (db, organiserId, today) =>
  db('tournaments').where({ organiserId, cancelledAt: null }).where('endDate', '>=', today);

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
  const members = await db('memberships')
    .join('users', 'users.id', 'userId')
    .whereIn('teamId', db('tournament_teams').where({ tournamentId: id }).select('teamId'))
    .where({ status: 'active', nameOnly: false })
    .select('userId', 'teamId');
  const notice = { type: 'tournament_cancelled', tournamentId: id };
  await retract(work, `tournament_entered ${id}`);
  await notifyEach(
    work,
    members.map(({ userId, teamId }) => [[userId], { ...notice, teamId }]),
  );
  work.changed([tournament.organiserId, ...members.map(({ userId }) => userId)], 'tournament', id);
}
