import { randomUUID } from 'node:crypto';
import { MAIL_WAIT, NOTICE_TYPES, QUIET_FOR, subjectOf } from '#rules/notices.js';
import { minus, plus } from '#rules/time.js';
import { inBatches } from '../../db/database.js';

/** The notices that this transaction has stored so far. */
export const noticesOf = (work) =>
  work.emitted.flatMap(([name, rows]) => (name === 'notices' ? rows : []));

const keyOf = ({ userId, topic }) => `${userId} ${topic}`;

/** Deletes the notices that these rows replace. A row is `quiet` if its reader had one a moment ago. */
async function supersede({ db, now }, rows) {
  const topical = rows.filter(({ topic }) => topic);
  if (topical.length === 0) return;
  const keys = new Set(topical.map(keyOf));
  const distinct = (name) => [...new Set(topical.map((row) => row[name]))];
  const held = await db('notices')
    .whereIn('topic', distinct('topic'))
    .whereIn('userId', distinct('userId'))
    .select('seq', 'userId', 'topic', 'createdAt');
  const earlier = held.filter((row) => keys.has(keyOf(row)));
  const seqs = earlier.map(({ seq }) => seq);
  await db('notices').whereIn('seq', seqs).delete();
  const since = minus(now, QUIET_FOR);
  const justTold = new Set(earlier.filter(({ createdAt }) => createdAt > since).map(keyOf));
  for (const row of topical) row.quiet = justTold.has(keyOf(row));
}

function rowsFor(work, userIds, { details = {}, toActor, evenIfTold, ...notice }, before) {
  if (!subjectOf(notice).id) throw new Error(`${notice.type} is undeclared, or lacks its subject`);
  const skipped = before
    .filter(({ type }) => !NOTICE_TYPES[type].passedOn)
    .filter(({ matchId }) => !evenIfTold && matchId && matchId === notice.matchId)
    .map(({ userId }) => userId);
  if (!toActor) skipped.push(work.userId);
  const recipients = [...new Set(userIds)].filter((userId) => !skipped.includes(userId));
  const shared = {
    ...notice,
    actorId: work.userId,
    details: JSON.stringify(details),
    createdAt: work.now,
  };
  return recipients.map((userId) => ({
    ...shared,
    id: randomUUID(),
    userId,
    quiet: false,
  }));
}

async function store(work, rows) {
  const { db, now } = work;
  const stored = await db('notices')
    .insert(rows.map(({ quiet, inboxOnly, ...row }) => row))
    .returning(['seq', 'id']);
  const seqOf = new Map(stored.map(({ id, seq }) => [id, seq]));
  for (const row of rows) row.seq = seqOf.get(row.id);
  const urgent = rows.filter(({ type, inboxOnly }) => NOTICE_TYPES[type].urgent && !inboxOnly);
  if (urgent.length > 0) {
    await db('outbox').insert(
      urgent.map(({ seq }) => ({ noticeSeq: seq, attempts: 0, dueAt: plus(now, MAIL_WAIT) })),
    );
  }
  work.emit('notices', rows);
}

/** As `notify`, for a list of `[userIds, notice]`, stored together. */
export async function notifyEach(work, list) {
  const rows = [];
  for (const [userIds, notice] of list) {
    rows.push(...rowsFor(work, userIds, notice, [...noticesOf(work), ...rows]));
  }
  await supersede(work, rows);
  for (const batch of inBatches(rows)) await store(work, batch);
}

/**
 * Stores a notice in each user's inbox, in the transaction that caused it.
 *
 * A notice is its `type`, the ids of what it is about (`teamId`, `matchId`, `bookingId` and
 * the like) and `details`, which hold counts and instants but never anyone's words.
 * It replaces an earlier notice of the same `topic`. Whoever acted is left out, unless `toActor`.
 * `inboxOnly` keeps an urgent one out of the mail.
 * One action tells a person about a match once, unless `evenIfTold`, so send what matters most first.
 */
export const notify = (work, userIds, notice) => notifyEach(work, [[userIds, notice]]);

/** Who holds a notice of this topic. */
export const holdersOf = ({ db }, topic) => db('notices').where({ topic }).pluck('userId');

async function takeBack(work, narrow) {
  const notices = () => narrow(work.db('notices'));
  const userIds = await notices().distinct().pluck('userId');
  await notices().delete();
  work.changed(userIds, 'notices', null);
  return userIds;
}

/** Takes back the notices of topics that no longer hold, such as a request that was withdrawn. */
export const retract = (work, ...topics) => takeBack(work, (rows) => rows.whereIn('topic', topics));

/** Takes back everyone's notices that meet a `where` condition. */
export const retractLike = (work, like) => takeBack(work, (rows) => rows.where(like));

/** Takes back the notices like this that these users have not read, and gives whose they were. */
export const retractUnread = (work, userIds, like) =>
  takeBack(work, (rows) => rows.whereIn('userId', userIds).where({ ...like, readAt: null }));

/** Takes back all that these users were told about a match, as it names a time that has changed. */
export const retractAbout = (work, matchId, userIds) =>
  takeBack(work, (rows) => rows.whereIn('userId', userIds).where({ matchId }));

/** Takes back one user's notices of a type about a team, before they are sent afresh. */
export const retractFrom = (work, userId, type, teamId) =>
  takeBack(work, (rows) => rows.where({ userId, type, teamId }));

/** Marks one of the user's notices as read, or all of them. */
export async function markRead(work, id) {
  const { db, userId, now } = work;
  const mine = db('notices').where(id ? { userId, id } : { userId, readAt: null });
  const count = await mine.update({ readAt: db.raw('coalesce(??, ?)', ['readAt', now]) });
  if (count > 0) work.changed([userId], 'notices', null);
  return count;
}
