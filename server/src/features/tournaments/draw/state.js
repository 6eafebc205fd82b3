import { isAccepted, isListed, whyNotEligible } from '#rules/entries.js';
import { terms } from '#rules/locales/en/terms.js';
import { teamIdsOf } from '#rules/sides.js';
import { engineOf } from '../../../db/database.js';
import { prepared } from '../../../db/prepared.js';
import { HIDDEN_NAMES } from '../../access/hidden.js';
import { withRosters } from '../../access/members.js';
import { seats } from '../../access/stand-ins.js';
import { drawnFixtures } from '../../access/tournaments.js';
import { entriesOf } from '../entry.js';

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

/** A hidden team forfeits like one that withdrew, for as long as it is hidden. */
export const isPlaying = (entry) => isListed(entry) && !entry.isHidden;

/** A subquery for the teams in a tournament's draw. */
export const drawnTeamIds = (db, tournamentId) =>
  db('tournament_entries').where({ tournamentId }).whereNotNull('seed').select('teamId');

const drawnMatchIds = (db, tournamentId) =>
  db('tournament_fixtures').where({ tournamentId }).select('matchId');

const drawnMatches = prepared((db, { tournamentId }) =>
  db('matches').whereIn('id', drawnMatchIds(db, tournamentId)),
);

export const storeFixture = ({ db }, { id }, columns) =>
  db('tournament_fixtures').where({ id }).update(columns);

/** A locked tournament's draw and all that it leans on, read in a few statements whatever its size. */
export async function readDraw({ db }, tournament) {
  // `lockTournament` has taken these in order. Whoever began at a team or an account takes them
  // late, and a deadlock is retried.
  await engineOf(db).lockRows(db, 'teams', drawnTeamIds(db, tournament.id));
  const entries = byId(await entriesOf(db, tournament.id));
  const teams = byId(await db('teams').whereIn('id', drawnTeamIds(db, tournament.id)));
  const matches = byId(await drawnMatches(db, { tournamentId: tournament.id }));
  const standIns = await seats(db).whereIn('matchId', drawnMatchIds(db, tournament.id));
  let rosters;

  return {
    tournament,
    fixtures: await drawnFixtures(db, tournament.id),
    isOut: (entryId) => !isPlaying(entries.get(entryId)),
    matchOf: (fixture) => matches.get(fixture.matchId),

    /** An entry as the side of a match: its team, if that has accepted and can play, or a name. */
    sideOf(entryId) {
      const entry = entries.get(entryId);
      // Its organiser typed this name, and a played match outlasts the hiding.
      if (tournament.hiddenAt && entry && !entry.teamId) return { name: HIDDEN_NAMES.team };
      const team = isAccepted(entry) && teams.get(entry.teamId);
      return team && !whyNotEligible(tournament, team)
        ? team
        : { name: entry?.name ?? terms.undecidedSide };
    },

    /** As `readSides`, but all the rosters are read together. */
    async teamsOf(match) {
      rosters ??= byId(await withRosters(db, [...teams.values()]));
      return teamIdsOf(match).map((id) => {
        const seated = standIns.filter((seat) => seat.matchId === match.id && seat.teamId === id);
        return { ...rosters.get(id), standInIds: seated.map(({ userId }) => userId) };
      });
    },
  };
}
