import { whyFrozen } from './matches.js';
import { problem } from './problems.js';
import { sideOf } from './sides.js';
import { MINIMUM_PLAYERS } from './sports.js';
import { HOUR, msBetween } from './time.js';

export const ANSWERS = ['yes', 'maybe', 'no'];

export const isReady = (match, teamId) => sideOf(match, teamId).ready;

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
