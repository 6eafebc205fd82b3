import { URL_SCHEME, bookingPath, matchPath, webLink } from '#rules/links.js';
import { MATCH_LENGTH } from '#rules/matches.js';
import { sidesOf } from '#rules/sides.js';
import { waitsBehind } from '#rules/squads.js';
import { contained } from '#rules/text.js';
import { plus } from '#rules/time.js';

// Calendars are kept on other people's servers, so an event holds no person's name, note or payment.

const placeOf = ({ groundName, address, locationText }) =>
  contained([groundName, address, locationText].filter(Boolean).join(', ')) || null;

function toEvent({ t, config }, event) {
  const { uid, moves, isCancelled, title, hint, path, start, end, location } = event;
  const url = webLink(config.publicUrl, path);
  return {
    start,
    end,
    location,
    // Not the server's host, which may change.
    id: `${uid}@${URL_SCHEME}`,
    // Nothing moves or comes back once it is cancelled, so this only rises.
    sequence: moves + Number(isCancelled),
    status: isCancelled ? 'CANCELLED' : 'CONFIRMED',
    // For calendars that draw a cancelled event like any other.
    summary: isCancelled ? t('calendar.cancelled', { title }) : title,
    description: `${hint}\n${url}`,
    url,
  };
}

export function matchEvent(context, match) {
  const { t } = context;
  const [first, second] = sidesOf(match).map(({ team }) => team.name);
  const sport = t(`terms.sport.${match.sport}`);
  const title = t(second ? 'calendar.fixture' : 'calendar.alone', { first, second, sport });
  const isCancelled = match.status === 'cancelled';
  const isWaiting = !isCancelled && waitsBehind(match.yesesBefore, match.maxPlayers);
  return toEvent(context, {
    uid: `match-${match.id}`,
    moves: match.moveVersion,
    isCancelled,
    title: isWaiting ? t('calendar.waiting', { title }) : title,
    hint: t('calendar.matchHint'),
    path: matchPath(match.id),
    start: match.startAt,
    end: plus(match.startAt, MATCH_LENGTH),
    location: placeOf(match),
  });
}

export const bookingEvent = (context, booking) =>
  toEvent(context, {
    uid: `booking-${booking.firstBookingId ?? booking.id}`,
    moves: booking.moveCount,
    isCancelled: booking.status !== 'confirmed',
    title: context.t('calendar.booking', { ground: booking.groundName }),
    hint: context.t('calendar.bookingHint'),
    path: bookingPath(booking.id),
    start: booking.startAt,
    end: booking.endAt,
    location: placeOf(booking),
  });
