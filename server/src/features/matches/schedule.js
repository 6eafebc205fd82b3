import { whyNotStartAt } from '#rules/matches.js';
import { fromMinor } from '#rules/money.js';
import { problem } from '#rules/problems.js';
import { enforce } from '../../services/refusal.js';
import { matchHeldBy } from '../access/booked.js';
import { lockTeam, requireLeader } from '../access/members.js';
import { requirePlace } from '../grounds/place.js';
import { countToday } from '../limits/daily.js';
import { requireRoom } from './create.js';
import { createOwnMatch, startSeries } from './series.js';
import { squadColumns } from './squad.js';

/** What a match takes from the team's booking: its ground, and its price unless a fee was given. */
async function fromBooking({ db }, team, { bookingId, startAt, groundId, fee }) {
  const booking = await db('bookings')
    .where({ id: bookingId, teamId: team.id, status: 'confirmed', ...(groundId && { groundId }) })
    .where('startAt', '<=', startAt)
    .where('endAt', '>', startAt)
    .first();
  enforce(!booking && problem('booking_not_for_match'), 'bookingId');
  const asked = await matchHeldBy(db, booking.id);
  enforce(asked && problem('booking_has_match', { matchId: asked.id }));
  const { currency } = booking;
  const price = fromMinor(booking.priceMinor, currency);
  return { groundId: booking.groundId, currency, fee: fee === undefined ? price : fee };
}

/** A leader schedules the team's own match, once or every week. Gives the first match's id. */
export async function scheduleMatch(work, input, { timeZone, currency }) {
  const { startAt, repeat } = input;
  const team = await lockTeam(work, input.teamId);
  requireLeader(team, work.userId);
  enforce(team.hiddenAt && problem('team_hidden'));
  enforce(whyNotStartAt(startAt, work.now), 'startAt');
  await requireRoom(work, team, { weekly: Boolean(repeat) });
  const terms = {
    currency,
    ...input,
    ...(input.bookingId && (await fromBooking(work, team, input))),
  };
  const place = await requirePlace(work, team.sport, terms);
  await countToday(work, 'matches', team.id);

  const { opponentName: awayName = null } = terms;
  const plan = { awayName, ...place, ...squadColumns(work, team, terms) };
  const match = repeat
    ? await startSeries(work, team, plan, startAt, timeZone)
    : await createOwnMatch(work, team, plan, { startAt });
  return match.id;
}
