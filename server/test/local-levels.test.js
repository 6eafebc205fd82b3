import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { geonamesRows } from '../src/features/places/geonames.js';
import { loadPlaces } from '../src/features/places/load.js';
import { planMerge } from '../src/features/places/merge.js';
import { localLevelRows } from '../src/features/places/nepal.js';
import { moveCity } from '../src/features/places/store.js';
import { runCommand, scratch } from './support/cli.js';
import { startTestServer } from './support/server.js';
import { serverForTest } from './support/suite.js';

const RELEASE = path.join(import.meta.dirname, 'releases/0.1.0.sqlite.gz');

/** The list's cities, each with its `path`: province/district/city. */
async function citiesOf(app) {
  const { items } = await app.anonymous.get('/places');
  const byId = new Map(items.map((place) => [place.id, place]));
  const pathOf = ({ parentId, name }) =>
    parentId ? `${pathOf(byId.get(parentId))}/${name}` : name;
  return items
    .filter(({ level }) => level === 'city')
    .map((city) => ({ ...city, path: pathOf(city) }));
}
const pathsLike = (cities, pattern) =>
  cities.map((city) => city.path).filter((each) => pattern.test(each));

/** Opens a 0.1.0 database, after `change(database)` has done to it what an import did then. */
async function upgrade(t, change = () => {}) {
  const DATA_DIR = await scratch(t);
  const file = path.join(DATA_DIR, 'database.sqlite');
  await writeFile(file, gunzipSync(readFileSync(RELEASE)));
  const database = new Database(file);
  change(database);
  const before = database.prepare('select * from places order by id').all();
  database.close();
  const app = await startTestServer({ DATA_DIR });
  t.after(app.close);
  return { app, before };
}

/** A user, team, ground and tournament in a city. Gives a function that reads where each is. */
async function settleIn(app, cityId) {
  const owner = await app.user({ cityId, role: 'owner' });
  const team = await app.team({ cityId, captain: owner });
  const ground = await app.ground({ cityId, owner });
  const { id } = await app.tournament({ cityId, organiser: owner });
  const urls = ['/me', `/teams/${team.id}`, `/grounds/${ground.id}`, `/tournaments/${id}`];
  return async () => {
    const records = await Promise.all(urls.map((url) => owner.get(url)));
    return records.map((record) => [record.provinceId, record.districtId, record.cityId]);
  };
}

async function assertAllIn(app, whereEachIs, wantedPath) {
  const city = (await citiesOf(app)).find((each) => each.path === wantedPath);
  const district = await app.db('places').where({ id: city.parentId }).first();
  assert.deepEqual(await whereEachIs(), Array(4).fill([district.parentId, district.id, city.id]));
}

test('the list has every local level once, and only the coordinates of GeoNames', async (t) => {
  const cities = await citiesOf(await serverForTest(t));
  const paths = new Set(cities.map((city) => city.path));
  assert.equal(paths.size, cities.length);

  const wholeDistricts = ['Kalikot', 'Manang', 'Terhathum'];
  const rows = localLevelRows().filter(({ city }) => !wholeDistricts.includes(city));
  const perProvince = new Map();
  for (const { province, district, city } of rows) {
    assert.ok(paths.has(`${province}/${district}/${city}`), city);
    assert.doesNotMatch(city, /nicip|metropolitan|rural/i);
    perProvince.set(province, (perProvince.get(province) ?? 0) + 1);
  }
  assert.deepEqual([...perProvince.values()], [137, 136, 119, 85, 109, 79, 88]);

  const points = new Set(geonamesRows('NP').map(({ lat, lng }) => `${lat},${lng}`));
  assert.deepEqual(
    cities.filter(({ lat, lng }) => !points.has(`${lat},${lng}`)),
    [],
  );
  assert.deepEqual(
    pathsLike(cities, /\/(Lalitpur|Patan|Birg.nj|Damak|Baglung?|Besish?ahar)$/).sort(),
    [
      'Bagmati Province/Lalitpur/Lalitpur',
      'Gandaki Pradesh/Baglung/Baglung',
      'Gandaki Pradesh/Lamjung/Besisahar',
      'Koshi/Jhapa/Damak',
      'Madhesh/Parsa/Birgunj',
      'Sudurpashchim Pradesh/Baitadi/Patan',
    ],
  );
  assert.deepEqual(pathsLike(cities, /\/Bhojpur$/), [
    'Lumbini Province/Dang/Bhojpur',
    'Koshi/Bhojpur/Bhojpur',
  ]);
});

test('a 0.1.0 database gets the list of a new one, and keeps its ids', async (t) => {
  const { app, before } = await upgrade(t);
  assert.deepEqual(await citiesOf(app), await citiesOf(await serverForTest(t)));
  const fixed = ({ id, level, lat, lng }) => [id, level, lat, lng];
  const after = await app.db('places').orderBy('id').limit(before.length);
  assert.deepEqual(after.map(fixed), before.map(fixed));
});

test('all that is in a misplaced town moves with it', async (t) => {
  const app = await serverForTest(t);
  const besisahar = await app.cityId('Besisahar');
  const salyan = await app.db('places').where({ name: 'Salyan', level: 'district' }).first();
  await moveCity(app.db, besisahar, salyan.id);
  await app
    .db('places')
    .where({ name: 'Bhojpur', lat: 28.0353 })
    .update({
      parentId: app.db('places').where({ name: 'Banke', level: 'district' }).select('id'),
    });
  await app.db('settings').where({ name: 'localLevels' }).delete();
  const whereEachIs = await settleIn(app, besisahar);
  await assertAllIn(app, whereEachIs, 'Karnali Pradesh/Salyan/Besisahar');

  await app.context.transact(null, (work) => loadPlaces(work, 'NP'));
  await assertAllIn(app, whereEachIs, 'Gandaki Pradesh/Lamjung/Besisahar');
});

test('what an operator imported earlier is kept, and is not added again', async (t) => {
  const { app, before } = await upgrade(t, (database) =>
    database.exec(`
      update places set name = 'BIRGANJ' where name = 'Birganj';
      update places set lat = 28.4, lng = 82.2 where name = 'Besisahar';
      insert into places (id, name, level, parentId, lat, lng) values
        (900, 'Kapilvastu', 'district', (select id from places where name like 'Lumbini%'), null, null),
        (901, 'Baan Ganga', 'city', 900, 27.7, 83.1),
        (902, 'Fidim', 'city', (select min(id) from places where name = 'Panchthar'), 27.1, 87.8);
    `),
  );
  const cities = await citiesOf(app);
  assert.deepEqual(pathsLike(cities, /Parsa\/Birg|Kapil.*\/Ba+n ?ganga|idim$/i), [
    'Madhesh/Parsa/BIRGANJ',
    'Lumbini Province/Kapilvastu/Baan Ganga',
    'Koshi/Panchthar/Fidim',
  ]);
  assert.equal(cities.find(({ lat }) => lat === 28.4).path, 'Karnali Pradesh/Salyan/Besisahar');
  assert.deepEqual(await app.db('places').whereBetween('id', [900, 902]), before.slice(-3));
  const districts = before.filter(({ level }) => level === 'district');
  assert.equal((await app.db('places').where({ level: 'district' })).length, districts.length);
});

test('an import knows other spellings, moves a town, and outlasts the next start', async (t) => {
  const env = { DATA_DIR: await scratch(t) };
  const app = await startTestServer(env);
  t.after(app.close);
  const { length } = await citiesOf(app);
  const whereEachIs = await settleIn(app, await app.cityId('Kodari'));
  const file = path.join(env.DATA_DIR, 'places.csv');
  await writeFile(
    file,
    `province,district,city,lat,lng
Province 5,Kapilbastu,Bijaynagar Rural Municipality,27.6,82.8
Koshi,Ilam,Kodari,27.96,85.95
`,
  );
  const { output } = await runCommand(env, 'places', 'import', file);
  assert.match(output, /0 places added/);
  assert.match(output, /Moved: Kodari, from Sindhupalchok to Ilam/);
  assert.match(output, /Renamed: Kapilvastu to Kapilbastu/);
  assert.match(
    (await runCommand(env, 'places', 'import', file)).output,
    /0 places added, 0 updated/,
  );
  await assertAllIn(app, whereEachIs, 'Koshi/Ilam/Kodari');
  assert.equal((await citiesOf(app)).length, length);
});

test('a namesake or a neighbour that sounds alike is a new town', () => {
  const row = (district, city, lat) => ({ province: 'North', district, city, lat, lng: lat && 85 });
  const madi = row('Hills', 'Madi', 27);
  const { added: existing } = planMerge([], [madi], 'NP');
  for (const [country, ...rows] of [
    ['NP', row('Lakes', 'Madi', 27.1)],
    ['NP', row('Lakes', 'Madi', null)],
    ['NP', row('Lakes', 'Madi', 27), madi],
    ['NP', row('Hills', 'Maadi', 27.1), madi],
    ['GB', row('Hills', 'Maadi', 27.1)],
  ]) {
    const { added, updated, conflicts } = planMerge(existing, rows, country);
    assert.deepEqual([added.at(-1).name, updated, conflicts], [rows[0].city, [], []]);
  }
});

test('the list is compressed for a client that takes gzip', async (t) => {
  const { app } = await serverForTest(t);
  const get = (encoding) =>
    app.inject({ url: '/places', headers: { 'accept-encoding': encoding } });
  const [plain, packed] = [await get('identity'), await get('gzip, br')];
  assert.equal(
    plain.json().items.find(({ alsoCalled }) => alsoCalled === 'Patan').name,
    'Lalitpur',
  );
  assert.equal(gunzipSync(packed.rawPayload).toString(), plain.body);
  assert.ok(packed.rawPayload.length < 15_000);
});
