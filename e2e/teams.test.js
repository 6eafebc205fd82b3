import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { MAX_LENGTH } from '#rules/limits.js';
import { startJourney } from './support/journey.js';
import { control, fill, see, seeNo, tap, text } from './support/steps.js';

let app;
before(async () => {
  app = await startJourney();
});
after(() => app.close());

async function createTeam(page, name, username) {
  await tap(page, 'Create team');
  await fill(page, 'Team name', name);
  await fill(page, 'Team username', username);
  await tap(page, 'Create team');
}

test('a team username that is in use in another letter case is taken', async () => {
  const first = await app.open(await app.user(), 'teams');
  await see(first, 'No teams yet — create or join one');
  await createTeam(first, 'KTM Kings', 'ktm_kings');
  await see(first, 'Now bring in your players');

  const bina = await app.user();
  const second = await app.open(bina, 'teams');
  await createTeam(second, 'KTM Kings', 'KTM_Kings');
  await see(second, 'Username taken');
  assert.deepEqual((await bina.get('/teams?mine=true')).items, []);

  await tap(second, 'Use @ktm_kings_2');
  await tap(second, 'Create team');
  await see(second, 'Now bring in your players');
  await see(second, '@ktm_kings_2');
});

test('a draft outlives a reload, and ends in an invitation to copy', async () => {
  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await app.open(await app.user(), 'teams/form', { permissions });
  await fill(page, 'Team name', 'Boudha Blasters');
  await see(page, '@boudha_blasters is free');
  await page.reload();
  await see(page, 'This is the draft that you left.');
  await tap(page, 'Create team');
  await tap(page, 'Invite players');
  await tap(page, 'Copy');
  await see(page, /Invitation copied/);
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  assert.ok(copied.endsWith(`${app.url}/t/boudha_blasters`), copied);
});

test('a captain who leaves hands the team over first', async () => {
  const team = await app.team({ size: 3 });
  const next = team.people[2];
  const page = await app.open(team.captain, `teams/${team.id}`);
  await tap(page, 'Leave team');
  await tap(page, new RegExp(`Make ${next.displayName} captain$`));
  await tap(page, 'Pass captaincy');
  await tap(page, 'Leave');
  await see(page, 'No teams yet — create or join one');
  const { viewer, memberCount } = await next.get(`/teams/${team.id}`);
  assert.deepEqual([viewer.role, memberCount], ['captain', 2]);
});

test('a player asks to join by username, and is on the roster once the captain approves', async () => {
  const team = await app.team({ name: 'Patan Panthers', username: 'patan_panthers' });
  const chandra = await app.user({ displayName: 'Chandra Rai' });

  const player = await app.open(chandra, 'teams');
  await fill(player, 'Join by username', 'patan_panthers');
  await tap(player, 'Join');
  await tap(player, 'Ask to join');
  await see(player, 'Request sent');
  await tap(player, 'Back');
  await see(player, 'Waiting for approval');

  const captain = await app.open(team.captain, 'teams');
  await see(captain, '1 request');
  await tap(captain, /Patan Panthers/);
  await tap(captain, 'Requests, 1', 'tab');
  await tap(captain, 'Approve Chandra Rai');
  await see(captain, 'No requests waiting');
  await tap(captain, 'Roster', 'tab');
  await see(control(captain, /Chandra Rai/), 'Player');

  await tap(player, /@patan_panthers/);
  await see(control(player, /Chandra Rai \(you\)/), 'Player');
  await tap(player, 'Back');
  await see(player, 'My teams');
  await seeNo(player, 'Waiting for approval');
});

test('the longest names stay on a small screen', async () => {
  const displayName = 'Bishwo Prakash Bahadur Shrestha Chhetri Junior';
  const team = await app.team({
    name: 'W'.repeat(MAX_LENGTH.name),
    captain: await app.user({ displayName }),
  });
  const width = 320;
  const page = await app.open(await app.user(), `teams/${team.id}`, { width });
  for (const name of [team.name, displayName]) {
    const box = await text(page, name).boundingBox();
    assert.ok(box.x + box.width <= width, `${name} runs off the screen`);
  }
});
