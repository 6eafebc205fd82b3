import { withDecimalDegrees } from '#rules/pins.js';
import { withAsciiDigits } from '#rules/text.js';

// Each half needs its decimals: "27,7" is one number, written with a decimal comma.
const half = (sides) => String.raw`([+-]?\d+[.,]\d+)\s*°?\s*([${sides}]?)`;
const PAIR = new RegExp(String.raw`^[(@]?${half('NS')}[,;\s]+${half('EW')}\)?$`, 'i');

const signed = (digits, side) =>
  (/[SW]/i.test(side) ? `-${digits.replace(/^[+-]/, '')}` : digits).replace(',', '.');

/** `{lat, lng}` from a pair as maps copy it, "27.7, 85.3" or "33.9° S, 18.4° E", or else null. */
export function pairIn(text) {
  const found = PAIR.exec(withDecimalDegrees(withAsciiDigits(text)).replaceAll('−', '-').trim());
  return found && { lat: signed(found[1], found[2]), lng: signed(found[3], found[4]) };
}
