import { HOUR } from '#rules/time.js';

/** Each kind of caller, seen from the scene's `team`. */
export const CALLERS = [
  'captain',
  'vice',
  'player',
  'requester',
  'former',
  'rival',
  'outsider',
  'newcomer',
  'signedOut',
];

export const LEADERS = ['captain', 'vice'];
export const MEMBERS = [...LEADERS, 'player'];
export const WITH_PROFILE = CALLERS.filter((name) => !['newcomer', 'signedOut'].includes(name));
export const SIGNED_IN = [...WITH_PROFILE, 'newcomer'];

/** A team with one caller of each kind around it. `rival` captains its opponent, and `outsider` owns grounds. */
export async function buildScene(app) {
  const sport = 'badminton';
  const team = await app.team({ size: 5, sport });
  const [captain, vice, player, teammate, former] = team.people;
  const rivals = await app.team({ sport });
  await app.setRole(team, vice, 'vice_captain');
  await app.setRole(team, former, 'vice_captain');
  await former.delete(`/teams/${team.id}/members/${former.id}`);
  const [requester, applicant, outsider] = [
    await app.user(),
    await app.user(),
    await app.user({ role: 'owner' }),
  ];
  for (const person of [requester, applicant]) await person.post('/teams/join', team);

  async function match({ played } = {}) {
    const made = await app.match(team, rivals, { inHours: 3 });
    await app.answer(made, [teammate], 'yes');
    if (played) app.clock.advance(4 * HOUR);
    return `/matches/${made.id}`;
  }

  const people = { captain, vice, player, requester, former, outsider, rival: rivals.captain };
  const newcomer = await app.account();
  return {
    app,
    team,
    rivals,
    teammate,
    applicant,
    match,
    callers: { ...people, newcomer, signedOut: app.anonymous },
  };
}
