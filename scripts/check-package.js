// Installs the package outside the checkout, from a tarball and from git, and uses it as an operator.
// The git way installs what is committed.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { ROOT } from './setup.js';

const NAME = 'sports-team-booking';
const folder = mkdtempSync(path.join(tmpdir(), 'package-'));
// Without the settings that npm hands to its scripts, which point back at the checkout.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_(package|lifecycle|config_local)|DATA|WEB_DIR)/.test(name),
  ),
);
const run = (cwd, command, ...args) =>
  execFileSync(command, args, { cwd, env, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

/**
 * Where better-sqlite3's ready-made binary cannot be downloaded, each install would compile it for
 * minutes, and the git way installs twice. Its installer looks in a local folder first.
 */
function offerSqliteBinary() {
  const manifest = createRequire(import.meta.url).resolve('better-sqlite3/package.json');
  const { version } = JSON.parse(readFileSync(manifest, 'utf8'));
  const { platform, arch, versions } = process;
  const archive = `better-sqlite3-v${version}-node-v${versions.modules}-${platform}-${arch}.tar.gz`;
  run(
    path.dirname(manifest),
    'tar',
    '-czf',
    path.join(folder, archive),
    'build/Release/better_sqlite3.node',
  );
  env.npm_config_better_sqlite3_local_prebuilds = folder;
  // Or npm warns at each call that this setting is not its own.
  env.npm_config_loglevel = 'error';
}

async function whileServing(cwd, use) {
  const bin = path.join(cwd, 'node_modules/.bin', NAME);
  const server = spawn(bin, {
    cwd,
    env: { ...env, PORT: 0 },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(server, 'close');
  try {
    const [line] = await Promise.race([once(createInterface(server.stdout), 'line'), closed]);
    await use(new URL(/http\S+/.exec(line)[0]));
  } finally {
    server.kill();
    await closed;
  }
}

async function check(way, source) {
  console.log(`Installing from ${way}.`);
  const cwd = path.join(folder, way);
  mkdirSync(cwd);
  writeFileSync(path.join(cwd, 'package.json'), '{"private": true}');
  run(cwd, 'npm', 'install', source, '--no-audit', '--no-fund');
  const installed = readdirSync(path.join(cwd, 'node_modules'));
  assert.deepEqual(
    installed.filter((name) => /react|expo$|metro|vite/.test(name)),
    [],
  );

  const command = (...args) => run(cwd, 'npx', '--no', NAME, ...args);
  writeFileSync(
    path.join(cwd, 'places.csv'),
    'province,district,city,lat,lng\nNorth,Hills,Tea Town,27,85\n',
  );
  await whileServing(cwd, async (url) => {
    const get = async (address) => {
      const response = await fetch(new URL(address, url));
      assert.equal(response.status, 200, address);
      return response.text();
    };
    await get(/<script[^>]* src="([^"]+)"/.exec(await get('/'))[1]);
    await get('/openapi.json');
    command('places', 'import', 'places.csv');
    assert.match(await get('/places'), /Tea Town/);
    command('backup', 'backup.sqlite');
  });
  rmSync(path.join(cwd, 'data'), { recursive: true });
  command('restore', 'backup.sqlite');
  assert.ok(existsSync(path.join(cwd, 'data/database.sqlite')));
  console.log(
    `  It serves the API and the web app, and its commands work (${installed.length} packages).`,
  );
}

try {
  run(ROOT, 'npm', 'pack', '--pack-destination', folder, '--loglevel=error');
  const [tarball] = readdirSync(folder);
  offerSqliteBinary();
  await check('tarball', path.join(folder, tarball));
  await check('git', `git+${pathToFileURL(path.resolve(ROOT))}`);
} finally {
  rmSync(folder, { recursive: true, force: true });
}
