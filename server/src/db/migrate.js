import { SetupError } from '../config.js';
import { engineOf, writeTransaction } from './database.js';
import * as accounts from './migrations/001-accounts.js';
import * as teams from './migrations/002-teams.js';
import * as matches from './migrations/003-matches.js';
import * as notices from './migrations/004-notices.js';
import * as images from './migrations/005-images.js';
import * as reminders from './migrations/006-reminders.js';
import * as grounds from './migrations/007-grounds.js';
import * as chatAndRatings from './migrations/008-chat-and-ratings.js';
import * as operations from './migrations/009-operations.js';
import * as searchIndex from './migrations/010-search-index.js';
import * as groundCards from './migrations/011-ground-cards.js';
import * as signInRetries from './migrations/012-sign-in-retries.js';
import * as jobs from './migrations/013-jobs.js';
import * as logoBackings from './migrations/014-logo-backings.js';
import * as sides from './migrations/015-sides.js';
import * as noSearchIndex from './migrations/016-no-search-index.js';
import * as plainGrounds from './migrations/017-plain-grounds.js';
import * as searchKeys from './migrations/018-search-keys.js';
import * as weeklyMatches from './migrations/019-weekly-matches.js';
import * as moves from './migrations/020-moves.js';
import * as results from './migrations/021-results.js';
import * as matchBookings from './migrations/022-match-bookings.js';
import * as signInAndTerms from './migrations/023-sign-in-and-terms.js';
import * as userBlocks from './migrations/024-user-blocks.js';
import * as moderation from './migrations/025-moderation.js';
import * as limits from './migrations/026-limits.js';
import * as undoingAndErasing from './migrations/027-undoing-and-erasing.js';
import * as links from './migrations/028-links.js';
import * as calendar from './migrations/029-calendar.js';
import * as daySheet from './migrations/030-day-sheet.js';
import * as priceBands from './migrations/031-price-bands.js';
import * as wanted from './migrations/032-wanted.js';
import * as invitations from './migrations/033-invitations.js';
import * as standIns from './migrations/034-stand-ins.js';
import * as entries from './migrations/035-entries.js';
import * as draws from './migrations/036-draws.js';
import * as homeIndexes from './migrations/037-home-indexes.js';
import * as noticesOfMatch from './migrations/038-notices-of-match.js';

// A released migration never changes. Add the next one at the end.
const MIGRATIONS = {
  '001-accounts': accounts,
  '002-teams': teams,
  '003-matches': matches,
  '004-notices': notices,
  '005-images': images,
  '006-reminders': reminders,
  '007-grounds': grounds,
  '008-chat-and-ratings': chatAndRatings,
  '009-operations': operations,
  '010-search-index': searchIndex,
  '011-ground-cards': groundCards,
  '012-sign-in-retries': signInRetries,
  '013-jobs': jobs,
  '014-logo-backings': logoBackings,
  '015-sides': sides,
  '016-no-search-index': noSearchIndex,
  '017-plain-grounds': plainGrounds,
  '018-search-keys': searchKeys,
  '019-weekly-matches': weeklyMatches,
  '020-moves': moves,
  '021-results': results,
  '022-match-bookings': matchBookings,
  '023-sign-in-and-terms': signInAndTerms,
  '024-user-blocks': userBlocks,
  '025-moderation': moderation,
  '026-limits': limits,
  '027-undoing-and-erasing': undoingAndErasing,
  '028-links': links,
  '029-calendar': calendar,
  '030-day-sheet': daySheet,
  '031-price-bands': priceBands,
  '032-wanted': wanted,
  '033-invitations': invitations,
  '034-stand-ins': standIns,
  '035-entries': entries,
  '036-draws': draws,
  '037-home-indexes': homeIndexes,
  '038-notices-of-match': noticesOfMatch,
};

export const WRONG_ORIGINS = {
  newer: 'was made by a newer release. Upgrade to open it.',
  foreign: 'belongs to another program.',
};

const migrationSource = {
  getMigrations: async () => Object.keys(MIGRATIONS),
  getMigrationName: (name) => name,
  getMigration: async (name) => ({
    up: MIGRATIONS[name].up,
    down: () => Promise.reject(new Error('Restore a backup to go back to an earlier release.')),
  }),
};

/** What a database's list of migrations says of it: `ours`, `newer` or `foreign`. */
export function originOf(applied) {
  if (!applied.includes(Object.keys(MIGRATIONS)[0])) return 'foreign';
  return applied.every((name) => Object.hasOwn(MIGRATIONS, name)) ? 'ours' : 'newer';
}

/** One transaction covers it all, so a kill changes nothing and two servers can start at once. */
export const migrate = (db) =>
  writeTransaction(db, async (trx) => {
    await engineOf(db).lockName(trx, 'migrate');
    if (await trx.schema.hasTable('knex_migrations')) {
      const applied = await trx('knex_migrations').pluck('name');
      const origin = originOf(applied);
      if (origin !== 'ours') throw new SetupError(`This database ${WRONG_ORIGINS[origin]}`);
    }
    await trx.migrate.latest({ migrationSource, disableTransactions: true });
  });
