import { screen, waitFor } from '@testing-library/react-native';
import { HOUR, plus } from '#rules/time.js';
import { openApp, quiet, see, tap } from './support/app';
import { breakRoute, sent } from './support/network';
import { world } from './support/server';

/** Four members and Gita, who stands in to make up the five, marked ready. */
async function madeUp() {
  const team = await world.team({ name: 'Kings', size: 4 });
  const match = await world.ownMatch(team, { locationText: 'The school yard', fee: '2000' });
  const at = `matches/${match.id}`;
  await world.answer(match, team.people, 'yes');
  const guest = await world.standIn(match, team, await world.user({ displayName: 'Gita' }));
  await team.captain.post(`/${at}/ready`);
  return { team, captain: team.captain, match, at, guest };
}

test('a stand-in has the match on Home, where No asks first and can be thought better of', async () => {
  const { guest } = await madeUp();
  await openApp({ as: guest });
  await see('Standing in');
  await see('The school yard');
  await tap('No', 'radio');
  await see(/Kings will lose its ready, with 4 of 5/);
  await tap('Stay in');
  await quiet();
  expect(sent.filter(({ route }) => !route.startsWith('GET'))).toEqual([]);
});

test('dropping out says so if it failed, and then leads Home', async () => {
  const { captain, guest, at } = await madeUp();
  await openApp({ as: guest, at });
  await see('You are standing in for Kings, in this match only.');
  const mend = breakRoute(`DELETE /${at}/stand-ins/${guest.id}`);
  await tap('Drop out');
  await see('Drop out of this match?');
  await tap('Drop out');
  await screen.findByRole('button', { name: 'Retry' });
  mend();
  await tap('Retry');
  await see('Next matches');
  await waitFor(() => expect(screen.queryByText('Standing in')).toBeNull());
  expect(await captain.get(`/${at}`)).toMatchObject({ homeReady: false, homeYesCount: 4 });
});

test('after a new time, a stand-in’s No still asks first', async () => {
  const { captain, guest, match, at } = await madeUp();
  await captain.post(`/${at}/move`, { startAt: plus(match.startAt, HOUR) });
  await openApp({ as: guest, at });
  await tap('No', 'radio');
  await see(/^The leaders will be told/);
});

test('a leader’s No for a stand-in asks, and lets them go', async () => {
  const { captain, guest, at } = await madeUp();
  await openApp({ as: captain, at });
  await see(/^Stand-in · /);
  await tap('No for Gita', 'radio');
  await tap('Let them go');
  await waitFor(() => expect(screen.queryAllByText('Gita')).toHaveLength(0));
  expect(await world.notices(guest, 'stand_in_released')).toHaveLength(1);
});
