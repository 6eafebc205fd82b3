import { cellsOfDay, sheetSpanOf } from '#rules/day-sheet.js';
import { priceOfSlot } from '#rules/prices.js';
import { SLOT_MINUTES, overlaps } from '#rules/slots.js';
import { MINUTE, plus } from '#rules/time.js';
import { ownersBookings } from './booking-queries.js';
import { earliestStartFor } from './busy.js';
import { toGround } from './ground.js';

const isCancelled = ({ status }) => status.startsWith('cancelled');

/** An owner's courts with their cells for a date. A closed court shows only if it holds something. */
export async function daySheet(db, ownerId, date, { zone, now }) {
  const grounds = (await db('grounds').where({ ownerId }).orderBy(['nameKey', 'id'])).map(toGround);
  if (grounds.length === 0) return { courts: [], cancelled: [] };

  // A slot can straddle either end of the day, and be taken by what lies beyond it.
  const days = new Map(grounds.map((ground) => [ground.id, sheetSpanOf(ground, date, zone)]));
  const edges = [...days.values()].flatMap(Object.values).sort();
  const [from, to] = [earliestStartFor(edges[0]), plus(edges.at(-1), SLOT_MINUTES.max * MINUTE)];
  const all = await ownersBookings(db, { ownerId, from: earliestStartFor(from), to }, now);
  const standing = all.filter((booking) => !isCancelled(booking));
  const blocks = await db('slot_blocks')
    .whereIn('groundId', [...days.keys()])
    .where('endAt', '>', from)
    .where('startAt', '<', to);

  const courts = grounds.map((ground) => {
    const here = (spans) => spans.filter(({ groundId }) => groundId === ground.id);
    const priced = (cell) =>
      cell.booking || cell.block
        ? cell
        : { ...cell, price: priceOfSlot(ground, cell.startAt, zone) };
    const held = { ground, bookings: here(standing), blocks: here(blocks) };
    return { ...ground, cells: cellsOfDay(held, date, zone).map(priced) };
  });
  return {
    courts: courts.filter(({ cells }) => cells.length > 0),
    cancelled: all.filter((each) => isCancelled(each) && overlaps(each, days.get(each.groundId))),
  };
}
