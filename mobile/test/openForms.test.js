import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { DAY, plus, toWallClock } from '#rules/time.js';
import { getZone } from '../src/utils/clock';
import { fill, openApp, quiet, see, tap, topLayer } from './support/app';
import { world } from './support/server';
import { pickWallClock } from './support/wallClock';

const STOPPED = 'Not sent, because this changed while you were editing';
const textOf = (label) => screen.getByLabelText(label).props.value;

test('a form keeps the field with the cursor, and asks before it overwrites a newer value', async () => {
  const team = await world.team({ description: 'Tuesdays' });
  const url = `/teams/${team.id}`;
  await openApp({ as: team.captain, at: `teams/${team.id}` });
  await tap('Edit team');
  await fill('Team name', 'My Rovers');
  fireEvent(screen.getByLabelText('Description'), 'focus');
  await team.captain.patch(url, { name: 'Their Rovers', description: 'Fridays' });
  await see('Just changed to: Fridays');
  expect([textOf('Team name'), textOf('Description')]).toEqual(['My Rovers', 'Tuesdays']);

  await tap('Save changes');
  await see(STOPPED);
  expect((await team.captain.get(url)).name).toBe('Their Rovers');
  await tap('Keep mine');
  await waitFor(() => expect(textOf('Description')).toBe('Fridays'));
  await tap('Save changes');
  await quiet();
  expect(await team.captain.get(url)).toMatchObject({ name: 'My Rovers', description: 'Fridays' });
});

test('a move to the hour of another match warns whoever answers or proposes it', async () => {
  const CLASH = 'Your team already has a match then';
  const [mine, theirs] = [await world.team(), await world.team()];
  const match = await world.match(mine, theirs);
  const startAt = plus(match.startAt, DAY);
  await mine.captain.post('/matches', { teamId: mine.id, startAt });
  await theirs.captain.post(`/matches/${match.id}/move`, { startAt });
  await openApp({ as: mine.captain, at: `matches/${match.id}` });
  await see(CLASH);

  await tap('Counter');
  await pickWallClock('Date', toWallClock(startAt, getZone()).date);
  expect(await within(topLayer()).findByText(CLASH)).toBeOnTheScreen();
});
