import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { readConfig } from '../src/config.js';
import { scratch } from './support/cli.js';
import { assertRefused } from './support/client.js';
import { connect } from './support/socket.js';
import { serverForTest } from './support/suite.js';

test('the operator’s words are refused, whole, wherever others would read them', async (t) => {
  const BANNED_WORDS_FILE = path.join(await scratch(t), 'words.txt');
  await writeFile(BANNED_WORDS_FILE, '\ufeffIdiot\r\n\r\nass, hell\nfree money\nमूर्ख\n');
  const app = await serverForTest(t, { BANNED_WORDS_FILE });
  const { id, captain } = await app.team();
  const rename = (name) => captain.call('PATCH', `/teams/${id}`, { name });
  async function refusedAt(field, pending) {
    const { fields } = await assertRefused(pending, 422, 'banned_word');
    assert.deepEqual(Object.keys(fields), [field]);
  }

  for (const name of [
    'ÍDIOT!',
    'id\u200biot',
    'ｉｄｉｏｔ',
    'The idiot’s XI',
    'i.d.i.o.t',
    'Free - Money',
    'मूर्ख टोली',
  ]) {
    await refusedAt('name', rename(name));
  }
  for (const name of ['Class Passers', 'He’ll score', 'Free kick money', 'Shell FC']) {
    assert.equal((await rename(name)).status, 200, name);
  }
  await refusedAt('username', captain.call('PATCH', '/me', { username: 'big_idiot' }));
  await refusedAt(
    'displayName',
    captain.call('POST', `/teams/${id}/members`, { displayName: 'Idiot' }),
  );
  await refusedAt(
    'displayNames',
    captain.call('POST', `/teams/${id}/names`, { displayNames: ['Ram', 'Idiot'] }),
  );

  const [{ id: conversationId }] = (await captain.get('/conversations')).items;
  const { socket } = await connect(app.url, captain.token);
  const send = (text) =>
    socket.emitWithAck('message:send', { conversationId, text, clientId: 'ass' });
  assert.match((await send('You idiot')).fields.text, /“idiot” is not allowed/);
  assert.equal((await send('Good pass')).ok, true);

  await app.anonymous.post('/auth/request-code', { contact: 'anna.hell@example.com' });
  await captain.get('/search?q=idiot');
  await captain.post('/reports', { kind: 'team', id, reason: 'They called me an idiot' });
});

test('there are no words by default, and a list that cannot be read stops the start', () => {
  assert.deepEqual(readConfig({}).bannedWords, []);
  assert.throws(() => readConfig({ BANNED_WORDS_FILE: 'no-such-file' }), /BANNED_WORDS_FILE/);
});
