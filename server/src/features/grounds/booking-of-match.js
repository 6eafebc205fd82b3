import { fromMinor } from '#rules/money.js';
import { memberTeamIdsOf } from '#rules/stand-ins.js';
import { prepared } from '../../db/prepared.js';
import { heldMatchId } from '../access/booked.js';
import { leftByLaterWeeks } from './booking-ties.js';

const tiedTo = prepared((db, { matchId }) =>
  db('bookings')
    .join('grounds', 'grounds.id', 'bookings.groundId')
    .join('users', 'users.id', 'bookings.userId')
    .where({ matchId })
    .orderBy(['bookings.createdAt', 'bookings.id'])
    .select('bookings.*', 'ownerId', heldMatchId(db).as('holds'))
    .select({ groundName: 'grounds.name', bookedByName: 'users.displayName' }),
);

/** What a match's squads see of its bookings. The price is for the team that booked. */
export async function bookingsOfMatch(db, match, userId, now) {
  const rows = await tiedTo(db, { matchId: match.id });
  const isOurs = (row) => memberTeamIdsOf(match.viewer).includes(row?.teamId);
  const standing = rows.filter(({ status }) => status === 'confirmed');
  const held = standing.find(({ holds }) => holds);
  const leftBookings = standing.filter((row) => !row.holds && row.startAt > now && isOurs(row));
  for (const row of leftBookings) {
    const hasWeeks = match.seriesId && row.userId === userId;
    row.laterCount = hasWeeks ? (await leftByLaterWeeks({ db, now }, row)).length : 0;
  }
  return {
    booked: Boolean(held),
    booking: held ?? null,
    leftBookings,
    bookedGroundName: held?.groundName ?? null,
    bookedPrice: isOurs(held) ? fromMinor(held.priceMinor, held.currency) : null,
    bookedCurrency: isOurs(held) ? held.currency : null,
  };
}
