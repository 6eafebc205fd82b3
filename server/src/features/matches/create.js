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

const nameOnly = (side) => (side && !side.id ? side.name : null);

/** A side is a locked team or `{name}`, and `away` may be left out. */
export const sideColumns = ({ home, away }) => ({
  homeTeamId: home.id ?? null,
  awayTeamId: away?.id ?? null,
  homeName: nameOnly(home),
  awayName: nameOnly(away),
});

/** Every match starts as this, whatever it comes from. `terms` are its own columns, such as `startAt`. */
export const newMatch = (work, sides, terms) => ({
  ...terms,
  id: randomUUID(),
  ...sideColumns(sides),
  sport: sides.home.sport ?? sides.away.sport,
  status: 'scheduled',
  homeReady: false,
  awayReady: false,
  createdAt: work.now,
});

/** Makes one match, and asks the squads. */
export async function createMatch(work, sides, terms) {
  const teams = [sides.home, sides.away].filter((side) => side?.id);
  const match = newMatch(work, sides, terms);
  await work.db('matches').insert({ ...match, nextCheckAt: nextCheckAt(match, work.now) });
  await tieNewMatch(work, match);
  if (isAsked(match, work.now)) await announce(work, match, teams, 'match_scheduled');
  else work.changed(everyoneIn(teams), 'match', match.id);
  return match;
}
