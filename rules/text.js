import { memoize } from './memoize.js';

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const DIGIT = /\p{Nd}/u;

/** Counts Unicode characters, so an emoji is one and not two UTF-16 halves. */
export const charCount = (text) => Array.from(text).length;

/** Drops the zero-width and direction marks that chat apps wrap around copied text. */
export const withoutInvisibles = (text) => text.replace(INVISIBLE, '');

// Spaces, what draws nothing (the empty Braille cell too), and marks with no letter to sit on.
const UNSEEN = String.raw`[\s\p{Default_Ignorable_Code_Point}\p{M}\u2800]`;
const BLANK = new RegExp(`^${UNSEEN}*$`, 'u');
const BLANK_LINES = new RegExp(`\n${UNSEEN}*\n`, 'gu');

export const isBlank = (text) => BLANK.test(text);

/** Leaves one empty line between paragraphs, however many were typed. */
export const withSingleBlankLines = (text) => text.replace(BLANK_LINES, '\n\n');

// Each of these sets the direction of whatever follows, until another ends it.
const BIDI_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
const MARK_RUN = /[\p{Mn}\p{Me}\p{Default_Ignorable_Code_Point}]{6,}/gu;
// The most that a real word puts on one letter, in Burmese.
const MAX_MARKS = 5;

/** Text that stays in its own place: it cannot reorder its neighbours, or pile marks over them. */
export const contained = (text) =>
  text.replace(BIDI_CONTROLS, '').replace(MARK_RUN, (run) => {
    let marks = 0;
    return run.replace(/\p{M}/gu, (mark) => (++marks > MAX_MARKS ? '' : mark));
  });

export const withoutAccents = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');

/** Unicode stores every script's digits as a run from 0 to 9, so a digit's place is its value. */
function digitValue(digit) {
  const code = digit.codePointAt(0);
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return (code - zero) % 10;
}

export const withAsciiDigits = (text) => text.replace(/\p{Nd}/gu, digitValue);

// Rows store keys made by what follows, so a change to it needs a migration. See docs/architecture.md.

// Unicode counts some of these as letters, and splits others into a space and an accent.
const APOSTROPHES = /[‘’‛ʼʻ`´′＇]/g;
// Accents, Arabic vowel signs and the nukta of Indic scripts, which writers often leave out.
const OPTIONAL_MARKS = /[\p{Script=Inherited}\u093c\u09bc\u0a3c\u0abc\u0b3c\u0cbc]/gu;
const SPELLINGS = {
  // Latin letters whose stroke or ligature Unicode does not split off as an accent.
  ...{ ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th', ø: 'o', đ: 'd', ð: 'd', ħ: 'h', ł: 'l', ı: 'i' },
  // Greek's sigma at the end of a word, which a half-typed word may only seem to be.
  ς: 'σ',
  // Devanagari's two nasal signs, and two vowels that look the same when typed in halves.
  '\u0901': '\u0902',
  '\u093e\u0947': '\u094b',
  '\u093e\u0948': '\u094c',
};
const SPELLING = new RegExp(Object.keys(SPELLINGS).join('|'), 'g');

/** The key that text is sorted by: one spelling, whatever its case, accents, digits or spacing. */
export const fold = (text) =>
  withAsciiDigits(withoutInvisibles(text).replace(APOSTROPHES, "'").normalize('NFKD'))
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(SPELLING, (letters) => SPELLINGS[letters])
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();

const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;
// Single letters between dots: "f.c" or "f. c."
const INITIALS = /(?<![\p{L}\p{M}\p{N}'])\p{L}(?:\.\p{L}(?![\p{L}\p{M}\p{N}])|\. \p{L}(?=\.))+/gu;

const split = (folded) => folded.match(WORD) ?? [];
const joined = (folded) => split(folded).join('');

/**
 * The folded words of a text. Anything but a letter, mark or digit ends one, except that
 * "Xavier's" and "F.C." are read as "xaviers" and "fc".
 */
export const wordsOf = (text) => split(fold(text).replace(INITIALS, joined).replace(/'/g, ''));

/**
 * What a record is searched by: its words, each after a space so that a start can be matched. They
 * are there both split at every sign and run together, so "neil" finds O'Neil and "u19" finds U-19.
 */
export function searchKeyOf(...texts) {
  const words = texts
    .map(fold)
    .flatMap((text) => [...wordsOf(text), ...split(text), ...text.split(' ').map(joined)]);
  return ` ${[...new Set(words)].filter(Boolean).join(' ')}`;
}

// A picker tries the same names again at each letter, and one query on all of them.
const keyOfText = memoize(searchKeyOf);
const wordsOfQuery = memoize(wordsOf);

/** Whether each word of the query starts some word of the text, as the server's search decides it. */
export const matchesWords = (text, query) =>
  wordsOfQuery(query).every((word) => keyOfText(text).includes(` ${word}`));
