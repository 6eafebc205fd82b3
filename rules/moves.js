import { isUpcoming, whyFrozen } from './matches.js';
import { problem } from './problems.js';
import { opponentIdOf } from './sides.js';

// Two teams move their match by agreement: one proposes, and the match's `move` waits for the other.

/** How a proposal can end, and the state that each step leaves it in. */
export const MOVE_STEPS = { accept: 'accepted', reject: 'rejected', cancel: 'cancelled' };

/** A side's further proposals for a match within a day reach the inbox, but send no mail. */
export const MAILED_PROPOSALS_A_DAY = 3;

export const lapsesAt = (match, move) =>
  move.startAt < match.startAt ? move.startAt : match.startAt;

/** The match's proposal, if it can still be answered at `now`. */
export function waitingMove(match, now) {
  const { move } = match;
  return move && isUpcoming(match, now) && now < lapsesAt(match, move) ? move : null;
}

export const isSamePlace = (a, b) => a.groundId === b.groundId && a.locationText === b.locationText;

export const isSameTerms = (a, b) => a.startAt === b.startAt && isSamePlace(a, b);

/** Whose step it is: those who proposed can take it back, and the others answer. */
export const teamIdForStep = (match, byTeamId, step) =>
  step === 'cancel' ? byTeamId : opponentIdOf(match, byTeamId);

export function whyNotMoveStep({ match, step, ledTeamIds, version, now }) {
  const { move } = match;
  const frozen = whyFrozen(match, now);
  if (frozen) return frozen;
  if (!move || move.version !== version) return problem('move_changed');
  if (!waitingMove(match, now)) return problem('move_lapsed');
  if (ledTeamIds.includes(teamIdForStep(match, move.byTeamId, step))) return null;
  return problem(step === 'cancel' ? 'not_your_move' : 'not_your_turn');
}

/** Whether a proposal waits for a team that the match's viewer leads. */
export function awaitsMyAnswer(match, now) {
  const move = waitingMove(match, now);
  return Boolean(move) && match.viewer.ledTeamIds.includes(opponentIdOf(match, move.byTeamId));
}
