import { randomUUID } from 'node:crypto';

/**
 * Stores a notice in each user's inbox, in the transaction that caused it.
 *
 * A notice is its `type`, the ids of what it is about (`teamId`, `opponentId`, `challengeId`,
 * `matchId`, `playerId`) and `details`, which hold counts and instants but never anyone's words.
 * It replaces an earlier notice of the same `topic`. Whoever acted is left out, unless `toActor`.
 */
export async function notify(work, userIds, { details = {}, toActor = false, ...notice }) {
  const recipients = [...new Set(userIds)].filter((userId) => toActor || userId !== work.userId);
  if (recipients.length === 0) return;
  if (notice.topic) {
    await work.db('notices').where({ topic: notice.topic }).whereIn('userId', recipients).delete();
  }
  const rows = recipients.map((userId) => ({
    ...notice,
    id: randomUUID(),
    userId,
    actorId: work.userId,
    details: JSON.stringify(details),
    createdAt: work.now,
  }));
  await work.db('notices').insert(rows);
  work.emit('notices', rows);
}

/** Takes back the notices of a topic that no longer holds, such as a request that was withdrawn. */
export async function retract(work, topic) {
  const userIds = await work.db('notices').where({ topic }).pluck('userId');
  await work.db('notices').where({ topic }).delete();
  work.changed(userIds, 'notices', null);
}

/** Marks one of the user's notices as read, or all of them. */
export async function markRead(work, id) {
  const { db, userId, now } = work;
  const mine = db('notices').where(id ? { userId, id } : { userId, readAt: null });
  const count = await mine.update({ readAt: db.raw('coalesce(??, ?)', ['readAt', now]) });
  if (count > 0) work.changed([userId], 'notices', null);
  return count;
}
