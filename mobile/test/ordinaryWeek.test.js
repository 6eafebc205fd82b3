import { screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { HOUR, msBetween } from '#rules/time.js';
import { openApp, see, settled, tap } from './support/app';
import { advanceClock, now, world } from './support/server';

const playOut = async ({ startAt }) => advanceClock(msBetween(await now(), startAt) + 3 * HOUR);

test('web addresses in the place and the message open, and nothing else does', async () => {
  const team = await world.team();
  const { id } = await world.ownMatch(team, {
    locationText: 'Office roof (https://maps.example.com/x?q=27.7,85.3).',
    message: 'Pay at https://pay.example.com/me, not javascript:pay() or tel:123',
  });
  Linking.openURL.mockResolvedValue();
  await openApp({ as: team.captain, at: `matches/${id}` });
  for (const address of ['https://maps.example.com/x?q=27.7,85.3', 'https://pay.example.com/me']) {
    await tap(address, 'link');
    expect(Linking.openURL).toHaveBeenLastCalledWith(address);
  }
  expect(screen.getAllByRole('link')).toHaveLength(2);
});

test('someone who follows the group chat’s link before joining is shown the way in', async () => {
  const { id } = await world.ownMatch(await world.team());
  await openApp({ as: await world.user(), at: `matches/${id}` });
  await see(/only for its squad/);
  await tap('Join a team');
  await see('Join by username');
});

test('after the match the shared text has the final share and the message, and asks for no answer', async () => {
  const team = await world.team({ size: 3 });
  const match = await world.ownMatch(team, { fee: '1500', message: 'Pay by eSewa' });
  const [captain, player] = team.people;
  await world.answer(match, [captain, player], 'yes');
  await playOut(match);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openApp({ as: captain, at: `matches/${match.id}` });
  await tap('Share');
  await tap('Share…');
  expect(share.mock.lastCall[0].message.split('\n').slice(2)).toEqual([
    'NPR 750 each',
    'Pay by eSewa',
    '',
    'In (2):',
    `1. ${captain.displayName}`,
    `2. ${player.displayName}`,
  ]);
});

test('a finished week leads to the next, and Play again does not offer a cancelled one', async () => {
  const team = await world.team();
  const first = await world.ownMatch(team, { repeat: 'weekly' });
  const [, holiday, third] = (await team.captain.get(`/teams/${team.id}/upcoming`)).items;
  await team.captain.post(`/matches/${holiday.id}/cancel`, { reason: 'Dashain' });
  await team.captain.patch(`/matches/${third.id}/squad`, { message: 'Back after Dashain' });
  await playOut(first);
  await openApp({ as: team.captain, at: `matches/${first.id}` });
  await tap('Play again');
  await see('Who are you playing?');
  await settled();
  expect(screen.queryByText('The same weekday and hour as your last match')).toBeNull();
  await tap('Back');
  await tap(/^Next match/);
  await see('Back after Dashain');
});

test('a note for a match among ourselves speaks of no other team', async () => {
  const team = await world.team();
  const match = await world.ownMatch(team);
  await world.answer(match, team.people, 'yes');
  await openApp({ as: team.captain, at: `matches/${match.id}` });
  await tap('Add a note');
  await see('Only your squad sees it.');
  expect(screen.queryByText(/other team|opponent/i)).toBeNull();
});

test('the first yes is not shown as owing the whole fee for good', async () => {
  const team = await world.team();
  const match = await world.ownMatch(team, { fee: '2000', maxPlayers: 10 });
  await world.answer(match, team.people, 'yes');
  await openApp({ as: team.captain, at: `matches/${match.id}` });
  await see('Your share is NPR 2,000 so far');
  await tap('Share');
  await see(/NPR 2,000 each so far \(NPR 200 each with 10 players\)/);
  await tap('Close');
  await tap('Back');
  await see('Your share: NPR 2,000 so far');
});
