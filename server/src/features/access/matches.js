/** The condition that a team plays in a match, at home or away. */
export const playedBy = (teamId) => (either) =>
  either.where({ homeTeamId: teamId }).orWhere({ awayTeamId: teamId });

export const matchesOf = (db, teamId) => db('matches').where(playedBy(teamId));
