import { whyLengthDiffers } from '#rules/booking-terms.js';
import { whyNotCancelBooking } from '#rules/bookings.js';
import { isUpcoming } from '#rules/matches.js';
import { problem } from '#rules/problems.js';
import { enforce, found, refuse } from '../../services/refusal.js';
import { countToday } from '../limits/daily.js';
import { bookingChanged, tellGivenUp } from './booking-notices.js';
import { leftBehind } from './booking-ties.js';
import { lockBookingTeam, pricedSlotAt, storeBooked, whyNotTake } from './bookings.js';
import { blockFreedSlot } from './fixture-blocks.js';
import { readGround } from './ground.js';

/** Gives a booking up for its match's slot, only if that can be had. Gives `{id}` or `{reason}`. */
async function follow(work, booking, match, { team, shown, zone }) {
  const { db, now, userId } = work;
  if (!isUpcoming(match, now) || !match.groundId) return { reason: problem('nowhere_to_move') };
  const [from, ground] = [
    await readGround(db, booking.groundId),
    await readGround(db, match.groundId),
  ];
  const slot = pricedSlotAt(ground, match.startAt, zone);
  const reason =
    whyNotCancelBooking({ booking, asOwner: from.ownerId === userId, now }) ??
    (slot && whyLengthDiffers(ground, { ...slot, endAt: shown.endAt }, zone)) ??
    (slot ? await whyNotTake(work, ground, slot, shown, booking.id) : problem('no_slot_then'));
  if (reason) return { reason };

  await db('bookings')
    .where({ id: booking.id })
    .update({ status: 'cancelled_by_user', matchId: null, replacedAt: now });
  await tellGivenUp(work, from, booking);
  await bookingChanged(work, from, booking);
  const id = await storeBooked(work, slot, { ground, team, matchId: match.id });
  await db('bookings')
    .where({ id })
    .update({
      firstBookingId: booking.firstBookingId ?? booking.id,
      moveCount: booking.moveCount + 1,
    });
  await blockFreedSlot(work, booking);
  return { id };
}

/**
 * Moves a booking to where its match has gone, and gives the new one's id.
 * With `following`, the booker's bookings of the later weeks go too. A week whose new slot
 * cannot be had keeps its old one.
 */
export async function moveBooking(work, id, { scope, endAt, ...price }, zone) {
  const { db, userId } = work;
  await work.lock({ users: [userId] });
  const { teamId, userId: bookerId } = found(await db('bookings').where({ id }).first());
  if (bookerId !== userId) refuse('not_your_booking');
  const team = await lockBookingTeam(work, teamId);
  const before = await leftBehind(work, id, scope);
  const matchIds = before.map(({ matchId }) => matchId);
  const matches = await db('matches').whereIn('id', matchIds);
  await work.lock({ grounds: [...before, ...matches].flatMap(({ groundId }) => groundId ?? []) });

  const [first, ...later] = await leftBehind(work, id, scope);
  if (!first) refuse('booking_not_left');
  const move = (booking, shown) =>
    follow(
      work,
      booking,
      matches.find((match) => match.id === booking.matchId),
      { team, shown, zone },
    );
  const moved = await move(first, { ...price, endAt });
  enforce(moved.reason);
  await countToday(work, 'bookings');
  for (const booking of later) await move(booking, price);
  return moved.id;
}
