import { randomUUID } from 'node:crypto';
import { MAX_MATCHES_AHEAD } from '#rules/limits.js';
import { SILENT_WEEKS, WEEKS_AHEAD, nextWeekDueAt, rhythmOf, startOfWeek } from '#rules/series.js';
import { upcomingMatchesOf } from '../access/matches.js';
import { lockTeam } from '../access/members.js';
import { runningSeriesOf } from '../access/room.js';
import { whyNotPlayAt } from '../grounds/ground.js';
import { notify, retractAbout } from '../notices/notify.js';
import { storeCancelled } from './cancel.js';
import { createMatch } from './create.js';
import { storeSquad } from './squad.js';

const BATCH = 200;

/** A team's own match, from a plan that holds its place, its opponent's name and its squad's terms. */
export async function createOwnMatch(work, team, plan, when) {
  const { awayName: name, groundId, locationText, placeBy } = plan;
  const sides = { home: team, away: name && { name } };
  const terms = { groundId, locationText, placeBy, ...when };
  const match = await createMatch(work, sides, terms);
  await storeSquad(work, match, team, plan);
  return match;
}

/**
 * Makes weeks until a running series is four ahead, cancelled ones included, and stores when the
 * next is due. Weeks that have passed meanwhile are left out. The caller holds the team's lock.
 */
export async function keepAhead(work, team, seriesId, zone) {
  const { db, now } = work;
  const series = await runningSeriesOf(db, team.id).where({ id: seriesId }).first();
  if (!series) return;
  // The ground may have closed, or dropped the sport, since the series began.
  const isLost = await whyNotPlayAt(db, series.groundId, team.sport);
  const plan = { ...series, groundId: isLost ? null : series.groundId };
  const starts = await db('matches')
    .where({ seriesId })
    .where('startAt', '>', now)
    .pluck('startAt');
  // Only weeks that were moved far from their place can have used up the team's room.
  let room = MAX_MATCHES_AHEAD - (await upcomingMatchesOf(work, team.id).pluck('id')).length;
  const dueAt = () => nextWeekDueAt(plan, starts, zone);
  for (; dueAt() <= now || (starts.length < WEEKS_AHEAD && room > 0); plan.weeksMade += 1) {
    const week = plan.weeksMade;
    const startAt = startOfWeek(plan, week, zone);
    if (startAt <= now || room <= 0) continue;
    await createOwnMatch(work, team, plan, { seriesId, week, startAt });
    starts.push(startAt);
    room -= 1;
  }
  await db('series').where({ id: seriesId }).update({ weeksMade: plan.weeksMade, dueAt: dueAt() });
}

/** Starts a weekly series for a locked team, and gives its first match. */
export async function startSeries(work, team, plan, startAt, zone) {
  const series = { ...plan, ...rhythmOf(startAt, 0, zone), id: randomUUID(), teamId: team.id };
  // The first keeps its very instant, which a wall clock cannot always name.
  const first = await createOwnMatch(work, team, plan, { seriesId: series.id, week: 0, startAt });
  await work.db('series').insert({ ...series, weeksMade: 1, dueAt: work.now });
  await keepAhead(work, team, series.id, zone);
  return first;
}

/** Whether its last four matches had no answer at all, and none has been given ahead either. */
async function hasGoneSilent({ db, now }, seriesId) {
  const weeks = () => db('matches').where({ seriesId }).whereNot({ status: 'cancelled' });
  const played = await weeks()
    .where('startAt', '<=', now)
    .orderBy('week', 'desc')
    .limit(SILENT_WEEKS)
    .pluck('week');
  if (played.length < SILENT_WEEKS) return false;
  const since = weeks().where('week', '>=', played.at(-1)).select('id');
  return !(await db('availability').whereIn('matchId', since).first('matchId'));
}

async function stop(work, team, seriesId) {
  await work.db('series').where({ id: seriesId }).update({ dueAt: null });
  const weeks = await upcomingMatchesOf(work, team.id).where({ seriesId, awayTeamId: null });
  await storeCancelled(work, weeks, [team]);
  // The next week falls to be asked about at this same moment, and that job may have run first.
  for (const week of weeks) await retractAbout(work, week.id, team.memberIds);
  const details = { weeks: SILENT_WEEKS };
  await notify(work, team.leaderIds, { type: 'series_stopped', teamId: team.id, details });
}

/** Moving `dueAt` on under the team's lock is what makes each week once. */
async function extend(work, { id, teamId }, zone) {
  const team = await lockTeam(work, teamId);
  if (!(await work.db('series').where({ id }).where('dueAt', '<=', work.now).first('id'))) return;
  if (await hasGoneSilent(work, id)) await stop(work, team, id);
  else await keepAhead(work, team, id, zone);
}

/** The job that keeps each series four weeks ahead. Any number of servers may run it at once. */
export async function extendSeries({ db, clock, config, transact, rest }) {
  const due = () =>
    db('series').where('dueAt', '<=', clock.now()).limit(BATCH).select('id', 'teamId');
  for (let batch = await due(); batch.length > 0; batch = await due()) {
    for (const series of batch) {
      await transact(null, (work) => extend(work, series, config.timeZone));
      await rest();
    }
  }
}
