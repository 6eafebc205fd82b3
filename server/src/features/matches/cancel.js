import { whyNotCancel } from '#rules/matches.js';
import { teamIdsOf } from '#rules/sides.js';
import { enforce } from '../../services/refusal.js';
import { upcomingMatchesOf } from '../access/matches.js';
import { everyoneIn, readTeam } from '../access/members.js';
import { runningSeriesOf } from '../access/room.js';
import { settleBookings } from '../grounds/booking-ties.js';
import { announce, membersOf } from './announce.js';
import { lockMatch, requireSide } from './lock.js';
import { isOnward, seriesOf, weeksInScope } from './weeks.js';

/** Tells nobody, but for their open screens and whoever is left with a booking. */
export async function storeCancelled(work, matches, teams, cancelReason = null) {
  const ids = matches.map(({ id }) => id);
  await work.db('matches').whereIn('id', ids).update({
    status: 'cancelled',
    homeReady: false,
    awayReady: false,
    cancelledBy: work.userId,
    cancelReason,
  });
  await settleBookings(work, ids);
  for (const id of ids) work.changed(everyoneIn(teams), 'match', id);
}

export async function cancelMatch(work, matchId, { reason, scope }) {
  const { match, teams } = await lockMatch(work, matchId);
  requireSide(work, teams, 'leader');
  enforce(whyNotCancel(match, work.now));
  const following = isOnward(match, scope);
  if (following) await seriesOf(work, match).update({ dueAt: null });
  await storeCancelled(work, await weeksInScope(work, match, scope), teams, reason);
  await announce(work, match, teams, 'match_cancelled', membersOf, following && { following });
  return matchId;
}

/** For a team that is being archived. Its lock alone will do, as every other step needs it too. */
export async function cancelUpcomingMatches(work, teamId) {
  await runningSeriesOf(work.db, teamId).update({ dueAt: null });
  for (const match of await upcomingMatchesOf(work, teamId)) {
    const teams = [];
    for (const id of teamIdsOf(match)) teams.push(await readTeam(work.db, id));
    await storeCancelled(work, [match], teams);
    await announce(work, match, teams, 'match_cancelled', membersOf, { teamClosed: true });
  }
}
