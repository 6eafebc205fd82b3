import { whyNotCancel } from '#rules/matches.js';
import { isAsked } from '#rules/series.js';
import { isOwnMatch } from '#rules/sides.js';
import { DAY, minus } from '#rules/time.js';
import { enforce } from '../../services/refusal.js';
import { upcomingMatchesOf } from '../access/matches.js';
import { everyoneIn, playersOf } from '../access/members.js';
import { runningSeriesOf } from '../access/room.js';
import { readSides, withStandIns } from '../access/stand-ins.js';
import { settleBookings } from '../grounds/booking-ties.js';
import { notify, retractUnread } from '../notices/notify.js';
import { announce, standInsOf } from './announce.js';
import { aboutMatch, lockMatch, requireSide } from './lock.js';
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

/**
 * A leader can make and cancel own matches with nobody's agreement. Of those that came and went
 * within a day, unread and unanswered, a member holds one notice: the last cancellation.
 */
async function foldIfUnseen(work, match, team, details) {
  if (match.createdAt < minus(work.now, DAY)) return;
  const answered = await work.db('availability').where({ matchId: match.id }).pluck('userId');
  const silent = team.memberIds.filter((id) => !answered.includes(id));
  const unaware = isAsked(match, work.now)
    ? await retractUnread(work, silent, { type: 'match_scheduled', matchId: match.id })
    : silent;
  const notice = { type: 'match_cancelled', topic: `unseen ${team.id}` };
  await notify(work, unaware, { ...notice, ...aboutMatch(match, team.id, details) });
}

export async function cancelMatch(work, matchId, { reason, scope }) {
  const { match, teams } = await lockMatch(work, matchId);
  requireSide(work, teams, 'leader');
  enforce(whyNotCancel(match, work.now));
  const following = isOnward(match, scope);
  if (following) await seriesOf(work, match).update({ dueAt: null });
  const weeks = await weeksInScope(work, match, scope);
  await storeCancelled(work, weeks, teams, reason);
  // A stand-in hears of their own week, and nothing of the series.
  for (const week of following ? weeks : []) {
    const sides = await withStandIns(work.db, week, teams);
    await announce(work, week, sides, 'match_cancelled', standInsOf);
  }
  const details = following && { following };
  if (isOwnMatch(match)) await foldIfUnseen(work, match, teams[0], details);
  await announce(work, match, teams, 'match_cancelled', playersOf, details);
  return matchId;
}

/** For a team that is being archived. Its lock alone will do, as every other step needs it too. */
export async function cancelUpcomingMatches(work, teamId) {
  await runningSeriesOf(work.db, teamId).update({ dueAt: null });
  for (const match of await upcomingMatchesOf(work, teamId)) {
    const teams = await readSides(work.db, match);
    await storeCancelled(work, [match], teams);
    await announce(work, match, teams, 'match_cancelled', playersOf, { teamClosed: true });
  }
}
