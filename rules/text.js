const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const DIGIT = /\p{Nd}/u;

// Latin letters whose stroke or ligature Unicode does not split off as an accent.
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ð: 'd', ł: 'l', ı: 'i' };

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

/** The key that text is searched and sorted by: no letter case, Latin accents or odd spacing. */
export const fold = (text) =>
  withoutAccents(withoutInvisibles(text).normalize('NFKC').toLowerCase())
    .replace(/[ßæœøđðłı]/g, (letter) => PLAIN_LETTERS[letter])
    .replace(/\s+/g, ' ')
    .trim();

/** The folded words of a text. `%` and `_` are ordinary characters. */
export const wordsOf = (text) =>
  fold(text)
    .split(/[\s,.;:!?()/"“”@-]+/)
    .filter(Boolean);

/** Whether each word of the query starts some word of the text. */
export function matchesWords(text, query) {
  const words = wordsOf(text);
  return wordsOf(query).every((start) => words.some((word) => word.startsWith(start)));
}

/** Unicode stores every script's digits as a run from 0 to 9, so a digit's place is its value. */
function digitValue(digit) {
  const code = digit.codePointAt(0);
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero -= 1;
  return (code - zero) % 10;
}

export const withAsciiDigits = (text) => text.replace(/\p{Nd}/gu, digitValue);

/** What a record is searched by: each of its words after a space, so that a start can be matched. */
export const searchKeyOf = (...texts) => ` ${wordsOf(texts.join(' ')).join(' ')}`;
