import assert from 'node:assert/strict';

// What must be true of the whole database at every commit. The figures are the product's own, and
// are not imported, so that a slip in the rules cannot hide itself.

const MINIMUMS = { football: 7, cricket: 8, futsal: 5, volleyball: 6, badminton: 1, esports: 1 };

export async function assertRosterRules(db) {
  const count = (test) => db.raw(`count(case when ${test} then 1 end)`);
  const teams = await db('teams')
    .leftJoin('memberships', (on) => on.on('teamId', 'teams.id').onVal('status', 'active'))
    .groupBy('teams.id')
    .select('teams.id', 'archivedAt', {
      members: count('role is not null'),
      captains: count("role = 'captain'"),
      vices: count("role = 'vice_captain'"),
    });
  const isSound = (team) =>
    team.archivedAt
      ? team.members === 0
      : team.captains === 1 && team.vices <= 2 && team.members <= 60;
  assert.deepEqual(
    teams.filter((team) => !isSound(team)),
    [],
  );
}

/** The ready sides of upcoming matches that have too few active members and stand-ins saying yes. */
export async function sidesReadyButShort(db, now = new Date().toISOString()) {
  const sides = [];
  for (const side of ['home', 'away']) {
    const yes = db('availability as a')
      .leftJoin('memberships as m', { 'm.teamId': 'a.teamId', 'm.userId': 'a.userId' })
      .where({ 'a.matchId': db.ref('matches.id'), 'a.teamId': db.ref(`matches.${side}TeamId`) })
      .where('a.state', 'yes')
      .where((either) => either.where('m.status', 'active').orWhere('a.standIn', true));
    const ready = db('matches').where({ status: 'scheduled', [`${side}Ready`]: true });
    sides.push(
      ...(await ready.where('startAt', '>', now).select('id', 'sport', yes.count().as('yes'))),
    );
  }
  return sides.filter(({ sport, yes }) => yes < MINIMUMS[sport]);
}

/** A tournament's matches that stand are exactly its fixtures', between those fixtures' teams. */
export async function assertDrawRules(db) {
  const strays = await db('matches')
    .leftJoin('tournament_fixtures as fixture', 'fixture.matchId', 'matches.id')
    .leftJoin('tournament_entries as home', 'home.id', 'fixture.homeEntryId')
    .leftJoin('tournament_entries as away', 'away.id', 'fixture.awayEntryId')
    .whereNotNull('matches.tournamentId')
    .where((any) => {
      any.whereRaw("(fixture.id is null) <> (matches.status = 'cancelled')");
      for (const side of ['home', 'away']) {
        any.orWhereRaw(`matches.status = 'scheduled' and "${side}TeamId" is distinct from
          case when ${side}.status = 'accepted' then ${side}."teamId" end`);
      }
    })
    .pluck('matches.id');
  assert.deepEqual(strays, []);
}
