import BaseClient from 'knex/lib/dialects/postgres/index.js';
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

const MAX_STATEMENTS = 500;
// More than this is a long list, whose statement seldom comes again.
const MAX_BINDINGS = 24;
const statementNames = new Map();

/** An action runs dozens of small statements, and parsing one costs about as much as running it. */
class PostgresClient extends BaseClient {
  _query(connection, query) {
    const { sql, bindings = [] } = query;
    if (this.transacting && bindings.length > 0 && bindings.length <= MAX_BINDINGS) {
      if (!statementNames.has(sql) && statementNames.size < MAX_STATEMENTS) {
        statementNames.set(sql, `reused_${statementNames.size}`);
      }
      query.options = { name: statementNames.get(sql), ...query.options };
    }
    return super._query(connection, query);
  }
}

/** Twice this, for a connection and then a reply, is within the 15 seconds that the app waits. */
export const PATIENCE = 5 * SECOND;

/** How every connection is made. Keep-alive stops a router forgetting one that is idle. */
export const connectionTo = (databaseUrl) => ({
  connectionString: databaseUrl,
  connectionTimeoutMillis: PATIENCE,
  keepAlive: true,
  keepAliveInitialDelayMillis: 30 * SECOND,
});

/**
 * Drops a connection that falls silent while in use. The driver's `query_timeout` would only stop
 * waiting, and Knex would lend the connection again with its transaction still open.
 */
function limitWaits({ client: { pool } }) {
  function hangUp() {
    this.destroy(Object.assign(new Error('PostgreSQL did not answer'), { code: 'ETIMEDOUT' }));
  }
  pool.on('acquireSuccess', (_, { connection }) => connection.stream.setTimeout(PATIENCE, hangUp));
  pool.on('release', ({ connection }) => connection.stream.setTimeout(0).off('timeout', hangUp));
}

// PostgreSQL may never hear that we hung up, and would keep that transaction's locks.
const endAbandonedTransactions = (connection, done) =>
  connection.query("set idle_in_transaction_session_timeout = '30s'", done);

const DEADLOCK = '40P01';
// Connection faults, a full disk or too many clients, and a server that is stopping or starting.
const UNAVAILABLE = /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|ENOENT)/;

export const postgres = {
  options: ({ databaseUrl }) => ({
    client: PostgresClient,
    connection: { ...connectionTo(databaseUrl), types },
    pool: {
      min: 0,
      max: 10,
      // A new connection must sign in and plan everything afresh, which takes longer than a request.
      idleTimeoutMillis: 4 * MINUTE,
      acquireTimeoutMillis: PATIENCE,
      afterCreate: endAbandonedTransactions,
    },
  }),
  limitWaits,
  // NO KEY leaves foreign keys free to point at a locked row; a full lock deadlocks through them.
  lockRows: (db, table, ids) =>
    db(table).select('id').whereIn('id', ids).orderBy('id').forNoKeyUpdate(),
  lockName: (db, name) => db.raw('select pg_advisory_xact_lock(hashtext(?))', [name]),
  tidy: async () => {},
  isRetryable: (error) => error.code === DEADLOCK,
  isUnavailable: (error) =>
    UNAVAILABLE.test(error.code) ||
    /connection (terminated|error)|timeout expired/i.test(error.message),
  // Byte order, as on SQLite, whatever the database's locale.
  keyType: 'text collate "C"',
  instantType: 'timestamptz',
  // Beside an OR, `in (select …)` is tried on every row of the table, whatever its indexes.
  among: '?? = any(array?)',
  itemsOf: (type) => `(select cast(json_array_elements_text(?) as ${type}))`,
};
