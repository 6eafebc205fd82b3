import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { DAY, HOUR, plus } from '#rules/time.js';
import { assertRefused } from './support/client.js';
import { onPostgres } from './support/database.js';
import { asForm, quarters } from './support/pictures.js';
import { connect } from './support/socket.js';
import { serverForFile } from './support/suite.js';
import { tablesHolding } from './support/traces.js';

const folder = mkdtempSync(path.join(tmpdir(), 'erasure-'));
const app = await serverForFile(onPostgres ? {} : { DATA_DIR: folder });
after(() => rmSync(folder, { recursive: true }));

const MARKER = /zqmark/i;
const marked = (what) => `Zqmark ${what}`;

// Read by another process: closing a file in this one would drop SQLite's locks on it.
const filesHoldingMarker = () =>
  readdirSync(folder).filter((name) =>
    MARKER.test(
      execFileSync('cat', [path.join(folder, name)], { encoding: 'latin1', maxBuffer: Infinity }),
    ),
  );

async function typeInTeams(me, rivals) {
  const picture = await quarters(600, 600).png().toBuffer();
  for (const hasLeft of [true, false]) {
    const alone = await app.team({ captain: me, description: marked('description') });
    for (const kind of ['logo', 'banner'])
      await me.put(`/teams/${alone.id}/${kind}`, asForm(picture));
    await app.name(alone, marked('guest'));
    await app.match(alone, rivals, { locationText: marked('yard') });
    if (hasLeft) await me.delete(`/teams/${alone.id}/members/${me.id}`);
  }
  await me.post('/teams/join', { username: rivals.username, note: marked('request') });
}

async function typeInMatches(me, mine, rivals) {
  const terms = { locationText: marked('home'), format: marked('fives'), note: marked('note') };
  const own = { locationText: marked('roof'), opponentName: 'Bank XI', message: marked('bibs') };
  const past = await app.match(mine, rivals, { ...terms, inHours: 3 });
  const scored = await app.ownMatch(mine, { ...own, startAt: plus(app.clock.now(), HOUR) });
  await app.answer(past, [me], 'yes', { note: marked('answer') });
  app.clock.advance(4 * HOUR);
  await me.post(`/matches/${past.id}/result`, { played: false, reason: marked('rain') });
  await me.post(`/matches/${scored.id}/result`, { homeScore: 2, awayScore: 1 });

  const weekly = `/matches/${(await app.ownMatch(mine, { repeat: 'weekly' })).id}`;
  const scope = 'following';
  await me.patch(`${weekly}/squad`, { message: marked('boots'), scope });
  await me.post(`${weekly}/move`, { locationText: marked('moved'), scope });
  await app.ownMatch(mine, { ...own, repeat: 'weekly' });
  app.clock.advance(7 * DAY);
  await app.runJobs();

  const moved = `/matches/${(await app.match(rivals, mine)).id}`;
  const { move } = await me.post(`${moved}/move`, { locationText: marked('proposal') });
  await rivals.captain.post(`${moved}/move/accept`, { version: move.version });
  // The other side's proposal of a time, and its counter, each carry the place along.
  await rivals.captain.post(`${moved}/move`, { startAt: app.at(5, '07:00') });
  await me.post(`${moved}/cancel`, { reason: marked('cancelled') });
  const sent = await app.challenge(rivals, mine);
  await me.post(`/challenges/${sent.id}/counter`, { ...terms, version: 1 });
  const proposedAt = app.at(6, '07:00');
  await rivals.captain.post(`/challenges/${sent.id}/counter`, { ...terms, proposedAt, version: 2 });
  await me.post(`/challenges/${sent.id}/accept`, { version: 3 });

  const { socket } = await connect(app.url, me.token);
  for (const { id } of (await me.get('/conversations')).items) {
    await socket.emitWithAck('message:send', { conversationId: id, text: marked('message') });
  }
}

async function typeAsOwner(me) {
  const ground = await app.ground({ owner: me, address: marked('road') });
  const closed = await app.ground({ owner: me, address: marked('lane') });
  await me.patch(`/grounds/${closed.id}`, { active: false });
  const hour = { startAt: app.at(2, '06:00'), endAt: app.at(2, '07:00') };
  await me.post(`/grounds/${ground.id}/blocks`, { ...hour, reason: marked('block') });
  for (const [person, where] of [
    [me, await app.ground()],
    [await app.user(), ground],
  ]) {
    const { id } = await app.book(person, where, app.at(2, '09:00'));
    await me.post(`/bookings/${id}/cancel`, { reason: marked('booking') });
  }
  const { id } = await app.tournament({
    organiser: me,
    locationText: marked('field'),
    description: marked('cup'),
    entryInfo: marked('entry'),
  });
  await me.post(`/tournaments/${id}/cancel`, { reason: marked('off') });
}

test('nothing that a deleted person typed is in any table or file, with the server running', async () => {
  const profile = { username: 'zqmark_me', displayName: marked('Me'), role: 'owner' };
  const me = await app.user({ ...profile, contact: 'zqmark@example.com' });
  const [mine, rivals] = [await app.team({ captain: me, size: 2 }), await app.team()];
  await typeInTeams(me, rivals);
  await typeInMatches(me, mine, rivals);
  await typeAsOwner(me);
  assert.equal((await tablesHolding(app.db, MARKER)).length, 16);
  if (!onPostgres) assert.equal(filesHoldingMarker().length, 2);

  await me.delete('/me');
  assert.deepEqual(await tablesHolding(app.db, MARKER), []);
  assert.deepEqual(filesHoldingMarker(), []);
  assert.deepEqual(await app.db('images'), []);
  assert.deepEqual(await app.db('grounds').where({ ownerId: me.id }).distinct('lat', 'lng'), [
    { lat: 27.7, lng: 85.3 },
  ]);
});

test('the preview says what is called off or loses its place, and those affected are told', async () => {
  const me = await app.user({ role: 'owner' });
  const mine = await app.team({ captain: me, size: 2, description: 'Since 2019' });
  const [rivals, heir] = [await app.team(), mine.people[1]];
  const typed = await app.match(mine, rivals);
  const theirs = await app.match(rivals, mine, { locationText: 'Their school' });
  await me.post(`/matches/${theirs.id}/move`, { locationText: 'My roof' });
  const weekly = await app.ownMatch(mine, { locationText: 'My roof', repeat: 'weekly' });
  const over = await app.tournament({ organiser: me, from: -5 });
  const early = await me.get('/me/deletion');
  const cup = await app.tournament({ organiser: me });
  await me.post(`/tournaments/${cup.id}/teams`, { username: rivals.username });
  await assertRefused(
    me.call('DELETE', `/me?shown=${early.consequences}`),
    409,
    'consequences_changed',
  );

  const { tournaments, places, placeCount, consequences } = await me.get('/me/deletion');
  assert.deepEqual(places.sort(), [typed.locationText, 'My roof']);
  assert.deepEqual([tournaments, placeCount], [[{ id: cup.id, name: cup.name }], 5]);
  await me.delete(`/me?shown=${consequences}`);

  const toldOf = async (person) =>
    (await app.notices(person, 'match_place_erased')).map(({ matchId }) => matchId).sort();
  assert.deepEqual(await toldOf(heir), [typed.id, weekly.id].sort());
  assert.deepEqual(await toldOf(rivals.captain), [typed.id]);
  const kept = await heir.get(`/matches/${theirs.id}`);
  assert.deepEqual([kept.locationText, kept.move], ['Their school', null]);
  for (const type of ['move_cancelled', 'tournament_cancelled']) {
    assert.equal((await app.notices(rivals.captain, type)).length, 1, type);
  }
  assert.ok(!JSON.stringify(await heir.get('/home')).includes(cup.id));
  assert.equal((await heir.get(`/tournaments/${over.id}`)).cancelledAt, null);
  assert.equal((await heir.get(`/teams/${mine.id}`)).description, 'Since 2019');
});
