// The real server, which prints each SQL statement and kills itself just before number KILL_AT.
import { writeSync } from 'node:fs';
import { mock } from 'node:test';
import knex from 'knex';

const { query } = knex.Client.prototype;
let count = 0;

mock.method(knex.Client.prototype, 'query', function (connection, statement) {
  if (count++ === Number(process.env.KILL_AT)) process.kill(process.pid, 'SIGKILL');
  // Knex numbers the table of a rebuild at random.
  const sql = (statement.sql ?? statement).replace(/\s+/g, ' ').replace(/(?<=_alter)\d+/g, '');
  writeSync(process.stdout.fd, `SQL ${sql.trim().slice(0, 60)}\n`);
  return query.call(this, connection, statement);
});

await import('../src/main.js');
