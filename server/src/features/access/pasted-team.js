import { teamIdInLink } from '#rules/links.js';
import { problem } from '#rules/problems.js';
import { isUsername, usernamesIn } from '#rules/usernames.js';
import { enforce } from '../../services/refusal.js';

/** The id of the team that pasted text names, by any username that the team has had. */
export async function teamIdIn(db, pasted) {
  const id = teamIdInLink(pasted);
  if (id && (await db('teams').where({ id }).first('id'))) return id;
  const usernames = usernamesIn(pasted).filter(isUsername);
  const holders = await db('usernames').whereIn('username', usernames);
  enforce(holders.length === 0 && problem('team_not_found'), 'username');
  // A sentence may name its sender as well as the team.
  const team = usernames
    .map((username) => holders.find((holder) => holder.username === username))
    .find((holder) => holder?.kind === 'team');
  enforce(!team && problem('username_is_player'), 'username');
  return team.ownerId;
}
