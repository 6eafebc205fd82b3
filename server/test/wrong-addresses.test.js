import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from './support/client.js';
import { serverForFile } from './support/suite.js';

const app = await serverForFile();
const team = await app.team({ name: 'Kings' });

const BROWSER = { accept: 'text/html,application/xhtml+xml,*/*;q=0.8' };

test('a team’s link still opens with a slash, or more, after the username', async () => {
  for (const ending of ['/', '//', '/.', './', '/?utm=chat', '/roster']) {
    const page = await app.anonymous.get(`/t/${team.username}${ending}`);
    assert.match(page, /<h1 dir="auto">Kings</, ending);
  }
});

test('a browser gets a page for any other wrong address, and a program gets JSON', async () => {
  const long = `/t/${'a'.repeat(300)}`;
  for (const url of ['/t', '/t/', '/t/a%', long, '/nowhere', '/app/a.b', '/teams/x', '/images/x']) {
    const { status, headers, body } = await app.anonymous.call('GET', url, undefined, BROWSER);
    assert.deepEqual([status, headers.get('content-type')], [404, 'text/html; charset=utf-8'], url);
    assert.match(body, /href="\/app\//);
  }
  await assertRefused(app.anonymous.call('GET', '/nowhere'), 404, 'not_found');
  await assertRefused(app.anonymous.call('GET', '/teams/x'), 401, 'signed_out');
});
