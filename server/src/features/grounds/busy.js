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

function byGround(rows) {
  const busy = new Map();
  for (const row of rows) {
    for (const id of row.ids.split(',')) {
      if (busy.has(id)) busy.get(id).push(row);
      else busy.set(id, [row]);
    }
  }
  return busy;
}

/** A Map from each ground at which any part of `span` is taken up to what takes it. */
export const busyAnywhere = async (db, span) => byGround(await spansAnywhere(db, spanOf(span)));

/** As `busyAnywhere`, for some grounds. */
export const busyAtEach = async (db, ids, span) =>
  byGround(await spansAtEach(db, { ids: JSON.stringify(ids), ...spanOf(span) }));
