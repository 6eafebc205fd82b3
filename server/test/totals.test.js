import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { rangeOf } from '#rules/totals.js';
import { assertRefused } from './support/client.js';
import { serverForFile } from './support/suite.js';

const app = await serverForFile();
app.clock.freeze('2030-03-01T02:45:00.000Z'); // 08:30 in Kathmandu

const ALL_DAY = { openTime: '06:00', closeTime: '06:00' };
const range = (from, to) => `from=${app.day(from)}&to=${app.day(to)}`;
const totals = ({ owner }, ...days) => owner.get(`/owner/totals?${range(...days)}`);
const csv = ({ owner }, ...days) => owner.call('GET', `/owner/bookings.csv?${range(...days)}`);
const figures = (row) => [row.currency, row.bookings, row.noShows, row.booked, row.paid];

async function take({ id: groundId, owner }, startAt, { outcome, ...more } = {}) {
  const booking = { groundId, startAt, customerName: 'Ram', ...more };
  const [{ id }] = (await owner.post('/owner/bookings', booking)).items;
  if (outcome) await owner.patch(`/bookings/${id}`, { outcome });
  return id;
}

test('totals count all but cancelled bookings, by court and by day, and the CSV agrees', async () => {
  const one = await app.ground({ name: 'Court 1' });
  const { owner } = one;
  const two = await app.ground({ name: 'Court 2', owner });
  await app.ground({ name: 'Court 3', owner });
  const { captain, id: teamId } = await app.team({ name: 'Kings' });
  await take(one, app.at(0, '08:00'), { outcome: 'no_show' });
  await take(one, app.at(0, '18:00'), { outcome: 'paid', price: '999.50' });
  const cancelled = await take(one, app.at(1, '18:00'), { outcome: 'paid' });
  await owner.post(`/bookings/${cancelled}/cancel`, {});
  await app.book(captain, two, app.at(2, '18:00'), { teamId });
  await take(await app.ground(), app.at(0, '18:00'));

  const { items, days, overall } = await totals(one, 0, 6);
  assert.deepEqual(
    items.map((row) => [row.groundName, ...figures(row)]),
    [
      ['Court 1', 'NPR', 2, 1, '2499.50', '999.50'],
      ['Court 2', 'NPR', 1, 0, '1500.00', '0.00'],
      ['Court 3', 'NPR', 0, 0, '0.00', '0.00'],
    ],
  );
  assert.deepEqual(
    days.map(({ date, booked }) => `${date} ${booked}`),
    ['2030-03-01 2499.50', '2030-03-03 1500.00'],
  );
  assert.deepEqual(overall.map(figures), [['NPR', 3, 1, '3999.50', '999.50']]);

  const { body, headers } = await csv(one, 0, 6);
  assert.equal(headers.get('content-type'), 'text/csv; charset=utf-8');
  assert.match(headers.get('content-disposition'), /bookings-2030-03-01-to-2030-03-07\.csv/);
  assert.deepEqual(body.split('\r\n'), [
    '\uFEFFDate,Start,End,Court,Customer,Team,Booked by,Status,Currency,Booked,Paid',
    '2030-03-01,08:00,09:00,Court 1,Ram,,Phone,No-show,NPR,1500.00,',
    '2030-03-01,18:00,19:00,Court 1,Ram,,Phone,Paid,NPR,999.50,999.50',
    '2030-03-02,18:00,19:00,Court 1,Ram,,Phone,Cancelled by the ground,NPR,,',
    `2030-03-03,18:00,19:00,Court 2,${captain.displayName},Kings,App,Not paid,NPR,1500.00,`,
    '',
  ]);
});

test('a booking counts once, on the local date of its start', async () => {
  const ground = await app.ground(ALL_DAY);
  await take(ground, app.at(0, '23:00'), { price: '1' });
  await take(ground, app.at(1, '00:00'), { price: '20' });
  await take(ground, app.at(1, '23:00'), { price: '300' });
  await take(ground, app.at(2, '00:00'), { price: '4000' });
  assert.equal((await totals(ground, 1, 1)).items[0].booked, '320.00');
  assert.deepEqual(
    (await totals(ground, 0, 2)).days.map(({ booked }) => booked),
    ['1.00', '320.00', '4000.00'],
  );
});

test('currencies are never added together, and a closed court keeps its past', async () => {
  const ground = await app.ground();
  const edit = (changes) => ground.owner.patch(`/grounds/${ground.id}`, changes);
  await take(ground, app.at(0, '08:00'));
  await edit({ currency: 'JPY' });
  await take(ground, app.at(0, '18:00'));
  const rupees = ['NPR', 1, 0, '1500.00', '0.00'];
  const { items, days, overall } = await totals(ground, 0, 0);
  for (const rows of [items, days, overall]) {
    assert.deepEqual(rows.map(figures), [['JPY', 1, 0, '1500', '0'], rupees]);
  }
  await edit({ active: false });
  assert.deepEqual((await totals(ground, 0, 0)).items.map(figures), [rupees]);
  assert.deepEqual((await totals(ground, 1, 1)).items, []);
});

test('names stay text in the CSV', async () => {
  const ground = await app.ground({ name: '@Arena' });
  const names = ['=1+1', '+977', '-2', 'a;=1+1', 'Ram, "Dai"', 'सुमन श्रेष्ठ'];
  for (const [index, customerName] of names.entries()) {
    await take(ground, app.at(1, `1${index}:00`), { customerName });
  }
  const { data } = Papa.parse((await csv(ground, 1, 1)).body.trim(), { header: true });
  assert.equal(data[0].Court, "'@Arena");
  assert.deepEqual(
    data.map((line) => line.Customer),
    ["'=1+1", "'+977", "'-2", "a;'=1+1", 'Ram, "Dai"', 'सुमन श्रेष्ठ'],
  );
});

test('a range is two dates in order, at most a year apart', async () => {
  const { owner } = await app.ground();
  for (const path of ['/owner/totals', '/owner/bookings.csv']) {
    const ask = (query) => owner.call('GET', `${path}?${query}`);
    await assertRefused(ask(range(1, 0)), 422, 'ends_before_start');
    await assertRefused(ask(range(0, 366)), 422, 'range_too_long');
    await assertRefused(ask('from=2030-02-30&to=2030-03-01'), 422, 'bad_date');
    assert.equal((await ask(range(0, 365))).status, 200);
  }
});

test('a week runs from Monday, and a month to its last day', () => {
  assert.deepEqual(rangeOf('day', '2030-03-03'), { from: '2030-03-03', to: '2030-03-03' });
  assert.deepEqual(rangeOf('week', '2030-03-03'), { from: '2030-02-25', to: '2030-03-03' });
  assert.deepEqual(rangeOf('month', '2032-02-10'), { from: '2032-02-01', to: '2032-02-29' });
});
