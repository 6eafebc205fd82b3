// Counts the SQL statements that this process runs, for the tests and the benchmark.
import { setTimeout as sleep } from 'node:timers/promises';
import Database from 'better-sqlite3';
import pg from 'pg';

let statements = 0;
let opening = 0;
const busyClients = new Set();

function beforeEachCall(prototype, name, note) {
  const original = prototype[name];
  prototype[name] = function (...args) {
    note(this, args[0]);
    return original.apply(this, args);
  };
}

// Counted at the drivers, where no way of running SQL can go round it.
const sqliteStatement = Object.getPrototypeOf(new Database(':memory:').prepare('select 1'));
for (const name of ['all', 'get', 'run']) {
  beforeEachCall(sqliteStatement, name, ({ source }) => {
    // Pragmas only take the write lock, empty the log and read the schema’s version.
    if (!/^pragma/i.test(source)) statements += 1;
  });
}
beforeEachCall(pg.Client.prototype, 'connect', (client) => {
  opening += 1;
  new Promise((done) => client.once('connect', done).once('end', done)).then(() => (opening -= 1));
});
beforeEachCall(pg.Client.prototype, 'query', (client, query) => {
  // A request's own come as objects. Bare text is a live update on its way to other processes, a
  // heartbeat, or a new connection's settings.
  if (typeof query !== 'string') statements += 1;
  if (busyClients.has(client)) return;
  busyClients.add(client);
  client.once('drain', () => busyClients.delete(client));
});

/** Waits for what a request left running after its reply, so that the next is not charged for it. */
export async function statementCount() {
  let before;
  do {
    before = statements;
    // Notices are read a turn after the reply, and perhaps on a connection that has yet to open.
    await new Promise(setImmediate);
    while (busyClients.size > 0 || opening > 0) await sleep(1);
  } while (statements !== before);
  return statements;
}
