import { HOUR, minus, msBetween } from '#rules/time.js';
import { request } from '../src/api/client';
import { serverNow, syncClock } from '../src/utils/clock';
import { openApp, see, settled } from './support/app';
import { advanceClock, now, world } from './support/server';

const hoursOut = () => Math.round(Math.abs(msBetween(serverNow(), now())) / HOUR);

test('an open app follows the server’s clock, by a reply or a refusal', async () => {
  await openApp({ as: await world.user() });
  await see('Next matches');
  await settled();
  await advanceClock(3 * HOUR);
  await request({ url: '/me' });
  expect(hoursOut()).toBe(0);

  await advanceClock(-3 * HOUR);
  await expect(request({ url: '/nowhere' })).rejects.toMatchObject({ status: 404 });
  expect(hoursOut()).toBe(0);
});

test('a reply that was hours on its way, or has no time, leaves the clock alone', () => {
  syncClock(now(), Date.now());
  syncClock(minus(now(), 2 * HOUR), Date.now() - 3 * HOUR);
  syncClock(undefined, Date.now());
  expect(hoursOut()).toBe(0);
});
