import { randomUUID } from 'node:crypto';
import { whyNotBook, whyNotCancelBooking, whyNotHoldMore } from '#rules/bookings.js';
import { toMinor } from '#rules/money.js';
import { whyHeldAlready, whyLengthDiffers, whyPriceDiffers } from '#rules/booking-terms.js';
import { priceOfSlot } from '#rules/prices.js';
import { problem } from '#rules/problems.js';
import { slotAt } from '#rules/slots.js';
import { enforce, found, refuse } from '../../services/refusal.js';
import { lockTeam } from '../access/members.js';
import { countToday } from '../limits/daily.js';
import { lockOwnAccounts } from '../limits/person.js';
import { whyBarred } from './barring.js';
import { bookingChanged, tellBooked, tellCancelled } from './booking-notices.js';
import { leftBehind, tieNewBooking } from './booking-ties.js';
import { busyDuring } from './busy.js';
import { blockFreedSlot } from './fixture-blocks.js';
import { lockGround, readGround } from './ground.js';
import { laterWeeks } from './phone-bookings.js';

export const futureBookings = ({ db, now }) =>
  db('bookings').where({ status: 'confirmed' }).where('startAt', '>', now);

/** The slot under way at an instant, with its `price`, if the ground has one then. */
export function pricedSlotAt(ground, instant, zone) {
  const slot = slotAt(ground, instant, zone);
  return slot && { ...slot, price: priceOfSlot(ground, slot.startAt, zone) };
}

/** Locks the team that a booking is for, if any. The user must be in it. */
export async function lockBookingTeam(work, teamId) {
  if (!teamId) return null;
  const exists = await work.db('teams').where({ id: teamId }).first('id');
  const team = exists && (await lockTeam(work, teamId));
  if (!team?.memberIds.includes(work.userId)) refuse('not_your_team');
  return team.hiddenAt ? refuse('team_hidden') : team;
}

/** Why the user cannot have a slot of a locked ground, were the booking `replacedId` given up for it. */
export async function whyNotTake(work, ground, slot, shown, replacedId) {
  const { db, now } = work;
  const others = (rows) => rows.filter(({ id }) => id !== replacedId);
  const busy = others(await busyDuring(db, ground.id, slot));
  const accountIds = await lockOwnAccounts(work);
  const held = others(
    await futureBookings(work).whereIn('userId', accountIds).select('id', 'groundId'),
  );
  const futureCount = held.filter(({ groundId }) => groundId === ground.id).length;
  return (
    (await whyBarred(db, ground, accountIds)) ??
    whyHeldAlready(busy, work.userId) ??
    whyNotBook({ ground, slot, busy, futureCount, now }) ??
    (replacedId ? null : whyNotHoldMore(held.length)) ??
    whyPriceDiffers(slot.price, ground.currency, shown)
  );
}

/** Books with no check of the slot. The team, if any, and the ground must be locked. */
export async function storeBooked(work, { price, ...slot }, { ground, team, matchId }) {
  const booking = {
    ...slot,
    id: randomUUID(),
    groundId: ground.id,
    userId: work.userId,
    teamId: team?.id ?? null,
    priceMinor: toMinor(price, ground.currency),
    currency: ground.currency,
    status: 'confirmed',
    createdAt: work.now,
  };
  await work.db('bookings').insert(booking);
  await tieNewBooking(work, booking, { ground, team, matchId });
  await tellBooked(work, ground, booking);
  await bookingChanged(work, ground, booking);
  return booking.id;
}

export async function book(work, { groundId, startAt, teamId, matchId, ...shown }, zone) {
  await work.lock({ users: [work.userId] });
  const team = await lockBookingTeam(work, teamId);
  const ground = await lockGround(work, groundId);
  enforce(whyLengthDiffers(ground, { startAt, endAt: shown.endAt }, zone));
  const slot = pricedSlotAt(ground, startAt, zone);
  enforce(slot?.startAt !== startAt && problem('not_a_slot'), 'startAt');
  enforce(await whyNotTake(work, ground, slot, shown));
  await countToday(work, 'bookings');
  return storeBooked(work, slot, { ground, team, matchId });
}

/** Cancels with no check of who or when, and tells all whom it touches. The ground must be locked. */
export async function storeCancelled(work, ground, booking, how) {
  const { asOwner, byOperator = false, reason = null } = how;
  const status = asOwner ? 'cancelled_by_owner' : 'cancelled_by_user';
  // The ground's lock does not keep a match from taking the booking, so the tie is read as it is now.
  const [{ matchId }] = await work
    .db('bookings')
    .where({ id: booking.id })
    .update({ status, cancelReason: reason, cancelledByOperator: byOperator }, ['matchId']);
  await blockFreedSlot(work, booking);
  if (booking.userId) await tellCancelled(work, ground, booking, { asOwner });
  await bookingChanged(work, ground, { ...booking, matchId });
}

/**
 * With `following`, an owner also cancels a weekly booking's later weeks, and a booker releases what
 * the later weeks of a series have left behind.
 */
export async function cancelBooking(work, id, { reason, scope }) {
  const { db, userId } = work;
  async function inScope() {
    const first = found(await db('bookings').where({ id }).first());
    if (scope === 'following' && first.weeklyId) return [first, ...(await laterWeeks(work, first))];
    const isOnward = scope === 'following' && first.userId === userId;
    return [first, ...(isOnward ? await leftBehind(work, id, scope) : []).slice(1)];
  }
  const grounds = (await inScope()).map(({ groundId }) => groundId);
  await work.lock({ grounds });
  for (const booking of (await inScope()).filter(({ groundId }) => grounds.includes(groundId))) {
    const ground = await readGround(db, booking.groundId);
    const asOwner = ground.ownerId === userId;
    if (!asOwner && booking.userId !== userId) refuse('not_your_booking');
    enforce(whyNotCancelBooking({ booking, asOwner, now: work.now }));
    await storeCancelled(work, ground, booking, { asOwner, reason });
  }
  return id;
}
