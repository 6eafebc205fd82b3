import { parseContact } from '#rules/contacts.js';
import { usernameIn } from '#rules/usernames.js';
import { SetupError } from '../config.js';
import { lockTeam } from '../features/access/members.js';
import { setSuspended } from '../features/auth/suspension.js';
import { storeTeamImage } from '../features/teams/actions.js';
import { setAvatar } from '../features/users/profile.js';
import { holderOf } from '../features/users/usernames.js';
import { requireSqliteFile, withContext } from './database.js';

function withExisting(config, use) {
  if (!config.databaseUrl) requireSqliteFile(config);
  return withContext(config, use);
}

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
  if (!byContact && !byUsername)
    throw new SetupError(`No person has the username or contact ${who}.`);
  return byContact || byUsername;
}

export const suspend = (suspended, config, who) =>
  withExisting(config, async (context) => {
    const id = await accountIdOf(context, who);
    await context.transact(null, (work) => setSuspended(work, id, suspended));
    console.log(suspended ? `${who} is suspended and signed out.` : `${who} can sign in again.`);
  });

export const removeImages = (config, username) =>
  withExisting(config, async ({ db, transact }) => {
    const holder = await holderOf(db, usernameIn(username));
    if (!holder) throw new SetupError(`No team or user has the username ${username}.`);
    if (holder.kind === 'user') {
      await transact(holder.ownerId, (work) => setAvatar(work, null));
      return console.log(`Removed the avatar of ${username}.`);
    }
    await transact(null, async (work) => {
      const team = await lockTeam(work, holder.ownerId);
      for (const kind of ['logo', 'banner']) await storeTeamImage(work, team, kind, null);
    });
    console.log(`Removed the logo and banner of ${username}.`);
  });
