import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { readSettings } from '../scripts/settings';

const folder = mkdtempSync(path.join(tmpdir(), 'settings-'));
const file = path.join(folder, '.env');
const noFile = path.join(folder, 'absent');

beforeAll(() =>
  writeFileSync(file, 'SERVER_URL=https://teams.example/\nGOOGLE_MAPS_API_KEY=abc\n'),
);
afterAll(() => rmSync(folder, { recursive: true }));

test('a debug build needs no settings', () => {
  expect(readSettings({ env: {}, file: noFile })).toEqual({
    SERVER_URL: 'http://localhost:3000',
    LINK_HOST: 'localhost',
    GOOGLE_MAPS_API_KEY: '',
  });
});

test('the file gives the settings, and the environment wins over it', () => {
  expect(readSettings({ release: true, env: { GOOGLE_MAPS_API_KEY: 'xyz' }, file })).toEqual({
    SERVER_URL: 'https://teams.example',
    LINK_HOST: 'teams.example',
    GOOGLE_MAPS_API_KEY: 'xyz',
  });
});

test('a release build refuses a server that it could never reach', () => {
  expect(() => readSettings({ release: true, env: {}, file: noFile })).toThrow(/SERVER_URL.*https/);
});

test.each(['teams.example', 'localhost:3000', 'https://', 'https://two words'])(
  '%s is not a server address',
  (SERVER_URL) => {
    expect(() => readSettings({ env: { SERVER_URL }, file })).toThrow(/SERVER_URL/);
  },
);
