// Fills Jest's cache by loading the app once and running no test. With an empty cache, every worker
// would put the same files through Babel. A failure here shows again in the real run.
import { spawnSync } from 'node:child_process';

spawnSync('npm run test:app -- test/live.test.js --testNamePattern=no-such-test', {
  shell: true,
  stdio: 'ignore',
});
