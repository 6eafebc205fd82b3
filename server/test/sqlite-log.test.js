import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { engineOf } from '../src/db/database.js';
import { scratch } from './support/cli.js';
import { startTestServer } from './support/server.js';

const PAGE_BYTES = 4096;

test('SQLite’s log is copied between requests, well before a commit would have to', async (t) => {
  const DATA_DIR = await scratch(t);
  const app = await startTestServer({ DATA_DIR });
  t.after(app.close);
  await engineOf(app.db).tidy(app.db);

  // Over 1,000 pages in all, the length at which SQLite copies the log by itself.
  for (let count = 0; count < 60; count += 1) await app.team();

  const pages = statSync(path.join(DATA_DIR, 'database.sqlite-wal')).size / PAGE_BYTES;
  assert.ok(pages > 200 && pages < 400, `${pages} pages`);
});
