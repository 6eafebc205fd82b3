import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { string } from 'yup';
import { withAsciiDigits, withoutInvisibles } from './text.js';

const email = string().email();

/**
 * One spelling for each contact: `{ channel: 'email' | 'sms', address, country? }`, or null.
 * The phone tables are large, so the app leaves this check to the server.
 */
export function parseContact(typed, country) {
  const text = withAsciiDigits(withoutInvisibles(typed).normalize('NFKC')).replace(/\s/g, '');
  if (text.includes('@')) {
    const address = text.toLowerCase();
    const valid = email.isValidSync(address) && /@.+\./.test(address);
    return valid ? { channel: 'email', address } : null;
  }
  const options = { defaultCountry: country, extract: false };
  const phone = parsePhoneNumberFromString(text.replace(/^00/, '+'), options);
  return phone?.isValid() && !phone.ext
    ? { channel: 'sms', address: phone.number, country: phone.country }
    : null;
}
