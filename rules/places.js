import { wordsOf } from './text.js';

// Letters that people choose between when they write a South Asian name in Latin script.
const SAME_SOUND = [
  [/x/g, 'ks'],
  [/f/g, 'p'],
  [/z/g, 'j'],
  [/ee/g, 'i'],
  [/oo/g, 'u'],
  [/ch(wo|ow|o)k/g, 'chok'],
  [/gunj/g, 'ganj'],
  [/(?<=s)h?wor/g, 'war'],
  [/[vw]/g, 'b'],
  [/(?<=[^aeiou])h/g, ''],
  [/([a-z])\1+/g, '$1'],
];

/** One key for the usual spellings of a name, such as Birgunj and Birganj or Phidim and Fidim. */
export const spellingKey = (name) =>
  SAME_SOUND.reduce((key, [letters, sound]) => key.replace(letters, sound), wordsOf(name).join(''));
