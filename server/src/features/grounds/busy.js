import { SLOT_MINUTES } from '#rules/slots.js';
import { MINUTE, minus } from '#rules/time.js';
import { amongList } from '../../db/among.js';
import { prepared } from '../../db/prepared.js';

const SPAN = ['startAt', 'endAt'];

/** No booking is longer than this, which bounds how far back an overlapping one can start. */
export const earliestStartFor = (instant) => minus(instant, SLOT_MINUTES.max * MINUTE);

export const spanOf = ({ startAt, endAt }) => ({
  startAt,
  endAt,
  earliest: earliestStartFor(startAt),
});

/** The confirmed bookings and the blocks that overlap a `spanOf`, as two queries. */
export const overlapping = (db, { startAt, endAt, earliest }) => ({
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

// Grounds share their times of day, so a row for each span is far fewer than one for each booking.
function groundsBySpan(db, span, narrow) {
  const ids = db.raw(`string_agg(cast("groundId" as text), ',') as ids`);
  const grouped = (query) => narrow(query).groupBy(SPAN).select(SPAN).select(ids);
  return db.unionAll(Object.values(overlapping(db, span)).map(grouped));
}

const spansAnywhere = prepared((db, span) => groundsBySpan(db, span, (query) => query));

const spansAtEach = prepared((db, params) =>
  groundsBySpan(db, params, (query) => query.where(amongList(db, 'groundId', params.ids, 'uuid'))),
);

/** What takes up any part of `span` at any ground, for `byGround` to sort out. */
export const busyAnywhere = (db, span) => spansAnywhere(db, spanOf(span));

/** As `busyAnywhere`, for some grounds. */
export const busyAtEach = (db, grounds, span) =>
  spansAtEach(db, { ids: JSON.stringify(grounds.map(({ id }) => id)), ...spanOf(span) });

/** A Map from the id of each of these grounds to those of the `spans` that it is busy for. */
export function byGround(grounds, spans) {
  const busy = new Map(grounds.map(({ id }) => [id, []]));
  for (const span of spans) {
    for (const id of span.ids.split(',')) busy.get(id)?.push(span);
  }
  return busy;
}
