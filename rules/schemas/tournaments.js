import { object } from 'yup';
import { MAX_LENGTH } from '../limits.js';
import { SPORTS } from '../sports.js';
import { TOURNAMENT_STATUSES } from '../tournaments.js';
import { REQUIRED, choice, date, flag, id, text } from './fields.js';
import { pageQuery } from './lists.js';

export const tournamentSchema = object({
  name: text(MAX_LENGTH.name).required(REQUIRED),
  sport: choice(SPORTS).required(REQUIRED),
  startDate: date().required(REQUIRED),
  endDate: date().required(REQUIRED),
  groundId: id().nullable(),
  locationText: text(MAX_LENGTH.location),
  description: text(MAX_LENGTH.description, { multiline: true }),
  entryInfo: text(MAX_LENGTH.description, { multiline: true }),
});

export const tournamentChangesSchema = tournamentSchema.partial();

export const tournamentListQuery = pageQuery.shape({
  status: choice(TOURNAMENT_STATUSES),
  mine: flag(),
});

export const winnerSchema = object({ teamId: id().required(REQUIRED) });

export const cancelTournamentSchema = object({ reason: text(MAX_LENGTH.note).required(REQUIRED) });
