import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from './support/client.js';
import { serverForFile } from './support/suite.js';

const app = await serverForFile();

test('edits to different fields from two devices all hold', async () => {
  const me = await app.user();
  const before = await me.get('/me');
  await Promise.all([
    me.patch('/me', { displayName: 'Asha Gurung' }),
    me.patch('/me', { sports: ['cricket'], username: '@Asha_G' }),
    me.patch('/me', {}),
  ]);
  const changed = { displayName: 'Asha Gurung', sports: ['cricket'], username: 'asha_g' };
  assert.deepEqual(await me.get('/me'), { ...before, ...changed });
});

test('an edit obeys the rules of a whole profile, and a refused one changes nothing', async () => {
  const [me, other] = [await app.user(), await app.user()];
  const before = await me.get('/me');
  const edit = (changes) => me.call('PATCH', '/me', { skill: 'advanced', ...changes });
  await assertRefused(edit({ username: other.username }), 409, 'username_taken');
  await assertRefused(edit({ displayName: ' ' }), 422, 'required');
  await assertRefused(edit({ sports: [] }), 422, 'pick_one');
  await assertRefused(edit({ cityId: 1 }), 422, 'unknown_city');
  assert.deepEqual(await me.get('/me'), before);
});
