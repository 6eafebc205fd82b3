import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { readConfig } from '../src/config.js';
import { openDatabase, writeTransaction } from '../src/db/database.js';
import { up } from '../src/db/migrations/035-entries.js';
import { createLog } from '../src/services/log.js';
import { scratch } from './support/cli.js';
import { createDatabase } from './support/database.js';

const RELEASE = new URL('releases/0.1.0.sqlite.gz', import.meta.url);
const TABLES = [
  'places',
  'accounts',
  'users',
  'teams',
  'grounds',
  'tournaments',
  'tournament_teams',
];

/** 0.1.0's tables with its tournaments in them, on whichever engine is being tested. */
async function releasedTournaments(t) {
  const { url, drop } = await createDatabase();
  const config = readConfig({ DATA_DIR: await scratch(t), DATABASE_URL: url });
  const db = await openDatabase(config, createLog());
  t.after(() => db.destroy().then(drop));
  const release = new Database(gunzipSync(readFileSync(RELEASE)));
  const rowsOf = (source) => release.prepare(`select * from ${source} order by rowid`).all();
  for (const { name } of rowsOf('knex_migrations')) {
    await writeTransaction(db, (await import(`../src/db/migrations/${name}.js`)).up);
  }
  for (const table of TABLES) await db.batchInsert(table, rowsOf(table), 100);
  await db('notices').insert(rowsOf('notices where tournamentId is not null'));
  release.close();
  return db;
}

test('0.1.0’s teams and winners become entries, and its stale cities and notices are put right', async (t) => {
  const db = await releasedTournaments(t);
  const { id, groundId } = await db('tournaments').whereNull('winnerTeamId').first();
  const removed = await db('tournament_teams').where({ tournamentId: id }).first();
  await db('tournament_teams').where(removed).delete();
  const pokhara = await db('places').where({ name: 'Pokhara', level: 'city' }).first();
  await db('grounds').where({ id: groundId }).update({ cityId: pokhara.id });
  const pairs = async (query) => new Set(await query.select('tournamentId', 'teamId'));
  const listed = await pairs(db('tournament_teams'));
  const winners = await db('tournaments')
    .whereNotNull('winnerTeamId')
    .select({ tournamentId: 'id', teamId: 'winnerTeamId' });

  await writeTransaction(db, up);
  assert.deepEqual(await pairs(db('tournament_entries').where({ status: 'accepted' })), listed);
  assert.deepEqual(await pairs(db('tournament_entries').where({ won: true })), new Set(winners));
  assert.deepEqual(await pairs(db('notices').distinct()), listed);
  assert.deepEqual(await db('tournaments').distinct().pluck('cityId'), [pokhara.id]);
});
