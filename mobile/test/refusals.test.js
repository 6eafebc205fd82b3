import { screen } from '@testing-library/react-native';
import { REJOIN_WAIT } from '#rules/limits.js';
import { openApp, see, tap } from './support/app';
import { advanceClock, world } from './support/server';

const joinButton = () => screen.queryByRole('button', { name: 'Join team' });

async function asking(team) {
  const person = await world.user();
  await person.post('/teams/join', { username: team.username });
  const decline = () => team.captain.post(`/teams/${team.id}/members/${person.id}/decline`);
  return { person, decline };
}

test('a declined player is told on the team’s page, and when they may ask again', async () => {
  const team = await world.team();
  const { person, decline } = await asking(team);
  await openApp({ as: person, at: `teams/${team.id}` });
  await see('Waiting for approval');
  await decline();
  await see('Your request was declined');
  await see(/^You can ask to join again after/);
  expect(joinButton()).toBeNull();
});

test('after the wait they can ask again, and the refusal goes', async () => {
  const team = await world.team();
  const { person, decline } = await asking(team);
  await decline();
  await advanceClock(REJOIN_WAIT);
  await openApp({ as: person, at: `teams/${team.id}` });
  await see('Your request was declined');
  await tap('Join team');
  await tap('Ask to join');
  await see('Request sent');
  expect((await person.get(`/teams/${team.id}`)).refusal).toBeNull();
});

test('a removal is told to that player alone, and leaving is no refusal', async () => {
  const team = await world.team({ size: 3 });
  const [captain, removed, leaver] = team.people;
  await captain.delete(`/teams/${team.id}/members/${removed.id}`);
  await leaver.delete(`/teams/${team.id}/members/${leaver.id}`);
  const pages = await Promise.all(team.people.map((each) => each.get(`/teams/${team.id}`)));
  expect(pages.map((page) => page.refusal?.reason)).toEqual([undefined, 'removed', undefined]);
  expect(pages.map((page) => page.members.length)).toEqual([1, 1, 1]);
});
