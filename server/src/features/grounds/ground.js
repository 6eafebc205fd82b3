import { fromMinor } from '#rules/money.js';
import { problem } from '#rules/problems.js';
import { whyNotHoldAt } from '#rules/tournaments.js';
import { prepared } from '../../db/prepared.js';
import { found, refuse } from '../../services/refusal.js';
import { unlessHidden } from '../access/hidden.js';

const groundById = prepared((db, { id }) => db('grounds').where({ id }));

export function toGround(row) {
  row.sports = row.sports.split(',');
  row.photos = JSON.parse(row.photos);
  row.pricePerSlot = fromMinor(row.priceMinor, row.currency);
  row.prices = JSON.parse(row.prices);
  for (const band of row.prices) band.price = fromMinor(band.priceMinor, row.currency);
  return row;
}

export async function findGround(db, id) {
  const [row] = await groundById(db, { id });
  return row && toGround(row);
}

export const readGround = async (db, id) => found(await findGround(db, id));

/** A ground for someone to look at. A hidden one is there for its owner alone. */
export async function readGroundAs(db, id, userId) {
  const ground = await readGround(db, id);
  return unlessHidden(ground, ground.ownerId === userId);
}

export async function whyNotPlayAt(db, groundId, sport) {
  if (!groundId) return null;
  const ground = await findGround(db, groundId);
  if (!ground) return problem('unknown_ground');
  if (!ground.active || ground.hiddenAt) return problem('ground_closed');
  return whyNotHoldAt(ground, sport);
}

/** Whatever touches a slot starts here. */
export async function lockGround(work, id) {
  await work.lock({ grounds: [id] });
  return readGround(work.db, id);
}

export const ownedBy = (ground, userId) =>
  ground.ownerId === userId ? ground : refuse('not_owner');

export const lockOwnGround = async (work, id) => ownedBy(await lockGround(work, id), work.userId);

/** Locks the user, who must be a ground owner, and gives their profile. */
export async function lockOwner(work) {
  await work.lock({ users: [work.userId] });
  const user = await work.db('users').where({ id: work.userId, role: 'owner' }).first();
  return user ?? refuse('owners_only');
}

/** Tells whoever has this ground open, and its owner, to fetch it again. */
export function groundChanged(work, ground) {
  work.emit('groundChanged', ground.id);
  work.changed([ground.ownerId], 'ground', ground.id);
}
