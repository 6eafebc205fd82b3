import { MAX_DRAW_SIDES, MIN_DRAW_SIDES, nextPlace, pairingAt, pairingsOf } from './draws.js';
import { MAX_TOURNAMENT_DAYS } from './limits.js';
import { MATCH_LENGTH } from './matches.js';
import { problem } from './problems.js';
import { MINUTE, addDays, fromWallClock, plus, toWallClock } from './time.js';

// A fixture is a pairing with a kick-off and perhaps a score. Its `winnerEntryId` is set only where
// the score does not say who won: a level one in a knockout, or none at all, which is a walkover.

export const MINUTES_APART = { min: 1, max: 7 * 24 * 60 };

const entryIdsOf = ({ homeEntryId, awayEntryId }) => [homeEntryId, awayEntryId];

export const isScored = (fixture) => Number.isInteger(fixture.homeScore);
export const isWalkover = (fixture) => !isScored(fixture) && Boolean(fixture.winnerEntryId);
export const isDecided = (fixture) => isScored(fixture) || isWalkover(fixture);

export function winnerOf(fixture) {
  const { homeScore, awayScore } = fixture;
  if (!isScored(fixture) || homeScore === awayScore) return fixture.winnerEntryId ?? null;
  return homeScore > awayScore ? fixture.homeEntryId : fixture.awayEntryId;
}

/** The fixtures of a draw, one after another. `entryIds` are the seeds, best first. */
export const scheduleOf = ({ format, startAt, minutesApart }, entryIds) =>
  pairingsOf(format, entryIds).map((pairing, index) => ({
    ...pairing,
    startAt: plus(startAt, index * minutesApart * MINUTE),
  }));

/** A walkover is no result, so a draw can be redone without the side that withdrew. */
export function whyNotDraw(sideCount, fixtures) {
  if (fixtures.some(isScored)) return problem('draw_has_results');
  const [min, max] = [MIN_DRAW_SIDES, MAX_DRAW_SIDES];
  return sideCount < min || sideCount > max ? problem('draw_size', { min, max }) : null;
}

export const whyNotKickOffAt = ({ endDate }, startAt) =>
  startAt > addDays(endDate, MAX_TOURNAMENT_DAYS) ? problem('fixture_too_late') : null;

export const whyNotMoveFixture = ({ tournament, fixture, startAt, now }) =>
  isScored(fixture) && startAt > now
    ? problem('fixture_was_played')
    : whyNotKickOffAt(tournament, startAt);

export function isOutsideDates({ startDate, endDate }, { startAt }, zone) {
  const { date } = toWallClock(startAt, zone);
  return date < startDate || date > endDate;
}

const USUAL_START = '09:00';

/** The first kick-off to offer: the draw's own, taken to the first day if the dates have left it behind. */
export function firstKickOffOf(tournament, zone) {
  const [first] = tournament.fixtures;
  if (first && !isOutsideDates(tournament, first, zone)) return first.startAt;
  const time = first ? toWallClock(first.startAt, zone).time : USUAL_START;
  return fromWallClock(tournament.startDate, time, zone);
}

/** Whether a side of the draw has since left the tournament, as the API gives them. */
export const hasLeft = ({ teams }, side) => !teams.some(({ entryId }) => entryId === side.entryId);

/** The first scored fixture that a knockout's winner went on to, through any walkovers. */
export function resultAfter(fixtures, fixture) {
  const next = pairingAt(fixtures, nextPlace(fixture));
  if (!next) return null;
  return isScored(next) ? next : resultAfter(fixtures, next);
}

export const needsWinner = (format, score) =>
  format === 'knockout' && isScored(score) && score.homeScore === score.awayScore;

/** Why the `winnerEntryId` of a scored fixture, or its lack of one, will not do. */
export function whyNotWinner(format, fixture) {
  const { winnerEntryId } = fixture;
  if (needsWinner(format, fixture)) {
    return entryIdsOf(fixture).includes(winnerEntryId) ? null : problem('winner_needed');
  }
  const byScore = winnerOf({ ...fixture, winnerEntryId: null });
  return winnerEntryId && winnerEntryId !== byScore ? problem('winner_against_score') : null;
}

/** The later result that stops a fixture from becoming `changed`, if any. */
export const resultInTheWay = (format, fixtures, fixture, changed) =>
  format === 'knockout' && winnerOf(fixture) !== winnerOf(changed)
    ? resultAfter(fixtures, fixture)
    : null;

/** A walkover stands while its loser is out, even if its winner goes out later. */
function walkoverWinner(fixture, isOut) {
  const sides = entryIdsOf(fixture);
  if (!sides.every(Boolean)) return null;
  const unopposed = sides.filter((_, index) => isOut(sides[1 - index]));
  return unopposed.find((id) => id === fixture.winnerEntryId) ?? unopposed[0] ?? null;
}

/**
 * The fixtures, given in the order of play, with their walkovers given or undone and a knockout's
 * winners carried forward. Nothing changes that a later result leans on.
 */
export function resolveFixtures(format, stored, isOut) {
  const fixtures = stored.map((fixture) => ({ ...fixture }));
  const isKnockout = format === 'knockout';
  for (const fixture of fixtures) {
    const isFixed = isScored(fixture) || (isKnockout && resultAfter(fixtures, fixture));
    if (!isFixed) fixture.winnerEntryId = walkoverWinner(fixture, isOut);
    const place = nextPlace(fixture);
    const next = isKnockout && pairingAt(fixtures, place);
    if (next) next[place.side] = winnerOf(fixture);
  }
  return fixtures;
}

/** Fixtures in the order of play, as a list for each round. */
export function roundsOf(fixtures) {
  const rounds = [];
  for (const fixture of fixtures) (rounds[fixture.round - 1] ??= []).push(fixture);
  return rounds;
}

export function describeRound(t, format, round, roundCount) {
  const name = format === 'knockout' && ['final', 'semi', 'quarter'][roundCount - round];
  return t(`terms.round.${name || 'numbered'}`, { replace: { round } });
}

/** The spans for which undecided fixtures still need their ground, earliest first. */
export function hoursOf(fixtures, minutesApart, now) {
  const length = Math.min(minutesApart * MINUTE, MATCH_LENGTH);
  const starts = fixtures.filter((each) => !isDecided(each)).map(({ startAt }) => startAt);
  const spans = [];
  for (const startAt of starts.sort()) {
    const endAt = plus(startAt, length);
    if (endAt <= now) continue;
    if (spans.at(-1)?.endAt >= startAt) spans.at(-1).endAt = endAt;
    else spans.push({ startAt, endAt });
  }
  return spans;
}

/** Who won a fixture, as the API gives it, where its score does not say. */
export function describeDecider(t, { home, away, homeScore, awayScore, winnerEntryId, walkover }) {
  if (!winnerEntryId || homeScore !== awayScore) return null;
  const { name } = home.entryId === winnerEntryId ? home : away;
  return t(walkover ? 'terms.walkover' : 'terms.tieBreak', { replace: { name } });
}
