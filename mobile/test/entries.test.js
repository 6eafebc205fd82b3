import { screen, waitFor } from '@testing-library/react-native';
import { fill, openApp, see, settled, tap } from './support/app';
import { loseReply } from './support/network';
import { world } from './support/server';
import { cutSocket } from './support/sockets';

async function scene(fields) {
  const { id, organiser } = await world.tournament(fields);
  const [at, kings] = [`tournaments/${id}`, await world.team({ name: 'Kings' })];
  return {
    ...{ at, organiser, kings },
    read: () => organiser.get(`/${at}`),
    add: () => organiser.post(`/${at}/teams`, { username: kings.username }),
    enter: (team = kings) => team.captain.post(`/${at}/entries`, { teamId: team.id }),
  };
}

test('an outsider can open a team that has accepted, and not one that was only added', async () => {
  const { at, organiser, add, enter } = await scene();
  const bulls = await world.team({ name: 'Bulls' });
  await add();
  await enter(bulls);
  await organiser.post(`/${at}/teams`, { username: bulls.username });
  await openApp({ as: await world.user(), at });
  await see('Kings');
  expect(screen.queryByRole('button', { name: /Kings/ })).toBeNull();
  await tap(/^Bulls/);
  await see('Roster');
});

test('a captain accepts an invitation, and later withdraws', async () => {
  const { at, kings, add, read } = await scene();
  await add();
  await openApp({ as: kings.captain, at });
  await tap('Accept: Kings');
  await see('Entered');
  await tap('Withdraw: Kings');
  await tap('Withdraw');
  await see('Withdrawn');
  expect((await read()).teams).toEqual([]);
});

test('a captain asks to enter, through a lost reply, and sees the approval arrive', async () => {
  const { at, kings, add } = await scene();
  await openApp({ as: kings.captain, at });
  loseReply(`POST /${at}/entries`);
  await tap('Ask to enter: Kings');
  await see('Waiting for the organiser');
  await add();
  await see('Entered');
  expect(screen.queryByRole('button', { name: /Retry|Try again/ })).toBeNull();
});

test('withdrawing a request that was approved meanwhile asks again', async () => {
  const { at, kings, add, enter, read } = await scene();
  await enter();
  cutSocket();
  await openApp({ as: kings.captain, at });
  await tap('Withdraw request: Kings');
  await settled();
  await add();
  await tap('Withdraw request');
  await screen.findByText('Entered', { includeHiddenElements: true });
  await see('Withdraw Kings?');
  expect((await read()).teams).toMatchObject([{ accepted: true }]);
});

test('the organiser approves one request and declines another', async () => {
  const { at, organiser, enter, read } = await scene();
  await enter();
  await enter(await world.team({ name: 'Bulls' }));
  await openApp({ as: organiser, at });
  await tap('Decline: Bulls');
  await tap('Decline');
  await waitFor(() => expect(screen.queryByText('Bulls')).toBeNull());
  await tap('Approve: Kings');
  await screen.findByRole('button', { name: 'Remove Kings' });
  expect(await read()).toMatchObject({ requests: [], teams: [{ name: 'Kings' }] });
});

test('the organiser adds a side by name, and names another the winner', async () => {
  const { at, organiser, read } = await scene({ from: -3 });
  async function type(label, name, action) {
    await tap('By name', 'radio');
    await fill(label, name);
    await tap(action);
  }
  await openApp({ as: organiser, at });
  await type('Name of a team not on the app', 'Army Club', 'Add team');
  await see('Army Club');
  await tap('Set winner');
  await type('Winner’s name', 'Bir XI', 'Choose this team');
  await tap('Confirm winner');
  await screen.findByLabelText('Winner: Bir XI');
  expect((await read()).teamCount).toBe(2);
});
