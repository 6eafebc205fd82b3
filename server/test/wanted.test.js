import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAILY_CAPS } from '#rules/limits.js';
import { DAY } from '#rules/time.js';
import { suspendPerson } from '../src/features/moderation/suspend.js';
import { assertRefused } from './support/client.js';
import { mailingScene } from './support/mailing.js';
import { serverForFile } from './support/suite.js';
import { postWanted } from './support/wanted.js';

const app = await serverForFile();

async function scene(wanted = { players: 2 }, fields, teamFields) {
  const team = await app.team(teamFields);
  const post = await postWanted(team, await app.ownMatch(team, fields), wanted);
  return { ...post, team, captain: team.captain, stranger: await app.user() };
}
const board = async (person, query = '') => (await person.get(`/wanted?limit=100&${query}`)).items;
const isListed = async ({ stranger, match }, query) =>
  (await board(stranger, query)).some(({ matchId }) => matchId === match.id);
const heardBy = async (person) => (await app.notices(person)).map(({ type }) => type);

test('a card has the team, time, city and share, and never the typed place', async () => {
  const terms = { locationText: 'Behind Sita’s house', fee: '1500', message: 'Gate code 12' };
  const s = await scene({ players: 2, note: 'A keeper, ideally' }, terms);
  const [card] = await board(s.stranger);
  assert.deepEqual(
    [card.team.name, card.kind, card.players, card.skill, card.cityName, card.note],
    [s.team.name, 'players', 2, 'intermediate', 'Kathmandu', 'A keeper, ideally'],
  );
  assert.equal(Number(card.share), 300);

  const offer = await s.offer(s.stranger);
  await assertRefused(s.stranger.call('GET', s.path), 404, 'not_found');
  const seen = [card, await s.seenBy(s.stranger), await s.stranger.delete(offer)];
  assert.doesNotMatch(JSON.stringify(seen), /Sita|Gate/);
});

test('the board is soonest first, paged, and takes Discover’s filters', async () => {
  const cityId = await app.cityId('Pokhara');
  const ground = await app.ground({ cityId });
  const late = await scene({ opponent: true }, { startAt: app.at(5, '07:00') }, { cityId });
  const visiting = await scene({ players: 1 }, { groundId: ground.id }, { skill: 'beginner' });
  const [lateId, soonId] = [late.match.id, visiting.match.id];
  const idsFor = async (query) => (await board(late.stranger, query)).map((row) => row.matchId);

  assert.equal(await isListed(visiting), false);
  assert.equal(await isListed(visiting, 'anywhere=true'), true);
  assert.deepEqual(await idsFor(`cityId=${cityId}&scope=province`), [soonId, lateId]);
  assert.deepEqual(await idsFor(`cityOrder=${cityId}`), [soonId, lateId]);
  assert.deepEqual(await idsFor(`cityId=${cityId}&kind=opponent`), [lateId]);
  assert.deepEqual(await idsFor(`cityId=${cityId}&skill=beginner`), [soonId]);
  assert.deepEqual(await idsFor(`cityId=${cityId}&sport=cricket`), []);
  const { nextCursor } = await late.stranger.get(`/wanted?cityId=${cityId}&limit=1`);
  assert.deepEqual(await idsFor(`cityId=${cityId}&cursor=${nextCursor}`), [lateId]);
});

test('a side cannot ask for what its match has no room for', async () => {
  const s = await scene({}, { maxPlayers: 5, opponentName: 'Bank XI' });
  await app.answer(s.match, [s.captain], 'yes');
  await assertRefused(s.want({ opponent: true }), 422, 'has_opponent');
  await assertRefused(s.want({ players: 5 }), 422, 'too_many_wanted');
  await assertRefused(s.stranger.call('POST', `${s.path}/offers`, {}), 404, 'not_found');

  const { id: tournamentId } = await app.tournament();
  await app.db('matches').where({ id: s.match.id }).update({ tournamentId, awayName: null });
  await assertRefused(s.want({ opponent: true }), 422, 'opponent_is_drawn');
});

test('what a change leaves out stays as it was', async () => {
  const s = await scene({ players: 2, note: 'A keeper' });
  await s.want({ opponent: true, note: 'Friendly' });
  await s.want({ players: 3 });
  assert.deepEqual(
    (await s.seenBy(s.stranger)).map(({ players, note }) => [players, note]),
    [
      [null, 'Friendly'],
      [3, 'A keeper'],
    ],
  );
});

test('only the leaders and its sender see an offer, and a repeat is the same offer', async () => {
  const s = await scene(undefined, {}, { size: 2 });
  const offer = await s.offer(s.stranger, { note: 'Left wing' });
  assert.equal(await s.offer(s.stranger), offer);
  const [{ offers }] = await s.seenBy(s.captain);
  assert.deepEqual(
    offers.map(({ userId, note }) => [userId, note]),
    [[s.stranger.id, 'Left wing']],
  );
  assert.equal((await app.notices(s.captain, 'player_offered')).length, 1);
  for (const other of [s.team.people[1], await app.user()]) {
    assert.doesNotMatch(JSON.stringify(await s.seenBy(other)), /Left wing/);
  }
  await assertRefused(s.captain.call('POST', `${s.path}/offers`, {}), 409, 'already_in_match');
});

test('withdrawing leaves no notice, and offering again is capped', async () => {
  const s = await scene();
  let offer;
  for (let count = 0; count < DAILY_CAPS.offers.each; count += 1) {
    await s.stranger.delete((offer = await s.offer(s.stranger)));
  }
  await s.stranger.delete(offer);
  assert.deepEqual(await heardBy(s.captain), []);
  await assertRefused(s.captain.call('POST', `${offer}/accept`), 409, 'offer_withdrawn');
  await assertRefused(s.stranger.call('POST', `${s.path}/offers`, {}), 429, 'daily_offers_each');
});

test('a declined player is told once, and cannot offer again', async () => {
  const s = await scene();
  const offer = await s.offer(s.stranger);
  await s.captain.post(`${offer}/decline`);
  await s.captain.post(`${offer}/decline`);
  assert.deepEqual(await heardBy(s.stranger), ['offer_declined']);
  await assertRefused(s.stranger.call('DELETE', offer), 409, 'offer_declined');
  await assertRefused(s.stranger.call('POST', `${s.path}/offers`, {}), 409, 'offer_declined');
});

test('where both sides need players, an offer names its side', async () => {
  const [home, away, player] = [await app.team(), await app.team(), await app.user()];
  const match = await app.match(home, away);
  await postWanted(home, match, { players: 1 });
  const s = await postWanted(away, match, { players: 1 });
  await assertRefused(player.call('POST', `${s.path}/offers`, {}), 422, 'pick_team');
  const offer = await s.offer(player, { forTeamId: away.id });
  assert.deepEqual(
    (await s.seenBy(home.captain)).flatMap(({ offers }) => offers),
    [],
  );
  assert.equal((await home.captain.call('POST', `${offer}/decline`)).status, 403);
});

test('a post follows a move, and those who wait hear of it once', async () => {
  const s = await scene();
  await s.offer(s.stranger);
  const startAt = app.at(3, '18:00');
  await s.captain.post(`${s.path}/move`, { startAt });
  await app.runJobs();
  const [told] = await app.notices(s.stranger);
  await app.runJobs();
  assert.deepEqual(await app.notices(s.stranger), [told]);
  assert.deepEqual([told.type, told.params.startAt], ['offer_match_moved', startAt]);
  const [post] = await s.seenBy(s.stranger);
  assert.deepEqual([post.startAt, post.myOffers[0].status], [startAt, 'waiting']);
});

test('a block ends an offer, hides the post and refuses another', async () => {
  const s = await scene();
  const offer = await s.offer(s.stranger);
  await s.captain.put(`/me/blocked/${s.stranger.id}`);
  assert.deepEqual((await s.seenBy(s.captain))[0].offers, []);
  assert.equal(await isListed(s), false);
  await assertRefused(s.captain.call('POST', `${offer}/accept`), 409, 'offer_closed');
  await assertRefused(s.stranger.call('POST', `${s.path}/offers`, {}), 403, 'blocked');
  await app.runJobs();
  assert.deepEqual(await heardBy(s.captain), []);
});

test('deleting an account takes its offer, its notes and the notice of it', async () => {
  const s = await scene({ players: 1, note: 'Ring me' }, {}, { size: 2 });
  const heir = s.team.people[1];
  await app.setRole(s.team, heir, 'vice_captain');
  await s.offer(s.stranger, { note: 'Ring me too' });
  for (const person of [s.stranger, s.captain]) await person.delete('/me');
  const stored = [await app.db('wanted_posts'), await app.db('offers')];
  assert.doesNotMatch(JSON.stringify(stored), /Ring me/);
  assert.deepEqual((await s.seenBy(heir))[0].offers, []);
  await app.runJobs();
  assert.deepEqual(await app.notices(heir, 'player_offered'), []);
  assert.deepEqual(await app.db('notices').where({ userId: s.stranger.id }), []);
});

const suspend = ({ id }) =>
  app.context.transact(null, (work) => suspendPerson(work, id, app.day(0)));

test('suspending its sender ends an offer, and takes back the notice of it', async () => {
  const s = await scene();
  const offer = await s.offer(s.stranger);
  await suspend(s.stranger);
  await assertRefused(s.captain.call('POST', `${offer}/accept`), 409, 'offer_closed');
  await app.runJobs();
  assert.deepEqual(await heardBy(s.captain), []);
});

test('a post’s note is kept from whoever blocks its writer, and from all once they are suspended', async () => {
  const s = await scene({ players: 1, note: 'Ring me' }, {}, { size: 2 });
  await app.setRole(s.team, s.team.people[1], 'vice_captain');
  const readers = [s.stranger, await app.user()];
  const notes = () => Promise.all(readers.map(async (each) => (await s.seenBy(each))[0].note));
  await s.stranger.put(`/me/blocked/${s.captain.id}`);
  assert.deepEqual(await notes(), [null, 'Ring me']);
  await suspend(s.captain);
  assert.deepEqual(await notes(), [null, null]);
});

test('posting and taking down over and over is capped, but editing is not', async () => {
  const s = await scene({});
  for (let count = 0; count < DAILY_CAPS.posts.each; count += 1) {
    for (const players of [1, 2, 0]) assert.equal((await s.want({ players })).status, 200);
  }
  await assertRefused(s.want({ players: 1 }), 429, 'daily_posts_each');
});

test('an offer is mailed unless it is withdrawn first, as are a new time and the accept', async (t) => {
  const { app: own, team, captain, mailsTo } = await mailingScene(t);
  const match = await own.ownMatch(team, { locationText: 'Behind Sita’s house' });
  const [s, guest] = [await postWanted(team, match, { players: 1 }), await own.user()];
  const textsTo = async (person) => {
    await own.runJobs();
    await own.sendMail();
    return mailsTo(person)
      .map(({ text }) => text)
      .join();
  };
  await guest.delete(await s.offer(guest));
  assert.equal(await textsTo(captain), '');
  const offer = await s.offer(guest);
  assert.match(await textsTo(captain), /offers to play for/);

  await captain.post(`${s.path}/move`, { startAt: own.at(3, '18:00') });
  const moved = await textsTo(guest);
  assert.match(moved, /moved the match.*18:00/);
  assert.doesNotMatch(moved, /Sita/);
  await captain.post(`${offer}/accept`);
  assert.match(await textsTo(guest), /You are standing in.*18:00/);
});

const ENDINGS = {
  'is taken down': [(s) => s.want({ players: 0 })],
  'is filled by the team’s own players': [(s) => app.answer(s.match, s.team.people, 'yes')],
  'loses its match': [
    (s) => s.captain.post(`${s.path}/cancel`, { reason: 'Rain' }),
    'offer_match_cancelled',
  ],
  'reaches kick-off': [() => app.clock.advance(3 * DAY)],
};
for (const [name, [end, type = 'offer_closed']] of Object.entries(ENDINGS)) {
  test(`a post that ${name} closes at once, and those who wait are told`, async () => {
    const s = await scene(undefined, { maxPlayers: 5 }, { size: 5 });
    const late = await app.user();
    await s.offer(s.stranger);
    await end(s);
    assert.equal(await isListed(s), false);
    assert.deepEqual(await s.seenBy(late), []);
    assert.equal((await s.seenBy(s.stranger))[0].myOffers[0].status, 'closed');
    await assertRefused(late.call('POST', `${s.path}/offers`, {}), 409, 'post_closed');
    await app.runJobs();
    await app.runJobs();
    assert.deepEqual(await heardBy(s.stranger), [type]);
    assert.deepEqual(await app.notices(s.captain, 'player_offered'), []);
  });
}
