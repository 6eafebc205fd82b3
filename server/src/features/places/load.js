import { SetupError } from '../../config.js';
import { geonamesRows } from './geonames.js';
import { isSameSpot, planMerge } from './merge.js';
import { bareName } from './names.js';
import { MISPLACED, localLevelRows } from './nepal.js';
import { allPlaces, applyMerge, moveCity } from './store.js';

/** Moves each misplaced town, unless an import has said that it lies somewhere else. */
async function moveMisplaced(db, geonames) {
  const places = await allPlaces(db);
  const named = (level, name) =>
    places.filter(
      (each) => each.level === level && bareName(level, each.name) === bareName(level, name),
    );
  const idOf = (district) => named('district', district)[0].id;
  for (const { city, from, to } of MISPLACED) {
    const point = geonames.find((row) => row.city === city && row.district === from);
    const town = named('city', city).find(({ parentId }) => parentId === idOf(from));
    if (isSameSpot(town, point)) await moveCity(db, town.id, idOf(to));
  }
}

/** A name that GeoNames did not give is the operator's choice, and stays. */
async function addLocalLevels(db, geonames) {
  await moveMisplaced(db, geonames);
  const isOurs = ({ level, name }) => geonames.some((row) => row[level] === name);
  await applyMerge(db, planMerge(await allPlaces(db), localLevelRows(), 'NP', isOurs));
}

/**
 * Fills the place list. Each source is read once for a database, so no start undoes an import.
 * Ids are in use from then on, and never change.
 */
export async function loadPlaces(work, country) {
  const { db } = work;
  await work.lock({ name: 'places' });
  const setting = async (name) => (await db('settings').where({ name }).first())?.value;
  const loaded = await setting('country');
  if (loaded && loaded !== country) {
    throw new SetupError(`COUNTRY must stay ${loaded}: this database holds its places.`);
  }
  const lacksLocalLevels = country === 'NP' && !(await setting('localLevels'));
  if (loaded && !lacksLocalLevels) return;

  const geonames = geonamesRows(country);
  if (!loaded) {
    await applyMerge(db, planMerge([], geonames, country));
    await db('settings').insert({ name: 'country', value: country });
  }
  if (lacksLocalLevels) {
    await addLocalLevels(db, geonames);
    await db('settings').insert({ name: 'localLevels', value: 'added' });
  }
}
