import { everyoneIn, playersOf } from '../access/members.js';
import { withStandIns } from '../access/stand-ins.js';
import { notifyEach } from '../notices/notify.js';
import { aboutMatch } from './lock.js';

export const standInsOf = (team) => team.standInIds;
export const leadersOf = (team) => team.leaderIds;

/** Refreshes the screens of one side of any week, whose stand-ins may not be those of the locked one. */
export async function refreshSide(work, week, team) {
  work.changed(everyoneIn(await withStandIns(work.db, week, [team])), 'match', week.id);
}

/** Tells `audience(team)` of each side about a match, and refreshes both squads' screens. */
export async function announce(work, match, teams, type, audience = playersOf, details) {
  await notifyEach(
    work,
    teams.map((team) => [audience(team), { type, ...aboutMatch(match, team.id, details) }]),
  );
  work.changed(everyoneIn(teams), 'match', match.id);
}

/** An answer can settle only its player's notices and the leaders', so the others' badges stand. */
export function announceAnswer(work, match, teams, playerId) {
  const concerned = [playerId, ...teams.flatMap(leadersOf)];
  const others = everyoneIn(teams).filter((id) => !concerned.includes(id));
  work.changed(concerned, 'match', match.id);
  work.changed(others, 'match', match.id, { answersOnly: true });
}
