import { createHash } from 'node:crypto';
import { refuse } from '../services/refusal.js';

// Stands for the result of a key that was settled before any request had used it.
const NOTHING = '00000000-0000-0000-0000-000000000000';

/**
 * Runs `action` once for this user, scope and key, and gives its first result, an id, to each retry.
 * The record commits with the action, so a try that failed leaves its key unused.
 */
async function firstResult(work, scope, key, action) {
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

/** Runs `action`, which gives an id, no more than once for a key. */
export async function once(work, scope, key, action) {
  if (!key) return action(work);
  const resultId = await firstResult(work, scope, key, action);
  return resultId === NOTHING ? refuse('key_settled') : resultId;
}

/** The id that a key's request gave, or null. Null is final: a request still on its way is refused. */
export async function settle(work, scope, key) {
  const resultId = await firstResult(work, scope, key, () => NOTHING);
  return resultId === NOTHING ? null : resultId;
}
