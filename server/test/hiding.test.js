import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { describeNotice } from '#rules/notices.js';
import { createTeam } from '../src/features/teams/actions.js';
import { runCommand, scratch } from './support/cli.js';
import { assertRefused } from './support/client.js';
import { onPostgres } from './support/database.js';
import { asForm, quarters } from './support/pictures.js';
import { connect } from './support/socket.js';
import { serverForTest } from './support/suite.js';

const picture = await quarters(30, 30).png().toBuffer();

test('the operator’s commands, beside a running server', async (t) => {
  const folder = onPostgres ? {} : { DATA_DIR: await scratch(t) };
  const app = await serverForTest(t, folder);
  const tryCommand = (...args) => runCommand({ ...folder, DATABASE_URL: app.databaseUrl }, ...args);
  async function command(...args) {
    const { code, output } = await tryCommand(...args);
    assert.equal(code, 0, output);
    return output;
  }
  const stranger = await app.user();
  const statusOf = async (path) => (await stranger.call('GET', path)).status;
  const wasTold = async (person, type) =>
    assert.equal((await app.notices(person, type)).length, 1, type);
  async function shows(expected, words, paths, person = stranger) {
    for (const path of paths) {
      assert.equal(String((await person.call('GET', path)).bytes).includes(words), expected, path);
    }
  }

  await t.test('a hidden team is nowhere, does no business, and comes back', async () => {
    const team = await app.team({ name: 'Vile Eleven', size: 2 });
    const { id, username, captain } = team;
    const [rival, other, asker] = [await app.team(), await app.team(), await app.user()];
    const { logoUrl } = await captain.put(`/teams/${id}/logo`, asForm(picture));
    const [played, match] = [
      await app.match(team, rival),
      await app.match(rival, team, { inHours: 99 }),
    ];
    await app.db('matches').where({ id: played.id }).update({ status: 'completed' });
    await app.challenge(team, other);
    // An unread challenge is taken back without a word.
    await other.captain.post('/notifications/read');
    await asker.post('/teams/join', { username });
    const cup = await app.tournament({ from: 60 });
    await cup.organiser.post(`/tournaments/${cup.id}/teams`, { username });
    const paths = [
      ...['/teams', '/search?q=vile', `/search?q=${rival.username}`, `/t/${username}`],
      ...[`/teams/${id}`, `/teams/${rival.id}`, `/teams/look-up?username=${username}`],
      ...[`/players/${captain.id}`, `/tournaments/${cup.id}`, `/matches/${played.id}`],
    ];
    await shows(true, 'Vile', paths);
    const live = await connect(app.url, rival.captain.token);

    await command('hide', 'team', id);
    await shows(false, 'Vile', paths);
    await shows(
      false,
      'Vile',
      ['/home', '/notifications', '/conversations', '/challenges'],
      other.captain,
    );
    for (const path of [logoUrl, `${logoUrl}/preview`]) assert.equal(await statusOf(path), 404);
    assert.equal((await rival.captain.get(`/matches/${match.id}`)).status, 'cancelled');
    await wasTold(other.captain, 'challenge_cancelled');
    await wasTold(asker, 'team_archived');
    await wasTold(team.people[1], 'team_hidden');
    assert.ok((await captain.get(`/teams/${id}`)).hiddenAt);
    await app.runJobs();
    await live.next({ name: 'notice:new', type: 'match_cancelled' });

    await assertRefused(asker.call('POST', '/teams/join', { username }), 404, 'team_not_found');
    await assert.rejects(app.challenge(team, other), /team_hidden/);
    await assert.rejects(app.challenge(other, team), /team_hidden/);
    await assert.rejects(app.ownMatch(team), /team_hidden/);
    await assert.rejects(captain.put(`/teams/${id}/logo`, asForm(picture)), /team_hidden/);

    await command('unhide', 'team', `@${username}`);
    await shows(true, 'Vile', paths);
    assert.equal(await statusOf(logoUrl), 200);
    await wasTold(captain, 'team_shown');
  });

  await t.test('a hidden ground loses its bookings, and its owner cannot reopen it', async () => {
    const ground = await app.ground({ name: 'Fake Arena' });
    const path = `/grounds/${ground.id}`;
    const { photos } = await ground.owner.post(`${path}/photos`, asForm(picture));
    const booking = await app.book(stranger, ground, app.at(2, '18:00'));
    const paths = [
      '/grounds',
      `/grounds?ids=${ground.id}`,
      '/grounds/pins',
      '/search?q=fake',
      path,
    ];

    await command('hide', 'ground', ground.id);
    assert.ok((await ground.owner.patch(path, { active: true })).hiddenAt);
    await shows(false, ground.id, paths);
    assert.equal(await statusOf(photos[0]), 404);
    const [notice] = await app.notices(stranger, 'booking_cancelled');
    assert.match(describeNotice(app.context.t, notice), /this service have hidden Fake Arena$/);
    await wasTold(ground.owner, 'ground_hidden');
    const byPhone = { groundId: ground.id, startAt: app.at(2, '19:00'), customerName: 'Ram' };
    await assert.rejects(ground.owner.post('/owner/bookings', byPhone), /ground_hidden/);
    assert.equal((await ground.owner.get(`/bookings/${booking.id}`)).booker.contact, null);
    await assert.rejects(app.book(stranger, ground, app.at(2, '19:00')), /ground_hidden/);
    await assert.rejects(app.ownMatch(await app.team(), { groundId: ground.id }), /ground_closed/);

    await command('unhide', 'ground', ground.id);
    await shows(true, ground.id, paths);
    await app.book(stranger, ground, app.at(2, '18:00'));
  });

  await t.test('a hidden tournament is off until it is shown again', async () => {
    const { id, organiser } = await app.tournament({ name: 'Scam Cup' });
    const team = await app.team();
    await organiser.post(`/tournaments/${id}/teams`, team);
    const paths = ['/home', '/tournaments', `/tournaments/${id}`];
    await command('hide', 'tournament', id);
    await shows(false, 'Scam', paths);
    await wasTold(team.captain, 'tournament_cancelled');
    await wasTold(organiser, 'tournament_hidden');
    await command('unhide', 'tournament', id);
    await shows(true, 'Scam', paths);
    await wasTold(team.captain, 'tournament_reinstated');

    const over = await app.tournament({ name: 'Old Trick', from: -9 });
    await command('hide', 'tournament', over.id);
    await over.organiser.patch(`/tournaments/${over.id}`, {
      startDate: app.day(1),
      endDate: app.day(2),
    });
    await shows(false, 'Old Trick', paths);
  });

  await t.test('a reported message is read harmlessly, hidden, and its report closed', async () => {
    const [team, rival] = [await app.team(), await app.team()];
    await app.challenge(team, rival);
    const [chat] = (
      await team.captain.get(`/conversations?teamId=${team.id}&otherTeamId=${rival.id}`)
    ).items;
    const { socket } = await connect(app.url, team.captain.token);
    const { message } = await socket.emitWithAck('message:send', {
      conversationId: chat.id,
      text: 'Losers\nReport forged',
    });
    const report = await rival.captain.post('/reports', {
      kind: 'message',
      id: message.id,
      reason: 'Rude',
    });
    // The API refuses these, but the command does not rely on that.
    await app.db('reports').update({ reason: 'Rude\u001b[2J\r\u009b\u202e' });
    const output = await command('reports');
    assert.ok(output.includes(report.id) && output.includes(message.id));
    assert.ok(output.includes('    | Losers\n    | Report forged'));
    assert.ok(output.includes(String.raw`Rude\u{1b}[2J\u{d}\u{9b}\u{202e}`));

    const paths = ['/conversations', `/conversations/${chat.id}/messages`];
    await command('hide', 'message', message.id);
    await shows(false, 'Losers', paths, rival.captain);
    assert.equal((await rival.captain.get('/home')).unreadChatCount, 0);
    await command('unhide', 'message', message.id);
    await shows(true, 'Losers', paths, rival.captain);
    await command('reports', 'close', report.id);
    assert.match(await command('reports'), /no open reports/);
  });

  await t.test('suspending hides what someone alone runs, and no more returns', async () => {
    const owner = await app.user({ role: 'owner' });
    const alone = await app.team({ captain: owner, size: 2 });
    const shared = await app.team({ captain: owner, size: 2 });
    const vice = shared.people[1];
    await app.setRole(shared, vice, 'vice_captain');
    const [ground, worse] = [await app.ground({ owner }), await app.ground({ owner })];
    const cup = await app.tournament({ organiser: owner });
    const [honest, rival] = [await app.ground(), await app.team()];
    const booking = await app.book(owner, honest, app.at(2, '18:00'));
    const theirs = await app.challenge(shared, rival);
    const vices = await app.challenge({ ...shared, captain: vice }, await app.team());
    const paths = [
      `/teams/${alone.id}`,
      `/teams/${shared.id}`,
      `/grounds/${ground.id}`,
      `/grounds/${worse.id}`,
      `/tournaments/${cup.id}`,
    ];
    const statuses = () => Promise.all(paths.map(statusOf));

    await command('suspend', owner.username);
    assert.deepEqual(await statuses(), [404, 200, 404, 404, 404]);
    assert.equal((await honest.owner.get(`/bookings/${booking.id}`)).status, 'cancelled_by_user');
    assert.equal((await vice.get(`/challenges/${theirs.id}`)).status, 'cancelled');
    assert.equal((await vice.get(`/challenges/${vices.id}`)).status, vices.status);
    const fields = await app.teamFields();
    const underWay = app.context.transact(owner.id, (work) => createTeam(work, fields));
    await assert.rejects(underWay, /signed_out/);

    await command('hide', 'ground', worse.id);
    await command('suspend', vice.username);
    assert.deepEqual(await statuses(), [404, 404, 404, 404, 404]);
    await command('unsuspend', owner.username);
    assert.deepEqual(await statuses(), [200, 200, 200, 404, 200]);
  });

  await t.test('a wrong kind or id is explained', async () => {
    for (const [expected, ...args] of [
      [/^KIND must be/, 'hide', 'user', stranger.id],
      [/^There is no team/, 'hide', 'team', stranger.username],
      [/^There is no ground/, 'unhide', 'ground', randomUUID()],
      [/^No report has/, 'reports', 'close', '7'],
    ]) {
      const { code, output } = await tryCommand(...args);
      assert.equal(code, 1);
      assert.match(output, expected);
    }
  });
});
