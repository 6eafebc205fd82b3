import assert from 'node:assert/strict';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { problems } from '../locales/en/problems.js';
import { charCount, withAsciiDigits } from '../text.js';
import { usernameIn } from '../usernames.js';

test('digits of any script become ASCII', () => {
  assert.equal(withAsciiDigits('०९ ٤٢ ৭ ５ 𝟡 a1'), '09 42 7 5 9 a1');
});

test('an emoji is one character', () => {
  assert.equal(charCount('a🏆'), 2);
});

test('the username is found in what people paste', () => {
  const pastes = [
    ' @KTM_Kings ',
    '＠ktm_kings',
    '@ ktm_kings\n',
    '\u200e@ktm_\u200bkings\u2069\u00a0',
    'https://play.example/t/KTM_Kings?fbclid=x',
    'play.example/t/ktm_kings/',
    'Join A/t/other on Sports Team Booking: https://play.example/t/ktm_kings.',
  ];
  for (const pasted of pastes) assert.equal(usernameIn(pasted), 'ktm_kings', pasted);
});

test('every problem that the code can raise has its text', () => {
  const root = path.join(import.meta.dirname, '../..');
  const codes = ['rules', 'server/src']
    .flatMap((folder) =>
      readdirSync(path.join(root, folder), { recursive: true })
        .filter((name) => name.endsWith('.js'))
        .map((name) => readFileSync(path.join(root, folder, name), 'utf8')),
    )
    .flatMap((source) => [...source.matchAll(/\b(?:problem|refuse)\('(\w+)'/g)])
    .map(([, code]) => code);
  assert.ok(codes.length > 50);
  assert.deepEqual(
    codes.filter((code) => !problems[code]),
    [],
  );
});
