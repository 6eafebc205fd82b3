import pg from 'pg';
import { MINUTE, SECOND } from '#rules/time.js';

const { INT8, DATE, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);
const IN_UTC = /^(\d{4}-\d\d-\d\d) (\d\d:\d\d:\d\d)(?:\.(\d{1,3}))?\+00$/;

/** A roster holds dozens of instants, and one already in UTC need not go through a Date. */
function readInstant(text) {
  const parts = IN_UTC.exec(text);
  if (!parts) return parseTimestamp(text).toISOString();
  const [, date, time, fraction = ''] = parts;
  return `${date}T${time}.${fraction.padEnd(3, '0')}Z`;
}

// The same values that SQLite gives: counts as numbers, instants and dates as ISO strings.
const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(DATE, (date) => date);
types.setTypeParser(TIMESTAMPTZ, readInstant);

/** Twice this, for a connection and then a reply, is within the 15 seconds that the app waits. */
export const DATABASE_TIMEOUT = 5 * SECOND;

/** How every connection is made. Keep-alive stops a router forgetting one that is idle. */
export const connectionTo = (databaseUrl) => ({
  connectionString: databaseUrl,
  connectionTimeoutMillis: DATABASE_TIMEOUT,
  keepAlive: true,
  keepAliveInitialDelayMillis: 30 * SECOND,
});

/**
 * Drops a connection that falls silent while in use. The driver's `query_timeout` would only stop
 * waiting, and Knex would lend the connection again with its transaction still open.
 */
function enforceTimeouts({ client: { pool } }) {
  const stopWatching = new WeakMap();
  pool.on('acquireSuccess', (_, connection) => {
    const timer = setTimeout(() => connection.end(), DATABASE_TIMEOUT);
    const restart = () => timer.refresh();
    connection.on('drain', restart);
    stopWatching.set(connection, () => {
      clearTimeout(timer);
      connection.off('drain', restart);
    });
  });
  pool.on('release', (connection) => stopWatching.get(connection)?.());
}

const SESSION_SETTINGS = [
  // PostgreSQL may never hear that we hung up, and would keep that transaction's locks.
  "set idle_in_transaction_session_timeout = '30s'",
  // Past five tables our joins only look names up, and trying every order took longer than Home.
  'set join_collapse_limit = 5',
];

/**
 * A named query of pg's, on a connection borrowed from Knex. Borrowing is in Knex's published types
 * but not its guide. `db.raw(sql, values).options({ name })` would cost Team Detail a sixth more.
 */
async function runPrepared(db, statement, values) {
  statement.text ??= db.raw(statement.sql, values).toSQL().toNative().sql;
  const connection = await db.client.acquireConnection();
  try {
    return (await connection.query({ name: statement.name, text: statement.text, values })).rows;
  } finally {
    await db.client.releaseConnection(connection);
  }
}

const DEADLOCK = '40P01';
// Connection faults, a full disk or too many clients, and a server that is stopping or starting.
const UNAVAILABLE = /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|ENOENT)/;

export const postgres = {
  name: 'postgres',
  options: ({ databaseUrl }) => ({
    client: 'pg',
    connection: { ...connectionTo(databaseUrl), types },
    pool: {
      min: 0,
      max: 10,
      // A new connection must sign in and plan everything afresh, which takes longer than a request.
      idleTimeoutMillis: 4 * MINUTE,
      acquireTimeoutMillis: DATABASE_TIMEOUT,
      afterCreate: (connection, done) => connection.query(SESSION_SETTINGS.join(';'), done),
    },
  }),
  runPrepared,
  takeWriteLock: async () => {},
  enforceTimeouts,
  // NO KEY leaves foreign keys free to point at a locked row; a full lock deadlocks through them.
  lockRows: (db, table, ids) =>
    db(table).select('id').whereIn('id', ids).orderBy('id').forNoKeyUpdate(),
  lockName: (db, name) => db.raw('select pg_advisory_xact_lock(hashtext(?))', [name]),
  truncateLog: async () => {},
  isRetryable: (error) => error.code === DEADLOCK,
  isUnavailable: (error) =>
    UNAVAILABLE.test(error.code) ||
    /connection (terminated|error)|timeout expired/i.test(error.message),
  // Byte order, as on SQLite, whatever the database's locale.
  keyType: 'text collate "C"',
  unknown: (type) => `(select cast(? as ${type}))`,
  // Beside an OR, `in (select …)` is tried on every row of the table, whatever its indexes.
  among: '?? = any(array?)',
  itemsOf: (type) => `(select cast(json_array_elements_text(?) as ${type}))`,
};
