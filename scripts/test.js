import { ensurePackages, npm } from './setup.js';

const STEPS = ['lint', 'format:check', 'test:rules', 'test:server', 'test:app'];

await ensurePackages();

// Every step runs, so that one pass shows all that is wrong.
const failed = [];
for (const step of STEPS) {
  if (!(await npm(`run ${step}`, { NODE_ENV: 'test' }))) failed.push(step);
}

console.log(failed.length ? `\nFailed: ${failed.join(', ')}` : `\nPassed: ${STEPS.join(', ')}`);
process.exitCode = failed.length ? 1 : 0;
