import { isUpcoming } from '#rules/matches.js';
import { isAsked } from '#rules/series.js';
import { teamIdsOf } from '#rules/sides.js';
import { matchesOf, upcomingMatchesOf } from '../access/matches.js';
import { seats } from '../access/stand-ins.js';
import { notifyEach } from '../notices/notify.js';
import { aboutMatch } from './lock.js';
import { tellingPlaces } from './queue.js';
import { recount } from './ready.js';

// What a change of roster means for a team's matches. The caller holds the team's lock, and
// passes the team as it is after the change.

const idsOf = (matches) => matches.map(({ id }) => id);

async function refreshSquads(work, matches) {
  const members = await work
    .db('memberships')
    .whereIn('teamId', [...new Set(matches.flatMap(teamIdsOf))])
    .where({ status: 'active' })
    .select('teamId', 'userId');
  const standIns = await seats(work.db).whereIn('matchId', idsOf(matches));
  for (const match of matches) {
    const squads = [
      ...members.filter(({ teamId }) => teamIdsOf(match).includes(teamId)),
      ...standIns.filter(({ matchId }) => matchId === match.id),
    ];
    work.changed(
      squads.map(({ userId }) => userId),
      'match',
      match.id,
    );
  }
}

export const refreshSquadsOf = async (work, team) =>
  refreshSquads(work, await upcomingMatchesOf(work, team.id));

/** Newcomers are asked straight away about each match that the others have been asked about. */
export async function addToSquads(work, team, userIds) {
  const matches = await upcomingMatchesOf(work, team.id);
  const theirs = () =>
    work.db('availability').whereIn('matchId', idsOf(matches)).whereIn('userId', userIds);
  const answers = await theirs();
  // A stand-in who joins keeps their answer, place and payment, now as a member's.
  if (answers.some(({ standIn }) => standIn)) {
    await theirs().where({ teamId: team.id }).update({ standIn: false });
  }
  const hasAnswered = (match, userId) =>
    answers.some(
      (answer) => answer.matchId === match.id && answer.userId === userId && answer.state,
    );
  await notifyEach(
    work,
    matches
      .filter((match) => isAsked(match, work.now))
      .map((match) => [
        userIds.filter((userId) => team.memberIds.includes(userId) && !hasAnswered(match, userId)),
        { type: 'match_scheduled', ...aboutMatch(match, team.id), toActor: true },
      ]),
  );
  await refreshSquads(work, matches);
}

/** Erases someone's future answers for this team, and recounts wherever they had said yes. */
export async function dropFromSquads(work, team, playerId, cause) {
  const future = await matchesOf(work.db, team.id)
    .where('startAt', '>', work.now)
    .orderBy('startAt', 'desc');
  const theirs = () =>
    work
      .db('availability')
      .where({ userId: playerId, teamId: team.id })
      .whereIn('matchId', idsOf(future));
  const saidYesTo = await theirs().where({ state: 'yes' }).pluck('matchId');
  const upcoming = future.filter((match) => isUpcoming(match, work.now));
  for (const match of upcoming.filter(({ id }) => saidYesTo.includes(id))) {
    await tellingPlaces(work, match, [team], () => theirs().where({ matchId: match.id }).delete());
    await recount(work, match, team, { playerId, cause });
  }
  await theirs().delete();
  await refreshSquads(work, upcoming);
}

/**
 * Gives a name's answers, with their places and payments, to the person who replaces it. Where that
 * person has one of their own, as the other team's player, the name's stays for `dropFromSquads`.
 */
export async function carryOverAnswers({ db }, nameId, userId) {
  const answered = db('availability').where({ userId }).select('matchId');
  await db('availability')
    .where({ userId: nameId })
    .whereNotIn('matchId', answered)
    .update({ userId });
}
