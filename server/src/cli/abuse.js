import { parseContact } from '#rules/contacts.js';
import { toWallClock } from '#rules/time.js';
import { usernameIn } from '#rules/usernames.js';
import { SetupError } from '../config.js';
import { transactAsOperator } from '../db/relay.js';
import { lockTeam } from '../features/access/members.js';
import { liftLock } from '../features/auth/attempts.js';
import { suspendPerson, unsuspendPerson } from '../features/moderation/suspend.js';
import { storeTeamImage } from '../features/teams/actions.js';
import { setAvatar } from '../features/users/profile.js';
import { holderOf } from '../features/users/usernames.js';
import { withExisting } from './database.js';
import { printable } from './terminal.js';

/** A username can be all digits, so text that fits two people is refused and not guessed at. */
async function accountIdOf({ db, config }, who) {
  const contact = parseContact(who, config.country)?.address;
  const byContact = contact && (await db('accounts').where({ contact }).first('id'))?.id;
  const holder = await holderOf(db, usernameIn(who));
  const byUsername = holder?.kind === 'user' && holder.ownerId;
  if (byContact && byUsername && byContact !== byUsername) {
    throw new SetupError(
      `${who} fits two accounts. Write @${who} for the username, or ${contact}.`,
    );
  }
  return byContact || byUsername;
}

const nobody = (who) => new SetupError(`No person has the username or contact ${who}.`);

function printEach(verb, records) {
  for (const { kind, id, name } of records)
    console.log(`${verb} ${kind} ${id}: ${printable(name)}`);
}

export const suspend = (config, who) =>
  withExisting(config, async (context) => {
    const id = await accountIdOf(context, who);
    if (!id) throw nobody(who);
    const today = toWallClock(context.clock.now(), config.timeZone).date;
    const hidden = await transactAsOperator(context, (work) => suspendPerson(work, id, today));
    console.log(`${who} is suspended and signed out.`);
    printEach('Hid', hidden);
  });

export const unsuspend = (config, who) =>
  withExisting(config, async (context) => {
    const id = await accountIdOf(context, who);
    // A contact can be locked out before it has an account, or stay suspended after its deletion.
    const contact = id
      ? (await context.db('accounts').where({ id }).first()).contact
      : parseContact(who, config.country)?.address;
    const wasLocked = contact && (await liftLock(context, contact));
    if (!id && !wasLocked) throw nobody(who);
    const shown = id ? await transactAsOperator(context, (work) => unsuspendPerson(work, id)) : [];
    console.log(`${who} can sign in again.`);
    printEach('Showed', shown);
  });

export const removeImages = (config, username) =>
  withExisting(config, async (context) => {
    const holder = await holderOf(context.db, usernameIn(username));
    if (!holder) throw new SetupError(`No team or user has the username ${username}.`);
    if (holder.kind === 'user') {
      await transactAsOperator(context, (work) => setAvatar(work, null, holder.ownerId));
      return console.log(`Removed the avatar of ${username}.`);
    }
    await transactAsOperator(context, async (work) => {
      const team = await lockTeam(work, holder.ownerId);
      for (const kind of ['logo', 'banner']) await storeTeamImage(work, team, kind, null);
    });
    console.log(`Removed the logo and banner of ${username}.`);
  });
