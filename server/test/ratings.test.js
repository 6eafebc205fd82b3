import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '#rules/time.js';
import { assertRefused } from './support/client.js';
import { serverForFile, tally, times } from './support/suite.js';

const app = await serverForFile();
app.clock.freeze();

const rate = (team, { id }, level) => team.captain.call('POST', `/matches/${id}/rating`, { level });

async function played(a, b, beforeScore) {
  const match = await app.match(a, b, { inHours: 2 });
  app.clock.advance(3 * HOUR);
  await beforeScore?.(match);
  return a.captain.post(`/matches/${match.id}/result`, { homeScore: 1, awayScore: 0 });
}

test('a team rates once, after the score and within 7 days of it', async () => {
  const [a, b] = [await app.team(), await app.team()];
  const match = await played(a, b, (early) =>
    assertRefused(rate(a, early, 'hard'), 422, 'match_not_completed'),
  );
  const awaiting = async (team) => (await team.captain.get('/home')).awaitingRating.length;
  app.clock.advance(7 * DAY);
  assert.deepEqual(tally(await Promise.all(times(3, () => rate(a, match, 'hard')))), {
    201: 1,
    422: 2,
  });
  assert.equal((await a.captain.get(`/teams/${b.id}`)).ratingsCount, 1);
  assert.deepEqual([await awaiting(a), await awaiting(b)], [0, 1]);
  assert.deepEqual((await a.captain.get(`/matches/${match.id}`)).ratings, [
    { raterTeamId: a.id, level: 'hard' },
  ]);
  assert.deepEqual((await b.captain.get(`/matches/${match.id}`)).ratings, []);

  app.clock.advance(MINUTE);
  await assertRefused(rate(b, match, 'easy'), 422, 'rating_closed');
  assert.equal(await awaiting(b), 0);
});

test('the fair-play score is the mean, from the third rating on', async () => {
  const [a, b] = [await app.team(), await app.team()];
  const scores = [];
  for (const level of ['easy', 'hard', 'hard', 'normal']) {
    await rate(a, await played(a, b), level);
    scores.push((await a.captain.get(`/teams/${b.id}`)).fairPlayScore);
  }
  assert.deepEqual(scores, [null, null, 7 / 3, 2.25]);
});
