import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAILY_CAPS } from '#rules/limits.js';
import { DAY } from '#rules/time.js';
import { suspendPerson } from '../src/features/moderation/suspend.js';
import { hiddenIn, linkVisitor, wordsOn } from './support/links.js';
import { connect } from './support/socket.js';
import { serverForFile, tally, times } from './support/suite.js';

const app = await serverForFile();
const { sideLink, seriesLink, ownLink, open, submit } = linkVisitor(app);

async function scene(fields) {
  const team = await app.team({ size: 2 });
  const hari = await app.name(team, 'Hari');
  const match = await app.ownMatch(team, fields);
  const link = await sideLink(team, match);
  const at = `/matches/${match.id}`;
  const { captain } = team;
  const say = ({ id: userId }, state, path = link) => submit(path, { userId, state });
  const rowOf = async ({ id }) =>
    (await captain.get(at)).availability.find(({ userId }) => userId === id);
  return { team, captain, player: team.people[1], hari, match, link, at, say, rowOf };
}

test('a name answers, is remembered, and reaches the leaders live as by link', async (t) => {
  const { team, captain, hari, match, link, say, rowOf } = await scene();
  const live = await connect(app.url, captain.token);
  t.after(() => live.socket.close());
  const saved = await say(hari, 'yes');
  assert.deepEqual([saved.status, saved.headers.get('location')], [303, link]);
  await live.next({ name: 'changed', kind: 'match', id: match.id });
  const { state, byLink, setBy } = await rowOf(hari);
  assert.deepEqual({ state, byLink, setBy }, { state: 'yes', byLink: true, setBy: null });

  const [cookie] = saved.headers.get('set-cookie').split(';');
  assert.match(wordsOn(await open(link, cookie)), /You are in/);
  assert.match(wordsOn(await open(`${link}?as=`, cookie)), /Tap your name/);
  const nextWeek = await sideLink(team, await app.ownMatch(team, { startAt: app.at(9, '07:00') }));
  assert.equal(hiddenIn(await open(nextWeek, cookie)).userId, hari.id);

  await app.answer(match, [captain], 'no', { userId: hari.id });
  assert.equal((await rowOf(hari)).byLink, false);
  await captain.delete(`/teams/${team.id}/members/${hari.id}`);
  assert.match(wordsOn(await open(link, cookie)), /Tap your name/);
  assert.equal((await say(hari, 'yes')).status, 403);
});

test('answers by link take turns for places, and one too few clears ready', async () => {
  const { team, captain, at, link, say } = await scene({ maxPlayers: 5 });
  const names = await Promise.all(times(6, () => app.name(team)));
  const twice = [...names, ...names].map((name) => say(name, 'yes'));
  assert.deepEqual(tally(await Promise.all(twice)), { 303: 12 });
  const { availability } = await captain.post(`${at}/ready`);
  const waiting = availability.filter((each) => each.waiting).map(({ userId }) => userId);
  assert.equal(waiting.length, 1);
  const theirPage = async () => wordsOn(await open(`${link}?as=${waiting}`));
  assert.match(await theirPage(), /number 1 on the waiting list/);

  const [first, second] = names.filter(({ id }) => id !== waiting[0]);
  await say(first, 'no');
  assert.match(await theirPage(), /You are in.* would not be without your yes/);
  await say(second, 'maybe');
  assert.equal((await captain.get(at)).homeReady, false);
  const [notice] = await app.notices(captain, 'ready_cleared');
  assert.equal(notice.params.player, second.displayName);
});

test('a side’s link answers for no account, and for nobody of the other side', async () => {
  const { team, player, hari, say } = await scene();
  const rivals = await app.team();
  const match = await app.match(team, rivals);
  const link = await sideLink(team, match);
  for (const person of [player, await app.name(rivals), await app.user()]) {
    assert.equal((await say(person, 'yes', link)).status, 403);
  }
  assert.match(wordsOn(await submit(link, { state: 'yes' })), /Not saved. Tap your name first/);
  assert.equal((await say(hari, 'perhaps', link)).status, 422);
  assert.deepEqual(await app.db('availability').where({ matchId: match.id }), []);

  await say(hari, 'yes', link);
  const { availability } = await rivals.captain.get(`/matches/${match.id}`);
  assert.equal(availability.find(({ userId }) => userId === hari.id).byLink, null);
});

test('a personal link answers for its player alone, and keeps their note', async () => {
  const { team, captain, player, hari, match, say, rowOf } = await scene();
  await app.answer(match, [player], 'yes', { note: 'Late' });
  const link = await ownLink(team, match, player);
  const page = await open(`${link}?as=${hari.id}`);
  assert.match(wordsOn(page), new RegExp(`${player.displayName}, can you play`));
  for (const other of [captain, hari]) assert.equal((await say(other, 'no', link)).status, 403);

  const saved = await submit(link, { ...hiddenIn(page), state: 'maybe' });
  assert.deepEqual([saved.status, saved.headers.get('set-cookie')], [303, null]);
  const { state, note, byLink } = await rowOf(player);
  assert.deepEqual({ state, note, byLink }, { state: 'maybe', note: 'Late', byLink: true });
  await app.answer(match, [player], 'maybe', { note });
  assert.equal((await rowOf(player)).byLink, false);
});

test('a personal link never takes a player from the other side', async () => {
  const { team, player } = await scene();
  const rivals = await app.team();
  await app.join(rivals, player);
  const match = await app.match(team, rivals);
  const link = await ownLink(team, match, player);
  await app.answer(match, [player], 'yes', { teamId: rivals.id });
  const refused = await submit(link, { state: 'no' });
  assert.equal(refused.status, 403);
  assert.match(wordsOn(refused), /answered for the other team.* Answer in the app/);
});

test('a stand-in’s link hides the names that a leader added, and ends with their no', async () => {
  const { team, match, at, rowOf } = await scene();
  const guest = await app.standIn(match, team);
  assert.equal((await guest.call('GET', `${at}/link`)).status, 403);
  const link = await ownLink(team, match, guest);
  const page = await open(link);
  assert.match(wordsOn(page), /You are in.* standing in.* A player/);
  assert.doesNotMatch(page.body, /Hari/);
  assert.match(wordsOn(await submit(link, { state: 'no' })), /You have dropped out/);
  assert.equal(await rowOf(guest), undefined);
  assert.equal((await open(link)).status, 404);
});

test('no answer is taken for a time that was not shown, or after kick-off', async () => {
  const { captain, hari, link, at, say, rowOf } = await scene();
  await say(hari, 'yes');
  const stale = hiddenIn(await open(`${link}?as=${hari.id}`));
  await captain.post(`${at}/move`, { startAt: app.at(2, '09:00') });
  const refused = await submit(link, { ...stale, state: 'yes' });
  assert.equal(refused.status, 409);
  assert.match(wordsOn(refused), /has a new time.* 09:00 .* You had said Yes/);
  assert.equal((await submit(link, { ...hiddenIn(refused), state: 'maybe' })).status, 303);

  app.clock.advance(3 * DAY);
  const late = await say(hari, 'no');
  assert.equal(late.status, 422);
  assert.doesNotMatch(late.body, /<form/);
  assert.equal((await rowOf(hari)).state, 'maybe');
});

test('one player’s answer changes only so often in a day, and a repeat is free', async () => {
  const { team, hari, say, rowOf } = await scene();
  for (let count = DAILY_CAPS.link_answers.each; count > 0; count -= 1) {
    assert.equal((await say(hari, count % 2 ? 'yes' : 'no')).status, 303);
  }
  assert.equal((await say(hari, 'yes')).status, 303);
  assert.equal((await say(hari, 'no')).status, 429);
  assert.equal((await rowOf(hari)).state, 'yes');
  assert.equal((await say(await app.name(team), 'no')).status, 303);
});

test('a reset ends all of one team’s links, and its retry ends no new one', async () => {
  const { team, captain, player, hari, match, link, say } = await scene({ repeat: 'weekly' });
  const rivals = await app.team();
  const theirs = await sideLink(rivals, await app.match(team, rivals));
  const ours = [link, await seriesLink(team, match), await ownLink(team, match, player)];
  const reset = () =>
    captain.post(`/teams/${team.id}/links/reset`, undefined, { 'idempotency-key': 'once' });
  await reset();
  for (const path of ours) {
    assert.equal((await open(path)).status, 404);
    assert.equal((await say(hari, 'yes', path)).status, 404);
  }
  const fresh = await sideLink(team, match);
  await reset();
  for (const path of [fresh, theirs]) assert.equal((await open(path)).status, 200);
});

const suspend = ({ id }) =>
  app.context.transact(null, (work) => suspendPerson(work, id, app.day(0)));
const remove = ({ team, captain }, { id }) => captain.delete(`/teams/${team.id}/members/${id}`);

for (const [how, end] of Object.entries({
  removed: (made) => remove(made, made.player),
  deleted: ({ player }) => player.delete('/me'),
  suspended: ({ player }) => suspend(player),
})) {
  test(`a personal link ends when its player is ${how}`, async () => {
    const made = await scene();
    const link = await ownLink(made.team, made.match, made.player);
    await end(made);
    assert.equal((await open(link)).status, 404);
    assert.equal((await submit(link, { state: 'yes' })).status, 404);
  });
}

test('a side’s link ends when its team is hidden or disbanded', async () => {
  const [hidden, disbanded] = [await scene(), await scene()];
  await suspend(hidden.captain);
  for (const person of [disbanded.player, disbanded.captain]) await remove(disbanded, person);
  for (const { link } of [hidden, disbanded]) assert.equal((await open(link)).status, 404);
});
