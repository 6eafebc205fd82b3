import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { scratch } from './support/cli.js';
import { createClient } from './support/client.js';
import { startTestServer } from './support/server.js';

const RELEASE = path.join(import.meta.dirname, 'releases/0.1.0.sqlite.gz');

// Names with the keys that 0.1.0 stored for them.
const RENAMES = [
  `update teams set name = '[GG]Xavier’s ११', nameKey = '[gg]xavier’s ११',
    searchKey = ' [gg]xavier’s ११ ' || username where rowid = 1 returning id`,
  `update grounds set name = '⚽Lions⚽ F.C.', nameKey = '⚽lions⚽ f.c.', address = 'काठमाडौँ',
    searchKey = ' ⚽lions⚽ f c काठमाडौँ' where rowid = 1 returning id`,
  `update users set displayName = 'O’Neil', nameKey = 'o’neil' where rowid = 1 returning id`,
];

test('what 0.1.0 stored is found and sorted by today’s words', async (t) => {
  const DATA_DIR = await scratch(t);
  const file = path.join(DATA_DIR, 'database.sqlite');
  writeFileSync(file, gunzipSync(readFileSync(RELEASE)));
  const old = new Database(file);
  const [team, ground, user] = RENAMES.map((sql) => old.prepare(sql).get());
  old.close();

  const app = await startTestServer({ DATA_DIR });
  t.after(app.close);
  const me = createClient(app.url, await app.tokenFor('hema@example.com'));
  const idsIn = ({ items }) => items.map(({ id }) => id);
  assert.deepEqual(idsIn((await me.get('/search?q=gg xaviers 11')).teams), [team.id]);
  assert.deepEqual(idsIn((await me.get('/search?q=lions fc काठमाडौं')).grounds), [ground.id]);
  const keyOf = async (table, { id }) => (await app.db(table).where({ id }).first()).nameKey;
  assert.equal(await keyOf('teams', team), "[gg]xavier's 11");
  assert.equal(await keyOf('users', user), "o'neil");
});
