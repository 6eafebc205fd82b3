import { isScored, isWalkover } from '#rules/fixtures.js';
import { isSamePlace } from '#rules/moves.js';
import { SIDES, isOwnMatch, teamIdsOf } from '#rules/sides.js';
import { updateEach } from '../../../db/update-each.js';
import { everyoneIn } from '../../access/members.js';
import { openConversations } from '../../chat/actions.js';
import { settleBookings } from '../../grounds/booking-ties.js';
import { storeCancelled } from '../../matches/cancel.js';
import { newMatch, sideColumns } from '../../matches/create.js';
import { insertMatches, setKickOffs, splitOff } from '../../matches/drawn.js';
import { applyMoves } from '../../matches/move-store.js';
import { officialResult } from '../../results/official.js';
import { newsOf, newsOfMove } from './news.js';

// A fixture has a match while a team that has accepted is to play it, or has played it.

function placeOf({ groundId, locationText, organiserId }) {
  const typed = groundId ? null : locationText;
  return { groundId, locationText: typed, placeBy: typed && organiserId };
}

/** A team keeps a match that it has played, whatever becomes of its entry. */
function sidesOf(draw, fixture, match) {
  const [home, away] = SIDES.map((side) => {
    const id = isScored(fixture) && match?.[`${side}TeamId`];
    return id ? { id } : draw.sideOf(fixture[`${side}EntryId`]);
  });
  return { home, away };
}

function needsMatch({ tournament }, fixture, { home, away }) {
  const isOff = isWalkover(fixture) || (tournament.cancelledAt && !isScored(fixture));
  return !isOff && Boolean(home.id ?? away.id);
}

function matchFor(work, { tournament }, fixture, sides) {
  const terms = { tournamentId: tournament.id, startAt: fixture.startAt, ...placeOf(tournament) };
  const result = isScored(fixture) && {
    ...officialResult(work, fixture),
    ...{ status: 'completed', completedAt: work.now, scoredBy: tournament.organiserId },
  };
  return { ...newMatch(work, sides, terms), ...result };
}

async function open(work, draw, opening) {
  const matches = opening.map(({ fixture, sides }) => matchFor(work, draw, fixture, sides));
  await insertMatches(work, matches);
  const handedOver = opening.map(({ fixture }, index) => ({
    ...{ id: fixture.id, matchId: matches[index].id },
    ...{ startAt: null, homeScore: null, awayScore: null },
  }));
  await updateEach(work.db, 'tournament_fixtures', handedOver);
  const news = [];
  for (const [index, match] of matches.entries()) {
    const { fixture } = opening[index];
    news.push(newsOf('match_scheduled', fixture, match, await draw.teamsOf(match)));
  }
  return news;
}

async function close(work, draw, fixtures) {
  const takenBack = fixtures.map(({ id, startAt }) => ({ id, startAt, matchId: null }));
  await updateEach(work.db, 'tournament_fixtures', takenBack);
  const news = [];
  for (const fixture of fixtures) {
    const match = draw.matchOf(fixture);
    const details = isWalkover(fixture) && { walkover: true };
    news.push(newsOf('match_cancelled', fixture, match, await draw.teamsOf(match), details));
  }
  return news;
}

/** Gives a match the sides that its fixture now has. A team that stays in it loses nothing. */
async function reseat(work, draw, fixture, before, sides) {
  const columns = sideColumns(sides);
  if (Object.entries(columns).every(([name, value]) => before[name] === value)) return [];
  const seated = await draw.teamsOf(before);
  const teamAt = (side) => seated.find(({ id }) => id === before[`${side}TeamId`]);
  const news = [];
  for (const [side, other] of [SIDES, SIDES.toReversed()]) {
    const team = teamAt(side);
    if (!team || team.id === sides[side].id) continue;
    const name = teamAt(other)?.name ?? before[`${other}Name`];
    const own = await splitOff(work, before, team, { [side]: team, [other]: { name } });
    news.push(newsOf('match_cancelled', fixture, own, [team]));
    columns[`${side}Ready`] = false;
  }
  await work.db('matches').where({ id: before.id }).update(columns);
  work.changed(everyoneIn(seated), 'match', before.id);
  const match = { ...before, ...columns };
  const arriving = (await draw.teamsOf(match)).filter(({ id }) => !teamIdsOf(before).includes(id));
  return [...news, newsOf('match_scheduled', fixture, match, arriving)];
}

async function relocate(work, draw, matches) {
  const place = placeOf(draw.tournament);
  const moves = [];
  for (const match of matches) {
    if (match.resultState || isSamePlace(match, place)) continue;
    moves.push({ match, teams: await draw.teamsOf(match), place });
  }
  await applyMoves(work, moves);
  return moves.map(({ match, teams }) => newsOfMove(match, { ...match, ...place }, teams));
}

/** Gives each `{match, teams, startAt}` its new time, and gives the news of it. */
export async function reschedule(work, moves) {
  const matchIds = moves.map(({ match }) => match.id);
  await setKickOffs(work, moves);
  await settleBookings(work, matchIds);
  return moves.map(({ match, teams, startAt }) => newsOfMove(match, { ...match, startAt }, teams));
}

/** What follows for any match that is made, moved or cancelled, done for all of them together. */
async function followMatches(work, news, cancelReason) {
  if (news.length === 0) return;
  const matchesWith = (type) => news.filter((each) => each.type === type).map(({ match }) => match);
  await storeCancelled(work, matchesWith('match_cancelled'), [], cancelReason);
  const ahead = matchesWith('match_scheduled').filter(({ startAt }) => startAt > work.now);
  const placedIds = [...ahead, ...matchesWith('match_moved')].map(({ id }) => id);
  await settleBookings(work, placedIds);
  await openConversations(work, ahead.filter((match) => !isOwnMatch(match)).map(teamIdsOf));
}

/** Makes, changes and cancels matches until they agree with `fixtures`. Gives the news of it. */
export async function followFixtures(work, draw, fixtures) {
  const [news, closing, staying, opening] = [[], [], [], []];
  for (const fixture of fixtures) {
    const match = draw.matchOf(fixture);
    const sides = sidesOf(draw, fixture, match);
    if (!needsMatch(draw, fixture, sides)) {
      if (match) closing.push(fixture);
    } else if (match) {
      news.push(...(await reseat(work, draw, fixture, match, sides)));
      staying.push({ ...match, ...sideColumns(sides) });
    } else {
      opening.push({ fixture, sides });
    }
  }
  news.push(...(await close(work, draw, closing)));
  news.push(...(await relocate(work, draw, staying)));
  news.push(...(await open(work, draw, opening)));
  await followMatches(work, news, draw.tournament.cancelReason);
  return news;
}
