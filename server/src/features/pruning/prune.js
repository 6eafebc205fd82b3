import { KEEP_CLOSED_REPORTS, REINVITE_WAIT } from '#rules/limits.js';
import { latestAttemptTime } from '#rules/sign-in.js';
import { DAY, HOUR, minus, plus } from '#rules/time.js';
import { engineOf } from '../../db/database.js';

export const KEEP_NOTICES = 90 * DAY;
export const KEEP_IDEMPOTENCY_KEYS = 30 * DAY;
export const KEEP_LINKS = 30 * DAY;
// The longest window that a sign-in cap looks back over.
const KEEP_ATTEMPTS = DAY;
// More than the hour between runs, so that pruning catches up after the server has been off.
export const LONGEST_STRIDE = 6 * HOUR;
// Small, so that no request waits long behind one step.
const BATCH = 100;

/**
 * The time to prune by. What is erased cannot be brought back, so it follows the clock by no more
 * than a stride each run, and a start with the clock far ahead erases next to nothing early.
 */
async function advancePrunedTo({ db, clock }) {
  const name = 'prunedTo';
  const now = clock.now();
  const last = await db('settings').where({ name }).first();
  const [value] = [now, plus(last?.value ?? now, LONGEST_STRIDE)].sort();
  await db('settings').insert({ name, value }).onConflict('name').merge();
  return value;
}

/** Repeats a deletion of one batch until it finds nothing. */
async function repeat({ rest }, deleteBatch) {
  while ((await deleteBatch()) > 0) await rest();
}

/** `keys` are the columns that tell the table's rows apart, and `where` is on an indexed one. */
function deleteAll(job, table, keys, where) {
  const batch = job
    .db(table)
    .where(...where)
    .limit(BATCH);
  return repeat(job, () => job.db(table).whereIn(keys, batch.clone().select(keys)).delete());
}

/** Notices are numbered in the order they were made, so the old ones are found with no index. */
function pruneNotices(job, before) {
  const oldest = () => job.db('notices').select('seq').orderBy('seq').limit(BATCH);
  return repeat(job, () =>
    job.db('notices').whereIn('seq', oldest()).where('createdAt', '<', before).delete(),
  );
}

/** A match's links go some time after it. A series' link is pinned in a chat, and stays. */
function pruneLinks(job, before) {
  const spent = () =>
    job
      .db('links')
      .join('matches', 'matches.id', 'links.matchId')
      .where('links.createdAt', '<', before)
      .where('matches.startAt', '<', before)
      .select('links.id')
      .limit(BATCH);
  return repeat(job, () => job.db('links').whereIn('id', spent()).delete());
}

/** The job that keeps what has expired from growing for ever. */
export async function prune(job) {
  const { db, clock } = job;
  const time = await advancePrunedTo(job);
  const olderThan = (age) => ['createdAt', '<', minus(time, age)];
  await deleteAll(job, 'sessions', ['id'], ['expiresAt', '<', time]);
  await deleteAll(job, 'sign_in_attempts', ['seq'], olderThan(KEEP_ATTEMPTS));
  // Those stamped by a clock that ran ahead would start to count when their time came.
  const fromTheFuture = ['createdAt', '>', latestAttemptTime(clock.now())];
  await deleteAll(job, 'sign_in_attempts', ['seq'], fromTheFuture);
  await deleteAll(job, 'idempotency_keys', ['userId', 'keyHash'], olderThan(KEEP_IDEMPOTENCY_KEYS));
  await deleteAll(job, 'daily_counts', ['seq'], olderThan(DAY));
  await deleteAll(job, 'daily_counts', ['seq'], fromTheFuture);
  await deleteAll(job, 'reports', ['id'], ['closedAt', '<', minus(time, KEEP_CLOSED_REPORTS)]);
  await pruneLinks(job, minus(time, KEEP_LINKS));
  const lapsed = ['expiresAt', '<', minus(time, REINVITE_WAIT)];
  await deleteAll(job, 'invitations', ['teamId', 'userId'], lapsed);
  await pruneNotices(job, minus(time, KEEP_NOTICES));
  await engineOf(db).truncateLog(db);
}
