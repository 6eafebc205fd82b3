import assert from 'node:assert/strict';
import { readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { fillDemo } from '../demo/fill.js';
import { readConfig } from '../src/config.js';
import { runCommand, scratch } from './support/cli.js';
import { assertRefused, createClient } from './support/client.js';
import { POSTGRES_ONLY } from './support/cluster.js';
import { createDatabase } from './support/database.js';
import { asForm, quarters } from './support/pictures.js';
import { startTestServer } from './support/server.js';
import { connect } from './support/socket.js';

async function succeeds(...args) {
  const { code, output } = await runCommand(...args);
  assert.equal(code, 0, output);
  return output;
}

async function fails(why, ...args) {
  const { code, output } = await runCommand(...args);
  assert.equal(code, 1, output);
  assert.match(output, why);
}

const picture = await quarters(60, 60).png().toBuffer();

test('a backup taken while serving restores whole, and what it replaces is kept', async (t) => {
  const env = { DATA_DIR: await scratch(t) };
  const file = path.join(await scratch(t), 'it’s a backup.sqlite');
  await fails(/no database at/, env, 'backup', file);

  const before = await startTestServer(env);
  const { id, captain } = await before.team({ size: 3 });
  const saved = await captain.put(`/teams/${id}/logo`, asForm(picture));
  await succeeds(env, 'backup', file);
  assert.equal((await stat(file)).mode & 0o077, 0);
  await fails(/already exists/, env, 'backup', file);
  await captain.patch(`/teams/${id}`, { name: 'Changed later' });
  await fails(/Stop the server first/, env, 'restore', file);
  await before.close();

  const cutShort = `${file}.cut`;
  await writeFile(cutShort, (await readFile(file)).subarray(0, 50_000));
  await fails(/not a whole backup/, env, 'restore', cutShort);
  const kept = /kept as (.+)/.exec(await succeeds(env, 'restore', file))[1];
  assert.ok((await readFile(kept)).includes('Changed later'));
  await writeFile(path.join(env.DATA_DIR, 'database.sqlite'), 'ruined'.repeat(999));
  await succeeds(env, 'restore', file);

  const after = await startTestServer(env);
  t.after(after.close);
  assert.deepEqual(await createClient(after.url, captain.token).get(`/teams/${id}`), saved);
  assert.equal((await after.anonymous.call('GET', saved.logoUrl)).status, 200);
});

test('restore refuses a file that is cut, newer or another program’s, and changes nothing', async (t) => {
  const env = { DATA_DIR: await scratch(t) };
  await (await startTestServer(env)).close();
  const [live, good, bad] = ['database.sqlite', 'good', 'bad'].map((name) =>
    path.join(env.DATA_DIR, name),
  );
  await succeeds(env, 'backup', good);
  const [stored, whole] = [await readFile(live), await readFile(good)];
  async function refuses(why, bytes, sql) {
    await writeFile(bad, bytes);
    if (sql) new Database(bad).exec(sql).close();
    await fails(why, env, 'restore', bad);
    assert.ok(stored.equals(await readFile(live)));
  }

  for (const missing of [1, 100, 4096]) {
    await refuses(/not a whole backup/, whole.subarray(0, -missing));
  }
  await refuses(/newer release/, whole, "insert into knex_migrations (name) values ('999-later')");
  await refuses(/another program/, '', 'create table notes (text)');
  await refuses(
    /another program/,
    '',
    `create table accounts (id); create table knex_migrations (name);
     insert into knex_migrations values ('20240101_accounts.js')`,
  );
});

test(
  'copy moves everything to PostgreSQL, which then answers the same',
  POSTGRES_ONLY,
  async (t) => {
    const [DATA_DIR, target] = [await scratch(t), await createDatabase()];
    const env = { DATA_DIR, DATABASE_URL: target.url };
    await fillDemo(readConfig({ DATA_DIR }));
    const before = await startTestServer({ DATA_DIR });
    const token = await before.tokenFor('asha@example.com');
    async function view(server) {
      const { get, call } = createClient(server.url, token);
      const home = await get('/home');
      const [{ id, homeTeam }] = home.matches;
      const paths = [
        `/matches/${id}`,
        `/teams/${homeTeam.id}`,
        '/notifications',
        '/places',
        '/grounds',
        '/conversations',
        '/search?q=kings',
      ];
      return [
        home,
        (await call('GET', homeTeam.logoUrl)).bytes,
        ...(await Promise.all(paths.map((each) => get(each)))),
      ];
    }
    const expected = await view(before);
    await fails(/Stop the server first/, env, 'copy');
    await before.close();

    assert.match(await succeeds(env, 'copy'), /^teams: \d+ rows, verified$/m);
    await fails(/already has accounts/, env, 'copy');
    const after = await startTestServer({ DATABASE_URL: target.url });
    t.after(() => after.close().then(target.drop));
    assert.deepEqual(await view(after), expected);
    assert.equal((await after.team({ size: 2 })).people.length, 2);
  },
);

test('suspending signs someone out and keeps them out, and images can be removed', async (t) => {
  const env = { DATA_DIR: await scratch(t) };
  const app = await startTestServer(env);
  t.after(app.close);
  const { id, username, captain, people } = await app.team({ size: 2 });
  const { bannerUrl } = await captain.put(`/teams/${id}/banner`, asForm(picture));
  const live = await connect(app.url, captain.token);

  await fails(/No person has/, env, 'suspend', username);
  await succeeds(env, 'suspend', `@${captain.username}`);
  await assertRefused(captain.call('GET', '/me'), 401, 'signed_out');
  await app.runJobs();
  assert.equal(await live.closed, 'io server disconnect');
  const { contact } = captain;
  await app.anonymous.post('/auth/request-code', { contact });
  const verify = () =>
    app.anonymous.call('POST', '/auth/verify', { contact, code: app.codeFor(contact) });
  await assertRefused(verify(), 403, 'suspended');
  await succeeds(env, 'unsuspend', contact.toUpperCase());
  assert.equal((await verify()).status, 200);

  await succeeds(env, 'remove-images', username);
  assert.equal((await people[1].get(`/teams/${id}`)).bannerUrl, null);
  assert.equal((await app.anonymous.call('GET', bannerUrl)).status, 404);
});

test('a command that is not one, or a dry run of one that has none, prints the usage', async () => {
  for (const args of [['bakup'], ['backup'], ['suspend', 'asha', '--dry-run'], ['--nope']]) {
    await fails(/^Usage:/, {}, ...args);
  }
});

test('places are added and updated with their ids kept, or not at all', async (t) => {
  const env = { DATA_DIR: await scratch(t) };
  const app = await startTestServer(env);
  t.after(app.close);
  const file = path.join(env.DATA_DIR, 'places.csv');
  const places = async () => (await app.anonymous.get('/places')).items;
  const before = await places();
  const good =
    'province,district,city,lat,lng\nBagmati,Kathmandu,Kathmandu,27.5,85.5\nBAGMATI.,Kathmandu District,Newtown,27.1,85.1\n';

  await writeFile(file, `${good}Bagmati,Kathmandu,Oldtown,127.1,85\n`);
  await fails(/^Row 4: lat is "127.1"/, env, 'places', 'import', file);
  await writeFile(file, `${good}Bagmati,Kathmandu,NEWTOWN,28,85\n`);
  await fails(/^Row 4: NEWTOWN is also in row 3/, env, 'places', 'import', file);
  await writeFile(file, Buffer.from(`${good}Bagmati,Kathmandu,Café,,\n`, 'latin1'));
  await fails(/Save it as "CSV UTF-8"/, env, 'places', 'import', file);
  await writeFile(file, good);
  await succeeds(env, 'places', 'import', file, '--dry-run');
  assert.deepEqual(await places(), before);

  assert.match(await succeeds(env, 'places', 'import', file), /1 places added, 2 updated/);
  const after = await places();
  const links = (list) => list.map(({ id, parentId }) => [id, parentId]);
  assert.deepEqual(links(after.slice(0, -1)), links(before));
  const kathmandu = after.find(({ level, name }) => level === 'city' && name === 'Kathmandu');
  assert.deepEqual([kathmandu.lat, after.at(-1).parentId], [27.5, kathmandu.parentId]);
  assert.match(await succeeds(env, 'places', 'import', file), /0 places added, 0 updated/);
});

test('unsuspend lifts a sign-in lock, also from a contact with no account', async (t) => {
  const env = { DATA_DIR: await scratch(t) };
  const app = await startTestServer(env);
  t.after(app.close);
  const member = await app.user();
  const newcomer = 'newcomer@example.com';
  await fails(/No person has/, env, 'unsuspend', newcomer);

  for (const [contact, who] of [
    [member.contact, member.username],
    [newcomer, newcomer],
  ]) {
    await app.anonymous.post('/auth/request-code', { contact });
    const right = app.codeFor(contact);
    const verify = (code) => app.anonymous.call('POST', '/auth/verify', { contact, code });
    for (let tries = 0; tries < 5; tries++) await verify(right === '000000' ? '000001' : '000000');
    assert.equal((await verify(right)).status, 429);
    await succeeds(env, 'unsuspend', who);
    assert.equal((await verify(right)).status, 200);
  }
});
