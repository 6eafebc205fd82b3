import { object } from 'yup';
import { MAX_LENGTH } from '../limits.js';
import { SPORTS } from '../sports.js';
import { TOURNAMENT_STATUSES } from '../tournaments.js';
import { REQUIRED, choice, cityId, date, flag, id, text, unfiltered } from './fields.js';
import { pageQuery } from './lists.js';

export const tournamentSchema = object({
  name: text(MAX_LENGTH.name).required(REQUIRED),
  sport: choice(SPORTS).required(REQUIRED),
  startDate: date().required(REQUIRED),
  endDate: date().required(REQUIRED),
  groundId: id().nullable(),
  locationText: text(MAX_LENGTH.location),
  // A ground brings its own city.
  cityId: cityId().when('groundId', ([groundId], field) => (groundId ? field.nullable() : field)),
  description: text(MAX_LENGTH.description, { multiline: true }),
  entryInfo: text(MAX_LENGTH.description, { multiline: true }),
});

export const tournamentChangesSchema = tournamentSchema.partial();

export const tournamentListQuery = pageQuery.shape({
  status: choice(TOURNAMENT_STATUSES),
  mine: flag(),
});

const unlessAnother = (others, field) => (others.some(Boolean) ? field : field.required(REQUIRED));

export const namedSideSchema = object({ name: text(MAX_LENGTH.name).required(REQUIRED) });

/** A team's `username`, or else the `name` of a side that is not on the app. */
export const newSideSchema = object({
  username: unfiltered(text(MAX_LENGTH.pasted)).when('name', unlessAnother),
  name: text(MAX_LENGTH.name),
});

export const entrySchema = object({ teamId: id().required(REQUIRED) });

/** The first of these that is given names the winner. */
export const winnerSchema = object({
  entryId: id().nullable(),
  teamId: id().nullable().when(['entryId', 'name'], unlessAnother),
  name: text(MAX_LENGTH.name),
});

export const cancelTournamentSchema = object({ reason: text(MAX_LENGTH.note).required(REQUIRED) });
