import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, plus } from '#rules/time.js';
import { lockTeam } from '../src/features/access/members.js';
import { createMatch } from '../src/features/matches/create.js';
import { assertRefused } from './support/client.js';
import { serverForFile } from './support/suite.js';

const app = await serverForFile();
const VISITORS = { name: 'Bank XI' };

const schedule = ({ id }, sidesAround) =>
  app.context.transact(null, async (work) =>
    createMatch(work, sidesAround(await lockTeam(work, id)), { startAt: plus(work.now, DAY) }),
  );

for (const [kind, sidesAround, own, other, opponent] of [
  ['no opponent', (home) => ({ home }), 'home', 'away', null],
  ['a named away side', (home) => ({ home, away: VISITORS }), 'home', 'away', VISITORS],
  ['a named home side', (away) => ({ home: VISITORS, away }), 'away', 'home', VISITORS],
]) {
  test(`the ready rule holds in a match with ${kind}`, async () => {
    const team = await app.team({ size: 5 });
    const match = await schedule(team, sidesAround);
    const ready = () => team.captain.call('POST', `/matches/${match.id}/ready`);

    await app.answer(match, team.people.slice(1), 'yes');
    await assertRefused(ready(), 422, 'not_enough_players');
    await app.answer(match, [team.captain], 'yes');
    assert.equal((await ready()).body[`${own}Ready`], true);

    const seen = await app.answer(match, [team.people[1]], 'no');
    const fields = (side, ...names) => names.map((name) => seen[side + name]);
    assert.deepEqual(fields(own, 'Ready', 'Cleared', 'YesCount'), [false, true, 4]);
    assert.deepEqual(fields(other, 'TeamId', 'Team'), [
      null,
      opponent && { id: null, ...opponent },
    ]);
    const [notice] = await app.notices(team.captain, 'ready_cleared');
    assert.equal(notice.params.opponent, opponent?.name ?? null);
  });
}

test('Home lists a match with the very values that Match Detail gives', async () => {
  const [home, away] = [await app.team({ size: 2 }), await app.team()];
  const match = await app.match(home, away);
  const detail = await app.answer(match, [away.captain, ...home.people], 'yes', { note: 'Bibs' });
  const [listed] = (await home.people[1].get('/home')).matches;
  assert.deepEqual({ ...detail, ...listed }, detail);
  assert.deepEqual(
    [listed.homeYesCount, listed.awayYesCount, listed.myAnswer.note],
    [2, 1, 'Bibs'],
  );
});

test('a side that is only a name can be beaten, but not rated', async () => {
  const team = await app.team();
  const { id } = await schedule(team, (home) => ({ home, away: VISITORS }));
  app.clock.advance(DAY);
  await team.captain.post(`/matches/${id}/result`, { homeScore: 3, awayScore: 1 });
  assert.equal((await team.captain.get(`/teams/${team.id}`)).record.won, 1);
  assert.deepEqual((await team.captain.get('/home')).awaitingRating, []);
  const rating = team.captain.call('POST', `/matches/${id}/rating`, { level: 'easy' });
  await assertRefused(rating, 422, 'no_team_to_rate');
});
