import { prepared } from '../../db/prepared.js';

const reportRows = prepared((db, { id }) =>
  db('result_reports')
    .leftJoin('users', 'users.id', 'result_reports.userId')
    .where({ matchId: id })
    .orderBy(['reportedAt', 'teamId'])
    .select('result_reports.*', 'users.displayName'),
);

/** What each side says the result was, earliest first. A match with no result costs no statement. */
export async function reportsOf(db, { id, resultState }) {
  const rows = resultState ? await reportRows(db, { id }) : [];
  return rows.map((row) => ({ ...row, played: row.homeScore !== null }));
}
