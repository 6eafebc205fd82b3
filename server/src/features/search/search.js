import { PLACE_FILTERS } from '#rules/schemas/lists.js';
import { SEARCH_KINDS } from '#rules/schemas/search.js';
import { wordsOf } from '#rules/text.js';
import { mapPage, pageOf, wholeList } from '../../db/paging.js';
import { toGround } from '../grounds/ground.js';
import { CARD_COLUMNS, openGrounds } from '../grounds/listing.js';
import { fixtures, toFixture } from '../matches/fixtures.js';
import { withinPlace } from '../places/queries.js';
import { matchingTeams, teamCards, toTeamCard } from '../teams/queries.js';

// With this few teams and grounds in question, reading their matches beats reading the latest.
const FEW = 150;

/** Each word must start a word of one of the tables' search keys. */
function withWords(query, tables, words) {
  for (const word of words) {
    const pattern = `% ${word.replace(/[%_!]/g, '!$&')}%`;
    query.where((either) => {
      for (const table of tables)
        either.orWhereRaw("?? like ? escape '!'", [`${table}.searchKey`, pattern]);
    });
  }
  return query;
}

const byName = (table) => ({ [`${table}.nameKey`]: 'text', [`${table}.id`]: 'id' });

/** The teams and the grounds that `narrow` leaves, if both are few. */
async function fewWhere(db, narrow) {
  const [teams, grounds] = ['teams', 'grounds'].map((table) =>
    db.from(
      narrow(db(table), table)
        .select('id', db.raw(`'${table}' as kind`))
        .limit(FEW + 1)
        .as('some'),
    ),
  );
  const rows = await teams.unionAll(grounds);
  const idsOf = (kind) => rows.filter((row) => row.kind === kind).map(({ id }) => id);
  return rows.length > FEW ? null : { teamIds: idsOf('teams'), groundIds: idsOf('grounds') };
}

async function searchMatches(db, userId, words, filters) {
  const { sport, skill } = filters;
  const query = withWords(fixtures(db), ['home', 'away', 'grounds'], words).whereNot(
    'matches.status',
    'cancelled',
  );
  if (sport) query.where('matches.sport', sport);
  if (skill)
    query.where((either) => either.where('home.skill', skill).orWhere('away.skill', skill));
  const places = PLACE_FILTERS.filter((column) => filters[column]);
  for (const column of places) {
    query.whereRaw('coalesce(??, ??) = ?', [
      `grounds.${column}`,
      `home.${column}`,
      filters[column],
    ]);
  }

  const longest = words.toSorted((a, b) => b.length - a.length).slice(0, 1);
  const few =
    (words.length > 0 &&
      (await fewWhere(db, (some, table) => withWords(some, [table], longest)))) ||
    (places.length > 0 && (await fewWhere(db, (some, table) => withinPlace(some, table, filters))));
  if (few) {
    query.where((either) =>
      either
        .whereIn('homeTeamId', few.teamIds)
        .orWhereIn('awayTeamId', few.teamIds)
        .orWhereIn('matches.groundId', few.groundIds),
    );
  }
  return mapPage(
    await pageOf(query, filters, { 'matches.startAt': 'instant', 'matches.id': 'id' }),
    toFixture,
  );
}

const SEARCHES = {
  async teams(db, userId, words, filters) {
    const query = withinPlace(matchingTeams(teamCards(db, userId), filters), 'teams', filters);
    return mapPage(
      await pageOf(withWords(query, ['teams'], words), filters, byName('teams'), 'asc'),
      toTeamCard,
    );
  },
  async grounds(db, userId, words, filters) {
    const query = withWords(openGrounds(db, filters), ['grounds'], words).select(
      ...CARD_COLUMNS,
      'nameKey',
    );
    return mapPage(await pageOf(query, filters, byName('grounds'), 'asc'), toGround);
  },
  matches: searchMatches,
};

/** One query over teams, grounds and matches. A filter that a kind lacks is ignored for it. */
export async function search(db, userId, { q, kind, cursor, ...filters }) {
  const words = [...new Set(wordsOf(q ?? ''))];
  // Punctuation alone matches nothing, whereas no query at all lists whatever the filters leave.
  const kinds = q && words.length === 0 ? [] : kind ? [kind] : SEARCH_KINDS;
  const results = Object.fromEntries(SEARCH_KINDS.map((each) => [each, wholeList([])]));
  for (const each of kinds) {
    results[each] = await SEARCHES[each](db, userId, words, { ...filters, cursor: kind && cursor });
  }
  return results;
}
