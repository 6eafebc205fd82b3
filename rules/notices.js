import { MINUTE } from './time.js';

/** A notice that replaces one younger than this makes no sound: someone is changing their mind. */
export const QUIET_FOR = 10 * MINUTE;

/** These also go by e-mail or SMS to someone whose app is closed. */
export const URGENT_NOTICES = ['ready_cleared', 'reminder', 'match_cancelled', 'booking_cancelled'];

/** What a notice opens: `{ kind, id }`, the most particular thing that it is about. */
export function subjectOf({
  bookingId,
  tournamentId,
  matchId,
  challengeId,
  teamId,
  conversationId,
}) {
  if (conversationId) return { kind: 'conversation', id: conversationId };
  if (bookingId) return { kind: 'booking', id: bookingId };
  if (tournamentId) return { kind: 'tournament', id: tournamentId };
  if (matchId) return { kind: 'match', id: matchId };
  if (challengeId) return { kind: 'challenge', id: challengeId };
  return { kind: 'team', id: teamId };
}

/** Why a yes stopped counting, as in "Hema left the team". */
export const describeCause = (t, cause, player) =>
  t(`notices.cause.${cause}`, { replace: { player: player ?? t('terms.deletedUser') } });

/** A notice's sentence, from its type and params. */
export function describeNotice(t, { type, params }) {
  const actor = params.actor ?? t('terms.deletedUser');
  const player = params.player ?? t('terms.deletedUser');
  const cause = params.cause && describeCause(t, params.cause, player);
  // A newer server may send a type that this build does not know.
  return t([`notices.${type}`, 'notices.unknown'], {
    replace: { ...params, actor, player, cause },
  });
}

// Settings has one switch for each group. The first pattern that a notice's type fits decides.
const GROUP_PATTERNS = {
  teams: /^(join|member|role|team|tournament)_/,
  challenges: /^challenge_/,
  bookings: /^booking_/,
  matches: /./,
};

/** The switches mute pop-ups and e-mail, never the inbox. `email` covers SMS as well. */
export const NOTICE_SWITCHES = ['matches', 'challenges', 'teams', 'bookings', 'chat', 'email'];

export const groupOf = (type) =>
  Object.keys(GROUP_PATTERNS).find((group) => GROUP_PATTERNS[group].test(type));
