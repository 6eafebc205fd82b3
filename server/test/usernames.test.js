import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_EARLIER_USERNAMES } from '#rules/limits.js';
import { assertRefused } from './support/client.js';
import { serverForFile, times } from './support/suite.js';

const app = await serverForFile();

test('a team is found by any of the app’s addresses, or by its @name in a sentence', async () => {
  const team = await app.team({ username: 'ktm_kings' });
  await app.team({ username: 'ktm' });
  const me = await app.user({ username: 'asha' });
  const lookUp = (text) => me.call('GET', `/teams/look-up?username=${encodeURIComponent(text)}`);
  const pastes = [
    'https://play.example/app/join/ktm_kings',
    'sportsteambooking://join/KTM_Kings/',
    `https://play.example/app/teams/${team.id}?tab=roster`,
    'Join @ktm fans: https://play.example/t/ktm_kings.',
    'Join us @ktm_kings.',
    '@asha says: join (@ktm_kings), or write to coach@ktm.example',
    '@ktm_kingsमा आउनुहोस्',
    '“ktm_kings”.',
  ];
  for (const text of pastes) assert.equal((await lookUp(text)).body.id, team.id, text);

  const misses = [
    'coach@ktm',
    '@ktm-kings',
    '@ktm.kings',
    '@ktmé',
    'https://chat.example/join/ktm',
  ];
  for (const text of misses) await assertRefused(lookUp(text), 404, 'team_not_found');
  await assertRefused(lookUp('Ask @asha.'), 404, 'username_is_player');
});

test('the check of a username agrees with the rename, up to the limit and at it', async () => {
  const names = times(MAX_EARLIER_USERNAMES + 1, (index) => `name_${index}`);
  const { id, captain } = await app.team({ username: names[0] });
  const check = (username, person = captain) => person.get(`/usernames/${username}?ownerId=${id}`);
  const rename = (username) => captain.call('PATCH', `/teams/${id}`, { username });
  for (const username of names.slice(1)) {
    assert.deepEqual(await check(username), { available: true });
    assert.equal((await rename(username)).status, 200);
  }

  const { code, params } = await assertRefused(rename('one_more'), 422, 'too_many_usernames');
  const refused = { available: false, whyNot: { code, params }, alternatives: names.slice(0, -1) };
  assert.deepEqual(await check('one_more'), refused);
  assert.deepEqual(await check(captain.username), refused);
  assert.deepEqual(await check(names[0]), { available: true });
  assert.equal((await rename(names[0])).status, 200);
  // The earlier usernames are listed for the team's leaders alone.
  assert.deepEqual(await check('one_more', await app.user()), { available: true });
});
