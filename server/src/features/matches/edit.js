import { isDeepStrictEqual } from 'node:util';
import { whyNotEdit, whyNotStartAt } from '#rules/matches.js';
import { nextCheckAt } from '#rules/reminders.js';
import { isAsked, rhythmOf, startOfWeek } from '#rules/series.js';
import { enforce, refuse } from '../../services/refusal.js';
import { whyNotPlayAt } from '../grounds/ground.js';
import { notify, retractAbout } from '../notices/notify.js';
import { record } from './history.js';
import { aboutMatch, lockMatch, pickSide } from './lock.js';
import { keepAhead } from './series.js';
import { isOnward, seriesOf, weeksInScope } from './weeks.js';

// Changes to a team's own match, which need nobody else's agreement.

async function lockOwnMatch(work, matchId, teamId) {
  const { match, teams } = await lockMatch(work, matchId);
  const team = pickSide(work, teams, 'leader', teamId);
  enforce(whyNotEdit(match, work.now));
  return { match, team };
}

async function store(work, match, team, columns) {
  await work.db('matches').where({ id: match.id }).update(columns);
  work.changed(team.memberIds, 'match', match.id);
}

/** Nobody's answer carries over to a time that they never saw, so ready goes with the answers. */
async function retime(work, match, team, startAt) {
  const { db, now } = work;
  await store(work, match, team, {
    startAt,
    movedAt: now,
    homeReady: false,
    awayReady: false,
    nextCheckAt: nextCheckAt({ ...match, startAt }, now),
    checkedAt: null,
    checkedFrom: null,
  });
  await db('availability')
    .where({ matchId: match.id })
    .whereNotNull('state')
    .update({ earlierState: db.ref('state'), state: null, setBy: null });
  await record(work, match, team, { type: 'moved', yesCount: 0 });
}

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

/** Moves a match in place. A new place replaces the old one, whichever way each is given. */
export async function moveMatch(work, matchId, { teamId, scope, ...terms }, { timeZone }) {
  const { match, team } = await lockOwnMatch(work, matchId, teamId);
  const { startAt, groundId = null, locationText = null } = terms;
  const place = ('groundId' in terms || 'locationText' in terms) && { groundId, locationText };
  if (startAt) enforce(whyNotStartAt(startAt, work.now), 'startAt');
  if (groundId !== match.groundId) {
    enforce(await whyNotPlayAt(work.db, groundId, match.sport), 'groundId');
  }

  const following = isOnward(match, scope);
  const planBefore = following && (await seriesOf(work, match).first());
  if (following && place) await seriesOf(work, match).update(place);
  const startOf =
    following && startAt ? await shiftSeries(work, match, startAt, timeZone) : () => startAt;
  let movedCount = 0;
  for (const week of await weeksInScope(work, match, scope)) {
    const hasNewPlace = place && (week.groundId !== groundId || week.locationText !== locationText);
    const hasNewTime = startAt && startOf(week) !== week.startAt;
    if (hasNewPlace) await store(work, week, team, place);
    if (hasNewTime) await retime(work, week, team, startOf(week));
    if (hasNewTime) await retractAbout(work, week.id, team.memberIds);
    if (hasNewPlace || hasNewTime) movedCount += 1;
  }
  const hasNewPlan =
    following && !isDeepStrictEqual(planBefore, await seriesOf(work, match).first());
  if (movedCount === 0 && !hasNewPlan) refuse('nothing_moved');
  if (startAt && match.seriesId) await keepAhead(work, team, match.seriesId, timeZone);
  // Only the weeks not yet made differ, and nobody has seen those.
  if (movedCount === 0) return matchId;

  const moved = { ...match, startAt: startAt ?? match.startAt };
  await notify(work, following ? team.memberIds : await audienceOf(work, team, match, moved), {
    type: 'match_moved',
    topic: `moved ${matchId}`,
    ...aboutMatch(moved, team.id, following && { following }),
  });
  return matchId;
}

/** Names the opponent that is not on the app, or takes the name away. Answers stay. */
export async function nameOpponent(work, matchId, { opponentName: awayName, scope }) {
  const { match, team } = await lockOwnMatch(work, matchId);
  if (awayName === undefined) return;
  if (isOnward(match, scope)) await seriesOf(work, match).update({ awayName });
  for (const week of await weeksInScope(work, match, scope)) {
    await store(work, week, team, { awayName });
  }
}
