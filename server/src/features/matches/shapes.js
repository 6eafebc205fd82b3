import {
  arrayOf,
  boolean,
  extend,
  integer,
  maybeInteger,
  maybeString,
  nullable,
  shape,
  string,
} from '../../http/shapes.js';
import { badgeShape } from '../access/badges.js';
import { personShape } from '../users/shapes.js';

// A side that is only a name is `{id: null, name}`.
const sideShape = extend(badgeShape, { id: maybeString });

export const fixtureShape = shape({
  id: string,
  homeTeamId: maybeString,
  awayTeamId: maybeString,
  homeTeam: sideShape,
  awayTeam: nullable(sideShape),
  sport: string,
  startAt: string,
  groundId: maybeString,
  groundName: maybeString,
  locationText: maybeString,
  status: string,
  homeScore: maybeInteger,
  awayScore: maybeInteger,
});

export const memberMatchShape = extend(fixtureShape, {
  minimum: integer,
  homeReady: boolean,
  awayReady: boolean,
  homeCleared: boolean,
  awayCleared: boolean,
  homeYesCount: integer,
  awayYesCount: integer,
  viewer: shape({ teamIds: arrayOf(string), ledTeamIds: arrayOf(string) }),
  myAnswer: nullable(shape({ teamId: string, state: string, note: maybeString })),
});

const availabilityShape = extend(personShape, {
  teamId: string,
  role: string,
  state: maybeString,
  note: maybeString,
  updatedAt: maybeString,
});

// `type` is ready_marked, ready_taken_back, ready_cleared or reminded.
const eventShape = shape({
  type: string,
  teamId: string,
  userId: string,
  displayName: maybeString,
  cause: maybeString,
  yesCount: integer,
  createdAt: string,
});

// What a match has beyond its fixture that outsiders see too.
const publicFields = {
  challengeId: maybeString,
  tournamentId: maybeString,
  format: maybeString,
  minimum: integer,
  completedAt: maybeString,
  correctedAt: maybeString,
};
export const PUBLIC_MATCH_FIELDS = Object.keys(extend(fixtureShape, publicFields).properties);

export const matchShape = extend(memberMatchShape, {
  ...publicFields,
  note: maybeString,
  booked: boolean,
  bookedGroundName: maybeString,
  scoredByName: maybeString,
  cancelReason: maybeString,
  availability: arrayOf(availabilityShape),
  ratings: arrayOf(shape({ raterTeamId: string, level: string })),
  history: arrayOf(eventShape),
  clashes: arrayOf(fixtureShape),
});
