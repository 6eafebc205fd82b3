import { SLOT_MINUTES } from '#rules/slots.js';
import { MINUTE, minus } from '#rules/time.js';
import { prepared } from '../../db/prepared.js';

/** No booking is longer than this, which bounds how far back an overlapping one can start. */
export const earliestStartFor = (instant) => minus(instant, SLOT_MINUTES.max * MINUTE);

const spanOf = ({ startAt, endAt }) => ({
  startAt,
  endAt,
  earliest: earliestStartFor(startAt),
});

/** The confirmed bookings and the blocks that overlap a `spanOf`, as two queries. */
const overlapping = (db, { startAt, endAt, earliest }) => ({
  booking: db('bookings')
    .where({ status: 'confirmed' })
    .where('startAt', '>', earliest)
    .where('startAt', '<', endAt)
    .where('endAt', '>', startAt),
  block: db('slot_blocks').where('endAt', '>', startAt).where('startAt', '<', endAt),
});

const busyAtGround = prepared((db, params) => {
  const { booking, block } = overlapping(db, params);
  const select = (query, kind, more) =>
    query
      .where({ groundId: params.groundId })
      .select('id', 'groundId', 'startAt', 'endAt', db.raw('? as kind', kind), db.raw(more));
  return select(booking, 'booking', '"userId", null as reason')
    .unionAll(select(block, 'block', 'null, reason'))
    .orderBy('startAt');
});

/** What takes up any part of `span` at a ground: `{ kind: 'booking' | 'block', startAt, endAt }`. */
export const busyDuring = (db, groundId, span) => busyAtGround(db, { groundId, ...spanOf(span) });

export const busyFrom = (db, groundId, startAt) =>
  busyDuring(db, groundId, { startAt, endAt: '9999-01-01T00:00:00.000Z' });

/** A Map from the id of each of these grounds to what takes up any part of `span` there. */
export async function busyAtEach(db, grounds, span) {
  // Grounds share their times of day, so a row for each span is far fewer than one for each booking.
  const ids = db.raw(`string_agg(cast("groundId" as text), ',') as ids`);
  const bySpan = (query) => query.groupBy('startAt', 'endAt').select('startAt', 'endAt', ids);
  const busy = new Map(grounds.map(({ id }) => [id, []]));
  for (const row of await db.unionAll(Object.values(overlapping(db, spanOf(span))).map(bySpan))) {
    for (const id of row.ids.split(',')) busy.get(id)?.push(row);
  }
  return busy;
}
