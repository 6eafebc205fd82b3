import { screen, waitFor } from '@testing-library/react-native';
import { DAY, HOUR } from '#rules/time.js';
import { fill, openApp, see, tap } from './support/app';
import { loseReply } from './support/network';
import { advanceClock, world } from './support/server';

/** Kings and Bulls, just after kick-off. */
async function kickedOff() {
  const kings = await world.team({ name: 'Kings', size: 2 });
  const bulls = await world.team({ name: 'Bulls', size: 2 });
  const match = await world.match(kings, bulls, { inHours: 3 });
  await advanceClock(4 * HOUR);
  const at = `matches/${match.id}`;
  const score = () => bulls.captain.post(`/${at}/result`, { homeScore: 2, awayScore: 3 });
  return { kings, bulls, at, score };
}

async function rate(name, level) {
  await tap(`Rate ${name}`);
  await tap(level, 'radio');
  await tap('Save rating');
}

const ratingsOf = async (team) => (await team.captain.get(`/teams/${team.id}`)).ratingsCount;

test('Home asks for the score, then for the rating, then for nothing', async () => {
  const { kings } = await kickedOff();
  await advanceClock(HOUR);
  await openApp({ as: kings.captain });
  await see('Awaiting a score');
  await tap(/Kings vs Bulls/);
  await tap('Enter score');
  await fill('Kings', '4');
  await fill('Bulls', '1');
  await tap('Save score');
  await see('How were Bulls to play?');
  await tap('Back');
  await see('Awaiting your rating');
  await tap(/Kings vs Bulls/);
  await rate('Bulls', 'Normal');
  await see('Kings rated Bulls: Normal');
  await tap('Back');
  await see('No matches coming up');
  await waitFor(() => expect(screen.queryByText(/^Awaiting/)).toBeNull());
});

test('a rating needs a level, and counts once when its reply is lost', async () => {
  const { kings, bulls, at, score } = await kickedOff();
  await score();
  await openApp({ as: kings.captain, at });
  await tap('Rate Bulls');
  await tap('Save rating');
  await see('This is required');
  loseReply(`POST /${at}/rating`);
  await tap('Hard', 'radio');
  await tap('Save rating');
  await tap('Retry');
  await see('Kings rated Bulls: Hard');
  expect(await ratingsOf(bulls)).toBe(1);
});

test('a player cannot rate, and sees only their own side’s rating', async () => {
  const { kings, bulls, at, score } = await kickedOff();
  await score();
  await bulls.captain.post(`/${at}/rating`, { level: 'easy' });
  await openApp({ as: kings.people[1], at });
  await screen.findAllByText('2–3');
  expect(screen.queryByText(/Rate |rated/)).toBeNull();
  await kings.captain.post(`/${at}/rating`, { level: 'hard' });
  await see('Kings rated Bulls: Hard');
});

test('someone who leads both teams rates for neither', async () => {
  const { kings, bulls, at, score } = await kickedOff();
  await world.setRole(bulls, await world.join(bulls, kings.captain), 'vice_captain');
  await score();
  await openApp({ as: kings.captain, at });
  await see('Someone who belongs to both teams cannot rate their match');
  expect(screen.queryByText(/^Rate /)).toBeNull();
});

test('rating closes after seven days', async () => {
  const { kings, at, score } = await kickedOff();
  await score();
  await advanceClock(7 * DAY + HOUR);
  await openApp({ as: kings.captain, at });
  await see('A match can be rated for 7 days only');
  expect(screen.queryByText('Rate Bulls')).toBeNull();
});

test('three ratings give a fair-play score, captioned with its scale', async () => {
  const team = await world.team();
  for (const level of ['normal', 'hard', 'hard']) {
    const rival = await world.team();
    const { id } = await world.match(rival, team, { inHours: 3 });
    await advanceClock(4 * HOUR);
    await rival.captain.post(`/matches/${id}/result`, { homeScore: 1, awayScore: 1 });
    await rival.captain.post(`/matches/${id}/rating`, { level });
  }
  await openApp({ as: team.captain, at: `teams/${team.id}` });
  await screen.findByLabelText('Fair play: 2.7, from 1 Easy to 3 Hard');
  await screen.findByText('1 Easy to 3 Hard', { includeHiddenElements: true });
});
