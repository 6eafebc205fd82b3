import { LIVE_STATUSES, isAccepted } from '#rules/entries.js';
import { LEADER_ROLES } from '#rules/roster.js';
import { notify, notifyEach } from '../notices/notify.js';

// A team's players hear of a tournament once it has accepted. Until then only its leaders do.

export const audienceOf = (entry, team) => (isAccepted(entry) ? team.memberIds : team.leaderIds);

const audiences = (db, tournamentId, statuses) =>
  db('tournament_entries as entry')
    .join('memberships as member', 'member.teamId', 'entry.teamId')
    .join('users', 'users.id', 'member.userId')
    .where({ tournamentId, 'member.status': 'active', nameOnly: false })
    .whereIn('entry.status', statuses)
    .where((either) =>
      either.where('entry.status', 'accepted').orWhereIn('member.role', LEADER_ROLES),
    )
    .select('member.userId', 'member.teamId');

/** Tells the open screens of its organiser, its teams and whoever watches it to fetch it again. */
export async function tournamentChanged(work, { id, organiserId }) {
  const people = await audiences(work.db, id, LIVE_STATUSES);
  const toldIds = [organiserId, ...people.map(({ userId }) => userId)];
  work.changed(toldIds, 'tournament', id);
  work.emit('tournamentChanged', { id, toldIds });
}

/** Sends a notice to each team whose entry has one of `statuses`. */
export async function tellEntrants(work, tournamentId, notice, statuses = LIVE_STATUSES) {
  const people = await audiences(work.db, tournamentId, statuses);
  const teamIds = [...new Set(people.map(({ teamId }) => teamId))];
  const within = (id) => people.filter(({ teamId }) => teamId === id).map(({ userId }) => userId);
  await notifyEach(
    work,
    teamIds.map((teamId) => [within(teamId), { ...notice, tournamentId, teamId }]),
  );
}

/** Says how one team's entry stands, in place of what these users last heard of it. */
export const tellOfEntry = (work, userIds, type, { id, tournamentId, teamId }) =>
  notify(work, userIds, { type, tournamentId, teamId, topic: `entry ${id}` });
