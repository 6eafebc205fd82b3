import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { HOUR } from '#rules/time.js';
import { startJourney } from './support/journey.js';
import { control, fill, see, seeNo, tap } from './support/steps.js';

let app;
before(async () => (app = await startJourney()));
after(() => app.close());

async function say(page, answer) {
  await tap(page, answer, 'radio');
  await see(page, 'Saved');
}

/** Asks from the team's link, is approved on the captain's screen, and is shown the match. */
async function join(team, captain, displayName) {
  const person = await app.user({ displayName });
  const page = await app.open(person, `join/${team.username}`);
  await tap(page, 'Ask to join');
  await tap(captain, `Approve ${displayName}`);
  await see(page, 'Answer needed');
  await app.untilListening(person);
  return { ...person, page };
}

// Each phone loads the app once. Everything after that arrives live.
test('eleven people answer, lose their fifth yes on match day, and recover', async () => {
  const team = await app.team({ name: 'Thamel Tigers' });
  const rivals = await app.team({ name: 'Patan Rhinos' });
  const match = await app.match(team, rivals, { inHours: 30 });
  const rival = await app.open(rivals.captain);
  const captain = await app.open(team.captain, `teams/${team.id}?tab=requests`);
  const players = [];
  for (const name of 'Asha Bikash Chandra Deepa Hema Gopal Ishan Jaya Kiran Laxmi'.split(' ')) {
    players.push(await join(team, captain, name));
  }
  const [asha, bikash, chandra, deepa, hema, gopal, ishan, jaya, kiran, laxmi] = players;
  const reminded = async () => {
    const notices = await Promise.all(players.map((each) => app.notices(each, 'reminder')));
    return players.filter((_, index) => notices[index].length > 0).map((each) => each.displayName);
  };

  await tap(captain, /A match needs your answer/);
  await see(captain, 'No reply · 11');
  await say(captain, 'Yes');
  await Promise.all([asha, bikash, chandra].map(({ page }) => say(page, 'Yes')));
  await Promise.all([deepa, gopal].map(({ page }) => say(page, 'No')));
  await say(ishan.page, 'Maybe');
  await see(captain, 'No reply · 4');
  await see(captain, 'Can’t play yet');

  // The day before, the server asks the silent ones itself.
  app.clock.advance(7 * HOUR);
  await app.runJobs();
  assert.deepEqual(await reminded(), ['Hema', 'Jaya', 'Kiran', 'Laxmi']);
  await see(hema.page, /^Thamel Tigers needs your answer/);
  await say(hema.page, 'Yes');
  await see(captain, 'The team can play');
  await tap(captain, 'Ready');
  await see(rival, 'Opponent is ready');

  app.clock.advance(19 * HOUR);
  await app.runJobs();
  await tap(hema.page, 'No', 'radio');
  await see(hema.page, 'Thamel Tigers will lose its ready');
  await tap(hema.page, 'Change anyway');
  await see(captain, 'Ready was cleared');
  await see(captain, /^Hema can’t play/);
  await see(rival, 'Opponent not ready');

  await tap(captain, 'Ready');
  await see(captain, 'Need 5 available');
  await tap(captain, 'Remind 4 undecided');
  await control(captain, 'Reminded').last().waitFor();
  await tap(ishan.page, /^Thamel Tigers needs your answer/);
  await see(ishan.page, 'Can you play?');
  await say(ishan.page, 'Yes');
  await tap(ishan.page, 'Add a note');
  await fill(ishan.page, 'Note', 'Coming straight from work');
  await tap(ishan.page, 'Save note');

  await seeNo(captain, 'Need 5 available');
  await see(captain, '“Coming straight from work”');
  await tap(captain, 'Ready');
  await see(captain, 'Marked ready');
  await seeNo(captain, 'Ready was cleared');
  await see(rival, 'Opponent is ready');
  for (const { page } of [asha, jaya, kiran, laxmi]) await see(page, 'Ready');
  assert.equal((await team.captain.get(`/matches/${match.id}`)).homeReady, true);
});
