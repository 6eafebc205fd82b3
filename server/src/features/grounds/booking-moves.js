import { whyNotCancelBooking } from '#rules/bookings.js';
import { isUpcoming } from '#rules/matches.js';
import { problem } from '#rules/problems.js';
import { slotAt } from '#rules/slots.js';
import { enforce, found, refuse } from '../../services/refusal.js';
import { bookingChanged, tellOwner } from './booking-notices.js';
import { leftBehind } from './booking-ties.js';
import { lockBookingTeam, storeBooked, whyNotTake } from './bookings.js';
import { readGround } from './ground.js';

/** Books the slot that its match is in now, and only then gives the old one up. Gives `{id}` or `{reason}`. */
async function follow(work, booking, match, { team, shown, zone }) {
  const { db, now, userId } = work;
  if (!isUpcoming(match, now) || !match.groundId) return { reason: problem('nowhere_to_move') };
  const [from, ground] = [await readGround(db, booking.groundId), await readGround(db, match.groundId)];
  const slot = slotAt(ground, match.startAt, zone);
  const reason =
    whyNotCancelBooking({ booking, asOwner: from.ownerId === userId, now }) ??
    (slot ? await whyNotTake(work, ground, slot, shown, booking.id) : problem('no_slot_then'));
  if (reason) return { reason };

  await db('bookings')
    .where({ id: booking.id })
    .update({ status: 'cancelled_by_user', matchId: null });
  await tellOwner(work, from, booking, 'booking_given_up');
  await bookingChanged(work, from, booking);
  return { id: await storeBooked(work, slot, { ground, team, matchId: match.id }) };
}

/**
 * Moves a booking to where its match has gone. With `following`, the booker's bookings of the later
 * weeks go too, and a week whose new slot cannot be had keeps its old one and is listed as `skipped`.
 */
export async function moveBooking(work, id, { scope, ...shown }, zone) {
  const { db, userId } = work;
  await work.lock({ users: [userId] });
  const { teamId, userId: bookerId } = found(await db('bookings').where({ id }).first());
  if (bookerId !== userId) refuse('not_your_booking');
  const team = await lockBookingTeam(work, teamId);
  const before = await leftBehind(work, id, scope);
  const matchIds = before.map(({ matchId }) => matchId);
  const matches = await db('matches').whereIn('id', matchIds);
  await work.lock({ grounds: [...before, ...matches].flatMap(({ groundId }) => groundId ?? []) });

  const bookings = await leftBehind(work, id, scope);
  if (bookings.length === 0) refuse('booking_not_left');
  const moved = { ids: [], skipped: [] };
  for (const booking of bookings) {
    const match = matches.find((each) => each.id === booking.matchId);
    const { id: newId, reason } = await follow(work, booking, match, { team, shown, zone });
    if (booking.id === id) enforce(reason);
    if (reason) moved.skipped.push(match.startAt);
    else moved.ids.push(newId);
  }
  return moved;
}
