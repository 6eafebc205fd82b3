import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { fill, openApp, quiet, see, tap } from './support/app';
import { holdReply, sent } from './support/network';
import { fixture, readyFixture } from './support/scenes';
import { world } from './support/server';
import { cutSocket } from './support/sockets';

test('Ready shows at once, and waits behind the yes that it needs', async () => {
  const { home, at } = await fixture({ sport: 'badminton' });
  await openApp({ as: home.captain, at });
  const held = holdReply(`PUT /${at}/availability`);
  await tap('Yes', 'radio');
  await tap('Ready');
  expect(screen.getByText('Marked ready')).toBeOnTheScreen();
  await quiet();
  expect(sent.filter(({ route }) => route.endsWith('/ready'))).toHaveLength(0);
  (await held)();
  await see(`${home.captain.displayName} marked ready`);
});

test('a Ready that the server refuses is taken off the screen, with the reason', async () => {
  const { home, match, at } = await fixture({ size: 5 });
  await world.answer(match, home.people, 'yes');
  cutSocket();
  await openApp({ as: home.captain, at });
  await see('Enough to play');
  await world.answer(match, [home.people[4]], 'no');
  await tap('Ready');
  await screen.findByRole('heading', { name: 'Need 5 available' });
  await tap('Close');
  await see('Can’t play yet');
});

test('a roster that is too small leads from Ready to the invitation', async () => {
  const { home, at } = await fixture();
  await openApp({ as: home.captain, at });
  await tap('Ready');
  await see('Need 5 available');
  await tap('Invite players');
  await see(new RegExp(`/t/${home.username}$`));
});

test('Remind counts the undecided, then says when it is next allowed', async () => {
  const { home, match, at } = await fixture({ size: 6 });
  await world.answer(match, [home.people[1]], 'yes');
  await world.answer(match, [home.people[2]], 'no');
  await world.answer(match, [home.people[3]], 'maybe');
  await openApp({ as: home.captain, at });
  await tap('Remind 3 undecided');
  await see(/You can remind again at \d\d:\d\d/);
  expect(screen.getByRole('button', { name: 'Reminded' })).toBeDisabled();
  expect(screen.queryByText('Invite players')).toBeNull();
  expect(await world.notices(home.people[3], 'reminder')).toHaveLength(1);
});

test('a cleared ready stays, with its cause, until a leader marks it again', async () => {
  const { home, match, at } = await readyFixture();
  const fifth = home.people[4];
  const cause = new RegExp(`^${fifth.displayName} changed to maybe`);
  await openApp({ as: home.captain, at });
  await see('Marked ready');
  await world.answer(match, [fifth], 'maybe');
  await see(cause);
  await world.answer(match, [fifth], 'yes');
  await see('The team can play');
  expect(screen.getByText('Ready was cleared')).toBeOnTheScreen();
  await tap('Ready');
  expect(screen.queryByText('Ready was cleared')).toBeNull();
  await see(`Ready cleared: ${fifth.displayName} changed to maybe`);
});

test('Share gives the count, the names and a link, and no notes', async () => {
  const { home, match, at } = await fixture({ size: 2 });
  await world.answer(match, [home.people[1]], 'yes', { note: 'Sore knee' });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openApp({ as: home.captain, at });
  await tap('Share');
  await tap('Share…');
  const [{ message }] = share.mock.lastCall;
  expect(message).toContain('1 of 5 available');
  expect(message).toContain(`In (1):\n1. ${home.people[1].displayName}`);
  expect(message).toMatch(/Answer here: http.*\/m\/\w{16}$/);
  expect(message).not.toContain('Sore knee');
});

test('cancelling needs a reason, which the match then shows', async () => {
  const { home, at } = await fixture();
  await openApp({ as: home.captain, at });
  await tap(/^Cancel match/);
  await tap('Cancel match');
  await quiet();
  expect(sent.filter(({ route }) => route.endsWith('/cancel'))).toHaveLength(0);
  await fill('Reason', 'The pitch is flooded');
  await tap('Cancel match');
  await see('This match has been cancelled');
  await see('The pitch is flooded');
  expect(screen.queryByText(/Can you play|Move match/)).toBeNull();
});
