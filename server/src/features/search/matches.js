import { PLACE_FILTERS } from '#rules/schemas/lists.js';
import { mapPage, pageOf, rowsForPage } from '../../db/paging.js';
import { fixtures, toFixture } from '../matches/fixtures.js';
import { withinPlace } from '../places/queries.js';
import { withWords } from './words.js';

const KEYS = { 'matches.startAt': 'instant', 'matches.id': 'id' };

const playedByAny = (teams) => (either) =>
  either.whereIn('homeTeamId', teams).orWhereIn('awayTeamId', teams);

function matching(db, words, filters) {
  const ids = (table) => db(table).select('id');
  // A match with any other side is seen by its squad alone.
  const query = db('matches').whereNotNull('homeTeamId').whereNotNull('awayTeamId');
  query.whereNot('status', 'cancelled');
  if (filters.sport) query.where('sport', filters.sport);
  for (const word of words) {
    const named = (table) => withWords(ids(table), table, [word]);
    query.where((any) =>
      any.where(playedByAny(named('teams'))).orWhereIn('groundId', named('grounds')),
    );
  }
  if (PLACE_FILTERS.some((name) => filters[name])) {
    const placed = (table) => withinPlace(ids(table), table, filters);
    // A match is where its ground is, or at home if it has none.
    query.where((either) =>
      either
        .whereIn('groundId', placed('grounds'))
        .orWhere((home) => home.whereNull('groundId').whereIn('homeTeamId', placed('teams'))),
    );
  }
  if (filters.skill) query.where(playedByAny(ids('teams').where('skill', filters.skill)));
  return query;
}

/** Matches between two teams on the app that are not cancelled, latest first. */
export async function searchMatches(db, userId, words, filters) {
  const found = rowsForPage(matching(db, words, filters).select('id'), filters, KEYS);
  const query = fixtures(db).whereIn('matches.id', found);
  return mapPage(await pageOf(query, { limit: filters.limit }, KEYS), toFixture);
}
