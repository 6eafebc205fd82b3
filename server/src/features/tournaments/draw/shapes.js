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
} from '../../../http/shapes.js';

const sideShape = shape({ entryId: string, name: string });

const fixtureShape = shape({
  id: string,
  round: integer,
  // Its place down its round, from 0. In a knockout, a bye leaves a gap.
  slot: integer,
  home: nullable(sideShape),
  away: nullable(sideShape),
  startAt: string,
  homeScore: maybeInteger,
  awayScore: maybeInteger,
  winnerEntryId: maybeString,
  walkover: boolean,
  matchId: maybeString,
});

const FIGURES = ['played', 'won', 'drawn', 'lost', 'scored', 'conceded', 'points'];
const rowShape = extend(sideShape, Object.fromEntries(FIGURES.map((name) => [name, integer])));

export const drawFields = {
  format: maybeString,
  minutesApart: maybeInteger,
  blocksGround: boolean,
  // The entry ids in the order that they were drawn, best first.
  seeds: arrayOf(string),
  fixtures: arrayOf(fixtureShape),
  table: nullable(arrayOf(rowShape)),
  // Who won the final or the finished table, for the organiser to name as the winner.
  champion: nullable(sideShape),
};

export const clashShape = shape({ id: string, startAt: string, endAt: string, name: maybeString });
