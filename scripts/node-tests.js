// Runs a folder's *.test.js files: neither Node 20 nor Windows' shell expands a glob.
//   node scripts/node-tests.js FOLDER [FILE-NAME PART...] [--node-option=value...]
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

const [folder, ...rest] = process.argv.slice(2);
const options = rest.filter((argument) => argument.startsWith('--'));
const parts = rest.filter((argument) => !argument.startsWith('--'));

const files = readdirSync(folder)
  .filter((name) => name.endsWith('.test.js'))
  .map((name) => path.join(folder, name))
  .filter((file) => parts.length === 0 || parts.some((part) => file.includes(part)));

if (files.length === 0) {
  console.error(`No test file in ${folder} matches.`);
  process.exit(1);
}

// Tests make much short-lived garbage, and V8's small default space has it collected too often.
const HEAP = ['--min-semi-space-size=32', '--max-semi-space-size=64'];

const args = [...HEAP, '--test', '--test-reporter=spec', ...options, ...files];
process.exitCode = spawnSync(process.execPath, args, { stdio: 'inherit' }).status ?? 1;
