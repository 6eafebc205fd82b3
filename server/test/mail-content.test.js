import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOTICE_TYPES } from '#rules/notices.js';
import { sendWithinCaps } from '../src/features/delivery/send.js';
import { notify } from '../src/features/notices/notify.js';
import { findNotices } from '../src/features/notices/queries.js';
import { startKannel } from './support/gateways.js';
import { linksIn, mailingScene } from './support/mailing.js';
import { serverForTest } from './support/suite.js';

async function assertAnswersFor(app, link, user, match, state = 'yes') {
  const body = new URLSearchParams({ state });
  await fetch(app.url + new URL(link).pathname, { method: 'POST', body, redirect: 'manual' });
  assert.equal((await user.get(`/matches/${match.id}`)).myAnswer.state, state);
}

test('"Can you play?" starts with a link that answers for its reader, as does a move', async (t) => {
  const { app, team, captain, player, mailsTo } = await mailingScene(t);
  const { id } = await app.ownMatch(team);
  async function answerFromMail(words, state) {
    await app.sendMail();
    const { text, html } = mailsTo(player).at(-1);
    const [link, sentence] = text.split('\n');
    assert.match(sentence, words);
    assert.equal(linksIn(html)[0], link);
    await assertAnswersFor(app, link, player, { id }, state);
  }
  await answerFromMail(/^Can you play\?/, 'yes');
  await captain.post(`/matches/${id}/move`, { startAt: app.at(3, '08:00') });
  await answerFromMail(/has moved/, 'no');
});

test('a mail says where, and that a new time needs a new answer', async (t) => {
  const { app, team, captain, player, mailsTo } = await mailingScene(t);
  const match = await app.ownMatch(team, { locationText: 'Dhuku <Futsal>' });
  async function mailAfter(move) {
    if (move) await captain.post(`/matches/${match.id}/move`, move);
    await app.sendMail();
    return mailsTo(player).at(-1);
  }
  assert.match((await mailAfter()).html, /Where: Dhuku &lt;Futsal&gt;/);
  await app.answer(match, [player], 'yes');
  const relocated = await mailAfter({ locationText: 'Lakeside' });
  assert.match(relocated.text, /new place\nWhere: Lakeside\n\n/);
  assert.match(relocated.html, /Review your answer/);
  const { text, html } = await mailAfter({ startAt: app.at(3, '08:00') });
  for (const part of [text, html]) assert.match(part, /Your Yes was for the old time/);
});

test('a place won can be given up from its mail, and a challenge and a request open their screens', async (t) => {
  const { app, team, captain, player, mailsTo } = await mailingScene(t, { sport: 'badminton' });
  const match = await app.ownMatch(team, { maxPlayers: 1 });
  await app.answer(match, [captain, player], 'yes');
  await app.answer(match, [captain], 'no');
  const challenge = await app.challenge(await app.team({ sport: 'badminton' }), team);
  await (await app.user()).post('/teams/join', { username: team.username });
  await app.sendMail();
  assert.match(mailsTo(player)[0].text, /You have a place!/);
  await assertAnswersFor(app, linksIn(mailsTo(player)[0].text)[0], player, match, 'no');
  assert.deepEqual(linksIn(mailsTo(captain)[0].text).slice(0, -1), [
    `${app.url}/app/challenges/${challenge.id}`,
    `${app.url}/app/teams/${team.id}`,
  ]);
});

test('a stand-in’s mail says where, and its link lets them drop out', async (t) => {
  const { app, team, mailsTo } = await mailingScene(t);
  const match = await app.ownMatch(team, { locationText: 'Lakeside' });
  const guest = await app.standIn(match, team);
  await app.sendMail();
  const [{ text }] = mailsTo(guest);
  assert.match(text, /You are standing in for .*\nWhere: Lakeside\n/);
  const body = new URLSearchParams({ state: 'no' });
  assert.equal((await fetch(linksIn(text)[0], { method: 'POST', body })).status, 200);
  assert.deepEqual((await guest.get('/home')).matches, []);
});

test('any declared type of notice can go by mail', async (t) => {
  const { app, team, captain, mailsTo } = await mailingScene(t);
  const rivals = await app.team();
  const ground = await app.ground();
  const ids = {
    teamId: team.id,
    opponentId: rivals.id,
    groundId: ground.id,
    matchId: (await app.ownMatch(team)).id,
    challengeId: (await app.challenge(team, rivals)).id,
    bookingId: (await app.book(captain, ground, app.at(1, '18:00'))).id,
    tournamentId: (await app.tournament()).id,
  };
  const facts = {
    yesCount: 4,
    minimum: 5,
    cause: 'no',
    state: 'yes',
    weeks: 4,
    scored: 2,
    conceded: 1,
    startDate: '2030-01-05',
    endDate: '2030-01-06',
  };
  for (const [type, declared] of Object.entries(NOTICE_TYPES)) {
    const reader = await app.user();
    if (declared.asks) await app.join(team, reader);
    const startAt = app.at(type.startsWith('result') ? -1 : 2, '07:00');
    const notice = { type, ...ids, details: { ...facts, startAt, wasAt: startAt } };
    await app.context.transact(captain.id, (work) => notify(work, [reader.id], notice));
    const seqs = await app.db('notices').where({ userId: reader.id, type }).pluck('seq');
    const to = { userId: reader.id, contact: reader.contact, channel: 'email' };
    await sendWithinCaps(app.context, to, await findNotices(app.db, seqs));

    assert.equal(mailsTo(reader).length, 1, type);
    const [{ text, html }] = mailsTo(reader);
    assert.doesNotMatch(
      text + html,
      /undefined|\bnull\b|\{\{|mail\.open|Update the app|Invalid date/,
      type,
    );
    const [link] = linksIn(text);
    if (declared.asks) await assertAnswersFor(app, link, reader, { id: ids.matchId });
    else assert.ok(link.startsWith(`${app.url}/app/`), type);
  }
  assert.deepEqual(app.logged, []);
});

test('the HTML part keeps a name as text, and loads nothing', async (t) => {
  const name = '<img src=x> "युवा" & Co';
  const { app, team, player, mailsTo } = await mailingScene(t, { name });
  await app.ownMatch(team);
  await app.sendMail();
  const [{ raw, text, html }] = mailsTo(player);
  assert.match(raw, /^Content-Type: multipart\/alternative/m);
  assert.ok(text.includes(name));
  assert.ok(html.includes('&lt;img src=x&gt; &quot;युवा&quot; &amp; Co'));
  assert.doesNotMatch(html, /<(img|link|script|iframe)|url\(|@import/);
});

test('a long batch ends with the way to the rest', async (t) => {
  const { app, team, player, mailsTo } = await mailingScene(t);
  for (let days = 3; days < 25; days += 1)
    await app.ownMatch(team, { startAt: app.at(days, '07:00') });
  await app.sendMail();
  assert.ok(
    mailsTo(player)[0].text.includes(`And 2 more in the app\n${app.url}/app/notifications`),
  );
});

test('one SMS names a new place, or asks again after a new time', async (t) => {
  const kannel = await startKannel();
  t.after(kannel.close);
  const app = await serverForTest(t, { ...kannel.env, SMS_NOTICES: 'true' });
  const team = await app.team();
  const player = await app.join(team, await app.user({ contact: '+9779841234567' }));
  const match = await app.ownMatch(team);
  await app.answer(match, [player], 'yes');
  for (const move of [{ locationText: 'Lakeside' }, { startAt: app.at(3, '08:00') }]) {
    await team.captain.post(`/matches/${match.id}/move`, move);
    await app.sendMail();
  }
  const [relocated, retimed] = kannel.received;
  assert.match(relocated.text, /new place \(Lakeside\) http/);
  assert.match(retimed.text, /08:00\. Answer again: http/);
});

for (const [name, parts] of [
  ['Budhanilkantha Futsal Club', 1],
  ['काठमाडौं युवा फुटसल क्लब', 2],
]) {
  test(`an SMS from ${name} has a whole link that answers`, async (t) => {
    const kannel = await startKannel();
    t.after(kannel.close);
    const PUBLIC_URL = 'https://play.sports-team-booking.example';
    const app = await serverForTest(t, { ...kannel.env, SMS_NOTICES: 'true', PUBLIC_URL });
    const team = await app.team({ name });
    const player = await app.join(team, await app.user({ contact: '+9779841234567' }));
    const match = await app.ownMatch(team);
    await app.sendMail();
    assert.equal(kannel.received.length, parts);
    const [link] = linksIn(kannel.received.at(-1).text);
    await assertAnswersFor(app, link, player, match);
  });
}

test('a stand-in is mailed when accepted and when let go, and confirms a move by its link', async (t) => {
  const { app, team, captain, mailsTo } = await mailingScene(t);
  const match = await app.ownMatch(team);
  const guest = await app.standIn(match, team);
  async function latest() {
    await app.sendMail();
    return mailsTo(guest).at(-1).text;
  }
  assert.match(await latest(), /You are standing in for/);
  await captain.post(`/matches/${match.id}/move`, { startAt: app.at(3, '08:00') });
  await assertAnswersFor(app, linksIn(await latest())[0], guest, match);
  await captain.delete(`/matches/${match.id}/stand-ins/${guest.id}`);
  assert.match(await latest(), /no longer needs you/);
});
