import assert from 'node:assert/strict';
import { request } from 'node:http';

/** A text goes as it is, so that a test can send JSON that is broken. */
async function encode(body) {
  if (body === undefined) return {};
  if (body instanceof FormData) {
    const form = new Response(body);
    return { type: form.headers.get('content-type'), bytes: Buffer.from(await form.arrayBuffer()) };
  }
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  return { type: 'application/json', bytes: Buffer.from(text) };
}

// Not `fetch`, which spends about as much on a call as the server does on its reply.
const send = (url, options, bytes) =>
  new Promise((resolve, reject) => {
    request(url, options, (response) => {
      const parts = [];
      response.on('data', (part) => parts.push(part));
      response.on('end', () => resolve({ response, bytes: Buffer.concat(parts) }));
      response.on('error', reject);
    })
      .on('error', reject)
      .end(bytes);
  });

/** Calls the API as one person. `call` gives the whole reply; the verbs insist on success. */
export function createClient(url, token) {
  async function call(method, path, body, more = {}) {
    const sent = await encode(body);
    const headers = {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(sent.type && { 'content-type': sent.type, 'content-length': sent.bytes.length }),
      ...more,
    };
    const { response, bytes } = await send(url + path, { method, headers }, sent.bytes);
    const isJson = method !== 'HEAD' && response.headers['content-type']?.includes('json');
    return {
      status: response.statusCode,
      headers: new Headers(response.headers),
      body: isJson ? JSON.parse(bytes) : bytes.toString(),
      bytes,
    };
  }

  const verb = (method) => async (path, body, headers) => {
    const reply = await call(method, path, body, headers);
    assert.ok(reply.status < 300, `${method} ${path}: ${reply.status} ${reply.bytes}`);
    return reply.body;
  };
  const verbs = ['get', 'post', 'put', 'patch', 'delete'];
  return { token, call, ...Object.fromEntries(verbs.map((v) => [v, verb(v.toUpperCase())])) };
}

/** Checks a refusal's status and code, and gives its body. */
export async function assertRefused(pending, status, code) {
  const reply = await pending;
  assert.deepEqual([reply.status, reply.body.code], [status, code], String(reply.bytes));
  return reply.body;
}
