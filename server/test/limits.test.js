import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAILY_CAPS } from '#rules/limits.js';
import { HOUR } from '#rules/time.js';
import { assertRefused } from './support/client.js';
import { asForm, quarters } from './support/pictures.js';
import { startRivals } from './support/rivals.js';
import { tally, times } from './support/suite.js';

const { app, via, advance, close } = await startRivals();
after(close);

const aliases = (name, count, profile) =>
  Promise.all(times(count, (n) => app.user({ contact: `${name}+${n}@example.com`, ...profile })));

/** `count` calls at once, shared among these people and both servers. */
const together = (count, people, path, bodyOf) =>
  Promise.all(
    times(count, async (n) =>
      via(n, people[n % people.length]).call('POST', path, await bodyOf(n)),
    ),
  );

const newTeam = async (person) => person.call('POST', '/teams', await app.teamFields());
const leave = ({ id, captain }) => captain.delete(`/teams/${id}/members/${captain.id}`);
const cup = (from, to) => ({
  name: 'Cup',
  sport: 'futsal',
  startDate: app.day(from),
  endDate: app.day(to),
});

test('a mailbox makes ten teams a day, across its tags, servers and deleted accounts', async () => {
  const people = await aliases('maker', 3);
  const replies = await together(14, people, '/teams', () => app.teamFields());
  assert.deepEqual(tally(replies), { 201: 10, 429: 4 });

  for (const person of people) await person.delete('/me');
  const again = await app.user({ contact: 'maker@example.com' });
  await advance(23 * HOUR);
  const { message } = await assertRefused(newTeam(again), 429, 'daily_teams');
  assert.match(message, /^You can create 10 teams a day\. Try again after \w/);
  assert.doesNotMatch(JSON.stringify(await app.db('daily_counts')), /maker|example/);
  assert.equal((await newTeam(await app.user({ contact: 'maker@example.org' }))).status, 201);
  await advance(HOUR);
  assert.equal((await newTeam(again)).status, 201);
});

test('neither a retry nor a refused try is counted', async () => {
  const [person, fields] = [await app.user(), await app.teamFields()];
  for (let n = 0; n < 12; n += 1) {
    await person.post('/teams', fields, { 'idempotency-key': 'once' });
    await assertRefused(person.call('POST', '/teams', fields), 409, 'username_taken');
  }
  const replies = await together(10, [person], '/teams', () => app.teamFields());
  assert.deepEqual(tally(replies), { 201: 9, 429: 1 });
  await person.post('/teams', fields, { 'idempotency-key': 'once' });
});

test('a team archived with no match frees its images and all its usernames', async () => {
  const picture = await quarters(200, 200).png().toBuffer();
  for (const hasMatch of [false, true]) {
    const team = await app.team();
    const { id, captain } = team;
    const { logoUrl } = await captain.put(`/teams/${id}/logo`, asForm(picture));
    const renamed = await captain.patch(`/teams/${id}`, { username: `renamed_${hasMatch}` });
    if (hasMatch) await app.match(team, await app.team());
    await leave(team);
    assert.equal((await captain.call('GET', logoUrl)).status, hasMatch ? 200 : 404);
    for (const { username } of [team, renamed]) {
      const reply = await captain.call('POST', '/teams', await app.teamFields({ username }));
      assert.equal(reply.status, hasMatch ? 409 : 201);
    }
  }
});

test('a mailbox holds 10 future bookings at a ground, and 20 in all', async () => {
  const people = await aliases('booker', 3);
  const grounds = await Promise.all(times(3, () => app.ground()));
  const slot = (ground, n) => ({ groundId: ground.id, startAt: app.at(n + 1, '18:00') });
  for (const ground of grounds.slice(0, 2)) {
    const replies = await together(12, people, '/bookings', (n) => slot(ground, n));
    assert.deepEqual(tally(replies), { 201: 10, 422: 2 });
  }
  const oneMore = () => people[0].call('POST', '/bookings', slot(grounds[2], 0));
  await assertRefused(oneMore(), 422, 'too_many_bookings_in_all');
  const { items } = await people[1].get('/bookings');
  await people[1].post(`/bookings/${items[0].id}/cancel`, {});
  assert.equal((await oneMore()).status, 201);
});

test('an organiser has 20 unfinished tournaments, of a year at most, even by editing', async () => {
  const people = await aliases('organiser', 3, { role: 'owner' });
  const [organiser] = people;
  const create = (fields) => organiser.call('POST', '/tournaments', fields);
  await assertRefused(create(cup(1, 368)), 422, 'tournament_too_long');
  const replies = await together(22, people, '/tournaments', () => cup(1, 366));
  assert.deepEqual(tally(replies), { 201: 20, 422: 2 });

  const past = await app.tournament({ organiser, from: -9 });
  const edit = (fields) => organiser.call('PATCH', `/tournaments/${past.id}`, fields);
  await assertRefused(edit({ endDate: app.day(1) }), 422, 'too_many_tournaments');
  await assertRefused(edit({ startDate: '2001-01-01' }), 422, 'tournament_too_long');
  await together(DAILY_CAPS.tournaments.all - 21, people, '/tournaments', () => cup(-9, -8));
  await assertRefused(create(cup(-9, -8)), 429, 'daily_tournaments');
});

test('Home features one tournament of each organiser, those that start soon first', async () => {
  const profile = { role: 'owner', cityId: await app.cityId('Pokhara') };
  const hold = async (from, to, organiser) =>
    (await app.tournament({ from, to, organiser: organiser ?? (await app.user(profile)) })).id;
  const [hog, alias] = await aliases('hog', 2, profile);
  await hold(-300, 60, hog);
  await hold(6, 7, alias);
  await hold(200, 201);
  const expected = [await hold(-1, 1), await hold(5, 6, hog), await hold(-100, 100)];
  const { tournaments } = await hog.get('/home');
  assert.deepEqual(
    tournaments.map(({ id }) => id),
    expected,
  );
});
