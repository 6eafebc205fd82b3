import { whyNotAccept } from '#rules/invitations.js';
import { problem } from '#rules/problems.js';
import { refusalOf, whyNotJoin } from '#rules/roster.js';
import { fold } from '#rules/text.js';
import { usernameIn } from '#rules/usernames.js';
import { prepared } from '../../db/prepared.js';
import { enforce } from '../../services/refusal.js';
import { countTeamsOf, teamCards, toTeamCard } from '../teams/queries.js';
import { findInvitation } from './invitation-store.js';

const SUGGESTIONS = 5;

const standing = prepared((db, { teamId, userId }) =>
  teamCards(db, userId)
    .leftJoin('memberships as lead', (on) =>
      on.on('lead.teamId', 'teams.id').onVal('lead.role', 'captain'),
    )
    .leftJoin('users as captain', 'captain.id', 'lead.userId')
    .where('teams.id', teamId)
    .select('mine.endReason', 'mine.endedAt', 'captain.displayName as captainName')
    .select(
      db('memberships as each')
        .join('users', 'users.id', 'each.userId')
        .where({ 'each.teamId': db.ref('teams.id'), 'each.status': 'active' })
        .whereNot('users.nameOnly', true)
        .count()
        .as('accountCount'),
    ),
);

/** A team as a would-be member sees it, with what stops them from asking, if anything does. */
export async function previewTeam(db, teamId, userId, now) {
  const [row] = await standing(db, { teamId, userId });
  enforce(row.hiddenAt && problem('team_not_found'), 'username');
  const team = toTeamCard(row);
  if (team.viewer.status) return { ...team, invitation: null, whyNotJoin: null };
  const teamCount = await countTeamsOf(db, userId);
  const invitation = await findInvitation(db, teamId, userId, now);
  if (invitation) {
    const facts = { memberCount: team.memberCount, replaces: invitation.replaces, teamCount };
    return { ...team, invitation, whyNotJoin: whyNotAccept(facts) };
  }
  const reason = whyNotJoin({
    archived: Boolean(row.archivedAt),
    accountCount: row.accountCount,
    requestCount: row.requestCount,
    teamCount,
    refusedAt: refusalOf(row)?.at,
    now,
  });
  return { ...team, invitation: null, whyNotJoin: reason };
}

const startingWith = prepared((db, { userId, from, to }) => {
  // A range on the key, unlike LIKE, uses its index on both engines and has no special characters.
  const first = (column) =>
    db
      .select('id')
      .from(
        db('teams')
          .select('id')
          .where({ archivedAt: null, hiddenAt: null })
          .whereBetween(column, [from, to])
          .orderBy(column)
          .limit(SUGGESTIONS)
          .as('some'),
      );
  return teamCards(db, userId)
    .whereIn('teams.id', first('username').union(first('nameKey')))
    .orderBy(['teams.nameKey', 'teams.id'])
    .limit(SUGGESTIONS);
});

/** A few teams whose name or username starts with what was typed. */
export async function suggestTeams(db, userId, typed) {
  const from = fold(usernameIn(typed));
  if (!from) return [];
  return (await startingWith(db, { userId, from, to: `${from}\u{10ffff}` })).map(toTeamCard);
}
