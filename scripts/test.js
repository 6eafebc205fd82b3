import { ensurePackages, npm } from './setup.js';

const STEPS = ['lint', 'format:check', 'test:rules', 'test:server', 'test:app'];

ensurePackages();

// Every step runs, so that one pass shows all that is wrong.
const failed = STEPS.filter((step) => !npm(`run ${step}`, { NODE_ENV: 'test' }));

console.log(failed.length ? `\nFailed: ${failed.join(', ')}` : `\nPassed: ${STEPS.join(', ')}`);
process.exitCode = failed.length ? 1 : 0;
