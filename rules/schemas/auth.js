import { object } from 'yup';
import { MAX_LENGTH, SIGN_IN } from '../limits.js';
import { problem } from '../problems.js';
import { withAsciiDigits, withoutInvisibles } from '../text.js';
import { shownQuery } from './consequences.js';
import { REQUIRED, check, cleaned, id, text, unfiltered } from './fields.js';

const CODE = new RegExp(`^\\d{${SIGN_IN.codeDigits}}$`);
const BAD_CODE = problem('bad_code', { digits: SIGN_IN.codeDigits });

export const cleanCode = (typed) =>
  withAsciiDigits(withoutInvisibles(typed)).replace(/[\s\p{Pd}.]/gu, '');

export const requestCodeSchema = object({
  contact: unfiltered(text(MAX_LENGTH.contact)).required(problem('bad_contact')),
});

export const verifyCodeSchema = object({
  contact: unfiltered(text(MAX_LENGTH.contact)).required(REQUIRED),
  code: cleaned(cleanCode)
    .required(BAD_CODE)
    .test(check(BAD_CODE, (code) => CODE.test(code))),
});

/** The last form of the page that deletes an account: what it showed, and for whom. */
export const confirmDeletionSchema = verifyCodeSchema
  .concat(shownQuery)
  .shape({ accountId: id().required(REQUIRED) });
