import { screen, waitFor } from '@testing-library/react-native';
import { DAY, HOUR, MINUTE, minus, msBetween, plus, toWallClock } from '#rules/time.js';
import { getZone } from '../src/utils/clock';
import { fill, openApp, quiet, restartApp, see, settled, tap } from './support/app';
import { breakRoute, loseReply, sent } from './support/network';
import { advanceClock, now, world } from './support/server';
import { pickWallClock } from './support/wallClock';

const CHECKING = 'Checking whether the match was created';
const LIKE_LAST = 'The same weekday and hour as your last match';
const MESSAGE = /^Message/;

const upcomingOf = async (team) => (await team.captain.get(`/teams/${team.id}/upcoming`)).items;
const seeMatchPage = () => see('Can you play?');
const typedIn = (label) => screen.getByLabelText(label).props.value;
const playOut = ({ startAt }) => advanceClock(msBetween(now(), startAt) + 3 * HOUR);

async function open(team, query = '') {
  await openApp({ as: team.captain, at: `matches/new${query}` });
  await see('Who are you playing?');
  await settled();
}

async function schedule() {
  await tap('Schedule');
  await seeMatchPage();
}

async function pickTime(instant) {
  const { date, time } = toWallClock(instant, getZone());
  await pickWallClock('Date', date);
  await pickWallClock('Time', time);
}

describe('the offer', () => {
  test('a first match needs nothing typed, and speaks of no opponent', async () => {
    const team = await world.team();
    await open(team);
    expect(screen.queryByText(/^(vs|Opponent)$/i)).toBeNull();
    await schedule();
    expect(await upcomingOf(team)).toMatchObject([
      { startAt: world.at(1, '18:00'), awayTeam: null, seriesId: null },
    ]);
  });

  test.each([
    ['among themselves', {}],
    ['that has no score yet', { opponentName: 'Accounts' }],
  ])('follows the weekday, hour and place of a last match %s', async (_, fields) => {
    const [team, { id: groundId }] = [await world.team(), await world.ground()];
    const last = await world.ownMatch(team, { groundId, ...fields });
    await playOut(last);
    await open(team);
    await see(LIKE_LAST);
    await schedule();
    expect(await upcomingOf(team)).toMatchObject([
      { startAt: plus(last.startAt, 7 * DAY), groundId, awayTeam: null },
    ]);
  });

  test('skips a week that is scheduled already, and warns if that time is chosen', async () => {
    const team = await world.team();
    const last = await world.ownMatch(team);
    const next = await world.ownMatch(team, { startAt: plus(last.startAt, 7 * DAY) });
    await playOut(last);
    await open(team);
    await see(LIKE_LAST);
    expect(screen.queryByText('Your team already has a match then')).toBeNull();
    await pickTime(next.startAt);
    await see('Your team already has a match then');
  });

  test('never lands on the hour of a running series', async () => {
    const team = await world.team();
    await world.ownMatch(team, { repeat: 'weekly' });
    await open(team);
    await see('Tomorrow, 18:00');
  });

  test('leaves out a ground that has closed', async () => {
    const owner = await world.user({ role: 'owner' });
    const [team, ground] = [await world.team(), await world.ground({ owner })];
    await playOut(await world.ownMatch(team, { groundId: ground.id }));
    await owner.patch(`/grounds/${ground.id}`, { active: false, shown: { futureBookingCount: 0 } });
    await open(team);
    await quiet();
    await schedule();
    expect(await upcomingOf(team)).toMatchObject([{ groundId: null }]);
  });

  test('stays put when another leader takes that time meanwhile', async () => {
    const team = await world.team();
    const last = await world.ownMatch(team);
    await playOut(last);
    await open(team);
    await quiet();
    await world.ownMatch(team, { startAt: plus(last.startAt, 7 * DAY) });
    await see('Your team already has a match then');
    await see(LIKE_LAST);
  });

  test('follows the team that is picked, and keeps what was typed', async () => {
    const first = await world.team({ name: 'A Side' });
    const second = await world.team({ name: 'B Side', captain: first.captain });
    const last = await world.ownMatch(second, { locationText: 'School roof' });
    await open(first, `?teamId=${first.id}`);
    await fill(MESSAGE, 'Bring bibs');
    await tap('B Side', 'radio');
    await see(LIKE_LAST);
    await schedule();
    expect(await upcomingOf(first)).toEqual([]);
    expect((await upcomingOf(second))[1]).toMatchObject({
      startAt: plus(last.startAt, 7 * DAY),
      locationText: 'School roof',
      squads: [{ message: 'Bring bibs' }],
    });
  });
});

test('a weekly match against a name, with places and a fee', async () => {
  const team = await world.team();
  await open(team);
  await tap('Type a name', 'radio');
  await fill(/^Places/, '3');
  await tap('Schedule');
  await waitFor(() =>
    expect(screen.getByLabelText('Opponent’s name')).toHaveProp('aria-invalid', true),
  );
  await fill('Opponent’s name', 'Accounts');
  await tap('Schedule');
  await waitFor(() => expect(screen.getByLabelText(/^Places/)).toHaveProp('aria-invalid', true));
  await fill(/^Places/, '10');
  await fill(/^Fee/, '1,500');
  await tap('Every week', 'switch');
  await see(/^The next 4 weeks are always scheduled/);
  expect(screen.getAllByText(/^Every \w+day at 18:00$/)).not.toHaveLength(0);
  await schedule();
  const week = { awayTeam: { name: 'Accounts' }, squads: [{ maxPlayers: 10, fee: '1500.00' }] };
  expect(await upcomingOf(team)).toMatchObject([week, week, week, week]);
});

test('a name typed and then dropped is not sent, and any time ahead will do', async () => {
  const team = await world.team();
  await open(team);
  await tap('Type a name', 'radio');
  await fill('Opponent’s name', 'Accounts');
  await tap('Ourselves', 'radio');
  await pickTime(minus(now(), 10 * MINUTE));
  await screen.findByRole('alert');
  await pickTime(plus(now(), 20 * MINUTE));
  await schedule();
  expect(await upcomingOf(team)).toMatchObject([{ awayTeam: null }]);
});

test('someone who leads no team, or not that one, is told what to do', async () => {
  const team = await world.team({ size: 2 });
  const player = team.people[1];
  await openApp({ as: player, at: 'matches/new' });
  await see('Leaders schedule matches');
  await world.team({ captain: player });
  await restartApp({ at: `matches/new?teamId=${team.id}` });
  await quiet();
  await see('Leaders schedule matches');
});

describe('from a booking', () => {
  async function booked() {
    const [team, ground] = [await world.team(), await world.ground()];
    const booking = await world.book(team.captain, ground, world.at(3, '18:00'), {
      teamId: team.id,
    });
    await open(team, `?bookingId=${booking.id}`);
    await see('This is the time and ground of your booking.');
    return { team, booking };
  }

  test('it takes the time, ground and price', async () => {
    const { team, booking } = await booked();
    await schedule();
    const { startAt, groundId, price: fee } = booking;
    expect(await upcomingOf(team)).toMatchObject([{ startAt, groundId, squads: [{ fee }] }]);
  });

  test('another time and no fee are allowed, with a warning', async () => {
    const { team } = await booked();
    await pickTime(world.at(4, '18:00'));
    await fill(/^Fee/, '');
    await see(/^This is no longer the time and ground/);
    await schedule();
    expect(await upcomingOf(team)).toMatchObject([{ squads: [{ fee: null }] }]);
  });
});

describe('playing again', () => {
  test('takes the opponent, place, places and fee of that match', async () => {
    const team = await world.team();
    const terms = { opponentName: 'Accounts', locationText: 'Roof', maxPlayers: 10, fee: '1200' };
    const played = await world.ownMatch(team, terms);
    await playOut(played);
    await open(team, `?againId=${played.id}`);
    await schedule();
    expect(await upcomingOf(team)).toMatchObject([
      {
        startAt: plus(played.startAt, 7 * DAY),
        awayTeam: { name: 'Accounts' },
        locationText: 'Roof',
        squads: [{ maxPlayers: 10, fee: '1200.00' }],
      },
    ]);
  });

  test('challenges a team on the app, from either side', async () => {
    const [home, away] = [await world.team(), await world.team()];
    const played = await world.match(home, away, { inHours: 3 });
    await playOut(played);
    await open(away, `?againId=${played.id}`);
    await tap('Continue');
    await waitFor(() => expect(typedIn('Opponent’s username')).toBe(home.username));
    await tap('Send challenge');
    await see(`Waiting for ${home.name}`);
  });
});

describe('a team on the app', () => {
  test('the Composer gets what was typed, and sending it closes both forms', async () => {
    const sport = 'badminton';
    const [team, rival] = [await world.team({ sport }), await world.team({ sport })];
    const startAt = world.at(5, '07:00');
    await open(team);
    await pickTime(startAt);
    await fill('Location', 'School hall');
    await fill(MESSAGE, 'Bring shuttles');
    await fill(/^Fee/, '800');
    await tap('A team on the app', 'radio');
    await tap('Continue');
    await tap('Back');
    await tap('Ourselves', 'radio');
    expect(typedIn(/^Fee/)).toBe('800');

    await tap('A team on the app', 'radio');
    await tap('Continue');
    await tap('Pick a recent or nearby team');
    await tap(new RegExp(rival.username));
    await tap('Send challenge');
    await see(`Waiting for ${rival.name}`);
    expect((await rival.captain.get('/challenges')).items).toMatchObject([
      { proposedAt: startAt, locationText: 'School hall', note: 'Bring shuttles' },
    ]);
    expect(screen.queryByText('Who are you playing?', { includeHiddenElements: true })).toBeNull();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  test('the picker lists each recent opponent once, then other teams of the sport', async () => {
    const sport = 'esports';
    const team = await world.team({ sport, name: 'Us' });
    const old = await world.team({ sport, name: 'Old Foes' });
    await world.team({ sport, name: 'New Faces' });
    await world.team({ sport: 'cricket', name: 'Batters' });
    await world.match(team, old);
    await world.match(old, team, { inHours: 100 });
    await world.ownMatch(team, { opponentName: 'Accounts' });
    await openApp({ as: team.captain, at: 'challenges/new' });
    await tap('Pick a recent or nearby team');
    await see('Recent opponents');
    await see('New Faces');
    const listed = screen.getAllByText(/^(Old Foes|New Faces|Batters|Accounts)$/);
    expect(listed.map(({ props }) => props.children)).toEqual(['Old Foes', 'New Faces']);
  });
});

describe('with no reply', () => {
  async function scheduleUnanswered(fault) {
    const team = await world.team();
    await open(team);
    await fill('Location', 'Roof');
    await tap('Every week', 'switch');
    const mendAsking = breakRoute('POST /idempotency-keys/settle');
    const mendSending = fault('POST /matches');
    await tap('Schedule');
    await see(CHECKING);
    mendSending?.();
    return { team, mend: mendAsking };
  }
  const posts = () => sent.filter(({ route }) => route === 'POST /matches');

  test('nothing can be edited until the series is found', async () => {
    const { team, mend } = await scheduleUnanswered(loseReply);
    expect(screen.queryByLabelText('Location')).toBeNull();
    await tap('Retry');
    mend();
    await seeMatchPage();
    expect(await upcomingOf(team)).toHaveLength(4);
    expect(posts()).toHaveLength(1);
  });

  test('a form opened after a restart waits for the same answer', async () => {
    const { team, mend } = await scheduleUnanswered(loseReply);
    await restartApp({ at: 'matches/new' });
    await see(CHECKING);
    mend();
    await seeMatchPage();
    expect(await upcomingOf(team)).toHaveLength(4);
  });

  test.each([
    ['in the same form', async () => {}],
    ['after a restart', () => restartApp({ at: 'matches/new' })],
  ])('a request that never arrived comes back %s, to edit and send', async (_, between) => {
    const { team, mend } = await scheduleUnanswered(breakRoute);
    await between();
    await see(CHECKING);
    mend();
    await see('Who are you playing?');
    expect(typedIn('Location')).toBe('Roof');
    await fill('Location', 'Car park');
    await schedule();
    const places = (await upcomingOf(team)).map(({ locationText }) => locationText);
    expect(places).toEqual(Array(4).fill('Car park'));
  });
});
