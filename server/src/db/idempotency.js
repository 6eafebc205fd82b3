import { createHash } from 'node:crypto';

/**
 * Runs `action` once for this user, scope and key, and gives its first result, an id, to each retry.
 * The record commits with the action, so a try that failed leaves its key unused.
 */
export async function once(work, scope, key, action) {
  if (!key) return action(work);
  const { db, userId } = work;
  // A retry that overtakes the first try waits here for it.
  await work.lock({ users: [userId] });
  const keyHash = createHash('sha256').update(`${scope} ${key}`).digest('base64url');
  const earlier = await db('idempotency_keys').where({ userId, keyHash }).first('resultId');
  if (earlier) return earlier.resultId;
  const resultId = await action(work);
  await db('idempotency_keys').insert({ userId, keyHash, resultId, createdAt: work.now });
  return resultId;
}
