import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { buildScene } from '../test/access/scene.js';
import { ROUTES } from '../test/access/table.js';
import { serverForFile } from '../test/support/suite.js';

// Each route's valid call from the access table, with one part of it spoiled at a time.

const app = await serverForFile({ WEB_DIR: 'no-web-app' });

const cursorOf = (...values) => Buffer.from(JSON.stringify(values)).toString('base64url');
const TEXTS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '%',
    '?',
    '??',
    "'@@id'",
    '\\',
    'constructor',
    'x'.repeat(5000),
    '-1',
    '0',
    '1e999',
    '2147483648',
  ],
  ...[
    '2030-02-30',
    '2999-12-31',
    '0000-00-00',
    '2000-01-01T00:00Z',
    '2999-12-31T24:00-23:59',
    '24:00',
    randomUUID(),
  ],
];
const CURSORS = [
  ...[
    [],
    [null],
    [2 ** 53],
    [-5],
    [2 ** 40],
    ['\0', randomUUID()],
    ['\ud800', randomUUID()],
    ['2030-01-01', 'x'],
  ],
  ...[
    ['2030-01-01T00:00+23:59', randomUUID()],
    ['2030-01-01', randomUUID()],
    [-9, 'a', randomUUID()],
    [9e9, '', randomUUID()],
  ],
].map((values) => cursorOf(...values));
const VALUES = [
  ...TEXTS,
  ...[
    null,
    true,
    -1,
    0.5,
    1e308,
    2 ** 31,
    '\ud800',
    [],
    [null],
    [[]],
    {},
    { toString: 1 },
    { length: 1e9 },
  ],
  ...fc.sample(fc.jsonValue({ maxDepth: 2 }), { seed: 8, numRuns: 6 }),
];
const WHOLE_BODIES = [
  'null',
  '[]',
  '{',
  '{"__proto__":{"a":1},"constructor":1,"toString":1}',
  '['.repeat(40_000) + ']'.repeat(40_000),
];

/** Functions that each spoil one part of a valid `[path, body]`. */
function* spoilersOf({ url, schema = {} }) {
  for (const [index, part] of url.split('/').entries()) {
    for (const text of part.startsWith(':') ? [...TEXTS.map(encodeURIComponent), '%', '%ff'] : []) {
      yield (path, body) => [path.split('/').with(index, text).join('/'), body];
    }
  }
  for (const name of Object.keys(schema.querystring?.fields ?? {})) {
    const withQuery = (more) => (path, body) => {
      const [base, query] = path.split('?');
      const params = new URLSearchParams(query);
      params.delete(name);
      return [`${base}?${params}&${more}`, body];
    };
    for (const text of name === 'cursor' ? CURSORS : TEXTS)
      yield withQuery(`${name}=${encodeURIComponent(text)}`);
    for (const cursor of name === 'cursor' ? CURSORS : []) {
      for (const beside of ['cityOrder=56,55', 'kind=matches', 'after=0'])
        yield withQuery(`cursor=${cursor}&${beside}`);
    }
    yield withQuery(`${name}=1&${name}=2&__proto__=1`);
  }
  for (const name of Object.keys(schema.body?.fields ?? {})) {
    for (const value of VALUES) yield (path, body) => [path, { ...body, [name]: value }];
  }
  for (const whole of schema.body || schema.consumes ? WHOLE_BODIES : [])
    yield (path) => [path, whole];
}

for (const route of app.app.routeList.filter(({ method }) => method !== 'HEAD')) {
  const { method, url } = route;
  const spoilers = [...spoilersOf(route)];
  if (spoilers.length === 0) continue;

  test(`${method} ${url} answers ${spoilers.length} kinds of bad input without a fault`, async () => {
    const [[who], prepare] = ROUTES[`${method} ${url}`];
    let scene = await buildScene(app);
    let valid;
    // Most scenes can be prepared again, which is much quicker than building another.
    const prepareAgain = () =>
      Promise.resolve(prepare(scene)).catch(async () => prepare((scene = await buildScene(app))));
    for (const spoil of spoilers) {
      valid ??= await prepareAgain();
      const [path, body] = spoil(...valid);
      const reply = await scene.callers[who].call(method, path, body);
      const sent = `${path} ${JSON.stringify(body)}`.slice(0, 400);
      assert.ok(reply.status < 500, `${reply.status} for ${sent}\n${app.logged.splice(0)}`);
      // A write that was let through has used up the scene, which would hide the next one's path.
      if (reply.status < 300 && !['GET', 'PATCH'].includes(method)) valid = null;
    }
  });
}
