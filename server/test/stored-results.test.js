import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, minus, plus } from '#rules/time.js';
import { up } from '../src/db/migrations/021-results.js';
import { onPostgres } from './support/database.js';
import { serverForTest } from './support/suite.js';

test('scores stored as 0.1.0 did stay, as the report of the side that wrote them', async (t) => {
  const app = await serverForTest(t);
  const { db, clock } = app;
  clock.freeze();
  const [home, away] = [await app.team(), await app.team()];
  async function stored(daysAgo, scorer) {
    const { id } = await app.match(home, away, { inHours: 3 });
    const completedAt = minus(clock.now(), daysAgo * DAY);
    const score = scorer && {
      status: 'completed',
      homeScore: 4,
      awayScore: 2,
      completedAt,
      scoredBy: scorer.captain.id,
    };
    await db('matches')
      .where({ id })
      .update({ startAt: minus(completedAt, HOUR), nextCheckAt: null, ...score });
    return id;
  }
  const ids = [await stored(40, home), await stored(2, away), await stored(40)];
  await db.schema.dropTable('result_reports');
  for (const column of ['resultState', 'finalAt', 'awaitedTeamId']) {
    await db.raw('alter table matches drop column ??', [column]);
  }

  await up(db);
  // As at a start, since PostgreSQL refuses a prepared read whose columns have changed.
  if (onPostgres) await db.destroy().then(() => db.initialize());
  await app.runJobs();
  const matches = await Promise.all(ids.map((id) => home.captain.get(`/matches/${id}`)));
  assert.deepEqual(
    matches.map((match) => [
      match.homeScore,
      match.resultState,
      match.reports[0]?.teamId,
      match.awaitedTeamId,
    ]),
    [
      [4, 'agreed', home.id, null],
      [4, 'reported', away.id, home.id],
      [null, null, undefined, null],
    ],
  );
  assert.equal(matches[1].finalAt, plus(clock.now(), 5 * DAY));
  const { record, completedCount } = await home.captain.get(`/teams/${home.id}`);
  assert.deepEqual([record.won, completedCount], [2, 3]);
});
