import {
  arrayOf,
  boolean,
  extend,
  maybeInteger,
  maybeString,
  nullable,
  shape,
  string,
} from '../../http/shapes.js';
import { badgeShape } from '../access/badges.js';
import { personShape } from '../users/shapes.js';

// The person is whoever sent it. `team` is null where they offer themselves.
const offerShape = extend(personShape, {
  id: string,
  team: nullable(badgeShape),
  // The team's, or else the player's.
  skill: maybeString,
  note: maybeString,
  status: string,
  createdAt: string,
});

export const postShape = shape({
  id: string,
  matchId: string,
  kind: string,
  open: boolean,
  teamId: string,
  team: badgeShape,
  sport: string,
  skill: string,
  startAt: string,
  groundId: maybeString,
  groundName: maybeString,
  cityId: maybeInteger,
  cityName: maybeString,
  note: maybeString,
  // How many are still needed, and what each would pay. Null where an opponent is wanted.
  players: maybeInteger,
  share: maybeString,
  currency: maybeString,
  // Whether the viewer is on either side already, and whether they lead the one that posted.
  inMatch: boolean,
  leads: boolean,
  myOffers: arrayOf(offerShape),
});

export const postWithOffersShape = extend(postShape, { offers: arrayOf(offerShape) });
