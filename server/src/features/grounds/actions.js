import { randomUUID } from 'node:crypto';
import { MAX_GROUND_PHOTOS, MAX_OWNER_GROUNDS } from '#rules/bookings.js';
import { consequencesOf, whyNotAsShown } from '#rules/consequences.js';
import { toMinor, whyTooFine } from '#rules/money.js';
import { problem } from '#rules/problems.js';
import { slotsOfPlainDay } from '#rules/slots.js';
import { fold, searchKeyOf } from '#rules/text.js';
import { enforce, found, refuse } from '../../services/refusal.js';
import { replaceImage } from '../images/store.js';
import { lockOwnAccounts } from '../limits/person.js';
import { placeIdsOf } from '../places/queries.js';
import { tellClosed } from './booking-notices.js';
import { futureBookings, storeCancelled } from './bookings.js';
import { groundChanged, lockOwnGround, lockOwner } from './ground.js';

const AS_THEY_ARE = [
  'name',
  'address',
  'lat',
  'lng',
  'openTime',
  'closeTime',
  'slotMinutes',
  'currency',
  'active',
];

async function toColumns(db, ground) {
  const { name, address, currency } = ground;
  const priceMinor = toMinor(ground.pricePerSlot, currency);
  enforce(whyTooFine(ground.pricePerSlot, currency), 'pricePerSlot');
  enforce(slotsOfPlainDay(ground).length === 0 && problem('no_slots'), 'slotMinutes');
  return {
    ...Object.fromEntries(AS_THEY_ARE.map((field) => [field, ground[field]])),
    ...(await placeIdsOf(db, ground.cityId)),
    nameKey: fold(name),
    searchKey: searchKeyOf(name, address),
    sports: ground.sports.join(),
    priceMinor,
  };
}

async function storeEdit(work, ground, columns) {
  await work.db('grounds').where({ id: ground.id }).update(columns);
  groundChanged(work, ground);
}

export async function createGround(work, fields) {
  const { db, userId: ownerId } = work;
  await lockOwner(work);
  const owned = await db('grounds')
    .whereIn('ownerId', await lockOwnAccounts(work))
    .pluck('id');
  if (owned.length >= MAX_OWNER_GROUNDS) refuse('too_many_grounds', { max: MAX_OWNER_GROUNDS });
  const ground = { id: randomUUID(), ownerId, photos: '[]', createdAt: work.now };
  await db('grounds').insert({ ...ground, ...(await toColumns(db, { ...fields, active: true })) });
  groundChanged(work, ground);
  return ground.id;
}

/** Bookings keep their time and price through any edit. Closing cancels those yet to start. */
export async function updateGround(work, id, changes, shown) {
  if (changes.active) await lockOwner(work);
  const ground = await lockOwnGround(work, id);
  const columns = await toColumns(work.db, { ...ground, ...changes });
  await storeEdit(work, ground, columns);
  if (changes.active === false) await cancelFutureBookings(work, ground, shown);
}

export async function cancelFutureBookings(work, ground, shown) {
  const bookings = await futureBookings(work).where({ groundId: ground.id });
  // A retry finds the ground closed, and nothing left to cancel.
  if (ground.active) {
    enforce(whyNotAsShown(shown, consequencesOf.closing(bookings.length)));
    await tellClosed(work, ground.id);
  }
  for (const booking of bookings) {
    await storeCancelled(work, ground, booking, { asOwner: true });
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
