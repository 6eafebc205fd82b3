import { engineOf } from '../../db/database.js';
import { inPageOrder, mapPage, pageOf, rowsForPage } from '../../db/paging.js';
import { fixtures, toFixture } from '../matches/fixtures.js';
import { patternFor, wantedTerms } from '../search-index/terms.js';

// The index gives every match that a search finds, in no order. That suits a rare search, and a
// common one fills its page from the latest matches without it.
const LATEST = 1000;
const KEYS = { 'matches.startAt': 'instant', 'matches.id': 'id' };

function amongLatest(db, wanted, page) {
  const latest = inPageOrder(db('match_terms as matches'), page, KEYS)
    .select('id', 'startAt', 'terms')
    .limit(LATEST);
  const query = db.from(latest.as('matches'));
  for (const each of wanted) query.where('terms', 'like', patternFor(each));
  return rowsForPage(query, { limit: page.limit }, KEYS).pluck('id');
}

function amongAll(db, wanted, page) {
  const found = engineOf(db).withTerms(db('match_terms'), wanted).select('id', 'startAt');
  // Materialized, or the planner may try every match in the page's order.
  const query = db.withMaterialized('found', found).from('found as matches').select('id');
  return rowsForPage(query, page, KEYS);
}

/** Matches that are not cancelled, latest first, in two statements. */
export async function searchMatches(db, userId, words, filters) {
  const wanted = wantedTerms(words, filters);
  const latest = await amongLatest(db, wanted, filters);
  const isEnough = latest.length > filters.limit || wanted.length === 0;
  const query = fixtures(db).whereIn(
    'matches.id',
    isEnough ? latest : amongAll(db, wanted, filters),
  );
  return mapPage(await pageOf(query, { limit: filters.limit }, KEYS), toFixture);
}
