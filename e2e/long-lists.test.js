import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { MAX_MEMBERS, MAX_TEAM_REQUESTS } from '#rules/limits.js';
import { MAX_TOURNAMENT_TEAMS } from '#rules/tournaments.js';
import { startJourney } from './support/journey.js';
import { control, field, fill, see, seeNo, tap, text } from './support/steps.js';

const SMALL_PHONE = { width: 320, height: 568 };
// A full team takes no requests.
const MEMBERS = MAX_MEMBERS - 1;
const MATCHES = 20;

const named = (kind, number) => `${kind} ${String(number).padStart(3, '0')}`;
const anyOf = (kind) => new RegExp(`${kind} \\d{3}`);

let app, captain, team, match, cup;
before(async () => {
  app = await startJourney();
  captain = await app.user({ role: 'owner' });
  team = await app.team({ captain });
  const person = (kind, number) =>
    app.user({ displayName: named(kind, number), username: `${kind}${100 + number}` });
  for (let n = 2; n <= MEMBERS; n++) await app.join(team, await person('Member', n));
  for (let n = 1; n <= MAX_TEAM_REQUESTS; n++) {
    await (await person('Asker', n)).post('/teams/join', { username: team.username });
  }
  cup = await app.tournament({ organiser: captain, from: -3 });
  for (let n = 1; n <= MAX_TOURNAMENT_TEAMS; n++) {
    const entrant = await app.team({ name: named('Side', n) });
    await captain.post(`/tournaments/${cup.id}/teams`, { username: entrant.username });
    await entrant.captain.post(`/tournaments/${cup.id}/entries`, { teamId: entrant.id });
    if (n <= MATCHES) match = await app.match(team, entrant, { inHours: 24 * n });
  }
});
after(() => app.close());

async function open(t, path) {
  const page = await app.open(captain, path, SMALL_PHONE);
  t.after(() => page.context().close());
  return page;
}

const rowsOf = (scope, kind) => scope.getByRole('listitem').filter({ hasText: anyOf(kind) });

/** Checks that a list of `total` starts with 20 rows at most, and gives its last after "See all". */
async function reachEnd(scope, kind, total) {
  const last = text(scope, named(kind, total));
  await rowsOf(scope, kind).first().waitFor();
  assert.ok((await rowsOf(scope, kind).count()) <= 20);
  assert.equal(await last.count(), 0);
  await tap(scope, /^See all \d+$/);
  await last.scrollIntoViewIfNeeded();
  return last;
}

const LIMIT = { timeout: 120_000 };

test('a full roster shows 20, and its last member can be managed', LIMIT, async (t) => {
  const page = await open(t, `teams/${team.id}`);
  await (await reachEnd(page, 'Member', MEMBERS)).click();
  await see(page.getByRole('dialog'), named('Member', MEMBERS));
  await tap(page, 'Close');

  await tap(page, 'Leave team');
  await reachEnd(page.getByRole('dialog'), 'Member', MEMBERS);
});

test('the last of a full queue of requests can be decided', LIMIT, async (t) => {
  const page = await open(t, `teams/${team.id}`);
  await tap(page, `${MAX_TEAM_REQUESTS} players want to join`);
  await tap(page, `See all ${MAX_TEAM_REQUESTS}`);
  const name = named('Asker', MAX_TEAM_REQUESTS);
  await tap(page, `Decline ${name}`);
  await see(page, `You declined ${name}’s request`);
});

test('the last of a full squad can be reached', LIMIT, async (t) => {
  const page = await open(t, `matches/${match.id}`);
  await reachEnd(page, 'Member', MEMBERS);
});

test('Home lists every match that needs an answer', LIMIT, async (t) => {
  const page = await open(t, '');
  await see(page, `vs ${named('Side', MATCHES)}`);
  assert.equal(await control(page, 'Yes', 'radio').count(), MATCHES);
});

test('a tournament’s last team can be opened, and is still there after Back', LIMIT, async (t) => {
  const page = await open(t, `tournaments/${cup.id}`);
  const last = await reachEnd(page, 'Side', MAX_TOURNAMENT_TEAMS);
  await fill(page, 'Team’s username', 'half_typed');
  await last.click();
  await control(page, 'Roster', 'tab').waitFor();
  await tap(page, 'Back');
  await control(page, 'Edit tournament').waitFor();
  const { y } = await last.boundingBox();
  assert.ok(y > 0 && y < SMALL_PHONE.height, `The row that was tapped is now at ${y}`);

  await tap(page, 'Set winner');
  await (await reachEnd(page.getByRole('dialog'), 'Side', MAX_TOURNAMENT_TEAMS)).click();
  await control(page, 'Confirm winner').waitFor();
  assert.equal(await field(page, 'Team’s username').inputValue(), 'half_typed');
});

test('a list that was opened stays open when a row goes', LIMIT, async (t) => {
  const page = await open(t, `tournaments/${cup.id}`);
  await reachEnd(page, 'Side', MAX_TOURNAMENT_TEAMS);
  await app.untilListening(captain);
  const gone = (await captain.get(`/tournaments/${cup.id}`)).teams[40];
  await captain.delete(`/tournaments/${cup.id}/teams/${gone.id}`);
  await seeNo(page, gone.name);
  assert.equal(await rowsOf(page, 'Side').count(), MAX_TOURNAMENT_TEAMS - 1);
});

test('a paged list draws its next rows in a browser that is never idle', LIMIT, async (t) => {
  const page = await open(t, 'about:blank');
  await page.addInitScript(() => (window.requestIdleCallback = () => 1));
  await page.goto('notifications');
  await text(page, /Asker \d{3}|Side \d{3}/)
    .nth(15)
    .waitFor();
});

test('a paged list is read out as a list of its rows alone', LIMIT, async (t) => {
  const page = await open(t, 'discover');
  const first = rowsOf(page, 'Side').first();
  assert.equal(await first.getAttribute('aria-setsize'), '-1');
  const spoken = await page.getByRole('list').ariaSnapshot();
  assert.match(spoken, /listitem:\s+- .*Side \d{3}/);
  await control(page, /^Sport/).waitFor();
  assert.doesNotMatch(spoken, /button "Sport/);
});
