import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { cupOf } from '../server/test/support/draws.js';
import { audit } from './support/audit.js';
import { startJourney } from './support/journey.js';
import { control, fill, see, seeNo, tap } from './support/steps.js';

let app;
before(async () => {
  app = await startJourney();
});
after(() => app.close());

const NARROW = { width: 320, height: 640 };
const NAMES = ['Army', 'Police', 'Thimi', 'Sankata', 'Manang', 'Jawalakhel', 'Boudha'];

test('an owner runs an eight-side knockout, which a squad, a fan and a link all follow', async () => {
  const ground = await app.ground();
  const kings = await app.team({ name: 'Kings' });
  const fan = await app.user({ displayName: 'Hema Rai' });
  await app.book(fan, ground, app.at(2, '11:00'));
  const fields = {
    name: 'Valley Cup',
    organiser: ground.owner,
    groundId: ground.id,
    from: 2,
    to: 2,
  };
  const { id } = await cupOf(app, [kings, ...NAMES], fields);

  const page = await app.open(ground.owner, `tournaments/${id}`, NARROW);
  await tap(page, 'Make the draw');
  await tap(page, 'Seeded', 'radio');
  for (const name of ['Kings', ...NAMES]) await tap(page, name, 'checkbox');
  await tap(page, 'Preview the draw');
  await see(page, '1 booking is in the way');
  await see(page, 'Hema Rai');
  await tap(page, 'Confirm the draw');
  await control(page, 'Redo the draw').waitFor();
  const slots = await fan.get(`/grounds/${ground.id}/slots?date=${app.day(2)}`);
  assert.equal(slots.items.filter(({ free }) => !free).length, 7);

  const squad = await app.open(kings.captain, `tournaments/${id}?tab=fixtures`);
  await tap(squad, /Kings Boudha/);
  await see(squad, 'Its organiser sets the time and enters the score');
  assert.equal(await control(squad, /^(Move|Cancel) /).count(), 0);
  await squad.close();

  const watcher = await app.open(fan, `tournaments/${id}`, NARROW);
  await tap(watcher, 'Bracket', 'tab');
  await see(watcher, 'To be decided');

  async function score(home, homeScore, away, awayScore, winner) {
    await tap(page, new RegExp(`${home} ${away}`));
    await fill(page, home, String(homeScore));
    await fill(page, away, String(awayScore));
    if (winner) await tap(page, winner, 'radio');
    await tap(page, 'Save result');
    await seeNo(page, 'Result');
  }
  await score('Kings', 4, 'Boudha', 0);
  await score('Thimi', 1, 'Sankata', 1, 'Sankata');
  await score('Army', 2, 'Jawalakhel', 1);
  await score('Police', 0, 'Manang', 3);
  await score('Kings', 2, 'Sankata', 0);
  await score('Army', 1, 'Manang', 2);
  await score('Kings', 3, 'Manang', 5);
  await see(page, 'Manang came first');
  await seeNo(watcher, 'To be decided');
  await see(watcher, '5');
  assert.deepEqual(await audit(watcher), []);

  await ground.owner.patch(`/tournaments/${id}`, { startDate: app.day(-1), endDate: app.day(-1) });
  await tap(page, 'Name Manang the winner');
  await see(page, 'Winner: Manang');

  const visitor = await app.open(null, `/c/${id}`, NARROW);
  await see(visitor, 'Winner: Manang');
  await see(visitor, 'Sankata won the tie-break');
  assert.deepEqual(await audit(visitor), []);
});
