import notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import released from './releases/0.1.0.json';
import { fill, openApp, quiet, see, tap } from './support/app';
import { rivals } from './support/chat';
import { everythingStored } from './support/device';
import { goOffline, goOnline, sent } from './support/network';
import { keep } from './support/photos';
import { world } from './support/server';
import { signOut } from './support/steps';
import { tray } from './support/tray';

// The file is what that release's app stored for a captain, with its list of places cut short: both
// caches, a failed upload, a chat draft and an unsent message, a reminder, and a team draft whose
// request had no reply.

/** Sets the same scene on today's server, and gives the phone what it held, under that scene's ids. */
async function upgradedPhone(profile) {
  const scene = await rivals({ captain: await world.user(profile) });
  const { kings, bulls, challenge } = scene;
  const { matchId } = await bulls.captain.post(`/challenges/${challenge.id}/accept`, {
    version: 1,
  });
  const ids = {
    user: kings.captain.id,
    team: kings.id,
    opponent: bulls.id,
    match: matchId,
    conversation: scene.id,
  };
  let text = JSON.stringify(released).replace(/"cityId":\d+/g, `"cityId":${kings.cityId}`);
  for (const [name, id] of Object.entries(ids)) text = text.replaceAll(released.ids[name], id);

  const { storage, scheduled } = JSON.parse(text);
  for (const [key, value] of Object.entries(storage)) {
    // Or a cache would be dropped for its age, whatever its version.
    if (value.timestamp) value.timestamp = Date.now();
    await AsyncStorage.setItem(key, JSON.stringify(value));
  }
  const [{ notification, trigger }] = scheduled;
  await notifee.createTriggerNotification(notification, trigger);
  const create = { width: 1500, height: 600, channels: 3, background: 'white' };
  const photo = await sharp({ create }).jpeg().toBuffer();
  for (const [, name] of text.matchAll(/file:\/\/\/cache\/([\w-]+)/g)) keep(photo, name);
  return { ...scene, captain: kings.captain, matchId, reminder: notification };
}

const writes = () => sent.map(({ route }) => route).filter((route) => !route.startsWith('GET'));

test('a first start offline draws none of the old cache, and then asks only about the terms', async () => {
  const { captain, matchId } = await upgradedPhone({ agreesToTerms: false });
  goOffline();
  await openApp({ as: captain, at: `matches/${matchId}` });
  await screen.findAllByText(/offline/i);
  expect(await everythingStored()).not.toContain('Dhuku Futsal');
  goOnline();
  await tap('Agree and continue');
  await see('Can you play?');
  await quiet();
  expect(writes()).toEqual(['POST /me/agreement']);
  for (const typed of ['Saturdays by the lake', 'bring the bibs', 'And can we start at', '/banner'])
    expect(await everythingStored()).toContain(typed);
});

test('a chat keeps its draft, and its unsent message goes once, when asked', async () => {
  const { captain, at, stored } = await upgradedPhone();
  await openApp({ as: captain, at });
  await see('Not sent');
  expect(await stored()).toEqual([]);
  await tap(/^Retry/);
  await see(/Sent$/);
  expect(await stored()).toEqual(['We will bring the bibs']);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('And can we start at');
});

test('an unfinished upload can be retried', async () => {
  const { captain, kings } = await upgradedPhone();
  await openApp({ as: captain, at: `teams/${kings.id}` });
  await see('Banner not uploaded');
  await tap('Retry');
  await waitFor(async () =>
    expect((await captain.get(`/teams/${kings.id}`)).bannerUrl).toBeTruthy(),
  );
});

test('a team draft is whole, and neither edits nor claims the team that its lost request made', async () => {
  const { captain } = await upgradedPhone();
  const attempt = await AsyncStorage.getItem(`account:${captain.id}:team-draft:attempt`);
  const { key, tries } = JSON.parse(attempt);
  const { id } = await captain.post('/teams', tries[0], { 'idempotency-key': key });
  const made = await captain.get(`/teams/${id}`);

  await openApp({ as: captain, at: 'teams/form' });
  await screen.findByDisplayValue('Lakeside Lions');
  await fill('Team name', 'Hilltop Hawks');
  await tap('Create team');
  await see('Now bring in your players');
  await waitFor(async () => {
    const { items } = await captain.get('/teams?mine=true');
    expect(items.find(({ name }) => name === 'Hilltop Hawks').logoUrl).toBeTruthy();
  });
  await screen.findAllByText('Saturdays by the lake');
  expect(await captain.get(`/teams/${id}`)).toEqual(made);
  expect(await everythingStored()).not.toContain('team-draft');
  // The old release had asked already.
  expect(tray.prompts).toBe(0);
});

test('an old reminder opens its match, is replaced and not doubled, and goes with the match', async () => {
  const { captain, matchId, reminder } = await upgradedPhone();
  tray.press(reminder, 'background');
  await openApp({ as: captain });
  await see('Can you play?');
  await waitFor(() => expect(tray.scheduled()[0].notification).not.toBe(reminder));
  expect(tray.scheduled()).toHaveLength(1);
  await captain.post(`/matches/${matchId}/cancel`, { reason: 'Rain' });
  await waitFor(() => expect(tray.scheduled()).toEqual([]));
});

test('signing out wipes all that the old release kept for the account', async () => {
  const { captain } = await upgradedPhone();
  await openApp({ as: captain, at: 'settings' });
  await signOut();
  await waitFor(async () => expect(await everythingStored()).not.toContain(captain.id));
  await waitFor(() => expect(tray.scheduled()).toEqual([]));
});
