/** The condition that a team plays in a match, at home or away. */
export const playedBy = (teamId) => (either) =>
  either.where({ homeTeamId: teamId }).orWhere({ awayTeamId: teamId });

export const matchesOf = (db, teamId) => db('matches').where(playedBy(teamId));

/** Furthest first, so that the notice about the nearest is the newest: it pops up, and tops the inbox. */
export const upcomingMatchesOf = ({ db, now }, teamId) =>
  matchesOf(db, teamId)
    .where({ status: 'scheduled' })
    .where('startAt', '>', now)
    .orderBy('startAt', 'desc');

/** The one count of a side's yeses. Leaving erases future answers, so each is a member's or stand-in's. */
export const yesCountOf = (db, matchId, teamId) =>
  db('availability').where({ matchId, teamId, state: 'yes' }).count({ count: '*' });

/** The condition that both sides are teams on the app, which makes a match anyone's to see. */
export const betweenTeams = (query) => query.whereNotNull('homeTeamId').whereNotNull('awayTeamId');

/**
 * The `columns` for a match whose place or opponent changes other than by a move. Its version rises
 * all the same, so that calendars take the change, and nobody moves it without having seen it.
 */
export const revised = (db, columns) => ({
  ...columns,
  moveVersion: db.raw('?? + 1', ['moveVersion']),
});
