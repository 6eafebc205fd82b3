import { randomUUID } from 'node:crypto';
import { hoursOf } from '#rules/fixtures.js';
import { gapsIn, overlaps } from '#rules/slots.js';
import { engineOf, inBatches } from '../../db/database.js';
import { drawnFixtures } from '../access/tournaments.js';
import { busyDuring } from './busy.js';
import { groundChanged, readGround } from './ground.js';

const extentOf = (spans) => ({ startAt: spans[0].startAt, endAt: spans.at(-1).endAt });

/** Blocks what is free of a tournament's hours, at its locked ground: all, or the gaps `around` a span. */
async function blockGaps({ db, now }, { id: tournamentId, groundId, name, minutesApart }, around) {
  const hours = hoursOf(await drawnFixtures(db, tournamentId), minutesApart, now);
  if (hours.length === 0) return;
  const busy = await busyDuring(db, groundId, extentOf(hours));
  const blocks = hours
    .flatMap((span) => gapsIn(span, busy))
    .filter((gap) => !around || overlaps(gap, around))
    .map((gap) => ({ ...gap, id: randomUUID(), groundId, tournamentId, reason: name }));
  for (const batch of inBatches(blocks)) await db('slot_blocks').insert(batch);
}

/** Lays a locked tournament's blocks afresh, after a change to its fixtures or its ground. */
export async function settleFixtureBlocks(work, tournament) {
  const { db } = work;
  const blocks = () => db('slot_blocks').where({ tournamentId: tournament.id });
  const isWanted = tournament.blocksGround && tournament.groundId && !tournament.cancelledAt;
  const groundIds = new Set(await blocks().pluck('groundId'));
  if (isWanted) groundIds.add(tournament.groundId);
  if (groundIds.size === 0) return;
  // Some callers are past grounds in the order of locks. A deadlock is retried.
  await engineOf(db).lockRows(db, 'grounds', [...groundIds]);
  await blocks().delete();
  if (isWanted) await blockGaps(work, tournament);
  for (const id of groundIds) groundChanged(work, await readGround(db, id));
}

/** A booking that stood in a tournament's way leaves its slot to that, and not to the next booker. */
export async function blockFreedSlot(work, booking) {
  const where = { groundId: booking.groundId, blocksGround: true, cancelledAt: null };
  for (const tournament of await work.db('tournaments').where(where)) {
    await blockGaps(work, tournament, booking);
  }
}

/** The confirmed bookings that overlap any of `hours`, each with who made it. For the owner's eyes. */
export async function bookingsDuring(db, groundId, hours) {
  if (hours.length === 0) return [];
  const ids = (await busyDuring(db, groundId, extentOf(hours)))
    .filter((span) => span.kind === 'booking' && hours.some((each) => overlaps(each, span)))
    .map(({ id }) => id);
  return db('bookings')
    .leftJoin('users', 'users.id', 'bookings.userId')
    .whereIn('bookings.id', ids)
    .orderBy('startAt')
    .select('bookings.id', 'startAt', 'endAt')
    .select({ name: db.raw('coalesce(??, ??)', ['customerName', 'users.displayName']) });
}
