import { randomUUID } from 'node:crypto';
import { MAX_GROUND_PHOTOS, MAX_OWNER_GROUNDS } from '#rules/bookings.js';
import { consequencesOf, whyNotAsShown } from '#rules/consequences.js';
import { problem } from '#rules/problems.js';
import { enforce, found, refuse } from '../../services/refusal.js';
import { replaceImage } from '../images/store.js';
import { lockOwnAccounts } from '../limits/person.js';
import { tellClosed, tellNewAddress } from './booking-notices.js';
import { futureBookings, storeCancelled } from './bookings.js';
import { toColumns } from './columns.js';
import { groundChanged, lockOwnGround, lockOwner } from './ground.js';
import { keepHosting } from './hosting.js';

const NEW_GROUND = { active: true, prices: [], phone: null };

async function storeEdit(work, ground, columns) {
  await work.db('grounds').where({ id: ground.id }).update(columns);
  groundChanged(work, ground);
}

export async function createGround(work, fields, config) {
  const { db, userId: ownerId } = work;
  await lockOwner(work);
  const owned = await db('grounds')
    .whereIn('ownerId', await lockOwnAccounts(work))
    .pluck('id');
  if (owned.length >= MAX_OWNER_GROUNDS) refuse('too_many_grounds', { max: MAX_OWNER_GROUNDS });
  const ground = { id: randomUUID(), ownerId, photos: '[]', createdAt: work.now };
  await db('grounds').insert({ ...ground, ...(await toColumns(db, NEW_GROUND, fields, config)) });
  groundChanged(work, ground);
  return ground.id;
}

/** Bookings keep their time and price through any edit. Closing cancels those yet to start. */
export async function updateGround(work, id, changes, { shown, config } = {}) {
  if (changes.active) await lockOwner(work);
  const ground = await lockOwnGround(work, id);
  const columns = await toColumns(work.db, ground, changes, config);
  await storeEdit(work, ground, columns);
  await keepHosting(work, ground, columns);
  if (changes.active === false) await cancelFutureBookings(work, ground, shown);
  if (columns.address !== ground.address || columns.cityId !== ground.cityId) {
    await tellNewAddress(
      work,
      await futureBookings(work).where({ groundId: id }).orderBy('startAt'),
    );
  }
}

export async function cancelFutureBookings(work, ground, shown) {
  const bookings = await futureBookings(work).where({ groundId: ground.id });
  // A retry finds the ground closed, and nothing left to cancel.
  if (ground.active) {
    enforce(whyNotAsShown(shown, consequencesOf.closing(bookings.length)));
    await tellClosed(work, ground.id);
  }
  const byOperator = Boolean(ground.hiddenAt);
  for (const booking of bookings) {
    await storeCancelled(work, ground, booking, { asOwner: true, byOperator });
  }
}

const whyNoMorePhotos = ({ photos }) =>
  photos.length >= MAX_GROUND_PHOTOS
    ? problem('too_many_photos', { max: MAX_GROUND_PHOTOS })
    : null;

const storePhotos = (work, ground, photos) =>
  storeEdit(work, ground, { photos: JSON.stringify(photos) });

export async function addPhoto(work, id, image) {
  const ground = await lockOwnGround(work, id);
  if (ground.hiddenAt) refuse('ground_hidden');
  enforce(whyNoMorePhotos(ground));
  await storePhotos(work, ground, [...ground.photos, await replaceImage(work, null, image)]);
  return id;
}

export async function removePhoto(work, id, name) {
  const ground = await lockOwnGround(work, id);
  const url = found(ground.photos.find((photo) => photo.endsWith(`/${name}`)));
  await replaceImage(work, url, null);
  await storePhotos(
    work,
    ground,
    ground.photos.filter((photo) => photo !== url),
  );
}
