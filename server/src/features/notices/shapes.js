import { anyObject, maybeString, shape, string } from '../../http/shapes.js';

export const noticeShape = shape({
  id: string,
  type: string,
  teamId: maybeString,
  opponentId: maybeString,
  challengeId: maybeString,
  matchId: maybeString,
  groundId: maybeString,
  bookingId: maybeString,
  tournamentId: maybeString,
  // A later notice of the same topic replaces this one.
  topic: maybeString,
  params: anyObject,
  createdAt: string,
  readAt: maybeString,
});
