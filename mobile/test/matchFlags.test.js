import { DAY } from '#rules/time.js';
import { openApp, see, tap } from './support/app';
import { advanceClock, world } from './support/server';

test('Home flags a lost booking until the ground is booked again', async () => {
  const [team, ground] = [await world.team(), await world.ground()];
  const { startAt } = await world.ownMatch(team, { groundId: ground.id });
  const book = () => world.book(team.captain, ground, startAt, { teamId: team.id });
  await ground.owner.post(`/bookings/${(await book()).id}/cancel`, { reason: 'Flooded' });
  await openApp({ as: team.captain });
  await see('Booking cancelled');
  await book();
  expect((await team.captain.get('/home')).matches[0].bookingLost).toBe(false);
});

test('a cancelled week stays on the team’s page', async () => {
  const team = await world.team();
  const { id } = await world.ownMatch(team, { repeat: 'weekly' });
  await team.captain.post(`/matches/${id}/cancel`, { reason: 'Dashain' });
  await openApp({ as: team.captain, at: `teams/${team.id}` });
  await tap(/^Matches/, 'tab');
  await see(/^Cancelled/);
});

test('New match tells someone with no team to start with one', async () => {
  await openApp({ as: await world.user(), at: 'matches/new' });
  await see(/^A match belongs to a team/);
});

test('Home’s last match shows my unpaid share', async () => {
  const team = await world.team({ size: 2 });
  await world.answer(await world.ownMatch(team, { fee: '1000' }), team.people, 'yes');
  await advanceClock(3 * DAY);
  await openApp({ as: team.people[1] });
  await see(/500, not marked paid$/);
});
