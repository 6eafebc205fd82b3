import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sidesReadyButShort } from './support/invariants.js';
import { race, startRivals } from './support/rivals.js';
import { tally } from './support/suite.js';
import { postWanted } from './support/wanted.js';

const { app, via, close } = await startRivals();
after(close);

const ROUNDS = 6;
const calls = (person, method, path, body) => (n) => via(n, person).call(method, path, body);

/** Plays each round on a new match, in which four have said yes and `offers` outsiders have offered. */
async function eachRound({ players, offers: count, ...fields }, play) {
  const team = await app.team({ size: 5 });
  for (let round = 0; round < ROUNDS; round += 1) {
    const match = await app.ownMatch(team, fields);
    await app.answer(match, team.people.slice(0, 4), 'yes');
    const post = await postWanted(team, match, { players });
    const offers = [];
    while (offers.length < count) {
      const guest = await app.user();
      const path = await post.offer(guest);
      offers.push({ guest, path, accept: calls(team.captain, 'POST', `${path}/accept`) });
    }
    const standIns = async () =>
      (await team.captain.get(post.path)).availability.filter(({ standIn }) => standIn);
    await play({ ...post, team, offers, standIns, run: (...all) => race(round, all) });
    assert.deepEqual(await sidesReadyButShort(app.db, app.clock.now()), []);
  }
}

test('of five accepts for two places, two seat a player, and the rest are told', () =>
  eachRound({ players: 2, offers: 5 }, async ({ team, offers, run, standIns, seenBy }) => {
    const replies = await run(...offers.map(({ accept }) => accept));
    assert.deepEqual(tally(replies), { 200: 2, 409: 3 });
    assert.deepEqual([(await standIns()).length, await seenBy(team.captain)], [2, []]);
    for (const [index, { guest }] of offers.entries()) {
      assert.deepEqual(
        (await app.notices(guest)).map(({ type }) => type),
        [replies[index].status === 200 ? 'stand_in_seated' : 'offer_closed'],
      );
    }
  }));

test('a stand-in who races a member for the last place has it, or is not accepted', () =>
  eachRound({ players: 1, offers: 1, maxPlayers: 5 }, async (s) => {
    const yes = calls(s.team.people[4], 'PUT', `${s.path}/availability`, { state: 'yes' });
    const [{ status }] = await s.run(s.offers[0].accept, yes);
    const waits = (await s.standIns()).map(({ waiting }) => waiting);
    assert.deepEqual([status, waits], status === 200 ? [200, [false]] : [409, []]);
  }));

test('of an accept and a withdrawal, exactly one succeeds', () =>
  eachRound({ players: 1, offers: 1 }, async ({ offers: [offer], run, standIns }) => {
    const replies = await run(offer.accept, calls(offer.guest, 'DELETE', offer.path));
    assert.deepEqual(tally(replies), { 200: 1, 409: 1 });
    assert.equal((await standIns()).length, replies[0].status === 200 ? 1 : 0);
  }));

for (const [what, rival] of Object.entries({
  'deletes their account': (_, guest) => calls(guest, 'DELETE', '/me'),
  'is blocked': (captain, guest) => calls(captain, 'PUT', `/me/blocked/${guest.id}`),
})) {
  test(`someone who ${what} as they are accepted is not left in the squad`, () =>
    eachRound({ players: 1, offers: 1 }, async ({ team, offers: [offer], run, standIns }) => {
      const [accepted, other] = await run(offer.accept, rival(team.captain, offer.guest));
      assert.ok([200, 409].includes(accepted.status) && other.status < 300);
      assert.deepEqual(await standIns(), []);
    }));
}

test('a side is never left ready on a stand-in who was dropping out', () =>
  eachRound({ players: 1, offers: 1 }, async ({ team, path, offers: [offer], run }) => {
    await offer.accept(0);
    await run(
      calls(team.captain, 'POST', `${path}/ready`),
      calls(offer.guest, 'DELETE', `${path}/stand-ins/${offer.guest.id}`),
    );
    assert.equal((await team.captain.get(path)).homeReady, false);
  }));
