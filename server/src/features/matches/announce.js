import { everyoneIn } from '../access/members.js';
import { notifyEach } from '../notices/notify.js';
import { aboutMatch } from './lock.js';

export const membersOf = (team) => team.memberIds;
export const leadersOf = (team) => team.leaderIds;

/** Tells `audience(team)` of each side about a match, and refreshes both squads' screens. */
export async function announce(work, match, teams, type, audience = membersOf, details) {
  await notifyEach(
    work,
    teams.map((team) => [audience(team), { type, ...aboutMatch(match, team.id, details) }]),
  );
  work.changed(everyoneIn(teams), 'match', match.id);
}
