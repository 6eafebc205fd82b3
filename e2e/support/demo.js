import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fillDemo } from '../../server/demo/fill.js';
import { readConfig } from '../../server/src/config.js';
import { startJourney } from './journey.js';

/** A journey on the demo's data, with its `people` and the `ids` of some of its records. */
export async function startDemoJourney() {
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'demo-journey-'));
  await fillDemo(readConfig({ DATA_DIR }));
  const app = await startJourney({ DATA_DIR });
  const idOf = async (table, where, order = 'id') =>
    (await app.db(table).where(where).orderBy(order, 'desc').first()).id;

  const team = await idOf('teams', { username: 'ktm_kings' });
  const rival = await idOf('teams', { username: 'patan_panthers' });
  const captain = await idOf('users', { username: 'asha' });
  const ids = {
    team,
    rival,
    captain,
    link: (await app.db('links').whereNotNull('seriesId').first()).token,
    name: (await app.db('availability').where({ byLink: true }).first()).userId,
    match: await idOf('matches', { homeTeamId: team, status: 'scheduled' }),
    played: await idOf('matches', { awayTeamId: team, status: 'completed' }, 'startAt'),
    short: await idOf('matches', { awayName: 'Kapan Youth Club' }),
    challenge: await idOf('challenges', { toTeamId: team, status: 'pending' }),
    ground: await idOf('grounds', { name: 'Baneshwor Futsal' }),
    booking: await idOf('bookings', { userId: captain, status: 'confirmed' }, 'startAt'),
    won: await idOf('tournaments', { name: 'Valley Futsal Cup' }),
    open: await idOf('tournaments', { name: 'Bagmati Five-a-side Open' }),
    league: await idOf('tournaments', { name: 'Office League' }),
    knockout: await idOf('tournaments', { name: 'Ward Knockout' }),
    undecided: await idOf('tournaments', { name: 'Neighbourhood Shield' }),
    conversation: await idOf('conversations', { channelName: [team, rival].sort().join() }),
  };
  const signIn = (name) => app.account(`${name}@example.com`);
  const people = {
    captain: await signIn('asha'),
    player: await signIn('hema'),
    poster: await signIn('umesh'),
    owner: await signIn('ramesh'),
    newcomer: await app.user({ displayName: 'Maya Joshi' }),
    unnamed: await app.account(),
    stranger: null,
  };
  async function close() {
    await app.close();
    rmSync(DATA_DIR, { recursive: true });
  }
  return { ...app, ids, people, close };
}
