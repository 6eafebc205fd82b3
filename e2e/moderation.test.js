import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { transactAsOperator } from '../server/src/db/relay.js';
import { hide } from '../server/src/features/moderation/hiding.js';
import { scratch } from '../server/test/support/cli.js';
import { startJourney } from './support/journey.js';
import { control, field, fill, see, signIn, tap } from './support/steps.js';

test('a captain rewords a refused message, and sees at once that their team is hidden', async (t) => {
  const BANNED_WORDS_FILE = path.join(await scratch(t), 'words.txt');
  await writeFile(BANNED_WORDS_FILE, 'idiots\n');
  const app = await startJourney({ BANNED_WORDS_FILE });
  t.after(app.close);
  const team = await app.team({ name: 'Thamel Tigers' });
  const challenge = await app.challenge(team, await app.team({ name: 'Patan Rhinos' }));

  const page = await app.open(team.captain, `challenges/${challenge.id}`, { width: 320 });
  await tap(page, 'Chat with their leaders');
  await fill(page, 'Message', 'See you at six, idiots');
  await tap(page, 'Send');
  await see(page, /“idiots” is not allowed/);
  await tap(page, 'Edit');
  assert.equal(await field(page, 'Message').inputValue(), 'See you at six, idiots');

  await page.goto(`teams/${team.id}`);
  await see(page, 'Fair play');
  await app.untilListening(team.captain);
  await transactAsOperator(app.context, (work) => hide(work, 'team', team.id, {}));
  await app.runJobs();
  await see(page, /^Only its members can see this team.*Help in Settings\.$/);
});

test('a suspended person can write to the operator, or delete their account', async (t) => {
  const app = await startJourney({ OPERATOR_EMAIL: 'help@play.example' });
  t.after(app.close);
  const { id, contact } = await app.user();
  await app.db('accounts').where({ id }).update({ suspendedAt: app.clock.now() });
  const page = await app.open(null);
  await signIn(page, app, contact);
  await see(page, 'help@play.example');
  await control(page, /^Delete my account/, 'link').waitFor();
});
