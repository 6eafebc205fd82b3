import { SetupError } from '../../config.js';
import { geonamesRows } from './geonames.js';
import { applyMerge, planMerge } from './merge.js';

/** Fills the place list on the first start. Its ids are in use from then on, and never change. */
export async function loadPlaces({ db }, country) {
  const loaded = await db('settings').where({ name: 'country' }).first();
  if (loaded && loaded.value !== country) {
    throw new SetupError(`COUNTRY must stay ${loaded.value}: this database holds its places.`);
  }
  if (loaded) return;
  await applyMerge(db, planMerge([], geonamesRows(country)));
  await db('settings').insert({ name: 'country', value: country });
}
