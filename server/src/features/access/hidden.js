import { terms } from '#rules/locales/en/terms.js';
import { refuse } from '../../services/refusal.js';

/** Gives the record, unless the operator has hidden it. Then only those who run it still find it. */
export const unlessHidden = (record, isInsider) =>
  record.hiddenAt && !isInsider ? refuse('not_found') : record;

/** What stands for a hidden team's or ground's name in the records of others. */
export const HIDDEN_NAMES = terms.hidden;

/** The column for the name of the team or ground that is joined as `table`. */
export const shownName = (db, kind, table) =>
  db.raw('case when ?? is null then ?? else ? end', [
    `${table}.hiddenAt`,
    `${table}.name`,
    HIDDEN_NAMES[kind],
  ]);

export const hiddenTeamIds = (db) => db('teams').whereNotNull('hiddenAt').select('id');
