import { randomUUID } from 'node:crypto';
import { nextCheckAt } from '#rules/reminders.js';
import { isAsked } from '#rules/series.js';
import { enforce } from '../../services/refusal.js';
import { everyoneIn } from '../access/members.js';
import { whyTeamIsFull } from '../access/room.js';
import { tieNewMatch } from '../grounds/booking-ties.js';
import { announce } from './announce.js';

/** Refuses one more match, or one more series if `weekly`, to a locked team that has its fill. */
export const requireRoom = async (work, team, options) =>
  enforce(await whyTeamIsFull(work, team.id, options));

/**
 * Makes every match, whatever it comes from, and asks the squads. A side is a locked team or
 * `{name}`, and `away` may be left out. `terms` are the match's own columns, such as `startAt`.
 */
export async function createMatch(work, { home, away }, terms) {
  const teams = [home, away].filter((side) => side?.id);
  const nameOnly = (side) => (side && !side.id ? side.name : null);
  const match = {
    ...terms,
    id: randomUUID(),
    homeTeamId: home.id ?? null,
    awayTeamId: away?.id ?? null,
    homeName: nameOnly(home),
    awayName: nameOnly(away),
    sport: teams[0].sport,
    status: 'scheduled',
    homeReady: false,
    awayReady: false,
    createdAt: work.now,
  };
  await work.db('matches').insert({ ...match, nextCheckAt: nextCheckAt(match, work.now) });
  await tieNewMatch(work, match);
  if (isAsked(match, work.now)) await announce(work, match, teams, 'match_scheduled');
  else work.changed(everyoneIn(teams), 'match', match.id);
  return match;
}
