import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '#rules/time.js';
import { serverForFile } from './support/suite.js';

const app = await serverForFile();

/** The types of a person's unread notices, newest first. The inbox and the badge must agree. */
async function unreadOf(person) {
  const unread = (await app.notices(person)).filter(({ readAt }) => !readAt);
  assert.equal((await person.get('/home')).unreadCount, unread.length);
  return unread.map(({ type }) => type);
}

const assertUnread = async (person, ...types) => assert.deepEqual(await unreadOf(person), types);
const readAll = (person) => person.post('/notifications/read');
const leave = (team, person) => person.delete(`/teams/${team.id}/members/${person.id}`);

/** A team, and a vice-captain who has read everything so far. */
async function teamWithVice(size = 2) {
  const team = await app.team({ size });
  const vice = team.people[1];
  await app.setRole(team, vice, 'vice_captain');
  await readAll(vice);
  return [team, vice];
}

async function step(team, { id }, name, body) {
  app.clock.advance(MINUTE);
  const { version } = await team.captain.get(`/challenges/${id}`);
  return team.captain.post(`/challenges/${id}/${name}`, { version, ...body });
}

test('"Can you play?" and its reminder count until they are answered, and stay in the inbox', async () => {
  const [team, player] = await teamWithVice();
  const match = await app.match(team, await app.team());
  await assertUnread(player, 'match_scheduled');
  await app.answer(match, [player], 'maybe');
  await assertUnread(player);
  await team.captain.post(`/matches/${match.id}/remind`);
  await assertUnread(player, 'reminder');
  await app.answer(match, [player], 'no');
  await assertUnread(player);
  assert.equal((await app.notices(player, 'match_scheduled')).length, 1);
});

test('a cancellation takes the place of the question', async () => {
  const [team, player] = await teamWithVice();
  const match = await app.match(team, await app.team());
  await team.captain.post(`/matches/${match.id}/cancel`, { reason: 'Rain' });
  await assertUnread(player, 'match_cancelled');
});

test('a former team’s notices stop counting, and rejoining does not bring them back', async () => {
  const [team, vice] = await teamWithVice();
  await (await app.user()).post('/teams/join', { username: team.username });
  await app.match(team, await app.team());
  await assertUnread(vice, 'match_scheduled', 'join_requested');
  await leave(team, vice);
  await assertUnread(vice);
  app.clock.advance(MINUTE);
  await app.join(team, vice);
  await assertUnread(vice, 'match_scheduled', 'join_approved');
});

test('a demoted leader is left with only the news of it', async () => {
  const [team, vice] = await teamWithVice();
  await (await app.user()).post('/teams/join', { username: team.username });
  await app.challenge(await app.team(), team);
  await assertUnread(vice, 'challenge_received', 'join_requested');
  await app.setRole(team, vice, 'player');
  await assertUnread(vice, 'role_changed_player');
});

test('a removal counts until its reader asks again', async () => {
  const [team, vice] = await teamWithVice();
  await team.captain.delete(`/teams/${team.id}/members/${vice.id}`);
  await assertUnread(vice, 'member_removed');
  app.clock.advance(DAY);
  await vice.post('/teams/join', { username: team.username });
  await assertUnread(vice);
  await team.captain.post(`/teams/${team.id}/members/${vice.id}/decline`);
  await assertUnread(vice, 'join_declined');
});

test('only the terms that wait for this side count, whichever leader answered', async () => {
  const [[team, vice], rivals] = [await teamWithVice(), await app.team()];
  const challenge = await app.challenge(rivals, team);
  await step(team, challenge, 'counter', { locationText: 'Ours' });
  await assertUnread(vice);
  await step(rivals, challenge, 'counter', { locationText: 'Theirs' });
  await assertUnread(vice, 'challenge_countered');
  await step(team, challenge, 'reject');
  await assertUnread(vice);
  await assertUnread(rivals.captain, 'challenge_rejected');
});

test('notices lapse by the clock, with no job, and Home says when', async () => {
  const [team, vice] = await teamWithVice();
  const match = await app.match(team, await app.team(), { inHours: 5 });
  const challenge = await app.challenge(await app.team(), team, { inHours: 3 });
  const changesAt = async () => (await vice.get('/home')).unreadChangesAt;
  assert.equal(await changesAt(), challenge.proposedAt);
  app.clock.advance(3 * HOUR);
  await assertUnread(vice, 'match_scheduled');
  assert.equal(await changesAt(), match.startAt);
  app.clock.advance(2 * HOUR);
  await assertUnread(vice);
  assert.equal(await changesAt(), null);

  app.clock.advance(DAY);
  await app.runJobs();
  await assertUnread(vice, 'result_needed');
  await team.captain.post(`/matches/${match.id}/result`, { homeScore: 1, awayScore: 0 });
  await assertUnread(vice, 'result_entered');
});

test('news about ready counts while a leader still has something to do about it', async () => {
  const [team, vice] = await teamWithVice(5);
  const fifth = team.people[4];
  const match = await app.match(await app.team(), team, { inHours: 25 });
  const markReady = () => team.captain.post(`/matches/${match.id}/ready`);
  await app.answer(match, team.people.slice(0, 4), 'yes');
  app.clock.advance(2 * HOUR);
  await app.runJobs();
  await assertUnread(vice, 'still_short');
  await app.answer(match, [fifth], 'yes');
  await assertUnread(vice, 'minimum_reached');
  await markReady();
  await assertUnread(vice);

  for (let round = 0; round < 2; round++) {
    await app.answer(match, [fifth], 'no');
    await assertUnread(vice, 'ready_cleared');
    app.clock.advance(MINUTE);
    await app.answer(match, [fifth], 'yes');
    await markReady();
    await assertUnread(vice);
  }
});

test('a booking that was given up, or an entry that was removed, is no longer news', async () => {
  const [ground, team] = [await app.ground(), await app.team()];
  const booking = await app.book(team.captain, ground, app.at(2, '18:00'));
  await assertUnread(ground.owner, 'booking_made');
  await team.captain.post(`/bookings/${booking.id}/cancel`);
  await assertUnread(ground.owner);

  const { id, organiser } = await app.tournament();
  await organiser.post(`/tournaments/${id}/teams`, { username: team.username });
  await assertUnread(team.captain, 'tournament_entered');
  await organiser.delete(`/tournaments/${id}/teams/${team.id}`);
  await assertUnread(team.captain);
});
