import { randomUUID } from 'node:crypto';
import { consequencesOf, whyNotAsShown } from '#rules/consequences.js';
import { seedingOf } from '#rules/draws.js';
import { scheduleOf, whyNotDraw, whyNotKickOffAt } from '#rules/fixtures.js';
import { NOTICE_TYPES } from '#rules/notices.js';
import { problem } from '#rules/problems.js';
import { inBatches } from '../../../db/database.js';
import { updateEach } from '../../../db/update-each.js';
import { enforce } from '../../../services/refusal.js';
import { everyoneIn } from '../../access/members.js';
import { countToday } from '../../limits/daily.js';
import { announce, standInsOf } from '../../matches/announce.js';
import { storeCancelled } from '../../matches/cancel.js';
import { discardUntouched } from '../../matches/drawn.js';
import { retractLike } from '../../notices/notify.js';
import { tellEntrants, tournamentChanged } from '../audience.js';
import { entriesOf } from '../entry.js';
import { lockOpenTournament } from '../tournament.js';
import { reschedule } from './matches.js';
import { settleDraw } from './settle.js';
import { isPlaying, readDraw } from './state.js';

const QUESTIONS = Object.keys(NOTICE_TYPES).filter((type) => NOTICE_TYPES[type].asks);

const pairOf = ({ homeEntryId, awayEntryId }) => `${homeEntryId} ${awayEntryId}`;
const outlineOf = (fixtures) => fixtures.map((each) => `${pairOf(each)} ${each.startAt}`).join();

async function storeDraw({ db }, tournamentId, entryIds, fixtures) {
  await db('tournament_entries').where({ tournamentId }).update({ seed: null });
  const seeded = entryIds.map((id, index) => ({ id, seed: index + 1 }));
  await updateEach(db, 'tournament_entries', seeded);
  await db('tournament_fixtures').where({ tournamentId }).delete();
  const rows = fixtures.map((fixture) => ({
    ...fixture,
    id: randomUUID(),
    tournamentId,
    startAt: fixture.matchId ? null : fixture.startAt,
  }));
  for (const batch of inBatches(rows)) await db('tournament_fixtures').insert(batch);
}

/** Moves the old draw's matches that `fixtures` keep, and gives the news of it. */
async function moveKept(work, old, fixtures) {
  const moves = [];
  for (const fixture of fixtures) {
    const match = old.matchOf(fixture);
    if (!match || match.startAt === fixture.startAt) continue;
    moves.push({ match, teams: await old.teamsOf(match), startAt: fixture.startAt });
  }
  return reschedule(work, moves);
}

/** Ends the old draw's other matches. Members hear of the new draw, so only stand-ins are told. */
async function endDropped(work, old, fixtures) {
  const kept = new Set(fixtures.map(({ matchId }) => matchId));
  const dropped = old.fixtures.map(old.matchOf).filter((match) => match && !kept.has(match.id));
  if (dropped.length === 0) return;
  const ids = dropped.map(({ id }) => id);
  await retractLike(work, (like) => like.whereIn('matchId', ids).whereIn('type', QUESTIONS));
  await storeCancelled(work, dropped, []);
  const discarded = await discardUntouched(work, ids);
  for (const match of dropped) {
    const teams = await old.teamsOf(match);
    if (discarded.includes(match.id)) work.changed(everyoneIn(teams), 'match', match.id);
    else await announce(work, match, teams, 'match_cancelled', standInsOf);
  }
}

/** Recording a tournament that has been played changes nobody's plans. */
async function tellOfDraw(work, { id, format }, fixtures) {
  if (fixtures.every(({ startAt }) => startAt <= work.now)) return;
  const type = format ? 'tournament_redrawn' : 'tournament_drawn';
  await tellEntrants(work, id, { type, topic: `draw ${id}` }, ['accepted']);
}

/** Draws all the listed sides, in place of any earlier draw. A pair that meets again keeps its match. */
export async function makeDraw(work, id, { seeds = [], blocksGround = false, ...plan }, shown) {
  const { db } = work;
  const tournament = await lockOpenTournament(work, id);
  const entries = (await entriesOf(db, id)).filter(isPlaying);
  const listedIds = entries.map((entry) => entry.id);
  await work.lock({ teams: entries.flatMap(({ teamId }) => teamId ?? []) });
  const old = await readDraw(work, tournament);
  enforce(whyNotDraw(entries.length, old.fixtures));
  enforce(whyNotAsShown(shown, consequencesOf.drawing(entries)));
  enforce(seeds.some((seed) => !listedIds.includes(seed)) && problem('not_entered'), 'seeds');
  enforce(blocksGround && !tournament.groundId && problem('no_ground_to_block'), 'blocksGround');

  const entryIds = seedingOf(listedIds, seeds, Math.random);
  const matchIds = new Map(old.fixtures.map((fixture) => [pairOf(fixture), fixture.matchId]));
  const fixtures = scheduleOf(plan, entryIds).map((fixture) => ({
    ...fixture,
    matchId: matchIds.get(pairOf(fixture)) ?? null,
  }));
  enforce(whyNotKickOffAt(tournament, fixtures.at(-1).startAt), 'startAt');

  const { format, minutesApart } = plan;
  await db('tournaments').where({ id }).update({ format, minutesApart, blocksGround });
  // A retry finds its first try already done.
  if (outlineOf(fixtures) === outlineOf(old.fixtures)) {
    await settleDraw(work, id);
  } else {
    await storeDraw(work, id, entryIds, fixtures);
    await tellOfDraw(work, tournament, [...old.fixtures, ...fixtures]);
    await endDropped(work, old, fixtures);
    await settleDraw(work, id, await moveKept(work, old, fixtures));
    await countToday(work, 'draws', id);
  }
  await tournamentChanged(work, tournament);
}
