import { parseArgs } from 'node:util';
import { SetupError, readConfig } from '../config.js';
import { runProgram, serve } from '../run.js';
import { removeImages, suspend, unsuspend } from './abuse.js';
import { backup, restore } from './backup.js';
import { copyToPostgres } from './copy.js';
import { hideOne, unhideOne } from './hide.js';
import { importPlaces } from './places.js';
import { closeOneReport, listReports } from './reports.js';

// Each command's usage, which also says how it is matched: capitals stand for an argument.
const COMMANDS = [
  ['serve', 'Serve the API and the web app. This is the default.', (config) => serve(config)],
  ['backup FILE', 'Copy the SQLite database to a new file, even while it is served.', backup],
  ['restore FILE', 'Put a backup in the SQLite database’s place.', restore],
  ['copy', 'Copy the SQLite database into the empty one at DATABASE_URL.', copyToPostgres],
  ['places import FILE', 'Add and update places from a CSV. --dry-run only reports.', importPlaces],
  ['reports', 'List the open reports, with their text.', listReports],
  ['reports close ID', 'Close a report.', closeOneReport],
  [
    'hide KIND ID',
    'Hide a team, ground, tournament or message, and cancel what is ahead.',
    hideOne,
  ],
  ['unhide KIND ID', 'Show it again.', unhideOne],
  ['suspend WHO', 'Lock out a username or contact, and hide what they alone run.', suspend],
  ['unsuspend WHO', 'Let them sign in again, and show what that hid.', unsuspend],
  ['remove-images USERNAME', 'Delete a team’s logo and banner, or a user’s avatar.', removeImages],
];

const USAGE = [
  'Usage: sports-team-booking [command]',
  '',
  ...COMMANDS.map(([usage, summary]) => `  ${usage.padEnd(24)}${summary}`),
  '',
  'Settings come from the environment: PORT, DATA_DIR, DATABASE_URL and so on.',
].join('\n');

const isArgument = (word) => word === word.toUpperCase();

function readArguments() {
  const options = { help: { type: 'boolean', short: 'h' }, 'dry-run': { type: 'boolean' } };
  try {
    return parseArgs({ options, allowPositionals: true });
  } catch {
    throw new SetupError(USAGE);
  }
}

await runProgram(async () => {
  const { values, positionals } = readArguments();
  if (values.help || positionals[0] === 'help') return console.log(USAGE);
  const given = positionals.length > 0 ? positionals : ['serve'];
  const fits = (words) =>
    words.length === given.length &&
    words.every((word, index) => isArgument(word) || word === given[index]);
  const [usage, , run] = COMMANDS.find(([each]) => fits(each.split(' '))) ?? [];
  const dryRun = values['dry-run'];
  // A dry run of a command that has none would really run.
  if (!run || (dryRun && run !== importPlaces)) throw new SetupError(USAGE);
  const args = given.filter((_, index) => isArgument(usage.split(' ')[index]));
  await run(readConfig(process.env), ...args, { dryRun });
});
