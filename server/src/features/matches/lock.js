import { problem } from '#rules/problems.js';
import { isOwnMatch, opponentIdOf, teamIdsOf } from '#rules/sides.js';
import { prepared } from '../../db/prepared.js';
import { enforce, found, refuse } from '../../services/refusal.js';
import { everyoneIn, lockTeams, playersOf } from '../access/members.js';
import { withStandIns } from '../access/stand-ins.js';

const matchById = prepared((db, { id }) => db('matches').where({ id }));
const readMatch = async (db, id) => found((await matchById(db, { id }))[0]);

/**
 * Locks a match's teams, and perhaps one `other`, then reads it afresh. `teams` is as `readSides`
 * gives it. It lets an outsider through.
 */
export async function lockSides(work, matchId, otherId) {
  const ids = teamIdsOf(await readMatch(work.db, matchId));
  const locked = await lockTeams(work, otherId ? [...ids, otherId] : ids);
  const match = await readMatch(work.db, matchId);
  // An opponent may have been accepted during the wait.
  if (teamIdsOf(match).join() !== ids.join()) return lockSides(work, matchId, otherId);
  const all = await withStandIns(work.db, match, locked);
  return { match, teams: all.slice(0, ids.length), other: all[ids.length] };
}

/** As `lockSides`, for those who may see the match. */
export async function lockMatch(work, matchId) {
  const { match, teams } = await lockSides(work, matchId);
  // To outsiders, a team's own match does not exist. A job has no user.
  const isOutsider = work.userId && !everyoneIn(teams).includes(work.userId);
  if (isOutsider && isOwnMatch(match)) refuse('not_found');
  return { match, teams };
}

const IDS_AS = {
  player: playersOf,
  member: (team) => team.memberIds,
  leader: (team) => team.leaderIds,
};

/**
 * The sides that the user may act for: as a `leader`, a `member`, or a `player`, which a stand-in is
 * too. Refuses if there are none.
 */
export function requireSide({ userId }, teams, as) {
  if (!everyoneIn(teams).includes(userId)) refuse('not_in_squad');
  const sides = teams.filter((team) => IDS_AS[as](team).includes(userId));
  return sides.length > 0 ? sides : refuse(as === 'leader' ? 'not_leader' : 'not_in_squad');
}

/** The one side that the user acts for. Someone who could act for either has to say which. */
export function pickSide(work, teams, as, teamId) {
  const named = teamId ? teams.filter((team) => team.id === teamId) : teams;
  const sides = requireSide(work, named, as);
  enforce(sides.length > 1 && problem('pick_team'), 'teamId');
  return sides[0];
}

/** What every notice about a match carries, for the members of one side. */
export const aboutMatch = (match, teamId, details) => ({
  matchId: match.id,
  teamId,
  opponentId: opponentIdOf(match, teamId),
  details: { startAt: match.startAt, ...details },
});
