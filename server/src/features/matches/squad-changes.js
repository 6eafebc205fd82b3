import { isUpcoming, opponentOf } from '#rules/matches.js';
import { readTeam } from '../access/members.js';
import { notify } from '../notices/notify.js';
import { aboutMatch } from './lock.js';
import { recount } from './ready.js';

// What a change of roster means for a team's matches. The caller holds the team's lock, and
// passes the team as it is after the change.

export const matchesOf = (db, teamId) =>
  db('matches').where((either) =>
    either.where({ homeTeamId: teamId }).orWhere({ awayTeamId: teamId }),
  );

export const upcomingMatchesOf = ({ db, now }, teamId) =>
  matchesOf(db, teamId).where({ status: 'scheduled' }).where('startAt', '>', now).orderBy('id');

async function refreshSquads(work, match, team) {
  const opponent = await readTeam(work.db, opponentOf(match, team.id));
  work.changed([...team.memberIds, ...opponent.memberIds], 'match', match.id);
}

/** Newcomers are asked about each upcoming match straight away. */
export async function addToSquads(work, team, userIds) {
  for (const match of await upcomingMatchesOf(work, team.id)) {
    const answered = await work.db('availability').where({ matchId: match.id }).pluck('userId');
    const unasked = userIds.filter((userId) => !answered.includes(userId));
    await notify(work, unasked, { type: 'match_scheduled', ...aboutMatch(match, team.id) });
    await refreshSquads(work, match, team);
  }
}

/** Erases someone's future answers for this team, and recounts wherever they had said yes. */
export async function dropFromSquads(work, team, playerId, cause) {
  const future = await matchesOf(work.db, team.id).where('startAt', '>', work.now).orderBy('id');
  for (const match of future) {
    const theirs = { matchId: match.id, userId: playerId, teamId: team.id };
    const erased = await work.db('availability').where(theirs).first('state');
    await work.db('availability').where(theirs).delete();
    if (!isUpcoming(match, work.now)) continue;
    if (erased?.state === 'yes') await recount(work, match, team, { playerId, cause });
    await refreshSquads(work, match, team);
  }
}
