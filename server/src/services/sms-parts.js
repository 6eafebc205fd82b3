// One SMS holds 160 places of the 7-bit GSM alphabet, or else 70 UTF-16 units.
const GSM_PLACES = 160;
const UCS2_PLACES = 70;
const TAKES_TWO_PLACES = /[[\\\]^{|}~]/g;

/** The GSM alphabet has all of printable ASCII but the backtick. */
export const isGsm = (text) => /^[ -_a-~]*$/.test(text);

const fits = (text) =>
  isGsm(text)
    ? text.replace(TAKES_TWO_PLACES, '..').length <= GSM_PLACES
    : text.length <= UCS2_PLACES;

/**
 * Splits a text between words into parts that each fit one SMS, so that no gateway has a reason to
 * cut one. A link is one word, and so stays whole.
 */
export function splitSms(text) {
  // A curly apostrophe alone would more than halve what a part holds.
  const plain = text.replaceAll('’', "'").replace(/\s+/g, ' ').trim();
  const pieces = plain.split(/(?= )/).flatMap((word) => (fits(word.trim()) ? [word] : [...word]));
  const parts = [''];
  for (const piece of pieces) {
    if (fits(parts.at(-1) + piece)) parts[parts.length - 1] += piece;
    else parts.push(piece.trim());
  }
  return parts;
}
