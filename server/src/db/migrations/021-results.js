import { engineOf } from '../database.js';

export async function up(db) {
  const daysAfter = (column, days) =>
    engineOf(db).name === 'sqlite'
      ? db.raw(`strftime('%Y-%m-%dT%H:%M:%fZ', ??, '+${days} days')`, [column])
      : db.raw(`?? + interval '${days * 24} hours'`, [column]);

  // What one side says happened. With no score, it says that the match was not played.
  await db.schema.createTable('result_reports', (table) => {
    table.uuid('matchId').notNullable().references('matches.id');
    table.uuid('teamId').notNullable().references('teams.id');
    table.integer('homeScore');
    table.integer('awayScore');
    table.text('reason');
    table.uuid('userId').references('users.id').index();
    table.datetime('reportedAt').notNullable();
    table.primary(['matchId', 'teamId']);
  });

  // What the reports come to, so that no list has to read them.
  await db.schema.alterTable('matches', (table) => {
    table.text('resultState');
    table.datetime('finalAt');
    table.uuid('awaitedTeamId');
  });

  // A stored score becomes the report of the side that last wrote it, and keeps its deadline.
  const standingIn = (side) => `coalesce((
    select case when status <> 'active' then 1 when role = 'player' then 2 else 3 end
    from memberships where "teamId" = "${side}TeamId" and "userId" = "scoredBy"), 0)`;
  await db.raw(`insert into result_reports
      ("matchId", "teamId", "homeScore", "awayScore", "userId", "reportedAt")
    select id,
      case when ${standingIn('away')} > ${standingIn('home')} then "awayTeamId" else "homeTeamId" end,
      "homeScore", "awayScore", "scoredBy", coalesce("correctedAt", "completedAt")
    from matches where "homeScore" is not null`);
  await db('matches')
    .whereNotNull('homeScore')
    .update({
      resultState: 'reported',
      finalAt: daysAfter('completedAt', 7),
      awaitedTeamId: db.raw(`(
        select case when "teamId" = "homeTeamId" then "awayTeamId" else "homeTeamId" end
        from result_reports where "matchId" = matches.id)`),
    });

  // An unscored match had no check left to close it.
  await db('matches')
    .where({ status: 'scheduled', nextCheckAt: null })
    .update({ nextCheckAt: daysAfter('startAt', 30) });
}
