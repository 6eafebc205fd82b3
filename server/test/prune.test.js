import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '#rules/time.js';
import { LONGEST_STRIDE } from '../src/features/pruning/prune.js';
import { serverForFile } from './support/suite.js';

const app = await serverForFile();

test('what has expired is pruned, and nothing before its time', async () => {
  const team = await app.team({ size: 2 });
  await team.captain.post('/teams', await app.teamFields(), { 'idempotency-key': 'k' });
  await app.anonymous.post('/auth/request-code', { contact: 'asha@example.com' });
  const [notice] = await app.db('notices').select('userId', 'type', 'details', 'createdAt');
  for (let batch = 0; batch < 3; batch += 1) {
    await app
      .db('notices')
      .insert(Array.from({ length: 400 }, () => ({ ...notice, id: crypto.randomUUID() })));
  }

  async function leftAfter(time) {
    for (let rest = time; rest > 0; rest -= LONGEST_STRIDE) {
      app.clock.advance(Math.min(rest, LONGEST_STRIDE));
      await app.runJobs();
    }
    const left = [];
    for (const table of ['sign_in_attempts', 'sessions', 'idempotency_keys', 'notices']) {
      if (await app.db(table).first()) left.push(table);
    }
    return left;
  }
  assert.equal((await leftAfter(23 * HOUR)).length, 4);
  assert.deepEqual(await leftAfter(29 * DAY), ['sessions', 'idempotency_keys', 'notices']);
  assert.deepEqual(await leftAfter(2 * HOUR), ['notices']);
  assert.deepEqual(await leftAfter(60 * DAY), []);
});
