import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

const BIN = path.join(import.meta.dirname, '../../../bin/sports-team-booking.js');

/** Runs one of the operator's commands. Gives its exit `code` and all that it printed. */
export const runCommand = (settings, ...args) =>
  new Promise((resolve) => {
    const env = { PATH: process.env.PATH, ...settings };
    execFile(process.execPath, [BIN, ...args], { env }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, output: stdout + stderr }),
    );
  });

/** A folder that lasts as long as the test. */
export async function scratch(t) {
  const folder = await mkdtemp(path.join(tmpdir(), 'server-'));
  t.after(() => rm(folder, { recursive: true, force: true }));
  return folder;
}
