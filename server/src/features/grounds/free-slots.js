import { MAX_GROUNDS_LISTED, isFree, whyNotOffer } from '#rules/bookings.js';
import { remembering } from '#rules/remember.js';
import { closingOf, covers, gridDateOf, slotsOfDay } from '#rules/slots.js';
import { whenClocksReach } from '#rules/time.js';
import { engineOf } from '../../db/database.js';
import { overlapping, spanOf } from './busy.js';

// The database tries the first wanted slot at each ground, which is nearly always enough. Bookings
// are read only for a ground where that slot is taken and a later one would do.

export const HOURS = ['openTime', 'closeTime', 'slotMinutes'];
const SPAN = ['startAt', 'endAt', 'earliest'];
const BY_NAME = ['nameKey', 'id'];
// A little over what is listed, since a few grounds prove to be full.
const BATCH = MAX_GROUNDS_LISTED + 50;

const hoursKeyOf = (ground) => HOURS.map((name) => ground[name]).join();

const wholeDay = remembering((date, openTime, slotMinutes, zone) =>
  slotsOfDay({ openTime, closeTime: openTime, slotMinutes }, date, zone),
);

/** `slotsOfDay`, for many hours at once: grids that open alike differ only in where they stop. */
function gridOf(hours, date, zone) {
  const closes = closingOf(hours, date, zone);
  return wholeDay(date, hours.openTime, hours.slotMinutes, zone).filter(
    ({ endAt }) => endAt <= closes,
  );
}

/** Each pattern of hours that has slots on offer for the date, or at the time, with those `slots`. */
function wantedSlots(patterns, { date, time }, { zone, now }) {
  const instant = time && whenClocksReach(date, time, zone);
  const slotsFor = (hours) =>
    instant
      ? gridOf(hours, gridDateOf(hours, instant, zone), zone).filter((slot) =>
          covers(slot, instant),
        )
      : gridOf(hours, date, zone);
  const isOffered = remembering((startAt) => !whyNotOffer({ startAt }, now));
  return patterns
    .map((hours) => ({
      ...hours,
      slots: slotsFor(hours).filter(({ startAt }) => isOffered(startAt)),
    }))
    .filter(({ slots }) => slots.length > 0);
}

/** Grounds by name that may have a slot free, each with whether its first `isTaken`. */
function tryFirstSlots(db, grounds, wanted) {
  const types = ['text', 'text', 'integer', ...SPAN.map(() => engineOf(db).instantType), 'integer'];
  const row = `(${types.map((type) => `cast(? as ${type})`)})`;
  const values = wanted.flatMap(({ slots, ...hours }) => {
    const first = spanOf(slots[0]);
    return [...HOURS.map((name) => hours[name]), ...SPAN.map((name) => first[name]), slots.length];
  });
  const open = grounds
    .crossJoin('wanted')
    .where(Object.fromEntries(HOURS.map((name) => [name, db.ref(`wanted_${name}`)])))
    .select([...SPAN, 'count'].map((name) => `wanted_${name}`))
    .orderBy(BY_NAME);

  const span = Object.fromEntries(SPAN.map((name) => [name, db.ref(`wanted_${name}`)]));
  const clashes = Object.values(overlapping(db, span)).map((query) =>
    query.where({ groundId: db.ref('open.id') }).select(db.raw('1')),
  );
  const isTaken = db.raw('(exists ? or exists ?)', clashes);
  const names = [...HOURS, ...SPAN, 'count'].map((name) => `wanted_${name}`);
  return db
    .with('wanted', names, db.raw(`values ${wanted.map(() => row)}`, values))
    .from(open.as('open'))
    .select(db.raw('case when wanted_count > 1 then ? end as "isTaken"', [isTaken]))
    .whereRaw('(wanted_count > 1 or not ?)', [isTaken])
    .orderBy(BY_NAME)
    .limit(BATCH);
}

/** A Map from each ground's id to its bookings and blocks during any of `slots`. */
async function busyAt(db, groundIds, slots) {
  const busy = new Map(groundIds.map((id) => [id, []]));
  if (groundIds.length === 0) return busy;
  const startAt = slots.map((slot) => slot.startAt).sort()[0];
  const endAt = slots
    .map((slot) => slot.endAt)
    .sort()
    .at(-1);
  const [bookings, blocks] = Object.values(overlapping(db, spanOf({ startAt, endAt }))).map(
    (query) => query.whereIn('groundId', groundIds).select('groundId', 'startAt', 'endAt'),
  );
  for (const span of await bookings.unionAll(blocks)) busy.get(span.groundId).push(span);
  return busy;
}

/** The first by name of the query `grounds` that have a wanted slot free, each with its `freeSlot`. */
export async function withFreeSlot(db, grounds, columns, filters, when) {
  const wanted = wantedSlots(await grounds.clone().distinct(HOURS), filters, when);
  if (wanted.length === 0) return [];
  const slotsByHours = new Map(wanted.map((hours) => [hoursKeyOf(hours), hours.slots]));
  const ends = wanted.flatMap(({ slots }) => [slots[0], slots.at(-1)]);

  const found = [];
  let batch;
  do {
    const rest = grounds.clone().select(...columns, 'nameKey');
    if (batch)
      rest.whereRaw('(??) > (?, ?)', [BY_NAME, ...BY_NAME.map((key) => batch.at(-1)[key])]);
    batch = await tryFirstSlots(db, rest, wanted).select(...columns, 'nameKey');
    const busy = await busyAt(
      db,
      batch.filter((row) => row.isTaken).map(({ id }) => id),
      ends,
    );
    for (const ground of batch) {
      const slots = slotsByHours.get(hoursKeyOf(ground));
      ground.freeSlot = ground.isTaken
        ? slots.find((slot) => isFree(slot, busy.get(ground.id), when.now))
        : slots[0];
      if (ground.freeSlot) found.push(ground);
    }
  } while (batch.length === BATCH && found.length < MAX_GROUNDS_LISTED);
  return found.slice(0, MAX_GROUNDS_LISTED);
}
