import { screen, waitFor } from '@testing-library/react-native';
import { DAY, HOUR, msBetween, plus } from '#rules/time.js';
import { fill, openApp, quiet, see, tap, topLayer } from './support/app';
import { goOffline, holdReply, loseReply, sent } from './support/network';
import { advanceClock, now, world } from './support/server';
import { cutSocket } from './support/sockets';
import { pickWallClock } from './support/wallClock';

/** A team's own match, to which all of its `size` have said yes in turn. */
async function scene({ size = 1, ...fields } = {}) {
  const team = await world.team({ size });
  const match = await world.ownMatch(team, fields);
  await world.answer(match, team.people, 'yes');
  const { captain } = team;
  const at = `matches/${match.id}`;
  return {
    team,
    match,
    captain,
    at,
    open: () => openApp({ as: captain, at }),
    read: () => captain.get(`/${at}`),
    weeks: async () => (await captain.get(`/teams/${team.id}/upcoming`)).items,
  };
}

const closed = () => waitFor(() => expect(Boolean(topLayer())).toBe(false));
const writes = () => sent.filter(({ route }) => !route.startsWith('GET'));
const MESSAGE = 'Message to the squad';

async function save(title = 'Save') {
  await tap(title);
  await closed();
}

test('a new cap names who it would move, is refused below the minimum, and can be cleared', async () => {
  const { team, open, read } = await scene({ size: 7 });
  const lastTwo = team.people.slice(5).map(({ displayName }) => displayName);
  await open();
  await tap(/^Limit places/);
  await fill('Places', '4');
  await tap('Save');
  await screen.findByRole('alert');
  await fill('Places', '५');
  await see('These 2 would go to the waiting list');
  await see(lastTwo.join(', '));
  await save();
  expect((await read()).squads[0].maxPlayers).toBe(5);

  await tap(/^Limit places/);
  await fill('Places', '');
  await see('These 2 would get a place');
  await save();
  expect((await read()).squads[0].maxPlayers).toBeNull();
});

test('the fee starts from the booking’s price, and can be cleared', async () => {
  const { team, match, captain, open, read } = await scene({ size: 2 });
  await world.book(captain, await world.ground(), match.startAt, { teamId: team.id });
  await open();
  await tap(/^Split the fee/);
  await see('This is the booking’s price. NPR 750 each, for the 2 with a place.');
  await tap('Close');
  await closed();
  expect(writes()).toEqual([]);

  await tap(/^Split the fee/);
  await save();
  expect((await read()).squads[0].fee).toBe('1500.00');
  await tap(/^Split the fee/);
  await fill('Fee (NPR)', '');
  await save();
  expect((await read()).squads[0].fee).toBeNull();
});

test('a price in another currency is not offered as the fee', async () => {
  const { team, match, captain, open } = await scene();
  const ground = await world.ground({ currency: 'USD', pricePerSlot: '20' });
  await world.book(captain, ground, match.startAt, { teamId: team.id });
  await open();
  await tap(/^Split the fee/);
  expect(await screen.findByLabelText('Fee (NPR)')).toHaveDisplayValue('');
});

test('a live edit leaves typing alone, closing asks first, and a reopened sheet is true', async () => {
  const { captain, at, open } = await scene({ message: 'Bring bibs' });
  await open();
  await tap(/^Message/);
  await fill(MESSAGE, 'Bring bibs and water');
  await captain.patch(`/${at}/squad`, { message: 'Gate B today', maxPlayers: 9 });
  await screen.findByText('The first 9 to say yes', { includeHiddenElements: true });
  await tap('Close');
  await tap('Keep editing');
  expect(screen.getByLabelText(MESSAGE)).toHaveDisplayValue('Bring bibs and water');
  await tap('Close');
  await tap('Discard');
  await closed();
  await tap(/^Message/);
  expect(await screen.findByLabelText(MESSAGE)).toHaveDisplayValue('Gate B today');
  await save();
  expect(writes()).toEqual([]);
});

test('a value changed back after a lost reply is sent again', async () => {
  const { at, open, read } = await scene({ opponentName: 'Bank FC' });
  await open();
  await tap(/^Playing against/);
  await fill('Name of the other side', '');
  loseReply(`PATCH /${at}`);
  await tap('Save');
  await see(/^Could not reach the server/);
  expect((await read()).awayTeam).toBeNull();
  await fill('Name of the other side', 'Bank FC');
  await save();
  expect((await read()).awayTeam.name).toBe('Bank FC');
});

test('what is typed during a slow save stays, to be saved', async () => {
  const { at, open, read } = await scene();
  await open();
  await tap(/^Message/);
  await fill(MESSAGE, 'Bring');
  const held = holdReply(`PATCH /${at}/squad`);
  await tap('Save');
  const release = await held;
  await fill(MESSAGE, 'Bring bibs');
  release();
  await save();
  expect((await read()).squads[0].message).toBe('Bring bibs');
});

test('a new place keeps ready, and leaves another leader’s new time alone', async () => {
  const { team, match, captain, at, open, read } = await scene({ size: 5 });
  await open();
  await tap(/^Move match/);
  await fill('Location', 'Court 2');
  const startAt = plus(match.startAt, HOUR);
  await captain.post(`/${at}/move`, { startAt });
  await world.answer(match, team.people, 'yes');
  await captain.post(`/${at}/ready`);
  await tap('Carry on with mine');
  await save();
  expect(await read()).toMatchObject({ startAt, locationText: 'Court 2', homeReady: true });
});

test('a typed place replaces the listed ground', async () => {
  const ground = await world.ground();
  const { open, read } = await scene({ groundId: ground.id });
  await open();
  await tap(/^Move match/);
  await fill('Location', 'Upper court');
  await save();
  expect(await read()).toMatchObject({ groundId: null, locationText: 'Upper court' });
});

test('a new time says what it costs, and its retry asks nobody twice', async () => {
  const { team, match, captain, at, open, read } = await scene({ size: 5 });
  await world.book(captain, await world.ground(), match.startAt, { teamId: team.id });
  await captain.post(`/${at}/ready`);
  await open();
  await tap(/^Move match/);
  await pickWallClock('Time', '08:00');
  await see(/^Ready is cleared, and no answer counts/);
  await see(/^Your booking stays until/);
  loseReply(`POST /${at}/move`);
  await tap('Save');
  await see(/^Could not reach the server/);
  await world.answer(match, [team.people[1]], 'yes');
  await save('Retry');
  const startAt = plus(match.startAt, HOUR);
  expect(await read()).toMatchObject({ startAt, homeReady: false, homeYesCount: 1 });
});

test('a move that another leader has just made counts as saved', async () => {
  const { captain, at, open } = await scene();
  await open();
  await tap(/^Move match/);
  await fill('Location', 'Court 2');
  cutSocket();
  await captain.post(`/${at}/move`, { locationText: 'Court 2' });
  await save();
  await see(/Court 2/);
});

test('an edit is for one week unless asked, and can be handed on afterwards', async () => {
  const { open, weeks } = await scene({ repeat: 'weekly' });
  const caps = async () => (await weeks()).map(({ squads }) => squads[0].maxPlayers);
  await open();
  await tap(/^Limit places/);
  await fill('Places', '10');
  await save();
  expect(await caps()).toEqual([10, null, null, null]);

  await tap(/^Limit places/);
  await tap('This and following', 'radio');
  await see('Every later week gets the same as this one.');
  await save();
  expect(await caps()).toEqual([10, 10, 10, 10]);
});

test.each([
  ['This one', 'Cancel match', 3],
  ['This and following', 'Cancel this and following', 0],
])('cancelling “%s” speaks of one squad', async (scope, action, left) => {
  const { open, weeks } = await scene({ repeat: 'weekly' });
  await open();
  await tap(/^Cancel match/);
  await see(/^The squad will see this/);
  expect(screen.queryByText(/both squads/i, { includeHiddenElements: true })).toBeNull();
  expect(screen.getByRole('radio', { name: 'This one' })).toBeChecked();
  await fill('Reason', 'Dashain');
  await tap(scope, 'radio');
  await save(action);
  expect(await weeks()).toHaveLength(left);
});

test('against a team on the app, a leader sets their own side’s terms and no opponent', async () => {
  const [home, away] = [await world.team(), await world.team()];
  const at = `matches/${(await world.match(home, away)).id}`;
  await openApp({ as: away.captain, at });
  await see('Propose a new time or place');
  expect(screen.queryByText('Playing against')).toBeNull();
  await tap(/^Message/);
  expect(screen.queryByText('Which weeks?')).toBeNull();
  await fill(MESSAGE, 'Wear red');
  await save();
  expect((await away.captain.get(`/${at}`)).squads[0].message).toBe('Wear red');
  expect((await home.captain.get(`/${at}`)).squads[0].message).toBeNull();
});

test('offline, the text stays and Save waits', async () => {
  const { open } = await scene();
  await open();
  await tap(/^Message/);
  await fill(MESSAGE, 'Bring bibs');
  goOffline();
  await screen.findByRole('button', { name: 'Save', disabled: true });
  expect(screen.getByLabelText(MESSAGE)).toHaveDisplayValue('Bring bibs');
});

test('after the match only the fee can change, and an open sheet is told why', async () => {
  const { match, open, read } = await scene({ size: 2 });
  await open();
  await tap(/^Limit places/);
  await fill('Places', '10');
  await advanceClock(msBetween(now(), match.startAt) + DAY);
  await tap('Save');
  await see(/^This match has kicked off/);
  await tap('Close');
  await tap('Discard');
  await quiet();
  expect(screen.queryByText(/^(Limit places|Move match|Cancel match|Playing against)$/)).toBeNull();
  await tap(/^Split the fee/);
  await fill('Fee (NPR)', '1,001');
  await save();
  expect((await read()).squads[0].share).toBe('500.50');
});
