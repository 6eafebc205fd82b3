import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY } from '#rules/time.js';
import { startJourney } from './support/journey.js';
import { control, fill, see, seeNo, tap } from './support/steps.js';

let app;
before(async () => (app = await startJourney()));
after(() => app.close());

const PLACE = 'The school yard';

async function oneShort() {
  const team = await app.team({ name: 'Kings', size: 4 });
  const match = await app.ownMatch(team, { locationText: PLACE, fee: '2000' });
  await app.answer(match, team.people, 'yes');
  return { team, match, at: `matches/${match.id}`, guest: await app.user({ displayName: 'Gita' }) };
}

test('a stranger offers, makes up the five, and clears ready by dropping out', async () => {
  const { team, at, guest } = await oneShort();
  await team.captain.put(`/${at}/wanted`, { players: 1 });
  const captain = await app.open(team.captain, `${at}/wanted`);
  const player = await app.open(guest);
  await tap(player, /Kings.*Needs 1 player/);
  await tap(player, 'Offer to play');
  await fill(player, /^Note/, 'I keep goal');
  await tap(player, 'Send offer');

  await see(captain, 'I keep goal');
  await tap(captain, /Gita.*Intermediate/);
  await captain.waitForURL(new RegExp(`players/${guest.id}`));
  await tap(captain, 'Back');
  await tap(captain, 'Accept Gita');
  await tap(captain, 'Accept');
  await tap(captain, 'Open the match');
  await see(captain, /^Stand-in · /);
  await tap(captain, 'Ready');

  await tap(player, 'Open the match');
  await see(player, PLACE);
  await see(player, 'Ready');
  await tap(player, 'Drop out');
  await see(player, /Kings will lose its ready/);
  await tap(player, 'Drop out');
  await see(player, 'Next matches');
  await seeNo(player, PLACE);
  await see(captain, /Gita dropped out as a stand-in/);
  await see(captain, '4 of 5 available');
});

test('afterwards a leader invites the stand-in to stay, who joins in one tap', async () => {
  const { team, match, at, guest } = await oneShort();
  await app.standIn(match, team, guest);
  app.clock.advance(3 * DAY);
  const captain = await app.open(team.captain, at);
  await tap(captain, 'Invite to stay');
  await see(captain, 'Invited');
  assert.equal((await guest.get('/home')).teamCount, 0);

  const player = await app.open(guest);
  await control(player, /^Kings.*Full time/).waitFor();
  await tap(player, 'Join Kings');
  await see(captain, 'On the roster of Kings');
});
