import { resolveFixtures } from '#rules/fixtures.js';
import { engineOf } from '../../../db/database.js';
import { updateEach } from '../../../db/update-each.js';
import { settleFixtureBlocks } from '../../grounds/fixture-blocks.js';
import { tournamentChanged } from '../audience.js';
import { followFixtures } from './matches.js';
import { tellNews } from './news.js';
import { readDraw } from './state.js';

const RESOLVED = ['homeEntryId', 'awayEntryId', 'winnerEntryId'];

/**
 * Whatever changes a locked tournament, its entries or its results ends here. It brings the draw's
 * later rounds, walkovers, matches and blocked hours into line, and tells that with any other `news`.
 */
export async function settleDraw(work, tournamentId, news = []) {
  const { db } = work;
  const tournament = await db('tournaments').where({ id: tournamentId }).first();
  if (!tournament.format) return;
  const draw = await readDraw(work, tournament);
  const fixtures = tournament.cancelledAt
    ? draw.fixtures
    : resolveFixtures(tournament.format, draw.fixtures, draw.isOut);
  const changes = fixtures
    .filter((fixture, index) =>
      RESOLVED.some((name) => fixture[name] !== draw.fixtures[index][name]),
    )
    .map(({ id, homeEntryId, awayEntryId, winnerEntryId }) => ({
      id,
      homeEntryId,
      awayEntryId,
      winnerEntryId,
    }));
  await updateEach(db, 'tournament_fixtures', changes);
  await tellNews(work, [...news, ...(await followFixtures(work, draw, fixtures))]);
  await settleFixtureBlocks(work, tournament);
}

/** Settles every draw that a locked team is in, once it has been renamed, hidden, shown again or archived. */
export async function settleDrawsOf(work, teamId) {
  const { db } = work;
  const entries = db('tournament_entries').where({ teamId }).whereNotNull('seed');
  const ids = await entries.pluck('tournamentId');
  if (ids.length === 0) return;
  // Against the usual order, since the team is locked already. A deadlock is retried.
  await engineOf(db).lockRows(db, 'tournaments', ids);
  for (const tournament of await db('tournaments').whereIn('id', ids)) {
    await settleDraw(work, tournament.id);
    await tournamentChanged(work, tournament);
  }
}
