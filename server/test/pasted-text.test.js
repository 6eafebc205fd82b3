import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverForFile } from './support/suite.js';

const app = await serverForFile();
const team = await app.team();
const edit = (fields) => team.captain.call('PATCH', `/teams/${team.id}`, fields);
const stored = async (field, typed) => (await edit({ [field]: typed })).body[field];
const ACUTE = '\u0301';

test('a name that shows nothing is refused as empty', async () => {
  const { fields: empty } = (await edit({ name: '' })).body;
  for (const name of ['\u2800', ACUTE, ' \u2800\u200b\u093e ', '\u3164', '\u202e']) {
    const { status, body } = await edit({ name });
    assert.deepEqual([status, body.fields], [422, empty]);
  }
});

test('a name cannot reorder or cover the text around it', async () => {
  assert.equal(await stored('name', 'Kings\u202e FC\u2067'), 'Kings FC');
  assert.equal(await stored('name', `K${ACUTE.repeat(48)}s`), `K${ACUTE.repeat(5)}s`);
  const spacedOut = await stored('name', `K${`${ACUTE}\u200d`.repeat(20)}`);
  assert.equal(spacedOut.split(ACUTE).length - 1, 5);
  // One stored before these rules is still kept from disturbing a sentence.
  const sentence = app.context.t('{{name}} won', { name: `\u202eK${ACUTE.repeat(48)} & Co` });
  assert.equal(sentence, `K${ACUTE.repeat(5)} & Co won`);
});

test('the share page contains a name and description stored before these rules', async () => {
  const { id, username } = await app.team();
  const old = `\u202eK${ACUTE.repeat(48)}s`;
  await app.db('teams').where({ id }).update({ name: old, description: old });
  const page = await (await fetch(`${app.url}/t/${username}`)).text();
  assert.ok(page.includes(`>K${ACUTE.repeat(5)}s</h1>`));
  assert.doesNotMatch(page, /\u202e|\u0301{6}/);
});

test('real words and emoji are kept as typed', async () => {
  const scotland = '🏴\u{e0067}\u{e0062}\u{e0073}\u{e0063}\u{e0074}\u{e007f}';
  for (const name of ['काठमाडौँ', 'လွှို့', 'نادي الأهلي', '⠓⠊', scotland, '👨‍👩‍👧 1️⃣']) {
    assert.equal(await stored('name', name), name);
  }
});

test('a run of blank lines becomes one', async () => {
  const typed = `\n\nSaturdays${'\r\n \u2800'.repeat(90)}\u2028Bring boots\nand water\n\n`;
  assert.equal(await stored('description', typed), 'Saturdays\n\nBring boots\nand water');
});
