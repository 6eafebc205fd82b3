import { array, boolean, number, string } from 'yup';
import { USERNAME_LENGTH } from '../limits.js';
import { withDecimalDegrees } from '../pins.js';
import { problem } from '../problems.js';
import { charCount, contained, isBlank, withAsciiDigits, withSingleBlankLines } from '../text.js';
import { toInstant } from '../time.js';
import { cleanUsername, isUsername } from '../usernames.js';

// The building blocks of every input. Each failure's message is a problem, not a sentence.

export const REQUIRED = problem('required');
const INVALID = problem('invalid');

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const ISO_INSTANT = /^(2\d{3}-\d\d-\d\d)T\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;
const LINE_BREAK = /\r\n|[\r\n\u2028\u2029]/g;
// Control characters other than a tab or new line, and halves of a surrogate pair.
const UNSTORABLE = /[^\P{Cc}\t\n]|\p{Cs}/u;

export const isId = (text) => UUID.test(text);

/** A check that leaves a missing value to `required`. */
export const check = (message, passes) => ({
  name: message.code,
  message,
  skipAbsent: true,
  test: (value) => value === '' || passes(value),
});

/** A string, cleaned. yup alone would turn `true` and `12` into text. */
export const cleaned = (clean) =>
  string()
    .transform((_, sent) => (typeof sent === 'string' ? clean(sent) : sent))
    .typeError(INVALID)
    .nonNullable(REQUIRED);

// The operator's word filter reads every text and username in a request's body, unless told not to.
const FILTERED = 'x-word-filter';
export const isFiltered = (field) => Boolean((field.innerType ?? field).meta()?.[FILTERED]);

/** For text that no other user will read, such as a contact or something to look up. */
export const unfiltered = (field) => field.meta({ [FILTERED]: false });

/** Text in any script, kept as typed but for what would disturb a page. Blank becomes null. */
export function text(max, { multiline = false } = {}) {
  const clean = (typed) => {
    const value = contained(typed).replace(LINE_BREAK, multiline ? '\n' : ' ');
    return isBlank(value) ? null : withSingleBlankLines(value).trim();
  };
  return cleaned(clean)
    .nullable()
    .test(check(problem('too_long', { max }), (value) => charCount(value) <= max))
    .test(check(problem('bad_characters'), (value) => !UNSTORABLE.test(value)))
    .meta({ maxLength: max, [FILTERED]: true });
}

export const choice = (choices) =>
  cleaned((value) => value).oneOf(
    choices,
    problem('not_a_choice', { choices: choices.join(', ') }),
  );

export const list = (item, max, read = (sent) => sent) =>
  array(item.required(REQUIRED))
    // Cut just past the limit, so that a huge list is refused without each item being checked.
    .transform((_, sent) => (Array.isArray(sent) ? read(sent).slice(0, max + 1) : sent))
    .typeError(INVALID)
    .min(1, problem('pick_one'))
    .max(max, problem('too_many', { max }));

const setOf = (item, max) => list(item, max, (sent) => Array.from(new Set(sent)));

export const choices = (options) => setOf(choice(options), options.length);
export const ids = (max) => setOf(id(), max);

export const id = () => cleaned((value) => value.toLowerCase() || null).test(check(INVALID, isId));

/** A whole number, sent as one or typed in any script's digits. */
export function whole(min, max, message = problem('not_in_range', { min, max })) {
  const read = (typed) => {
    const digits = withAsciiDigits(typed).trim();
    return digits === '' ? undefined : /^\d+$/.test(digits) ? Number(digits) : NaN;
  };
  return number()
    .transform((_, sent) => (typeof sent === 'string' ? read(sent) : sent))
    .typeError(message)
    .nonNullable(REQUIRED)
    .integer(message)
    .min(min, message)
    .max(max, message);
}

export const MAX_INTEGER = 2 ** 31 - 1;
export const cityId = () => whole(1, MAX_INTEGER, problem('unknown_city'));

export const onOff = () => boolean().strict().typeError(INVALID).nonNullable(REQUIRED);

/** On or off, as a query string has it. */
export const flag = () => choice(['true', 'false']);

export function isInstant(value) {
  const date = ISO_INSTANT.exec(value)?.[1];
  // Date.parse rolls 30 February over into March.
  return Boolean(date) && !Number.isNaN(Date.parse(value)) && toInstant(date).startsWith(date);
}

/** An ISO 8601 instant with its offset, in the one spelling that `time.js` relies on. */
export const instant = () =>
  cleaned((value) => (isInstant(value) ? toInstant(value) : value || null))
    .test(check(problem('bad_instant'), isInstant))
    .meta({ format: 'date-time' });

export const username = () =>
  cleaned((value) => cleanUsername(value) || null)
    .test(check(problem('bad_username', USERNAME_LENGTH), isUsername))
    .meta({ [FILTERED]: true });

export const date = () =>
  cleaned((value) => withAsciiDigits(value).trim() || null)
    .test(check(problem('bad_date'), isDate))
    .meta({ format: 'date' });

export const isDate = (value) => isInstant(`${value}T00:00Z`);

/** A time of day. Midnight as a closing time is often written 24:00. */
export const time = () =>
  cleaned(
    (value) =>
      withAsciiDigits(value)
        .trim()
        .replace(/^\d:/, '0$&')
        .replace(/^24:00$/, '00:00') || null,
  ).test(check(problem('bad_time'), (value) => /^([01]\d|2[0-3]):[0-5]\d$/.test(value)));

/** A latitude or longitude. It has no thousands, so a comma can only be a decimal one. */
export function degrees(max) {
  const message = problem('bad_degrees', { max });
  const read = (typed) => {
    const value = withDecimalDegrees(withAsciiDigits(typed))
      .normalize('NFKC')
      .trim()
      .replace(',', '.')
      .replace('−', '-')
      .replace(/^([\d.]+)°? ?[SW]$/i, '-$1')
      .replace(/°? ?[NE]?$/i, '');
    return value === ''
      ? undefined
      : /^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i.test(value)
        ? Number(value)
        : NaN;
  };
  return number()
    .transform((_, sent) => (typeof sent === 'string' ? read(sent) : sent))
    .typeError(message)
    .min(-max, message)
    .max(max, message);
}

const BAD_PRICE = problem('bad_price');
// Groups of three, or lakhs. Any other comma might be a decimal one, so it is refused.
const GROUPED = /^[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d+)?$/;

// How a price is written on a board: "Rs. 1,500", "रु १५००", "$20", "1500/-". Not any three letters,
// which could as well be "1 mil".
const UNIT = String.raw`(?:(?:n?rs|npr|inr|rupees?|रु|रू)\.?|[$€£¥₹₨])`;
const AROUND_AMOUNT = new RegExp(`^${UNIT}(?=\\d)|(?<=\\d)(?:/[-–=]?)?${UNIT}?$`, 'giu');

function cleanAmount(typed) {
  const amount = withAsciiDigits(typed).replace(/\s/g, '').replace(AROUND_AMOUNT, '');
  return (GROUPED.test(amount) ? amount.replace(/,/g, '') : amount) || null;
}

/** Money, as a decimal string. */
export const amount = () =>
  cleaned(cleanAmount)
    .transform((value) => (typeof value === 'number' ? String(value) : value))
    .test(check(BAD_PRICE, (value) => /^\d{1,9}(\.\d{1,3})?$/.test(value)));
