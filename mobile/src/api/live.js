import { SECOND } from '#rules/time.js';
import { keys } from './keys';
import { createRefresher } from './refresher';
import { listen, openSocket } from './socket';

// A change of roster can end access, or be a deletion that erased messages.
const CHAT = [keys.conversations, keys.anyMessages];

// Whatever settles a notice lowers Home's count, and changes the inbox.
const UNREAD = [keys.home, keys.notices];

/** The queries that each kind of `changed` event can leave out of date. */
const AFFECTED = {
  me: () => [keys.me, keys.anyTeam, keys.anyMatch],
  // A team's name and roles also show in its matches and challenges.
  team: (id) => [keys.team(id), keys.teams, keys.anyMatch, keys.challenges, ...UNREAD, ...CHAT],
  challenge: () => [keys.challenges, keys.conversations, keys.anyConversationId, ...UNREAD],
  match: (id) => [keys.match(id), keys.anyTeam, keys.conversations, ...UNREAD],
  conversation: () => [keys.conversations, keys.home],
  notices: () => UNREAD,
  ground: (id) => [keys.ground(id), keys.grounds],
  booking: () => [keys.bookings, ...UNREAD],
  tournament: (id) => [keys.tournament(id), keys.tournaments, ...UNREAD],
};

const EVERYTHING = [[]];
const HEAD_START = SECOND;

let headStart;

/**
 * A read made before the socket listens has to be made again, as a change may fall between the
 * two. So the first reads wait for it, briefly, while their screens show the kept copy.
 */
export const afterHeadStart = () => headStart;

/** Keeps the account's queries in step with the server. Returns a function that stops. */
export function startLiveUpdates(account) {
  const { refresh, stop } = createRefresher(account.queryClient);
  let reading = false;
  let release;
  headStart = new Promise((resolve) => (release = resolve));
  const timer = setTimeout(startReading, HEAD_START);

  function startReading() {
    reading = true;
    clearTimeout(timer);
    release();
  }

  const stops = [
    listen('connect', () => (reading ? refresh(EVERYTHING) : startReading())),
    listen('connect_error', startReading),
    // A newer server may send a kind that this build does not know.
    listen('changed', ({ kind, id }) => refresh(AFFECTED[kind]?.(id) ?? [])),
    listen('notice:new', () => refresh(AFFECTED.notices())),
    listen('message:new', () => refresh(AFFECTED.conversation())),
    openSocket(account),
    startReading,
    stop,
  ];
  return () => stops.forEach((stopOne) => stopOne());
}
