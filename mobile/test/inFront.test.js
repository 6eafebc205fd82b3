import { screen, waitFor } from '@testing-library/react-native';
import { keys } from '../src/api/keys';
import { currentAccount } from '../src/api/session';
import { Page } from '../src/components/Page';
import { Home } from '../src/features/home/screens/Home';
import { Teams } from '../src/features/team-pages/screens/Teams';
import { openApp, quiet, see, settled, tap } from './support/app';
import { holdReply, sent } from './support/network';
import { world } from './support/server';
import { sockets } from './support/sockets';

const LIST = 'GET /teams';

const client = () => currentAccount().queryClient;
const timesSent = (route) => sent.filter((request) => request.route === route).length;
const rename = (team, name) => team.captain.patch(`/teams/${team.id}`, { name });
// A screen that is drawn again gives its page new props.
const drawingOf = (Screen) => screen.UNSAFE_getByType(Screen).findByType(Page).props;

async function openTeams() {
  const team = await world.team();
  await openApp({ as: team.captain });
  await see('Next matches');
  await waitFor(() => expect(sockets.at(-1).connected).toBe(true));
  await tap(/^Teams/, 'tab');
  await see(team.name);
  await settled();
  sent.length = 0;
  return team;
}

test('moving between tabs refetches each, and draws neither again', async () => {
  await openTeams();
  const before = [Home, Teams].map(drawingOf);
  await tap('Home', 'tab');
  await waitFor(() => expect(timesSent('GET /home')).toBe(1));
  await tap(/^Teams/, 'tab');
  await waitFor(() => expect(timesSent(LIST)).toBe(1));
  await settled();
  expect([Home, Teams].map((each, index) => drawingOf(each) === before[index])).toEqual([
    true,
    true,
  ]);
});

test('a screen out of sight asks for nothing, and catches up on return', async () => {
  const team = await openTeams();
  await tap('Home', 'tab');
  await rename(team, 'Renamed Rovers');
  await client().invalidateQueries({ queryKey: keys.teams });
  await quiet();
  expect(timesSent(LIST)).toBe(0);
  await tap(/^Teams/, 'tab');
  await see('Renamed Rovers');
});

test('a slow reply from before leaving does not stand in for the refetch on return', async () => {
  await openTeams();
  await tap('Home', 'tab');
  const held = holdReply(LIST);
  await tap(/^Teams/, 'tab');
  const release = await held;
  await tap('Home', 'tab');
  await tap(/^Teams/, 'tab');
  await waitFor(() => expect(timesSent(LIST)).toBe(2));
  release();
});
