import { screen } from '@testing-library/react-native';
import { HOUR } from '#rules/time.js';
import { fill, openApp, quiet, see, tap } from './support/app';
import { breakRoute, sent } from './support/network';
import { fixture } from './support/scenes';
import { advanceClock, world } from './support/server';

test('Home tells someone with no team where to start', async () => {
  await openApp({ as: await world.user() });
  await see('No pending challenges');
  await tap('Create or join a team');
  expect(await screen.findByRole('tab', { name: 'Teams', selected: true })).toBeOnTheScreen();
});

test('Home loads in one request, and shows an answer on the way back from the match', async () => {
  const { home } = await fixture();
  await openApp({ as: home.captain });
  await see('0 of 5 available');
  await quiet();
  expect(sent.filter(({ route }) => /home|matches|challenges/.test(route))).toHaveLength(1);
  await tap(/0 of 5 available/);
  await tap('Yes', 'radio');
  await see('4 more needed');
  await tap('Back');
  expect(await screen.findByRole('radio', { name: 'Yes' })).toBeChecked();
});

test('Ready names the minimum when short, then works, and can be taken back', async () => {
  const { home, match, at } = await fixture({ sport: 'badminton' });
  await openApp({ as: home.captain, at });
  await tap('Ready');
  await see('Need 1 available');
  await world.answer(match, [home.captain], 'yes');
  await see('Enough to play');
  expect(screen.queryByText('Need 1 available')).toBeNull();
  await tap('Ready');
  await tap('Take back ready');
  await screen.findByRole('button', { name: 'Ready' });
  await see(`${home.captain.displayName} took ready back`);
  expect((await home.captain.get(`/${at}`)).homeReady).toBe(false);
});

test('an answer that was not saved is not shown as given, and Retry sends it', async () => {
  const { home, at } = await fixture();
  await openApp({ as: home.captain, at });
  const mend = breakRoute(`PUT /${at}/availability`);
  await tap('Yes', 'radio');
  await see('Not sent: Yes');
  expect(screen.getByRole('radio', { name: 'Yes' })).not.toBeChecked();
  mend();
  await tap('Retry');
  await see('Saved');
  await see('4 more needed');
});

test('a member of both teams picks a side, and counts for that one alone', async () => {
  const { home, away, at } = await fixture();
  const player = await world.join(away, await world.join(home, await world.user()));
  const answers = async () => (await player.get(`/${at}`)).availability.filter((row) => row.state);
  await openApp({ as: player, at });
  await tap('Yes', 'radio');
  await see('You are in both teams. Choose the one that you mean.');

  await tap(away.name, 'radio');
  await tap('Yes', 'radio');
  await see('Saved');
  expect(await answers()).toMatchObject([{ teamId: away.id, state: 'yes' }]);

  await tap(home.name, 'radio');
  await see(/\(you\)$/);
  await see('Saved');
  expect(await answers()).toMatchObject([{ teamId: home.id, state: 'yes' }]);
});

test('an outsider sees the fixture and nothing of the squads', async () => {
  const { home, at } = await fixture();
  await openApp({ as: await world.user(), at });
  await see('Only members of the two teams see who is playing.');
  expect(screen.getByText(home.name)).toBeOnTheScreen();
  expect(screen.queryByText(/Not ready|Can you play|No reply/)).toBeNull();
});

test('after kick-off answers close, and a leader enters and corrects the score', async () => {
  const { home, away, at } = await fixture({ inHours: 3 });
  await advanceClock(6 * HOUR);
  await openApp({ as: home.captain, at });
  await see('Awaiting score');
  expect(screen.queryByText('Can you play?')).toBeNull();

  await tap('Enter score');
  await fill(home.name, '2');
  await fill(away.name, '-1');
  await tap('Save score');
  await see('Enter a whole number from 0 to 999');
  await fill(away.name, '0');
  await tap('Save score');
  await screen.findAllByText('2–0');

  await tap('Change our report');
  await fill(away.name, '2');
  await tap('Save score');
  await screen.findAllByText('2–2');
  await see(`Report of ${home.name}`);
});
