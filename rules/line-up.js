import { hasEnough, isReady } from './ready.js';
import { sideOf } from './sides.js';

// A side as Match Detail and the page behind its link both list it.

const GROUPS = ['placed', 'waiting', 'maybe', 'none', 'no'];

export const squadOf = (match, teamId) =>
  match.availability.filter((member) => member.teamId === teamId);

function groupOf({ state, waiting }) {
  if (state !== 'yes') return state ?? 'none';
  return waiting ? 'waiting' : 'placed';
}

/** A squad in answer order. Each member gains their `group`, and their `position` in it from 1. */
export function lineUpOf(match, teamId) {
  const turnOf = ({ state, turn }) => (state ? turn : 0);
  const inOrder = squadOf(match, teamId).sort((a, b) => turnOf(a) - turnOf(b));
  return GROUPS.flatMap((group) =>
    inOrder
      .filter((member) => groupOf(member) === group)
      .map((member, index) => ({ ...member, group, position: index + 1 })),
  );
}

/** A line-up as `{group, members}`, without the empty groups. `listedIn` can put a member elsewhere. */
export const groupsOf = (lineUp, listedIn = ({ group }) => group) =>
  GROUPS.map((group) => ({
    group,
    members: lineUp.filter((member) => listedIn(member) === group),
  })).filter(({ members }) => members.length > 0);

/** The answer to "can we play?": ready, enough or short. */
export function verdictOf(match, teamId) {
  if (isReady(match, teamId)) return 'ready';
  return hasEnough(match.sport, sideOf(match, teamId).yesCount) ? 'enough' : 'short';
}
