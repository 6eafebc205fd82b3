/** The tournaments that are neither over nor called off. */
export const unfinishedTournaments = (db, today) =>
  db('tournaments').whereNull('cancelledAt').where('endDate', '>=', today);
