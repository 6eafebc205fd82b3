import { isDeepStrictEqual } from 'node:util';
import { isAsked, rhythmOf, startOfWeek } from '#rules/series.js';
import { refuse } from '../../services/refusal.js';
import { withStandIns } from '../access/stand-ins.js';
import { settleBookings } from '../grounds/booking-ties.js';
import { countToday } from '../limits/daily.js';
import { notify } from '../notices/notify.js';
import { applyMove, movedNotice, requireSeen } from './move-store.js';
import { keepAhead } from './series.js';
import { isOnward, seriesOf, weeksInScope } from './weeks.js';

/** The start of each week, once the series has been set to this one's new day and time. */
async function shiftSeries(work, match, startAt, zone) {
  const rhythm = rhythmOf(startAt, match.week, zone);
  await seriesOf(work, match).update(rhythm);
  return ({ week }) => (week === match.week ? startAt : startOfWeek(rhythm, week, zone));
}

/** A week that nobody has been asked about yet is news only to those who answered ahead. */
async function audienceOf(work, team, before, after) {
  if (isAsked(before, work.now) || isAsked(after, work.now)) return team.memberIds;
  const answered = await work.db('availability').where({ matchId: before.id }).pluck('userId');
  return team.memberIds.filter((id) => answered.includes(id));
}

/** A stand-in hears of their own week, and nothing of the series. Gives whether it moved. */
async function moveWeek(work, week, team, terms) {
  const [side] = await withStandIns(work.db, week, [team]);
  const moved = await applyMove(work, week, [side], terms);
  if (moved) await notify(work, side.standInIds, movedNotice(week, moved, team.id));
  return Boolean(moved);
}

/** A team's own match needs nobody's agreement, so it moves at once, and later weeks can follow. */
export async function moveOwnMatch(work, match, team, { startAt, place, scope, version }, zone) {
  const following = isOnward(match, scope);
  const planBefore = following && (await seriesOf(work, match).first());
  if (following && place) await seriesOf(work, match).update(place);
  const startOf =
    following && startAt ? await shiftSeries(work, match, startAt, zone) : () => startAt;
  let movedCount = 0;
  const weeks = await weeksInScope(work, match, scope);
  for (const week of weeks) {
    if (await moveWeek(work, week, team, { startAt: startOf(week), place })) movedCount += 1;
  }
  const hasNewPlan =
    following && !isDeepStrictEqual(planBefore, await seriesOf(work, match).first());
  if (movedCount === 0 && !hasNewPlan) refuse('nothing_moved');
  // Only now, since a move that someone else has made already conflicts with nothing.
  requireSeen(match, version);
  const weekIds = weeks.map(({ id }) => id);
  await settleBookings(work, weekIds);
  await countToday(work, 'moves', match.id);
  if (startAt && match.seriesId) await keepAhead(work, team, match.seriesId, zone);
  // Only the weeks not yet made differ, and nobody has seen those.
  if (movedCount === 0) return;

  const moved = { ...match, startAt: startAt ?? match.startAt };
  const audience = following ? team.memberIds : await audienceOf(work, team, match, moved);
  await notify(work, audience, movedNotice(match, moved, team.id, following && { following }));
}
