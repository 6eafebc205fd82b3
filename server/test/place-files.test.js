import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readPlaceRows } from '../src/features/places/csv.js';

const read = (content) =>
  readPlaceRows(content, ({ code }) => code).map(({ number, ...row }) => row);

test('a place list reads the same however a spreadsheet saved it', () => {
  const expected = [
    { province: 'North', district: 'Hills', city: 'Tea Town', lat: 27.5, lng: -85.25 },
  ];
  const saved = [
    'province,district,city,lat,lng\nNorth,Hills,Tea Town,2.75E+01,－８５．２５',
    'province,district,city,lat,lng\nNorth,Hills,Tea Town,27.5,-85.25',
    'sep=;\r\nProvince;District;City;Lat;Lng\r\nNorth;Hills;Tea Town;27,5;-85,25\r\n;;;;\r\n',
    'Our places, 2030\n\n"Longitude"\tLatitude\t City \tNotes\tDistrict\tState\r−85.25\t२७.५\t Tea\u00a0Town \t"a\nb"\tHills\tNorth',
    ',province,district,city,lat,lng,,\n,North,Hills,"Tea\nTown","27,5",-85.25,,\n',
  ];
  for (const content of saved) assert.deepEqual(read(content), expected, content);
});

test('what cannot be read is named by its row', () => {
  const faults = {
    'North,Hills,Tea Town,27,5,85,25': /^Row 2: it has more cells/,
    'North,,Tea Town,27.5,85': /^Row 2: district is ""/,
    'North,Hills,Tea Town,27.5,': /^Row 2: give both/,
    'North,Hills,"Tea Town,27.5,85': /^Row 2: Quoted field/,
    '': /no places/,
  };
  for (const [row, message] of Object.entries(faults)) {
    assert.throws(() => read(`province,district,city,lat,lng\n${row}`), { message });
  }
  assert.throws(() => read('a,b\n1,2'), /No row has the headings/);
});
