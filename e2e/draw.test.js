import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { cupOf } from '../server/test/support/draws.js';
import { audit } from './support/audit.js';
import { startJourney } from './support/journey.js';
import { control, fill, see, seeNo, tap, text } from './support/steps.js';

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

async function assertInView(page, wanted) {
  const { x, y, width, height } = await text(page, wanted).first().boundingBox();
  const view = page.viewportSize();
  assert.ok(
    y >= 0 && y + height <= view.height && x + width <= view.width,
    `${wanted} is off screen`,
  );
}

test('a postponed league keeps its pairs, marks who withdrew, and is seen to be called off', async () => {
  const cup = await cupOf(app, NAMES.slice(0, 5), { name: 'Saturday League' });
  const plan = { format: 'league', seeds: [], startAt: app.at(7, '10:30') };
  const drawn = (await cup.draw(plan)).body;
  await cup.organiser.patch(cup.path, { startDate: app.day(14), endDate: app.day(14) });

  const page = await app.open(cup.organiser, `tournaments/${cup.id}`, NARROW);
  await see(page, '10 fixtures are outside the tournament’s dates');
  for (const name of ['Move the fixtures', 'Preview the draw', 'Confirm the draw'])
    await tap(page, name);
  await control(page, 'Redo the draw').waitFor();
  const { seeds, fixtures } = await cup.read();
  assert.deepEqual([seeds, fixtures[0].startAt], [drawn.seeds, app.at(14, '10:30')]);

  await tap(page, 'Redo the draw');
  await fill(page, 'Minutes between kick-offs', '45');
  for (const name of ['Preview the draw', 'Confirm the draw']) await tap(page, name);
  await assertInView(page, 'Saturday League');

  await cup.remove('Army');
  await tap(page, 'Table', 'tab');
  await see(page, 'Withdrawn');
  assert.match(String(await app.anonymous.get(`/c/${cup.id}`)), /Withdrawn/);

  await tap(page, 'Overview', 'tab');
  await tap(page, 'Call off tournament');
  await fill(page, 'Reason', 'The roof leaks');
  await tap(page, 'Call it off');
  await assertInView(page, 'This tournament will not be played');
});

test('a phone 390 wide shows all of an eight-side bracket, and who won a tie-break', async () => {
  const kings = await app.team({ name: 'Kings' });
  const cup = await cupOf(app, [kings, ...NAMES], { from: -3 });
  const { fixtures } = (await cup.draw()).body;
  const entryId = cup.entryIdOf(kings);
  for (const fixture of fixtures.slice(0, -1)) await cup.score(fixture, 1, 0);
  await cup.score(fixtures.at(-1), 12, 12, entryId);
  await cup.organiser.put(`${cup.path}/winner`, { entryId });

  await assertInView(await app.open(null, `/c/${cup.id}`), '12');
  const page = await app.open(kings.captain, `tournaments/${cup.id}?tab=knockout`);
  await see(page, 'Winner: Kings');
  const final = control(page, /Kings.* 12/);
  await final.waitFor();
  await assertInView(page, '12');
  await final.click();
  await see(page, 'Kings won the tie-break');
});
