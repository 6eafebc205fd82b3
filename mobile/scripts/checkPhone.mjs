// Checks all that can be checked of the phone builds with no Android SDK and no Xcode.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { projectChecks } from './checkProjects.mjs';

const MOBILE = path.join(import.meta.dirname, '..');
const MODULES = path.join(MOBILE, '../node_modules');
const PLATFORMS = ['android', 'ios'];
const HERMES = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
// A reserved name, which proves that the setting reaches the bundle. Nothing connects to it.
const SERVER_URL = 'https://phone-check.invalid';

const require = createRequire(import.meta.url);
const out = mkdtempSync(path.join(tmpdir(), 'phone-check-'));
const read = (file) => readFileSync(path.resolve(MOBILE, file), 'utf8');
const run = (program, args) =>
  promisify(execFile)(program, args, {
    cwd: MOBILE,
    env: { ...process.env, SERVER_URL, NODE_ENV: 'production', FORCE_COLOR: '0' },
    maxBuffer: 2 ** 26,
  });
const runScript = (script, ...args) => run(process.execPath, [path.join(MODULES, script), ...args]);
const reactNative = (...args) => runScript('react-native/cli.js', ...args);

const nativeLibraries = Object.keys(require('../package.json').dependencies).filter(
  (name) =>
    name !== 'react-native' &&
    readdirSync(path.join(MODULES, name)).some(
      (file) => file === 'android' || file.endsWith('.podspec'),
    ),
);

async function checkBundle(platform) {
  const bundle = path.join(out, `${platform}.js`);
  const bytecode = path.join(out, `${platform}.hbc`);
  await reactNative(
    ...'bundle --entry-file index.js --dev false --minify false'.split(' '),
    ...[
      '--platform',
      platform,
      '--bundle-output',
      bundle,
      '--assets-dest',
      path.join(out, platform),
    ],
  );
  assert(read(bundle).includes(SERVER_URL), 'SERVER_URL did not reach the bundle.');
  const hermesc = path.join(MODULES, 'hermes-compiler/hermesc', HERMES[process.platform]);
  await run(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, bundle]);
  return `${(statSync(bytecode).size / 1e6).toFixed(1)} MB of Hermes bytecode`;
}

async function checkAutolinking() {
  const { project, dependencies } = JSON.parse((await reactNative('config')).stdout);
  for (const platform of PLATFORMS) {
    assert(project[platform], `The ${platform} project was not found.`);
    const missing = nativeLibraries.filter((name) => !dependencies[name]?.platforms[platform]);
    assert(missing.length === 0, `Not linked on ${platform}: ${missing.join(', ')}`);
  }
  return `${nativeLibraries.length} native libraries on both platforms`;
}

async function checkCodegen(platform) {
  const folder = path.join(out, `codegen-${platform}`);
  mkdirSync(folder);
  await runScript(
    'react-native/scripts/generate-codegen-artifacts.js',
    ...['--path', MOBILE, '--targetPlatform', platform, '--outputPath', folder],
  );
  const generated = readdirSync(folder, { recursive: true }).map((file) => path.basename(file));
  const specs = nativeLibraries
    .map((name) => JSON.parse(read(path.join(MODULES, name, 'package.json'))).codegenConfig)
    .filter((config) => config && !config.includesGeneratedCode)
    .map((config) => config.name);
  const missing = specs.filter((spec) => !generated.some((file) => file.startsWith(spec)));
  assert(missing.length === 0, `No code was generated for: ${missing.join(', ')}`);
  return `${specs.length} libraries`;
}

const checks = [
  ...projectChecks,
  ['autolinking', checkAutolinking],
  ...PLATFORMS.map((platform) => [`${platform} codegen`, () => checkCodegen(platform)]),
  ...PLATFORMS.map((platform) => [`${platform} release bundle`, () => checkBundle(platform)]),
];

for (const [title, check] of checks) {
  try {
    console.log(`ok      ${title}: ${await check()}`);
  } catch (error) {
    console.error(`FAILED  ${title}: ${error.message}\n${error.stdout ?? ''}`);
    process.exitCode = 1;
  }
}
rmSync(out, { recursive: true });
