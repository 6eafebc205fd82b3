import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startJourney } from './support/journey.js';
import { inView } from './support/sight.js';
import { control, tap, text } from './support/steps.js';

const SMALL_PHONE = { width: 360, height: 640 };

let app;
before(async () => (app = await startJourney()));
after(() => app.close());

async function watch(person, team) {
  const page = await app.open(person, `teams/${team.id}`, SMALL_PHONE);
  await control(page, 'Roster', 'tab').waitFor();
  await app.untilListening(person);
  return page;
}

test('a captain sees a request arrive, with the roster still on the first screen', async () => {
  const team = await app.team({ size: 6 });
  await team.captain.patch(`/teams/${team.id}`, {
    description: 'Futsal on Saturdays. '.repeat(20),
  });
  await app.match(team, await app.team());
  const page = await watch(team.captain, team);
  const dipak = await app.user({ displayName: 'Dipak' });
  await dipak.post('/teams/join', { username: team.username, note: 'I play in goal.' });

  await inView(text(page, `Dipak asked to join ${team.name}`));
  await inView(text(page, 'Dipak wants to join'));
  await inView(text(page, 'A match needs your answer'));
  await inView(text(page, `${team.captain.displayName} (you)`));
  await tap(page, 'Dipak wants to join');
  await inView(control(page, 'Approve Dipak'));
});

test('a link to the requests opens with them in view', async () => {
  const team = await app.team();
  const hema = await app.user({ displayName: 'Hema' });
  await hema.post('/teams/join', { username: team.username });
  const page = await app.open(team.captain, `teams/${team.id}?tab=requests`, SMALL_PHONE);
  await inView(control(page, 'Approve Hema'));
});

test('a removed player sees it on the page', async () => {
  const team = await app.team({ size: 2 });
  const page = await watch(team.people[1], team);
  await team.captain.delete(`/teams/${team.id}/members/${team.people[1].id}`);
  await inView(text(page, 'You were removed from this team'));
});

test('a captain who holds out the QR code sees who scanned it, and the pop-up waits', async () => {
  const team = await app.team();
  const page = await watch(team.captain, team);
  await control(page, 'Member: 1', 'group').waitFor();
  await tap(page, 'Invite players');
  const dipak = await app.user({ displayName: 'Dipak' });
  await dipak.post('/teams/join', { username: team.username });

  await inView(text(page.getByRole('dialog'), 'Dipak wants to join'));
  await inView(text(page, `Scan to join @${team.username}`));
  const popUp = text(page, `Dipak asked to join ${team.name}`);
  assert.equal(await popUp.count(), 0);
  await tap(page, 'Dipak wants to join');
  await inView(popUp);
  await inView(control(page, 'Approve Dipak'));
});
