import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from './support/client.js';
import { serverForFile } from './support/suite.js';

const app = await serverForFile();

const create = async (person, key) =>
  person.call('POST', '/teams', await app.teamFields(), { 'idempotency-key': key });
const settle = (person, key, path = '/teams') =>
  person.post('/idempotency-keys/settle', { path, key });
const teamIdsOf = async (person) => (await person.get('/teams?mine=true')).items.map((t) => t.id);

test('settling names what a key made, to its own user and for its own path', async () => {
  const [asha, bina] = [await app.user(), await app.user()];
  const { id } = (await create(asha, 'k')).body;
  assert.deepEqual(await settle(bina, 'k'), { id: null });
  assert.deepEqual(await settle(asha, 'k', '/grounds'), { id: null });
  assert.deepEqual(await settle(asha, 'k'), { id });
  assert.equal((await create(asha, 'k')).body.id, id);
});

test('a request that arrives after its key was settled makes nothing', async () => {
  const asha = await app.user();
  assert.deepEqual(await settle(asha, 'late'), { id: null });
  await assertRefused(create(asha, 'late'), 409, 'key_settled');
  assert.deepEqual(await settle(asha, 'late'), { id: null });
  assert.deepEqual(await teamIdsOf(asha), []);
});

test('whichever of the two comes first, the answer is true', async () => {
  for (let round = 0; round < 10; round++) {
    const asha = await app.user();
    const [, { id }] = await Promise.all([create(asha, 'race'), settle(asha, 'race')]);
    assert.deepEqual(await teamIdsOf(asha), id ? [id] : []);
  }
});
