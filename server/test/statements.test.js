import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { readConfig } from '../src/config.js';
import { openDatabase, writeTransaction } from '../src/db/database.js';
import { prepared } from '../src/db/prepared.js';
import { scratch } from './support/cli.js';
import { startTestServer } from './support/server.js';

async function open(t) {
  const app = await startTestServer();
  t.after(app.close);
  return app.db;
}

const setting = prepared((db, { name }) => db('settings').where({ name }).select('value'));

test('a prepared read takes any text as a value, and a null equals nothing', async (t) => {
  const db = await open(t);
  for (const name of ["it's ? $1 :name \\?", "'@@name'", 'x is null']) {
    await db('settings').insert({ name, value: name });
    assert.deepEqual(await setting(db, { name }), [{ value: name }]);
  }
  assert.deepEqual(await setting(db, { name: null }), []);
});

test('a prepared read sees its own transaction, and nobody else’s', async (t) => {
  const db = await open(t);
  const trx = await db.transaction();
  await trx('settings').insert({ name: 'draft', value: 'unsaved' });
  const [inside, outside] = [trx, db].map((each) => setting(each, { name: 'draft' }));
  const seenInside = await inside;
  await trx.rollback();
  assert.deepEqual([seenInside, await outside], [[{ value: 'unsaved' }], []]);
  await assert.rejects(setting(trx, { name: 'draft' }), /has ended/);
});

test('a prepared read that branches or computes on a placeholder throws', async (t) => {
  const db = await open(t);
  const [id, other] = [randomUUID(), randomUUID()];
  // How the name is picked, values that agree with the placeholders, and values that do not.
  const mistakes = [
    [({ a }) => (a ? a : 'none'), { a: 'x' }, { a: '' }],
    [({ a }) => a ?? 'none', { a: id }, { a: null }],
    [({ a }) => (a === 'yes' ? 'y' : 'n'), { a: 'no' }, { a: 'yes' }],
    [({ a }) => (a > 0 ? 'y' : 'n'), { a: 0 }, { a: 7 }],
    [({ a, b }) => (a === b ? 'y' : 'n'), { a: id, b: other }, { a: id, b: id }],
    [({ a }) => `${a}%`, null, { a: 'x' }],
  ];
  for (const [pick, agreeing, differing] of mistakes) {
    const read = prepared((db, params) => db('settings').where({ name: pick(params) }));
    if (agreeing) await read(db, agreeing);
    await assert.rejects(read(db, differing), /depends on its values/, String(pick));
  }
});

test('on SQLite a transaction holds the write lock before its first statement', async (t) => {
  const config = readConfig({ DATA_DIR: await scratch(t) });
  const db = await openDatabase(config, console);
  const other = new Database(config.sqliteFile, { timeout: 0 });
  const write = () => other.exec('begin immediate; commit');
  try {
    await writeTransaction(db, () => assert.throws(write, { code: 'SQLITE_BUSY' }));
    write();
  } finally {
    other.close();
    await db.destroy();
  }
});
