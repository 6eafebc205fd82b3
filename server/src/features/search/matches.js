import { PLACE_FILTERS } from '#rules/schemas/lists.js';
import { among } from '../../db/among.js';
import { inPageOrder, mapPage, pageOf, rowsForPage } from '../../db/paging.js';
import { fixtures, toFixture } from '../matches/fixtures.js';
import { hasWord } from './words.js';

// A match is found through its teams and its ground, and no one index covers all three. A common
// search is answered from the latest matches. Any other starts from its rarest term.

const LATEST = 300;
// A term that so few of the latest pass leaves few matches, which are best checked one by one.
const RARE = 3;
const KEYS = { 'matches.startAt': 'instant', 'matches.id': 'id' };
const PARTS = {
  home: { table: 'teams', column: 'matches.homeTeamId' },
  away: { table: 'teams', column: 'matches.awayTeamId' },
  ground: { table: 'grounds', column: 'matches.groundId' },
};

/** What a match must pass. A term's `test(table)` must hold for one of its `parts`. */
function termsOf(db, words, filters) {
  const equal = (column) => (table) => db.raw('?? = ?', [`${table}.${column}`, filters[column]]);
  const wordTerm = (word) => ({
    parts: Object.keys(PARTS),
    test: (table) => hasWord(db, table, word),
  });
  const placeTerm = (column) => ({ parts: ['home', 'ground'], test: equal(column), isPlace: true });
  return [
    ...words.toSorted((a, b) => b.length - a.length).map(wordTerm),
    ...PLACE_FILTERS.filter((column) => filters[column]).map(placeTerm),
    ...(filters.skill ? [{ parts: ['home', 'away'], test: equal('skill') }] : []),
  ];
}

/** A term as one condition. A match is where its ground is, and at home only if it has none. */
function conditionOf(db, { parts, isPlace }, holdsFor) {
  // `is true` keeps SQLite from starting with all the matches that have no ground.
  const each = (part) =>
    isPlace && part === 'home' ? '(? and ("groundId" is null) is true)' : '?';
  return db.raw(`(${parts.map(each).join(' or ')})`, parts.map(holdsFor));
}

function joinParts(query) {
  for (const [part, { table, column }] of Object.entries(PARTS)) {
    query.leftJoin(`${table} as ${part}`, `${part}.id`, column);
  }
  return query;
}

function candidates(db, { sport }) {
  const query = db('matches').whereNot('matches.status', 'cancelled');
  return sport ? query.where('matches.sport', sport) : query;
}

/** The latest matches' ids, each with whether it passes each term, under that term's index. */
function tryLatest(db, terms, filters) {
  const latest = inPageOrder(candidates(db, filters), filters, KEYS)
    .select('id', 'startAt', 'homeTeamId', 'awayTeamId', 'groundId')
    .limit(LATEST);
  const verdicts = terms.map((term, index) =>
    db.raw('? as ??', [conditionOf(db, term, term.test), String(index)]),
  );
  const query = joinParts(db.from(latest.as('matches'))).select('matches.id', ...verdicts);
  return inPageOrder(query, {}, KEYS);
}

/** A subquery for a page's ids, which reads only the matches that pass the first of `terms`. */
function startFromRarest(db, [rarest, ...others], filters) {
  const query = candidates(db, filters).select('matches.id');
  // Lists the teams and grounds that pass a term, once, and asks whether a match's are among them.
  function byLists(term, name, isIn) {
    for (const table of new Set(term.parts.map((part) => PARTS[part].table))) {
      query.withMaterialized(`${name}_${table}`, db(table).where(term.test(table)).select('id'));
    }
    return conditionOf(db, term, (part) =>
      isIn(PARTS[part].column, db(`${name}_${PARTS[part].table}`).select('id')),
    );
  }
  query.where(byLists(rarest, 'rarest', (column, ids) => among(db, column, ids)));

  const leavesFew = rarest.passCount <= RARE;
  if (leavesFew && others.length > 0) joinParts(query);
  for (const [index, term] of others.entries()) {
    const condition = leavesFew
      ? conditionOf(db, term, term.test)
      : byLists(term, `other${index}`, (column, ids) => db.raw('?? in ?', [column, ids]));
    // `is true` keeps the planner from starting with this term instead.
    query.whereRaw('? is true', [condition]);
  }
  return rowsForPage(query, filters, KEYS);
}

async function idsForPage(db, terms, filters) {
  const latest = await tryLatest(db, terms, filters);
  const found = latest.filter((match) => terms.every((term, index) => match[index]));
  if (found.length > filters.limit)
    return { ids: found.slice(0, filters.limit + 1).map(({ id }) => id) };
  const rarestFirst = terms
    .map((term, index) => ({ ...term, passCount: latest.filter((match) => match[index]).length }))
    .sort((a, b) => a.passCount - b.passCount);
  return { ids: startFromRarest(db, rarestFirst, filters) };
}

/** Matches that are not cancelled, latest first, in two statements at most. */
export async function searchMatches(db, userId, words, filters) {
  const terms = termsOf(db, words, filters);
  let ids = rowsForPage(candidates(db, filters).select('id'), filters, KEYS);
  // Wrapped, since awaiting a subquery would run it.
  if (terms.length > 0) ({ ids } = await idsForPage(db, terms, filters));
  const query = fixtures(db).whereIn('matches.id', ids);
  return mapPage(await pageOf(query, { limit: filters.limit }, KEYS), toFixture);
}
