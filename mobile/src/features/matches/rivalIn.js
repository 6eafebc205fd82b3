import { opponentIdOf, sideOf } from '#rules/sides.js';

/** The team on the app that `teamId` faces in a match, or null. */
export function rivalIn(match, teamId) {
  const id = opponentIdOf(match, teamId);
  return id && sideOf(match, id).team;
}
