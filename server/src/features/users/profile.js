import { NOTICE_SWITCHES } from '#rules/notices.js';
import { problem } from '#rules/problems.js';
import { profileSchema } from '#rules/schemas/users.js';
import { fold } from '#rules/text.js';
import { enforce, found } from '../../services/refusal.js';
import { replaceImage } from '../images/store.js';
import { placeIdsOf } from '../places/queries.js';
import { claimUsername } from './usernames.js';

export const toUser = (row) => ({
  ...row,
  authId: row.id,
  sports: row.sports.split(',').filter(Boolean),
  muted: row.muted.split(',').filter(Boolean),
});

export async function findUser(db, id) {
  const row = await db('users').where({ id, deletedAt: null }).first();
  return row ? toUser(row) : null;
}

/** Creates the profile at Profile Setup, and replaces it afterwards. */
export async function saveProfile(work, { cityId, sports, ...fields }) {
  const { db, userId: id } = work;
  await work.lock({ users: [id] });
  const runsGround = () => db('grounds').where({ ownerId: id, active: true }).first('id');
  enforce(fields.role === 'player' && (await runsGround()) && problem('owns_grounds'), 'role');
  const profile = {
    ...fields,
    nameKey: fold(fields.displayName),
    sports: sports.join(),
    ...(await placeIdsOf(db, cityId)),
  };
  await claimUsername(work, fields.username, 'user', id);
  await db('users')
    .insert({ id, ...profile, createdAt: work.now })
    .onConflict('id')
    .merge(profile);
  // Unlike a team, a person lets go of the name that they had.
  await db('usernames').where({ ownerId: id }).whereNot('username', fields.username).delete();
  work.changed([id], 'me', id);
}

/** Changes the fields that were sent, and leaves the others. */
export async function editProfile(work, changes) {
  await work.lock({ users: [work.userId] });
  const user = found(await findUser(work.db, work.userId));
  const fields = Object.keys(profileSchema.fields).map((name) => [
    name,
    changes[name] ?? user[name],
  ]);
  await saveProfile(work, Object.fromEntries(fields));
}

/** Keeps the time of the first agreement. */
export async function agreeToTerms(work) {
  const { db, userId: id, now } = work;
  await db('users').where({ id, termsAgreedAt: null }).update({ termsAgreedAt: now });
  work.changed([id], 'me', id);
}

/** Sets the avatar, or removes it if `image` is null. */
export async function setAvatar(work, image, id = work.userId) {
  const { db } = work;
  await work.lock({ users: [id] });
  const avatarUrl = await replaceImage(work, found(await findUser(db, id)).avatarUrl, image);
  await db('users').where({ id }).update({ avatarUrl });
  work.changed([id], 'me', id);
}

/** Sets the notification switches that were sent, and leaves the others. */
export async function setSwitches(work, switches) {
  const { db, userId: id } = work;
  await work.lock({ users: [id] });
  const before = (await findUser(db, id)).muted;
  const muted = NOTICE_SWITCHES.filter((name) => !(switches[name] ?? !before.includes(name)));
  await db('users').where({ id }).update({ muted: muted.join() });
  work.changed([id], 'me', id);
}
