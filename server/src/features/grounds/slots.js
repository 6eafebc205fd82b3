import { randomUUID } from 'node:crypto';
import { isFree, whyNotBlock } from '#rules/bookings.js';
import { priceOfSlot } from '#rules/prices.js';
import { overlaps, slotsOfDay } from '#rules/slots.js';
import { enforce, refuse } from '../../services/refusal.js';
import { busyDuring } from './busy.js';
import { groundChanged, lockOwnGround, readGroundAs } from './ground.js';

/** A day's slots. Only the owner learns what takes one up; a booker sees which are their own. */
export async function slotGrid(db, groundId, date, { userId, zone, now }) {
  const ground = await readGroundAs(db, groundId, userId);
  const slots = slotsOfDay(ground, date, zone);
  if (slots.length === 0) return [];
  const busy = await busyDuring(db, groundId, {
    startAt: slots[0].startAt,
    endAt: slots.at(-1).endAt,
  });
  const isOwner = ground.ownerId === userId;
  return slots.map((slot) => {
    const taken = busy.filter((span) => overlaps(span, slot));
    const booking = taken.find(
      (span) => span.kind === 'booking' && (isOwner || span.userId === userId),
    );
    return {
      ...slot,
      price: priceOfSlot(ground, slot.startAt, zone),
      currency: ground.currency,
      free: ground.active && !ground.hiddenAt && isFree(slot, taken, now),
      bookingId: booking?.id,
      block: isOwner ? taken.find((span) => span.kind === 'block') : undefined,
    };
  });
}

export async function blockSlots(work, groundId, block) {
  const ground = await lockOwnGround(work, groundId);
  // The times are checked first, so that no absurd span is ever read.
  enforce(whyNotBlock({ block, busy: [], now: work.now }), 'endAt');
  enforce(whyNotBlock({ block, busy: await busyDuring(work.db, groundId, block), now: work.now }));
  const id = randomUUID();
  await work.db('slot_blocks').insert({ ...block, id, groundId });
  groundChanged(work, ground);
  return id;
}

export async function liftBlock(work, groundId, id) {
  const ground = await lockOwnGround(work, groundId);
  if ((await work.db('slot_blocks').where({ id, groundId }).delete()) === 0) refuse('not_found');
  groundChanged(work, ground);
}
