import { EventEmitter } from 'node:events';
import i18next from 'i18next';
import { initI18n } from '#rules/i18n.js';
import { createWordFilter } from '#rules/word-filter.js';
import { SetupError } from './config.js';
import { openDatabase } from './db/database.js';
import { migrate } from './db/migrate.js';
import { createTransact } from './db/transact.js';
import { loadPlaces } from './features/places/load.js';
import { serverText } from './locales/en.js';
import { loadKeys } from './services/keys.js';
import { createLog } from './services/log.js';
import { createSenders } from './services/senders.js';

export const systemClock = { now: () => new Date().toISOString() };

/** Opens the database, brings it up to date, and returns all that a feature may depend on. */
export async function createContext(config, options = {}) {
  const { clock = systemClock, print = console.log, log = createLog() } = options;
  const db = await openDatabase(config, log);
  const events = new EventEmitter();
  const beforeKeys = createTransact({ db, clock, events });
  try {
    await migrate(db);
    const keys = await beforeKeys(null, async (work) => {
      await work.lock({ name: 'first-start' });
      await loadPlaces(work, config.country);
      return loadKeys(work);
    });
    const transact = createTransact({ db, clock, events, keys, timeZone: config.timeZone });
    const { t } = initI18n(i18next.createInstance(), {
      getZone: () => config.timeZone,
      text: serverText,
    });
    const senders = createSenders(config);
    const wordFilter = createWordFilter(config.bannedWords);
    return { config, db, clock, events, transact, keys, t, senders, wordFilter, log, print };
  } catch (error) {
    await db.destroy();
    throw error instanceof SetupError || !error.code
      ? error
      : new SetupError(`The database could not be set up: ${error.message}`);
  }
}
