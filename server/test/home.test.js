import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, plus } from '#rules/time.js';
import { serverForFile } from './support/suite.js';

const app = await serverForFile();
const ids = (matches) => matches.map(({ id }) => id);

async function weekly(fields) {
  const team = await app.team({ size: 2 });
  const first = await app.ownMatch(team, { repeat: 'weekly', ...fields });
  const weeks = ids((await team.captain.get(`/teams/${team.id}/upcoming`)).items);
  async function listsOf(person) {
    const { matches, laterWeeks, lastResult, awaitingResult } = await person.get('/home');
    return [ids(matches), ids(laterWeeks), lastResult?.id, ids(awaitingResult)];
  }
  return { team, first, weeks, listsOf };
}

test('a week is listed from a week ahead until it is over, and is then the last result', async () => {
  const { team, first, weeks, listsOf } = await weekly();
  const [one, two, ...rest] = weeks;
  assert.deepEqual(await listsOf(team.captain), [[one], [two, ...rest], undefined, []]);
  app.clock.freeze(first.startAt);
  assert.deepEqual(await listsOf(team.captain), [[one, two], rest, undefined, []]);
  app.clock.freeze(plus(first.startAt, 2 * HOUR));
  assert.deepEqual(await listsOf(team.captain), [[two], rest, one, []]);

  await app.runJobs();
  const { playedCount, record } = await team.captain.get(`/teams/${team.id}`);
  assert.deepEqual([playedCount, record], [1, { won: 0, drawn: 0, lost: 0 }]);
  assert.equal((await (await app.user()).get(`/teams/${team.id}`)).playedCount, 0);
});

test('only a leader is asked for the score of a match that is over', async () => {
  const { team, first, weeks, listsOf } = await weekly({ opponentName: 'Bank XI' });
  const [one, two, ...rest] = weeks;
  app.clock.freeze(plus(first.startAt, 2 * HOUR));
  assert.deepEqual(await listsOf(team.captain), [[two], rest, undefined, [one]]);
  assert.deepEqual(await listsOf(team.people[1]), [[two], rest, undefined, []]);
});

test('a week that the squad has been asked about is listed, even behind another', async () => {
  const { team, first, weeks } = await weekly();
  const startAt = plus(first.startAt, 3 * DAY);
  await team.captain.post(`/matches/${first.id}/move`, { startAt });
  app.clock.freeze(plus(first.startAt, DAY));
  assert.deepEqual(ids((await team.captain.get('/home')).matches), weeks.slice(0, 2));
});

test('a match at a listed ground comes with its address', async () => {
  const [team, ground] = [await app.team(), await app.ground()];
  const match = await app.ownMatch(team, { groundId: ground.id });
  const [listed] = (await team.captain.get('/home')).matches;
  assert.deepEqual([listed.groundAddress, match.groundAddress], [ground.address, ground.address]);
});
