import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DAY, plus } from '#rules/time.js';
import { fill, openApp, restartApp, see, tap } from './support/app';
import { goOffline, loseReply } from './support/network';
import { now, world } from './support/server';
import { cutSocket } from './support/sockets';

const OPPONENT = 'Opponent’s username';
const pair = async (fields) => [await world.team(), await world.team(fields)];
const statusOf = async ({ id }, team) => (await team.captain.get(`/challenges/${id}`)).status;

async function pickTime(instant) {
  for (const label of ['Date', 'Time']) {
    fireEvent(await screen.findByLabelText(label), 'change', {
      nativeEvent: { timestamp: Date.parse(instant) },
    });
  }
}

test('the composer says why an opponent will not do', async () => {
  const [mine, busy] = await pair();
  const cricket = await world.team({ sport: 'cricket' });
  await world.challenge(busy, mine);
  await openApp({ as: mine.captain, at: 'challenges/new' });
  await tap('Send challenge');
  await see('Pick a team to challenge, or enter its username');

  for (const [username, objection] of [
    ['nobody_here', 'No team has that username'],
    [mine.username, 'A team cannot challenge itself'],
    [cricket.username, 'Both teams must play the same sport'],
    [busy.username, 'These teams already have an open challenge'],
  ]) {
    await fill(OPPONENT, username);
    expect(await see(objection)).toBeOnTheScreen();
  }
});

test('a preset opponent picks the team of its sport, and a retry sends one challenge', async () => {
  const [futsal, opponent] = await pair({ sport: 'cricket' });
  const cricket = await world.team({ sport: 'cricket', captain: futsal.captain });
  await openApp({ as: futsal.captain, at: `challenges/new?toTeamId=${opponent.id}` });
  await tap('T20', 'radio');
  await pickTime(plus(now(), 3 * DAY));
  loseReply('POST /challenges');
  await tap('Send challenge');
  await tap('Retry');
  await see(`Waiting for ${opponent.name}`);
  const { items } = await opponent.captain.get('/challenges');
  expect(items).toMatchObject([{ fromTeamId: cricket.id, format: 'T20' }]);
});

test('the composer starts at tomorrow evening, so an opponent is enough', async () => {
  const [mine, opponent] = await pair();
  await openApp({ as: mine.captain, at: `challenges/new?toTeamId=${opponent.id}` });
  await see(opponent.name);
  await tap('Send challenge');
  expect(await see('Tomorrow, 18:00')).toBeOnTheScreen();
});

test('an edited resend after a lost reply leads to the challenge that did arrive', async () => {
  const [mine, opponent] = await pair();
  await openApp({ as: mine.captain, at: `challenges/new?toTeamId=${opponent.id}` });
  await see(opponent.name);
  await fill('Location', 'First court');
  loseReply('POST /challenges');
  await tap('Send challenge');
  await see('Retry');
  await fill('Location', 'Second court');
  await tap('Send challenge');
  await tap('See that challenge');
  expect(await see('First court')).toBeOnTheScreen();
});

test('a player follows challenges but cannot send or answer them', async () => {
  const [from, to] = await pair({ size: 2 });
  await world.challenge(from, to);
  await openApp({ as: to.people[1], at: 'challenges' });
  await see(`Waiting for ${to.name}`);
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  expect(screen.queryByRole('button', { name: 'New challenge' })).toBeNull();
  await restartApp({ at: 'challenges/new' });
  await see('Leaders send challenges');
});

test('only a leader is invited to send a challenge', async () => {
  const at = 'challenges';
  const [captain, player] = (await world.team({ size: 2 })).people;
  const offers = () =>
    screen.queryAllByRole('button', { name: /^(New challenge|Challenge a team)$/ });
  await openApp({ as: captain, at });
  await waitFor(() => expect(offers()).toHaveLength(2));
  screen.unmount();
  await openApp({ as: player, at });
  await see('No challenges received');
  await see(/^Captains and vice-captains/);
  expect(offers()).toEqual([]);
});

test('accepting terms that have changed is refused, and the new ones are shown', async () => {
  cutSocket();
  const [from, to] = await pair();
  const challenge = await world.challenge(from, to);
  await openApp({ as: to.captain, at: 'challenges' });
  await see('Your turn');
  const counter = `/challenges/${challenge.id}/counter`;
  await to.captain.post(counter, { version: 1, locationText: 'Our court' });
  await from.captain.post(counter, { version: 2, locationText: 'Neutral ground' });

  await tap('Accept');
  await see('This challenge has changed since you saw it');
  await see('Neutral ground');
  expect(await statusOf(challenge, to)).toBe('countered');
  await tap('Accept');
  await see('Can you play?');
});

test('a counter must change something, and keeps the format and note', async () => {
  const [from, to] = await pair();
  await world.challenge(from, to, { format: '5-a-side', note: 'We wear red' });
  await openApp({ as: to.captain, at: 'challenges' });
  await tap('Counter');
  await tap('Send counter');
  await see('Change the time or the location to counter');
  await fill('Location', 'Our court');
  await tap('Send counter');
  await see(`Waiting for ${from.name}`);
  for (const term of ['Our court', '5-a-side', 'We wear red']) await see(term);
});

test.each([
  { step: 'reject', by: 1, taps: ['Reject', 'Reject'], status: 'Rejected' },
  { step: 'cancel', by: 0, taps: ['Cancel challenge', 'Yes, cancel'], status: 'Cancelled' },
])('a leader can $step, after a question', async ({ by, taps, status }) => {
  const teams = await pair();
  const challenge = await world.challenge(...teams);
  await openApp({ as: teams[by].captain, at: `challenges/${challenge.id}` });
  await tap(taps[0]);
  await see(/ this challenge\?$/);
  expect(await statusOf(challenge, teams[by])).toBe('pending');
  await tap(taps[1]);
  await see(status);
});

test('offline, a challenge can be read but not answered', async () => {
  const [from, to] = await pair();
  await world.challenge(from, to);
  await openApp({ as: to.captain, at: 'challenges' });
  await see('Your turn');
  goOffline();
  for (const name of ['Accept', 'Counter', 'Reject']) {
    expect(screen.getByRole('button', { name })).toBeDisabled();
  }
});
