import { everyoneIn } from '../access/members.js';
import { notify } from '../notices/notify.js';
import { aboutMatch } from './lock.js';

/** Tells `audience(team)` of each side about a match. A member of both sides hears once. */
export async function announce(work, match, teams, type, audience = (team) => team.memberIds) {
  const told = new Set();
  for (const team of teams) {
    const userIds = audience(team).filter((userId) => !told.has(userId));
    await notify(work, userIds, { type, ...aboutMatch(match, team.id) });
    for (const userId of userIds) told.add(userId);
  }
  work.changed(everyoneIn(teams), 'match', match.id);
}
