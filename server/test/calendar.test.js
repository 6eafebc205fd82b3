import assert from 'node:assert/strict';
import { test } from 'node:test';
import ICAL from 'ical.js';
import { CALENDAR_HISTORY } from '#rules/limits.js';
import { DAY, HOUR, plus } from '#rules/time.js';
import { HIDDEN_NAMES } from '../src/features/access/hidden.js';
import { setSuspended } from '../src/features/auth/suspension.js';
import { serverForFile, serverForTest, statementsOf } from './support/suite.js';
import { postWanted } from './support/wanted.js';

const app = await serverForFile();

const addressFor = async (person, route = '/me/calendar') =>
  new URL((await person.get(route)).url).pathname;
const statusAt = async (path) => (await app.anonymous.call('GET', path)).status;

/** Reads a calendar with a parser that shares no code with the writer. */
async function eventsAt(path, server = app) {
  const { headers, body } = await server.anonymous.call('GET', path);
  assert.equal(headers.get('content-type'), 'text/calendar; charset=utf-8');
  for (const line of body.split('\r\n')) assert.ok(Buffer.byteLength(line) <= 75, line);
  return ICAL.Component.fromString(body)
    .getAllSubcomponents('vevent')
    .map((event) => ({
      ...Object.fromEntries(event.getAllProperties().map((p) => [p.name, p.getFirstValue()])),
      startAt: event.getFirstPropertyValue('dtstart').toJSDate().toISOString(),
    }));
}

const kindsFor = async (person) =>
  (await eventsAt(await addressFor(person))).map(({ uid }) => uid.split('-')[0]);

/** Gives a check that the feed still has one event of this kind, and that it has been revised. */
async function watch(person, kind) {
  const path = await addressFor(person);
  async function read() {
    const events = (await eventsAt(path)).filter(({ uid }) => uid.startsWith(kind));
    assert.equal(events.length, 1);
    return events[0];
  }
  let last = await read();
  assert.equal((await read()).sequence, last.sequence);
  return async (startAt, status) => {
    const event = await read();
    assert.deepEqual([event.uid, event.startAt, event.status], [last.uid, startAt, status]);
    assert.ok(event.sequence > last.sequence);
    return (last = event);
  };
}

test('a match that moves and is cancelled stays one event, with a rising sequence', async () => {
  const [home, away] = [await app.team({ name: 'Kings' }), await app.team({ name: 'Yaks' })];
  const path = `/matches/${(await app.match(home, away)).id}`;
  const assertRevised = await watch(away.captain, 'match');
  const startAt = app.at(5, '07:00');
  const { move } = await home.captain.post(`${path}/move`, { startAt });
  await away.captain.post(`${path}/move/accept`, { version: move.version });
  await assertRevised(startAt, 'CONFIRMED');
  await home.captain.post(`${path}/cancel`, { reason: 'Rain' });
  assert.equal((await assertRevised(startAt, 'CANCELLED')).summary, 'Cancelled: Kings vs Yaks');
});

test('a match is revised when a booking gives it a ground', async () => {
  const [team, ground] = [await app.team(), await app.ground({ name: 'Dhuku Futsal' })];
  const { startAt } = await app.ownMatch(team, { startAt: app.at(2, '07:00'), locationText: null });
  const assertRevised = await watch(team.captain, 'match');
  await app.book(team.captain, ground, startAt, { teamId: team.id });
  assert.match((await assertRevised(startAt, 'CONFIRMED')).location, /^Dhuku Futsal/);
});

test('a match is revised when its place is erased with its writer’s account', async () => {
  const team = await app.team({ size: 2 });
  const [captain, player] = team.people;
  const { startAt } = await app.ownMatch(team, { locationText: 'Behind my house' });
  const assertRevised = await watch(player, 'match');
  await captain.delete('/me');
  assert.equal((await assertRevised(startAt, 'CONFIRMED')).location, undefined);
});

test('a match is revised when it finds an opponent', async () => {
  const [home, away] = [await app.team({ name: 'Kings' }), await app.team({ name: 'Yaks' })];
  const match = await app.ownMatch(home);
  const assertRevised = await watch(home.captain, 'match');
  const post = await postWanted(home, match, { opponent: true });
  await home.captain.post(`${await post.offer(away)}/accept`);
  assert.equal((await assertRevised(match.startAt, 'CONFIRMED')).summary, 'Kings vs Yaks');
});

test('moving the following weeks of a series revises each of them', async () => {
  const team = await app.team();
  const match = await app.ownMatch(team, { repeat: 'weekly', startAt: app.at(2, '07:00') });
  const path = await addressFor(team.captain);
  const before = await eventsAt(path);
  const move = { startAt: app.at(2, '08:00'), scope: 'following' };
  await team.captain.post(`/matches/${match.id}/move`, move);
  const after = await eventsAt(path);
  for (const [week, { uid, sequence, startAt }] of before.entries()) {
    assert.deepEqual([after[week].uid, after[week].startAt], [uid, plus(startAt, HOUR)]);
    assert.ok(after[week].sequence > sequence);
  }
});

test('a booking that follows its match twice stays one event, and the squad sees only the match', async () => {
  const [team, ground] = [await app.team({ size: 2 }), await app.ground()];
  const [captain, player] = team.people;
  let booking = await app.book(captain, ground, app.at(2, '07:00'), { teamId: team.id });
  assert.deepEqual(await kindsFor(player), ['booking']);
  const match = await app.ownMatch(team, { bookingId: booking.id });
  const assertRevised = await watch(captain, 'booking');
  for (const startAt of [app.at(4, '08:00'), app.at(3, '09:00')]) {
    await captain.post(`/matches/${match.id}/move`, { startAt });
    booking = await captain.post(`/bookings/${booking.id}/move`, {});
    await assertRevised(startAt, 'CONFIRMED');
  }
  assert.deepEqual(await kindsFor(player), ['match']);
  assert.deepEqual(await kindsFor(ground.owner), []);
  await ground.owner.post(`/bookings/${booking.id}/cancel`, { reason: 'Flooded' });
  await assertRevised(booking.startAt, 'CANCELLED');
});

test('a match is left out after a no, until it has a new time, and after leaving', async () => {
  const team = await app.team({ size: 2 });
  const [captain, player] = team.people;
  const match = await app.ownMatch(team);
  const single = await addressFor(player, `/matches/${match.id}/calendar`);
  await app.answer(match, [player], 'no');
  assert.deepEqual([await kindsFor(player), await kindsFor(captain)], [[], ['match']]);
  await captain.post(`/matches/${match.id}/move`, { startAt: app.at(3, '07:00') });
  assert.deepEqual(await kindsFor(player), ['match']);
  await player.delete(`/teams/${team.id}/members/${player.id}`);
  assert.deepEqual([await kindsFor(player), await statusAt(single)], [[], 404]);
});

test('a match says so while its reader is on the waiting list', async () => {
  const team = await app.team({ name: 'Smash', sport: 'badminton', size: 3 });
  const [captain, player] = team.people;
  const match = await app.ownMatch(team, { maxPlayers: 1 });
  const titleFor = async (person) => (await eventsAt(await addressFor(person)))[0].summary;
  const title = 'Badminton with Smash';
  await app.answer(match, [captain, player], 'yes');
  assert.deepEqual(await Promise.all(team.people.map(titleFor)), [
    title,
    `Waiting list: ${title}`,
    title,
  ]);
  await app.answer(match, [captain], 'maybe');
  assert.equal(await titleFor(player), title);
});

test('a stand-in has their one week of a series, until they drop out', async () => {
  const team = await app.team();
  const match = await app.ownMatch(team, { repeat: 'weekly' });
  const guest = await app.standIn(match, team);
  const single = await addressFor(guest, `/matches/${match.id}/calendar`);
  assert.deepEqual([await kindsFor(guest), await statusAt(single)], [['match'], 200]);
  await guest.delete(`/matches/${match.id}/stand-ins/${guest.id}`);
  assert.deepEqual([await kindsFor(guest), await statusAt(single)], [[], 404]);
});

test('what people typed comes back as the same text, and messages stay out', async () => {
  const name = 'काठमाडौँ किङ्ग्स फुटसल क्लब ⚽🦁🦁🦁';
  const [opponentName, locationText] = ['A;B, "C" \\ {{first}} $t(x)', 'Gate 2;END:VEVENT, left'];
  const team = await app.team({ name });
  await app.ownMatch(team, { opponentName, locationText, message: 'Pay 9841000000' });
  const path = await addressFor(team.captain);
  const [{ summary, location }] = await eventsAt(path);
  assert.deepEqual([summary, location], [`${name} vs ${opponentName}`, locationText]);
  assert.doesNotMatch(await app.anonymous.get(path), /9841000000/);
});

test('a match gives neither the name nor the address of a hidden ground', async () => {
  const [team, ground] = [await app.team(), await app.ground()];
  await app.ownMatch(team, { groundId: ground.id, locationText: null });
  const place = async () => (await eventsAt(await addressFor(team.captain)))[0].location;
  assert.equal(await place(), `${ground.name}, ${ground.address}`);
  await app.db('grounds').where({ id: ground.id }).update({ hiddenAt: app.clock.now() });
  assert.equal(await place(), HIDDEN_NAMES.ground);
});

test('one match’s key opens neither the feed, another match nor another person’s', async () => {
  const team = await app.team({ size: 2 });
  const [captain, player] = team.people;
  const match = await app.ownMatch(team);
  const other = await app.ownMatch(team, { startAt: app.at(4, '07:00') });
  const single = await addressFor(captain, `/matches/${match.id}/calendar`);
  const [inFeed] = await eventsAt(await addressFor(captain));
  assert.deepEqual(
    (await eventsAt(single)).map(({ uid }) => uid),
    [inFeed.uid],
  );
  for (const path of [
    single.replace(`${match.id}/match`, 'feed'),
    single.replace(match.id, other.id),
    single.replace(captain.id, player.id),
    `/calendars/${captain.id}/%C3%A9/feed.ics`,
  ]) {
    assert.equal(await statusAt(path), 404, path);
  }
});

test('addresses end with a reset, a suspension and deletion', async () => {
  const endings = [
    async (person) => {
      const { url } = await person.post('/me/calendar/reset');
      assert.equal(await statusAt(new URL(url).pathname), 200);
    },
    ({ id }) => app.context.transact(null, (work) => setSuspended(work, id, true)),
    (person) => person.delete('/me'),
  ];
  const team = await app.team({ size: 4 });
  const route = `/matches/${(await app.ownMatch(team)).id}/calendar`;
  for (const [index, end] of endings.entries()) {
    const person = team.people[index + 1];
    const paths = [await addressFor(person), await addressFor(person, route)];
    assert.deepEqual(await Promise.all(paths.map(statusAt)), [200, 200]);
    await end(person);
    assert.deepEqual(await Promise.all(paths.map(statusAt)), [404, 404]);
  }
});

test('a feed takes three statements, forgets old matches, and logs no key when it fails', async (t) => {
  const own = await serverForTest(t);
  const team = await own.team();
  await own.ownMatch(team, { repeat: 'weekly' });
  const path = await addressFor(team.captain);
  const weeks = (await eventsAt(path, own)).length;
  assert.equal(await statementsOf(() => own.anonymous.get(path)), 3);
  own.clock.advance(CALENDAR_HISTORY + 4 * DAY);
  assert.equal((await eventsAt(path, own)).length, weeks - 1);

  await own.db.schema.renameTable('bookings', 'mislaid');
  assert.equal((await own.anonymous.call('GET', path)).status, 500);
  assert.equal(own.logged.length, 1);
  assert.ok(!own.logged[0].includes(path.split('/')[3]));
});

test('a long line is folded between whole characters, wherever they fall', async () => {
  for (const lead of ['A', 'Ab', 'Abc', 'Abcd']) {
    const address = `${lead} ${'🏟'.repeat(20)} ${'काठमाडौं, '.repeat(6)}Nepal`;
    const [ground, player] = [await app.ground({ address }), await app.user()];
    await app.book(player, ground, app.at(2, '11:00'));
    const [event] = await eventsAt(await addressFor(player));
    assert.equal(event.location, `${ground.name}, ${address}`);
  }
});
