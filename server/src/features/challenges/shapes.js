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
  // The match as it stands, since it may have moved from what was agreed.
  matchStatus: maybeString,
  matchStartAt: maybeString,
  matchGroundName: maybeString,
  matchLocationText: maybeString,
  updatedAt: string,
  ledTeamIds: arrayOf(string),
});
