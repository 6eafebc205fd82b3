import assert from 'node:assert/strict';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { MAX_WAITING } from '../src/http/turns.js';
import { serverForFile } from './support/suite.js';

const app = await serverForFile();

test('requests past what can wait are told when to come back, and the rest are served', async () => {
  const extra = 20;
  const request = (headers = '') => `GET /me HTTP/1.1\r\nHost: a\r\n${headers}\r\n`;
  const { hostname, port } = new URL(app.url);
  const socket = connect(port, hostname);
  // In one write, so that all of them arrive before any is served.
  socket.write(request().repeat(MAX_WAITING + extra - 1) + request('Connection: close\r\n'));
  const replies = (await text(socket)).split('HTTP/1.1 ').slice(1);

  assert.deepEqual(
    replies.map((reply) => reply.slice(0, 3)),
    [...Array(MAX_WAITING).fill('401'), ...Array(extra).fill('503')],
  );
  assert.match(replies.at(-1), /retry-after: 1\r\n[^]*"code":"overloaded"/);
  assert.equal((await app.anonymous.call('GET', '/config')).status, 200);
});
