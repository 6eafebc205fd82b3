import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, plus } from '#rules/time.js';
import { assertRefused } from './support/client.js';
import { serverForFile } from './support/suite.js';

const app = await serverForFile();

test('the last week made can pass its own time and place on to the weeks not yet made', async () => {
  const team = await app.team();
  const first = await app.ownMatch(team, { repeat: 'weekly' });
  const lastWeek = async () => (await team.captain.get(`/teams/${team.id}/upcoming`)).items.at(-1);
  const { id, startAt } = await lastWeek();
  const terms = { startAt: plus(startAt, HOUR), locationText: 'Court 2' };
  const move = (scope) => team.captain.call('POST', `/matches/${id}/move`, { ...terms, scope });
  await move('this');
  assert.equal((await move('following')).status, 200);
  await assertRefused(move('following'), 422, 'nothing_moved');

  app.clock.freeze(plus(first.startAt, HOUR));
  await app.runJobs();
  const made = await lastWeek();
  assert.deepEqual([made.startAt, made.locationText], [plus(terms.startAt, 7 * DAY), 'Court 2']);
});
