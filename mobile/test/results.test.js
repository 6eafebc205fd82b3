import { screen } from '@testing-library/react-native';
import { HOUR } from '#rules/time.js';
import { fill, openApp, see, tap } from './support/app';
import { advanceClock, world } from './support/server';

async function played() {
  const kings = await world.team({ name: 'Kings' });
  const bulls = await world.team({ name: 'Bulls' });
  const match = await world.match(kings, bulls, { inHours: 3 });
  await advanceClock(6 * HOUR);
  const at = `matches/${match.id}`;
  return { kings, bulls, at, theyReport: (body) => bulls.captain.post(`/${at}/result`, body) };
}

test('a report that comes in is said, and changes nothing that is being typed', async () => {
  const { kings, bulls, at, theyReport } = await played();
  await openApp({ as: kings.captain, at });
  await tap('Enter score');
  await fill('Kings', '5');
  await theyReport({ homeScore: 4, awayScore: 3 });
  await see(`Just in: ${bulls.captain.displayName} of Bulls reported it as 4–3.`);
  expect(screen.queryByDisplayValue('3')).toBeNull();
  await fill('Bulls', '3');
  await tap('Save score');
  await see('Disputed');
  await see('5–3');

  await tap('Change our report');
  await fill('Kings', '9');
  await tap('Close');
  await tap('Discard');
  await tap('Change our report');
  await screen.findByDisplayValue('5');
  await tap('Close');
  await tap('Accept 4–3');
  await see('Final. Both teams agree.');
  expect(screen.queryByText('Change our report')).toBeNull();
});

test('Home leads to the other side’s report, which one tap confirms', async () => {
  const { kings, theyReport } = await played();
  await theyReport({ played: false, reason: 'The pitch was flooded' });
  await openApp({ as: kings.captain });
  await see('Results to agree');
  await tap(/vs Bulls/);
  await see('The pitch was flooded');
  await tap('Confirm not played');
  await see('Final. Both teams agree.');
  expect(screen.queryByText('Rate Bulls')).toBeNull();
});

test('after kick-off, Not played with its reason takes the place of Cancel', async () => {
  const { kings, at } = await played();
  await openApp({ as: kings.captain, at });
  await tap('Enter score');
  expect(screen.queryByText('Cancel match')).toBeNull();
  await fill('Kings', '3');
  await tap('Not played', 'radio');
  await tap('Report as not played');
  await see('This is required');
  await fill('Why not?', 'They never came');
  await tap('Report as not played');
  await see('Report of Kings');
  await see('They never came');
});
