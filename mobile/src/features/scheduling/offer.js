import { whyNotStartAt } from '#rules/matches.js';
import { rhythmOf, startOfWeek } from '#rules/series.js';
import { tomorrowEvening } from '../../utils/time';
import { rivalIn } from '../matches/rivalIn';

// What the New match form holds before anything is typed.

export const BLANK = {
  against: 'ourselves',
  opponentName: '',
  startAt: null,
  groundId: null,
  locationText: '',
  maxPlayers: '',
  fee: '',
  message: '',
  repeat: null,
};

/** The one of a team's `matches` that kicked off last, or the next if it has played none. */
export function lastOf(matches, now) {
  const latestFirst = [...matches].sort((a, b) => b.startAt.localeCompare(a.startAt));
  return latestFirst.find(({ startAt }) => startAt <= now) ?? latestFirst.at(-1);
}

/** The next time on `model`'s weekday and hour that is not taken by one of the `upcoming`. */
function nextLike(model, { upcoming, now, zone }) {
  // A gap in a running series is a week that was cancelled or moved on purpose.
  if (model.seriesId && upcoming.some(({ seriesId }) => seriesId === model.seriesId)) return null;
  const rhythm = rhythmOf(model.startAt, 0, zone);
  for (let week = 1; ; week++) {
    const startAt = startOfWeek(rhythm, week, zone);
    const taken = upcoming.find((match) => match.startAt === startAt);
    // A series has that hour every week, so this is a match beside it.
    if (taken?.seriesId) return null;
    if (startAt > now && !taken) return whyNotStartAt(startAt, now) ? null : startAt;
  }
}

/** `context` is `{upcoming, now, zone}`. `likeLast` is the time, if it does follow the `last`. */
export function offerAfter(last, context) {
  const startAt = last && nextLike(last, context);
  return {
    ...BLANK,
    startAt: startAt ?? tomorrowEvening(context.now),
    likeLast: startAt,
    groundId: last?.groundId ?? null,
    locationText: last?.locationText ?? '',
  };
}

const typedAmount = (amount) => (Number(amount) ? String(Number(amount)) : '');

export function offerAgain(match, teamId, currency, context) {
  const squad = match.squads.find((each) => each.teamId === teamId);
  const named = [match.homeTeam, match.awayTeam].find((side) => side && !side.id);
  return {
    ...offerAfter(match, context),
    against: rivalIn(match, teamId) ? 'onApp' : named ? 'named' : 'ourselves',
    opponentName: named?.name ?? '',
    maxPlayers: String(squad?.maxPlayers ?? ''),
    fee: squad?.currency === currency ? typedAmount(squad.fee) : '',
    message: squad?.message ?? '',
  };
}

export const offerBooked = ({ startAt, groundId, price }) => ({
  ...BLANK,
  startAt,
  groundId,
  fee: typedAmount(price),
});

/** The form as it was when it sent this request. */
export const offerSent = (request) => ({
  ...Object.fromEntries(Object.keys(BLANK).map((name) => [name, request[name] ?? BLANK[name]])),
  against: request.opponentName ? 'named' : 'ourselves',
});
