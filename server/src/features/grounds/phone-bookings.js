import { randomUUID } from 'node:crypto';
import { isTaken } from '#rules/bookings.js';
import { weeklyStarts, whyNotBookByPhone, whyNotMark } from '#rules/day-sheet.js';
import { toMinor, whyTooFine } from '#rules/money.js';
import { priceOfSlot } from '#rules/prices.js';
import { problem } from '#rules/problems.js';
import { slotAt } from '#rules/slots.js';
import { enforce, found, refuse } from '../../services/refusal.js';
import { busyDuring } from './busy.js';
import { customerColumns } from './customers.js';
import { groundChanged, lockOwnGround } from './ground.js';

function slotStarting(ground, startAt, zone) {
  const slot = slotAt(ground, startAt, zone);
  return slot?.startAt === startAt ? slot : null;
}

async function freeWeeks(db, ground, starts, zone) {
  const slots = starts.flatMap((startAt) => slotStarting(ground, startAt, zone) ?? []);
  const span = { startAt: slots[0].startAt, endAt: slots.at(-1).endAt };
  const busy = await busyDuring(db, ground.id, span);
  return slots.filter((slot) => !isTaken(slot, busy));
}

/** Books each week that is free. Gives the first booking's id, which is the `weeklyId` of them all. */
export async function bookByPhone(work, input, { timeZone: zone, country }) {
  const { db, now } = work;
  const { groundId, startAt, endAt, price, weeks = 1 } = input;
  const ground = await lockOwnGround(work, groundId);
  const { currency } = ground;
  const customer = customerColumns(input, country);
  enforce(whyTooFine(price, currency), 'price');
  const first = slotStarting(ground, startAt, zone);
  enforce(!first && problem('not_a_slot'), 'startAt');
  if (endAt && endAt !== first.endAt) refuse('slots_changed');
  enforce(whyNotBookByPhone({ ground, slot: first, now }));

  const slots = await freeWeeks(db, ground, weeklyStarts(startAt, weeks, zone), zone);
  if (slots.length === 0) refuse('slot_taken');
  const ids = slots.map(() => randomUUID());
  await db('bookings').insert(
    slots.map((slot, index) => ({
      ...slot,
      ...customer,
      id: ids[index],
      groundId,
      weeklyId: weeks > 1 ? ids[0] : null,
      priceMinor: toMinor(price ?? priceOfSlot(ground, slot.startAt, zone), currency),
      currency,
      status: 'confirmed',
      createdAt: now,
    })),
  );
  groundChanged(work, ground);
  return ids[0];
}

/** The weeks after this one that can still be cancelled. */
export const laterWeeks = ({ db, now }, { weeklyId, startAt }) =>
  db('bookings')
    .where({ weeklyId, status: 'confirmed' })
    .where('startAt', '>', startAt)
    .where('endAt', '>', now);

export async function markOutcome(work, id, outcome) {
  const row = () => work.db('bookings').where({ id });
  await lockOwnGround(work, found(await row().first()).groundId);
  enforce(whyNotMark({ booking: await row().first(), outcome, now: work.now }));
  await row().update({ outcome });
  work.changed([work.userId], 'booking', id);
}
