import { sideOf, whyFrozen } from './matches.js';
import { problem } from './problems.js';
import { MINIMUM_PLAYERS } from './sports.js';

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
