import { asOf } from '#rules/matches.js';
import { PLACE_FILTERS } from '#rules/schemas/lists.js';
import { among } from '../../db/among.js';
import { mapPage, pageOf, rowsForPage } from '../../db/paging.js';
import { hiddenTeamIds } from '../access/hidden.js';
import { betweenTeams } from '../access/matches.js';
import { fixtures, seenBy, toFixture } from '../matches/fixtures.js';
import { withinPlace } from '../places/queries.js';
import { distinctWordsOf, hasWord } from './words.js';

const KEYS = { 'matches.startAt': 'instant', 'matches.id': 'id' };
const SIDE_IDS = ['homeTeamId', 'awayTeamId'];
// A shorter start is shared by too many teams to narrow a search.
const MIN_TELLING_LENGTH = 4;

// As in "Yak vs Himal". A "v" at the end may be the start of a word.
const VERSUS = /(?<=[\p{L}\p{N}].*)\s(?:(?:vs|v\/s|versus|विरुद्ध)(?:\.|(?=\s|$))|v\.?(?=\s))/giu;

const idsIn = (db, table) => db(table).select('id');
const eitherSide = (teamIds) => SIDE_IDS.map((column) => [column, teamIds]);

/**
 * The condition that one of these `[column, ids]` pairs holds. `is true` has it tested match by
 * match: SQLite would otherwise gather and sort all the matches of thousands of teams.
 */
function anyOf(db, pairs) {
  const tests = pairs.map(() => '?? in ?').join(' or ');
  return db.raw(`(${tests}) is true`, pairs.flat());
}

/** Starts a query from only the matches for which one of the pairs holds, found by their indexes. */
function lookUp(db, query, pairs) {
  const matches = db('matches').select('id', 'startAt', 'status', 'sport', 'groundId', ...SIDE_IDS);
  for (const [column, ids] of pairs) matches.orWhere(among(db, column, ids));
  // Materialized, or PostgreSQL may still try every match in the page's order.
  query.withMaterialized('candidates', matches).from('candidates as matches');
}

/**
 * One word soon fills a page from the latest matches. Several seldom meet in one match, so the
 * longest is looked up, and the rest are tested on its matches alone.
 */
function withWords(db, query, words) {
  for (const [index, word] of words.toSorted((a, b) => b.length - a.length).entries()) {
    const named = (table) =>
      idsIn(db, table)
        .whereNull('hiddenAt')
        .where(hasWord(db, table, word));
    const teams = `teams_${index}`;
    query.withMaterialized(teams, named('teams'));
    const pairs = [...eitherSide(idsIn(db, teams)), ['groundId', named('grounds')]];
    const isTelling = index === 0 && words.length > 1 && word.length >= MIN_TELLING_LENGTH;
    if (isTelling) lookUp(db, query, pairs);
    else query.where(anyOf(db, pairs));
  }
  return query;
}

function withFilters(db, query, filters) {
  const { sport, skill } = filters;
  if (sport) query.where({ sport });
  if (PLACE_FILTERS.some((name) => filters[name])) {
    const placed = (table) => withinPlace(idsIn(db, table), table, filters);
    // A match is where its ground is, or at home if it has none.
    query.whereRaw('case when ?? is null then ?? in ? else ?? in ? end', [
      ...['groundId', 'homeTeamId', placed('teams')],
      ...['groundId', placed('grounds')],
    ]);
  }
  return skill ? query.where(anyOf(db, eitherSide(idsIn(db, 'teams').where({ skill })))) : query;
}

/** Matches that are not cancelled, latest first. */
export async function searchMatches(db, userId, { q, ...filters }, now) {
  const found = betweenTeams(idsIn(db, 'matches')).whereNot('status', 'cancelled');
  for (const column of SIDE_IDS) found.whereNotIn(column, hiddenTeamIds(db));
  withFilters(db, withWords(db, found, distinctWordsOf(q?.replace(VERSUS, ' '))), filters);
  const query = seenBy(db, userId, fixtures(db)).whereIn(
    'matches.id',
    rowsForPage(found, filters, KEYS),
  );
  return mapPage(await pageOf(query, { limit: filters.limit }, KEYS), (row) =>
    asOf(toFixture(row), now),
  );
}
