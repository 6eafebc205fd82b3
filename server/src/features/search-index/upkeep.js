import { PLACE_FILTERS } from '#rules/schemas/lists.js';
import { wordsOf } from '#rules/text.js';
import { INSERT_BATCH } from '../../db/database.js';
import { prepared } from '../../db/prepared.js';
import { matchesOf } from '../access/matches.js';
import { storedTerms } from './terms.js';

const SEARCHED = ['searchKey', 'skill', ...PLACE_FILTERS];

/** The matches that a search may find. One is where its ground is, or at home if it has none. */
function searchable(db) {
  const where = (id) => db.raw('coalesce(??, ??) as ??', [`grounds.${id}`, `home.${id}`, id]);
  return db('matches')
    .join('teams as home', 'home.id', 'homeTeamId')
    .join('teams as away', 'away.id', 'awayTeamId')
    .leftJoin('grounds', 'grounds.id', 'groundId')
    .whereNot('status', 'cancelled')
    .select('matches.id', 'startAt', 'matches.sport', ...PLACE_FILTERS.map(where))
    .select({ skill: 'home.skill', awaySkill: 'away.skill' })
    .select({ home: 'home.searchKey', away: 'away.searchKey', ground: 'grounds.searchKey' });
}

const searchableById = prepared((db, { id }) => searchable(db).where('matches.id', id));

function toRow(match) {
  const { id, startAt, home, away, ground, awaySkill } = match;
  const words = wordsOf([home, away, ground].join(' '));
  return { id, startAt, terms: storedTerms(words, [match, { skill: awaySkill }]) };
}

async function store(db, matches) {
  for (let start = 0; start < matches.length; start += INSERT_BATCH) {
    const rows = matches.slice(start, start + INSERT_BATCH).map(toRow);
    await db('match_terms').insert(rows).onConflict('id').merge(['terms']);
  }
}

/** For matches that were stored in bulk, while nothing else writes. */
export const indexAllMatches = async (db) => store(db, await searchable(db));

/** The caller holds the teams' locks. The ground's keeps its owner's edit from missing this match. */
export async function indexMatch(work, { id, groundId }) {
  if (groundId) await work.lock({ grounds: [groundId] });
  await store(work.db, await searchableById(work.db, { id }));
}

export const unindexMatch = ({ db }, id) => db('match_terms').where({ id }).delete();

async function followEdit(work, before, after, matches) {
  if (SEARCHED.every((column) => !(column in after) || after[column] === before[column])) return;
  const ids = matches.select('id');
  // The other team or the ground may be changing too, and the later edit must read the earlier.
  await work.lock({ match_terms: ids });
  await store(work.db, await searchable(work.db).whereIn('matches.id', ids));
}

/** Call these once a locked team's or ground's new `columns` are stored. */
export const followTeamEdit = (work, team, columns) =>
  followEdit(work, team, columns, matchesOf(work.db, team.id));

export const followGroundEdit = (work, ground, columns) =>
  followEdit(work, ground, columns, work.db('matches').where({ groundId: ground.id }));
