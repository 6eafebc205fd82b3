import { whyFrozen, whyNotStartAt, whyNotTheirs } from '#rules/matches.js';
import { isOwnMatch } from '#rules/sides.js';
import { enforce } from '../../services/refusal.js';
import { requirePlace } from '../grounds/place.js';
import { lockMatch, pickSide } from './lock.js';
import { moveOwnMatch } from './move-own.js';
import { proposeMove } from './move-proposal.js';

/** The `startAt` and `place` asked for. A new place replaces the old, whichever way each is given. */
async function checkedTerms(work, match, given) {
  const { startAt } = given;
  if (startAt) enforce(whyNotStartAt(startAt, work.now), 'startAt');
  const place = await requirePlace(work, match.sport, given, match);
  return { startAt, place: ('groundId' in given || 'locationText' in given) && place };
}

/** Moves a match in place, or proposes that if another team has to agree. */
export async function moveMatch(work, matchId, { teamId, scope, version, ...given }, { timeZone }) {
  const { match, teams } = await lockMatch(work, matchId);
  const team = pickSide(work, teams, 'leader', teamId);
  enforce(whyNotTheirs(match) ?? whyFrozen(match, work.now));
  const terms = { ...(await checkedTerms(work, match, given)), scope, version };
  if (isOwnMatch(match)) await moveOwnMatch(work, match, team, terms, timeZone);
  else await proposeMove(work, { match, teams, team }, terms);
  return matchId;
}
