import {
  arrayOf,
  boolean,
  extend,
  integer,
  maybeInteger,
  maybeString,
  nullable,
  number,
  shape,
  string,
} from '../../http/shapes.js';
import { badgeShape } from '../access/badges.js';
import { matchBookingShape } from '../grounds/shapes.js';
import { personShape } from '../users/shapes.js';
import { moveShape } from './move-view.js';

// A side that is only a name is `{id: null, name}`.
const sideShape = extend(badgeShape, { id: maybeString });

export const fixtureShape = shape({
  id: string,
  homeTeamId: maybeString,
  awayTeamId: maybeString,
  homeTeam: sideShape,
  awayTeam: nullable(sideShape),
  seriesId: maybeString,
  tournamentId: maybeString,
  sport: string,
  startAt: string,
  groundId: maybeString,
  groundName: maybeString,
  locationText: maybeString,
  // What outsiders get in place of `locationText`.
  cityName: maybeString,
  status: string,
  homeScore: maybeInteger,
  awayScore: maybeInteger,
  // Null until a side reports. Then reported, disputed or agreed, which is final.
  resultState: maybeString,
  finalAt: maybeString,
});

const answerFields = {
  teamId: string,
  state: maybeString,
  note: maybeString,
  // These four are null for the other side's players. `setBy` is the leader who answered for them.
  waiting: nullable(boolean),
  paid: nullable(boolean),
  setBy: maybeString,
  setByName: maybeString,
};

const squadShape = shape({
  teamId: string,
  maxPlayers: maybeInteger,
  fee: maybeString,
  currency: maybeString,
  share: maybeString,
  message: maybeString,
});

export const memberMatchShape = extend(fixtureShape, {
  groundAddress: maybeString,
  minimum: integer,
  // The team that has yet to answer the other's report.
  awaitedTeamId: maybeString,
  // Its booking was cancelled, and it has neither moved nor been booked again since.
  bookingLost: boolean,
  homeReady: boolean,
  awayReady: boolean,
  homeCleared: boolean,
  awayCleared: boolean,
  homeYesCount: integer,
  awayYesCount: integer,
  viewer: shape({
    teamIds: arrayOf(string),
    ledTeamIds: arrayOf(string),
    // The one of `teamIds` that the user plays for without being its member.
    standInFor: maybeString,
  }),
  myAnswer: nullable(shape(answerFields)),
  // What the user had answered before the match got a new time, until they answer again.
  myEarlierState: maybeString,
  // When it last got a new time.
  movedAt: maybeString,
  // The proposal that waits for one side's answer.
  move: nullable(moveShape),
  // Rises with each move, proposal and answer to one.
  moveVersion: integer,
  // For the viewer's own sides only.
  squads: arrayOf(squadShape),
});

const availabilityShape = extend(personShape, {
  ...answerFields,
  // Null for a stand-in, unless they have joined the team since.
  role: maybeString,
  standIn: boolean,
  hasAccount: boolean,
  // Whether it was given on a link's page. Null for the other side's players.
  byLink: nullable(boolean),
  // Rises with each new answer to the match.
  turn: maybeInteger,
  earlierState: maybeString,
  updatedAt: maybeString,
});

// `type` is ready_marked, ready_taken_back, ready_cleared, reminded, moved, or move_ and a
// proposal's state.
const eventShape = shape({
  type: string,
  teamId: string,
  userId: string,
  displayName: maybeString,
  hasAccount: boolean,
  cause: maybeString,
  yesCount: integer,
  createdAt: string,
});

const reportShape = shape({
  teamId: string,
  played: boolean,
  homeScore: maybeInteger,
  awayScore: maybeInteger,
  reason: maybeString,
  userId: maybeString,
  displayName: maybeString,
  reportedAt: string,
});

// What a match has beyond its fixture that outsiders see too.
const publicFields = {
  challengeId: maybeString,
  tournamentName: maybeString,
  tieBreakSide: maybeString,
  format: maybeString,
  minimum: integer,
  completedAt: maybeString,
  correctedAt: maybeString,
};
export const PUBLIC_MATCH_FIELDS = Object.keys(extend(fixtureShape, publicFields).properties);

export const matchShape = extend(memberMatchShape, {
  ...publicFields,
  note: maybeString,
  // These three are null unless it is at a listed ground.
  groundLat: nullable(number),
  groundLng: nullable(number),
  groundActive: nullable(boolean),
  booked: boolean,
  booking: nullable(matchBookingShape),
  // The bookings of the viewer's own sides that still stand where the match was.
  leftBookings: arrayOf(matchBookingShape),
  bookedGroundName: maybeString,
  // Where the booking is the viewer's own team's.
  bookedPrice: maybeString,
  bookedCurrency: maybeString,
  scoredByName: maybeString,
  cancelReason: maybeString,
  availability: arrayOf(availabilityShape),
  reports: arrayOf(reportShape),
  ratings: arrayOf(shape({ raterTeamId: string, level: string })),
  history: arrayOf(eventShape),
  clashes: arrayOf(fixtureShape),
});
