import { AlarmType } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { HOUR, MINUTE } from '#rules/time.js';
import { openApp, see, tap } from './support/app';
import { fixture } from './support/scenes';
import { world } from './support/server';
import { signOut } from './support/steps';
import { tray } from './support/tray';

const scheduled = (count) => waitFor(() => expect(tray.scheduled()).toHaveLength(count));

test('each match gets one inexact reminder, which opens it and goes with it', async () => {
  const { home, match, at } = await fixture();
  await world.match(home, await world.team(), { inHours: 2.5 });
  await openApp({ as: home.captain });
  await scheduled(1);
  const [{ notification, trigger }] = tray.scheduled();
  expect(Math.abs(Date.parse(match.startAt) - 3 * HOUR - trigger.timestamp)).toBeLessThan(MINUTE);
  expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  expect(notification.body).toMatch(/^This match was set for .*Open the app for the latest/);

  tray.press(notification, 'background');
  await see('Can you play?');
  await home.captain.post(`/${at}/cancel`, { reason: 'Rain' });
  await scheduled(0);
});

test('only the nearest fifty are kept', async () => {
  const home = await world.team();
  let last;
  for (let days = 1; days <= 51; days++)
    last = await world.match(home, await world.team(), { inHours: days * 24 });
  await openApp({ as: home.captain, at: 'settings' });
  await scheduled(50);
  expect(tray.scheduled().map(({ notification }) => notification.id)).not.toContain(
    `upcoming ${last.id}`,
  );
});

test('reading the inbox keeps them, and muting matches or signing out clears them', async () => {
  const { home } = await fixture();
  await openApp({ as: home.captain, at: 'notifications' });
  await scheduled(1);
  await tap('Mark all as read');
  await tap('Back');
  await see('Answer needed');
  expect(tray.scheduled()).toHaveLength(1);

  await home.captain.patch('/me/notifications', { matches: false });
  await scheduled(0);
  await home.captain.patch('/me/notifications', { matches: true });
  await scheduled(1);
  await tap('Settings');
  await signOut();
  await scheduled(0);
});
