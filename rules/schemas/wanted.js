import { object } from 'yup';
import { MAX_LENGTH, MAX_WANTED_PLAYERS } from '../limits.js';
import { WANTED_KINDS } from '../wanted.js';
import { choice, flag, id, onOff, text, whole } from './fields.js';
import { sideSchema } from './matches.js';
import { discoverQuery } from './search.js';

/** What is left out stays as it is. `opponent: false` and `players: 0` take a post down. */
export const wantedSchema = sideSchema.shape({
  opponent: onOff(),
  players: whole(0, MAX_WANTED_PLAYERS),
  note: text(MAX_LENGTH.note),
});

export const wantedQuery = discoverQuery.shape({ kind: choice(WANTED_KINDS), anywhere: flag() });

export const offerSchema = object({
  note: text(MAX_LENGTH.note),
  // The team that would be the opponent. Without it, the user offers themselves.
  teamId: id().nullable(),
  // The side to play for, where both need players.
  forTeamId: id().nullable(),
});
