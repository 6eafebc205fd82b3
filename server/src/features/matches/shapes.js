import {
  arrayOf,
  boolean,
  extend,
  integer,
  maybeInteger,
  maybeString,
  shape,
  string,
} from '../../http/shapes.js';
import { badgeShape } from '../access/badges.js';
import { personShape } from '../users/shapes.js';

export const fixtureShape = shape({
  id: string,
  homeTeamId: string,
  awayTeamId: string,
  homeTeam: badgeShape,
  awayTeam: badgeShape,
  sport: string,
  startAt: string,
  groundId: maybeString,
  groundName: maybeString,
  locationText: maybeString,
  status: string,
  homeScore: maybeInteger,
  awayScore: maybeInteger,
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

export const matchShape = extend(fixtureShape, {
  challengeId: maybeString,
  tournamentId: maybeString,
  format: maybeString,
  minimum: integer,
  completedAt: maybeString,
  correctedAt: maybeString,
  // The rest is for the two squads only.
  note: maybeString,
  booked: boolean,
  bookedGroundName: maybeString,
  homeReady: boolean,
  awayReady: boolean,
  scoredByName: maybeString,
  cancelReason: maybeString,
  availability: arrayOf(availabilityShape),
  ratings: arrayOf(shape({ raterTeamId: string, level: string })),
  history: arrayOf(eventShape),
  clashes: arrayOf(fixtureShape),
  viewer: shape({ teamIds: arrayOf(string), ledTeamIds: arrayOf(string) }),
});
