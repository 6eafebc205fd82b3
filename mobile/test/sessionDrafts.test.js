import { screen, waitFor } from '@testing-library/react-native';
import { fill, openApp, restartApp, see, tap } from './support/app';
import { rivals } from './support/chat';
import { everythingStored } from './support/device';
import { lastFile } from './support/photos';
import { world } from './support/server';
import { addPhoto, signInAs } from './support/steps';

/** A captain with a chat draft and a team draft with a logo, whose session the server then ends. */
async function loseSession() {
  const { kings, at } = await rivals();
  await openApp({ as: kings.captain, at });
  await fill('Message', 'Saturday at six?');
  await restartApp({ at: 'teams/form' });
  await addPhoto('logo');
  await fill('Team name', 'Half Typed');
  await waitFor(async () => expect(await everythingStored()).toContain('Half Typed'));
  await kings.captain.post('/auth/sign-out');
  await see(/^Your session has ended/);
  return { captain: kings.captain, chat: at };
}

test('drafts and their pictures wait for the same person, across a restart', async () => {
  const { captain, chat } = await loseSession();
  await restartApp({ at: chat });
  await see(/^Your session has ended/);
  expect(await everythingStored()).not.toContain('Bulls');
  await signInAs(captain.contact);
  await screen.findByDisplayValue('Saturday at six?');

  await restartApp({ at: 'teams/form' });
  await screen.findByDisplayValue('Half Typed');
  await tap('Create team');
  await see('Now bring in your players');
  await waitFor(async () => {
    const { items } = await world.account(captain.contact).then((me) => me.get('/teams?mine=true'));
    expect(items.find(({ name }) => name === 'Half Typed').logoUrl).toMatch(/^\/images\//);
  });
});

test('another person’s sign-in erases them', async () => {
  const { captain } = await loseSession();
  await signInAs((await world.user()).contact);
  await screen.findByRole('button', { name: 'Add logo' });
  const stored = await everythingStored();
  for (const trace of [captain.id, 'Half Typed', 'Saturday']) expect(stored).not.toContain(trace);
  expect(lastFile()).toBeUndefined();
});
