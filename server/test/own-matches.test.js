import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeNotice } from '#rules/notices.js';
import { DAY, HOUR, plus } from '#rules/time.js';
import { assertRefused } from './support/client.js';
import { serverForFile, times } from './support/suite.js';

const app = await serverForFile();
const ids = (matches) => matches.map(({ id }) => id);
const goTo = (instant) => app.clock.freeze(instant);
const schedule = (team, fields) =>
  team.captain.call('POST', '/matches', {
    teamId: team.id,
    startAt: app.at(2, '07:00'),
    ...fields,
  });

test('a match among ourselves keeps the ready rule, and no notice speaks of an opponent', async () => {
  const team = await app.team({ size: 6 });
  const [, ...players] = team.people;
  const match = await app.ownMatch(team, { locationText: 'Office roof', message: 'Bring bibs' });
  assert.deepEqual([match.awayTeam, match.squads[0].message], [null, 'Bring bibs']);
  goTo(plus(match.startAt, -DAY));
  await app.runJobs();
  await app.answer(match, players, 'yes');
  await team.captain.post(`/matches/${match.id}/ready`);
  assert.equal((await app.answer(match, [players[0]], 'no')).homeReady, false);
  await team.captain.post(`/matches/${match.id}/cancel`, { reason: 'Rain' });

  const notices = [...(await app.notices(team.captain)), ...(await app.notices(players[1]))];
  const about = notices.filter(({ matchId }) => matchId);
  assert.deepEqual(
    new Set(about.map(({ type }) => type)),
    new Set([
      'match_scheduled',
      'reminder',
      'still_short',
      'minimum_reached',
      'ready_cleared',
      'match_cancelled',
    ]),
  );
  for (const notice of about) {
    assert.doesNotMatch(describeNotice(app.context.t, notice), / vs |null|\{\{| {2}|play [:,.]/);
  }
});

test('any time in the next year will do, and no other', async () => {
  const team = await app.team();
  const inTime = (ms) => schedule(team, { startAt: plus(app.clock.now(), ms) });
  for (const ms of [HOUR / 6, 365 * DAY]) assert.equal((await inTime(ms)).status, 201);
  await assertRefused(inTime(-1), 422, 'time_passed');
  await assertRefused(inTime(367 * DAY), 422, 'too_far_ahead_for_match');
});

test('only the squad sees it, before and after', async () => {
  const [team, stranger] = [await app.team({ name: 'Secretive Seven' }), await app.user()];
  const match = await app.ownMatch(team, { opponentName: 'Bank XI' });
  async function seenBy(person) {
    const { upcomingMatches, recentMatches, record } = await person.get(`/teams/${team.id}`);
    const { items } = await person.get(`/teams/${team.id}/matches`);
    const { status } = await person.call('GET', `/matches/${match.id}`);
    return [status, upcomingMatches.length, recentMatches.length, items.length, record.won];
  }
  assert.deepEqual(await seenBy(team.captain), [200, 1, 0, 0, 0]);
  assert.deepEqual(await seenBy(stranger), [404, 0, 0, 0, 0]);
  assert.deepEqual((await stranger.get('/search?q=secretive')).matches.items, []);

  goTo(match.startAt);
  await team.captain.post(`/matches/${match.id}/result`, { homeScore: 4, awayScore: 2 });
  assert.deepEqual(await seenBy(team.captain), [200, 0, 1, 1, 1]);
  assert.deepEqual(await seenBy(stranger), [404, 0, 0, 0, 0]);
  assert.equal((await team.captain.get('/home')).lastResult.id, match.id);
});

test('with no opponent it stays on Home until it is over, then completes with no score', async () => {
  const team = await app.team();
  const { id, startAt } = await app.ownMatch(team);
  async function standing() {
    const { matches, awaitingResult } = await team.captain.get('/home');
    return [(await team.captain.get(`/matches/${id}`)).status, ids(matches), awaitingResult];
  }
  goTo(plus(startAt, HOUR));
  assert.deepEqual(await standing(), ['scheduled', [id], []]);
  const score = team.captain.call('POST', `/matches/${id}/result`, { homeScore: 1, awayScore: 0 });
  await assertRefused(score, 422, 'no_score_needed');

  goTo(plus(startAt, 2 * HOUR));
  assert.deepEqual(await standing(), ['completed', [], []]);
  await app.runJobs();
  assert.deepEqual(ids((await team.captain.get(`/teams/${team.id}/matches`)).items), [id]);
  assert.deepEqual(await app.notices(team.captain, 'result_needed'), []);

  // As if that clock had been ahead.
  goTo(plus(startAt, -2 * DAY));
  await app.runJobs();
  assert.deepEqual(await standing(), ['scheduled', [id], []]);
});

test('a team’s booking gives one match, with its ground and its price as the fee', async () => {
  const [team, ground] = [await app.team(), await app.ground()];
  const startAt = app.at(2, '07:00');
  const { id: bookingId } = await app.book(team.captain, ground, startAt, { teamId: team.id });
  await assertRefused(schedule(await app.team(), { bookingId }), 422, 'booking_not_for_match');
  await assertRefused(
    schedule(team, { bookingId, startAt: app.at(2, '08:00') }),
    422,
    'booking_not_for_match',
  );
  const match = await app.ownMatch(team, { bookingId });
  assert.deepEqual(
    [match.groundId, match.booked, match.squads[0].fee],
    [ground.id, true, '1500.00'],
  );
  await assertRefused(schedule(team, { bookingId }), 409, 'booking_has_match');
});

test('a new time asks everyone again, and a new place keeps the answers', async () => {
  const team = await app.team({ size: 5 });
  const [, player] = team.people;
  const match = await app.ownMatch(team);
  const move = (terms) => team.captain.call('POST', `/matches/${match.id}/move`, terms);
  await app.answer(match, team.people, 'yes');
  await team.captain.post(`/matches/${match.id}/ready`);
  await assertRefused(move({ startAt: match.startAt, locationText: '' }), 422, 'nothing_moved');

  const { body: placed } = await move({ locationText: 'Court 2' });
  assert.deepEqual([placed.homeReady, placed.homeYesCount], [true, 5]);
  const startAt = plus(match.startAt, HOUR);
  await move({ startAt });
  const seen = await player.get(`/matches/${match.id}`);
  assert.deepEqual(
    [seen.homeReady, seen.homeYesCount, seen.myAnswer, seen.myEarlierState, seen.locationText],
    [false, 0, null, 'yes', 'Court 2'],
  );
  const told = (await app.notices(player)).filter(({ matchId }) => matchId === match.id);
  assert.deepEqual(
    told.map(({ type, params }) => [type, params.startAt]),
    [['match_moved', startAt]],
  );
});

test('a team has at most 5 series and 60 matches ahead', async () => {
  const team = await app.team();
  const statuses = async (count, fields) =>
    (await Promise.all(times(count, () => schedule(team, fields))))
      .map(({ status }) => status)
      .sort();
  assert.deepEqual(await statuses(6, { repeat: 'weekly' }), [...times(5, () => 201), 422]);
  assert.deepEqual(await statuses(41), [...times(40, () => 201), 422]);
  assert.equal((await team.captain.get(`/teams/${team.id}`)).upcomingMatches.length, 60);
  const rivals = await app.team();
  const { id, version } = await app.challenge(rivals, team);
  const accept = team.captain.call('POST', `/challenges/${id}/accept`, { version });
  await assertRefused(accept, 422, 'too_many_matches');
});
