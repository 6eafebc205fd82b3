import assert from 'node:assert/strict';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { readConfig } from '../server/src/config.js';
import { spawnServer } from '../server/test/support/process.js';
import { launchBrowser, openPhone } from './support/browser.js';
import { control, see, seeNo } from './support/steps.js';

// The server is a process of its own, serving a copy of the build, so both can be replaced.
let folder, settings, server, browser;
before(async () => {
  folder = await mkdtemp(path.join(os.tmpdir(), 'sports-offline-'));
  settings = { DATA_DIR: path.join(folder, 'data'), WEB_DIR: path.join(folder, 'web') };
  const { webDir } = readConfig({ WEB_DIR: process.env.WEB_DIR });
  const filter = (file) => !/(index\.html|worker\.js)\.(br|gz)$/.test(file);
  await cp(webDir, settings.WEB_DIR, { recursive: true, filter });
  [server, browser] = await Promise.all([spawnServer(settings), launchBrowser()]);
});
after(async () => {
  await Promise.all([browser.close(), server.stop()]);
  await rm(folder, { recursive: true });
});

const startAgain = async () =>
  (server = await spawnServer({ ...settings, PORT: new URL(server.url).port }));

/** A captain's phone that has seen their team, and keeps both it and the app's files. */
async function phoneThatHasSeen(name) {
  const team = await server.team({ name });
  const page = await openPhone(browser, server.url, { token: team.captain.token });
  await page.goto(`teams/${team.id}`);
  await see(page, name);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.waitForFunction(
    (words) => words.every((word) => JSON.stringify(localStorage).includes(word)),
    ['members', 'timeZone', 'province'],
  );
  return page;
}

const keptFiles = (page) =>
  page.evaluate(async () => {
    const all = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(all.map((cache) => cache.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

test('a reload with no network opens read-only, and comes alive with the network', async () => {
  const page = await phoneThatHasSeen('Kings');
  await page.context().setOffline(true);
  await page.reload();
  await see(page, 'Kings');
  await see(page, 'Offline');
  assert.ok(await control(page, 'Edit team').isDisabled());

  await page.goto('bookings');
  await see(page, 'Not loaded yet');
  await page.context().setOffline(false);
  await seeNo(page, 'Offline');
  await seeNo(page, 'Not loaded yet');

  await page.reload();
  const others = (await keptFiles(page)).filter((file) => !file.startsWith('/app/assets/'));
  assert.deepEqual(others, ['/app/index.html']);
});

test('the banner follows a server that stops and comes back', async () => {
  const page = await phoneThatHasSeen('Bulls');
  await server.stop();
  await see(page, 'Offline');
  await page.reload();
  await see(page, 'Bulls');
  await see(page, 'Offline');
  await startAgain();
  await seeNo(page, 'Offline');
  await control(page, 'Edit team').click({ trial: true });
});

test('a new release shows at the next load, and replaces the one kept for offline', async () => {
  const page = await phoneThatHasSeen('Wolves');
  async function change(name, from, to) {
    const file = path.join(settings.WEB_DIR, name);
    await writeFile(file, (await readFile(file, 'utf8')).replace(from, to));
  }
  await change('index.html', '<body>', '<body data-release="next">');
  await change('worker.js', /"id":"\w+"/, '"id":"next"');
  const release = () => page.locator('body').getAttribute('data-release');

  await page.reload();
  assert.equal(await release(), 'next');
  const shells = async () => String(await page.evaluate(() => caches.keys()));
  for (let tries = 0; (await shells()) !== 'shell-next'; tries++) {
    assert.ok(tries < 300, `Still kept: ${await shells()}`);
    await page.waitForTimeout(100);
  }

  await server.stop();
  await page.reload();
  await see(page, 'Wolves');
  assert.equal(await release(), 'next');
});
