import { MINUTE } from './time.js';

/** A notice that replaces one younger than this makes no sound: someone is changing their mind. */
export const QUIET_FOR = 10 * MINUTE;

/**
 * Every type of notice that the inbox holds.
 * - `unreadWhile`: it counts as unread only while all of these hold. The conditions are in the
 *   server's `notices/unread.js`, and those of a team are about the reader's own.
 * - `urgent`: it also goes by e-mail or SMS to someone whose app is closed.
 */
export const NOTICE_TYPES = {
  join_requested: { unreadWhile: ['leader'] },
  join_approved: { unreadWhile: ['member'] },
  join_declined: { unreadWhile: ['outsider'] },
  member_left: { unreadWhile: ['leader'] },
  member_removed: { unreadWhile: ['outsider'] },
  role_changed_captain: { unreadWhile: ['member'] },
  role_changed_vice_captain: { unreadWhile: ['member'] },
  role_changed_player: { unreadWhile: ['member'] },
  team_archived: { unreadWhile: [] },

  challenge_received: { unreadWhile: ['leader', 'ourTurn'] },
  challenge_countered: { unreadWhile: ['leader', 'ourTurn'] },
  challenge_rejected: { unreadWhile: ['leader'] },
  challenge_cancelled: { unreadWhile: ['leader'] },

  match_scheduled: { unreadWhile: ['member', 'upcoming', 'unanswered'] },
  reminder: { unreadWhile: ['member', 'upcoming', 'undecided'], urgent: true },
  match_cancelled: { unreadWhile: ['member'], urgent: true },
  ready_cleared: { unreadWhile: ['leader', 'upcoming', 'notReady'], urgent: true },
  minimum_reached: { unreadWhile: ['leader', 'upcoming', 'notReady', 'enough'] },
  not_ready_yet: { unreadWhile: ['leader', 'upcoming', 'notReady', 'enough'] },
  still_short: { unreadWhile: ['leader', 'upcoming', 'notReady', 'short'] },
  yes_dropped: { unreadWhile: ['leader', 'upcoming'] },
  yes_restored: { unreadWhile: ['leader', 'upcoming'] },
  opponent_ready: { unreadWhile: ['leader', 'upcoming'] },
  opponent_not_ready: { unreadWhile: ['leader', 'upcoming'] },
  result_needed: { unreadWhile: ['leader', 'unscored'] },
  result_entered: { unreadWhile: ['leader'] },
  result_corrected: { unreadWhile: ['leader'] },

  booking_made: { unreadWhile: ['booked'] },
  booking_given_up: { unreadWhile: [] },
  booking_cancelled: { unreadWhile: [], urgent: true },

  tournament_entered: { unreadWhile: ['member', 'entered'] },
  tournament_won: { unreadWhile: ['member'] },
};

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
