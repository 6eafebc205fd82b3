import { screen, waitFor } from '@testing-library/react-native';
import { HOUR } from '#rules/time.js';
import { http } from '../src/api/client';
import { currentAccount } from '../src/api/session';
import { routes } from '../src/navigation/routes';
import { openApp, restartApp } from './support/app';
import { rivals } from './support/chat';
import { everythingStored } from './support/device';
import { goOffline } from './support/network';
import { pressEverything } from './support/pressEverything';
import { advanceClock, world } from './support/server';

// The app saves at most once a second, and each test here waits for up to three saves.
jest.mock('@tanstack/query-async-storage-persister', () => {
  const real = jest.requireActual('@tanstack/query-async-storage-persister');
  return {
    createAsyncStoragePersister: (options) =>
      real.createAsyncStoragePersister({ ...options, throttleTime: 50 }),
  };
});

const NEVER_SEEN = 'Not loaded yet';

/**
 * For each route: its link, a text that it `shows` once seen, and what it says if `unseen` when
 * that is not the usual sentence. `off` names a form's button, which no bare press would send.
 */
const SCREENS = {
  Home: { at: () => '', shows: /Bulls/ },
  Teams: { at: () => 'teams', shows: 'Kings' },
  Discover: { at: () => 'discover', shows: 'Bulls' },
  Grounds: { at: () => 'grounds', shows: 'Dhuku Arena' },
  Tournaments: { at: () => 'tournaments', shows: 'Valley Cup' },
  TeamForm: { at: (s) => `teams/form/${s.kings.id}`, shows: 'Kings', off: /^Save/ },
  JoinTeam: { at: (s) => `join/${s.wolves.username}`, shows: NEVER_SEEN },
  TeamDetail: { at: (s) => `teams/${s.kings.id}`, shows: 'Sita' },
  MatchHistory: { at: (s) => `teams/${s.kings.id}/matches`, shows: /Lions/ },
  Settings: { at: () => 'settings', shows: /^Player \d/, unseen: /^Player \d/ },
  Help: { at: () => 'settings/help', shows: 'Contact us', unseen: 'Contact us' },
  EditProfile: {
    at: () => 'settings/profile',
    shows: 'Username',
    unseen: 'Username',
    off: /^Save/,
  },
  // What a deletion would do is never shown from an old copy.
  DeleteAccount: { at: () => 'settings/delete', shows: NEVER_SEEN },
  BlockedPeople: { at: () => 'settings/blocked', shows: 'Nobody is blocked' },
  Player: { at: (s) => `players/${s.bulls.captain.id}`, shows: 'Om' },
  Search: { at: () => 'search', shows: 'Grounds', unseen: 'Grounds' },
  Challenges: { at: () => 'challenges', shows: /Wolves/ },
  ChallengeComposer: { at: (s) => `challenges/new?toTeamId=${s.hawks.id}`, shows: /Hawks/ },
  ChallengeDetail: { at: (s) => `challenges/${s.incoming.id}`, shows: /Wolves/ },
  NewMatch: { at: () => 'matches/new', shows: 'Every week', off: 'Schedule' },
  MatchDetail: { at: (s) => `matches/${s.match.id}`, shows: 'Sita' },
  Wanted: { at: (s) => `matches/${s.short.id}/wanted`, shows: 'Needs 2 players' },
  GroundDetail: { at: (s) => `grounds/${s.ground.id}`, shows: 'Dhuku Arena' },
  BookingConfirm: {
    at: (s) => `grounds/${s.ground.id}/book?startAt=${world.at(3, '10:00')}`,
    shows: 'Dhuku Arena',
  },
  MyBookings: { at: () => 'bookings', shows: 'Dhuku Arena' },
  BookingDetail: { at: (s) => `bookings/${s.booking.id}`, shows: 'Dhuku Arena' },
  TournamentDetail: { at: (s) => `tournaments/${s.cup.id}`, shows: 'Valley Cup' },
  MakeDraw: { at: (s) => `tournaments/${s.cup.id}/draw`, shows: 'Format' },
  TournamentForm: { at: (s) => `owner/tournament-form/${s.cup.id}`, shows: 'Sport', off: /^Save/ },
  OwnerConsole: { at: () => 'owner', shows: 'Dhuku Arena' },
  OwnerTotals: { at: () => 'owner/totals', shows: 'Download CSV' },
  OwnerGround: { at: (s) => `owner/grounds/${s.ground.id}`, shows: 'Dhuku Arena' },
  GroundForm: { at: (s) => `owner/ground-form/${s.ground.id}`, shows: 'Address', off: /^Save/ },
  Conversations: { at: () => 'chat', shows: /See you at six/ },
  Conversation: { at: (s) => s.at, shows: 'See you at six', off: 'Send' },
  Inbox: { at: () => 'notifications', shows: /Wolves/ },
};

let scene;
beforeAll(async () => {
  const chat = await rivals();
  const { kings, bulls, challenge } = chat;
  const me = kings.captain;
  const { username, displayName, cityId, sports, skill } = me;
  await me.put('/me', { username, displayName, cityId, sports, skill, role: 'owner' });
  const played = await world.match(kings, await world.team({ name: 'Lions' }), { inHours: 3 });
  await advanceClock(4 * HOUR);
  await me.post(`/matches/${played.id}/result`, { homeScore: 2, awayScore: 1 });
  await world.join(kings, await world.user({ displayName: 'Sita' }));
  await (await world.user()).post('/teams/join', { username: kings.username });
  await chat.say(bulls.captain, 'See you at six');
  const { version } = challenge;
  const { matchId } = await bulls.captain.post(`/challenges/${challenge.id}/accept`, { version });
  const wolves = await world.team({ name: 'Wolves' });
  const ground = await world.ground({ owner: me, name: 'Dhuku Arena' });
  scene = {
    ...{ ...chat, me, wolves, ground, match: { id: matchId } },
    hawks: await world.team({ name: 'Hawks' }),
    short: await world.ownMatch(wolves),
    incoming: await world.challenge(wolves, kings, { inHours: 96 }),
    booking: await world.book(me, ground, world.at(1, '18:00')),
    cup: await world.tournament({ organiser: me, name: 'Valley Cup' }),
  };
  await wolves.captain.put(`/matches/${scene.short.id}/wanted`, { players: 2, opponent: true });
  await me.post(`/tournaments/${scene.cup.id}/teams`, { name: 'Army Club' });
  await me.post(`/tournaments/${scene.cup.id}/teams`, { username: bulls.username });
});

async function shown(text) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBeGreaterThan(0));
}

/** Waits until the screen has read all that it wants, and the device holds it. */
const untilKept = () =>
  waitFor(async () => {
    const stored = await everythingStored();
    const { queryClient } = currentAccount();
    const kept = queryClient
      .getQueryCache()
      .findAll({ predicate: ({ state, meta }) => state.data && meta?.persist !== false });
    expect(queryClient.isFetching()).toBe(0);
    expect(kept).not.toHaveLength(0);
    for (const { state } of kept) expect(stored).toContain(String(state.dataUpdatedAt));
    for (const word of ['timeZone', 'Kathmandu']) expect(stored).toContain(word);
  });

async function reopenOffline(at, text) {
  await untilKept();
  goOffline();
  await restartApp({ at });
  await shown('Offline');
  await shown(text);
  expect(screen.queryAllByRole('progressbar', { name: 'Loading' })).toHaveLength(0);
}

test('every route is listed here', () => {
  expect(Object.keys(SCREENS).sort()).toEqual(routes.map(({ name }) => name).sort());
});

describe.each(routes)('$name, after a restart with no network,', ({ name, component }) => {
  const { at, shows, unseen = NEVER_SEEN, off } = SCREENS[name] ?? {};

  test('opens as it was seen, and sends no change', async () => {
    await openApp({ as: scene.me, at: at(scene) });
    await shown(/./);
    if (shows !== NEVER_SEEN) await shown(shows);
    await reopenOffline(at(scene), shows);
    if (off) expect(screen.getByRole('button', { name: off })).toBeDisabled();

    const requests = jest.spyOn(http, 'request');
    await pressEverything(component);
    const writes = requests.mock.calls.filter(([{ method = 'get' }]) => method !== 'get');
    requests.mockRestore();
    expect(writes.map(([{ method, url }]) => `${method} ${url}`)).toEqual([]);
  });

  test('says so if it was never seen', async () => {
    await openApp({ as: scene.me, at: 'settings' });
    await shown('Sign out');
    await untilKept();
    // The tab bar has read these for its badges.
    const { queryClient } = currentAccount();
    goOffline();
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'me' });
    await waitFor(async () => expect(await everythingStored()).not.toContain('Kings'));
    await reopenOffline(at(scene), unseen);
  });
});
