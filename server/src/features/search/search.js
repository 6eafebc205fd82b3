import { SEARCH_KINDS } from '#rules/schemas/search.js';
import { wordsOf } from '#rules/text.js';
import { mapPage, pageOf, wholeList } from '../../db/paging.js';
import { toGround } from '../grounds/ground.js';
import { openGrounds } from '../grounds/listing.js';
import { withinPlace } from '../places/queries.js';
import { matchingTeams, teamCards, toTeamCard } from '../teams/queries.js';
import { searchMatches } from './matches.js';
import { withWords } from './words.js';

const byName = (table) => ({ [`${table}.nameKey`]: 'text', [`${table}.id`]: 'id' });

const SEARCHES = {
  async teams(db, userId, words, filters) {
    const query = withinPlace(matchingTeams(teamCards(db, userId), filters), 'teams', filters);
    return mapPage(
      await pageOf(withWords(query, 'teams', words), filters, byName('teams'), 'asc'),
      toTeamCard,
    );
  },
  async grounds(db, userId, words, filters) {
    const query = withWords(openGrounds(db, filters), 'grounds', words);
    const page = await pageOf(query, filters, byName('grounds'), 'asc');
    return mapPage(page, toGround);
  },
  matches: searchMatches,
};

/** One query over teams, grounds and matches. A filter that a kind lacks is ignored for it. */
export async function search(db, userId, { q, kind, cursor, ...filters }) {
  const words = [...new Set(wordsOf(q ?? ''))];
  // Punctuation alone matches nothing, whereas no query at all lists whatever the filters leave.
  const kinds = q && words.length === 0 ? [] : kind ? [kind] : SEARCH_KINDS;
  const results = Object.fromEntries(SEARCH_KINDS.map((each) => [each, wholeList([])]));
  const narrowing = { ...filters, cursor: kind && cursor };
  await Promise.all(
    kinds.map(async (each) => (results[each] = await SEARCHES[each](db, userId, words, narrowing))),
  );
  return results;
}
