import { arrayOf, integer, maybeString, nullable, shape } from '../../http/shapes.js';
import { challengeShape } from '../challenges/shapes.js';
import { bookingShape } from '../grounds/shapes.js';
import { fixtureShape, memberMatchShape } from '../matches/shapes.js';
import { tournamentCardShape } from '../tournaments/shapes.js';
import { homeOf } from './queries.js';

const homeShape = shape({
  matches: arrayOf(memberMatchShape),
  // A series' weeks after its next. Home hides them, but reminders and clashes need them.
  laterWeeks: arrayOf(memberMatchShape),
  lastResult: nullable(memberMatchShape),
  awaitingResult: arrayOf(memberMatchShape),
  // For leaders: a report to confirm, or a dispute.
  awaitingAgreement: arrayOf(memberMatchShape),
  awaitingRating: arrayOf(fixtureShape),
  challenges: arrayOf(challengeShape),
  bookings: arrayOf(bookingShape),
  tournaments: arrayOf(tournamentCardShape),
  unreadChatCount: integer,
  unreadCount: integer,
  unreadChangesAt: maybeString,
  requestCount: integer,
  invitationCount: integer,
  teamCount: integer,
  ledTeamCount: integer,
});

export function homeRoutes(app, { db, clock, config }) {
  app.get(
    '/home',
    { schema: { summary: 'My next matches and what awaits me', response: { 200: homeShape } } },
    (request) => homeOf(db, request.userId, clock.now(), config.timeZone),
  );
}
