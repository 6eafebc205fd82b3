import { MAX_GROUNDS_LISTED, isTaken } from '#rules/bookings.js';
import { SLOT_MINUTES } from '#rules/slots.js';
import { MINUTE, plus, whenClocksReach } from '#rules/time.js';
import { busyAnywhere, busyAtEach, byGround, overlapping, spanOf } from './busy.js';
import { wantedSlots } from './wanted-slots.js';

// A few hours of a whole country's bookings are quicker to read than to look up ground by ground.
// They hold every slot under way at one time, and nearly every ground's first free slot of a day.
const FIRST_HOURS = 2 * SLOT_MINUTES.max * MINUTE;

const BY_NAME = ['nameKey', 'id'];
// A little over what is listed, since a few grounds prove to be full.
const BATCH = MAX_GROUNDS_LISTED + 50;

const bookedAt = (db, instant) =>
  overlapping(db, spanOf({ startAt: instant, endAt: plus(instant, 1) })).booking.select('groundId');

function batchAfter(last, grounds) {
  const batch = grounds.clone().orderBy(BY_NAME).limit(BATCH);
  return last ? batch.whereRaw('(??) > (?, ?)', [BY_NAME, last.nameKey, last.id]) : batch;
}

function markFirstFree(grounds, wanted, spans) {
  const busy = byGround(grounds, spans);
  for (const ground of grounds) {
    const taken = busy.get(ground.id);
    ground.freeSlot = wanted.at(ground).find((slot) => !isTaken(slot, taken));
  }
}

/** Gives each ground its first `freeSlot`, if it has one. `early` is what is busy until `endAt`. */
async function markFreeSlots(db, grounds, wanted, early) {
  markFirstFree(grounds, wanted, early.busy);
  const unsure = grounds.filter(({ freeSlot }) => freeSlot?.endAt > early.endAt);
  if (unsure.length > 0) markFirstFree(unsure, wanted, await busyAtEach(db, unsure, wanted));
}

/** The first by name of the query `grounds` that have a wanted slot free, each with its `freeSlot`. */
export async function withFreeSlot(db, grounds, { date, time }, when) {
  const instant = time && whenClocksReach(date, time, when.zone);
  const wanted = await wantedSlots(db, { date, instant }, when);
  if (!wanted) return [];
  const likely = wanted.narrow(grounds).select(BY_NAME);
  if (instant) likely.whereNotIn('id', bookedAt(db, instant));

  const [endAt] = [wanted.endAt, plus(wanted.startAt, FIRST_HOURS)].sort();
  const [first, busy] = await Promise.all([
    batchAfter(null, likely),
    busyAnywhere(db, { startAt: wanted.startAt, endAt }),
  ]);
  const found = [];
  for (let batch = first; ; batch = await batchAfter(batch.at(-1), likely)) {
    await markFreeSlots(db, batch, wanted, { busy, endAt });
    found.push(...batch.filter(({ freeSlot }) => freeSlot));
    if (batch.length < BATCH || found.length >= MAX_GROUNDS_LISTED) {
      return found.slice(0, MAX_GROUNDS_LISTED);
    }
  }
}
