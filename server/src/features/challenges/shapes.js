import { arrayOf, integer, maybeString, shape, string } from '../../http/shapes.js';
import { badgeShape } from '../access/badges.js';

export const challengeShape = shape({
  id: string,
  fromTeamId: string,
  toTeamId: string,
  fromTeam: badgeShape,
  toTeam: badgeShape,
  // Who last proposed terms for each side.
  fromUserId: maybeString,
  fromUserName: maybeString,
  toUserId: maybeString,
  toUserName: maybeString,
  proposedAt: string,
  groundId: maybeString,
  groundName: maybeString,
  locationText: maybeString,
  format: maybeString,
  note: maybeString,
  status: string,
  lastActorTeamId: string,
  version: integer,
  matchId: maybeString,
  matchStatus: maybeString,
  updatedAt: string,
  ledTeamIds: arrayOf(string),
});
