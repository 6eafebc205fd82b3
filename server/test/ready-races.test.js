import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, plus } from '#rules/time.js';
import { POSTGRES_ONLY, startCluster } from './support/cluster.js';
import { sidesReadyButShort } from './support/invariants.js';
import { times } from './support/suite.js';

const LANES = 4;
const RACES = 504;

test(
  'Ready never beats a no, a leave or a removal on another process',
  POSTGRES_ONLY,
  async (t) => {
    const { app, db, via } = await startCluster(t);
    const outcomes = { readyFirst: 0, dropFirst: 0, broken: 0 };

    async function raceLane() {
      const home = await app.team({ size: 5 });
      const match = await app.match(home, await app.team());
      await app.answer(match, home.people, 'yes');
      const [captain, fifth] = [home.captain, home.people[4]];
      const seat = `/teams/${home.id}/members/${fifth.id}`;
      const drops = [
        (n) => via(n, fifth).put(`/matches/${match.id}/availability`, { state: 'no' }),
        (n) => via(n, fifth).delete(seat),
        (n) => via(n, captain).delete(seat),
      ];

      for (let round = 0; round < RACES / LANES; round += 1) {
        const [ready] = await Promise.all([
          via(round, captain).call('POST', `/matches/${match.id}/ready`),
          drops[round % 3](round + 1),
        ]);
        assert.ok([200, 422].includes(ready.status));
        outcomes[ready.status === 200 ? 'readyFirst' : 'dropFirst'] += 1;
        if ((await sidesReadyButShort(db)).some(({ id }) => id === match.id)) outcomes.broken += 1;

        await captain.delete(`/matches/${match.id}/ready`);
        // Skips the day's cap on requests, and its wait after a removal.
        await db('daily_counts').where({ subjectId: home.id }).delete();
        await db('memberships').where({ userId: fifth.id }).update({ endReason: null });
        if (round % 3 > 0) await app.join(home, fifth);
        await app.answer(match, [fifth], 'yes');
      }
    }

    await Promise.all(times(LANES, raceLane));
    t.diagnostic(JSON.stringify(outcomes));
    assert.equal(outcomes.broken, 0);
    assert.ok(outcomes.readyFirst > 0 && outcomes.dropFirst > 0, 'both orders came up');
  },
);

test('a new time leaves nobody ready, and one step ends a proposal', POSTGRES_ONLY, async (t) => {
  const { app, db, via } = await startCluster(t);
  const [home, away] = [
    await app.team({ sport: 'badminton' }),
    await app.team({ sport: 'badminton' }),
  ];
  const match = await app.match(home, away);
  const path = `/matches/${match.id}`;
  let standing = match.startAt;

  for (let round = 1; round <= 40; round += 1) {
    await app.answer(match, [home.captain], 'yes');
    await db('daily_counts').delete();
    const startAt = plus(match.startAt, round * HOUR);
    const { version } = (await home.captain.post(`${path}/move`, { startAt })).move;
    const [accepted, withdrawn] = await Promise.all([
      via(round, away.captain).call('POST', `${path}/move/accept`, { version }),
      round % 4 > 0 &&
        via(round + 1, home.captain).call('POST', `${path}/move/cancel`, { version }),
      via(round + 1, home.captain).call('POST', `${path}/ready`),
    ]);
    const hasMoved = accepted.status === 200;
    if (withdrawn) assert.deepEqual([accepted.status, withdrawn.status].sort(), [200, 409]);
    else assert.ok(hasMoved);
    if (hasMoved) standing = startAt;
    const now = await home.captain.get(path);
    assert.deepEqual([now.startAt, now.homeReady, now.move], [standing, !hasMoved, null]);
    assert.deepEqual(await sidesReadyButShort(db), []);
  }
});
