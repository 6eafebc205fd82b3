import { readTeam } from '../access/members.js';
import { addToSquads } from '../matches/squad-changes.js';
import { replaceName } from './names.js';

/** All that follows once people are on a locked team's roster. One who comes alone may replace a name. */
export async function enrol(work, teamId, userIds, replaces) {
  if (replaces) await replaceName(work, teamId, replaces, userIds[0]);
  const grown = await readTeam(work.db, teamId);
  await addToSquads(work, grown, userIds);
  work.changed(grown.memberIds, 'team', teamId);
}
