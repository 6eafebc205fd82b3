import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CALLERS, WITH_PROFILE, buildScene } from './access/scene.js';
import { ROUTES } from './access/table.js';
import { serverForFile } from './support/suite.js';

const app = await serverForFile({ WEB_DIR: 'no-web-app' });

test('the table has every route', () => {
  const served = app.app.routeList
    .filter(({ method }) => method !== 'HEAD')
    .map(({ method, url }) => `${method} ${url}`);
  assert.deepEqual(Object.keys(ROUTES).sort(), served.sort());
});

for (const [route, [allowed, prepare]] of Object.entries(ROUTES)) {
  const [method] = route.split(' ');
  const refused = CALLERS.filter((name) => !allowed.includes(name));
  // Where a route is open to all who have a profile, one of them can stand for the rest.
  const isOpen = WITH_PROFILE.every((name) => allowed.includes(name));
  const tried = isOpen && method !== 'GET' ? allowed.slice(-2) : allowed;

  test(`${route} is for ${isOpen ? `all but ${refused.join(', ') || 'nobody'}` : allowed.join(', ')}`, async () => {
    let scene = await buildScene(app);
    let [path, body] = await prepare(scene);
    for (const name of refused) {
      const { status } = await scene.callers[name].call(method, path, body);
      assert.ok((name === 'signedOut' ? [401] : [403, 404]).includes(status), `${name}: ${status}`);
    }
    for (const [index, name] of tried.entries()) {
      // A write uses up its scene.
      if (index > 0 && method !== 'GET')
        [path, body] = await prepare((scene = await buildScene(app)));
      const reply = await scene.callers[name].call(method, path, body);
      assert.ok(reply.status < 400, `${name}: ${reply.status} ${reply.bytes}`);
    }
  });
}
