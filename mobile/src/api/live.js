import { SECOND } from '#rules/time.js';
import { INVALIDATES, showingAnswers } from './changes';
import { createRefresher } from './refresher';
import { listen, openSocket } from './socket';

const EVERYTHING = [[]];
const HEAD_START = SECOND;

let headStart;
let refresher;

/** Refetches these queries as a change on the server would. */
export const refreshLive = (queryKeys) => refresher.refresh(queryKeys);

/**
 * A read made before the socket listens has to be made again, as a change may fall between the
 * two. So the first reads wait for it, briefly, while their screens show the kept copy.
 */
export const afterHeadStart = () => headStart;

/** Keeps the account's queries in step with the server. Returns a function that stops. */
export function startLiveUpdates(account) {
  refresher = createRefresher(account.queryClient);
  const { refresh, stop } = refresher;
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
    listen('changed', ({ kind, id, answersOnly }) =>
      refresh(answersOnly ? showingAnswers(id) : (INVALIDATES[kind]?.(id) ?? [])),
    ),
    listen('notice:new', () => refresh(INVALIDATES.notices())),
    listen('message:new', () => refresh(INVALIDATES.conversation())),
    openSocket(account),
    startReading,
    stop,
  ];
  return () => stops.forEach((stopOne) => stopOne());
}
