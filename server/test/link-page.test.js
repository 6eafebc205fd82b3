import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_LENGTH, MAX_MEMBERS } from '#rules/limits.js';
import { DAY, MINUTE, msBetween } from '#rules/time.js';
import { KEEP_LINKS } from '../src/features/pruning/prune.js';
import { hiddenIn, linkVisitor, wordsOn } from './support/links.js';
import { serverForFile, serverForTest, statementsOf, times } from './support/suite.js';

const app = await serverForFile();
const { sideLink, seriesLink, ownLink, open, submit } = linkVisitor(app);
const goTo = ({ startAt }, ms, { clock } = app) =>
  clock.advance(msBetween(clock.now(), startAt) + ms);

test('it shows one side’s line-up and a preview, and nothing private', async () => {
  const team = await app.team({ name: 'Kings', size: 7 });
  const rivals = await app.team({
    name: 'Yaks',
    captain: await app.user({ displayName: 'Rival' }),
  });
  const hari = await app.name(team, 'Hari');
  await app.name(team, 'Sita');
  const match = await app.match(team, rivals, { note: 'SECRET terms' });
  const at = `/matches/${match.id}`;
  await team.captain.patch(`${at}/squad`, { maxPlayers: 5, fee: '98765', message: 'SECRET plan' });
  await app.answer(match, team.people.slice(0, 5), 'yes', { note: 'SECRET knee' });
  await app.answer(match, [team.captain], 'yes', { userId: hari.id });

  const link = await sideLink(team, match);
  assert.equal(await sideLink(team, match), link);
  assert.notEqual(await sideLink(rivals, match), link);
  const page = await open(link);
  assert.match(wordsOn(page), /Kings vs Yaks .* Dhuku Futsal.* 6 available Enough to play/);
  assert.match(wordsOn(page), /No reply · 3 .*Sita In · 5 .* Waiting list · 1 1\. Hari/);
  assert.match(page.body, /og:title" content="Kings vs Yaks"/);
  assert.match(page.body, /og:description" content="\w{3} \d+ \w{3}, \d\d:\d\d · 6 available/);
  assert.match(page.body, new RegExp(`href="/app${at}">Answer in the app`));
  assert.match(page.body, new RegExp(`href="/app/join/${team.username}">Ask to join`));
  assert.doesNotMatch(page.body, /SECRET|NPR|Rival|example\.com|<script|answerPage|{{/);
  for (const { id } of team.people) assert.ok(!page.body.includes(id));
  assert.equal(page.headers.get('x-robots-tag'), 'noindex, nofollow');
  assert.equal(page.headers.get('referrer-policy'), 'no-referrer');
  assert.equal(page.headers.get('cache-control'), 'no-store');
  for (const ending of ['.', ')', '/', '?fbclid=1', '?as=x&as=y']) {
    assert.equal((await open(link + ending)).body, page.body, ending);
  }
  assert.match(wordsOn(await open(link.slice(0, -1))), /This link no longer works/);
});

test('a name is not sent to the app, is asked again after a move, and sees no squad once it is off', async () => {
  const team = await app.team();
  const hari = await app.name(team, 'Hari');
  const match = await app.ownMatch(team);
  const link = await sideLink(team, match);
  const words = async () => wordsOn(await open(`${link}?as=${hari.id}`));
  await submit(link, { state: 'yes', userId: hari.id });
  assert.match(await words(), /The squad In · 1 .* you get reminders.* Ask to join/);
  assert.doesNotMatch(await words(), /in the app|New to/);
  await team.captain.post(`/matches/${match.id}/move`, { startAt: app.at(3, '08:00') });
  assert.match(await words(), /answer again\. You had said Yes\. Yes Maybe No/);
  await team.captain.post(`/matches/${match.id}/cancel`, { reason: 'Dashain' });
  assert.match(await words(), /has been cancelled/);
  assert.doesNotMatch(await words(), /No reply/);
  await team.captain.post(`/teams/${team.id}/links/reset`);
  assert.match(await words(), /no longer works .* you can answer in the app/);
});

test('what people typed stays text', async () => {
  const typed = '"><img src=x> {{name}} $t(terms.appName)';
  const team = await app.team({ name: typed });
  const { id } = await app.name(team, typed);
  const match = await app.ownMatch(team, { opponentName: typed, locationText: typed });
  for (const query of ['', `?as=${id}`]) {
    const { body } = await open((await sideLink(team, match)) + query);
    assert.doesNotMatch(body, /<img|src=x&gt;(?! {{name}} \$t\(terms\.appName\))/);
  }
});

test('a full roster of the longest names is under 30 KB, and no more statements', async (t) => {
  const statements = new Set();
  for (const [size, name] of [
    [12, 'Anil Shrestha'],
    [MAX_MEMBERS, 'क'.repeat(MAX_LENGTH.name)],
    [MAX_MEMBERS, '"'.repeat(MAX_LENGTH.name)],
  ]) {
    const team = await app.team();
    const displayNames = times(size - 1, () => name);
    await team.captain.post(`/teams/${team.id}/names`, { displayNames });
    const link = await sideLink(team, await app.ownMatch(team));
    const { bytes } = await open(link);
    t.diagnostic(`${size} players named ${name.slice(0, 4)}…: ${bytes.length} bytes`);
    assert.ok(bytes.length < 30_000);
    statements.add(await statementsOf(() => open(link)));
  }
  assert.equal(statements.size, 1);
});

test('a scanner that opens a link, and all that it links to, changes nothing', async () => {
  const team = await app.team({ size: 2 });
  await app.name(team);
  const match = await app.ownMatch(team);
  const links = [await sideLink(team, match), await ownLink(team, match, team.people[1])];
  const stored = () =>
    Promise.all(['availability', 'notices', 'users', 'links'].map((table) => app.db(table)));
  const before = await stored();
  for (const link of links) {
    const onward = [...(await open(link)).body.matchAll(/(?:href|action)="([/?].*?)"/g)];
    const paths = onward.map(([, to]) => (to.startsWith('?') ? link + to : to));
    for (const path of [link, `${link}?state=yes`, ...paths]) {
      for (const method of ['GET', 'HEAD']) {
        assert.equal((await app.anonymous.call(method, path)).headers.get('set-cookie'), null);
      }
    }
  }
  assert.deepEqual(await stored(), before);
});

test('a series’ link shows its next week, and a stale page answers for no other', async () => {
  const team = await app.team();
  const hari = await app.name(team, 'Hari');
  const first = await app.ownMatch(team, { repeat: 'weekly' });
  const { items: weeks } = await team.captain.get(`/teams/${team.id}/upcoming`);
  const link = await seriesLink(team, first);
  assert.equal(await seriesLink(team, weeks[2]), link);
  const saved = await submit(link, { state: 'yes', userId: hari.id });
  const [cookie] = saved.headers.get('set-cookie').split(';');
  const stale = hiddenIn(await open(link, cookie));
  assert.equal(stale.matchId, first.id);

  goTo(first, MINUTE);
  const refused = await submit(link, { ...stale, state: 'no' });
  assert.equal(refused.status, 409);
  assert.match(wordsOn(refused), /Not saved.* another week.* Hari, can you play.* No reply · 2/);
  assert.equal(hiddenIn(refused).matchId, weeks[1].id);

  const cancel = (week, scope) =>
    team.captain.post(`/matches/${week.id}/cancel`, { reason: 'Dashain', scope });
  await cancel(weeks[1], 'this');
  const page = await open(link, `other=1; ${cookie}`);
  assert.match(wordsOn(page), /The match on .* is cancelled/);
  assert.equal(hiddenIn(page).matchId, weeks[2].id);
  await cancel(weeks[2], 'following');
  assert.match(wordsOn(await open(link, cookie)), /is cancelled, and has no week ahead/);
  assert.equal((await submit(link, { state: 'yes', userId: hari.id })).status, 422);
});

test('names and a typed place go a day after the match, and the link a month after', async (t) => {
  const own = await serverForTest(t);
  const visitor = linkVisitor(own);
  const team = await own.team({ captain: await own.user({ displayName: 'Asha' }) });
  const hari = await own.name(team, 'Hari');
  const match = await own.ownMatch(team, { locationText: 'Our yard' });
  const link = await visitor.sideLink(team, match);
  const paths = [link, `${link}?as=${hari.id}`, await visitor.ownLink(team, match, team.captain)];
  goTo(match, DAY - MINUTE, own);
  for (const path of paths) assert.match(wordsOn(await visitor.open(path)), /Our yard.*Asha Hari/);
  goTo(match, DAY, own);
  const refused = await visitor.submit(link, { state: 'yes', userId: hari.id });
  for (const { body } of [refused, ...(await Promise.all(paths.map((to) => visitor.open(to))))]) {
    assert.match(body, /stops showing names/);
    assert.doesNotMatch(body, /Our yard|Asha|Hari/);
  }
  goTo(match, KEEP_LINKS + MINUTE, own);
  await own.runJobs();
  assert.equal((await visitor.open(link)).status, 404);
});

test('wrong addresses, pages and answers share one limit for a network', async (t) => {
  const visitor = linkVisitor(await serverForTest(t, { RATE_LIMIT: 15 }));
  const path = '/m/0123456789abcdef';
  assert.equal((await visitor.open(path)).status, 404);
  assert.equal((await visitor.open(`${path}/`)).status, 404);
  assert.equal((await visitor.submit(path, { state: 'yes' })).status, 404);
  const refused = await visitor.open(path);
  assert.equal(refused.status, 429);
  assert.match(wordsOn(refused), /the limit is 3 a minute/);
});
