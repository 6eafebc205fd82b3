import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { assertRefused } from './support/client.js';
import { serverForFile, serverForTest, tally, times } from './support/suite.js';

const app = await serverForFile();
const me = await app.user();

test('a body that is not one JSON object is refused', async () => {
  for (const body of ['{"name":', '[1]', '"text"', '7']) {
    await assertRefused(me.call('POST', '/teams', body), 422, 'bad_request');
  }
  const asText = me.call('POST', '/teams', 'a=1', { 'content-type': 'text/csv' });
  await assertRefused(asText, 422, 'bad_request');
  const huge = me.call('POST', '/teams', { name: 'x'.repeat(101 * 1024) });
  assert.match((await assertRefused(huge, 413, 'body_too_large')).message, /100 KB/);
});

test('each bad field gets its own message, and odd keys are ignored', async () => {
  const fields = await app.teamFields();
  const bad = {
    ...fields,
    name: { toString: 1 },
    sport: 'chess',
    description: 'a\0b',
    cityId: 1.5,
  };
  const refusal = await me.call('POST', '/teams', bad);
  assert.equal(refusal.status, 422);
  assert.deepEqual(Object.keys(refusal.body.fields).sort(), [
    'cityId',
    'description',
    'name',
    'sport',
  ]);

  const odd = `{"constructor":1,"__proto__":{"a":1},"ratingsCount":9,${JSON.stringify(fields).slice(1)}`;
  assert.equal((await me.post('/teams', odd)).ratingsCount, 0);
});

test('an id or a cursor that is not ours names nothing', async () => {
  for (const id of ['1', 'null', '%00', '%zz', 'x'.repeat(300), randomUUID()]) {
    assert.ok([404, 422].includes((await me.call('GET', `/teams/${id}`)).status), id);
  }
  const encode = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');
  for (const cursor of ['x', encode({}), encode(['soon', 'id']), encode([1])]) {
    await assertRefused(me.call('GET', `/challenges?cursor=${cursor}`), 422, 'bad_cursor');
  }
  await assertRefused(me.call('GET', '/teams?limit=101'), 422, 'not_in_range');
  await assertRefused(app.anonymous.call('GET', '/nowhere'), 404, 'not_found');
});

test('pages cover a list once and in order', async () => {
  const captain = await app.user();
  for (const name of ['delta', 'Écho', 'Alpha', 'alpha', 'Charlie'])
    await app.team({ captain, name });
  const names = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await captain.get(`/teams?mine=true&limit=2&cursor=${cursor}`);
    names.push(...page.items.map((team) => team.name.toLowerCase()));
    cursor = page.nextCursor;
  }
  assert.deepEqual(names, ['alpha', 'alpha', 'charlie', 'delta', 'écho']);
});

test('retries under one Idempotency-Key make one thing, even at once', async () => {
  const fields = await app.teamFields();
  const key = { 'idempotency-key': 'first-team' };
  await assertRefused(
    me.call('POST', '/teams', { ...fields, cityId: 1 }, key),
    422,
    'unknown_city',
  );
  const replies = await Promise.all(times(5, () => me.call('POST', '/teams', fields, key)));
  assert.deepEqual(tally(replies), { 201: 5 });
  assert.equal(new Set(replies.map(({ body }) => body.id)).size, 1);

  const other = await app.user();
  await assertRefused(other.call('POST', '/teams', fields, key), 409, 'username_taken');
});

test('the rate limit is each user’s own', async (t) => {
  const server = await serverForTest(t, { RATE_LIMIT: 5 });
  const [one, two] = [await server.user(), await server.user()];
  const replies = await Promise.all(times(6, () => one.call('GET', '/home')));
  assert.deepEqual(tally(replies), { 200: 4, 429: 2 });
  const refused = replies.find(({ status }) => status === 429);
  assert.match(refused.body.message, /5 a minute/);
  assert.ok(refused.headers.has('retry-after'));
  assert.equal((await two.call('GET', '/home')).status, 200);
});

test('OpenAPI describes the routes from their schemas', async () => {
  const { paths } = await app.anonymous.get('/openapi.json');
  const { schema } = paths['/teams'].post.requestBody.content['application/json'];
  assert.equal(schema.properties.description.maxLength, 500);
  assert.ok(schema.required.includes('username'));
  assert.deepEqual(paths['/auth/verify'].post.security, []);
});

test('the web app answers for its screens, and for no file outside its folder', async (t) => {
  const folder = await mkdtemp(path.join(tmpdir(), 'web-'));
  t.after(() => rm(folder, { recursive: true }));
  await mkdir(path.join(folder, 'dist/assets'), { recursive: true });
  for (const file of ['secret.txt', 'dist/index.html', 'dist/assets/app.js']) {
    await writeFile(path.join(folder, file), file);
  }
  const { anonymous } = await serverForTest(t, { WEB_DIR: path.join(folder, 'dist') });

  assert.equal((await anonymous.call('GET', '/')).headers.get('location'), '/app/');
  assert.equal(await anonymous.get('/app/teams/some-id'), 'dist/index.html');
  const asset = await anonymous.call('GET', '/app/assets/app.js');
  assert.match(asset.headers.get('cache-control'), /immutable/);
  for (const url of ['/app/assets/gone.js', '/app/..%2fsecret.txt', '/app/a%00.js']) {
    assert.ok([404, 422].includes((await anonymous.call('GET', url)).status), url);
  }
});
