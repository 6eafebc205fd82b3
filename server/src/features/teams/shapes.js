import {
  arrayOf,
  boolean,
  extend,
  integer,
  maybeString,
  nullable,
  number,
  shape,
  string,
} from '../../http/shapes.js';
import { badgeShape } from '../access/badges.js';
import { fixtureShape } from '../matches/shapes.js';
import { personShape, placeFields } from '../users/shapes.js';

export const teamCardShape = extend(badgeShape, {
  skill: string,
  description: string,
  bannerUrl: maybeString,
  ...placeFields,
  fairPlayScore: nullable(number),
  ratingsCount: integer,
  createdBy: string,
  createdAt: string,
  archivedAt: maybeString,
  hiddenAt: maybeString,
  memberCount: integer,
  // For the team's leaders only.
  requestCount: integer,
  viewer: shape({ status: maybeString, role: maybeString }),
});

export const teamShape = extend(teamCardShape, {
  // All that its history lists, played or not.
  completedCount: integer,
  // Its own matches with no score too, which `record` leaves out.
  playedCount: integer,
  record: shape({ won: integer, drawn: integer, lost: integer }),
  // Set while the last that happened between this user and the team was a leader's no.
  refusal: nullable(shape({ reason: string, at: string })),
  members: arrayOf(extend(personShape, { role: string, joinedAt: string, hasAccount: boolean })),
  upcomingMatches: arrayOf(fixtureShape),
  // For members: the next few that would have been played.
  cancelledMatches: arrayOf(fixtureShape),
  recentMatches: arrayOf(fixtureShape),
  // For leaders: whether there are answer links to reset.
  hasLinks: boolean,
  // These two are for the team's leaders only. `endReason` is removed or declined.
  undoable: arrayOf(extend(personShape, { endReason: string, endedAt: string })),
  requests: arrayOf(
    extend(personShape, { cityId: integer, skill: string, note: maybeString, requestedAt: string }),
  ),
});
