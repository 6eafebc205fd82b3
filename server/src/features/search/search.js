import { SEARCH_KINDS } from '#rules/schemas/search.js';
import { mapPage, wholeList } from '../../db/paging.js';
import { toGround } from '../grounds/ground.js';
import { openGrounds } from '../grounds/listing.js';
import { withinPlace } from '../places/queries.js';
import { matchingTeams, teamCards, toTeamCard } from '../teams/queries.js';
import { pageByName } from './by-name.js';
import { searchMatches } from './matches.js';
import { distinctWordsOf } from './words.js';

const SEARCHES = {
  async teams(db, userId, asked) {
    const filtered = withinPlace(matchingTeams(db('teams'), asked), 'teams', asked);
    const source = { table: 'teams', filtered, selected: teamCards(db, userId) };
    return mapPage(await pageByName(db, source, asked), toTeamCard);
  },
  async grounds(db, userId, asked) {
    const selected = db('grounds').select('grounds.*');
    const source = { table: 'grounds', filtered: openGrounds(db, asked), selected };
    return mapPage(await pageByName(db, source, asked), toGround);
  },
  matches: searchMatches,
};

/** One query over teams, grounds and matches. A filter that a kind lacks is ignored for it. */
export async function search(db, userId, { kind, cursor, ...rest }, now) {
  // Signs alone match nothing, whereas no query at all lists whatever the filters leave.
  const isSignsAlone = rest.q && distinctWordsOf(rest.q).length === 0;
  const kinds = isSignsAlone ? [] : kind ? [kind] : SEARCH_KINDS;
  const results = Object.fromEntries(SEARCH_KINDS.map((each) => [each, wholeList([])]));
  const asked = { ...rest, cursor: kind && cursor };
  await Promise.all(
    kinds.map(async (each) => (results[each] = await SEARCHES[each](db, userId, asked, now))),
  );
  return results;
}
