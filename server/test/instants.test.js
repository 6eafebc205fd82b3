import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { postgres } from '../src/db/postgres.js';

const { types } = postgres.options({}).connection;
const read = types.getTypeParser(pg.types.builtins.TIMESTAMPTZ);

test('PostgreSQL’s instants are read as full ISO strings in UTC, whatever its time zone', () => {
  const cases = {
    '2027-03-09 18:30:05+00': '2027-03-09T18:30:05.000Z',
    '2027-03-09 18:30:05.5+00': '2027-03-09T18:30:05.500Z',
    '2027-03-09 18:30:05.007+00': '2027-03-09T18:30:05.007Z',
    '2027-03-09 18:30:05.123456+00': '2027-03-09T18:30:05.123Z',
    '2027-03-10 00:15:05.25+05:45': '2027-03-09T18:30:05.250Z',
  };
  for (const [text, instant] of Object.entries(cases)) assert.equal(read(text), instant);
});
