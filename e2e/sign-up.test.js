import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { startJourney } from './support/journey.js';
import { see, setUpProfile, signIn, tap } from './support/steps.js';

test('a new user signs up to an empty Home, and all is still there after a restart', async (t) => {
  const DATA_DIR = await mkdtemp(path.join(tmpdir(), 'journey-'));
  let app = await startJourney({ DATA_DIR });
  t.after(async () => {
    await app.close();
    await rm(DATA_DIR, { recursive: true });
  });

  let page = await app.open(null);
  await signIn(page, app, 'asha@example.com');
  await setUpProfile(page, { displayName: 'Asha Gurung', username: 'Asha_G' });
  await see(page, /Asha/);
  await tap(page, 'Teams', 'tab');
  await see(page, 'No teams yet — create or join one');
  assert.deepEqual(await app.db('teams'), []);

  const token = await page.evaluate(() => localStorage.getItem('session-token'));
  const asha = await app.user({ contact: 'asha@example.com', username: 'asha_g' });
  await app.team({ captain: asha, name: 'Kathmandu Kings' });
  await app.close();

  app = await startJourney({ DATA_DIR });
  page = await app.open({ token });
  await tap(page, 'Teams', 'tab');
  await see(page, 'Kathmandu Kings');
});
