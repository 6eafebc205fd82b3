import { isId } from '#rules/schemas/fields.js';
import { toWallClock } from '#rules/time.js';
import { usernameIn } from '#rules/usernames.js';
import { SetupError } from '../config.js';
import { transactAsOperator } from '../db/relay.js';
import { HIDEABLE } from '../features/moderation/hideable.js';
import { hide, lockHideable, unhide } from '../features/moderation/hiding.js';
import { holderOf } from '../features/users/usernames.js';
import { withExisting } from './database.js';

/** A team may also be named by its username. */
async function idOf(db, kind, typed) {
  if (!Object.hasOwn(HIDEABLE, kind)) {
    const kinds = Object.keys(HIDEABLE).join(', ');
    throw new SetupError(`KIND must be one of: ${kinds}. For a person, use suspend.`);
  }
  const given = typed.toLowerCase();
  const id = isId(given) ? given : (await holderOf(db, usernameIn(typed)))?.ownerId;
  if (id && (await db(HIDEABLE[kind].table).where({ id }).first('id'))) return id;
  throw new SetupError(`There is no ${kind} ${typed}.`);
}

const change = (config, kind, typed, action) =>
  withExisting(config, async (context) => {
    const id = await idOf(context.db, kind, typed);
    return transactAsOperator(context, async (work) => {
      await lockHideable(work, kind, id);
      return action(work, kind, id, { today: toWallClock(work.now, config.timeZone).date });
    });
  });

export async function hideOne(config, kind, typed) {
  const changed = await change(config, kind, typed, hide);
  console.log(changed ? `The ${kind} is hidden.` : `The ${kind} was hidden already.`);
}

export async function unhideOne(config, kind, typed) {
  const changed = await change(config, kind, typed, unhide);
  console.log(changed ? `The ${kind} is shown again.` : `The ${kind} was not hidden.`);
}
