import {
  challengeStatus,
  isOpen,
  otherTeamId,
  proposerFor,
  respondingTeamId,
  whyNotStep,
} from '#rules/challenges.js';

const CLOSED = {
  accepted: { icon: 'check-circle', tone: 'success' },
  rejected: { icon: 'close-circle', tone: 'error' },
  cancelled: { icon: 'cancel', tone: 'neutral' },
  matchCancelled: { icon: 'cancel', tone: 'neutral' },
  expired: { icon: 'timer-off-outline', tone: 'neutral' },
};

export const canTake = (challenge, step, now) =>
  !whyNotStep({ ...challenge, challenge, step, now });

export const isMyTurn = (challenge, now) => canTake(challenge, 'accept', now);

export const teamIn = ({ fromTeam, toTeam }, id) => (id === fromTeam.id ? fromTeam : toTeam);

/** For a leader of one side, the `{id, name}` of whoever speaks for the other, if anyone has. */
export function opposingProposer(challenge, myId) {
  if (challenge.ledTeamIds.length !== 1) return null;
  const person = proposerFor(challenge, otherTeamId(challenge, challenge.ledTeamIds[0]));
  return person.name && person.id !== myId ? person : null;
}

/** The props of the `Badge` that says where a challenge stands. */
export function statusBadge(t, challenge, now) {
  const status =
    challenge.matchStatus === 'cancelled' ? 'matchCancelled' : challengeStatus(challenge, now);
  if (isMyTurn(challenge, now)) {
    return { icon: 'hand-wave', tone: 'accent', label: t('challenges.yourTurn') };
  }
  const look = CLOSED[status] ?? { icon: 'timer-sand', tone: 'warning' };
  return { ...look, label: t(`challenges.status.${status}`) };
}

/** Who made the last move of an open challenge and who has the next. Null once it is closed. */
export function turnText(t, challenge, now) {
  if (!isOpen(challenge, now)) return null;
  return isMyTurn(challenge, now)
    ? t(`challenges.proposed.${challenge.status}`, {
        name: teamIn(challenge, challenge.lastActorTeamId).name,
      })
    : t('challenges.waitingFor', { name: teamIn(challenge, respondingTeamId(challenge)).name });
}
