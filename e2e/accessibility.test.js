import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, before, describe, test } from 'node:test';
import { transactAsOperator } from '../server/src/db/relay.js';
import { hide } from '../server/src/features/moderation/hiding.js';
import { audit } from './support/audit.js';
import { startDemoJourney } from './support/demo.js';
import { TOUR, visit } from './support/tour.js';

// The narrowest phone, drawn tall, because axe passes over much of what is out of view.
const SCREEN = { width: 320, height: 2400 };
const UNBROKEN = 'W'.repeat(50);

let app;
before(async () => {
  app = await startDemoJourney();
  await app.db('grounds').where({ name: 'Boudha Sports Hall' }).update({ name: UNBROKEN });
  await app
    .db('teams')
    .whereIn('username', ['patan_panthers', 'sunrise_smash'])
    .update({ name: UNBROKEN });
  await app.db('users').whereIn('username', ['ishan', 'elina']).update({ displayName: UNBROKEN });
});
after(() => app.close());

test('the tour visits every route', () => {
  // The table imports the screens, which Node cannot load, so it is read as text.
  const table = readFileSync(
    new URL('../mobile/src/navigation/routes.js', import.meta.url),
    'utf8',
  );
  const names = [...table.matchAll(/\bname: '(\w+)'/g)].map(([, name]) => name);
  assert.equal(names.length, table.match(/\bcomponent:/g).length);
  const visited = Object.values(TOUR).flatMap((stops) => stops.map(([route]) => route));
  const missed = names.filter((name) => !visited.includes(name));
  assert.deepEqual(missed, []);
});

test('the audit notices a nameless control, a small one and text that runs off', async () => {
  const page = await app.browser.newPage({ viewport: SCREEN });
  await page.setContent(
    '<button></button><div style="overflow: hidden"><p style="width: 400px">Wide</p></div>',
  );
  const kinds = (await audit(page)).map((fault) => fault.split(':')[0]);
  for (const kind of ['button-name', 'target', 'overflow']) assert.ok(kinds.includes(kind), kind);
});

test('a page with no control on it, such as a hidden tournament’s, scrolls by keyboard', async () => {
  const cup = await app.tournament();
  await transactAsOperator(app.context, (work) =>
    hide(work, 'tournament', cup.id, { today: cup.startDate }),
  );
  const page = await app.open(cup.organiser, '', { ...SCREEN, height: 480 });
  await visit(page, app, ['TournamentDetail', `tournaments/${cup.id}`], async () => {
    assert.deepEqual(await audit(page), []);
  });
  await page.close();
});

describe('every screen passes axe, has targets of 44 and fits in 320', { concurrency: 3 }, () => {
  for (const [who, stops] of Object.entries(TOUR)) {
    test(`for the ${who}`, async () => {
      const page = await app.open(app.people[who], '', SCREEN);
      const faults = [];
      for (const stop of stops) {
        await visit(page, app, stop, async (step) => {
          faults.push(...(await audit(page)).map((fault) => `${stop[0]}, step ${step}: ${fault}`));
        });
      }
      await page.close();
      assert.deepEqual(faults, []);
    });
  }
});
