import {
  arrayOf,
  boolean,
  extend,
  integer,
  maybeString,
  nullable,
  shape,
  string,
} from '../../http/shapes.js';
import { badgeShape } from '../access/badges.js';
import { placeFields } from '../users/shapes.js';
import { drawFields } from './draw/shapes.js';

// A side that shows as a bare name has no `id` or `username`.
const sideShape = extend(badgeShape, {
  id: maybeString,
  username: maybeString,
  entryId: maybeString,
  status: maybeString,
  accepted: boolean,
});

export const tournamentCardShape = shape({
  id: string,
  organiserId: string,
  name: string,
  sport: string,
  startDate: string,
  endDate: string,
  status: string,
  hiddenAt: maybeString,
  // `status` follows the dates alone, called off or not.
  cancelledAt: maybeString,
  cancelReason: maybeString,
  groundId: maybeString,
  groundName: maybeString,
  locationText: maybeString,
  ...placeFields,
  description: string,
  entryInfo: string,
  teamCount: integer,
  winnerTeamId: maybeString,
  winner: nullable(sideShape),
});

export const tournamentShape = extend(tournamentCardShape, {
  teams: arrayOf(sideShape),
  requests: arrayOf(sideShape),
  myTeams: arrayOf(sideShape),
  ...drawFields,
});
