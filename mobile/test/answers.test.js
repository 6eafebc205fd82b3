import { screen, waitFor } from '@testing-library/react-native';
import { fill, openApp, see, tap } from './support/app';
import { breakRoute, goOffline, goOnline, holdReply, loseReply, sent } from './support/network';
import { fixture, readyFixture } from './support/scenes';
import { world } from './support/server';
import { tray } from './support/tray';

const radio = (name) => screen.getByRole('radio', { name });
const answersSent = () => sent.filter(({ route }) => route.endsWith('/availability'));
const heldFor = async (person, at) =>
  (await person.get(`/${at}`)).availability.find(({ userId }) => userId === person.id);

test('yes, no, yes on a slow link go one at a time, and each shows at once', async () => {
  const { home, at } = await fixture();
  const route = `PUT /${at}/availability`;
  await openApp({ as: home.captain, at });
  let held = holdReply(route);
  for (const name of ['Yes', 'No', 'Yes']) {
    await tap(name, 'radio');
    expect(radio(name)).toBeChecked();
    expect(screen.getByText(name === 'Yes' ? 'Who is in' : 'No · 1')).toBeOnTheScreen();
  }

  for (const [index, state] of ['yes', 'no', 'yes'].entries()) {
    const release = await held;
    expect(answersSent()).toHaveLength(index + 1);
    expect((await heldFor(home.captain, at)).state).toBe(state);
    expect(radio('Yes')).toBeChecked();
    expect(screen.getByText('Sending…')).toBeOnTheScreen();
    held = holdReply(route);
    release();
  }
  await see('Saved');
  expect(radio('Yes')).toBeChecked();
  expect(tray.prompts).toBe(1);
});

test('a tap on Home follows the user into the match, and is counted once', async () => {
  const { home, match, at } = await fixture({ size: 2 });
  await openApp({ as: home.people[1] });
  const held = holdReply(`PUT /${at}/availability`);
  await tap('Yes', 'radio');
  expect(screen.getByText('1 of 5 available')).toBeOnTheScreen();
  const release = await held;
  await tap(/1 of 5 available/);
  await see('Who is in');
  expect(screen.getByText('Sending…')).toBeOnTheScreen();

  await world.answer(match, [home.captain], 'yes');
  release();
  await see('2 of 5 available');
  await tap('Back');
  await see('2 of 5 available');
});

test('taps that were waiting when the network went never fire by themselves', async () => {
  const { home, at } = await fixture();
  await openApp({ as: home.captain, at });
  const held = holdReply(`PUT /${at}/availability`);
  await tap('Yes', 'radio');
  await tap('No', 'radio');
  const release = await held;
  goOffline();
  goOnline();
  release();
  await see('Not sent: No');
  await waitFor(() => expect(radio('Yes')).toBeChecked());
  expect(answersSent()).toHaveLength(1);

  await tap('Retry');
  await see('Saved');
  expect((await heldFor(home.captain, at)).state).toBe('no');
});

test('an answer whose reply was lost turns out to be saved', async () => {
  const { home, at } = await fixture();
  await openApp({ as: home.captain, at });
  loseReply(`PUT /${at}/availability`);
  await tap('Maybe', 'radio');
  await see('Saved');
  expect(radio('Maybe')).toBeChecked();
  expect(screen.queryByText(/Not sent/)).toBeNull();
});

test('a note survives a failed save and a change of answer', async () => {
  const { home, match, at } = await fixture();
  await world.answer(match, [home.captain], 'yes');
  await openApp({ as: home.captain, at });
  await tap('Add a note');
  await fill('Note', 'x'.repeat(201));
  await tap('Save note');
  await see(/at most 200/);
  const mend = breakRoute(`PUT /${at}/availability`);
  await fill('Note', ' Ten minutes late ');
  await tap('Save note');
  await see('Not sent: Yes');
  mend();
  await tap('Maybe', 'radio');
  await see('Saved');
  await see('“Ten minutes late”');
  expect(await heldFor(home.captain, at)).toMatchObject({
    state: 'maybe',
    note: 'Ten minutes late',
  });
});

test('the fifth yes is told on Home what a no would cost, and can still say it', async () => {
  const { home, at } = await readyFixture();
  await openApp({ as: home.people[4] });
  await tap('No', 'radio');
  await see(`${home.name} will lose its ready`);
  await tap('Keep my yes');
  expect(answersSent()).toHaveLength(0);

  await tap('No', 'radio');
  await tap('Change anyway');
  await see('Ready was cleared');
  await see('4 of 5 available');
  expect((await home.captain.get(`/${at}`)).homeReady).toBe(false);
});

test('two yeses within two hours get a warning, on Home and in the match', async () => {
  const { home, away, match } = await fixture({ inHours: 48 });
  await world.match(home, await world.team(), { inHours: 49 });
  await world.answer(match, [home.captain], 'yes');
  await openApp({ as: home.captain });
  await tap(/Answer needed/);
  await see('Can you play?');
  expect(screen.queryByText(/You also said yes/)).toBeNull();
  await tap('Yes', 'radio');
  await see(/You also said yes/);
  await tap('Back');
  await see('Next matches');
  await see(new RegExp(`You also said yes to ${home.name} vs ${away.name} at`));
});

test('Home folds away later matches that need nothing', async () => {
  const home = await world.team();
  for (let days = 1; days <= 6; days++) {
    const match = await world.match(home, await world.team(), { inHours: days * 24 });
    if (days < 6) await world.answer(match, [home.captain], 'maybe');
  }
  await openApp({ as: home.captain });
  await see('Answer needed');
  expect(screen.getAllByRole('radio', { name: 'Yes' })).toHaveLength(4);
  await tap('Show 2 later matches');
  await waitFor(() => expect(screen.getAllByRole('radio', { name: 'Yes' })).toHaveLength(6));
});

test('a note stays behind when its writer switches sides', async () => {
  const { home, away, match, at } = await fixture();
  const player = await world.join(away, await world.join(home, await world.user()));
  await world.answer(match, [player], 'yes', { teamId: home.id, note: 'Their keeper is slow' });
  await openApp({ as: player, at });
  await tap(away.name, 'radio');
  await see('Saved');
  expect(await heldFor(player, at)).toMatchObject({ teamId: away.id, state: 'yes', note: null });
});
