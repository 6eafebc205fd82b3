import { whyNoRoom } from '#rules/series.js';
import { upcomingMatchesOf } from './matches.js';

export const runningSeriesOf = (db, teamId) => db('series').where({ teamId }).whereNotNull('dueAt');

/** Why a team cannot have one more match, or one more series if `weekly`. */
export async function whyTeamIsFull({ db, now }, teamId, options) {
  const running = await runningSeriesOf(db, teamId).pluck('id');
  // A league's fixtures must not use up the room for the team's own matches.
  const ahead = await upcomingMatchesOf({ db, now }, teamId)
    .whereNull('tournamentId')
    .pluck('seriesId');
  const singleCount = ahead.filter((seriesId) => !running.includes(seriesId)).length;
  return whyNoRoom({ singleCount, seriesCount: running.length }, options);
}
