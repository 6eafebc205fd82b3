import { randomUUID } from 'node:crypto';
import { found, refuse } from '../../services/refusal.js';
import { readConversation } from '../chat/queries.js';
import { countToday } from '../limits/daily.js';
import { findSubject } from './subjects.js';

/** A report copies its subject's text, so it can be made only of what the reporter may read. */
async function readAsReporter({ db, userId, now }, kind, id) {
  const subject = found(await findSubject(db, kind, id));
  if (kind === 'message') await readConversation(db, subject.conversationId, userId, now);
  return subject.hiddenAt ? refuse('not_found') : subject;
}

/** Gives the report's id. Reporting the same text again, while that is open, only sets its reason. */
export async function fileReport(work, { kind, id: subjectId, reason }) {
  const { db, userId: reporterId } = work;
  await work.lock({ users: [reporterId] });
  const { authorId, text } = await readAsReporter(work, kind, subjectId);
  const report = { reporterId, kind, subjectId, text, closedAt: null };
  const [earlier] = await db('reports').where(report).update({ reason }).returning('id');
  if (earlier) return earlier.id;

  await countToday(work, 'reports');
  const id = randomUUID();
  const times = { createdAt: work.now, mailDueAt: work.now };
  await db('reports').insert({ ...report, id, authorId, reason, ...times });
  return id;
}

/** Oldest first, each with its `subject` as it is today, if it still exists. */
export async function openReports(db) {
  const reports = await db('reports')
    .join('users as reporter', 'reporter.id', 'reporterId')
    .join('users as author', 'author.id', 'authorId')
    .whereNull('closedAt')
    .orderBy(['reports.createdAt', 'reports.id'])
    .select('reports.*', { reporter: 'reporter.username', author: 'author.username' });
  for (const each of reports) each.subject = await findSubject(db, each.kind, each.subjectId);
  return reports;
}

/** False if there is no such report. Closing it again does not lengthen its life. */
export async function closeReport({ db, now }, id) {
  await db('reports').where({ id, closedAt: null }).update({ closedAt: now, mailDueAt: null });
  return Boolean(await db('reports').where({ id }).first('id'));
}
