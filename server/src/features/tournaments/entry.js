import { randomUUID } from 'node:crypto';
import { joinBadge, readBadge } from '../access/badges.js';

const COLUMNS = ['id', 'tournamentId', 'teamId', 'name', 'status', 'won', 'seed', 'createdAt'];

/** Selects, for `readEntry`, the entry that a query has joined as `entry`. */
export const withEntry = (query) =>
  joinBadge(query, 'side', 'entry.teamId', 'leftJoin').select(
    COLUMNS.map((column) => `entry.${column} as entry_${column}`),
  );

/** An entry, whose `name` is its team's if it has one. `team` is that team's badge, or null. */
export function readEntry(row) {
  const entry = Object.fromEntries(COLUMNS.map((column) => [column, row[`entry_${column}`]]));
  const team = entry.teamId && readBadge(row, 'side', entry.teamId);
  const [won, isHidden] = [Boolean(entry.won), Boolean(row.side_hiddenAt)];
  return { ...entry, name: entry.name ?? team.name, team, won, isHidden };
}

/** All of a tournament's entries, oldest first. Those that have ended are among them. */
export async function entriesOf(db, tournamentId) {
  const query = withEntry(db('tournament_entries as entry')).where({ tournamentId });
  return (await query.orderBy(['entry.createdAt', 'entry.id'])).map(readEntry);
}

/** Gives a side a new status. One with no entry yet is `{tournamentId}` and a `teamId` or `name`. */
export async function storeStatus({ db, now }, side, status) {
  if (side.id) {
    await db('tournament_entries').where({ id: side.id }).update({ status });
    return { ...side, status };
  }
  const entry = { ...side, id: randomUUID(), status, createdAt: now };
  await db('tournament_entries').insert(entry);
  return entry;
}
