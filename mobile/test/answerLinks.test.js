import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { openApp, quiet, see, tap } from './support/app';
import { breakRoute, goOffline, loseReply } from './support/network';
import { world } from './support/server';

const pathOf = (url) => url.match(/\/m\/\w+/)[0];
const statusOf = async (url) => (await world.anonymous.call('GET', pathOf(url))).status;

async function saturdays() {
  const team = await world.team();
  const [hari] = [await world.name(team, 'Hari'), await world.name(team, 'Sita')];
  const match = await world.ownMatch(team, { repeat: 'weekly' });
  const at = `matches/${match.id}`;
  return { team, hari, at, as: team.captain, links: () => team.captain.get(`/${at}/link`) };
}

async function remove(name) {
  await tap(new RegExp(`^Manage ${name}`));
  await tap(/^Remove from team/);
  await tap('Remove');
}

test('Share offers the series’ link, and never one that has been reset', async () => {
  const { team, as, at, links } = await saturdays();
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await openApp({ as, at });
  await tap('Share');
  await tap('Every week', 'radio');
  await tap('Share…');
  expect(share.mock.lastCall[0].message).toContain((await links()).seriesUrl);
  await team.captain.post(`/teams/${team.id}/links/reset`);
  await see(new RegExp((await links()).seriesUrl));
});

test('Share says so when it has no answer link, and gives the app’s instead', async () => {
  const { as, at } = await saturdays();
  await openApp({ as, at });
  const mend = breakRoute(`GET /${at}/link`);
  await tap('Share');
  await see(new RegExp(`/app/${at}$`));
  mend();
  await tap('Retry');
  await see(/Answer here: .*\/m\//);
  await tap('Close');
  await quiet();
  await goOffline();
  await tap('Share');
  await see(/could not be fetched/);
});

test('a leader sees an answer arrive by link', async () => {
  const { hari, as, at, links } = await saturdays();
  await openApp({ as, at });
  await world.anonymous.call('POST', pathOf((await links()).url), {
    state: 'yes',
    userId: hari.id,
  });
  await see(/^By link · /);
  await tap('No for Hari', 'radio');
  await see(/Set by you/);
});

test('removing someone offers a reset, if the team has links', async () => {
  const { team, as, links } = await saturdays();
  await openApp({ as, at: `teams/${team.id}` });
  await remove('Sita');
  await quiet();
  expect(screen.queryByText('Reset match links')).toBeNull();

  const { url } = await links();
  await see('Reset match links');
  await remove('Hari');
  await see(/^Hari is off the roster/);
  await tap('Keep the links');
  expect(await statusOf(url)).toBe(200);

  await tap('Reset match links');
  loseReply(`POST /teams/${team.id}/links/reset`);
  await tap('Reset links');
  await see('Retry');
  const fresh = await links();
  await tap('Retry');
  await see(/^The old links no longer work/);
  expect([await statusOf(url), await statusOf(fresh.url)]).toEqual([404, 200]);
});
