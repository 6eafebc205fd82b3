import {
  hoursOf,
  isWalkover,
  scheduleOf,
  whyNotDraw,
  whyNotKickOffAt,
  winnerOf,
} from '#rules/fixtures.js';
import { championOf, standingsOf } from '#rules/standings.js';
import { enforce, found, refuse } from '../../../services/refusal.js';
import { unlessHidden } from '../../access/hidden.js';
import { drawnFixtures } from '../../access/tournaments.js';
import { bookingsDuring } from '../../grounds/fixture-blocks.js';
import { entriesOf } from '../entry.js';
import { isPlaying } from './state.js';

/** A tournament's draw as anyone may see it. */
export async function drawOf(db, { id, format }, entries) {
  if (!format) return { seeds: [], fixtures: [], table: null, champion: null };
  const fixtures = await drawnFixtures(db, id);
  const drawn = entries.filter(({ seed }) => seed).sort((a, b) => a.seed - b.seed);
  const sides = new Map(drawn.map((entry) => [entry.id, { entryId: entry.id, name: entry.name }]));
  const entryIds = [...sides.keys()];
  const championId = championOf(format, entryIds, fixtures);
  return {
    seeds: entryIds,
    // In place, since copies of hundreds of rows are slow to make and to serialize.
    fixtures: fixtures.map((fixture) =>
      Object.assign(fixture, {
        home: sides.get(fixture.homeEntryId) ?? null,
        away: sides.get(fixture.awayEntryId) ?? null,
        winnerEntryId: winnerOf(fixture),
        walkover: isWalkover(fixture),
      }),
    ),
    table:
      format === 'league'
        ? standingsOf(entryIds, fixtures).map((row) => ({ ...row, ...sides.get(row.entryId) }))
        : null,
    champion: isPlaying(drawn.find((entry) => entry.id === championId))
      ? sides.get(championId)
      : null,
  };
}

/** The bookings at the organiser's ground that a draw made to `plan` would clash with. */
export async function bookingsInTheWay(db, id, userId, plan, now) {
  const tournament = found(await db('tournaments').where({ id }).first());
  const isOrganiser = tournament.organiserId === userId;
  unlessHidden(tournament, isOrganiser);
  if (!isOrganiser) refuse('not_organiser');
  const entryIds = (await entriesOf(db, id)).filter(isPlaying).map((entry) => entry.id);
  enforce(whyNotDraw(entryIds.length, []));
  enforce(whyNotKickOffAt(tournament, plan.startAt), 'startAt');
  if (!tournament.groundId) return [];
  const hours = hoursOf(scheduleOf(plan, entryIds), plan.minutesApart, now);
  return bookingsDuring(db, tournament.groundId, hours);
}
