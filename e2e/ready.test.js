import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { HOUR } from '#rules/time.js';
import { startJourney } from './support/journey.js';
import { control, fill, see, seeNo, tap } from './support/steps.js';

let app;
before(async () => (app = await startJourney()));
after(() => app.close());

async function sayYes(person, nowAvailable) {
  const page = await app.open(person);
  await tap(page, /Answer needed/);
  await tap(page, 'Yes', 'radio');
  await see(page, `${nowAvailable} of 5 available`);
  return page;
}

test('a futsal team can be marked ready only once five have said yes', async () => {
  const team = await app.team({ size: 5 });
  const match = await app.match(team, await app.team());
  const isReady = async () => (await team.captain.get(`/matches/${match.id}`)).homeReady;
  await app.answer(match, team.people.slice(1, 4), 'yes');

  const captain = await sayYes(team.captain, 4);
  await tap(captain, 'Ready');
  await see(captain, 'Need 5 available');
  assert.equal(await isReady(), false);

  const fifth = await sayYes(team.people[4], 5);
  assert.equal(await control(fifth, 'Ready').count(), 0);

  await tap(captain, 'Ready');
  await see(captain, 'Marked ready');
  await seeNo(captain, 'Need 5 available');
  assert.equal(await isReady(), true);

  await see(fifth, 'Ready');
});

test('after kick-off a captain enters the score, and an outsider sees it', async () => {
  const home = await app.team({ name: 'Thamel Tigers' });
  const away = await app.team({ name: 'Patan Rhinos' });
  const match = await app.match(home, away, { inHours: 3 });
  app.clock.advance(4 * HOUR);

  const captain = await app.open(away.captain);
  await tap(captain, /^Thamel Tigers vs Patan Rhinos/);
  await tap(captain, 'Enter score');
  await fill(captain, 'Thamel Tigers', '0');
  await fill(captain, 'Patan Rhinos', '3');
  await tap(captain, 'Save score');
  await see(captain, 'Full time');

  const outsider = await app.open(await app.user(), `matches/${match.id}`);
  await see(outsider, '0–3');
  await seeNo(outsider, 'Squads');
});
