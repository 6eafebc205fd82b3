import { HIDEABLE } from './hideable.js';

// Hiding only marks a row, so that nothing is lost if the operator was wrong.

const store = ({ db }, kind, id, columns) => db(HIDEABLE[kind].table).where({ id }).update(columns);

/** Takes the lock that `hide` and `unhide` need. Only a team and a ground have one. */
export const lockHideable = (work, kind, id) => work.lock({ [HIDEABLE[kind].table]: [id] });

/** False if it was hidden already. `hiddenWith` is the account whose suspension asks for this. */
export async function hide(work, kind, id, { today, hiddenWith = null }) {
  const { read, endBusiness, announce } = HIDEABLE[kind];
  const record = await read(work.db, id);
  if (record.hiddenAt) {
    // Now hidden for its own sake, it outlasts the suspension.
    if (!hiddenWith) await store(work, kind, id, { hiddenWith });
    return false;
  }
  const hidden = { hiddenAt: work.now, hiddenWith };
  await store(work, kind, id, hidden);
  await endBusiness?.(work, record, today);
  await announce(work, { ...record, ...hidden });
  return true;
}

/** False if it was not hidden. */
export async function unhide(work, kind, id) {
  const { read, resume, announce } = HIDEABLE[kind];
  const record = await read(work.db, id);
  if (!record.hiddenAt) return false;
  const shown = { hiddenAt: null, hiddenWith: null };
  await store(work, kind, id, shown);
  await resume?.(work, record);
  await announce(work, { ...record, ...shown });
  return true;
}
