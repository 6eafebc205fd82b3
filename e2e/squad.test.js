import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startJourney } from './support/journey.js';
import { inView } from './support/sight.js';
import { control, see, seeNo, tap, text } from './support/steps.js';

let app;
before(async () => (app = await startJourney()));
after(() => app.close());

const SMALL = { width: 360, height: 640 };
const NAMES = ['Asha', 'Bikash', 'Chandra', 'Deepa', 'Hema', 'Gopal'];

test('a captain ticks off six names, and no row moves until they sort', async () => {
  const team = await app.team({ size: 2 });
  const match = await app.ownMatch(team, { maxPlayers: 5, fee: '1500' });
  for (const name of NAMES) await app.name(team, name);
  const captain = await app.open(team.captain, `matches/${match.id}`, SMALL);
  const player = await app.open(team.people[1], `matches/${match.id}`, SMALL);
  const yesFor = (name) => control(captain, `Yes for ${name}`, 'radio');
  const spots = () => Promise.all(NAMES.map((name) => yesFor(name).boundingBox()));
  const readyFill = () =>
    control(captain, 'Ready').evaluate((node) => getComputedStyle(node).backgroundColor);
  await yesFor('Chandra').evaluate((node) => node.scrollIntoView({ block: 'center' }));
  const [aimed, whenShort] = [await spots(), await readyFill()];

  for (const { x, y } of [...aimed].reverse()) await captain.touchscreen.tap(x + 22, y + 22);
  await see(captain, 'Saved · 1st in line · Set by you');
  await tap(player, 'Yes', 'radio');
  await see(player, 'You are 2nd in line');
  await see(captain, '7 available');
  assert.deepEqual(await spots(), aimed);
  assert.notEqual(await readyFill(), whenShort);

  await tap(captain, 'Sort by answer');
  await see(captain, 'Waiting list');
  const [hema, bikash] = await Promise.all(['Hema', 'Bikash'].map((n) => yesFor(n).boundingBox()));
  assert.ok(hema.y < bikash.y, 'Those who are in are in answer order');
  await seeNo(captain, 'Sort');
});

test('a small phone’s first screen has the count once, my answer and who is in', async () => {
  const team = await app.team({ size: 3 });
  const ground = await app.ground({ name: 'Dhuku Futsal' });
  const terms = { groundId: ground.id, maxPlayers: 10, fee: '1500', message: 'Bring a dark shirt' };
  const matches = [await app.match(team, await app.team()), await app.ownMatch(team, terms)];
  let page;
  for (const match of matches) {
    await app.answer(match, team.people.slice(1), 'yes');
    page = await app.open(team.captain, `matches/${match.id}`, SMALL);
    await inView(text(page, '2 of 5 available'));
    await inView(control(page, 'Yes', 'radio'));
    await inView(text(page, team.people[1].displayName));
  }
  await see(page, terms.message);
  await tap(page, /Dhuku Futsal, Maharajgunj Road/);
  await page.waitForURL(new RegExp(`grounds/${ground.id}`));
});

test('a long list to share leaves its button in sight', async () => {
  const team = await app.team();
  const match = await app.ownMatch(team);
  for (let n = 0; n < 20; n++) {
    await app.answer(match, [team.captain], 'yes', { userId: (await app.name(team)).id });
  }
  const page = await app.open(team.captain, `matches/${match.id}`, SMALL);
  await tap(page, 'Share');
  await inView(control(page, 'Copy text'));
});
