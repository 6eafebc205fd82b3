import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { SECOND, msBetween } from '#rules/time.js';
import { Notifier } from '../src/services/notifier';
import { openApp, settled } from './support/app';
import { advanceClock, now, world } from './support/server';
import { sockets } from './support/sockets';
import { tray } from './support/tray';

afterEach(() => focusManager.setFocused(undefined));

const card = (name) => screen.findByRole('button', { name });

async function openLive(as, at) {
  await openApp({ as, at });
  await waitFor(() => expect(sockets.at(-1)?.connected).toBe(true));
  await settled();
}

test('the open inbox follows an answer given elsewhere', async () => {
  const team = await world.team({ size: 2 });
  const asha = team.people[1];
  await asha.post('/notifications/read');
  const match = await world.match(team, await world.team());
  await openLive(asha, 'notifications');
  await card(/^New: Can you play/);
  await world.answer(match, [asha], 'yes');
  await card(/^Can you play/);
  await waitFor(() => expect(screen.queryByRole('button', { name: /^Mark all/ })).toBeNull());
});

test('a challenge stops being new as its time passes, of which no event tells', async () => {
  const team = await world.team();
  const { proposedAt } = await world.challenge(await world.team(), team);
  await advanceClock(msBetween(now(), proposedAt) - 60 * SECOND);
  // Not a spy, which the testing library would take for fake timers.
  const { setTimeout } = global;
  let timer;
  global.setTimeout = (run, delay, ...rest) => {
    if (run.name === 'refreshUnread') timer = { run, delay };
    return setTimeout(run, delay, ...rest);
  };
  await openLive(team.captain, 'notifications');
  await card(/^New: .* challenged/);
  global.setTimeout = setTimeout;
  await advanceClock(timer.delay + SECOND);
  act(timer.run);
  await card(/^Team \d+ challenged/);
});

test('a notice that someone else dealt with leaves the tray, and the others stay', async () => {
  const [team, asha] = [await world.team(), await world.user()];
  await Notifier.register();
  await openLive(team.captain);
  act(() => focusManager.setFocused(false));
  await asha.post('/teams/join', { username: team.username });
  await world.challenge(await world.team(), team);
  await waitFor(() => expect(tray.shown()).toHaveLength(2));
  await asha.delete(`/me/requests/${team.id}`);
  await waitFor(() => expect(tray.shown()).toHaveLength(1));
  expect(tray.shown()[0].body).toContain('challenged');
});
