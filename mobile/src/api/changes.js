import { matchQuery } from '@tanstack/react-query';
import { keys } from './keys';

/** Stands for the id of a record that is new, or not known: every record of its kind. */
export const ANY = null;

// A change of roster can end access, and a block hides messages.
const CHAT = [keys.conversations, keys.anyMessages];

// Whatever settles a notice lowers Home's count, and changes the inbox.
const UNREAD = [keys.home, keys.notices];

// A record's key starts with its kind.
const record = (kind, id) => (id ? keys[kind](id) : [kind]);

const postsOf = (matchId) => [record('posts', matchId), keys.wanted];

/**
 * The queries that a changed record leaves out of date, whether this device wrote it or the server
 * announced it. The kinds are those of the server's `changed` event.
 */
export const INVALIDATES = {
  me: () => [keys.me, keys.usernameChecks, keys.anyTeam, keys.anyMatch],
  // A team's name and roles also show in its matches, challenges and tournaments, and its squad sees its bookings.
  team: (id) => [
    record('team', id),
    keys.teams,
    keys.anyLinks,
    keys.anyMatch,
    ...postsOf(ANY),
    keys.challenges,
    keys.bookings,
    record('tournament', ANY),
    ...UNREAD,
    ...CHAT,
  ],
  calendar: () => [keys.anyCalendar],
  challenge: () => [
    keys.challenges,
    keys.anyTeam,
    keys.conversations,
    keys.anyConversationId,
    ...UNREAD,
  ],
  // A team's booking leads to the match that it holds, and a challenge says how its match stands.
  match: (id) => [
    record('match', id),
    ...postsOf(id),
    keys.challenges,
    keys.anyTeam,
    keys.bookings,
    keys.conversations,
    ...UNREAD,
  ],
  wanted: (matchId) => [...postsOf(matchId), ...UNREAD],
  conversation: () => [keys.conversations, keys.home],
  messages: (id) => [record('messages', id), keys.conversations],
  blocked: () => [keys.blocked, keys.home, ...CHAT],
  notices: () => UNREAD,
  // A ground's name and photo also show in its bookings.
  ground: (id) => [record('ground', id), keys.grounds, keys.bookings],
  booking: () => [keys.bookings, ...UNREAD],
  tournament: (id) => [record('tournament', id), keys.tournaments, ...UNREAD],
};

/** What a teammate's answer leaves out of date. Home waits until a screen shows its counts. */
export const showingAnswers = (matchId) => [keys.match(matchId), keys.anyTeam];

/** `changes` gives the id of each kind of record that changed, such as `{team: id, match: ANY}`. */
export function invalidate(queryClient, changes) {
  const queryKeys = Object.entries(changes).flatMap(([kind, id]) => INVALIDATES[kind](id));
  // One pass, since a query that two keys cover would start its fetch twice.
  queryClient.invalidateQueries({
    predicate: (query) => queryKeys.some((queryKey) => matchQuery({ queryKey }, query)),
  });
}
