import assert from 'node:assert/strict';

/** Calls the API as one person. `call` gives the whole reply; the verbs insist on success. */
export function createClient(url, token) {
  async function call(method, path, body, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson && typeof body !== 'string' ? JSON.stringify(body) : body,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const type = response.headers.get('content-type') ?? '';
    const parsed = type.includes('json') ? JSON.parse(bytes) : bytes.toString();
    return { status: response.status, headers: response.headers, body: parsed, bytes };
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
