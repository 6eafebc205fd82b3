// Browser journeys run the web build in Chromium against the real server.
//
//   const app = await startJourney();                 // in `before`; `app.close()` in `after`
//   const team = await app.team({ size: 5 });         // every scene in server/test/support/world.js
//   const page = await app.open(team.captain, `teams/${team.id}`, { width: 320 });
//   await tap(page, 'Edit team');                     // steps.js
//
// `WEB_DIR` names a build other than mobile/dist: `npm run build:web -- --outDir DIR`.
import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { userRoom } from '../../server/src/features/delivery/sockets.js';
import { startTestServer } from '../../server/test/support/server.js';
import { launchBrowser, openPhone } from './browser.js';

export async function startJourney(env) {
  const server = await startTestServer({ WEB_DIR: process.env.WEB_DIR, ...env });
  const browser = await launchBrowser();
  const crashes = [];
  return {
    ...server,
    browser,

    /** Opens a path under /app/ on a new phone, signed in as `person` unless that is null. */
    async open(person, path = '', options) {
      const page = await openPhone(browser, server.url, { token: person?.token, ...options });
      page.on('pageerror', (error) => crashes.push(error.stack || error.message));
      await page.goto(path);
      return page;
    },

    /** A pop-up reaches only an app whose socket is up, and a quiet network does not prove that. */
    async untilListening(person) {
      const room = server.app.io.in(userRoom(person.id));
      for (let tries = 0; (await room.fetchSockets()).length === 0; tries++) {
        assert.ok(tries < 600, `No socket for ${person.displayName}`);
        await sleep(25);
      }
    },

    /** Also fails the journey if a page crashed or the server logged a fault. */
    async close() {
      await browser.close();
      await server.close();
      assert.deepEqual([...crashes, ...server.logged], []);
    },
  };
}
