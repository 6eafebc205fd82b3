import { MAX_TEAM_INVITATIONS, REINVITE_WAIT } from './limits.js';
import { whyNotName } from './names.js';
import { problem } from './problems.js';
import { roleOf, whyNotAddTeam, whyNotAdmit } from './roster.js';
import { waitEndsAt } from './time.js';

export const isOpenInvitation = ({ expiresAt }, now) => now < expiresAt;

/** `blockerIds` are the team's leaders who have blocked the player. Only the captain overrules one. */
export function whyUnwelcome({ members, actorId, blockerIds }) {
  if (blockerIds.includes(actorId)) return problem('unblock_first');
  const isOverruled = blockerIds.length === 0 || roleOf(members, actorId) === 'captain';
  return isOverruled ? null : problem('captain_must_invite');
}

/** `others` are the team's open invitations to other people, and `declinedAt` this one's last no. */
export function whyNotInvite({ members, replaces, others, declinedAt, now }) {
  const retryAt = waitEndsAt(declinedAt, REINVITE_WAIT, now);
  if (retryAt) return problem('invite_too_soon', { retryAt });
  if (others.length >= MAX_TEAM_INVITATIONS) {
    return problem('too_many_invitations', { max: MAX_TEAM_INVITATIONS });
  }
  if (!replaces) return whyNotAdmit(members.length);
  const holder = others.find((other) => other.replaces === replaces);
  if (holder) return problem('name_offered', { name: holder.displayName });
  return whyNotName(members, replaces);
}

/** An invitation holds no place, but someone who `replaces` a name needs none. */
export const whyNotAccept = ({ memberCount, replaces, teamCount }) =>
  (replaces ? null : whyNotAdmit(memberCount)) ?? whyNotAddTeam(teamCount);
