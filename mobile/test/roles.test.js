import { screen, waitFor } from '@testing-library/react-native';
import { openApp, see, tap } from './support/app';
import { goOffline, loseReply } from './support/network';
import { world } from './support/server';
import { cutSocket } from './support/sockets';

const ACTIONS = [
  'Make vice-captain',
  'Make player',
  'Step down',
  'Make captain',
  'Remove from team',
];
const button = (name) => screen.queryByRole('button', { name });
const cardOf = (person) => `Manage ${person.displayName}`;
const open = (team, as) => openApp({ as, at: `teams/${team.id}` });
const sheetCloses = () => waitFor(() => expect(screen.queryByText('Team member')).toBeNull());

async function rolesIn(team) {
  const { members } = await team.captain.get(`/teams/${team.id}`);
  return team.people.map(({ id }) => members.find(({ userId }) => userId === id)?.role);
}

async function squad() {
  const team = await world.team({ size: 3 });
  const [captain, vice, player] = team.people;
  await world.setRole(team, vice, 'vice_captain');
  return { team, captain, vice, player };
}

test.each([
  ['captain', 'player', ['Make vice-captain', 'Make captain', 'Remove from team']],
  ['captain', 'vice', ['Make player', 'Make captain', 'Remove from team']],
  ['captain', 'captain', []],
  ['vice', 'player', ['Make vice-captain', 'Remove from team']],
  ['vice', 'vice', ['Step down']],
  ['vice', 'captain', []],
  ['player', 'vice', []],
  ['player', 'player', []],
])('what the %s may do to the %s', async (actor, target, offered) => {
  const scene = await squad();
  await open(scene.team, scene[actor]);
  await see('Leave team');
  expect(Boolean(button(cardOf(scene[target])))).toBe(offered.length > 0);
  if (offered.length > 0) await tap(cardOf(scene[target]));
  expect(ACTIONS.filter(button)).toEqual(offered);
});

test('a promotion is confirmed first, and a third vice-captain is explained away', async () => {
  const team = await world.team({ size: 4 });
  const [captain, first, second, third] = team.people;
  await world.setRole(team, first, 'vice_captain');
  await open(team, captain);
  await tap(cardOf(second));
  await tap('Make vice-captain');
  await tap('Cancel');
  expect((await rolesIn(team))[2]).toBe('player');
  await tap('Make vice-captain');
  await tap('Promote');
  await sheetCloses();
  expect((await rolesIn(team))[2]).toBe('vice_captain');

  await tap(cardOf(third));
  await see('A team has at most 2 vice-captains');
  expect(button('Make vice-captain')).toBeNull();
});

test('a removal says what it costs, and cannot be started offline', async () => {
  const { team, vice, player } = await squad();
  await open(team, vice);
  await tap(cardOf(player));
  await tap('Remove from team');
  await see(/Their yes stops counting for upcoming matches/);
  await tap('Remove');
  await sheetCloses();
  expect(button(cardOf(player))).toBeNull();
  expect(await rolesIn(team)).toEqual(['captain', 'vice_captain', undefined]);

  goOffline();
  await tap(cardOf(vice));
  expect(button('Step down')).toBeDisabled();
});

test('a leader who was demoted meanwhile is told why nothing changed', async () => {
  cutSocket();
  const { team, vice, player } = await squad();
  await open(team, vice);
  await tap(cardOf(player));
  await world.setRole(team, vice, 'player');
  await tap('Remove from team');
  await tap('Remove');
  await sheetCloses();
  await see('Only the captain and vice-captains can do that');
  expect(await rolesIn(team)).toEqual(['captain', 'player', 'player']);
});

test('a leaving captain hands over and goes, even if a reply is lost', async () => {
  const { team, captain, vice } = await squad();
  await open(team, captain);
  await tap('Leave team');
  await tap(`Make ${vice.displayName} captain`);
  await see(/you become a vice-captain/);
  loseReply(`PATCH /teams/${team.id}/members/${vice.id}`);
  await tap('Pass captaincy');
  await tap('Retry');
  await see(/Your yes stops counting for upcoming matches/);
  await tap('Leave');
  await see('No teams yet — create or join one');
  expect(await rolesIn(team)).toEqual([undefined, 'captain', 'player']);
});

test('the last to leave archives the team, whose page then offers nothing', async () => {
  const team = await world.team();
  await open(team, team.captain);
  await tap('Leave team');
  await tap('Archive team');
  await see('No teams yet — create or join one');
  screen.unmount();
  await open(team);
  await see(/This team has been archived/);
  expect(button(/Join|Invite|Challenge|Leave|Edit/)).toBeNull();
});

test('a visitor can only ask to join, and a requester only withdraw', async () => {
  const { team } = await squad();
  const visitor = await world.user();
  await open(team, visitor);
  await tap('Join team');
  await tap('Ask to join');
  await see('Request sent');
  await tap('Back');
  await see('Withdraw request');
  expect(button(/Manage|Invite|Leave|Edit|Join/)).toBeNull();
  await tap('Withdraw request');
  await see('Join team');
  expect((await visitor.get('/me/requests')).items).toEqual([]);
});
