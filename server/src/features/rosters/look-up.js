import { problem } from '#rules/problems.js';
import { whyNotJoin } from '#rules/roster.js';
import { isUsername, usernameIn } from '#rules/usernames.js';
import { prepared } from '../../db/prepared.js';
import { enforce } from '../../services/refusal.js';
import { countTeamsOf, teamCards, toTeamCard } from '../teams/queries.js';
import { holderOf } from '../users/usernames.js';

const REFUSALS = ['declined', 'removed'];

const standing = prepared((db, { teamId, userId }) =>
  teamCards(db, userId)
    .leftJoin('memberships as lead', (on) =>
      on.on('lead.teamId', 'teams.id').onVal('lead.role', 'captain'),
    )
    .leftJoin('users as captain', 'captain.id', 'lead.userId')
    .where('teams.id', teamId)
    .select('mine.endReason', 'mine.endedAt', 'captain.displayName as captainName'),
);

/** The id of the team that pasted text names, by any username that the team has had. */
export async function teamIdIn(db, pasted) {
  const username = usernameIn(pasted);
  const holder = isUsername(username) ? await holderOf(db, username) : undefined;
  enforce(!holder && problem('team_not_found'), 'username');
  enforce(holder.kind === 'user' && problem('username_is_player'), 'username');
  return holder.ownerId;
}

/** A team as a would-be member sees it, with what stops them from asking, if anything does. */
export async function previewTeam(db, teamId, userId, now) {
  const [row] = await standing(db, { teamId, userId });
  const team = toTeamCard(row);
  if (team.viewer.status) return { ...team, whyNotJoin: null };
  const reason = whyNotJoin({
    archived: Boolean(row.archivedAt),
    memberCount: row.memberCount,
    requestCount: row.requestCount,
    teamCount: await countTeamsOf(db, userId),
    refusedAt: REFUSALS.includes(row.endReason) ? row.endedAt : null,
    now,
  });
  return { ...team, whyNotJoin: reason };
}
