import { randomUUID } from 'node:crypto';
import { whyNotBook, whyNotCancelBooking } from '#rules/bookings.js';
import { toMinor } from '#rules/money.js';
import { problem } from '#rules/problems.js';
import { teamIdsOf } from '#rules/sides.js';
import { slotAt } from '#rules/slots.js';
import { enforce, found, refuse } from '../../services/refusal.js';
import { matchesWithin } from '../access/booked.js';
import { notify } from '../notices/notify.js';
import { busyDuring } from './busy.js';
import { groundChanged, lockGround } from './ground.js';

export const futureBookings = ({ db, now }) =>
  db('bookings').where({ status: 'confirmed' }).where('startAt', '>', now);

const squadsOf = ({ db }, teamIds) =>
  db('memberships').whereIn('teamId', teamIds).where({ status: 'active' }).pluck('userId');

/** A team's booking shows to its squad, and turns the matches within it to "Booked" and back. */
async function refreshSquads(work, { id, teamId }) {
  work.changed(await squadsOf(work, [teamId]), 'booking', id);
  for (const match of await matchesWithin(work.db, id)) {
    work.changed(await squadsOf(work, teamIdsOf(match)), 'match', match.id);
  }
}

async function announce(work, ground, booking, userId, type) {
  const about = {
    groundId: ground.id,
    bookingId: booking.id,
    details: { startAt: booking.startAt },
  };
  await notify(work, [userId], { type, ...about });
  groundChanged(work, ground);
  work.changed([booking.userId, ground.ownerId], 'booking', booking.id);
  if (booking.teamId) await refreshSquads(work, booking);
}

function whyPriceDiffers({ priceMinor, pricePerSlot, currency }, shown) {
  const isSame =
    (!shown.price || toMinor(shown.price, currency) === priceMinor) &&
    (!shown.currency || shown.currency === currency);
  return isSame ? null : problem('price_changed', { price: pricePerSlot, currency });
}

export async function book(work, { groundId, startAt, teamId = null, ...shown }, zone) {
  const { db, userId } = work;
  await work.lock({ users: [userId] });
  const ground = await lockGround(work, groundId);
  if (teamId && !(await db('memberships').where({ teamId, userId, status: 'active' }).first())) {
    refuse('not_your_team');
  }
  const slot = slotAt(ground, startAt, zone);
  enforce(slot?.startAt !== startAt && problem('not_a_slot'), 'startAt');
  const busy = await busyDuring(db, groundId, slot);
  const futureCount = (await futureBookings(work).where({ userId, groundId }).pluck('id')).length;
  enforce(
    whyNotBook({ ground, slot, busy, futureCount, now: work.now }) ??
      whyPriceDiffers(ground, shown),
  );

  const booking = {
    ...slot,
    id: randomUUID(),
    groundId,
    userId,
    teamId,
    priceMinor: ground.priceMinor,
    currency: ground.currency,
    status: 'confirmed',
    createdAt: work.now,
  };
  await db('bookings').insert(booking);
  await announce(work, ground, booking, ground.ownerId, 'booking_made');
  return booking.id;
}

/** Cancels with no check of who or when, and tells the other party. The ground must be locked. */
export async function storeCancelled(work, ground, booking, { asOwner, reason = null }) {
  const status = asOwner ? 'cancelled_by_owner' : 'cancelled_by_user';
  await work.db('bookings').where({ id: booking.id }).update({ status, cancelReason: reason });
  if (asOwner) await announce(work, ground, booking, booking.userId, 'booking_cancelled');
  else await announce(work, ground, booking, ground.ownerId, 'booking_given_up');
}

export async function cancelBooking(work, id, { reason }) {
  const read = async () => found(await work.db('bookings').where({ id }).first());
  const ground = await lockGround(work, (await read()).groundId);
  const booking = await read();
  const asOwner = ground.ownerId === work.userId;
  if (!asOwner && booking.userId !== work.userId) refuse('not_your_booking');
  enforce(whyNotCancelBooking({ booking, asOwner, now: work.now }));
  await storeCancelled(work, ground, booking, { asOwner, reason });
  return id;
}
