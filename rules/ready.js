import { sideOf, whyFrozen } from './matches.js';
import { problem } from './problems.js';
import { MINIMUM_PLAYERS } from './sports.js';
import { HOUR, msBetween } from './time.js';

export const ANSWERS = ['yes', 'maybe', 'no'];

export const readyField = (match, teamId) => `${sideOf(match, teamId)}Ready`;
export const isReady = (match, teamId) => Boolean(match[readyField(match, teamId)]);

/** `squad` is the availability of active members, each `{ teamId, state }`. */
export const countYes = (squad, teamId) =>
  squad.filter((member) => member.teamId === teamId && member.state === 'yes').length;

export const hasEnough = (sport, yesCount) => yesCount >= MINIMUM_PLAYERS[sport];

export const whyNotReady = ({ match, yesCount, now }) =>
  whyFrozen(match, now) ??
  (hasEnough(match.sport, yesCount)
    ? null
    : problem('not_enough_players', { minimum: MINIMUM_PLAYERS[match.sport] }));

/** Ready implies enough. Nothing here ever turns ready on: only a leader does that. */
export const losesReady = ({ match, teamId, yesCount }) =>
  isReady(match, teamId) && !hasEnough(match.sport, yesCount);

/** Whether taking one yes from this side would clear its ready. `yesCount` is the count before. */
export const costsReady = ({ match, teamId, yesCount }) =>
  losesReady({ match, teamId, yesCount: yesCount - 1 });

/** Two yeses this close together get a warning, and both still count. */
export const CLASH_WINDOW = 2 * HOUR;

export const clashes = (match, other) =>
  match.id !== other.id && Math.abs(msBetween(match.startAt, other.startAt)) <= CLASH_WINDOW;

/** The event that cleared a side's ready, until a leader marks it again. `history` is latest first. */
export function standingClear(history, teamId) {
  const last = history.find((event) => event.teamId === teamId && event.type !== 'reminded');
  return last?.type === 'ready_cleared' ? last : null;
}
