import {
  isScored,
  needsWinner,
  resultInTheWay,
  whyNotMoveFixture,
  whyNotWinner,
} from '#rules/fixtures.js';
import { problem } from '#rules/problems.js';
import { saySame } from '#rules/results.js';
import { enforce, refuse } from '../../../services/refusal.js';
import { readSides } from '../../access/stand-ins.js';
import { drawnFixtures } from '../../access/tournaments.js';
import { countToday } from '../../limits/daily.js';
import { clearOfficialResult, storeOfficialResult } from '../../results/official.js';
import { tournamentChanged } from '../audience.js';
import { entriesOf } from '../entry.js';
import { lockOpenTournament } from '../tournament.js';
import { reschedule } from './matches.js';
import { settleDraw } from './settle.js';
import { storeFixture } from './state.js';

// What the organiser does to one fixture. Its time and score go to its match, if it has one.

async function lockFixture(work, { id, fixtureId }) {
  const { db } = work;
  const tournament = await lockOpenTournament(work, id);
  const fixtures = await drawnFixtures(db, id);
  const fixture = fixtures.find((each) => each.id === fixtureId) ?? refuse('not_found');
  const match = fixture.matchId && (await db('matches').where({ id: fixture.matchId }).first());
  return { tournament, fixtures, fixture, match, teams: match && (await readSides(db, match)) };
}

async function storeTime(work, { fixture, match, teams }, startAt) {
  if (match) return reschedule(work, [{ match, teams, startAt }]);
  await storeFixture(work, fixture, { startAt });
  return [];
}

async function finish(work, { tournament, fixture }, news) {
  await settleDraw(work, tournament.id, news);
  await countToday(work, 'fixture_changes', fixture.id);
  await tournamentChanged(work, tournament);
}

export async function moveFixture(work, ids, startAt) {
  const locked = await lockFixture(work, ids);
  if (locked.fixture.startAt === startAt) return;
  enforce(whyNotMoveFixture({ ...locked, startAt, now: work.now }), 'startAt');
  await storeFixture(work, locked.fixture, { plannedAt: null });
  await finish(work, locked, await storeTime(work, locked, startAt));
}

async function requireNothingInTheWay({ db }, { tournament, fixtures, fixture }, result) {
  const later = resultInTheWay(tournament.format, fixtures, fixture, { ...fixture, ...result });
  if (!later) return;
  const entries = await entriesOf(db, tournament.id);
  const nameOf = (entryId) => entries.find(({ id }) => id === entryId).name;
  const { id: fixtureId, homeScore, awayScore } = later;
  const [home, away] = [nameOf(later.homeEntryId), nameOf(later.awayEntryId)];
  refuse('later_result', { fixtureId, home, away, homeScore, awayScore });
}

async function storeScore(work, locked, result) {
  const { fixture, match, teams } = locked;
  const { winnerEntryId } = result;
  // A retry finds its first try already done.
  if (saySame(fixture, result) && fixture.winnerEntryId === winnerEntryId) return;
  await requireNothingInTheWay(work, locked, result);
  // A cup can run ahead of its timetable, and nothing with a score is still to kick off.
  if (fixture.startAt > work.now) {
    await storeFixture(work, fixture, { plannedAt: fixture.startAt });
    await storeTime(work, locked, work.now);
  }
  await storeFixture(work, fixture, match ? { winnerEntryId } : result);
  if (match && !saySame(match, result)) await storeOfficialResult(work, match, teams, result);
  await finish(work, locked);
}

export async function scoreFixture(work, ids, { winnerEntryId = null, ...score }) {
  const locked = await lockFixture(work, ids);
  const { tournament, fixture } = locked;
  enforce(!(fixture.homeEntryId && fixture.awayEntryId) && problem('sides_not_known'));
  enforce(
    whyNotWinner(tournament.format, { ...fixture, ...score, winnerEntryId }),
    'winnerEntryId',
  );
  const decider = needsWinner(tournament.format, score) ? winnerEntryId : null;
  await storeScore(work, locked, { ...score, winnerEntryId: decider });
}

const NO_SCORE = { homeScore: null, awayScore: null, winnerEntryId: null, plannedAt: null };

/** A score put on the wrong fixture must not cost it a kick-off that is still ahead. */
export async function clearFixtureScore(work, ids) {
  const locked = await lockFixture(work, ids);
  const { fixture, teams } = locked;
  if (!isScored(fixture)) return;
  await requireNothingInTheWay(work, locked, NO_SCORE);
  await storeFixture(work, fixture, NO_SCORE);
  const match = locked.match && (await clearOfficialResult(work, locked.match, teams));
  const { plannedAt } = fixture;
  const news = plannedAt > work.now ? await storeTime(work, { ...locked, match }, plannedAt) : [];
  await finish(work, locked, news);
}
