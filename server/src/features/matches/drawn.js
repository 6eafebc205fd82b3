import { asOf } from '#rules/matches.js';
import { nextCheckAt } from '#rules/reminders.js';
import { HOUR, minus } from '#rules/time.js';
import { inBatches } from '../../db/database.js';
import { matchesOf } from '../access/matches.js';
import { everyoneIn } from '../access/members.js';
import { retractAbout, retractLike } from '../notices/notify.js';
import { newMatch } from './create.js';
import { applyMoves, storeMoves } from './move-store.js';

// What a tournament's draw does to its fixtures' matches. All of it needs their teams' locks, and
// sends no notice.

// What a side's own people put into a match.
const SIDE_TABLES = ['availability', 'squads', 'links', 'wanted_posts', 'bookings'];
const ONE_OUTING = 12 * HOUR;

/** A fixture's time may be long past, so that no timed check is left to complete its match. */
function standingAt(match, now) {
  if (match.resultState) return { nextCheckAt: null };
  const { status, completedAt } = asOf({ ...match, status: 'scheduled', completedAt: null }, now);
  return { status, completedAt, nextCheckAt: nextCheckAt(match, now) };
}

export async function insertMatches({ db, now }, matches) {
  const rows = matches.map((match) => ({ ...match, ...standingAt(match, now) }));
  for (const batch of inBatches(rows)) await db('matches').insert(batch);
}

/** Whoever left after a match's old kick-off kept their answer, as one who had played. */
function dropLeaversAnswers({ db }, matchIds) {
  const membership = db('memberships').where({
    teamId: db.ref('availability.teamId'),
    userId: db.ref('availability.userId'),
    status: 'active',
  });
  const answers = db('availability').whereIn('matchId', matchIds).where({ standIn: false });
  return answers.whereNotExists(membership).delete();
}

/**
 * Takes a list of `{match, teams, startAt}`. A time ahead is asked about afresh. One that has passed
 * only corrects the record, so answers stay.
 */
export async function setKickOffs(work, moves) {
  const ahead = moves.filter(({ startAt }) => startAt > work.now);
  const aheadIds = ahead.map(({ match }) => match.id);
  if (ahead.length > 0) await dropLeaversAnswers(work, aheadIds);
  await applyMoves(work, ahead);
  await storeMoves(work, moves, ({ match, startAt }) => ({
    startAt,
    ...standingAt({ ...match, startAt }, work.now),
  }));
}

/**
 * Moves all that a team has in a match to a new one of `sides`, for the caller to cancel. The match
 * itself goes on, so the side that stays keeps its answers, its ready and the links it has shared.
 */
export async function splitOff(work, match, team, sides) {
  const { tournamentId, startAt, groundId, locationText, placeBy } = match;
  const own = newMatch(work, sides, { tournamentId, startAt, groundId, locationText, placeBy });
  await insertMatches(work, [own]);
  for (const table of [...SIDE_TABLES, 'match_events']) {
    await work.db(table).where({ matchId: match.id, teamId: team.id }).update({ matchId: own.id });
  }
  await retractAbout(work, match.id, everyoneIn([team]));
  return own;
}

/** Deletes those of these matches that nobody has touched, so that a redraw leaves no litter. */
export async function discardUntouched(work, ids) {
  const { db } = work;
  const untouched = db('matches').whereIn('id', ids);
  for (const table of SIDE_TABLES) {
    untouched.whereNotIn('id', db(table).whereIn('matchId', ids).select('matchId'));
  }
  const discarded = await untouched.pluck('id');
  await retractLike(work, (like) => like.whereIn('matchId', discarded));
  await db('match_events').whereIn('matchId', discarded).delete();
  await db('matches').whereIn('id', discarded).delete();
  return discarded;
}

/** Those of `teams` for which a match opens a day's play. That one's reminders speak for the rest. */
export async function openingTheirDay({ db }, { tournamentId, startAt }, teams) {
  if (!tournamentId) return teams;
  const opening = [];
  for (const team of teams) {
    const earlier = await matchesOf(db, team.id)
      .where({ tournamentId })
      .whereNot({ status: 'cancelled' })
      .where('startAt', '>', minus(startAt, ONE_OUTING))
      .where('startAt', '<', startAt)
      .first('id');
    if (!earlier) opening.push(team);
  }
  return opening;
}
