import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { DAY, HOUR, msBetween, plus } from '#rules/time.js';
import { openApp, quiet, restartApp, see, settled, tap } from './support/app';
import { breakRoute, goOffline, holdReply, sent } from './support/network';
import { advanceClock, now, world } from './support/server';
import { cutSocket } from './support/sockets';
import { tray } from './support/tray';

const yeses = () => screen.getAllByRole('radio', { name: 'Yes' });
const yesOf = (index) =>
  within(screen.getAllByLabelText(/^Can you play/)[index]).getByRole('radio', { name: 'Yes' });
const seeNo = (text) => expect(screen.queryByText(text)).toBeNull();

async function weekly(fields, size = 2) {
  const team = await world.team({ size });
  await world.ownMatch(team, { repeat: 'weekly', ...fields });
  const { items: weeks } = await team.captain.get(`/teams/${team.id}/upcoming`);
  return { team, weeks, player: team.people.at(-1), page: `teams/${team.id}?tab=matches` };
}

test('Home shows a series’ next week, and the phone is set to remind of all four', async () => {
  const { player } = await weekly({ message: 'Bring bibs' });
  await openApp({ as: player });
  await see('Every week');
  await see('Bring bibs');
  expect(yeses()).toHaveLength(1);
  seeNo(/opponent|vs /i);
  await waitFor(() => expect(tray.scheduled()).toHaveLength(4));
});

test('only a leader is offered New match, on Home and on the team’s page', async () => {
  const { team, player, page } = await weekly();
  for (const [as, offers] of [
    [team.captain, 1],
    [player, 0],
  ]) {
    for (const at of ['', page]) {
      await openApp({ as, at });
      await see('Answer needed');
      expect(screen.queryAllByRole('button', { name: 'New match' })).toHaveLength(offers);
      screen.unmount();
    }
  }
});

test('only a brand-new user gets the large empty state', async () => {
  await openApp({ as: await world.user() });
  await see('Start with a team');
  screen.unmount();
  await openApp({ as: await world.user({ role: 'owner' }) });
  await see('Create or join a team');
  seeNo('Start with a team');
  seeNo('Upcoming bookings');
  await see('No upcoming bookings');
});

test('the card follows a player from the waiting list to a place and a share', async () => {
  const { team, weeks, player } = await weekly({ maxPlayers: 5, fee: '1500' }, 6);
  await world.answer(weeks[0], team.people.slice(0, 5), 'yes');
  await openApp({ as: player });
  await see('5 of 5 places taken');
  const held = holdReply(`PUT /matches/${weeks[0].id}/availability`);
  await tap('Yes', 'radio');
  await see(/on the waiting list/);
  await see('All 5 places taken, 1 waiting');
  seeNo(/Your share/);
  (await held)();
  await see('Saved');

  await world.answer(weeks[0], [team.people[1]], 'no');
  await see('Your share: NPR 300');
  seeNo(/on the waiting list/);
});

test('the card says who answered for me, and what I had said before a move', async () => {
  const { team, weeks, player } = await weekly();
  const [{ id, startAt }] = weeks;
  await world.answer(weeks[0], [team.captain], 'yes', { userId: player.id });
  await openApp({ as: player });
  await see(new RegExp(`${team.captain.displayName} answered for you`));
  await team.captain.post(`/matches/${id}/move`, { startAt: plus(startAt, HOUR) });
  await see(/You had said Yes/);
  await tap('Yes', 'radio');
  seeNo(/You had said/);
  await see('Saved');
});

test('Home warns of a clash with a week that it does not show', async () => {
  const { team, weeks, player } = await weekly();
  const single = await world.ownMatch(team, { startAt: plus(weeks[2].startAt, -HOUR) });
  for (const match of [single, weeks[2]]) await world.answer(match, [player], 'yes');
  await openApp({ as: player });
  await see(/You also said yes/);
});

test('one button unfolds a long list of matches', async () => {
  const team = await world.team();
  for (let day = 1; day <= 24; day++) {
    const match = await world.ownMatch(team, { startAt: world.at(day, '07:00') });
    if (day === 5) await world.answer(match, [team.captain], 'no');
  }
  await openApp({ as: team.captain });
  await see('Show 3 later matches');
  seeNo(/^See all/);
  await tap('Show 3 later matches');
  expect(screen.getAllByText('Yes')).toHaveLength(24);
});

test('a week further ahead is answered on the team’s page, and its reply alone updates it', async () => {
  cutSocket();
  const { team, weeks, player, page } = await weekly();
  await openApp({ as: player, at: page });
  await see('Answer needed');
  expect(yeses()).toHaveLength(4);
  await settled();

  const held = holdReply(`PUT /matches/${weeks[3].id}/availability`);
  breakRoute(`GET /teams/${team.id}/upcoming`);
  fireEvent.press(yesOf(3));
  await see('Sending…');
  expect(yesOf(3)).toBeChecked();
  await see('1 of 5 available');
  (await held)();
  await see('Saved');
  await quiet();
  expect(yesOf(3)).toBeChecked();
  expect(yesOf(0)).not.toBeChecked();
  expect((await player.get(`/matches/${weeks[3].id}`)).myAnswer.state).toBe('yes');
});

test('the team’s page asks only about weeks that the squad has been asked', async () => {
  const { team, weeks, player } = await weekly();
  await openApp({ as: player, at: `teams/${team.id}` });
  await see('A match needs your answer');
  await team.captain.post(`/matches/${weeks[0].id}/cancel`, { reason: 'Holiday' });
  await waitFor(() => seeNo(/needs? your answer/));

  // Its answers were never loaded, but its dates were.
  await settled();
  goOffline();
  await see('Offline');
  await tap('Matches', 'tab');
  await waitFor(() => expect(screen.getAllByText('Among ourselves')).toHaveLength(4));
  await see(/^Cancelled · /);
});

test('an outsider’s view of the matches asks for no answers', async () => {
  const { team, page } = await weekly();
  await world.match(team, await world.team({ name: 'Bulls' }));
  await openApp({ as: await world.user(), at: page });
  await see('vs Bulls');
  await quiet();
  expect(sent.filter(({ route }) => route.endsWith('/upcoming'))).toEqual([]);
  seeNo('Among ourselves');
});

test('a match in play keeps its address and freezes its answer, then is the last match', async () => {
  const ground = await world.ground();
  const { weeks, player, page } = await weekly({ groundId: ground.id });
  await world.answer(weeks[0], [player], 'yes');
  await advanceClock(msBetween(now(), weeks[0].startAt) + HOUR);
  await openApp({ as: player });
  await see('In play');
  await see(ground.address);
  await see('Your answer: Yes');
  // Only next week's can be answered.
  expect(yeses()).toHaveLength(1);
  expect(yeses()[0]).not.toBeChecked();
  await restartApp({ at: page });
  await see('Among ourselves');
  seeNo(/score/);

  await advanceClock(DAY);
  await restartApp({ at: '' });
  await see('Last match');
  await see(/^Full time/);
  seeNo('In play');
  seeNo(/score/);
});

test('a result against a typed name shows on Home and in the history', async () => {
  const team = await world.team();
  const { id, startAt } = await world.ownMatch(team, { opponentName: 'Bank XI' });
  await advanceClock(msBetween(now(), startAt) + HOUR);
  await team.captain.post(`/matches/${id}/result`, { homeScore: 4, awayScore: 2 });
  await openApp({ as: team.captain });
  await see('Last result');
  await see('4–2');
  await restartApp({ at: `teams/${team.id}/matches` });
  await see('vs Bank XI');
  await see(/^Won/);
});
