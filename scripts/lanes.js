// Runs checks side by side, and prints each one's output in one piece when it ends.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ROOT } from './setup.js';

const SECONDS_BETWEEN_REPORTS = 60;

/** A lane is one shell command. Without an outside database, unless the command starts one. */
async function runCommand(command) {
  const env = { ...process.env, NODE_ENV: 'test', TEST_DATABASE_URL: undefined };
  const child = spawn(command, { cwd: ROOT, env, shell: true, stdio: ['ignore', 'pipe', 'pipe'] });
  const parts = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (part) => parts.push(part));
  const [status] = await once(child, 'close');
  return { passed: status === 0, output: Buffer.concat(parts).toString().trim() };
}

/**
 * Runs `lanes`, as `{name: command}`, in their order and `atOnce` at a time. Every lane runs, so
 * that one pass shows all that is wrong. Says whether all passed.
 */
export async function runLanes(lanes, atOnce) {
  const waiting = Object.keys(lanes);
  const running = new Set();
  const results = [];

  async function work() {
    while (waiting.length > 0) {
      const name = waiting.shift();
      const began = Date.now();
      running.add(name);
      const { passed, output } = await runCommand(lanes[name]);
      running.delete(name);
      const seconds = Math.round((Date.now() - began) / 1000);
      const verdict = `${passed ? 'passed' : 'FAILED'}  ${name} (${seconds} s)`;
      results.push({ passed, verdict });
      console.log(`\n===== ${verdict} =====\n${output}`);
    }
  }

  console.log(`Running ${waiting.join(', ')}. Each prints when it ends.`);
  const report = () => console.log(`\nStill running: ${[...running].join(', ')}`);
  const timer = setInterval(report, SECONDS_BETWEEN_REPORTS * 1000);
  await Promise.all(Array.from({ length: atOnce }, work));
  clearInterval(timer);
  console.log(`\n${results.map(({ verdict }) => verdict).join('\n')}`);
  return results.every(({ passed }) => passed);
}
