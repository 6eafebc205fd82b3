import { screen, waitFor } from '@testing-library/react-native';
import { DAY, plus } from '#rules/time.js';
import { formatWhen } from '../src/utils/time';
import { fill, openApp, see, tap, topLayer } from './support/app';
import { loseReply } from './support/network';
import { fixture, readyFixture } from './support/scenes';
import { now } from './support/server';
import { cutSocket } from './support/sockets';
import { tray } from './support/tray';

const closed = () => waitFor(() => expect(Boolean(topLayer())).toBe(false));

test('a leader finds a proposal on Home and accepts it, and the reminder says moved', async () => {
  const { home, away, match, at } = await readyFixture();
  const startAt = plus(match.startAt, DAY);
  await away.captain.post(`/${at}/move`, { startAt });
  await openApp({ as: home.captain });
  await tap(/asks to move a match/);
  await tap('Accept');
  await see(/^Ready is cleared, and both squads/);
  await tap('Move match');
  await see(/accepted the move$/);
  expect(await home.captain.get(`/${at}`)).toMatchObject({ startAt, homeReady: false });
  await waitFor(() =>
    expect(tray.scheduled()[0].notification.body).toMatch(/^This match moved to/),
  );
});

test('an accepted challenge follows its match to a new time and place', async () => {
  const { home, away, match, at } = await fixture();
  const [{ id }] = (await home.captain.get('/challenges')).items;
  await openApp({ as: home.captain, at: `challenges/${id}` });
  await see(match.locationText);
  expect(screen.queryByText(/^Moved from/)).toBeNull();
  const startAt = plus(match.startAt, DAY);
  await away.captain.post(`/${at}/move`, { startAt, locationText: 'Court 2' });
  await home.captain.post(`/${at}/move/accept`, { version: 1 });
  await see(/^Moved from/);
  await see(formatWhen(startAt, now()));
  await see('Court 2');
});

test('a proposal whose reply was lost is made once, and can be withdrawn', async () => {
  const { home, match, at } = await fixture();
  await openApp({ as: home.captain, at });
  await tap(/^Move match/);
  await fill('Location', 'Court 2');
  loseReply(`POST /${at}/move`);
  await tap('Propose move');
  await see(/^Could not reach the server/);
  await tap('Retry');
  await closed();
  await tap('Withdraw proposal');
  await see(/withdrew the move$/);
  const { locationText } = match;
  expect(await home.captain.get(`/${at}`)).toMatchObject({
    locationText,
    move: null,
    moveVersion: 2,
  });
});

test('a crossing proposal is shown before mine replaces it, and my text stays', async () => {
  const { home, away, at } = await fixture();
  const proposed = async () => (await home.captain.get(`/${at}`)).move.locationText;
  await openApp({ as: home.captain, at });
  await tap(/^Move match/);
  await fill('Location', 'Our court');
  cutSocket();
  await away.captain.post(`/${at}/move`, { locationText: 'Their court' });
  await tap('Propose move');
  await see(/Their court\. What you send replaces that/);
  expect(await proposed()).toBe('Their court');
  await tap('Carry on with mine');
  expect(screen.queryByText(/^Nothing was done/)).toBeNull();
  await tap('Propose move');
  await closed();
  expect(await proposed()).toBe('Our court');
});

test('Accept never agrees to terms that were not on screen', async () => {
  const { home, away, match, at } = await fixture();
  await away.captain.post(`/${at}/move`, { locationText: 'Near' });
  await openApp({ as: home.captain, at });
  await see('Near');
  cutSocket();
  await away.captain.post(`/${at}/move`, { locationText: 'Far' });
  await tap('Accept');
  await see(/^Nothing was done/);
  await see('Far');
  expect((await home.captain.get(`/${at}`)).locationText).toBe(match.locationText);
});

test('an open sheet keeps its text when another leader cancels the match', async () => {
  const { home, away, at } = await fixture();
  await openApp({ as: home.captain, at });
  await tap(/^Message/);
  await fill('Message to the squad', 'Bring bibs');
  await away.captain.post(`/${at}/cancel`, { reason: 'Rain' });
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled());
  expect(screen.getByDisplayValue('Bring bibs')).toBeTruthy();
});
