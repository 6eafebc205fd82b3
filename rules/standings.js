import { isDecided, winnerOf } from './fixtures.js';

// A league's table. A fixture counts once it has a score, or a `winnerEntryId` from a walkover,
// which gives the points and no goals.

const WIN = 3;
const DRAW = 1;

function addResult(row, winner, scored, conceded) {
  row.played += 1;
  row.scored += scored ?? 0;
  row.conceded += conceded ?? 0;
  if (!winner) row.drawn += 1;
  else if (winner === row.entryId) row.won += 1;
  else row.lost += 1;
  row.points = row.won * WIN + row.drawn * DRAW;
}

/** Each side's record, by its id, in the fixtures that `entryIds` played among themselves. */
function recordsAmong(entryIds, fixtures) {
  const nothing = { played: 0, won: 0, drawn: 0, lost: 0, scored: 0, conceded: 0, points: 0 };
  const records = new Map(entryIds.map((entryId) => [entryId, { entryId, ...nothing }]));
  for (const fixture of fixtures) {
    const home = records.get(fixture.homeEntryId);
    const away = records.get(fixture.awayEntryId);
    if (!home || !away) continue;
    addResult(home, winnerOf(fixture), fixture.homeScore, fixture.awayScore);
    addResult(away, winnerOf(fixture), fixture.awayScore, fixture.homeScore);
  }
  return records;
}

export const differenceOf = ({ scored, conceded }) => scored - conceded;

const byPoints = (a, b) => b.points - a.points;
const byGoals = (a, b) => differenceOf(b) - differenceOf(a) || b.scored - a.scored;
const byPointsThenGoals = (a, b) => byPoints(a, b) || byGoals(a, b);

/** The ids of `records` from best to worst, in groups that `compare` cannot tell apart. */
function levelGroups(records, compare) {
  const groups = [];
  for (const record of [...records.values()].sort(compare)) {
    const last = groups.at(-1);
    if (last && compare(records.get(last[0]), record) === 0) last.push(record.entryId);
    else groups.push([record.entryId]);
  }
  return groups;
}

/** The table's rows in order. Sides that nothing splits stay in the order of `entryIds`. */
export function standingsOf(entryIds, fixtures) {
  const decided = fixtures.filter(isDecided);
  const overall = recordsAmong(entryIds, decided);

  function split(level) {
    if (level.length === 1) return level;
    const groups = levelGroups(recordsAmong(level, decided), byPointsThenGoals);
    return groups.length > 1
      ? groups.flatMap(split)
      : [...level].sort((a, b) => byGoals(overall.get(a), overall.get(b)));
  }

  return levelGroups(overall, byPoints)
    .flatMap(split)
    .map((entryId) => overall.get(entryId));
}

/** Who won the final or the finished table. Nobody, if nothing splits the top of the table. */
export function championOf(format, entryIds, fixtures) {
  if (!fixtures.every(isDecided)) return null;
  if (format === 'knockout') return winnerOf(fixtures.at(-1));
  const topOf = (ids) => standingsOf(ids, fixtures)[0].entryId;
  return topOf(entryIds) === topOf([...entryIds].reverse()) ? topOf(entryIds) : null;
}

/** The figures that a table shows for each side. */
export const TABLE_COLUMNS = ['played', 'won', 'drawn', 'lost', 'difference', 'points'];

export function figureOf(row, column) {
  if (column !== 'difference') return String(row[column]);
  return `${differenceOf(row) > 0 ? '+' : ''}${differenceOf(row)}`;
}
