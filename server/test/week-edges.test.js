import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, plus } from '#rules/time.js';
import { sendTimedNotices } from '../src/features/matches/reminders.js';
import { assertRefused, createClient } from './support/client.js';
import { serverForTest } from './support/suite.js';

const WEEK = 7 * DAY;

async function teamOfTwo(t) {
  const app = await serverForTest(t);
  const team = await app.team({ size: 2 });
  // Sessions end within a month.
  const afresh = async ({ contact }) => createClient(app.url, await app.tokenFor(contact));
  return { app, team, other: team.people[1], afresh };
}

test('a series keeps four matches ahead after its later weeks are put back', async (t) => {
  const { app, team } = await teamOfTwo(t);
  const ahead = async () => (await team.captain.get(`/teams/${team.id}/upcoming`)).items;
  await app.ownMatch(team, { repeat: 'weekly' });
  const [first, second, third] = await ahead();
  await team.captain.post(`/matches/${third.id}/move`, {
    startAt: plus(third.startAt, 3 * WEEK),
    scope: 'following',
  });
  for (const { startAt } of [first, second]) {
    app.clock.freeze(startAt);
    await app.runJobs();
    assert.equal((await ahead()).length, 4);
  }
});

test('a series that stops leaves nobody asked about a week that is off', async (t) => {
  const { app, team, other, afresh } = await teamOfTwo(t);
  const first = await app.ownMatch(team, { repeat: 'weekly' });
  app.clock.freeze(plus(first.startAt, 2 * WEEK));
  await app.runJobs();
  app.clock.advance(WEEK);
  await sendTimedNotices({ ...app.context, rest() {} });
  await app.runJobs();

  const off = await app.db('matches').where({ status: 'cancelled' }).pluck('id');
  const asked = await app.notices(await afresh(other), 'match_scheduled');
  assert.equal(off.length, 3);
  assert.ok(asked.length > 0 && asked.every(({ matchId }) => !off.includes(matchId)));
});

test('a vice-captain whose yes the captain takes away hears who did it', async (t) => {
  const { app, team, other } = await teamOfTwo(t);
  await app.setRole(team, other, 'vice_captain');
  const match = await app.ownMatch(team);
  await app.answer(match, [other], 'yes');
  await app.answer(match, [team.captain], 'no', { userId: other.id });
  assert.equal((await app.notices(other))[0].type, 'answer_set');
});

test('the time for a score runs out by the clock, whether or not a job has run', async (t) => {
  const { app, team, afresh } = await teamOfTwo(t);
  const match = await app.ownMatch(team, { opponentName: 'Bank XI' });
  app.clock.advance(60 * DAY);
  const score = { homeScore: 1, awayScore: 0 };
  const reply = (await afresh(team.captain)).call('POST', `/matches/${match.id}/result`, score);
  await assertRefused(reply, 422, 'match_closed');
});
