import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { fillDemo } from '../demo/fill.js';
import { readConfig } from '../src/config.js';
import { geonamesRows } from '../src/features/places/geonames.js';
import { scratch } from './support/cli.js';
import { createClient } from './support/client.js';
import { spawnServer } from './support/process.js';
import { startTestServer } from './support/server.js';
import { serverForTest } from './support/suite.js';

test('a bad setting is named, and its value is not echoed', () => {
  const bad = {
    PORT: '80a',
    PUBLIC_URL: 'example.com',
    DATABASE_URL: 'mysql://u:secret@host/db',
    COUNTRY: 'Nepal',
    TIME_ZONE: 'Asia/Nowhere',
    SMTP_URL: 'secret',
    SMS_NOTICES: 'yes',
    TRUST_PROXY: 'true',
    RATE_LIMIT: '0',
  };
  for (const [name, value] of Object.entries(bad)) {
    const named = ({ message }) => message.startsWith(`${name} must`) && !/secret/.test(message);
    assert.throws(() => readConfig({ [name]: value }), named);
  }
  assert.throws(() => readConfig({ SMTP_URL: 'smtp://localhost' }), /MAIL_FROM/);
});

test('the zone follows from a country that keeps one time', () => {
  const zoneOf = (COUNTRY) => readConfig({ COUNTRY }).timeZone;
  assert.deepEqual(['np', 'PK', 'IN'].map(zoneOf), [
    'Asia/Kathmandu',
    'Asia/Karachi',
    'Asia/Kolkata',
  ]);
  assert.throws(() => zoneOf('US'), /Set TIME_ZONE/);
});

test('a busy port or an unusable folder gets one line', async (t) => {
  const DATA_DIR = await scratch(t);
  const { port } = new URL((await serverForTest(t)).url);
  await assert.rejects(spawnServer({ DATA_DIR, PORT: port }), {
    message: `Port ${port} is already in use. Set PORT to a free one.\n`,
  });
  await writeFile(path.join(DATA_DIR, 'file'), '');
  await assert.rejects(spawnServer({ DATA_DIR: path.join(DATA_DIR, 'file') }), {
    message: /^Cannot open the database in DATA_DIR: [^\n]+\n$/,
  });
});

test('a second server on one SQLite folder is refused, until the first is gone', async (t) => {
  const DATA_DIR = await scratch(t);
  const first = await spawnServer({ DATA_DIR });
  t.after(() => first.stop());
  await assert.rejects(spawnServer({ DATA_DIR }), {
    message: /^Another server is using [^\n]+\n$/,
  });
  const team = await first.team();
  await first.stop('SIGKILL');

  const next = await spawnServer({ DATA_DIR });
  t.after(() => next.stop());
  assert.equal((await createClient(next.url, team.captain.token).get('/me')).id, team.captain.id);
});

test('codes, tokens and data survive a clean stop and a restart', async (t) => {
  const DATA_DIR = await scratch(t);
  const first = await spawnServer({ DATA_DIR });
  const team = await first.team();
  await first.anonymous.post('/auth/request-code', { contact: 'later@example.com' });
  const code = await first.codeFor('later@example.com');
  assert.equal(await first.stop(), 0);

  const second = await spawnServer({ DATA_DIR });
  const captain = createClient(second.url, team.captain.token);
  assert.equal((await captain.get(`/teams/${team.id}`)).name, team.name);
  assert.ok(
    (await second.anonymous.post('/auth/verify', { contact: 'later@example.com', code })).token,
  );
  await second.stop();

  await assert.rejects(startTestServer({ DATA_DIR, COUNTRY: 'PK' }), /COUNTRY must stay NP/);
});

test('every district of the country can be chosen, in plain letters and once', async (t) => {
  const { items } = await (await serverForTest(t)).anonymous.get('/places');
  const level = (name) => items.filter((place) => place.level === name);
  assert.deepEqual([level('province').length, level('district').length], [7, 77]);
  for (const { id, name } of level('district')) {
    assert.ok(
      level('city').some((city) => city.parentId === id),
      name,
    );
  }
  assert.deepEqual(
    items.filter(({ name }) => !/^[ -~]+$/.test(name)),
    [],
  );
  assert.equal(level('city').filter(({ name }) => name === 'Panauti').length, 1);
  assert.equal(level('city').filter(({ lat }) => lat !== null).length, 73);
});

test('a town with no district gets one named after it', () => {
  const karachi = geonamesRows('PK').find((row) => row.city === 'Karachi');
  assert.deepEqual([karachi.province, karachi.district], ['Sindh', 'Karachi']);
});

test('the demo fills a database that a server can open', async (t) => {
  const DATA_DIR = await scratch(t);
  await fillDemo(readConfig({ DATA_DIR }));
  const server = await startTestServer({ DATA_DIR });
  const asha = createClient(server.url, await server.tokenFor('asha@example.com'));
  const home = await asha.get('/home');
  const { items: teams } = await asha.get('/teams?mine=true');
  const pradeep = createClient(server.url, await server.tokenFor('pradeep@example.com'));
  const [office] = (await pradeep.get('/teams?mine=true')).items;
  const { items: weeks } = await pradeep.get(`/teams/${office.id}/upcoming`);
  const { availability, squads } = await pradeep.get(`/matches/${weeks[0].id}`);
  await server.close();
  const count = (test) => availability.filter(test).length;
  assert.deepEqual(
    [
      weeks.length,
      availability.length,
      count((row) => !row.hasAccount),
      count((row) => row.waiting),
      squads[0].share,
    ],
    [4, 13, 3, 1, '200.00'],
  );
  const withLogo = teams.filter((team) => team.logoUrl).map((team) => team.username);
  assert.deepEqual([teams.length, withLogo], [2, ['ktm_kings']]);
  assert.deepEqual([home.matches[0].homeYesCount, home.challenges.length], [4, 1]);
});
