import { LISTED_STATUSES } from '#rules/entries.js';
import { startingSoon, tournamentStatus } from '#rules/tournaments.js';
import { among } from '../../db/among.js';
import { mapPage, pageOf } from '../../db/paging.js';
import { anyDate, prepared } from '../../db/prepared.js';
import { found } from '../../services/refusal.js';
import { hiddenTeamIds, shownName, unlessHidden } from '../access/hidden.js';
import { drawOf } from './draw/view.js';
import { entriesOf, readEntry, withEntry } from './entry.js';
import { entrantsAmong, listedAmong, requestsAmong, teamsLedBy, toSide } from './sides.js';

const FEATURED = 3;

function tournaments(db) {
  const teamCount = db('tournament_entries')
    .where({ tournamentId: db.ref('tournaments.id') })
    .whereIn('status', LISTED_STATUSES)
    .where((side) => side.whereNull('teamId').orWhereNotIn('teamId', hiddenTeamIds(db)))
    .count();
  const query = db('tournaments')
    .leftJoin('grounds', 'grounds.id', 'tournaments.groundId')
    .leftJoin('tournament_entries as entry', (on) =>
      on.on('entry.tournamentId', 'tournaments.id').on(db.raw('entry.won')),
    )
    .select(
      'tournaments.*',
      { groundName: shownName(db, 'ground', 'grounds') },
      teamCount.as('teamCount'),
    );
  return withEntry(query);
}

function toTournament(row, userId, today) {
  const winner = row.entry_id && toSide(readEntry(row), row, row.organiserId === userId);
  const status = tournamentStatus(row, today);
  return { ...row, status, winner, winnerTeamId: winner?.id ?? null };
}

export async function tournamentDetail(db, id, userId, today) {
  const tournament = found(await tournaments(db).where('tournaments.id', id).first());
  const isOrganiser = tournament.organiserId === userId;
  unlessHidden(tournament, isOrganiser);
  const [entries, led] = await Promise.all([entriesOf(db, id), teamsLedBy(db, userId)]);
  const isInsider = ({ teamId }) => isOrganiser || led.some((team) => team.id === teamId);
  return {
    ...toTournament(tournament, userId, today),
    ...(await drawOf(db, tournament, entries)),
    teams: listedAmong(entries).map((entry) => toSide(entry, tournament, isInsider(entry))),
    requests: isOrganiser ? requestsAmong(entries) : [],
    myTeams: entrantsAmong(led, { tournament, entries, today }),
  };
}

// `tournamentStatus`, as the database has to ask it.
const WITH_STATUS = {
  upcoming: (query, today) => query.where('startDate', '>', today),
  ongoing: (query, today) => query.where('startDate', '<=', today).where('endDate', '>=', today),
  completed: (query, today) => query.where('endDate', '<', today),
};

/** What is to come is listed soonest first, and anything else latest first. */
export async function listTournaments(db, userId, { status, mine, ...page }, today) {
  const query = tournaments(db);
  WITH_STATUS[status]?.(query, today);
  if (mine === 'true') query.where({ organiserId: userId });
  else query.whereNull('cancelledAt').whereNull('tournaments.hiddenAt');
  const keys = { 'tournaments.startDate': 'date', 'tournaments.id': 'id' };
  const rows = await pageOf(query, page, keys, status === 'upcoming' ? 'asc' : 'desc');
  return mapPage(rows, (row) => toTournament(row, userId, today));
}

const nearby = prepared((db, { userId, today, from, to }) => {
  const order = db.raw(
    'case when "startDate" between ? and ? then 0 else 1 end, "startDate", tournaments.id',
    [from, to],
  );
  const organiser = 'coalesce("personKey", cast("organiserId" as text))';
  const ranked = db('tournaments')
    .join('accounts', 'accounts.id', 'organiserId')
    .select(
      'tournaments.id',
      'startDate',
      db.raw(`row_number() over (partition by ${organiser} order by ?) as place`, [order]),
    )
    .where('tournaments.provinceId', db('users').where({ id: userId }).select('provinceId'))
    .where('endDate', '>=', anyDate(db, today))
    .whereNull('cancelledAt')
    .whereNull('hiddenAt');
  const chosen = db
    .select('id')
    .from(ranked.as('tournaments'))
    .where('place', 1)
    .orderByRaw('?', [order])
    .limit(FEATURED);
  return tournaments(db)
    .where(among(db, 'tournaments.id', chosen))
    .orderByRaw('?', [order]);
});

/** One of each organiser's that are not over, in the user's province. */
export const featuredTournaments = async (db, userId, today) =>
  (await nearby(db, { userId, today, ...startingSoon(today) })).map((row) =>
    toTournament(row, userId, today),
  );
