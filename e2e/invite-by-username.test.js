import { after, before, test } from 'node:test';
import { startJourney } from './support/journey.js';
import { control, fill, see, seeNo, tap } from './support/steps.js';

let app;
before(async () => {
  app = await startJourney();
});
after(() => app.close());

test('a captain invites the player behind a name, who joins from Home in one tap', async () => {
  const team = await app.team({ name: 'KTM Kings' });
  await app.name(team, 'Hari dai');
  const hari = await app.user({ displayName: 'Hari Thapa', username: 'hari_t' });
  const player = await app.open(hari);
  await app.untilListening(hari);

  const captain = await app.open(team.captain, `teams/${team.id}`);
  await tap(captain, 'Invite players');
  await tap(captain, /^Invite by username/);
  await fill(captain, 'Player’s username', 'harry_t');
  await tap(captain, 'Find');
  await see(captain, 'No player has that username');
  await fill(captain, 'Player’s username', '@Hari_T');
  await tap(captain, 'Find');
  await tap(captain, 'Invite to KTM Kings');
  await tap(captain, 'Replace Hari dai');
  await tap(captain, 'Invite');
  await see(captain, 'In place of “Hari dai”');

  await see(player, /^You take the place of “Hari dai”/);
  await tap(player, 'Join KTM Kings');
  await see(control(player, /Hari Thapa \(you\)/), 'Player');
  await seeNo(player, 'Hari dai');
  await see(captain, 'On the roster of KTM Kings');
});

test('from a player’s page, a withdrawal and a decline each reach the other screen', async () => {
  const team = await app.team({ name: 'Patan Rovers' });
  const mina = await app.user({ displayName: 'Mina Rai' });
  const player = await app.open(mina, 'teams');
  const captain = await app.open(team.captain, `players/${mina.id}`);
  await tap(captain, 'Invite to Patan Rovers');
  await see(player, 'Invitations');
  await tap(captain, 'Withdraw invitation to Mina Rai');
  await seeNo(player, 'Invitations');

  await tap(captain, 'Invite to Patan Rovers');
  await tap(player, 'Decline invitation from Patan Rovers');
  await see(captain, 'Mina Rai declined your invitation to Patan Rovers');
  await tap(captain, 'Invite to Patan Rovers');
  await see(captain, /^They declined\. You can invite them again after/);
});
