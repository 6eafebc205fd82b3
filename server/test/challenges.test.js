import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, plus } from '#rules/time.js';
import { assertRefused } from './support/client.js';
import { serverForFile, tally } from './support/suite.js';

const app = await serverForFile();
app.clock.freeze();

const pair = async () => [await app.team(), await app.team()];
const hoursAhead = (hours) => plus(app.clock.now(), hours * HOUR);
const send = (from, to, hours = 48) =>
  from.captain.call('POST', '/challenges', {
    fromTeamId: from.id,
    toTeamId: to.id,
    proposedAt: hoursAhead(hours),
  });
const step = (team, { id, version }, name, terms, headers) =>
  team.captain.call('POST', `/challenges/${id}/${name}`, { version, ...terms }, headers);

test('a challenge needs another team, of the same sport, 2 hours ahead', async () => {
  const [a, b] = await pair();
  await assertRefused(send(a, a), 422, 'same_team');
  await assertRefused(send(a, await app.team({ sport: 'cricket' })), 422, 'different_sport');
  const { message, fields } = await assertRefused(send(a, b, 1.99), 422, 'too_soon');
  assert.match(message, /at least 2 hours/);
  assert.equal(fields.proposedAt, message);
  assert.equal((await send(a, b, 2)).status, 201);
  assert.equal((await app.notices(b.captain, 'challenge_received')).length, 1);
});

test('a pair has one open challenge, whoever sends it and however fast', async () => {
  const [a, b] = await pair();
  const replies = await Promise.all([send(a, b), send(b, a), send(a, b), send(b, a)]);
  assert.deepEqual(tally(replies), { 201: 1, 422: 3 });
});

test('counters alternate, and the match takes the last terms', async () => {
  const [a, b] = await pair();
  const sent = await app.challenge(a, b, { format: '5-a-side', note: 'Bring bibs' });
  await assertRefused(step(a, sent, 'accept'), 403, 'not_your_turn');
  await assertRefused(step(b, sent, 'counter'), 422, 'terms_unchanged');
  await assertRefused(step(b, sent, 'counter', { proposedAt: hoursAhead(1) }), 422, 'too_soon');

  const proposedAt = hoursAhead(72);
  const { body: countered } = await step(b, sent, 'counter', { proposedAt });
  assert.deepEqual([countered.status, countered.lastActorTeamId], ['countered', b.id]);
  await assertRefused(step(b, countered, 'accept'), 403, 'not_your_turn');
  await assertRefused(step(a, sent, 'accept'), 409, 'terms_changed');

  const { body: accepted } = await step(a, countered, 'accept');
  const match = await b.captain.get(`/matches/${accepted.matchId}`);
  assert.deepEqual(
    [match.status, match.startAt, match.homeTeamId, match.format, match.note],
    ['scheduled', proposedAt, a.id, '5-a-side', 'Bring bibs'],
  );
});

test('an accept against a cancel has one winner, and a retried accept makes one match', async () => {
  const [a, b] = await pair();
  const raced = await app.challenge(a, b);
  const replies = await Promise.all([step(b, raced, 'accept'), step(a, raced, 'cancel')]);
  assert.deepEqual(tally(replies), { 200: 1, 422: 1 });

  const sent = await app.challenge(a, b);
  const accept = () => step(b, sent, 'accept', {}, { 'idempotency-key': 'k' });
  const [first, retry] = [await accept(), await accept()];
  assert.deepEqual([retry.status, retry.body.matchId], [200, first.body.matchId]);
});

test('a challenge can be accepted until its time, when it expires and frees the pair', async () => {
  const [[a, b], [c, d]] = [await pair(), await pair()];
  const [kept, lapsed] = [(await send(a, b, 3)).body, (await send(c, d, 3)).body];
  app.clock.advance(3 * HOUR - MINUTE);
  assert.equal((await step(b, kept, 'accept')).status, 200);
  app.clock.advance(MINUTE);
  assert.equal((await d.captain.get('/challenges?box=incoming')).items[0].status, 'expired');
  assert.deepEqual((await d.captain.get('/home')).challenges, []);
  await assertRefused(step(d, lapsed, 'accept'), 422, 'challenge_expired');
  assert.equal((await send(d, c)).status, 201);
});

test('only the side that last proposed may cancel', async () => {
  const [a, b] = await pair();
  const sent = await app.challenge(a, b);
  await assertRefused(step(b, sent, 'cancel'), 403, 'not_your_proposal');
  await b.captain.post('/notifications/read');
  assert.equal((await step(a, sent, 'cancel')).body.status, 'cancelled');
  assert.equal((await app.notices(b.captain, 'challenge_cancelled')).length, 1);
  assert.deepEqual((await a.captain.get('/challenges?box=incoming')).items, []);
  assert.equal((await a.captain.get('/challenges?box=outgoing')).items.length, 1);
});

test('a counter that is rejected or withdrawn is named as one, and makes nobody wait', async () => {
  const [a, b] = await pair();
  const countered = async () =>
    (await step(b, await app.challenge(a, b), 'counter', { locationText: 'Our court' })).body;
  await step(a, await countered(), 'reject');
  assert.equal((await app.notices(b.captain, 'counter_rejected')).length, 1);
  assert.deepEqual(await app.notices(b.captain, 'challenge_rejected'), []);
  await step(b, await countered(), 'cancel');
  assert.equal((await app.notices(a.captain, 'counter_withdrawn')).length, 1);
  assert.equal((await send(b, a)).status, 201);
});

test('neither a challenge nor a counter can be more than a year ahead', async () => {
  const [a, b] = await pair();
  const code = 'too_far_ahead_for_match';
  const { fields } = await assertRefused(send(a, b, 367 * 24), 422, code);
  assert.equal(fields.proposedAt, 'Choose a time within the next year');
  const { body: sent } = await send(a, b, 365 * 24);
  await assertRefused(step(b, sent, 'counter', { proposedAt: hoursAhead(367 * 24) }), 422, code);
});

test('an accepted challenge keeps its terms, and says where its match has moved to', async () => {
  const [a, b] = await pair();
  const { body: agreed } = await step(b, await app.challenge(a, b), 'accept');
  assert.equal(agreed.matchLocationText, agreed.locationText);
  const [ground, startAt] = [await app.ground(), app.at(5, '18:00')];
  await a.captain.post(`/matches/${agreed.matchId}/move`, { startAt, groundId: ground.id });
  await b.captain.post(`/matches/${agreed.matchId}/move/accept`, { version: 1 });
  assert.deepEqual(await b.captain.get(`/challenges/${agreed.id}`), {
    ...agreed,
    matchStartAt: startAt,
    matchGroundName: ground.name,
    matchLocationText: null,
  });
});

test('a ground with a court’s number, as 0.1.0 stored it, outlasts a new time and acceptance', async () => {
  const [a, b] = await pair();
  const { id: groundId } = await app.ground();
  const challenge = await app.challenge(a, b, { groundId });
  await app.db('challenges').where({ id: challenge.id }).update({ locationText: 'Court 3' });
  const { body: countered } = await step(b, challenge, 'counter', { proposedAt: hoursAhead(72) });
  const { body: accepted } = await step(a, countered, 'accept');
  const match = await a.captain.get(`/matches/${accepted.matchId}`);
  assert.deepEqual([match.groundId, match.locationText], [groundId, 'Court 3']);
});

test('an accepted challenge says that its match was cancelled', async () => {
  const [a, b] = await pair();
  const { body: accepted } = await step(b, await app.challenge(a, b), 'accept');
  assert.equal(accepted.matchStatus, 'scheduled');
  await b.captain.post(`/matches/${accepted.matchId}/cancel`, { reason: 'Rain' });
  assert.equal((await a.captain.get('/challenges')).items[0].matchStatus, 'cancelled');
});

test('a rejected team waits a day, and the team that rejected does not', async () => {
  const [a, b] = await pair();
  await step(b, await app.challenge(a, b), 'reject');
  await assertRefused(send(a, b), 422, 'challenge_too_soon');
  await step(b, await app.challenge(b, a), 'cancel');
  app.clock.advance(DAY);
  assert.equal((await send(a, b)).status, 201);
});
