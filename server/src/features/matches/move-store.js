import { isSamePlace } from '#rules/moves.js';
import { nextCheckAt } from '#rules/reminders.js';
import { updateEach } from '../../db/update-each.js';
import { refuse } from '../../services/refusal.js';
import { everyoneIn } from '../access/members.js';
import { retractLike } from '../notices/notify.js';
import { recordForAll } from './history.js';
import { aboutMatch } from './lock.js';

/** Refuses a move made without seeing the latest. A caller that gives no `version` is not checked. */
export function requireSeen(match, version = match.moveVersion) {
  if (version !== match.moveVersion) refuse('move_changed');
}

/** As `storeMove`, for a list of `{match, teams}`, each with the columns that `columnsOf` gives it. */
export async function storeMoves(work, moves, columnsOf) {
  const rows = moves.map((move) => ({
    ...columnsOf(move),
    id: move.match.id,
    moveVersion: move.match.moveVersion + 1,
  }));
  await updateEach(work.db, 'matches', rows);
  for (const { match, teams } of moves) work.changed(everyoneIn(teams), 'match', match.id);
}

/** Stores part of one step. However many parts it has, the version rises by one. */
export const storeMove = (work, match, teams, columns) =>
  storeMoves(work, [{ match, teams }], () => columns);

/** Nobody's answer carries over to a time that they never saw, so ready goes with the answers. */
async function retime(work, moves) {
  if (moves.length === 0) return;
  const { db, now } = work;
  await storeMoves(work, moves, ({ match, startAt }) => ({
    startAt,
    movedAt: now,
    homeReady: false,
    awayReady: false,
    nextCheckAt: nextCheckAt({ ...match, startAt }, now),
    checkedAt: null,
    checkedFrom: null,
  }));
  const matchIds = moves.map(({ match }) => match.id);
  await db('availability')
    .whereIn('matchId', matchIds)
    .whereNotNull('state')
    .update({ earlierState: db.ref('state'), state: null, setBy: null, byLink: false });
  await recordForAll(work, moves, { type: 'moved', yesCount: 0 });
  const userIds = [...new Set(moves.flatMap(({ teams }) => everyoneIn(teams)))];
  await retractLike(work, (like) => like.whereIn('userId', userIds).whereIn('matchId', matchIds));
}

const hasNewPlace = ({ match, place }) => place && !isSamePlace(place, match);
const hasNewTime = ({ match, startAt }) => startAt && startAt !== match.startAt;

/**
 * The one place where matches move, each `{match, teams, startAt, place}` with its teams locked.
 * Either of `startAt` and `place` may be left out. It tells nobody.
 */
export async function applyMoves(work, moves) {
  await storeMoves(work, moves.filter(hasNewPlace), ({ place }) => place);
  await retime(work, moves.filter(hasNewTime));
}

/** Moves one match, and gives it as moved, or null if it was so already. */
export async function applyMove(work, match, teams, { startAt = match.startAt, place }) {
  const move = { match, teams, startAt, place };
  await applyMoves(work, [move]);
  return hasNewPlace(move) || hasNewTime(move) ? { ...match, ...place, startAt } : null;
}

/** What one side is told. News of a place has its own topic, so that it never replaces a new time. */
export function movedNotice(before, after, teamId, details) {
  const placeOnly = before.startAt === after.startAt;
  return {
    type: 'match_moved',
    topic: `${placeOnly ? 'relocated' : 'moved'} ${after.id}`,
    ...aboutMatch(after, teamId, { placeOnly, ...details }),
  };
}
