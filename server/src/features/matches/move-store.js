import { isSamePlace } from '#rules/moves.js';
import { nextCheckAt } from '#rules/reminders.js';
import { refuse } from '../../services/refusal.js';
import { everyoneIn } from '../access/members.js';
import { retractAbout } from '../notices/notify.js';
import { record } from './history.js';
import { aboutMatch } from './lock.js';

/** Refuses a move made without seeing the latest. A caller that gives no `version` is not checked. */
export function requireSeen(match, version = match.moveVersion) {
  if (version !== match.moveVersion) refuse('move_changed');
}

/** Stores part of one step. However many parts it has, the version rises by one. */
export async function storeMove(work, match, teams, columns) {
  const { id, moveVersion } = match;
  await work
    .db('matches')
    .where({ id })
    .update({ ...columns, moveVersion: moveVersion + 1 });
  work.changed(everyoneIn(teams), 'match', id);
}

/** Nobody's answer carries over to a time that they never saw, so ready goes with the answers. */
async function retime(work, match, teams, startAt) {
  const { db, now } = work;
  await storeMove(work, match, teams, {
    startAt,
    movedAt: now,
    homeReady: false,
    awayReady: false,
    nextCheckAt: nextCheckAt({ ...match, startAt }, now),
    checkedAt: null,
    checkedFrom: null,
  });
  await db('availability')
    .where({ matchId: match.id })
    .whereNotNull('state')
    .update({ earlierState: db.ref('state'), state: null, setBy: null, byLink: false });
  for (const team of teams) await record(work, match, team, { type: 'moved', yesCount: 0 });
  await retractAbout(work, match.id, everyoneIn(teams));
}

/**
 * The one place where a match moves, with its `teams` locked. Either of `startAt` and `place` may
 * be left out. It gives the match as moved, or null if it was so already, and tells nobody.
 */
export async function applyMove(work, match, teams, { startAt = match.startAt, place }) {
  const hasNewPlace = place && !isSamePlace(place, match);
  const hasNewTime = startAt !== match.startAt;
  if (hasNewPlace) await storeMove(work, match, teams, place);
  if (hasNewTime) await retime(work, match, teams, startAt);
  return hasNewPlace || hasNewTime ? { ...match, ...place, startAt } : null;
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
