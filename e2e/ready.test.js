import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { HOUR } from '#rules/time.js';
import { startJourney } from './support/journey.js';
import { control, fill, see, seeNo, tap, text } from './support/steps.js';

let app;
before(async () => (app = await startJourney()));
after(() => app.close());

/** Answers from the match's card on Home. */
async function say(page, answer) {
  await tap(page, answer, 'radio');
  await see(page, 'Saved');
}

async function dropOut(page, team) {
  await tap(page, 'No', 'radio');
  await see(page, `${team.name} will lose its ready`);
  await tap(page, 'Change anyway');
}

const openMatch = (page) => tap(page, /available/);

test('a futsal team can be marked ready only once five have said yes', async () => {
  const team = await app.team({ size: 5 });
  const match = await app.match(team, await app.team());
  const isReady = async () => (await team.captain.get(`/matches/${match.id}`)).homeReady;
  await app.answer(match, team.people.slice(0, 4), 'yes');

  const captain = await app.open(team.captain, `matches/${match.id}`);
  await tap(captain, 'Ready');
  await see(captain, 'Need 5 available');
  assert.equal(await isReady(), false);

  const fifth = await app.open(team.people[4]);
  await say(fifth, 'Yes');
  await openMatch(fifth);
  await see(fifth, 'Who is in');
  await see(fifth, 'Enough to play');
  assert.equal(await control(fifth, 'Ready').count(), 0);

  await seeNo(captain, 'Need 5 available');
  await tap(captain, 'Ready');
  await see(fifth, 'Ready');
  assert.equal(await isReady(), true);
});

test('a no from one of the five clears ready, and both leaders are told', async () => {
  const team = await app.team({ size: 5 });
  const [, deputy, player] = team.people;
  await app.setRole(team, deputy, 'vice_captain');
  const match = await app.match(team, await app.team());
  await app.answer(match, team.people, 'yes');
  await team.captain.post(`/matches/${match.id}/ready`, {});
  const [inMatch, onHome] = [
    await app.open(team.captain, `matches/${match.id}`),
    await app.open(deputy),
  ];
  await see(inMatch, 'Marked ready');
  await see(onHome, 'Ready');
  await app.untilListening(deputy);

  await dropOut(await app.open(player), team);
  await see(onHome, new RegExp(`no longer ready.*${player.displayName} can’t play. Now 4 of 5`));
  await see(onHome, 'Ready was cleared');
  await see(inMatch, new RegExp(`^${player.displayName} can’t play`));
  assert.equal((await app.notices(team.captain, 'ready_cleared')).length, 1);

  const [cause, capsule] = await Promise.all(
    [text(inMatch, 'Ready was cleared'), control(inMatch, 'Ready')].map((part) =>
      part.boundingBox(),
    ),
  );
  assert.ok(cause.y + cause.height < capsule.y, 'The first screenful says what happened');
});

test('after kick-off a captain enters the score, and an outsider sees it', async () => {
  const home = await app.team({ name: 'Thamel Tigers' });
  const away = await app.team({ name: 'Patan Rhinos' });
  const match = await app.match(home, away, { inHours: 3 });
  app.clock.advance(6 * HOUR);

  const captain = await app.open(away.captain);
  await tap(captain, /^Thamel Tigers vs Patan Rhinos/);
  await tap(captain, 'Enter score');
  await fill(captain, 'Thamel Tigers', '0');
  await fill(captain, 'Patan Rhinos', '3');
  await tap(captain, 'Save score');
  await see(captain, 'Full time');

  const outsider = await app.open(await app.user(), `matches/${match.id}`);
  await see(outsider, '0–3');
  await seeNo(outsider, /^No reply/);
});
