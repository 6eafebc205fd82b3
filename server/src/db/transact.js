import { toWallClock } from '#rules/time.js';
import { refuse } from '../services/refusal.js';
import { engineOf, isUnavailable, writeTransaction } from './database.js';

const ATTEMPTS = 3;

// Everyone locks in this order, so two actions can wait for each other only in one direction.
const LOCK_ORDER = ['name', 'users', 'tournaments', 'teams', 'grounds', 'person'];

/** What an action works with: one transaction, who is acting, and the time. */
class Work {
  #clock;
  #timeZone;
  #lockRank = 0;
  emitted = [];
  /** Set by an action that erases what must not linger in the database's files either. */
  erases = false;
  /** Set for the one thing that a suspended person may still do: delete their account. */
  evenIfSuspended = false;

  constructor(db, userId, { clock, keys, timeZone }) {
    this.db = db;
    this.userId = userId;
    this.keys = keys;
    this.now = clock.now();
    this.#clock = clock;
    this.#timeZone = timeZone;
  }

  /** The date in the deployment's zone. */
  get today() {
    return toWallClock(this.now, this.#timeZone).date;
  }

  /**
   * Locks rows, as in `{ users: [id], teams: [a, b] }`, or a `name` for what has no row. Whatever
   * was read before this may be stale: read it again, in a statement of its own.
   */
  async lock(wanted) {
    const engine = engineOf(this.db);
    for (const [rank, kind] of LOCK_ORDER.entries()) {
      if (!wanted[kind]) continue;
      if (rank < this.#lockRank) throw new Error(`Locked ${kind} out of order`);
      this.#lockRank = rank;
      if (kind === 'name' || kind === 'person') await engine.lockName(this.db, wanted[kind]);
      else if (kind === 'users') await this.#lockAccounts(engine, wanted.users);
      else await engine.lockRows(this.db, kind, wanted[kind]);
    }
    // The wait may have crossed a deadline.
    this.now = this.#clock.now();
  }

  // A user is locked by their account, which is there before the profile. A request that waited
  // behind the account's deletion, or its sender's suspension, goes no further.
  async #lockAccounts(engine, ids) {
    await engine.lockRows(this.db, 'accounts', ids);
    const accounts = await this.db('accounts').whereIn('id', ids);
    const isOut = ({ id, contact, suspendedAt }) =>
      !contact || (suspendedAt && id === this.userId && !this.evenIfSuspended);
    if (accounts.some(isOut)) refuse('signed_out');
  }

  /** Raises an event once the transaction has committed, and not at all if it fails. */
  emit(name, payload) {
    this.emitted.push([name, payload]);
  }

  /** Tells these users' open screens that a record is worth fetching again. */
  changed(userIds, kind, id, hints) {
    this.emit('changed', { userIds, kind, id, ...hints });
  }
}

/** `transact(userId, action)` runs `action(work)` as one transaction, again after a deadlock. */
export const createTransact = ({ db, clock, events, keys, timeZone }) =>
  async function transact(userId, action, attempt = 1) {
    let work;
    let result;
    try {
      result = await writeTransaction(db, (trx) =>
        action((work = new Work(trx, userId, { clock, keys, timeZone }))),
      );
    } catch (error) {
      if (attempt < ATTEMPTS && engineOf(db).isRetryable(error)) {
        return transact(userId, action, attempt + 1);
      }
      if (isUnavailable(db, error)) events.emit('unavailable');
      throw error;
    }
    for (const [name, payload] of work.emitted) events.emit(name, payload);
    // The work has committed, so this cannot fail it. Pruning tries again within the hour.
    if (work.erases) await Promise.allSettled([engineOf(db).truncateLog(db)]);
    return result;
  };
