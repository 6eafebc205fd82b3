// Runs the lanes of `npm test`, all of them with --all, or those that are named.
import { availableParallelism } from 'node:os';
import { runLanes } from './lanes.js';
import { ensurePackages, ensureWebApp } from './setup.js';

const CORES = availableParallelism();
const shareOf = (part) => Math.max(1, Math.floor(CORES * part));

const EVERYDAY = ['app', 'server', 'lint', 'format', 'rules'];

/** Longest first, so that the short ones fill the cores at the end. */
const commands = ({ appWorkers, serverWorkers }) => ({
  e2e: `npm run test:e2e -- --test-concurrency=${shareOf(1 / 2)}`,
  app: `node scripts/warm-jest.js && npm run test:app -- --maxWorkers=${appWorkers}`,
  faults: 'scripts/with-postgres npm run test:faults',
  postgres: `scripts/with-postgres npm run test:server -- --test-concurrency=${serverWorkers}`,
  package: 'npm run check:package',
  phone: 'npm run check:phone',
  server: `npm run test:server -- --test-concurrency=${serverWorkers}`,
  lint: 'npm run lint',
  format: 'npm run format:check',
  rules: 'npm run test:rules',
});

const asked = process.argv.slice(2);
const known = Object.keys(commands({}));
const names = asked.includes('--all') ? known : asked.length > 0 ? asked : EVERYDAY;
const unknown = names.filter((name) => !known.includes(name));
if (unknown.length > 0) {
  console.error(`There is no lane ${unknown.join(', ')}. The lanes are ${known.join(', ')}.`);
  process.exit(2);
}

// Tests have time limits, so the lanes that run together ask for little more than the cores.
const withBrowser = names.includes('e2e');
const atOnce = Math.min(CORES, withBrowser && CORES > 3 ? 3 : 2);
const lanes = commands({
  // With one, Jest starts no worker that it could end, so a stray handle would hang the lane.
  appWorkers: Math.max(2, shareOf(withBrowser ? 1 / 2 : 1)),
  serverWorkers: shareOf(1 / 2),
});

await ensurePackages();
// Here, or two lanes would build it at once.
if (withBrowser || names.includes('package')) await ensureWebApp();

const chosen = Object.entries(lanes).filter(([name]) => names.includes(name));
process.exitCode = (await runLanes(Object.fromEntries(chosen), atOnce)) ? 0 : 1;
