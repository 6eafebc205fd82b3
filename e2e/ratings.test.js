import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { HOUR } from '#rules/time.js';
import { startJourney } from './support/journey.js';
import { control, see, tap } from './support/steps.js';

let app;
before(async () => (app = await startJourney()));
after(() => app.close());

test('a team rates its opponent once, and a leader with the sheet open is told', async () => {
  const tigers = await app.team({ name: 'Thamel Tigers', size: 2 });
  const rhinos = await app.team({ name: 'Patan Rhinos' });
  await app.setRole(tigers, tigers.people[1], 'vice_captain');
  const { id } = await app.match(tigers, rhinos, { inHours: 3 });
  app.clock.advance(4 * HOUR);
  await rhinos.captain.post(`/matches/${id}/result`, { homeScore: 2, awayScore: 5 });

  const [captain, vice] = await Promise.all(tigers.people.map((person) => app.open(person)));
  for (const page of [captain, vice]) {
    await see(page, 'Awaiting your rating');
    await tap(page, /Thamel Tigers vs Patan Rhinos/);
    await tap(page, 'Rate Patan Rhinos');
    await tap(page, 'Hard', 'radio');
  }
  await tap(captain, 'Save rating');
  await see(captain, 'Thamel Tigers rated Patan Rhinos: Hard');
  assert.equal(await control(captain, 'Rate Patan Rhinos').count(), 0);

  await see(vice, 'Your team has already rated this match');
  assert.equal((await rhinos.captain.get(`/teams/${rhinos.id}`)).ratingsCount, 1);
});
