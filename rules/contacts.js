/* global URL */
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { string } from 'yup';
import { withAsciiDigits, withoutInvisibles } from './text.js';

const email = string().email();

// What a phone's keyboard or a word processor puts in place of ' and -.
const APOSTROPHES = /[‘’‛ʼ′]/g;
const DASHES = /[\p{Pd}−]/gu;
// Nothing that a URL would read as a port, a path or an escape.
const DOMAIN = /^[\p{L}\p{M}\p{N}.-]+$/u;
// Lines that no text message reaches.
const VOICE_ONLY = ['FIXED_LINE', 'TOLL_FREE', 'PREMIUM_RATE', 'SHARED_COST', 'UAN', 'VOICEMAIL'];

/** `köln.example` as mail servers spell it: `xn--kln-sna.example`. */
function asciiDomain(domain) {
  const url = `http://${domain}`;
  const isInternational = /\P{ASCII}/u.test(domain) && DOMAIN.test(domain) && URL.canParse(url);
  return isInternational ? new URL(url).hostname : domain;
}

function parseEmail(text) {
  const address = text
    .toLowerCase()
    .replace(APOSTROPHES, "'")
    .replace(/[^@]+$/, asciiDomain);
  return email.isValidSync(address) && /@.+\./.test(address) ? { channel: 'email', address } : null;
}

function parsePhone(text, defaultCountry) {
  const number = text.replace(/[()]/g, '').replace(/^00/, '+');
  const phone = parsePhoneNumberFromString(number, { defaultCountry, extract: false });
  if (!phone?.isValid() || phone.ext) return null;
  const voiceOnly = VOICE_ONLY.includes(phone.getType());
  return { channel: 'sms', address: phone.number, country: phone.country, voiceOnly };
}

/**
 * One spelling for each contact: `{ channel: 'email' | 'sms', address, country?, voiceOnly? }`, or
 * null. The phone tables are large, so the app leaves this check to the server.
 */
export function parseContact(typed, country) {
  const text = withAsciiDigits(withoutInvisibles(typed).normalize('NFKC'))
    .replace(/\s/g, '')
    .replace(DASHES, '-');
  return text.includes('@') ? parseEmail(text) : parsePhone(text, country);
}

/** Where a contact's mail lands: `asha+2@example.com` is `asha@example.com`. A number is itself. */
export const mailboxOf = (address) => address.replace(/(?<=.)\+[^@]*(?=@)/, '');
