import { MINUTE } from './time.js';

/** A notice that replaces one younger than this makes no sound: someone is changing their mind. */
export const QUIET_FOR = 10 * MINUTE;

/** How long an urgent notice waits, so that those that follow it go in the same mail. */
export const MAIL_WAIT = MINUTE;

/** The switches in Settings mute pop-ups and e-mail, never the inbox. `email` covers SMS as well. */
export const NOTICE_SWITCHES = ['matches', 'challenges', 'teams', 'bookings', 'chat', 'email'];

const TEAM = { switch: 'teams', subject: 'team' };
const CHALLENGE = { switch: 'challenges', subject: 'challenge' };
const MATCH = { switch: 'matches', subject: 'match' };
// It opens what a match has posted, which outsiders may see too.
const OFFER = { switch: 'matches', subject: 'wanted', idField: 'matchId' };
const BOOKING = { switch: 'bookings', subject: 'booking' };
const GROUND = { switch: 'bookings', subject: 'ground' };
const TOURNAMENT = { switch: 'teams', subject: 'tournament' };
const REQUEST = { urgent: true, fromStrangers: true };
const QUESTION = { urgent: true, asks: true };
const FOR_NAME = { urgent: true, passedOn: true };

/**
 * Every type of notice that the inbox holds.
 * - `switch`: the one that mutes it.
 * - `subject`: the kind of record that it opens. A `match` is the one in its `matchId`, and so on,
 *   unless `idField` names another.
 * - `unreadWhile`: it counts as unread only while all of these hold. The conditions are in the
 *   server's `notices/unread.js`, and those of a team are about the reader's own.
 * - `urgent`: it also goes by e-mail or SMS to someone whose app is closed.
 * - `asks`: its mail has the reader's personal link, to answer with.
 * - `passedOn`: a leader gets it for a player who is only a name, besides their own news of the match.
 * - `fromStrangers`: anyone can cause it, so it may take only part of the reader's mail for a day.
 */
export const NOTICE_TYPES = {
  join_requested: { ...TEAM, ...REQUEST, unreadWhile: ['leader'] },
  join_approved: { ...TEAM, unreadWhile: ['member'] },
  join_declined: { ...TEAM, unreadWhile: ['outsider'] },
  invitation_received: { ...TEAM, ...REQUEST, unreadWhile: ['invitationOpen'] },
  invitation_accepted: { ...TEAM, unreadWhile: ['leader'] },
  invitation_declined: { ...TEAM, unreadWhile: ['leader'] },
  member_left: { ...TEAM, unreadWhile: ['leader'] },
  member_removed: { ...TEAM, unreadWhile: ['outsider'] },
  teammate_removed: { ...TEAM, unreadWhile: ['leader'] },
  member_restored: { ...TEAM, unreadWhile: ['member'] },
  request_restored: { ...TEAM, unreadWhile: ['requested'] },
  role_changed_captain: { ...TEAM, unreadWhile: ['member'] },
  role_changed_vice_captain: { ...TEAM, unreadWhile: ['member'] },
  role_changed_player: { ...TEAM, unreadWhile: ['member'] },
  team_archived: { ...TEAM, unreadWhile: [] },

  challenge_received: { ...CHALLENGE, ...REQUEST, unreadWhile: ['leader', 'ourTurn'] },
  challenge_countered: { ...CHALLENGE, ...REQUEST, unreadWhile: ['leader', 'ourTurn'] },
  challenge_rejected: { ...CHALLENGE, unreadWhile: ['leader'] },
  counter_rejected: { ...CHALLENGE, unreadWhile: ['leader'] },
  counter_withdrawn: { ...CHALLENGE, unreadWhile: ['leader'] },
  challenge_cancelled: { ...CHALLENGE, unreadWhile: ['leader'] },

  match_scheduled: { ...MATCH, ...QUESTION, unreadWhile: ['member', 'upcoming', 'unanswered'] },
  reminder: { ...MATCH, ...QUESTION, unreadWhile: ['member', 'upcoming', 'undecided'] },
  match_cancelled: { ...MATCH, unreadWhile: ['member'], urgent: true },
  match_moved: { ...MATCH, ...QUESTION, unreadWhile: ['member', 'upcoming'] },
  move_proposed: { ...MATCH, unreadWhile: ['leader', 'upcoming', 'moveWaits'], urgent: true },
  move_rejected: { ...MATCH, unreadWhile: ['leader', 'upcoming'], urgent: true },
  move_cancelled: { ...MATCH, unreadWhile: ['leader', 'upcoming'] },
  series_stopped: { ...MATCH, subject: 'team', unreadWhile: ['leader'] },
  answer_set: { ...MATCH, unreadWhile: ['member', 'upcoming', 'setByOther'] },
  place_won: { ...MATCH, ...QUESTION, unreadWhile: ['member', 'upcoming', 'saidYes'] },
  place_lost: { ...MATCH, ...QUESTION, unreadWhile: ['member', 'upcoming', 'saidYes'] },
  name_place_won: { ...MATCH, ...FOR_NAME, unreadWhile: ['leader', 'upcoming', 'nameSaidYes'] },
  name_place_lost: { ...MATCH, ...FOR_NAME, unreadWhile: ['leader', 'upcoming', 'nameSaidYes'] },
  stand_in_seated: { ...MATCH, ...QUESTION, unreadWhile: ['member', 'upcoming'] },
  // The match may no longer be theirs to open.
  stand_in_released: { ...MATCH, subject: 'team', unreadWhile: ['upcoming'], urgent: true },
  ready_cleared: { ...MATCH, unreadWhile: ['leader', 'upcoming', 'notReady'], urgent: true },
  minimum_reached: { ...MATCH, unreadWhile: ['leader', 'upcoming', 'notReady', 'enough'] },
  not_ready_yet: { ...MATCH, unreadWhile: ['leader', 'upcoming', 'notReady', 'enough'] },
  still_short: { ...MATCH, unreadWhile: ['leader', 'upcoming', 'notReady', 'short'] },
  yes_dropped: { ...MATCH, unreadWhile: ['leader', 'upcoming'] },
  yes_restored: { ...MATCH, unreadWhile: ['leader', 'upcoming'] },
  opponent_ready: { ...MATCH, unreadWhile: ['leader', 'upcoming'] },
  opponent_not_ready: { ...MATCH, unreadWhile: ['leader', 'upcoming'] },
  result_needed: { ...MATCH, unreadWhile: ['leader', 'unscored'] },
  result_entered: { ...MATCH, unreadWhile: ['member'] },
  result_corrected: { ...MATCH, unreadWhile: ['member'] },
  result_to_confirm: { ...MATCH, unreadWhile: ['leader', 'reportAwaited'] },
  result_agreed: { ...MATCH, unreadWhile: ['member'] },
  result_disputed: { ...MATCH, unreadWhile: ['member', 'disputed'] },

  player_offered: { ...OFFER, ...REQUEST, unreadWhile: ['leader', 'upcoming'] },
  opponent_offered: { ...OFFER, ...REQUEST, unreadWhile: ['leader', 'upcoming'] },
  opponent_accepted: { ...MATCH, unreadWhile: ['member', 'upcoming'], urgent: true },
  opponent_found: { ...MATCH, unreadWhile: ['member', 'upcoming'] },
  offer_declined: { ...OFFER, unreadWhile: [] },
  offer_closed: { ...OFFER, unreadWhile: [] },
  offer_match_cancelled: { ...OFFER, unreadWhile: [] },
  offer_clashed: { ...OFFER, unreadWhile: ['upcoming'] },
  // Urgent, since an accept would commit them to a time that they never chose.
  offer_match_moved: { ...OFFER, ...REQUEST, unreadWhile: ['upcoming'] },

  booking_made: { ...BOOKING, unreadWhile: ['booked'] },
  booking_given_up: { ...BOOKING, unreadWhile: [] },
  booking_cancelled: { ...BOOKING, unreadWhile: [], urgent: true },
  team_booking_cancelled: { ...BOOKING, unreadWhile: ['member'] },
  booking_address_changed: { ...BOOKING, unreadWhile: ['booked'], urgent: true },
  booking_match_moved: { ...BOOKING, unreadWhile: ['booked'], urgent: true },
  booking_match_cancelled: { ...BOOKING, unreadWhile: ['booked'], urgent: true },
  match_placed: { ...MATCH, unreadWhile: ['member', 'upcoming'] },
  match_place_erased: { ...MATCH, unreadWhile: ['member', 'upcoming', 'noPlace'] },
  match_booking_lost: { ...MATCH, unreadWhile: ['leader', 'upcoming', 'sameGround'], urgent: true },
  match_ground_closed: {
    ...MATCH,
    unreadWhile: ['leader', 'upcoming', 'groundClosed'],
    urgent: true,
  },

  tournament_entered: { ...TOURNAMENT, unreadWhile: ['leader', 'invited'] },
  entry_requested: { ...TOURNAMENT, unreadWhile: ['entryWaits'] },
  entry_accepted: { ...TOURNAMENT, unreadWhile: [] },
  entry_confirmed: { ...TOURNAMENT, unreadWhile: ['member'] },
  entry_declined: { ...TOURNAMENT, unreadWhile: ['leader'] },
  entry_removed: { ...TOURNAMENT, unreadWhile: ['member'] },
  entry_withdrawn: { ...TOURNAMENT, unreadWhile: [] },
  tournament_moved: { ...TOURNAMENT, unreadWhile: ['member'] },
  tournament_cancelled: { ...TOURNAMENT, unreadWhile: ['member'] },
  tournament_drawn: { ...TOURNAMENT, unreadWhile: ['member'] },
  tournament_redrawn: { ...TOURNAMENT, switch: 'matches', unreadWhile: ['member'], urgent: true },
  tournament_won: { ...TOURNAMENT, unreadWhile: ['member'] },
  tournament_reinstated: { ...TOURNAMENT, unreadWhile: ['member', 'entered'] },

  team_hidden: { ...TEAM, unreadWhile: ['member'] },
  team_shown: { ...TEAM, unreadWhile: ['member'] },
  ground_hidden: { ...GROUND, unreadWhile: [] },
  ground_shown: { ...GROUND, unreadWhile: [] },
  tournament_hidden: { ...TOURNAMENT, unreadWhile: [] },
  tournament_shown: { ...TOURNAMENT, unreadWhile: [] },
};

/** The app raises these itself, and the inbox never holds them. */
const DEVICE_NOTICE_TYPES = {
  message_received: { switch: 'chat', subject: 'conversation' },
  kick_off_soon: MATCH,
  answer_sent: MATCH,
};

const entryOf = (type) => NOTICE_TYPES[type] ?? DEVICE_NOTICE_TYPES[type];

export const switchOf = (type) => entryOf(type).switch;

/** What a notice opens: `{ kind, id }`. Both are missing for a type that only a newer server knows. */
export function subjectOf(notice) {
  const { subject: kind, idField = `${kind}Id` } = entryOf(notice.type) ?? {};
  return kind ? { kind, id: notice[idField] } : {};
}

/** Why a yes stopped counting, as in "Hema left the team". */
export const describeCause = (t, cause, player) =>
  t(`notices.cause.${cause}`, { replace: { player: player ?? t('terms.deletedUser') } });

/** Which of a sentence's wordings fits, such as that for several weeks or for no opponent. */
function contextOf({ following, placeOnly, groundHidden, opponent, startDate, endDate }) {
  if (startDate && startDate === endDate) return 'day';
  if (following) return 'following';
  if (placeOnly) return 'place';
  if (groundHidden) return 'hidden';
  return opponent ? undefined : 'alone';
}

function describeResult(t, { scored, conceded }) {
  if (scored === undefined) return undefined;
  const key = scored === null ? 'notPlayed' : 'score';
  return t(`notices.result.${key}`, { replace: { scored, conceded } });
}

/** Adds who cancelled and why. A reason is erased with its writer's account. */
function explainCancellation(t, sentence, params) {
  const key = ['reason', 'teamClosed', 'walkover'].find((name) => params[name]);
  return key ? t(`notices.cancelled.${key}`, { replace: { ...params, sentence } }) : sentence;
}

/** A notice's sentence, from its type and params. */
export function describeNotice(t, { type, params }) {
  const actor = params.actor ?? t('terms.deletedUser');
  const player = params.player ?? t('terms.deletedUser');
  const cause = params.cause && describeCause(t, params.cause, player);
  const state = params.state && t(`terms.answer.${params.state}`);
  const result = describeResult(t, params);
  // A newer server may send a type that this build does not know.
  const sentence = t([`notices.${type}`, 'notices.unknown'], {
    context: result ? 'stated' : contextOf(params),
    replace: { ...params, actor, player, cause, state, result },
  });
  if (type === 'booking_cancelled' && params.reason) {
    return t('notices.cancelled.byGround', { replace: { ...params, sentence } });
  }
  return ['match_cancelled', 'tournament_cancelled'].includes(type)
    ? explainCancellation(t, sentence, { ...params, actor })
    : sentence;
}
