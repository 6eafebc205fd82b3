import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { describeNotice } from '#rules/notices.js';
import { DAY, HOUR, MINUTE, minus } from '#rules/time.js';
import { assertRefused, createClient } from './support/client.js';
import { startMailServer } from './support/gateways.js';
import { serverForFile, serverForTest, times } from './support/suite.js';

const app = await serverForFile();
app.clock.freeze();

const NO_SHOW = { played: false, reason: 'They never came' };
const score = (homeScore, awayScore) => ({ homeScore, awayScore });
const standing = (match) => [match.resultState, match.homeScore, match.awayScore];
const afresh = async ({ contact }) => createClient(app.url, await app.tokenFor(contact));
const pageOf = (team) => team.captain.get(`/teams/${team.id}`);
const recordOf = async (team) => Object.values((await pageOf(team)).record).join('-');
const heard = async (person) =>
  (await app.notices(person))
    .filter(({ type }) => type.startsWith('result_'))
    .map((notice) => describeNotice(app.context.t, notice));

async function scene(hoursLater = 5) {
  const kings = await app.team({ name: 'Kings', size: 3 });
  const bulls = await app.team({ name: 'Bulls', size: 3 });
  const { id } = await app.match(kings, bulls, { inHours: 3 });
  app.clock.advance(hoursLater * HOUR);
  const post = (action) => (team, body) =>
    team.captain.call('POST', `/matches/${id}/${action}`, body);
  const read = () => kings.captain.get(`/matches/${id}`);
  return {
    id,
    kings,
    bulls,
    read,
    report: post('result'),
    rate: post('rating'),
    cancel: post('cancel'),
  };
}

test('kick-off ends cancelling and starts reporting', async () => {
  const { kings, bulls, report, cancel } = await scene(0);
  await assertRefused(report(kings, score(1, 0)), 422, 'match_not_started');
  app.clock.advance(3 * HOUR);
  await assertRefused(cancel(bulls, { reason: 'We are losing' }), 422, 'report_not_played');
  await assertRefused(report(kings, score(-1, 0)), 422, 'not_in_range');
  await assertRefused(report(kings, { homeScore: 1 }), 422, 'required');
  await assertRefused(report(kings, { played: false, reason: ' ' }), 422, 'required');
  await assertRefused(report(kings, { ...NO_SHOW, ...score(3, 0) }), 422, 'score_without_play');
  assert.equal((await report(kings, score(1, 0))).body.status, 'completed');
});

test('the first report stands, the same from the other side is final, and players hear it', async () => {
  const { kings, bulls, report } = await scene();
  const toAgree = async (team) => (await team.captain.get('/home')).awaitingAgreement.length;
  assert.deepEqual(standing((await report(kings, score(4, 2))).body), ['reported', 4, 2]);
  assert.deepEqual([await recordOf(kings), await recordOf(bulls)], ['1-0-0', '0-0-1']);
  assert.deepEqual([await toAgree(kings), await toAgree(bulls)], [0, 1]);
  assert.match(
    (await heard(bulls.captain)).join(),
    /reported Bulls vs Kings as 2–4\. Is that right\?$/,
  );

  assert.deepEqual(standing((await report(bulls, score(4, 2))).body), ['agreed', 4, 2]);
  assert.equal((await report(bulls, score(4, 2))).status, 200, 'a retry');
  for (const team of [kings, bulls])
    await assertRefused(report(team, score(0, 9)), 422, 'score_final');
  assert.equal(await toAgree(bulls), 0);
  assert.deepEqual(await heard(kings.captain), ['Both teams agree on Kings vs Bulls: 4–2']);
  assert.deepEqual(await heard(bulls.people[1]), ['The result is in for Bulls vs Kings: 2–4']);
});

test('two that differ count for nobody, for however long, until they agree', async () => {
  const { id, kings, bulls, report, rate, read } = await scene();
  await Promise.all([report(kings, score(4, 2)), report(bulls, score(4, 5))]);
  assert.equal((await rate(kings, { level: 'hard' })).status, 201);
  app.clock.advance(20 * DAY);
  const match = await read();
  assert.deepEqual(standing(match), ['disputed', null, null]);
  assert.deepEqual(match.reports.map(({ awayScore }) => awayScore).sort(), [2, 5]);
  assert.deepEqual([await recordOf(kings), await recordOf(bulls)], ['0-0-0', '0-0-0']);
  const seen = await (await app.user()).get(`/matches/${id}`);
  assert.deepEqual([seen.resultState, seen.reports], ['disputed', undefined]);

  await report(kings, score(4, 3));
  assert.deepEqual(standing((await report(bulls, score(4, 3))).body), ['agreed', 4, 3]);
  assert.equal(await recordOf(kings), '1-0-0');
  assert.deepEqual(await heard(kings.people[1]), ['Both teams agree on Kings vs Bulls: 4–3']);
});

test('an unanswered report is final after 7 days wherever it is read, with no job', async () => {
  const { id, kings, bulls, report, read } = await scene();
  await report(kings, score(4, 2));
  app.clock.advance(7 * DAY);
  assert.equal((await bulls.captain.get('/home')).awaitingAgreement[0].id, id);
  app.clock.advance(MINUTE);
  const everywhere = [
    await read(),
    (await pageOf(kings)).recentMatches[0],
    (await kings.captain.get(`/teams/${kings.id}/matches`)).items[0],
    (await kings.captain.get('/search?q=Kings')).matches.items[0],
  ];
  assert.deepEqual(
    everywhere.map(standing),
    times(4, () => ['agreed', 4, 2]),
  );
  await assertRefused(report(bulls, score(0, 1)), 422, 'score_final');
  assert.deepEqual((await bulls.captain.get('/home')).awaitingAgreement, []);
});

test('a change at the last minute gives the other side its 7 days again, and is the last', async () => {
  const { kings, bulls, report } = await scene();
  await report(bulls, score(4, 2));
  app.clock.advance(7 * DAY - 2 * MINUTE);
  await report(bulls, score(2, 4));
  app.clock.advance(6 * DAY);
  await assertRefused(report(bulls, score(2, 5)), 422, 'report_fixed');
  assert.equal((await app.notices(kings.captain, 'result_to_confirm'))[0].readAt, null);
  assert.equal((await report(kings, score(4, 2))).body.resultState, 'disputed');
});

test('a hundred changes touch only their own report, and leave everyone one notice', async () => {
  const { kings, bulls, report, read } = await scene();
  await report(kings, score(4, 2));
  for (const goals of times(100, (n) => n + 5)) await report(bulls, score(4, goals));
  const said = (await read()).reports.map(({ teamId, awayScore }) => [teamId, awayScore]);
  assert.deepEqual(Object.fromEntries(said), { [kings.id]: 2, [bulls.id]: 104 });
  for (const person of kings.people) assert.equal((await heard(person)).length, 1);
});

test('not played is a report like any other, and gives no rating', async () => {
  const { kings, bulls, report, rate, read } = await scene();
  await report(bulls, score(0, 3));
  await rate(bulls, { level: 'easy' });
  assert.equal((await report(kings, NO_SHOW)).body.resultState, 'disputed');
  assert.equal((await pageOf(kings)).ratingsCount, 1);
  const { body } = await report(bulls, { played: false, reason: 'Our van broke down' });
  assert.deepEqual(standing(body), ['agreed', null, null]);
  await assertRefused(rate(kings, { level: 'easy' }), 422, 'match_not_played');
  const { ratingsCount, playedCount, completedCount } = await pageOf(kings);
  assert.deepEqual([ratingsCount, playedCount, completedCount], [0, 0, 1]);
  assert.deepEqual((await kings.captain.get('/home')).awaitingRating, []);
  assert.deepEqual(await heard(kings.people[1]), [
    'Both teams agree on Kings vs Bulls: not played',
  ]);

  await bulls.captain.delete('/me');
  assert.deepEqual((await read()).reports.map(({ reason }) => reason).filter(Boolean), [
    NO_SHOW.reason,
  ]);
});

test('someone who leads both teams reports for one, and rates for neither even after leaving', async () => {
  const { kings, bulls, report, rate } = await scene();
  await app.setRole(bulls, await app.join(bulls, kings.captain), 'vice_captain');
  const reportFor = ({ id }) => report(kings, { ...score(4, 2), teamId: id });
  await assertRefused(reportFor({}), 422, 'pick_team');
  await reportFor(kings);
  await assertRefused(reportFor(bulls), 422, 'reported_for_other_side');
  await assertRefused(rate(kings, { level: 'hard' }), 422, 'in_both_teams');
  await kings.captain.delete(`/teams/${bulls.id}/members/${kings.captain.id}`);
  await assertRefused(rate(kings, { level: 'hard' }), 422, 'in_both_teams');
  assert.deepEqual((await kings.captain.get('/home')).awaitingRating, []);
  assert.equal((await rate(bulls, { level: 'hard' })).status, 201);
});

test('an unscored match closes after 30 days, before and after a job has run', async () => {
  const { id, kings } = await scene(3 + 30 * 24 - 1);
  const captain = await afresh(kings.captain);
  assert.equal((await captain.get('/home')).awaitingResult[0].id, id);
  for (const step of [() => app.clock.advance(HOUR), app.runJobs]) {
    await step();
    assert.equal((await captain.get(`/matches/${id}`)).status, 'completed');
    const post = (action, body) => captain.call('POST', `/matches/${id}/${action}`, body);
    await assertRefused(post('result', score(1, 0)), 422, 'match_closed');
    await assertRefused(post('rating', { level: 'easy' }), 422, 'match_not_completed');
    const { awaitingResult, awaitingRating } = await captain.get('/home');
    assert.deepEqual([awaitingResult, awaitingRating], [[], []]);
  }
  assert.equal((await captain.get(`/teams/${kings.id}/matches`)).items[0].id, id);
});

test('a hundred unscored matches crowd no upcoming one off Home or the team’s page', async () => {
  const { id, kings, bulls } = await scene();
  const row = await app.db('matches').where({ id }).first();
  const earlier = (n) => ({
    ...row,
    id: randomUUID(),
    challengeId: null,
    startAt: minus(row.startAt, n * HOUR),
  });
  await app.db('matches').insert(times(100, earlier));
  const next = await app.match(kings, bulls, { inHours: 48 });
  const listed = [
    (await kings.captain.get('/home')).matches,
    (await pageOf(kings)).upcomingMatches,
  ];
  assert.deepEqual(
    listed.flat().map((match) => match.id),
    [next.id, next.id],
  );
});

test('a cancellation’s notice and mail say who and why, until that account is deleted', async (t) => {
  const mail = await startMailServer();
  t.after(mail.close);
  const own = await serverForTest(t, mail.env);
  const [kings, bulls] = [await own.team({ size: 2 }), await own.team()];
  const { id } = await own.match(kings, bulls, { inHours: 48 });
  const reason = 'Flooded {{team}} $t(terms.appName)';
  await kings.captain.post(`/matches/${id}/cancel`, { reason });
  await own.sendMail();
  const words = `${kings.captain.displayName} called it off: “${reason}”`;
  const told = async () =>
    describeNotice(own.context.t, (await own.notices(bulls.captain, 'match_cancelled'))[0]);
  assert.ok((await told()).endsWith(words));
  assert.ok(mail.received.at(-1).raw.includes(reason));
  await kings.captain.delete('/me');
  assert.match(await told(), /is cancelled$/);
});
