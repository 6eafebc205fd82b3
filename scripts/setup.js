// The set-up steps behind every npm script. They run before the install, so they use only Node's own modules.
import { spawn } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const WEB_SOURCES = [
  'package-lock.json',
  'rules',
  'mobile/app.json',
  'mobile/assets',
  'mobile/scripts',
  'mobile/src',
  'mobile/vite.config.mjs',
  'mobile/web',
];

// npm's own list of what it installed, so an install made by hand counts too.
const INSTALL_RECORD = 'node_modules/.package-lock.json';

const at = (...parts) => path.join(ROOT, ...parts);
const readJson = (file) => JSON.parse(readFileSync(at(file), 'utf8'));
const readStamp = (file) => (existsSync(file) ? readFileSync(file, 'utf8') : null);

function stop(message) {
  console.error(message);
  process.exit(1);
}

/** Runs npm in the open, and says whether it succeeded. */
export async function npm(args, env = {}) {
  // On Windows npm is a batch file, which only a shell can start.
  const options = { cwd: ROOT, env: { ...process.env, ...env }, stdio: 'inherit', shell: true };
  const [status] = await once(spawn(`npm ${args}`, options), 'exit');
  return status === 0;
}

// npm is silent while it compiles SQLite, which looks like a hang.
function withProgress(work) {
  const started = Date.now();
  const report = () =>
    console.log(`  Still working (${Math.round((Date.now() - started) / 1000)} s)`);
  const timer = setInterval(report, 15_000);
  return work.finally(() => clearInterval(timer));
}

function checkNode() {
  const oldest = readJson('package.json').engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(oldest, 'en', { numeric: true }) < 0) {
    stop(`This needs Node ${oldest} or later, and you have ${process.versions.node}.`);
  }
}

function matchesLockFile() {
  const installed = readJson(INSTALL_RECORD).packages;
  return Object.entries(readJson('package-lock.json').packages).every(
    ([folder, { version, optional, devOptional }]) =>
      !folder.includes('node_modules/') ||
      (installed[folder] ? installed[folder].version === version : optional || devOptional),
  );
}

export async function ensurePackages() {
  checkNode();
  const isFirst = !existsSync(at(INSTALL_RECORD));
  if (!isFirst && matchesLockFile()) return;
  console.log(
    isFirst ? 'Installing packages. This takes a few minutes, once.' : 'Updating packages.',
  );
  const install = isFirst ? 'ci' : 'install --no-save';
  // The build tools are dev dependencies, which NODE_ENV=production would leave out.
  const command = `${install} --include=dev --no-audit --no-fund --loglevel=error`;
  // JOBS lets node-gyp compile on every core.
  if (!(await withProgress(npm(command, { JOBS: 'max' })))) {
    stop('The install failed. The lines above say why.');
  }
}

function hashSources(entries, hash = createHash('sha256')) {
  for (const entry of entries) {
    if (statSync(at(entry)).isDirectory()) {
      hashSources(
        readdirSync(at(entry))
          .sort()
          .map((name) => `${entry}/${name}`),
        hash,
      );
    } else {
      hash.update(`${entry}\0`).update(readFileSync(at(entry)));
    }
  }
  return hash;
}

export async function ensureWebApp() {
  // The stamp sits in the build's folder, so whatever empties that folder also asks for a new build.
  const stamp = at('mobile/dist/.sources');
  const sources = hashSources(WEB_SOURCES).digest('hex');
  if (readStamp(stamp) === sources) return;
  console.log('Building the web app.');
  if (!(await npm('run --silent build:web -- --logLevel warn', { NODE_ENV: 'production' }))) {
    stop('The web build failed. The lines above say why.');
  }
  writeFileSync(stamp, sources);
}
