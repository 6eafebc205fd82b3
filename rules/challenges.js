import { CHALLENGE_LEAD, RECHALLENGE_WAIT } from './limits.js';
import { whyNotStartAt } from './matches.js';
import { problem } from './problems.js';
import { HOUR, plus, waitEndsAt } from './time.js';

export const OPEN_STATUSES = ['pending', 'countered'];

/** What a counter-proposal may change. */
export const TERMS = ['proposedAt', 'groundId', 'locationText', 'format', 'note'];

/** Expiry follows from the clock, so it is right even though nothing has stored it yet. */
export const challengeStatus = ({ status, proposedAt }, now) =>
  OPEN_STATUSES.includes(status) && proposedAt <= now ? 'expired' : status;

export const isOpen = (challenge, now) => OPEN_STATUSES.includes(challengeStatus(challenge, now));

export const otherTeamId = ({ fromTeamId, toTeamId }, teamId) =>
  teamId === fromTeamId ? toTeamId : fromTeamId;

/** Who last proposed terms for one of the two teams. The `id` is null if nobody has. */
export const proposerFor = (challenge, teamId) =>
  teamId === challenge.fromTeamId
    ? { id: challenge.fromUserId, name: challenge.fromUserName }
    : { id: challenge.toUserId, name: challenge.toUserName };

/** The team that may accept, reject or counter. The other one may only cancel. */
export const respondingTeamId = (challenge) => otherTeamId(challenge, challenge.lastActorTeamId);

/** Whether the terms on the table are the challenged team's. Rejecting those makes nobody wait. */
export const isCounterOffer = ({ toTeamId, lastActorTeamId }) => lastActorTeamId === toTeamId;

export const whyNotPropose = (proposedAt, now) =>
  proposedAt < plus(now, CHALLENGE_LEAD)
    ? problem('too_soon', { hours: CHALLENGE_LEAD / HOUR })
    : whyNotStartAt(proposedAt, now);

export function whyNotPair(from, to) {
  if (from.id === to.id) return problem('same_team');
  if (from.hiddenAt || to.hiddenAt) return problem('team_hidden');
  if (from.archivedAt || to.archivedAt) return problem('team_archived');
  return from.sport === to.sport ? null : problem('different_sport');
}

/** `rejectedAt` is when `to` last rejected a challenge that `from` began. */
export function whyNotChallenge({ from, to, proposedAt, hasOpen, rejectedAt, now }) {
  const retryAt = waitEndsAt(rejectedAt, RECHALLENGE_WAIT, now);
  return (
    whyNotPair(from, to) ??
    whyNotPropose(proposedAt, now) ??
    (hasOpen ? problem('challenge_open') : null) ??
    (retryAt ? problem('challenge_too_soon', { retryAt }) : null)
  );
}

/**
 * Whether someone who leads `ledTeamIds` may take a step (accept, reject, counter or cancel) on the
 * terms that they saw at `version`.
 */
export function whyNotStep({ challenge, step, ledTeamIds, version, now }) {
  const { fromTeamId, toTeamId, lastActorTeamId } = challenge;
  const leads = (teamId) => ledTeamIds.includes(teamId);
  if (!leads(fromTeamId) && !leads(toTeamId)) return problem('not_leader');
  if (version !== challenge.version) return problem('terms_changed');
  if (!isOpen(challenge, now)) return problem(`challenge_${challengeStatus(challenge, now)}`);
  if (step === 'cancel') return leads(lastActorTeamId) ? null : problem('not_your_proposal');
  return leads(respondingTeamId(challenge)) ? null : problem('not_your_turn');
}
