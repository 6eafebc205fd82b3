import { inBatches } from '../../db/database.js';
import { prepared } from '../../db/prepared.js';

const EVENTS_SHOWN = 20;
const READY_EVENTS = ['ready_marked', 'ready_taken_back', 'ready_cleared', 'moved'];

const rowOf = (work, match, team, event) => ({
  matchId: match.id,
  teamId: team.id,
  userId: work.userId,
  createdAt: work.now,
  ...event,
});

export const record = (work, match, team, event) =>
  work.db('match_events').insert(rowOf(work, match, team, event));

/** Records one event for every side of a list of `{match, teams}`. */
export async function recordForAll(work, list, event) {
  const rows = list.flatMap(({ match, teams }) =>
    teams.map((team) => rowOf(work, match, team, event)),
  );
  for (const batch of inBatches(rows)) await work.db('match_events').insert(batch);
}

// Each side's latest, with its last reminder however old, so neither side can push the other out.
const latestEvents = prepared((db, { id, homeTeamId, awayTeamId }) => {
  const latest = (where, count) =>
    db.select('seq').from(
      db('match_events')
        .where({ matchId: id, ...where })
        .orderBy('seq', 'desc')
        .limit(count)
        .as('some'),
    );
  const [first, ...rest] = [homeTeamId, awayTeamId].flatMap((teamId) => [
    latest({ teamId }, EVENTS_SHOWN / 2),
    latest({ teamId, type: 'reminded' }, 1),
  ]);
  return db('match_events')
    .join('users', 'users.id', 'match_events.userId')
    .whereIn('seq', first.unionAll(rest))
    .orderBy('seq', 'desc')
    .select('match_events.*', 'users.displayName', 'users.nameOnly');
});

/** A match's short history, latest first. */
export const historyOf = (db, match) => latestEvents(db, match);

/** A subquery for whether the last that happened to a side's ready was being cleared. */
export const wasCleared = (db, matchId, teamId) =>
  db('match_events')
    .where({ matchId, teamId })
    .whereIn('type', READY_EVENTS)
    .orderBy('seq', 'desc')
    .limit(1)
    .select(db.raw("type = 'ready_cleared'"));
