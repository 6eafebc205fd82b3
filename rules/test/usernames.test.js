import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isUsername, suggestUsername, usernameVariants } from '../usernames.js';

const suggest = (name) => suggestUsername(name, { captain: 'asha_g', sport: 'futsal' });

test('a username is suggested from the name', () => {
  const suggestions = {
    'Kathmandu Kings': 'kathmandu_kings',
    'Saint Étienne’s F.C. 🏆': 'saint_etiennes_fc',
    'The Old Boys Reunion Of 2009': 'the_old_boys_reunion',
    X: 'x_futsal',
    'काठमाडौं युवा ७': 'asha_g_futsal',
    '  ': '',
  };
  for (const [name, expected] of Object.entries(suggestions)) assert.equal(suggest(name), expected);
});

test('any name gives a valid suggestion, and any suggestion valid alternatives', () => {
  const names = fc.string({ unit: 'grapheme', maxLength: 50 }).filter((name) => name.trim());
  const property = fc.property(fc.oneof(names, fc.lorem()), (name) => {
    const variants = usernameVariants(suggest(name), 'futsal');
    return variants.length > 3 && [suggest(name), ...variants].every(isUsername);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
