import { act, render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { appLink, matchPath, teamLink, webLink } from '#rules/links.js';
import App from '../src/App';
import { saveToken } from '../src/services/tokenStore';
import { openApp, see } from './support/app';
import { world } from './support/server';

const SERVER = 'https://teams.example';

async function startBy(link, user) {
  if (user) await saveToken(user.token);
  Linking.getInitialURL.mockResolvedValue(link);
  render(<App />);
}

test.each([
  [teamLink(SERVER, 'kings'), 'join/kings'],
  [`${SERVER}/t/Kings_FC/?fbclid=1`, 'join/kings_fc'],
  [`${SERVER}:8443/t/%40kings.`, 'join/kings'],
  [`${webLink(SERVER, matchPath('7'))}.`, 'matches/7'],
  [`${SERVER}/app/challenges/new?teamId=7`, 'challenges/new?teamId=7'],
  [`${SERVER}/app/`, ''],
  ['sportsteambooking://teams/7', 'teams/7'],
])('%s opens "%s"', (link, path) => {
  expect(appLink(link)).toBe(`sportsteambooking://${path}`);
});

test('a team’s shared link starts the app on that team', async () => {
  const team = await world.team({ name: 'Kirtipur Kings' });
  await startBy(teamLink(SERVER, team.username), await world.user());
  await see('Kirtipur Kings');
});

test('signed out, a team’s shared link waits as an invitation', async () => {
  await startBy(teamLink(SERVER, 'kings'));
  await see(/@kings/);
});

test('a mailed link reaches the running app', async () => {
  const team = await world.team({ name: 'Patan Pumas' });
  Linking.addEventListener.mockClear();
  await openApp({ as: await world.user(), at: 'settings/profile' });
  await see('Save profile');
  const url = webLink(SERVER, `teams/${team.id}`);
  act(() => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
  await see('Patan Pumas');
});
