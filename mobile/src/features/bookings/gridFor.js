/** The params that open a ground's slots on a match's day, to book one for it. */
export const gridFor = (match, teamId, groundId = match.groundId) => ({
  groundId,
  at: match.startAt,
  teamId,
  matchId: match.id,
});
