import { latestAttemptTime } from '#rules/sign-in.js';
import { DAY, minus } from '#rules/time.js';
import { engineOf } from '../../db/database.js';

export const KEEP_NOTICES = 90 * DAY;
export const KEEP_IDEMPOTENCY_KEYS = 30 * DAY;
// The longest window that a sign-in cap looks back over.
const KEEP_ATTEMPTS = DAY;
// Small, so that no request waits long behind one step.
const BATCH = 500;

/** Deletes a batch at a time. `keys` are the columns that tell the table's rows apart. */
async function deleteAll(db, table, keys, narrow) {
  const batch = () => narrow(db(table)).select(keys).limit(BATCH);
  while ((await db(table).whereIn(keys, batch()).delete()) === BATCH)
    await new Promise(setImmediate);
}

/** Notices are numbered in the order they were made, so the old ones are found with no index. */
async function pruneNotices(db, before) {
  const firstKept = await db('notices')
    .where('createdAt', '>=', before)
    .orderBy('seq')
    .first('seq');
  await deleteAll(db, 'notices', ['seq'], (old) =>
    old
      .where('createdAt', '<', before)
      .where('seq', '<', firstKept?.seq ?? Number.MAX_SAFE_INTEGER),
  );
}

/** The job that keeps what has expired from growing for ever. */
export async function prune({ db, clock }) {
  const now = clock.now();
  const olderThan = (age) => (rows) => rows.where('createdAt', '<', minus(now, age));
  await deleteAll(db, 'sessions', ['id'], (rows) => rows.where('expiresAt', '<', now));
  await deleteAll(db, 'sign_in_attempts', ['seq'], (rows) =>
    // Those stamped by a clock that ran ahead would start to count when their time came.
    rows.whereNotBetween('createdAt', [minus(now, KEEP_ATTEMPTS), latestAttemptTime(now)]),
  );
  await deleteAll(db, 'idempotency_keys', ['userId', 'keyHash'], olderThan(KEEP_IDEMPOTENCY_KEYS));
  await pruneNotices(db, minus(now, KEEP_NOTICES));
  await engineOf(db).tidy(db);
}
