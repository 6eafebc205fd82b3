import { readFile } from 'node:fs/promises';
import { describeProblem } from '#rules/i18n.js';
import { SetupError } from '../config.js';
import { readPlaceRows } from '../features/places/csv.js';
import { planMerge } from '../features/places/merge.js';
import { allPlaces, applyMerge } from '../features/places/store.js';
import { withContext } from './database.js';

async function readText(file) {
  const bytes = await readFile(file).catch((error) => {
    throw new SetupError(`Cannot read ${file}: ${error.code}`);
  });
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new SetupError(`${file} is not UTF-8 text. Save it as "CSV UTF-8".`);
  }
}

function report({ existing, added, updated }, rowCount, dryRun) {
  console.log(`${rowCount} rows: ${added.length} places added, ${updated.length} updated.`);
  // One that is new here may be a known one under another spelling, which only a person can tell.
  for (const level of ['province', 'district']) {
    const names = added.filter((place) => place.level === level).map(({ name }) => name);
    if (names.length > 0) console.log(`New at ${level} level: ${names.join(', ')}`);
  }
  const names = new Map([...existing, ...added].map(({ id, name }) => [id, name]));
  for (const { name, parentId, was } of updated) {
    const [from, to] = [names.get(was.parentId), names.get(parentId)];
    if (parentId !== was.parentId) console.log(`Moved: ${name}, from ${from} to ${to}`);
    if (name !== was.name) console.log(`Renamed: ${was.name} to ${name}`);
  }
  if (dryRun) console.log('This was a dry run. Nothing was changed.');
}

export async function importPlaces(config, file, { dryRun }) {
  const content = await readText(file);
  await withContext(config, async ({ transact, t }) => {
    const rows = readPlaceRows(content, (problem) => describeProblem(t, problem));
    const plan = await transact(null, async (work) => {
      await work.lock({ name: 'places' });
      const existing = await allPlaces(work.db);
      const planned = planMerge(existing, rows, config.country);
      for (const [first, row] of planned.conflicts) {
        throw new SetupError(
          `Row ${row.number}: ${row.city} is also in row ${first.number}, at other coordinates.`,
        );
      }
      if (!dryRun) await applyMerge(work.db, planned);
      return { existing, ...planned };
    });
    report(plan, rows.length, dryRun);
  });
}
