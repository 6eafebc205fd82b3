import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY, HOUR, fromWallClock, plus, toWallClock } from '#rules/time.js';
import { startJourney } from './support/journey.js';
import { field, fill, see, seeNo, tap } from './support/steps.js';

const ZONE = 'Asia/Kathmandu';

let app;
before(async () => (app = await startJourney({ TIME_ZONE: ZONE })));
after(() => app.close());

const clockIn = (ms) => toWallClock(plus(app.clock.now(), ms), ZONE);

async function enterTime(page, { date, time }) {
  await fill(page, 'Date', date);
  await fill(page, 'Time', time);
}

async function compose(from, to, when) {
  const page = await app.open(from.captain, 'challenges');
  await tap(page, 'New challenge');
  await fill(page, 'Opponent’s username', to.username);
  await see(page, to.name);
  await enterTime(page, when);
  await fill(page, 'Location', 'Dhuku Futsal');
  return page;
}

test('a challenge one hour ahead is refused, and what was typed is kept', async () => {
  const [tigers, rhinos] = [await app.team(), await app.team()];
  const page = await compose(tigers, rhinos, clockIn(HOUR));
  await tap(page, 'Send challenge');
  await see(page, 'The match must be at least 2 hours from now');
  assert.equal(await field(page, 'Location').inputValue(), 'Dhuku Futsal');
  assert.deepEqual((await rhinos.captain.get('/challenges')).items, []);

  await enterTime(page, clockIn(3 * HOUR));
  await seeNo(page, 'The match must be at least 2 hours from now');
  await tap(page, 'Send challenge');
  await see(page, `Waiting for ${rhinos.name}`);
});

test('a countered time, once accepted, is the time of the match', async () => {
  const tigers = await app.team({ name: 'Thamel Tigers' });
  const rhinos = await app.team({ name: 'Patan Rhinos' });
  const { date } = clockIn(3 * DAY);
  const challenger = await compose(tigers, rhinos, { date, time: '17:00' });
  await tap(challenger, '5-a-side', 'radio');
  await tap(challenger, 'Send challenge');
  await see(challenger, 'Waiting for Patan Rhinos');

  const opponent = await app.open(rhinos.captain);
  await tap(opponent, /^Thamel Tigers vs Patan Rhinos/);
  await tap(opponent, 'Counter');
  await fill(opponent, 'Time', '19:30');
  await tap(opponent, 'Send counter');
  await see(opponent, 'Waiting for Thamel Tigers');

  await see(challenger, 'Patan Rhinos proposed new terms');
  await tap(challenger, 'Accept');
  await see(challenger, 'Can you play?');
  await see(challenger, /, 19:30$/);
  await see(challenger, '5-a-side');

  await tap(opponent, 'Open match');
  await see(opponent, 'Can you play?');
  const { matches } = await rhinos.captain.get('/home');
  assert.deepEqual(
    matches.map(({ status, startAt, homeTeamId }) => ({ status, startAt, homeTeamId })),
    [{ status: 'scheduled', startAt: fromWallClock(date, '19:30', ZONE), homeTeamId: tigers.id }],
  );
});
