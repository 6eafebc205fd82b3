import { randomUUID } from 'node:crypto';
import { isFree, isTaken, whyNotBlock } from '#rules/bookings.js';
import { byStart, sheetSpanOf } from '#rules/day-sheet.js';
import { priceOfSlot } from '#rules/prices.js';
import { gridDateOf, overlaps, slotsOfDay } from '#rules/slots.js';
import { enforce, refuse } from '../../services/refusal.js';
import { busyDuring } from './busy.js';
import { groundChanged, lockOwnGround, readGroundAs } from './ground.js';

/**
 * A day's slots. Only the owner learns what takes one up; a booker sees which are their own. Such a
 * booking stands at its own time, in place of the slots that it overlaps, as the grid may have changed.
 */
export async function slotGrid(db, groundId, date, { userId, zone, now }) {
  const ground = await readGroundAs(db, groundId, userId);
  const grid = slotsOfDay(ground, date, zone);
  const busy = await busyDuring(db, groundId, sheetSpanOf(ground, date, zone));
  const isOwner = ground.ownerId === userId;
  const known = busy.filter((span) => isOwner || span.userId === userId);
  const blocks = known.filter(({ kind }) => kind === 'block');
  const apart = known.filter(
    (span) =>
      gridDateOf(ground, span.startAt, zone) === date &&
      (span.kind === 'booking' || !isTaken(span, grid)),
  );
  const slots = [...apart, ...grid.filter((slot) => !isTaken(slot, apart))].sort(byStart);
  return slots.map((slot) => ({
    startAt: slot.startAt,
    endAt: slot.endAt,
    price: priceOfSlot(ground, slot.startAt, zone),
    currency: ground.currency,
    free: ground.active && !ground.hiddenAt && isFree(slot, busy, now),
    bookingId: slot.kind === 'booking' ? slot.id : undefined,
    block: blocks.find((block) => overlaps(block, slot)),
  }));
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
