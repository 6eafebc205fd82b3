import {
  MAX_MEMBERS,
  MAX_TEAM_REQUESTS,
  MAX_USER_TEAMS,
  MAX_VICE_CAPTAINS,
  REJOIN_WAIT,
} from './limits.js';
import { accountsIn, isName } from './names.js';
import { problem } from './problems.js';
import { waitEndsAt } from './time.js';

// `members` is always a team's active members, each `{ userId, role, hasAccount }`.

export const TEAM_ROLES = ['captain', 'vice_captain', 'player'];
export const LEADER_ROLES = ['captain', 'vice_captain'];

export const isLeader = (role) => LEADER_ROLES.includes(role);
export const roleOf = (members, userId) =>
  members.find((member) => member.userId === userId)?.role ?? null;

export const whyNotLead = (role) => (isLeader(role) ? null : problem('not_leader'));

/** `teamCount` is the user's teams and pending requests together. */
export const whyNotAddTeam = (teamCount) =>
  teamCount >= MAX_USER_TEAMS ? problem('too_many_teams', { max: MAX_USER_TEAMS }) : null;

export const whyNotAdmit = (memberCount) =>
  memberCount >= MAX_MEMBERS ? problem('team_full', { max: MAX_MEMBERS }) : null;

const whyQueueIsFull = (requestCount) =>
  requestCount >= MAX_TEAM_REQUESTS
    ? problem('too_many_requests', { max: MAX_TEAM_REQUESTS })
    : null;

export function whyNoRoom(memberCount, adding) {
  const room = MAX_MEMBERS - memberCount;
  const tooMany = adding > room ? problem('too_many_names', { room, max: MAX_MEMBERS }) : null;
  return whyNotAdmit(memberCount) ?? tooMany;
}

/** `{reason, at}` if a leader ended this membership or request, as declined or removed. */
export const refusalOf = ({ endReason, endedAt } = {}) =>
  ['declined', 'removed'].includes(endReason) ? { reason: endReason, at: endedAt } : null;

/**
 * `refusedAt` is when a leader last declined or removed this user, if that is how they went. Only
 * members with accounts fill a team here, as whoever asks may be one of its names.
 */
export function whyNotJoin({ archived, accountCount, requestCount, teamCount, refusedAt, now }) {
  if (archived) return problem('team_archived');
  const retryAt = waitEndsAt(refusedAt, REJOIN_WAIT, now);
  if (retryAt) return problem('join_too_soon', { retryAt });
  return whyNotAdmit(accountCount) ?? whyQueueIsFull(requestCount) ?? whyNotAddTeam(teamCount);
}

/** Whether a leader can still undo a decline or removal: for as long as it makes the person wait. */
export const isUndoable = (membership, now) =>
  !membership.deletedAt && Boolean(waitEndsAt(refusalOf(membership)?.at, REJOIN_WAIT, now));

/** An undone decline is a request again, and an undone removal a member. `teamCount` is theirs. */
export function whyNotRestore({ endReason, memberCount, requestCount, teamCount }) {
  if (whyNotAddTeam(teamCount)) return problem('in_too_many_teams', { max: MAX_USER_TEAMS });
  return endReason === 'declined' ? whyQueueIsFull(requestCount) : whyNotAdmit(memberCount);
}

const hasAllViceCaptains = (members) =>
  members.filter((member) => member.role === 'vice_captain').length >= MAX_VICE_CAPTAINS;

/** A vice-captain comes back as one, unless others have been given the places since. */
export const roleOnReturn = (members, formerRole) =>
  formerRole === 'vice_captain' && !hasAllViceCaptains(members) ? formerRole : 'player';

export function whyNotSetRole({ members, actorId, userId, role }) {
  const actorRole = roleOf(members, actorId);
  const current = roleOf(members, userId);
  if (!isLeader(actorRole)) return problem('not_leader');
  if (!current) return problem('not_on_roster');
  if (current === role) return null;
  if ((role === 'captain' || current === 'captain') && actorRole !== 'captain') {
    return problem('not_captain');
  }
  if (isName(members.find((member) => member.userId === userId)))
    return problem('name_cannot_lead');
  if (current === 'captain') return problem('pass_captaincy_first');
  if (role === 'vice_captain' && hasAllViceCaptains(members)) {
    return problem('too_many_vice_captains', { max: MAX_VICE_CAPTAINS });
  }
  return null;
}

/** The roles that change when `userId` takes `role`. A new captain swaps with the old one. */
export function roleChanges({ members, userId, role }) {
  const current = roleOf(members, userId);
  if (current === role) return [];
  if (role !== 'captain') return [{ userId, role }];
  const captain = members.find((member) => member.role === 'captain');
  // The old captain steps down first, so that there are never two.
  return [
    { userId: captain.userId, role: current },
    { userId, role },
  ];
}

export function whyNotRemove({ members, actorId, userId }) {
  const role = roleOf(members, userId);
  if (!isLeader(roleOf(members, actorId))) return problem('not_leader');
  if (!role) return problem('not_on_roster');
  return role === 'captain' ? problem('cannot_remove_captain') : null;
}

export function whyNotLeave({ members, userId }) {
  const role = roleOf(members, userId);
  if (!role) return problem('not_on_roster');
  return role === 'captain' && accountsIn(members).length > 1
    ? problem('pass_captaincy_first')
    : null;
}

/** Who captains a team whose captain's account is deleted. `members` is longest-serving first. */
export function heirOf(members) {
  const others = accountsIn(members).filter((member) => member.role !== 'captain');
  return others.find((member) => member.role === 'vice_captain') ?? others[0] ?? null;
}
