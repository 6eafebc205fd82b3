import { subjectOf } from '#rules/notices.js';

/** The screen for each kind of subject, and the param that takes its id. */
const SCREENS = {
  team: { name: 'TeamDetail', param: 'teamId' },
  challenge: { name: 'ChallengeDetail', param: 'challengeId' },
  match: { name: 'MatchDetail', param: 'matchId' },
  wanted: { name: 'Wanted', param: 'matchId' },
  conversation: { name: 'Conversation', param: 'conversationId' },
  tournament: { name: 'TournamentDetail', param: 'tournamentId' },
  ground: { name: 'OwnerGround', param: 'groundId' },
  booking: { name: 'BookingDetail', param: 'bookingId' },
};

/** The part of its screen that a type of notice is about. */
const PARTS = { join_requested: { tab: 'requests' } };

/** `{name, params}`. A subject with no screen of its own is read in the inbox. */
export function routeOf(notice) {
  const { kind, id } = subjectOf(notice);
  if (!SCREENS[kind] || !id) return { name: 'Inbox' };
  const { name, param } = SCREENS[kind];
  return { name, params: { [param]: id, ...PARTS[notice.type] } };
}

/** Whether this navigation route is the screen that the notice would open. */
export function showsSubject(route, notice) {
  const { name, params } = routeOf(notice);
  const param = SCREENS[subjectOf(notice).kind]?.param;
  return route?.name === name && route.params?.[param] === params?.[param];
}

/** What a notice goes by in the system's tray, where it replaces one of the same topic. */
export const tagOf = (notice) => notice.topic ?? notice.id;
